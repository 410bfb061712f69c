import { desc, eq } from 'drizzle-orm';
import type { Database } from '../database';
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

export function insertMediaAsset(database: Database, asset: MediaAsset): void {
  database.insert(mediaAssets).values(asset).run();
}
