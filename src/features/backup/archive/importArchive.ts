import type { Database } from '../../../database/database';
import { dequeueDeletions } from '../../../database/repositories/remoteDeletions';
import { listStoredPaths } from '../../../database/repositories/storedPaths';
import { findTripBackup } from '../../../database/repositories/tripBackups';
import {
  clearStagedElements,
  isConstraintError,
  replaceTripRecords,
  stageElements,
} from '../../../database/repositories/tripRecords';
import { findTrip } from '../../../database/repositories/trips';
import type { Files } from '../../../services/files';
import type { ProgressListener } from '../../../services/zipArchives';
import { tripFormSchema } from '../../trips/utils/tripForm';
import type { ArchiveContext } from '../utils/backupContext';
import { removeUnusedFiles } from '../utils/temporaryFiles';
import { listEntryNames, listImageEntries, listRemoteKeys } from './archiveEntries';
import { ArchiveError } from './ArchiveError';
import type { TripDocument } from './archiveFormat';
import { readCanvasElements } from './archiveReader';
import { buildElementRow, buildTripRecords } from './archiveRecords';
import { createIdMapper, keepId, type IdMapper } from './idMapper';

/** `replace` keeps the archive's ids; `keepBoth` gives every record a new one. */
export type ImportMode = 'replace' | 'keepBoth';

/** Resolves with null when the hiker cancels. */
export type ChooseImportMode = (tripId: string) => Promise<ImportMode | null>;

/** Imports share one staging table. Mutations in this scope run one at a time. */
export const IMPORT_SCOPE = { id: 'importArchive' };

interface ImportOptions {
  /** Holds the archive's entries. Its images are moved out of it. */
  directory: string;
  document: TripDocument;
  mode: ImportMode;
  onProgress: ProgressListener;
  /** Runs in the transaction that writes the records. */
  onCommit?(transaction: Database): void;
}

async function assertComplete(files: Files, { directory, document }: ImportOptions): Promise<void> {
  const entries = await files.listDirectory(directory);
  const fileNames = new Set(entries.filter(entry => !entry.isDirectory).map(entry => entry.name));
  if (!listEntryNames(document).every(name => fileNames.has(name))) {
    throw new ArchiveError('damaged');
  }
}

async function stageCanvases(
  { database, files }: ArchiveContext,
  { directory, document, onProgress }: ImportOptions,
  mapId: IdMapper,
): Promise<void> {
  // An import that was interrupted leaves its rows.
  clearStagedElements(database);
  for (const [index, canvas] of document.canvases.entries()) {
    const elements = await readCanvasElements(files, directory, canvas);
    const rows = elements.map(element => buildElementRow(element, canvas.id, mapId));
    database.transaction(transaction => stageElements(transaction, rows));
    onProgress((index + 1) / document.canvases.length);
  }
}

/** A name that is too long for the suffix stays as it is. */
function getCopyName(name: string): string {
  return tripFormSchema.shape.name.safeParse(`${name} (copy)`).data ?? name;
}

function writeRecords(transaction: Database, options: ImportOptions, mapId: IdMapper): void {
  const { document, mode, onCommit } = options;
  const { trip, ...records } = buildTripRecords(document, mapId);
  const name = mode === 'keepBoth' ? getCopyName(trip.name) : trip.name;
  // A replaced trip stays attached to its account.
  const userId =
    findTripBackup(transaction, trip.id)?.accountId ??
    findTrip(transaction, trip.id)?.userId ??
    trip.userId;

  replaceTripRecords(transaction, { ...records, trip: { ...trip, name, userId } });
  if (mode === 'replace') {
    dequeueDeletions(transaction, listRemoteKeys(document));
  }
  onCommit?.(transaction);
  clearStagedElements(transaction);
}

/**
 * Imports an unpacked archive and returns the trip's id. No existing row or file changes until one
 * transaction writes all of the records.
 */
export async function importArchive(
  context: ArchiveContext,
  options: ImportOptions,
): Promise<string> {
  const { createId, database, files } = context;
  const { directory, document, mode } = options;
  const mapId = mode === 'keepBoth' ? createIdMapper(createId) : keepId;
  const tripId = mapId(document.trip.id);
  const previousPaths = new Set(listStoredPaths(database, tripId).map(files.getDocumentPath));
  const unusedPaths = new Set(previousPaths);
  const addedPaths: string[] = [];

  try {
    await assertComplete(files, options);
    await stageCanvases(context, options, mapId);
    for (const image of listImageEntries(document, mapId)) {
      const path = files.getDocumentPath(image.localPath);
      unusedPaths.delete(path);
      // An image never changes under its id, so the trip's existing file is the same image.
      if (!previousPaths.has(path) || !(await files.exists(path))) {
        addedPaths.push(path);
        await files.moveFile(`${directory}/${image.name}`, path);
      }
    }
    database.transaction(transaction => writeRecords(transaction, options, mapId));
  } catch (error) {
    await removeUnusedFiles(files, addedPaths);
    clearStagedElements(database);
    throw isConstraintError(error) ? new ArchiveError('damaged') : error;
  }

  await removeUnusedFiles(files, [...unusedPaths]);
  return tripId;
}
