import type { Pixels } from '../../src/services/imageProcessor';
import type { ViewCapture } from '../../src/services/viewCapture';
import { encodeJpeg } from '../fixtures/jpegCodec';
import { buildQuadrantPixels } from '../fixtures/testImages';
import type { FakeFiles } from './fakeFiles';
import { writeSystemFile } from './writeSystemFile';

export interface FakeViewCapture extends ViewCapture {
  /** What every capture shows, because the test renderer draws nothing. Tests replace it. */
  pixels: Pixels;
}

/** Encodes every format as JPEG, the only one that the fake image processor decodes. */
export function createFakeViewCapture(files: FakeFiles): FakeViewCapture {
  const viewCapture: FakeViewCapture = {
    pixels: buildQuadrantPixels(),
    captureView: async () => writeSystemFile(files, encodeJpeg(viewCapture.pixels)),
  };
  return viewCapture;
}
