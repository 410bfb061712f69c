import type { Files } from '../../../services/files';
import { getCanvasDocumentName, TRIP_DOCUMENT_NAME } from './archiveEntries';
import { ArchiveError } from './ArchiveError';
import {
  ARCHIVE_VERSION,
  canvasDocumentSchema,
  headerSchema,
  pathIdSchema,
  tripDocumentSchema,
  type ArchivedCanvas,
  type ArchivedElement,
  type TripDocument,
} from './archiveFormat';
import { assertDocumentSize } from './archiveLimits';
import { findMediaId } from './elementMedia';

async function readJson(files: Files, path: string): Promise<unknown> {
  assertDocumentSize(await files.getSize(path));
  const text = await files.readText(path);
  try {
    return JSON.parse(text);
  } catch {
    throw new ArchiveError('damaged');
  }
}

function hasEveryId(rows: readonly { id: string }[], ids: readonly (string | null)[]): boolean {
  const rowIds = new Set(rows.map(row => row.id));
  return ids.every(id => id === null || rowIds.has(id));
}

/** A foreign key would also accept a reference to the row of another trip. */
function hasOnlyOwnReferences(document: TripDocument): boolean {
  const { trip, waypoints, todoItems, mediaAssets, canvases } = document;
  const waypointIds = todoItems.map(item => item.waypointId);
  const backgroundCanvasIds = canvases.map(canvas => canvas.backgroundCanvasId);
  return (
    hasEveryId(mediaAssets, [trip.coverMediaId]) &&
    hasEveryId(waypoints, waypointIds) &&
    hasEveryId(canvases, backgroundCanvasIds)
  );
}

function hasSafeMediaId(element: ArchivedElement): boolean {
  const mediaId = findMediaId(element);
  return mediaId === null || pathIdSchema.safeParse(mediaId).success;
}

/** Reads and validates the trip document in `directory`. Throws `ArchiveError`. */
export async function readTripDocument(files: Files, directory: string): Promise<TripDocument> {
  const json = await readJson(files, `${directory}/${TRIP_DOCUMENT_NAME}`);
  const header = headerSchema.safeParse(json).data;
  if (!header) {
    throw new ArchiveError('foreign');
  }
  if (header.version > ARCHIVE_VERSION) {
    throw new ArchiveError('newer');
  }

  const document = tripDocumentSchema.safeParse(json).data;
  if (!document || !hasOnlyOwnReferences(document)) {
    throw new ArchiveError('damaged');
  }
  return document;
}

/** Reads and validates the document of `canvas` in `directory`. Throws `ArchiveError`. */
export async function readCanvasElements(
  files: Files,
  directory: string,
  canvas: ArchivedCanvas,
): Promise<ArchivedElement[]> {
  const json = await readJson(files, `${directory}/${getCanvasDocumentName(canvas)}`);
  const document = canvasDocumentSchema.safeParse(json).data;
  if (document?.canvasId !== canvas.id) {
    throw new ArchiveError('damaged');
  }
  if (!document.elements.every(hasSafeMediaId)) {
    throw new ArchiveError('unsafePath');
  }
  return document.elements;
}
