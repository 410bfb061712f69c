import type { MediaServices } from '../mediaServices';
import type { CoreServices } from '../services';

export function createMediaServices(_core: CoreServices): MediaServices {
  return {};
}
