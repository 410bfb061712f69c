import { listWaypoints } from '../../../database/repositories/waypoints';
import { waypoints, type Waypoint } from '../../../database/schema/waypoints';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';

export function useWaypoints(tripId: string): Waypoint[] {
  return useDatabaseQuery({
    queryKey: ['tripWaypoints', tripId],
    tables: [waypoints],
    read: database => listWaypoints(database, tripId),
  });
}
