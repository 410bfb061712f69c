import { and, desc, eq, isNull, or } from 'drizzle-orm';
import type { Database } from '../database';
import { tripBackups, type TripBackup } from '../schema/tripBackups';
import { trips } from '../schema/trips';
import { resetMediaUploads } from './mediaUploads';

export function findTripBackup(database: Database, tripId: string): TripBackup | null {
  return database.select().from(tripBackups).where(eq(tripBackups.tripId, tripId)).get() ?? null;
}

/** Returns the account's backups, those of deleted trips included, latest trip first. */
export function listTripBackups(database: Database, accountId: string): TripBackup[] {
  return database
    .select({ backup: tripBackups })
    .from(tripBackups)
    .leftJoin(trips, eq(trips.id, tripBackups.tripId))
    .where(eq(tripBackups.accountId, accountId))
    .orderBy(desc(trips.startDate))
    .all()
    .map(row => row.backup);
}

export function updateTripBackup(
  database: Database,
  tripId: string,
  changes: Partial<TripBackup>,
): void {
  database.update(tripBackups).set(changes).where(eq(tripBackups.tripId, tripId)).run();
}

/** Returns the trips without a backup row that belong to the account or to no account. */
export function listUnattachedTripIds(database: Database, accountId: string): string[] {
  return database
    .select({ id: trips.id })
    .from(trips)
    .leftJoin(tripBackups, eq(tripBackups.tripId, trips.id))
    .where(and(isNull(tripBackups.tripId), or(isNull(trips.userId), eq(trips.userId, accountId))))
    .all()
    .map(row => row.id);
}

/** Deletes the backup row and, by cascade, its queued deletions. The remote objects stay. */
export function deleteTripBackup(database: Database, tripId: string): void {
  database.delete(tripBackups).where(eq(tripBackups.tripId, tripId)).run();
}

/** Attaches the trip to the account, with nothing uploaded yet. */
export function attachTrip(database: Database, tripId: string, accountId: string): void {
  deleteTripBackup(database, tripId);
  database.update(trips).set({ userId: accountId }).where(eq(trips.id, tripId)).run();
  resetMediaUploads(database, tripId);
  database.insert(tripBackups).values({ tripId, accountId }).run();
}
