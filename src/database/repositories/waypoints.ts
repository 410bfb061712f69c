import { eq } from 'drizzle-orm';
import type { Database } from '../database';
import { countRows } from '../rows';
import { waypoints, type Waypoint } from '../schema/waypoints';

export function listWaypoints(database: Database, tripId: string): Waypoint[] {
  return database
    .select()
    .from(waypoints)
    .where(eq(waypoints.tripId, tripId))
    .orderBy(waypoints.order)
    .all();
}

export function countWaypoints(database: Database, tripId: string): number {
  return countRows(database, waypoints, eq(waypoints.tripId, tripId));
}
