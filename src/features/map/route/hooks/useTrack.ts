import { findTrack } from '../../../../database/repositories/tracks';
import { tracks, type Track } from '../../../../database/schema/tracks';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';

export function useTrack(tripId: string): Track | null {
  return useDatabaseQuery({
    queryKey: ['track', tripId],
    tables: [tracks],
    read: database => findTrack(database, tripId),
  });
}
