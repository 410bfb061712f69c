import type { Place } from '../../../api/places';
import type { Waypoint } from '../../../database/schema/waypoints';
import type { Coordinates } from '../../../utils/geodesy';
import type { MapSelection } from '../bridge/messages';

export type SelectedPin =
  | { type: 'waypoint'; waypoint: Waypoint }
  | { type: 'place'; place: Place }
  | { type: 'droppedPin'; coordinates: Coordinates };

/** Returns the record that `selection` names, or null once it is deleted or no longer a result. */
export function findSelectedPin(
  selection: MapSelection | null,
  waypoints: readonly Waypoint[],
  places: readonly Place[],
): SelectedPin | null {
  if (selection?.type === 'waypoint') {
    const waypoint = waypoints.find(({ id }) => id === selection.id);
    return waypoint ? { type: 'waypoint', waypoint } : null;
  }
  if (selection?.type === 'place') {
    const place = places.find(({ id }) => id === selection.id);
    return place ? { type: 'place', place } : null;
  }
  return selection;
}
