import { eq } from 'drizzle-orm';
import type { Database } from '../database';
import { mediaAssets, type MediaAsset } from '../schema/mediaAssets';

type UploadChanges = Pick<MediaAsset, 'uploadState'> & Partial<Pick<MediaAsset, 'remoteKey'>>;

export function updateMediaUpload(
  database: Database,
  mediaId: string,
  changes: UploadChanges,
): void {
  database.update(mediaAssets).set(changes).where(eq(mediaAssets.id, mediaId)).run();
}

/** Moves every `uploading` row to `uploadState`. A run uploads one file at a time. */
export function finishMediaUpload(
  database: Database,
  uploadState: MediaAsset['uploadState'],
): void {
  const condition = eq(mediaAssets.uploadState, 'uploading');
  database.update(mediaAssets).set({ uploadState }).where(condition).run();
}

/** Marks the media of the trip, or of every trip without `tripId`, as never uploaded. */
export function resetMediaUploads(database: Database, tripId?: string): void {
  const condition = tripId === undefined ? undefined : eq(mediaAssets.tripId, tripId);
  database
    .update(mediaAssets)
    .set({ uploadState: 'local', remoteKey: null })
    .where(condition)
    .run();
}
