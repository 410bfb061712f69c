import { countCanvases } from '../../../database/repositories/canvases';
import { countWaypoints } from '../../../database/repositories/waypoints';
import { canvases } from '../../../database/schema/canvases';
import { waypoints } from '../../../database/schema/waypoints';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import type { CountedLimit } from '../utils/limits';
import { useActiveTripIds } from './useEntitlement';

export interface LimitUsage {
  limit: CountedLimit;
  usedCount: number;
}

/** Returns the usage of the per-trip limits in `tripId` or, without it, of the active-trip limit. */
export function useFreeUsage(tripId: string | undefined): LimitUsage[] {
  const activeTripCount = useActiveTripIds().length;
  const tripUsage = useDatabaseQuery<LimitUsage[] | null>({
    queryKey: ['tripLimitUsage', tripId],
    tables: [canvases, waypoints],
    read: database =>
      tripId === undefined
        ? null
        : [
            { limit: 'canvases', usedCount: countCanvases(database, tripId) },
            { limit: 'waypoints', usedCount: countWaypoints(database, tripId) },
          ],
  });
  return tripUsage ?? [{ limit: 'activeTrips', usedCount: activeTripCount }];
}
