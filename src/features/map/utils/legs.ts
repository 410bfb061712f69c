import type { Waypoint } from '../../../database/schema/waypoints';
import type { Formatters } from '../../../utils/formatters';
import { getBearingDegrees, getDistanceMeters } from '../../../utils/geodesy';
import type { MeasuredRoute } from '../route/utils/measureRoute';
import type { TrailSection } from '../route/utils/trail';

const DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;

interface Leg {
  startName: string;
  straightLineMeters: number;
  direction: (typeof DIRECTIONS)[number];
  /** Null without a track, and when either end is off the track. */
  trail: TrailSection | null;
}

export function findNextWaypoint(waypoints: readonly Waypoint[]): Waypoint | undefined {
  return waypoints.find(waypoint => !waypoint.visited);
}

/** Returns the leg that ends at `waypoint`, or null when it is the first of `waypoints`. */
export function getLeg(
  waypoint: Waypoint,
  waypoints: readonly Waypoint[],
  route: MeasuredRoute | null,
): Leg | null {
  const index = waypoint.order - 1;
  const start = waypoints[index - 1];
  if (!start) {
    return null;
  }
  const sector = Math.round((getBearingDegrees(start, waypoint) / 360) * DIRECTIONS.length);
  return {
    startName: start.name,
    straightLineMeters: getDistanceMeters(start, waypoint),
    direction: DIRECTIONS[sector] ?? 'north',
    trail: route?.legs[index] ?? null,
  };
}

/** "12.4 km · +820 m · −310 m", "12.4 km by trail" or "6.2 km straight-line". */
export function formatLeg({ straightLineMeters, trail }: Leg, formatters: Formatters): string {
  const { formatDistance, formatElevation } = formatters;
  if (!trail) {
    return `${formatDistance(straightLineMeters)} straight-line`;
  }
  const distance = formatDistance(trail.distanceMeters);
  if (!trail.elevationChange) {
    return `${distance} by trail`;
  }
  const { ascentMeters, descentMeters } = trail.elevationChange;
  return `${distance} · +${formatElevation(ascentMeters)} · −${formatElevation(descentMeters)}`;
}

/** "12.4 km by trail, northeast" or "6.2 km northeast, straight-line". */
export function formatLegHeading(
  { straightLineMeters, direction, trail }: Leg,
  { formatDistance }: Formatters,
): string {
  return trail
    ? `${formatDistance(trail.distanceMeters)} by trail, ${direction}`
    : `${formatDistance(straightLineMeters)} ${direction}, straight-line`;
}
