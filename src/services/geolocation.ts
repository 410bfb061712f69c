import type { Coordinates } from '../utils/geodesy';

type LocationResult =
  | { status: 'found'; coordinates: Coordinates }
  | { status: 'denied' }
  /** There was no fix in time, location is off, or Android allows only an approximate one. */
  | { status: 'unavailable' };

export interface Geolocation {
  /** Asks for the permission on first use. */
  getCurrentLocation(): Promise<LocationResult>;
}
