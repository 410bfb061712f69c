import type { Pixels } from '../../../services/imageProcessor';
import { yieldToEventLoop } from '../../../utils/yieldToEventLoop';

/** The weights of the input channels, and an offset on their scale of 0 to 255. */
type MatrixRow = readonly [red: number, green: number, blue: number, offset: number];

export type ColorMatrix = readonly [red: MatrixRow, green: MatrixRow, blue: MatrixRow];

// About one frame of work for an interpreter without a JIT compiler, such as Hermes.
const CHUNK_PIXEL_COUNT = 65_536;

function transformChunk(chunk: Uint8ClampedArray, channelOrder: string, matrix: ColorMatrix): void {
  const [redFromRed, redFromGreen, redFromBlue, redOffset] = matrix[0];
  const [greenFromRed, greenFromGreen, greenFromBlue, greenOffset] = matrix[1];
  const [blueFromRed, blueFromGreen, blueFromBlue, blueOffset] = matrix[2];
  const redIndex = channelOrder.indexOf('R');
  const greenIndex = channelOrder.indexOf('G');
  const blueIndex = channelOrder.indexOf('B');
  const bytesPerPixel = channelOrder.length;
  const byteCount = chunk.length;

  for (let start = 0; start < byteCount; start += bytesPerPixel) {
    const red = chunk[start + redIndex] as number;
    const green = chunk[start + greenIndex] as number;
    const blue = chunk[start + blueIndex] as number;
    chunk[start + redIndex] =
      red * redFromRed + green * redFromGreen + blue * redFromBlue + redOffset;
    chunk[start + greenIndex] =
      red * greenFromRed + green * greenFromGreen + blue * greenFromBlue + greenOffset;
    chunk[start + blueIndex] =
      red * blueFromRed + green * blueFromGreen + blue * blueFromBlue + blueOffset;
  }
}

/**
 * Transforms `pixels` in place. It yields to the event loop between chunks, so touches and renders
 * continue, and reports the finished fraction after each chunk.
 */
export async function applyColorMatrix(
  { bytes, channelOrder }: Pixels,
  matrix: ColorMatrix,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  if (!/RGB|BGR/.test(channelOrder)) {
    throw new Error(`channelOrder must include R, G and B, received ${channelOrder}`);
  }
  const chunkByteCount = CHUNK_PIXEL_COUNT * channelOrder.length;

  for (let start = 0; start < bytes.length; start += chunkByteCount) {
    if (start > 0) {
      await yieldToEventLoop();
    }
    const chunk = bytes.subarray(start, start + chunkByteCount);
    transformChunk(chunk, channelOrder, matrix);
    onProgress?.((start + chunk.length) / bytes.length);
  }
}
