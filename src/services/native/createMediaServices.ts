import type { MediaServices } from '../mediaServices';
import type { CoreServices } from '../services';
import { camera } from './camera';
import { imageProcessor } from './imageProcessor';
import { photoLibrary } from './photoLibrary';
import { viewCapture } from './viewCapture';

export function createMediaServices(_core: CoreServices): MediaServices {
  return { camera, imageProcessor, photoLibrary, viewCapture };
}
