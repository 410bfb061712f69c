import { getDistanceMeters, type Coordinates } from '../../../utils/geodesy';

/** Several times the 0.1° to which a search rounds its centre. */
const PRIVATE_RADIUS_METERS = 50_000;

/** The point that a place search is ranked around: the map's centre, never the device's position. */
interface SearchCenter {
  getCenter(): Coordinates | null;
  setMapCenter(center: Coordinates): void;
  /** From now on a map centre near `location` would reveal it, so the previous centre stays. */
  setDeviceLocation(location: Coordinates): void;
}

export function createSearchCenter(): SearchCenter {
  let searchCenter: Coordinates | null = null;
  let deviceLocation: Coordinates | null = null;

  return {
    getCenter: () => searchCenter,
    setMapCenter(center) {
      if (!deviceLocation || getDistanceMeters(center, deviceLocation) > PRIVATE_RADIUS_METERS) {
        searchCenter = center;
      }
    },
    setDeviceLocation(location) {
      deviceLocation = location;
    },
  };
}
