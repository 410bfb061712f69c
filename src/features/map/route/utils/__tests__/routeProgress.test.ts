import { measureRoute } from '../measureRoute';
import { getRouteProgress } from '../routeProgress';
import { buildTrail } from '../trail';
import { buildWaypointAt, CLIMB, LOOP } from './trackFixtures';

// At 3 km, 6.5 km and, past the start, 1 km of the loop.
const waypoints = [buildWaypointAt(2000, 1000), buildWaypointAt(0, 1500), buildWaypointAt(1000)];
const route = measureRoute(buildTrail(LOOP), waypoints);

function getProgressAfter(visitedCount: number) {
  return getRouteProgress(
    route,
    waypoints.map((_, index) => ({ visited: index < visitedCount })),
  );
}

test('has no progress before a waypoint is visited', () => {
  expect(getProgressAfter(0)).toBeNull();
});

test('counts from the first waypoint to the last visited one', () => {
  expect(getProgressAfter(2)?.walkedMeters).toBeCloseTo(3500);
});

test('splits the walked stretch where it crosses the start of a loop', () => {
  const bounds = getProgressAfter(3)?.walkedRanges.flat().map(Math.round);

  expect(bounds).toEqual([0, 1000, 3000, 8000]);
});

describe('after a return along a track that covers only the way out', () => {
  const visitedWaypoints = [0, 4000, 0].map(eastMeters => ({
    ...buildWaypointAt(eastMeters),
    visited: true,
  }));
  const progress = getRouteProgress(
    measureRoute(buildTrail(CLIMB), visitedWaypoints),
    visitedWaypoints,
  );

  test('counts both directions', () => {
    expect(progress?.walkedMeters).toBeCloseTo(8000);
  });

  test('keeps the whole track as walked', () => {
    expect(progress?.walkedRanges.flat().map(Math.round)).toEqual([0, 4000]);
  });
});
