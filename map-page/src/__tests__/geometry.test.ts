import { buildTrailWaypoints } from '../../../dev/fixtures/mapRecords';
import { buildLegLines, buildLine, getBounds, preferNearbyPoints } from '../geometry';

const ANTIMERIDIAN_LEG = [
  { lat: -16.8, lon: 179.9 },
  { lat: -16.8, lon: -179.9 },
];

test('draws a leg across the antimeridian the short way', () => {
  expect(buildLine(ANTIMERIDIAN_LEG).geometry.coordinates).toEqual([
    [179.9, -16.8],
    [180.1, -16.8],
  ]);
});

test('bounds a leg across the antimeridian the short way', () => {
  expect(getBounds(ANTIMERIDIAN_LEG)).toEqual([179.9, -16.8, 180.1, -16.8]);
});

test('bounds a route by its outermost waypoints', () => {
  expect(getBounds(buildTrailWaypoints(9))).toEqual([-121.9, 46.7498, -121.6423, 46.9383]);
});

test('bounds a single point', () => {
  expect(getBounds([{ lat: 46.9, lon: -121.8 }])).toEqual([-121.8, 46.9, -121.8, 46.9]);
});

test('splits the legs into a visited and an unvisited line', () => {
  const lines = buildLegLines(buildTrailWaypoints(5, 2));

  expect(lines.map(line => [line.properties.isVisited, line.geometry.coordinates.length])).toEqual([
    [true, 2],
    [false, 4],
  ]);
});

test('draws no leg for a single waypoint', () => {
  expect(buildLegLines(buildTrailWaypoints(1))).toEqual([]);
});

test('leaves out distant points when some are near the centre', () => {
  const nearbyPoints = buildTrailWaypoints(3);

  expect(
    preferNearbyPoints([...ANTIMERIDIAN_LEG, ...nearbyPoints], { lat: 47, lon: -122 }),
  ).toEqual(nearbyPoints);
});

test('keeps every point when none is near the centre', () => {
  expect(preferNearbyPoints(ANTIMERIDIAN_LEG, { lat: 47, lon: -122 })).toEqual(ANTIMERIDIAN_LEG);
});
