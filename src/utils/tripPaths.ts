// Every file of a trip lies below one directory. Paths are relative to the documents directory.

export const TRIPS_DIRECTORY = 'trips';

export function getTripDirectory(tripId: string): string {
  return `${TRIPS_DIRECTORY}/${tripId}`;
}

export function getMediaPath(tripId: string, mediaId: string): string {
  return `${getTripDirectory(tripId)}/media/${mediaId}.jpg`;
}

/** Images are cached by path, so each thumbnail and flattened background takes a new `imageId`. */
export function getCanvasImagePath(tripId: string, imageId: string): string {
  return `${getTripDirectory(tripId)}/canvases/${imageId}.jpg`;
}
