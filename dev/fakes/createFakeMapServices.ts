import type { MapServices } from '../../src/services/mapServices';
import type { FakeCoreServices } from './createFakeCoreServices';
import { createFakeBasemap } from './fakeBasemap';
import { createFakeClipboard, type FakeClipboard } from './fakeClipboard';
import { createFakeGeolocation, type FakeGeolocation } from './fakeGeolocation';
import { createFakeMapPage, type FakeMapPage } from './fakeMapPage';

export interface FakeMapServices extends MapServices {
  clipboard: FakeClipboard;
  geolocation: FakeGeolocation;
  mapPage: FakeMapPage;
}

export function createFakeMapServices({ device }: FakeCoreServices): FakeMapServices {
  const mapPage = createFakeMapPage();
  return {
    basemap: createFakeBasemap(),
    clipboard: createFakeClipboard(),
    geolocation: createFakeGeolocation(device),
    mapPage,
    WebView: mapPage.WebView,
  };
}
