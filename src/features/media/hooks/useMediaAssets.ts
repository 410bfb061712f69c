import { listMediaAssets } from '../../../database/repositories/mediaAssets';
import { mediaAssets, type MediaAsset } from '../../../database/schema/mediaAssets';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';

/** Returns the trip's photos and map snapshots, newest first. */
export function useMediaAssets(tripId: string): MediaAsset[] {
  return useDatabaseQuery({
    queryKey: ['mediaAssets', tripId],
    tables: [mediaAssets],
    read: database => listMediaAssets(database, tripId),
  });
}
