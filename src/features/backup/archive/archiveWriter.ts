import { listElementRecords, type TripRecords } from '../../../database/repositories/tripRecords';
import type { Files } from '../../../services/files';
import type { ArchiveContext } from '../utils/backupContext';
import { getCanvasDocumentName, TRIP_DOCUMENT_NAME } from './archiveEntries';
import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  type ArchivedCanvas,
  type CanvasDocument,
  type TripDocument,
} from './archiveFormat';
import { assertDocumentSize } from './archiveLimits';

function omitTripId<Row extends { tripId: string }>({ tripId, ...row }: Row): Omit<Row, 'tripId'> {
  return row;
}

function getImageId(imagePath: string): string {
  return imagePath.slice(imagePath.lastIndexOf('/') + 1, imagePath.lastIndexOf('.'));
}

/** Leaves out what is true only on this phone: paths, upload states and thumbnails. */
export function buildTripDocument(
  records: TripRecords,
  snapshotId: string,
  getDocumentId: (canvasId: string) => string,
): TripDocument {
  return {
    format: ARCHIVE_FORMAT,
    version: ARCHIVE_VERSION,
    snapshotId,
    trip: records.trip,
    track: records.track && omitTripId(records.track),
    waypoints: records.waypoints.map(omitTripId),
    gearItems: records.gearItems.map(omitTripId),
    todoItems: records.todoItems.map(omitTripId),
    mediaAssets: records.mediaAssets.map(
      ({ tripId, localPath, remoteKey, uploadState, ...asset }) => asset,
    ),
    canvases: records.canvases.map(
      ({ tripId, backgroundPath, thumbnailPath, thumbnailRevision, ...canvas }) => ({
        ...canvas,
        documentId: getDocumentId(canvas.id),
        backgroundImageId: backgroundPath && getImageId(backgroundPath),
      }),
    ),
  };
}

async function writeDocument(
  files: Files,
  path: string,
  document: TripDocument | CanvasDocument,
): Promise<string> {
  await files.writeText(path, JSON.stringify(document));
  assertDocumentSize(await files.getSize(path));
  return path;
}

/** Writes `document` into `directory` and returns the file's path. */
export function writeTripDocument(
  { files }: ArchiveContext,
  directory: string,
  document: TripDocument,
): Promise<string> {
  return writeDocument(files, `${directory}/${TRIP_DOCUMENT_NAME}`, document);
}

/** Writes the current elements of `canvas` into `directory` and returns the file's path. */
export function writeCanvasDocument(
  { database, files }: ArchiveContext,
  directory: string,
  canvas: ArchivedCanvas,
): Promise<string> {
  return writeDocument(files, `${directory}/${getCanvasDocumentName(canvas)}`, {
    canvasId: canvas.id,
    elements: listElementRecords(database, canvas.id).map(({ canvasId, ...element }) => element),
  });
}
