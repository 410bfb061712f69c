import type { Place } from '../../../api/places';
import type { Waypoint } from '../../../database/schema/waypoints';
import { formatCoordinates } from './coordinates';
import type { NewWaypointValues } from './waypointForms';

export type WaypointDraft = Omit<Waypoint, 'id' | 'tripId' | 'order' | 'visited'>;

export function buildPlaceDraft({ id, name, lat, lon, elevationMeters }: Place): WaypointDraft {
  return { name, lat, lon, elevationMeters: elevationMeters ?? null, note: '', sourceId: id };
}

/** The `sourceId` holds the coordinates, so the same spot is recognized as a duplicate. */
export function buildCoordinatesDraft({
  name,
  note,
  coordinates,
}: NewWaypointValues): WaypointDraft {
  const sourceId = `coordinates:${formatCoordinates(coordinates)}`;
  return { ...coordinates, name, note, elevationMeters: null, sourceId };
}

/** A `sourceId` is unique within a trip, so each return visit gets its own from `visitId`. */
export function buildReturnVisitDraft(
  { name, lat, lon, elevationMeters, note }: WaypointDraft,
  visitId: string,
): WaypointDraft {
  return { name, lat, lon, elevationMeters, note, sourceId: `return:${visitId}` };
}
