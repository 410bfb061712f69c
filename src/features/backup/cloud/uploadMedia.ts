import { isCancel } from 'axios';
import { hasMediaAsset, listMediaAssets } from '../../../database/repositories/mediaAssets';
import { finishMediaUpload, updateMediaUpload } from '../../../database/repositories/mediaUploads';
import { findTripBackup } from '../../../database/repositories/tripBackups';
import type { MediaAsset } from '../../../database/schema/mediaAssets';
import { getMediaKey } from '../archive/archiveEntries';
import { handleUploadError, uploadFile, type BackupRun } from './backupRun';

async function uploadAsset(run: BackupRun, asset: MediaAsset, remoteKey: string): Promise<void> {
  // The key is stored first, so that deleting the photo during the upload queues its deletion.
  updateMediaUpload(run.database, asset.id, { uploadState: 'uploading', remoteKey });
  run.onStateChange();
  try {
    await uploadFile(run, remoteKey, run.files.getDocumentPath(asset.localPath));
    finishMediaUpload(run.database, 'uploaded');
  } catch (error) {
    finishMediaUpload(run.database, isCancel(error) ? 'local' : 'failed');
    handleUploadError(run, error, 'uploadMedia');
  }
}

/** Uploads each of the trip's photos and snapshots that the server does not have. */
export async function uploadMedia(run: BackupRun, tripId: string): Promise<void> {
  const backup = findTripBackup(run.database, tripId);
  if (!backup || backup.conflictEtag !== null) {
    return;
  }

  // Failed files go last, so that one which always times out does not block the others.
  const assets = listMediaAssets(run.database, tripId).sort(
    (left, right) => Number(left.uploadState === 'failed') - Number(right.uploadState === 'failed'),
  );
  for (const asset of assets) {
    const remoteKey = getMediaKey(tripId, asset.id);
    const isStored = run.objectsByKey.has(remoteKey);
    if (isStored && asset.uploadState !== 'uploaded') {
      updateMediaUpload(run.database, asset.id, { uploadState: 'uploaded', remoteKey });
    } else if (!isStored && hasMediaAsset(run.database, asset.id)) {
      await uploadAsset(run, asset, remoteKey);
    }
  }
}
