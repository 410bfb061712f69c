import { findTripRecords } from '../../../database/repositories/tripRecords';
import type { Files } from '../../../services/files';
import type { ProgressListener } from '../../../services/zipArchives';
import { EXPORTS_DIRECTORY } from '../../../utils/cachePaths';
import { buildFileName } from '../../../utils/fileNames';
import type { ArchiveContext } from '../utils/backupContext';
import { splitProgress } from '../utils/splitProgress';
import { runInTemporaryDirectory } from '../utils/temporaryFiles';
import { listImageEntries, omitImages } from './archiveEntries';
import type { TripDocument } from './archiveFormat';
import { assertFreeSpace } from './archiveLimits';
import { buildTripDocument, writeCanvasDocument, writeTripDocument } from './archiveWriter';

const DOCUMENTS_PROGRESS_SHARE = 0.2;

interface TripFile {
  path: string;
  /** Images that were left out, because their files are not on this phone. */
  missingImageCount: number;
}

interface ImageFiles {
  paths: string[];
  totalBytes: number;
  missingNames: Set<string>;
}

async function findImageFiles(files: Files, document: TripDocument): Promise<ImageFiles> {
  const imageFiles: ImageFiles = { paths: [], totalBytes: 0, missingNames: new Set() };
  for (const image of listImageEntries(document)) {
    const path = files.getDocumentPath(image.localPath);
    if (await files.exists(path)) {
      imageFiles.paths.push(path);
      imageFiles.totalBytes += await files.getSize(path);
    } else {
      imageFiles.missingNames.add(image.name);
    }
  }
  return imageFiles;
}

/** Writes the trip's archive as a zip file in the cache directory. */
export async function exportTripFile(
  context: ArchiveContext,
  tripId: string,
  onProgress: ProgressListener,
): Promise<TripFile> {
  const { createId, database, files, zipArchives } = context;
  const [onDocumentsProgress, onZipProgress] = splitProgress(onProgress, DOCUMENTS_PROGRESS_SHARE);
  const records = findTripRecords(database, tripId);
  if (!records) {
    throw new Error(`trip ${tripId} does not exist`);
  }

  const document = buildTripDocument(records, createId(), canvasId => canvasId);
  const images = await findImageFiles(files, document);
  const outputPath = files.getCachePath(
    `${EXPORTS_DIRECTORY}/${buildFileName(records.trip.name, 'zip')}`,
  );
  await files.remove(outputPath);
  await assertFreeSpace(files, images.totalBytes);

  await runInTemporaryDirectory(context, async directory => {
    const completeDocument = omitImages(document, images.missingNames);
    const documentPaths = [await writeTripDocument(context, directory, completeDocument)];
    for (const [index, canvas] of document.canvases.entries()) {
      documentPaths.push(await writeCanvasDocument(context, directory, canvas));
      onDocumentsProgress((index + 1) / document.canvases.length);
    }
    const zipPath = `${directory}/trip.zip`;
    await zipArchives.createZip([...documentPaths, ...images.paths], zipPath, onZipProgress);
    await files.moveFile(zipPath, outputPath);
  });
  return { path: outputPath, missingImageCount: images.missingNames.size };
}
