import type { Coordinates } from '../utils/geodesy';

export type LocationResult =
  | { status: 'found'; coordinates: Coordinates }
  | { status: 'denied' }
  /** There was no fix in time, or location is switched off. */
  | { status: 'unavailable' };

export interface Geolocation {
  /** Asks for the permission on first use. */
  getCurrentLocation(): Promise<LocationResult>;
}
