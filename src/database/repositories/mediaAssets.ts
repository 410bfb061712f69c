import { desc, eq } from 'drizzle-orm';
import type { Database } from '../database';
import { countRows } from '../rows';
import { mediaAssets, type MediaAsset } from '../schema/mediaAssets';

/** Returns the trip's photos and map snapshots, newest first. */
export function listMediaAssets(database: Database, tripId: string): MediaAsset[] {
  return database
    .select()
    .from(mediaAssets)
    .where(eq(mediaAssets.tripId, tripId))
    .orderBy(desc(mediaAssets.createdAt))
    .all();
}

export function hasMediaAsset(database: Database, mediaId: string): boolean {
  return countRows(database, mediaAssets, eq(mediaAssets.id, mediaId)) > 0;
}

export function insertMediaAsset(database: Database, asset: MediaAsset): void {
  database.insert(mediaAssets).values(asset).run();
}

export function updateMediaCaption(database: Database, mediaId: string, caption: string): void {
  database.update(mediaAssets).set({ caption }).where(eq(mediaAssets.id, mediaId)).run();
}

/** A trip that used the image as its cover returns to its built-in cover. */
export function deleteMediaAsset(database: Database, mediaId: string): void {
  database.delete(mediaAssets).where(eq(mediaAssets.id, mediaId)).run();
}
