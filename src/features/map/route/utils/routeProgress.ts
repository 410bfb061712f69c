import type { Waypoint } from '../../../../database/schema/waypoints';
import type { MeasuredRoute } from './measureRoute';

type PositionRange = [fromMeters: number, toMeters: number];

export interface RouteProgress {
  /** The position of the last visited waypoint on the track. */
  currentMeters: number;
  /** The stretch of track walked so far; two stretches once a loop has crossed its start. */
  walkedRanges: PositionRange[];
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
  const travelMeters = pastVisits.reduce((sum, visit) => sum + visit.travelMeters, 0);
  const fromMeters = first.positionMeters + Math.min(0, travelMeters);
  const toMeters = first.positionMeters + Math.max(0, travelMeters);
  const walkedRanges = [-lengthMeters, 0, lengthMeters]
    .map((lapOffset): PositionRange => [
      Math.max(0, fromMeters + lapOffset),
      Math.min(lengthMeters, toMeters + lapOffset),
    ])
    .filter(([from, to]) => from < to);
  return {
    currentMeters: current.positionMeters,
    walkedRanges,
    walkedMeters: Math.min(lengthMeters, Math.abs(travelMeters)),
  };
}
