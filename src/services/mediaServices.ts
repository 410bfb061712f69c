import type { Camera } from './camera';
import type { ImageProcessor } from './imageProcessor';
import type { PhotoLibrary } from './photoLibrary';
import type { ViewCapture } from './viewCapture';

export interface MediaServices {
  camera: Camera;
  imageProcessor: ImageProcessor;
  photoLibrary: PhotoLibrary;
  viewCapture: ViewCapture;
}
