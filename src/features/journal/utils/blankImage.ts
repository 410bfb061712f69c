import type { Bitmap } from '../../../services/imageProcessor';
import { canvasColors } from '../../../theme/tokens';
import { parseColor } from '../canvas/rendering/colors';

const SAMPLE_SIZE = { width: 24, height: 36 };

/** Allows for JPEG artifacts, and still tells the paper color from white. */
const CHANNEL_TOLERANCE = 4;

const PAPER_CHANNELS = parseColor(canvasColors.paper);

function isSimilarColor(first: readonly number[], second: readonly number[]): boolean {
  return first.every((value, index) => Math.abs(value - (second[index] ?? 0)) <= CHANNEL_TOLERANCE);
}

/**
 * Returns whether `image` is a failed capture: one color throughout, such as transparent, black or
 * white. The paper color is the exception, because that is how an empty page looks.
 */
export async function isBlankImage(image: Bitmap): Promise<boolean> {
  const sample = await image.resize(SAMPLE_SIZE);
  const { bytes, channelOrder } = await sample.readPixels();
  const channelIndexes = ['R', 'G', 'B'].map(channel => channelOrder.indexOf(channel));
  const getColor = (pixelIndex: number): number[] =>
    channelIndexes.map(index => bytes[pixelIndex * channelOrder.length + index] ?? 0);

  const firstColor = getColor(0);
  const colors = Array.from({ length: sample.width * sample.height }, (_, index) =>
    getColor(index),
  );
  const isUniform = colors.every(color => isSimilarColor(color, firstColor));
  return isUniform && !isSimilarColor(firstColor, PAPER_CHANNELS);
}
