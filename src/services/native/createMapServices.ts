import type { MapServices } from '../mapServices';
import type { CoreServices } from '../services';
import { createBasemap } from './basemap';
import { clipboard } from './clipboard';
import { geolocation } from './geolocation';
import { WebView } from './WebView';

export function createMapServices(_core: CoreServices): MapServices {
  return { basemap: createBasemap(), clipboard, geolocation, WebView };
}
