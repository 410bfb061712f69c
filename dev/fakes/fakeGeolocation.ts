import type { Geolocation } from '../../src/services/geolocation';
import type { Coordinates } from '../../src/utils/geodesy';
import { requestPermission, type FakeDevice } from './fakeDevice';

export interface FakeGeolocation extends Geolocation {
  /** Null simulates a phone without a fix. */
  coordinates: Coordinates | null;
}

/** Returns a receiver on the Wonderland Trail, between Golden Lakes and Mowich Lake. */
export function createFakeGeolocation(device: FakeDevice): FakeGeolocation {
  const geolocation: FakeGeolocation = {
    coordinates: { lat: 46.91562, lon: -121.89341 },
    async getCurrentLocation() {
      const { coordinates } = geolocation;
      if (requestPermission(device, 'location') === 'denied') {
        return { status: 'denied' };
      }
      return coordinates ? { status: 'found', coordinates } : { status: 'unavailable' };
    },
  };
  return geolocation;
}
