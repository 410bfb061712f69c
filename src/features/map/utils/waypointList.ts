import type { Waypoint } from '../../../database/schema/waypoints';
import { normalizeSearchText } from '../../../utils/normalizeSearchText';
import { findNextWaypoint } from './legs';

const MIN_LONG_LIST_COUNT = 9;

/** A long list has a search field, and opens at the current leg. */
export function isLongList(waypoints: readonly Waypoint[]): boolean {
  return waypoints.length >= MIN_LONG_LIST_COUNT;
}

/** Returns how many waypoints of a long list come before the start of the current leg. */
export function countEarlierWaypoints(waypoints: readonly Waypoint[]): number {
  const nextWaypoint = findNextWaypoint(waypoints);
  return nextWaypoint && isLongList(waypoints) ? Math.max(0, nextWaypoint.order - 2) : 0;
}

/** Returns the waypoints whose name or note contains `query`. */
export function filterWaypoints(waypoints: readonly Waypoint[], query: string): Waypoint[] {
  const normalizedQuery = normalizeSearchText(query);
  return waypoints.filter(({ name, note }) =>
    normalizeSearchText(`${name}\n${note}`).includes(normalizedQuery),
  );
}
