import type { MediaServices } from '../../src/services/mediaServices';
import type { FakeCoreServices } from './createFakeCoreServices';
import { fakeBundledImages, type BundledImages } from './fakeBundledImages';
import { createFakeCamera, type FakeCamera } from './fakeCamera';
import { createFakeImageProcessor } from './fakeImageProcessor';
import { createFakePhotoLibrary, type FakePhotoLibrary } from './fakePhotoLibrary';
import { createFakeViewCapture, type FakeViewCapture } from './fakeViewCapture';

export interface FakeMediaServices extends MediaServices {
  bundledImages: BundledImages;
  camera: FakeCamera;
  photoLibrary: FakePhotoLibrary;
  viewCapture: FakeViewCapture;
}

export function createFakeMediaServices({ device, files }: FakeCoreServices): FakeMediaServices {
  return {
    bundledImages: fakeBundledImages,
    camera: createFakeCamera(device, files),
    imageProcessor: createFakeImageProcessor(files),
    photoLibrary: createFakePhotoLibrary(files),
    viewCapture: createFakeViewCapture(files),
  };
}
