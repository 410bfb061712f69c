import type { MapServices } from '../mapServices';
import type { CoreServices } from '../services';

export function createMapServices(_core: CoreServices): MapServices {
  return {};
}
