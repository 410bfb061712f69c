import type { Entitlement } from '../../../database/schema/users';
import type { Limit } from '../../../utils/LimitError';

/** Canvases and waypoints are counted per trip. */
export const FREE_LIMITS = { activeTrips: 1, canvases: 2, waypoints: 5 } as const;

export type CountedLimit = keyof typeof FREE_LIMITS;

export const LIMIT_DESCRIPTIONS: Record<Limit, string> = {
  activeTrips: `Free includes ${FREE_LIMITS.activeTrips} active trip.`,
  canvases: `Free includes ${FREE_LIMITS.canvases} canvases per trip.`,
  waypoints: `Free includes ${FREE_LIMITS.waypoints} waypoints per trip.`,
  linedPanels: 'Lined panels need a subscription.',
  cloudBackup: 'Cloud backup needs Plus.',
};

export function isLimitLifted(entitlement: Entitlement, limit: Limit): boolean {
  return limit === 'cloudBackup' ? entitlement === 'plus' : entitlement !== 'free';
}

/** Returns how many records can be created and edited. Records past that count are read-only. */
export function getAllowedCount(entitlement: Entitlement, limit: CountedLimit): number {
  return isLimitLifted(entitlement, limit) ? Infinity : FREE_LIMITS[limit];
}

/** `activeTripIds` is ordered by start date. A finished trip is not in it and stays editable. */
export function isTripReadOnly(
  entitlement: Entitlement,
  activeTripIds: readonly string[],
  tripId: string,
): boolean {
  return activeTripIds.indexOf(tripId) >= getAllowedCount(entitlement, 'activeTrips');
}
