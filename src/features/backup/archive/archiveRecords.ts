import type { TripRecords } from '../../../database/repositories/tripRecords';
import type { CanvasElementRow } from '../../../database/schema/canvasElements';
import { getCanvasImagePath, getMediaPath } from '../../../utils/tripPaths';
import type { ArchivedElement, TripDocument } from './archiveFormat';
import { mapPayload } from './elementMedia';
import type { IdMapper } from './idMapper';

/** The inverse of `buildTripDocument`. Every path is built here, from validated ids. */
export function buildTripRecords(document: TripDocument, mapId: IdMapper): TripRecords {
  const { trip, track } = document;
  const tripId = mapId(trip.id);
  const mapRow = <Row extends { id: string }>(row: Row): Row & { tripId: string } => ({
    ...row,
    id: mapId(row.id),
    tripId,
  });

  return {
    trip: { ...trip, id: tripId, coverMediaId: trip.coverMediaId && mapId(trip.coverMediaId) },
    track: track && { ...track, tripId },
    waypoints: document.waypoints.map(mapRow),
    gearItems: document.gearItems.map(mapRow),
    todoItems: document.todoItems.map(item => ({
      ...mapRow(item),
      waypointId: item.waypointId && mapId(item.waypointId),
    })),
    mediaAssets: document.mediaAssets.map(asset => ({
      ...mapRow(asset),
      localPath: getMediaPath(tripId, mapId(asset.id)),
      remoteKey: null,
      uploadState: 'local',
    })),
    canvases: document.canvases.map(({ documentId, backgroundImageId, ...canvas }) => ({
      ...mapRow(canvas),
      backgroundCanvasId: canvas.backgroundCanvasId && mapId(canvas.backgroundCanvasId),
      backgroundPath: backgroundImageId && getCanvasImagePath(tripId, mapId(backgroundImageId)),
      thumbnailPath: null,
      thumbnailRevision: null,
    })),
  };
}

export function buildElementRow(
  element: ArchivedElement,
  archivedCanvasId: string,
  mapId: IdMapper,
): CanvasElementRow {
  return {
    ...element,
    id: mapId(element.id),
    canvasId: mapId(archivedCanvasId),
    payload: mapPayload(element, mapId),
  };
}
