import type { Bitmap, ImageProcessor, Pixels } from '../../src/services/imageProcessor';
import { decodeJpeg, encodeJpeg } from '../fixtures/jpegCodec';
import { buildPixels, getPixel } from '../fixtures/testImages';
import type { FakeFiles } from './fakeFiles';

function rotateQuarterTurn(pixels: Pixels): Pixels {
  const { width, height } = pixels;
  return buildPixels({ width: height, height: width }, (x, y) =>
    getPixel(pixels, y, height - 1 - x),
  );
}

/** Processes small JPEG files in JavaScript. Like Android, it ignores the EXIF orientation. */
export function createFakeImageProcessor(files: FakeFiles): ImageProcessor {
  async function createBitmap(pixels: Pixels): Promise<Bitmap> {
    const { width, height } = pixels;
    return {
      width,
      height,
      resize: size =>
        createBitmap({
          ...buildPixels(size, (x, y) =>
            getPixel(pixels, (x * width) / size.width, (y * height) / size.height),
          ),
          channelOrder: pixels.channelOrder,
        }),
      rotate(degrees) {
        let rotatedPixels = pixels;
        for (let angle = 0; angle < degrees; angle += 90) {
          rotatedPixels = rotateQuarterTurn(rotatedPixels);
        }
        return createBitmap(rotatedPixels);
      },
      mirror: () => createBitmap(buildPixels(pixels, (x, y) => getPixel(pixels, width - 1 - x, y))),
      readPixels: async () => ({ ...pixels, bytes: pixels.bytes.slice() }),
      saveJpeg: async (path, quality) => files.writeBytes(path, encodeJpeg(pixels, quality)),
    };
  }

  return {
    isOrientationAutomatic: false,
    decodeFile: async path => createBitmap(decodeJpeg(await files.readBytes(path))),
    createBitmap,
  };
}
