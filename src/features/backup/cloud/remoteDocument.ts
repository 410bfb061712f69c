import type { MediaApi } from '../../../api/media';
import { getRemoteKey, TRIP_DOCUMENT_NAME } from '../archive/archiveEntries';
import { ArchiveError } from '../archive/ArchiveError';
import type { TripDocument } from '../archive/archiveFormat';
import { readTripDocument } from '../archive/archiveReader';
import type { ArchiveContext } from '../utils/backupContext';
import { runInTemporaryDirectory } from '../utils/temporaryFiles';

export function getTripDocumentKey(tripId: string): string {
  return getRemoteKey(tripId, TRIP_DOCUMENT_NAME);
}

/** Returns the trip's remote document, or the reason why this version cannot read it. */
export async function fetchTripDocument(
  context: ArchiveContext,
  api: MediaApi,
  tripId: string,
): Promise<TripDocument | ArchiveError> {
  try {
    const document = await runInTemporaryDirectory(context, async directory => {
      await api.downloadObject(getTripDocumentKey(tripId), `${directory}/${TRIP_DOCUMENT_NAME}`);
      return readTripDocument(context.files, directory);
    });
    return document.trip.id === tripId ? document : new ArchiveError('damaged');
  } catch (error) {
    if (error instanceof ArchiveError) {
      return error;
    }
    throw error;
  }
}
