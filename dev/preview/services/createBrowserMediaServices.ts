import type { MediaServices } from '../../../src/services/mediaServices';
import type { FakeServices } from '../../fakes/createFakeServices';
import { createBrowserCamera } from './browserCamera';
import { browserBundledImages, createBrowserImageProcessor } from './browserImageProcessor';
import { createBrowserPhotoLibrary } from './browserPhotoLibrary';
import { createBrowserViewCapture } from './browserViewCapture';

/** Returns the stand-ins that need a browser; they replace those in `fakes`. */
export function createBrowserMediaServices(
  fakes: FakeServices,
): MediaServices & Pick<FakeServices, 'bundledImages'> {
  return {
    bundledImages: browserBundledImages,
    camera: createBrowserCamera(fakes),
    imageProcessor: createBrowserImageProcessor(fakes.files),
    photoLibrary: createBrowserPhotoLibrary(fakes.files),
    viewCapture: createBrowserViewCapture(fakes.files),
  };
}
