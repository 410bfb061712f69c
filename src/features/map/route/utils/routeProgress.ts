import type { Waypoint } from '../../../../database/schema/waypoints';
import { sumTravelMeters, type MeasuredRoute } from './measureRoute';

type PositionRange = [fromMeters: number, toMeters: number];

export interface RouteProgress {
  /** The position of the last visited waypoint on the track. */
  currentMeters: number;
  /** The stretch of track walked so far; two stretches once a loop has crossed its start. */
  walkedRanges: PositionRange[];
  /** A stretch that was walked twice counts twice. */
  walkedMeters: number;
}

/** Returns the part of the track up to the last visited waypoint, or null when there is none. */
export function getRouteProgress(
  { trail, visits }: MeasuredRoute,
  waypoints: readonly Pick<Waypoint, 'visited'>[],
): RouteProgress | null {
  const visitedFlags = visits.map(visit => waypoints[visit.waypointIndex]?.visited);
  const pastVisits = visits.slice(0, visitedFlags.lastIndexOf(true) + 1);
  const first = pastVisits[0];
  const current = pastVisits.at(-1);
  if (!first || !current) {
    return null;
  }

  const { lengthMeters } = trail;
  // Unlike a visit's position, this one continues past either end of a loop.
  let positionMeters = first.positionMeters;
  let fromMeters = positionMeters;
  let toMeters = positionMeters;
  for (const { travelMeters } of pastVisits) {
    positionMeters += travelMeters;
    fromMeters = Math.min(fromMeters, positionMeters);
    toMeters = Math.max(toMeters, positionMeters);
  }
  const walkedRanges = [-lengthMeters, 0, lengthMeters]
    .map((lapOffset): PositionRange => [
      Math.max(0, fromMeters + lapOffset),
      Math.min(lengthMeters, toMeters + lapOffset),
    ])
    .filter(([from, to]) => from < to);
  return {
    currentMeters: current.positionMeters,
    walkedRanges,
    walkedMeters: sumTravelMeters(pastVisits),
  };
}
