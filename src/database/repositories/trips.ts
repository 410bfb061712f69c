import { eq, getTableColumns, gte } from 'drizzle-orm';
import type { IsoDate } from '../../utils/dates';
import type { Database } from '../database';
import { mediaAssets } from '../schema/mediaAssets';
import { trips, type Trip } from '../schema/trips';

export type TripWithCover = Trip & {
  /** The `localPath` of the hiker's own cover photo, or null for a built-in cover. */
  coverPath: string | null;
};

/** What a list shows of any trip. A query that selects these joins `mediaAssets` on the cover. */
export const TRIP_OVERVIEW_COLUMNS = {
  id: trips.id,
  name: trips.name,
  startDate: trips.startDate,
  endDate: trips.endDate,
  coverName: trips.coverName,
  coverPath: mediaAssets.localPath,
};

export type TripOverview = Pick<TripWithCover, keyof typeof TRIP_OVERVIEW_COLUMNS>;

export function findTrip(database: Database, tripId: string): TripWithCover | null {
  const trip = database
    .select({ ...getTableColumns(trips), coverPath: mediaAssets.localPath })
    .from(trips)
    .leftJoin(mediaAssets, eq(mediaAssets.id, trips.coverMediaId))
    .where(eq(trips.id, tripId))
    .get();
  return trip ?? null;
}

/** Returns the ids of the trips that end on or after `today`, earliest start first. */
export function listActiveTripIds(database: Database, today: IsoDate): string[] {
  return database
    .select({ id: trips.id })
    .from(trips)
    .where(gte(trips.endDate, today))
    .orderBy(trips.startDate, trips.createdAt, trips.id)
    .all()
    .map(row => row.id);
}

export function insertTrip(database: Database, trip: Trip): void {
  database.insert(trips).values(trip).run();
}

export function updateTrip(database: Database, tripId: string, changes: Partial<Trip>): void {
  database.update(trips).set(changes).where(eq(trips.id, tripId)).run();
}

/** Deletes the trip and, by cascade, all of its records. */
export function deleteTrip(database: Database, tripId: string): void {
  database.delete(trips).where(eq(trips.id, tripId)).run();
}
