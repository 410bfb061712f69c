import type { PickedDocument } from '../../../services/documentPicker';
import type { ProgressListener, ZipEntry } from '../../../services/zipArchives';
import type { ArchiveContext } from '../utils/backupContext';
import { splitProgress } from '../utils/splitProgress';
import { removeUnusedFiles, runInTemporaryDirectory } from '../utils/temporaryFiles';
import { TRIP_DOCUMENT_NAME } from './archiveEntries';
import { ArchiveError } from './ArchiveError';
import { assertDocumentSize, assertFreeSpace, sumSizes } from './archiveLimits';
import { readTripDocument } from './archiveReader';
import { importArchive, type ChooseImportMode } from './importArchive';

const EXTRACTION_PROGRESS_SHARE = 0.7;

interface TripFileImportOptions {
  chooseMode: ChooseImportMode;
  onProgress: ProgressListener;
}

function isOutsideArchive({ path }: ZipEntry): boolean {
  const isAbsolute = /^([/\\]|[a-z]:)/i.test(path);
  return isAbsolute || path.split(/[/\\]/).includes('..');
}

/** Checks the zip's entry list against the limits, and only then extracts it. */
async function extractTripFile(
  { files, zipArchives }: ArchiveContext,
  zipPath: string,
  outputDirectory: string,
  onProgress: ProgressListener,
): Promise<void> {
  const entries = await zipArchives.listEntries(zipPath).catch(() => {
    throw new ArchiveError('unreadable');
  });
  if (entries.some(isOutsideArchive)) {
    throw new ArchiveError('unsafePath');
  }
  if (!entries.some(entry => entry.path === TRIP_DOCUMENT_NAME)) {
    throw new ArchiveError('foreign');
  }
  for (const entry of entries.filter(({ path }) => path.endsWith('.json'))) {
    assertDocumentSize(entry.sizeBytes);
  }
  await assertFreeSpace(files, sumSizes(entries));

  await zipArchives.extractZip(zipPath, outputDirectory, onProgress).catch(() => {
    throw new ArchiveError('damaged');
  });
}

/** Imports a trip file. Returns the trip's id, or null when `chooseMode` cancels. */
export async function importTripFile(
  context: ArchiveContext,
  pickedFile: PickedDocument,
  { chooseMode, onProgress }: TripFileImportOptions,
): Promise<string | null> {
  const { files } = context;
  const [onExtractProgress, onImportProgress] = splitProgress(
    onProgress,
    EXTRACTION_PROGRESS_SHARE,
  );
  await assertFreeSpace(files, pickedFile.sizeBytes ?? 0);

  return runInTemporaryDirectory(context, async workingDirectory => {
    // In the temporary directory, the cleanup task finds the copy that a stopped app leaves.
    const zipPath = `${workingDirectory}/trip.zip`;
    const directory = `${workingDirectory}/entries`;
    await files.moveFile(await pickedFile.copyToCache(), zipPath);
    await extractTripFile(context, zipPath, directory, onExtractProgress);
    await removeUnusedFiles(files, [zipPath]);

    const document = await readTripDocument(files, directory);
    const mode = await chooseMode(document.trip.id);
    return (
      mode && importArchive(context, { directory, document, mode, onProgress: onImportProgress })
    );
  });
}
