import type { Coordinates } from '../../../../utils/geodesy';
import type { TrackMatch } from './trackIndex';
import { measureSection, type Trail, type TrailSection } from './trail';

// A loop or an out-and-back goes by a waypoint more than once. The Viterbi algorithm selects one
// match per waypoint so that the whole walk costs least. One metre walked forward costs 1.
const BACKTRACK_COST_PER_METER = 10;
/** For the track before the first waypoint and, on a round trip, after the last. */
const SKIP_COST_PER_METER = 2;
export const OFFSET_COST_PER_METER = 20;

export interface MeasuredRoute {
  trail: Trail;
  /** Each waypoint's distance from the start of the track, or null when it is off the track. */
  positionsMeters: (number | null)[];
  /** The leg that ends at each waypoint. Null for the first, and when either end is off the track. */
  legs: (TrailSection | null)[];
  /** The waypoints that are on the track, in walking order. */
  visits: Visit[];
}

/** 1 follows the track, and -1 runs against it. */
type Direction = 1 | -1;

interface Visit {
  waypointIndex: number;
  positionMeters: number;
  /** The walk from the previous visit; negative against the track. */
  travelMeters: number;
  totalCost: number;
  previous: Visit | null;
}

function selectCheapest(visits: readonly Visit[]): Visit {
  return visits.reduce((best, visit) => (visit.totalCost < best.totalCost ? visit : best));
}

/** Returns the cheapest visits to the waypoints that have matches, in waypoint order. */
function selectVisits(
  trail: Trail,
  matchesByWaypoint: readonly TrackMatch[][],
  direction: Direction,
  isRoundTrip: boolean,
): Visit[] {
  const startMeters = direction === 1 ? 0 : trail.lengthMeters;
  const endMeters = trail.lengthMeters - startMeters;
  // On a closed track, a leg can continue past the end into the next lap.
  const lapOffsets = trail.isClosed ? [0, direction * trail.lengthMeters] : [0];
  let candidates: Visit[] = [];

  function buildVisit(waypointIndex: number, { positionMeters, offsetMeters }: TrackMatch): Visit {
    const offsetCost = offsetMeters * OFFSET_COST_PER_METER;
    if (candidates.length === 0) {
      const totalCost = offsetCost + Math.abs(positionMeters - startMeters) * SKIP_COST_PER_METER;
      return { waypointIndex, positionMeters, travelMeters: 0, totalCost, previous: null };
    }
    const visits: Visit[] = [];
    for (const previous of candidates) {
      for (const lapOffset of lapOffsets) {
        const travelMeters = positionMeters + lapOffset - previous.positionMeters;
        const costPerMeter = travelMeters * direction < 0 ? BACKTRACK_COST_PER_METER : 1;
        const totalCost = previous.totalCost + offsetCost + Math.abs(travelMeters) * costPerMeter;
        visits.push({ waypointIndex, positionMeters, travelMeters, totalCost, previous });
      }
    }
    return selectCheapest(visits);
  }

  function addEndCost(visit: Visit): Visit {
    const skippedMeters = isRoundTrip ? Math.abs(endMeters - visit.positionMeters) : 0;
    return { ...visit, totalCost: visit.totalCost + skippedMeters * SKIP_COST_PER_METER };
  }

  matchesByWaypoint.forEach((matches, waypointIndex) => {
    if (matches.length > 0) {
      candidates = matches.map(match => buildVisit(waypointIndex, match));
    }
  });

  const selectedVisits: Visit[] = [];
  const lastVisit = candidates.length > 0 ? selectCheapest(candidates.map(addEndCost)) : null;
  for (let visit = lastVisit; visit; visit = visit.previous) {
    selectedVisits.push(visit);
  }
  return selectedVisits.reverse();
}

export function sumTravelMeters(visits: readonly Visit[]): number {
  return visits.reduce((sum, visit) => sum + Math.abs(visit.travelMeters), 0);
}

/** Follows the track, unless the waypoints contradict its direction and the reverse is shorter. */
function listVisits(trail: Trail, waypoints: readonly Coordinates[]): Visit[] {
  const matchesByWaypoint = waypoints.map(trail.index.findMatches);
  const first = waypoints[0];
  const last = waypoints.at(-1);
  const isRoundTrip = waypoints.length > 1 && first?.lat === last?.lat && first?.lon === last?.lon;

  const forwardVisits = selectVisits(trail, matchesByWaypoint, 1, isRoundTrip);
  if (forwardVisits.every(visit => visit.positionMeters >= (visit.previous?.positionMeters ?? 0))) {
    return forwardVisits;
  }
  const reverseVisits = selectVisits(trail, matchesByWaypoint, -1, isRoundTrip);
  const isReverseShorter = sumTravelMeters(reverseVisits) < sumTravelMeters(forwardVisits);
  return isReverseShorter ? reverseVisits : forwardVisits;
}

/** Locates `waypoints`, given in walking order, on `trail` and measures the legs between them. */
export function measureRoute(trail: Trail, waypoints: readonly Coordinates[]): MeasuredRoute {
  const positionsMeters: MeasuredRoute['positionsMeters'] = waypoints.map(() => null);
  const legs: MeasuredRoute['legs'] = waypoints.map(() => null);
  const visits = listVisits(trail, waypoints);

  for (const { waypointIndex, positionMeters, travelMeters, previous } of visits) {
    positionsMeters[waypointIndex] = positionMeters;
    if (previous?.waypointIndex === waypointIndex - 1) {
      legs[waypointIndex] = measureSection(trail, positionMeters - travelMeters, positionMeters);
    }
  }
  return { trail, positionsMeters, legs, visits };
}
