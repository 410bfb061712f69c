import type { Database } from '../../../database/database';
import { findTripBackup, updateTripBackup } from '../../../database/repositories/tripBackups';
import type { TripBackup } from '../../../database/schema/tripBackups';
import { ArchiveError } from '../archive/ArchiveError';
import type { BackupRun } from './backupRun';
import { fetchTripDocument, getTripDocumentKey } from './remoteDocument';

/** Returns true when the remote document is this phone's own upload, whose response was lost. */
async function isPendingSnapshotStored(run: BackupRun, backup: TripBackup): Promise<boolean> {
  if (backup.pendingSnapshotId === null) {
    return false;
  }
  const document = await fetchTripDocument(run, run.api, backup.tripId);
  return !(document instanceof ArchiveError) && document.snapshotId === backup.pendingSnapshotId;
}

function allowOverwrite(database: Database, tripId: string, etag: string | null): void {
  updateTripBackup(database, tripId, {
    etag,
    conflictEtag: null,
    pendingSnapshotId: null,
    omittedKeys: [],
    documentState: 'changed',
  });
}

/** Records whether another phone has changed the trip's backup since this phone last saw it. */
export async function detectConflict(run: BackupRun, backup: TripBackup): Promise<void> {
  const { tripId } = backup;
  const etag = run.objectsByKey.get(getTripDocumentKey(tripId))?.etag ?? null;

  if (etag === backup.etag) {
    // This phone's next upload would delete the images that arrived after its restore.
    const hasLateImages = backup.omittedKeys.some(key => run.objectsByKey.has(key));
    updateTripBackup(run.database, tripId, { conflictEtag: hasLateImages ? etag : null });
  } else if (etag === null || (await isPendingSnapshotStored(run, backup))) {
    allowOverwrite(run.database, tripId, etag);
  } else {
    updateTripBackup(run.database, tripId, { conflictEtag: etag, pendingSnapshotId: null });
  }
}

/** Lets this phone's copy overwrite the conflicting document, but none written after it. */
export function keepLocalCopy(database: Database, tripId: string): void {
  const conflictEtag = findTripBackup(database, tripId)?.conflictEtag;
  if (conflictEtag) {
    allowOverwrite(database, tripId, conflictEtag);
  }
}
