import {
  dequeueDeletions,
  enqueueDeletions,
  findNextDeletion,
} from '../../../database/repositories/remoteDeletions';
import { deleteTripBackup, listTripBackups } from '../../../database/repositories/tripBackups';
import { findTrip } from '../../../database/repositories/trips';
import { listStoredKeys, type BackupRun } from './backupRun';
import { getTripDocumentKey } from './remoteDocument';

/** Deleting an older copy of a trip leaves the newer backup that another phone wrote. */
function deleteObsoleteBackupRows(run: BackupRun): void {
  for (const { tripId, conflictEtag } of listTripBackups(run.database, run.accountId)) {
    const isTripDeleted = findTrip(run.database, tripId) === null;
    if (isTripDeleted && (conflictEtag !== null || listStoredKeys(run, tripId).length === 0)) {
      deleteTripBackup(run.database, tripId);
    }
  }
}

/** Empties the deletion queue. A key leaves it only after the server confirms. */
export async function deleteQueuedObjects(run: BackupRun): Promise<void> {
  let deletion = findNextDeletion(run.database, run.accountId);
  while (deletion) {
    const { key, tripId } = deletion;
    if (key === getTripDocumentKey(tripId)) {
      const keys = listStoredKeys(run, tripId);
      run.database.transaction(transaction => enqueueDeletions(transaction, tripId, keys));
    }
    await run.api.deleteObject(key);
    run.objectsByKey.delete(key);
    dequeueDeletions(run.database, [key]);
    deletion = findNextDeletion(run.database, run.accountId);
  }
  deleteObsoleteBackupRows(run);
}
