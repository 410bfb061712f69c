import type { ImageSize } from '../../src/services/imageProcessor';
import { encodeJpeg } from '../fixtures/jpegCodec';
import { buildQuadrantPixels } from '../fixtures/testImages';

/** A rectangle of an imported image, in pixels. */
export interface BundledImage extends ImageSize {
  source: number;
  x: number;
  y: number;
}

/** Supplies the files of sample data. The app itself has no such service. */
export interface BundledImages {
  readJpeg(image: BundledImage): Promise<Uint8Array>;
}

/** Jest does not load imported images, so each one reads as a small test pattern. */
export const fakeBundledImages: BundledImages = {
  readJpeg: async () => encodeJpeg(buildQuadrantPixels()),
};
