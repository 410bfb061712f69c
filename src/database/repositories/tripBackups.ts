import { and, desc, eq, isNull, or, type SQL } from 'drizzle-orm';
import type { Database } from '../database';
import { countRows } from '../rows';
import { canvasBackups } from '../schema/canvasBackups';
import { mediaAssets, type MediaAsset } from '../schema/mediaAssets';
import { tripBackups, type TripBackup } from '../schema/tripBackups';
import { trips } from '../schema/trips';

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
  updateUploads(database, eq(mediaAssets.tripId, tripId), {
    uploadState: 'local',
    remoteKey: null,
  });
  database.insert(tripBackups).values({ tripId, accountId }).run();
}

/** Returns the id of the remote document for the canvas's elements, or null after they changed. */
export function findCanvasDocumentId(database: Database, canvasId: string): string | null {
  const condition = eq(canvasBackups.canvasId, canvasId);
  return database.select().from(canvasBackups).where(condition).get()?.documentId ?? null;
}

export function insertCanvasBackup(
  database: Database,
  row: typeof canvasBackups.$inferInsert,
): void {
  database.insert(canvasBackups).values(row).run();
}

export function hasMediaAsset(database: Database, mediaId: string): boolean {
  return countRows(database, mediaAssets, eq(mediaAssets.id, mediaId)) > 0;
}

type UploadChanges = Pick<MediaAsset, 'uploadState'> & Partial<Pick<MediaAsset, 'remoteKey'>>;

function updateUploads(
  database: Database,
  condition: SQL | undefined,
  changes: UploadChanges,
): void {
  database.update(mediaAssets).set(changes).where(condition).run();
}

export function updateMediaUpload(
  database: Database,
  mediaId: string,
  changes: UploadChanges,
): void {
  updateUploads(database, eq(mediaAssets.id, mediaId), changes);
}

/** Moves every `uploading` row to `uploadState`. A run uploads one file at a time. */
export function finishMediaUpload(
  database: Database,
  uploadState: MediaAsset['uploadState'],
): void {
  updateUploads(database, eq(mediaAssets.uploadState, 'uploading'), { uploadState });
}
