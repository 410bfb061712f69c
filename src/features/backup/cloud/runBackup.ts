import { isAxiosError } from 'axios';
import { getErrorCode, getErrorStatus } from '../../../api/httpClient';
import type { MediaApi } from '../../../api/media';
import { updateAccountBackup } from '../../../database/repositories/backup';
import { finishMediaUpload } from '../../../database/repositories/mediaUploads';
import {
  attachTrip,
  listTripBackups,
  listUnattachedTripIds,
} from '../../../database/repositories/tripBackups';
import type { BackupFailure } from '../../../database/schema/accountBackups';
import { sumSizes } from '../archive/archiveLimits';
import type { BackupContext } from '../utils/backupContext';
import type { BackupRun } from './backupRun';
import { detectConflict } from './conflicts';
import { deleteQueuedObjects } from './deleteObjects';
import { runWithMediaApi, SessionExpiredError } from './mediaSession';
import { uploadDocuments } from './uploadDocuments';
import { uploadMedia } from './uploadMedia';

export interface BackupAccount {
  accountId: string;
  /** Without Plus, a run only deletes. */
  hasPlus: boolean;
}

interface BackupOptions extends BackupAccount, Pick<BackupRun, 'onStateChange'> {
  signal: AbortSignal;
}

async function uploadTrips(run: BackupRun): Promise<void> {
  const tripIds = listTripBackups(run.database, run.accountId).map(backup => backup.tripId);
  // Documents are small, so a short connection saves every plan and page before any photo.
  for (const tripId of tripIds) {
    await uploadDocuments(run, tripId);
  }
  await deleteQueuedObjects(run);
  for (const tripId of tripIds) {
    await uploadMedia(run, tripId);
  }
}

/** Sets `lastSuccessAt`, unless a trip is in conflict or its documents failed to upload. */
function recordSuccess({ accountId, clock, database }: BackupRun): void {
  const hasSkippedTrip = listTripBackups(database, accountId).some(
    backup => backup.conflictEtag !== null || backup.documentState === 'failed',
  );
  if (!hasSkippedTrip) {
    updateAccountBackup(database, accountId, { lastSuccessAt: clock.getNow() });
  }
}

async function reconcileObjects(
  context: BackupContext,
  api: MediaApi,
  { accountId, hasPlus, onStateChange }: BackupOptions,
): Promise<void> {
  const { database } = context;
  database.transaction(transaction => {
    // A stopped app leaves its last upload in `uploading`.
    finishMediaUpload(transaction, 'local');
    for (const tripId of hasPlus ? listUnattachedTripIds(transaction, accountId) : []) {
      attachTrip(transaction, tripId, accountId);
    }
  });

  const { objectsByKey, quotaBytes } = await api.listObjects();
  const run: BackupRun = { ...context, accountId, api, objectsByKey, onStateChange };
  try {
    for (const backup of listTripBackups(database, accountId)) {
      await detectConflict(run, backup);
    }
    // Deleting first frees quota for the uploads.
    await deleteQueuedObjects(run);
    if (hasPlus) {
      await uploadTrips(run);
      recordSuccess(run);
    }
  } finally {
    const usedBytes = sumSizes([...run.objectsByKey.values()]);
    updateAccountBackup(database, accountId, { usedBytes, quotaBytes });
  }
}

function classifyFailure(error: unknown): BackupFailure {
  if (getErrorStatus(error) === 403) {
    return 'plusRequired';
  }
  if (getErrorCode(error) === 'quota_exceeded') {
    return 'quotaExceeded';
  }
  return isAxiosError(error) ? 'network' : 'unexpected';
}

/**
 * Makes the account's remote objects agree with this phone's trips. It is idempotent, so it may be
 * stopped at any step. Returns false when a failure ended it early.
 */
export async function runBackup(context: BackupContext, options: BackupOptions): Promise<boolean> {
  const { crashReporter, database } = context;
  const { accountId, signal } = options;
  try {
    await runWithMediaApi(context, signal, api => reconcileObjects(context, api, options));
    updateAccountBackup(database, accountId, { failure: null });
    return true;
  } catch (error) {
    if (signal.aborted || error instanceof SessionExpiredError) {
      return false;
    }
    const failure = classifyFailure(error);
    if (failure === 'network' || failure === 'unexpected') {
      crashReporter.reportError(error, 'runBackup');
    }
    updateAccountBackup(database, accountId, { failure });
    return false;
  }
}
