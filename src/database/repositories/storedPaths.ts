import { eq } from 'drizzle-orm';
import type { Database } from '../database';
import { canvases } from '../schema/canvases';
import { mediaAssets } from '../schema/mediaAssets';

/** Returns the path of every file that a row of the trip refers to. */
export function listStoredPaths(database: Database, tripId: string): string[] {
  const mediaPaths = database
    .select({ localPath: mediaAssets.localPath })
    .from(mediaAssets)
    .where(eq(mediaAssets.tripId, tripId))
    .all()
    .map(row => row.localPath);
  const canvasPaths = database
    .select({ thumbnailPath: canvases.thumbnailPath, backgroundPath: canvases.backgroundPath })
    .from(canvases)
    .where(eq(canvases.tripId, tripId))
    .all()
    .flatMap(row => [row.thumbnailPath, row.backgroundPath]);
  return [...mediaPaths, ...canvasPaths].filter(path => path !== null);
}
