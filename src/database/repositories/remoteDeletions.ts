import { and, desc, eq, isNull, like } from 'drizzle-orm';
import type { Database } from '../database';
import { remoteDeletions, type RemoteDeletion } from '../schema/remoteDeletions';
import { tripBackups } from '../schema/tripBackups';

/**
 * Skips trips in conflict. Trip documents come first, so that a half-deleted backup is never
 * offered for restore.
 */
export function findNextDeletion(database: Database, accountId: string): RemoteDeletion | null {
  const deletion = database
    .select({ key: remoteDeletions.key, tripId: remoteDeletions.tripId })
    .from(remoteDeletions)
    .innerJoin(tripBackups, eq(tripBackups.tripId, remoteDeletions.tripId))
    .where(and(eq(tripBackups.accountId, accountId), isNull(tripBackups.conflictEtag)))
    .orderBy(desc(like(remoteDeletions.key, '%/trip.json')))
    .limit(1)
    .get();
  return deletion ?? null;
}

export function enqueueDeletions(
  database: Database,
  tripId: string,
  keys: readonly string[],
): void {
  for (const key of keys) {
    database.insert(remoteDeletions).values({ key, tripId }).onConflictDoNothing().run();
  }
}

export function dequeueDeletions(database: Database, keys: readonly string[]): void {
  for (const key of keys) {
    database.delete(remoteDeletions).where(eq(remoteDeletions.key, key)).run();
  }
}
