import type { MediaApi, RemoteListing, RemoteObject } from '../../../api/media';
import type { Trip } from '../../../database/schema/trips';
import { getRemoteKey } from '../archive/archiveEntries';
import { ArchiveError } from '../archive/ArchiveError';
import { sumSizes } from '../archive/archiveLimits';
import type { ArchiveContext } from '../utils/backupContext';
import { fetchTripDocument, getTripDocumentKey } from './remoteDocument';

export interface RemoteTrip extends Pick<
  Trip,
  'id' | 'name' | 'startDate' | 'endDate' | 'coverName'
> {
  canvasCount: number;
  mediaCount: number;
  sizeBytes: number;
  backedUpAt: number;
}

export interface RemoteTrips {
  /** Latest first. */
  trips: RemoteTrip[];
  /** Why each further trip cannot be read, in the hiker's words. */
  unreadableReasons: string[];
}

/** Returns the trip document of each trip in the backup, by trip id. */
export function getTripDocumentObjects({ objectsByKey }: RemoteListing): Map<string, RemoteObject> {
  const objectsByTripId = new Map<string, RemoteObject>();
  for (const [key, object] of objectsByKey) {
    const [, tripId = ''] = key.split('/');
    if (key === getTripDocumentKey(tripId)) {
      objectsByTripId.set(tripId, object);
    }
  }
  return objectsByTripId;
}

export async function fetchRemoteTrips(
  context: ArchiveContext,
  api: MediaApi,
): Promise<RemoteTrips> {
  const listing = await api.listObjects();
  const objects = [...listing.objectsByKey.values()];
  const trips: RemoteTrip[] = [];
  const unreadableReasons: string[] = [];

  for (const [tripId, documentObject] of getTripDocumentObjects(listing)) {
    const document = await fetchTripDocument(context, api, tripId);
    if (document instanceof ArchiveError) {
      unreadableReasons.push(document.message);
    } else {
      const prefix = getRemoteKey(tripId, '');
      trips.push({
        ...document.trip,
        canvasCount: document.canvases.length,
        mediaCount: document.mediaAssets.length,
        sizeBytes: sumSizes(objects.filter(object => object.key.startsWith(prefix))),
        backedUpAt: documentObject.updatedAt,
      });
    }
  }
  trips.sort((left, right) => right.startDate.localeCompare(left.startDate));
  return { trips, unreadableReasons };
}
