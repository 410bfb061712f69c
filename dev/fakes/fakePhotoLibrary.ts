import type { PhotoLibrary } from '../../src/services/photoLibrary';
import { encodeJpeg } from '../fixtures/jpegCodec';
import { buildQuadrantPixels } from '../fixtures/testImages';
import type { FakeFiles } from './fakeFiles';
import { writeSystemFile } from './writeSystemFile';

export interface FakePhotoLibrary extends PhotoLibrary {
  /** Sets what the next pick returns, by default a small JPEG. Without it, the pick is cancelled. */
  enqueuePhoto(fileBytes?: Uint8Array): void;
}

export function createFakePhotoLibrary(files: FakeFiles): FakePhotoLibrary {
  const queuedPaths: string[] = [];
  return {
    pickPhoto: async () => queuedPaths.shift() ?? null,
    enqueuePhoto(fileBytes = encodeJpeg(buildQuadrantPixels())) {
      queuedPaths.push(writeSystemFile(files, fileBytes));
    },
  };
}
