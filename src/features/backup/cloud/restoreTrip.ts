import type { MediaApi, RemoteListing } from '../../../api/media';
import type { Database } from '../../../database/database';
import { insertCanvasBackup } from '../../../database/repositories/canvasBackups';
import { updateMediaUpload } from '../../../database/repositories/mediaUploads';
import {
  attachTrip,
  deleteTripBackup,
  findTripBackup,
  updateTripBackup,
} from '../../../database/repositories/tripBackups';
import { findTrip } from '../../../database/repositories/trips';
import type { Files } from '../../../services/files';
import type { ProgressListener } from '../../../services/zipArchives';
import { TEMPORARY_DIRECTORY } from '../../../utils/cachePaths';
import { UserFacingError } from '../../../utils/UserFacingError';
import {
  getMediaKey,
  getRemoteKey,
  listEntryNames,
  listImageEntries,
  omitImages,
} from '../archive/archiveEntries';
import { ArchiveError } from '../archive/ArchiveError';
import type { TripDocument } from '../archive/archiveFormat';
import { assertFreeSpace, sumSizes } from '../archive/archiveLimits';
import { importArchive, type ImportMode } from '../archive/importArchive';
import type { ArchiveContext } from '../utils/backupContext';
import { splitProgress } from '../utils/splitProgress';
import { removeUnusedFiles } from '../utils/temporaryFiles';
import { keepLocalCopy } from './conflicts';
import { fetchTripDocument, getTripDocumentKey } from './remoteDocument';

const DOWNLOAD_PROGRESS_SHARE = 0.9;

interface RestoreOptions {
  accountId: string;
  tripId: string;
  mode: ImportMode;
  onProgress: ProgressListener;
}

interface RemoteArchive extends Pick<RemoteListing, 'objectsByKey'> {
  document: TripDocument;
  etag: string;
  /** Receives the entries. It outlives a failure, so that the next attempt continues from there. */
  directory: string;
}

async function openRemoteArchive(
  context: ArchiveContext,
  api: MediaApi,
  tripId: string,
): Promise<RemoteArchive> {
  const { objectsByKey } = await api.listObjects();
  const etag = objectsByKey.get(getTripDocumentKey(tripId))?.etag;
  if (etag === undefined) {
    throw new UserFacingError('This trip is no longer in your backup.');
  }
  const document = await fetchTripDocument(context, api, tripId);
  if (document instanceof ArchiveError) {
    throw document;
  }
  const directory = context.files.getCachePath(
    `${TEMPORARY_DIRECTORY}/restore-${document.trip.id}`,
  );
  return { objectsByKey, document, etag, directory };
}

/** Copies the images that the server lacks from this phone, and returns those that neither has. */
async function copyLocalImages(files: Files, archive: RemoteArchive): Promise<Set<string>> {
  const { directory, document, objectsByKey } = archive;
  const images = listImageEntries(document).filter(
    image => !objectsByKey.has(getRemoteKey(document.trip.id, image.name)),
  );
  const missingNames = new Set<string>();
  for (const image of images) {
    const path = files.getDocumentPath(image.localPath);
    if (await files.exists(path)) {
      await files.copyFile(path, `${directory}/${image.name}`);
    } else {
      missingNames.add(image.name);
    }
  }
  return missingNames;
}

async function isDownloaded(files: Files, path: string, sizeBytes: number): Promise<boolean> {
  return (await files.exists(path)) && (await files.getSize(path)) === sizeBytes;
}

async function downloadEntries(
  files: Files,
  api: MediaApi,
  { directory, document, objectsByKey }: RemoteArchive,
  onProgress: ProgressListener,
): Promise<void> {
  const downloads: { key: string; path: string; sizeBytes: number }[] = [];
  for (const name of listEntryNames(document)) {
    const path = `${directory}/${name}`;
    const object = objectsByKey.get(getRemoteKey(document.trip.id, name));
    if (object && !(await isDownloaded(files, path, object.sizeBytes))) {
      downloads.push({ ...object, path });
    }
  }

  await assertFreeSpace(files, sumSizes(downloads));
  for (const [index, { key, path }] of downloads.entries()) {
    await api.downloadObject(key, path);
    onProgress((index + 1) / downloads.length);
  }
}

/** Records that the trip equals its backup, so that nothing is uploaded again. */
function markUploaded(transaction: Database, accountId: string, archive: RemoteArchive): void {
  const { document, etag, objectsByKey } = archive;
  const tripId = document.trip.id;
  attachTrip(transaction, tripId, accountId);
  for (const { id: canvasId, documentId } of document.canvases) {
    insertCanvasBackup(transaction, { canvasId, tripId, documentId });
  }
  for (const asset of document.mediaAssets) {
    const remoteKey = getMediaKey(tripId, asset.id);
    if (objectsByKey.has(remoteKey)) {
      updateMediaUpload(transaction, asset.id, { uploadState: 'uploaded', remoteKey });
    }
  }
  updateTripBackup(transaction, tripId, { etag, documentState: 'uploaded' });
}

/** Restores one trip. Returns the number of its images that the backup does not hold. */
export async function restoreTrip(
  context: ArchiveContext,
  api: MediaApi,
  { accountId, tripId, mode, onProgress }: RestoreOptions,
): Promise<number> {
  const { database, files } = context;
  const [onDownloadProgress, onImportProgress] = splitProgress(onProgress, DOWNLOAD_PROGRESS_SHARE);
  const archive = await openRemoteArchive(context, api, tripId);
  // The queued deletion of this trip must not run during the download.
  if (!findTrip(database, tripId)) {
    deleteTripBackup(database, tripId);
  }

  await downloadEntries(files, api, archive, onDownloadProgress);
  const missingNames = await copyLocalImages(files, archive);
  await importArchive(context, {
    directory: archive.directory,
    document: omitImages(archive.document, missingNames),
    mode,
    onProgress: onImportProgress,
    onCommit(transaction) {
      if (mode === 'replace') {
        const omittedKeys = [...missingNames].map(name => getRemoteKey(tripId, name));
        markUploaded(transaction, accountId, archive);
        updateTripBackup(transaction, tripId, { omittedKeys });
      } else if (findTripBackup(transaction, tripId)?.conflictEtag === archive.etag) {
        // The conflicting backup is now a trip of its own.
        keepLocalCopy(transaction, tripId);
      }
    },
  });
  await removeUnusedFiles(files, [archive.directory]);
  return missingNames.size;
}
