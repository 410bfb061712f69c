import { getCanvasImagePath, getMediaPath } from '../../../utils/tripPaths';
import type { ArchivedCanvas, TripDocument } from './archiveFormat';
import { keepId } from './idMapper';

// An archive has no directories: the zip library stores each file under its base name, so a flat
// layout lets an export read the photos where they are.

export const TRIP_DOCUMENT_NAME = 'trip.json';

interface ImageEntry {
  name: string;
  /** Where the app stores the image, relative to the documents directory. */
  localPath: string;
}

export function getCanvasDocumentName(canvas: ArchivedCanvas): string {
  return `canvas-${canvas.documentId}.json`;
}

function getImageName(imageId: string): string {
  return `${imageId}.jpg`;
}

/** The `trips_queue_deletion` trigger builds the key of a trip document in the same way. */
export function getRemoteKey(tripId: string, entryName: string): string {
  return `trips/${tripId}/${entryName}`;
}

export function getMediaKey(tripId: string, mediaId: string): string {
  return getRemoteKey(tripId, getImageName(mediaId));
}

/** Returns each flattened background once; a duplicated canvas shares that of its original. */
export function listBackgroundEntries(
  { trip, canvases }: TripDocument,
  mapId = keepId,
): ImageEntry[] {
  const imageIds = new Set(canvases.flatMap(canvas => canvas.backgroundImageId ?? []));
  return [...imageIds].map(imageId => ({
    name: getImageName(imageId),
    localPath: getCanvasImagePath(mapId(trip.id), mapId(imageId)),
  }));
}

export function listImageEntries(document: TripDocument, mapId = keepId): ImageEntry[] {
  const mediaEntries = document.mediaAssets.map(asset => ({
    name: getImageName(asset.id),
    localPath: getMediaPath(mapId(document.trip.id), mapId(asset.id)),
  }));
  return [...mediaEntries, ...listBackgroundEntries(document, mapId)];
}

/** Returns the name of every entry that `document` refers to. */
export function listEntryNames(document: TripDocument): string[] {
  return [
    ...document.canvases.map(getCanvasDocumentName),
    ...listImageEntries(document).map(image => image.name),
  ];
}

export function listRemoteKeys(document: TripDocument): string[] {
  return [TRIP_DOCUMENT_NAME, ...listEntryNames(document)].map(name =>
    getRemoteKey(document.trip.id, name),
  );
}

/** Returns `document` without its references to the images named in `omittedNames`. */
export function omitImages(
  document: TripDocument,
  omittedNames: ReadonlySet<string>,
): TripDocument {
  const { trip, mediaAssets, canvases } = document;
  const isOmitted = (imageId: string | null): boolean =>
    imageId !== null && omittedNames.has(getImageName(imageId));

  return {
    ...document,
    trip: isOmitted(trip.coverMediaId) ? { ...trip, coverMediaId: null } : trip,
    mediaAssets: mediaAssets.filter(asset => !isOmitted(asset.id)),
    canvases: canvases.map(canvas =>
      isOmitted(canvas.backgroundImageId)
        ? { ...canvas, backgroundImageId: null, backgroundRevision: null }
        : canvas,
    ),
  };
}
