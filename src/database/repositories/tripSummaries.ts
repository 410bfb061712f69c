import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { gearItems } from '../schema/gearItems';
import { mediaAssets } from '../schema/mediaAssets';
import { todoItems } from '../schema/todoItems';
import { trips } from '../schema/trips';
import { waypoints } from '../schema/waypoints';
import { TRIP_OVERVIEW_COLUMNS, type TripOverview } from './trips';

export type TripSummary = TripOverview & {
  unpackedGearCount: number;
  openTodoCount: number;
  nextWaypointName: string | null;
};

export const TRIP_SUMMARY_TABLES = [trips, mediaAssets, gearItems, todoItems, waypoints];

/** Returns what the trips list shows for every trip, earliest start first, from one query. */
export function listTripSummaries(database: Database): TripSummary[] {
  const nextWaypointName = database
    .select({ name: waypoints.name })
    .from(waypoints)
    .where(and(eq(waypoints.tripId, trips.id), eq(waypoints.visited, false)))
    .orderBy(waypoints.order)
    .limit(1);

  return database
    .select({
      ...TRIP_OVERVIEW_COLUMNS,
      unpackedGearCount: database.$count(
        gearItems,
        and(eq(gearItems.tripId, trips.id), eq(gearItems.packed, false)),
      ),
      openTodoCount: database.$count(
        todoItems,
        and(eq(todoItems.tripId, trips.id), eq(todoItems.status, 'open')),
      ),
      nextWaypointName: sql<string | null>`(${nextWaypointName})`,
    })
    .from(trips)
    .leftJoin(mediaAssets, eq(mediaAssets.id, trips.coverMediaId))
    .orderBy(trips.startDate, trips.createdAt, trips.id)
    .all();
}
