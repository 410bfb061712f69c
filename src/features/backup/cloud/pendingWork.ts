import type { Database } from '../../../database/database';
import { findNextDeletion } from '../../../database/repositories/remoteDeletions';
import { listTripBackupSummaries } from '../../../database/repositories/tripBackupSummaries';
import { hasPendingDocuments, hasPendingMedia, isUploadAllowed } from '../utils/tripBackupStatus';
import type { BackupAccount } from './runBackup';

/** `edits` come in bursts and are batched; `files` are new trips, new media and deletions. */
export type PendingWork = 'none' | 'edits' | 'files';

export function getPendingWork(
  database: Database,
  { accountId, hasPlus }: BackupAccount,
): PendingWork {
  if (findNextDeletion(database, accountId)) {
    return 'files';
  }
  if (!hasPlus) {
    return 'none';
  }

  const trips = listTripBackupSummaries(database).filter(trip => isUploadAllowed(trip, accountId));
  if (trips.some(trip => trip.documentState === null || hasPendingMedia(trip))) {
    return 'files';
  }
  return trips.some(hasPendingDocuments) ? 'edits' : 'none';
}
