import type { GpxWaypoint } from '../../utils/parseGpx';
import { OFFSET_COST_PER_METER } from './measureRoute';
import { createOccurrenceCounter } from './newWaypoints';
import type { TrackMatch } from './trackIndex';
import type { Trail } from './trail';

function getMatchCost({ positionMeters, offsetMeters }: TrackMatch): number {
  return positionMeters + offsetMeters * OFFSET_COST_PER_METER;
}

/**
 * Sorts `waypoints` by where `trail` first reaches them. A repeated waypoint is a return visit and
 * takes the next match; one that is off the track goes where the track comes nearest.
 */
export function orderAlongTrail<Point extends GpxWaypoint>(
  trail: Trail,
  waypoints: readonly Point[],
): Point[] {
  const countOccurrence = createOccurrenceCounter();

  function getPositionMeters(waypoint: Point): number {
    const match = trail.index
      .findMatches(waypoint)
      .sort((left, right) => getMatchCost(left) - getMatchCost(right))
      .slice(0, countOccurrence(waypoint))
      .at(-1);
    return (match ?? trail.index.findNearestMatch(waypoint)).positionMeters;
  }

  return waypoints
    .map(waypoint => ({ waypoint, positionMeters: getPositionMeters(waypoint) }))
    .sort((left, right) => left.positionMeters - right.positionMeters)
    .map(({ waypoint }) => waypoint);
}
