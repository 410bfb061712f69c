import type { Waypoint } from '../../../../database/schema/waypoints';
import type { GpxWaypoint } from '../../utils/parseGpx';

const SOURCE_ID_PREFIX = 'gpx:';

export type ImportedWaypoint = GpxWaypoint & Pick<Waypoint, 'sourceId'>;

export function isImportedWaypoint({ sourceId }: Waypoint): boolean {
  return sourceId.startsWith(SOURCE_ID_PREFIX);
}

/** Names repeat at different coordinates, and a camp and its spring can share coordinates. */
function getWaypointKey({ lat, lon, name }: GpxWaypoint): string {
  return `${lat.toFixed(5)},${lon.toFixed(5)}:${name}`;
}

/** Returns a function that numbers the occurrences of each waypoint from 1. */
export function createOccurrenceCounter(): (waypoint: GpxWaypoint) => number {
  const countsByKey = new Map<string, number>();
  return waypoint => {
    const key = getWaypointKey(waypoint);
    const count = (countsByKey.get(key) ?? 0) + 1;
    countsByKey.set(key, count);
    return count;
  };
}

function assignSourceIds(waypoints: readonly GpxWaypoint[]): ImportedWaypoint[] {
  const countOccurrence = createOccurrenceCounter();
  return waypoints.map(waypoint => ({
    ...waypoint,
    sourceId: `${SOURCE_ID_PREFIX}${countOccurrence(waypoint)}:${getWaypointKey(waypoint)}`,
  }));
}

/**
 * Returns the waypoints of a file that the trip lacks. A saved waypoint counts by its `sourceId`,
 * which survives a rename, and by its name and coordinates, which the trip's own export carries.
 */
export function listNewWaypoints(
  fileWaypoints: readonly GpxWaypoint[],
  savedWaypoints: readonly Waypoint[],
): ImportedWaypoint[] {
  const savedSourceIds = new Set(
    [...savedWaypoints, ...assignSourceIds(savedWaypoints)].map(waypoint => waypoint.sourceId),
  );
  return assignSourceIds(fileWaypoints).filter(waypoint => !savedSourceIds.has(waypoint.sourceId));
}
