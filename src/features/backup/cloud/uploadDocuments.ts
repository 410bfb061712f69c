import { getErrorStatus } from '../../../api/httpClient';
import type { Database } from '../../../database/database';
import { enqueueDeletions } from '../../../database/repositories/remoteDeletions';
import {
  findCanvasDocumentId,
  insertCanvasBackup,
} from '../../../database/repositories/canvasBackups';
import { findTripBackup, updateTripBackup } from '../../../database/repositories/tripBackups';
import { findTripRecords, type TripRecords } from '../../../database/repositories/tripRecords';
import type { TripBackup } from '../../../database/schema/tripBackups';
import {
  getCanvasDocumentName,
  getRemoteKey,
  listBackgroundEntries,
  listRemoteKeys,
} from '../archive/archiveEntries';
import type { TripDocument } from '../archive/archiveFormat';
import {
  buildTripDocument,
  writeCanvasDocument,
  writeTripDocument,
} from '../archive/archiveWriter';
import { runInTemporaryDirectory } from '../utils/temporaryFiles';
import { handleUploadError, listStoredKeys, uploadFile, type BackupRun } from './backupRun';
import { detectConflict } from './conflicts';
import { getTripDocumentKey } from './remoteDocument';

function startUpload(run: BackupRun, backup: TripBackup, records: TripRecords): TripDocument {
  const { tripId } = backup;
  // The id is reused until a response arrives, because a request that timed out may still succeed.
  const snapshotId = backup.pendingSnapshotId ?? run.createId();

  return run.database.transaction(transaction => {
    function assignDocumentId(canvasId: string): string {
      const documentId = run.createId();
      insertCanvasBackup(transaction, { canvasId, tripId, documentId });
      return documentId;
    }

    updateTripBackup(transaction, tripId, {
      documentState: 'uploading',
      pendingSnapshotId: snapshotId,
    });
    return buildTripDocument(
      records,
      snapshotId,
      canvasId => findCanvasDocumentId(transaction, canvasId) ?? assignDocumentId(canvasId),
    );
  });
}

/** A trip that changed during the upload needs another one, whatever the `outcome`. */
function finishUpload(database: Database, tripId: string, outcome: 'uploaded' | 'failed'): void {
  const hasChanged = findTripBackup(database, tripId)?.documentState !== 'uploading';
  updateTripBackup(database, tripId, { documentState: hasChanged ? 'changed' : outcome });
}

async function uploadCanvases(
  run: BackupRun,
  directory: string,
  document: TripDocument,
): Promise<void> {
  for (const canvas of document.canvases) {
    const key = getRemoteKey(document.trip.id, getCanvasDocumentName(canvas));
    if (!run.objectsByKey.has(key)) {
      await uploadFile(run, key, await writeCanvasDocument(run, directory, canvas));
    }
  }
  for (const image of listBackgroundEntries(document)) {
    const key = getRemoteKey(document.trip.id, image.name);
    const path = run.files.getDocumentPath(image.localPath);
    // A background whose file is lost must not block the rest of the trip.
    if (!run.objectsByKey.has(key) && (await run.files.exists(path))) {
      await uploadFile(run, key, path);
    }
  }
}

/** Replaces the remote trip document, and queues the objects that it no longer refers to. */
async function commitSnapshot(
  run: BackupRun,
  directory: string,
  document: TripDocument,
  expectedEtag: string | null,
): Promise<void> {
  const tripId = document.trip.id;
  const documentKey = getTripDocumentKey(tripId);
  const path = await writeTripDocument(run, directory, document);
  const sizeBytes = await run.files.getSize(path);
  const etag = await run.api.replaceObject(documentKey, path, expectedEtag);
  run.objectsByKey.set(documentKey, { etag, sizeBytes });

  const usedKeys = new Set(listRemoteKeys(document));
  const unusedKeys = listStoredKeys(run, tripId).filter(key => !usedKeys.has(key));
  run.database.transaction(transaction => {
    updateTripBackup(transaction, tripId, { etag, pendingSnapshotId: null, omittedKeys: [] });
    finishUpload(transaction, tripId, 'uploaded');
    enqueueDeletions(transaction, tripId, unusedKeys);
  });
}

/**
 * Uploads a changed trip's documents. Changed canvases go first, under new keys, so the previous
 * backup stays whole until the conditional PUT of the trip document succeeds.
 */
export async function uploadDocuments(run: BackupRun, tripId: string): Promise<void> {
  const backup = findTripBackup(run.database, tripId);
  if (!backup || backup.conflictEtag !== null || backup.documentState === 'uploaded') {
    return;
  }
  const records = findTripRecords(run.database, tripId);
  if (!records) {
    return;
  }

  const document = startUpload(run, backup, records);
  try {
    await runInTemporaryDirectory(run, async directory => {
      await uploadCanvases(run, directory, document);
      await commitSnapshot(run, directory, document, backup.etag);
    });
  } catch (error) {
    finishUpload(run.database, tripId, 'failed');
    if (getErrorStatus(error) === 412) {
      run.objectsByKey = (await run.api.listObjects()).objectsByKey;
      await detectConflict(run, { ...backup, pendingSnapshotId: document.snapshotId });
    } else {
      handleUploadError(run, error, 'uploadDocuments');
    }
  }
  run.onStateChange();
}
