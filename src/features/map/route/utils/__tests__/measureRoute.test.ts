import { createRandom } from '../../../../../../dev/fixtures/createRandom';
import type { TrackPoint } from '../../../../../database/schema/tracks';
import type { Coordinates } from '../../../../../utils/geodesy';
import { measureRoute } from '../measureRoute';
import { buildTrail } from '../trail';
import { buildPoints, buildWaypointAt, CLIMB, LOOP, OUT_AND_BACK } from './trackFixtures';

const trailhead = buildWaypointAt(0);
const lake = buildWaypointAt(1000);
const summit = buildWaypointAt(4000);
const eastCamp = buildWaypointAt(2000, 1000);
const westCamp = buildWaypointAt(0, 1500);

function measureLegs(points: TrackPoint[], waypoints: Coordinates[]) {
  return measureRoute(buildTrail(points), waypoints).legs.slice(1);
}

function measureLegKilometers(points: TrackPoint[], waypoints: Coordinates[]) {
  return measureLegs(points, waypoints).map(
    leg => leg && Math.round(leg.distanceMeters / 100) / 10,
  );
}

describe('distance', () => {
  test('follows the track around a corner', () => {
    expect(measureLegKilometers(LOOP, [trailhead, eastCamp])).toEqual([3]);
  });

  test('locates a waypoint between two distant track points', () => {
    const sparsePoints = [CLIMB[0], CLIMB[CLIMB.length - 1]];

    expect(measureLegKilometers(sparsePoints, [trailhead, buildWaypointAt(1500, 300)])).toEqual([
      1.5,
    ]);
  });

  test('has no leg to or from a waypoint far off the track', () => {
    const town = buildWaypointAt(2000, 600);

    expect(measureLegKilometers(CLIMB, [trailhead, lake, town, summit])).toEqual([1, null, null]);
  });

  test('ends a loop at a return visit to its trailhead', () => {
    expect(measureLegKilometers(LOOP, [trailhead, lake, trailhead])).toEqual([1, 7]);
  });

  test('measures the whole loop between a trailhead and its return visit', () => {
    expect(measureLegKilometers(LOOP, [trailhead, trailhead])).toEqual([8]);
  });

  test('follows the direction of a loop even when the other way is shorter', () => {
    expect(measureLegKilometers(LOOP, [trailhead, westCamp])).toEqual([6.5]);
  });

  test('follows a loop that is walked against the track', () => {
    expect(measureLegKilometers(LOOP, [trailhead, westCamp, eastCamp, trailhead])).toEqual([
      1.5, 3.5, 3,
    ]);
  });

  test('crosses the start of a loop that is joined midway', () => {
    expect(measureLegKilometers(LOOP, [eastCamp, westCamp, lake, eastCamp])).toEqual([3.5, 2.5, 2]);
  });

  test('uses each direction of an out-and-back once', () => {
    const waypoints = [trailhead, lake, summit, lake, trailhead];

    expect(measureLegKilometers(OUT_AND_BACK, waypoints)).toEqual([1, 3, 3, 1]);
  });

  test('tells the directions apart on an out-and-back of three points', () => {
    const points = [CLIMB[0], CLIMB[CLIMB.length - 1], CLIMB[0]];

    const { positionsMeters } = measureRoute(buildTrail(points), [lake, summit, lake]);

    expect(positionsMeters).toEqual([1000, 4000, 7000].map(meters => expect.closeTo(meters)));
  });

  test('prefers the way out for a waypoint that is slightly nearer the way back', () => {
    expect(measureLegKilometers(OUT_AND_BACK, [trailhead, buildWaypointAt(1000, 12)])).toEqual([1]);
  });

  test('returns along a track that covers only the way out', () => {
    expect(measureLegKilometers(CLIMB, [trailhead, summit, lake])).toEqual([4, 3]);
  });

  test('crosses the antimeridian the short way', () => {
    const waypoints = [179.9, -179.9].map(lon => ({ lat: -16.8, lon }));
    const points = waypoints.map(({ lat, lon }): TrackPoint => [lat, lon, null]);

    expect(measureLegKilometers(points, waypoints)).toEqual([21.3]);
  });

  test('measures zero on a track whose points coincide', () => {
    expect(measureLegs([CLIMB[0], CLIMB[0]], [trailhead, trailhead])).toEqual([
      { distanceMeters: 0, elevationChange: { ascentMeters: 0, descentMeters: 0 } },
    ]);
  });
});

describe('ascent and descent', () => {
  /** Matches a value within 16 m of `meters`. */
  const matchMeters = (meters: number) => expect.closeTo(meters, -1.5);

  test('counts both sides of a ridge', () => {
    const ridge = buildPoints([0, 0, 100], [3000, 0, 400], [4000, 0, 300]);

    const [leg] = measureLegs(ridge, [trailhead, summit]);

    expect(leg?.elevationChange).toEqual({
      ascentMeters: matchMeters(300),
      descentMeters: matchMeters(100),
    });
  });

  test('counts a climb as descent against the track', () => {
    const [leg] = measureLegs(CLIMB, [summit, trailhead]);

    expect(leg?.elevationChange).toEqual({ ascentMeters: 0, descentMeters: matchMeters(400) });
  });

  test('counts both parts of a leg across the start of a loop', () => {
    const [, leg] = measureLegs(LOOP, [eastCamp, westCamp, lake]);

    expect(leg?.elevationChange).toEqual({
      ascentMeters: matchMeters(100),
      descentMeters: matchMeters(150),
    });
  });

  test('ignores 5 m of GPS noise on flat ground', () => {
    const getRandom = createRandom(1);
    const points = CLIMB.map(([lat, lon]): TrackPoint => [lat, lon, 95 + 10 * getRandom()]);

    const [leg] = measureLegs(points, [trailhead, summit]);

    expect(leg?.elevationChange?.ascentMeters).toBeLessThan(10);
  });

  test.each([null, 0])('is unknown when every elevation is %s', elevation => {
    const points = CLIMB.map(([lat, lon]): TrackPoint => [lat, lon, elevation]);

    const [leg] = measureLegs(points, [trailhead, summit]);

    expect(leg?.elevationChange).toBeNull();
  });
});
