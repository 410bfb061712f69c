import { buildWaypoint } from '../../../../../dev/fixtures/records';
import { createFormatters } from '../../../../utils/formatters';
import type { Coordinates } from '../../../../utils/geodesy';
import { formatLeg, formatLegHeading, getLeg } from '../legs';

const ORIGIN = { lat: 0, lon: 0 };
const formatters = createFormatters({
  languageTag: 'en-US',
  unitSystem: 'metric',
  uses24HourClock: true,
});

function buildLeg(from: Coordinates, to: Coordinates) {
  const waypoints = [buildWaypoint(from), buildWaypoint({ ...to, order: 2 })];
  return getLeg(waypoints[1], waypoints, null);
}

test('measures a leg across the antimeridian the short way', () => {
  const leg = buildLeg({ lat: -16.8, lon: 179.9 }, { lat: -16.8, lon: -179.9 });

  expect(formatLegHeading(leg, formatters)).toBe('21.3 km east, straight-line');
});

test.each([
  [1, -0.1, 'north'],
  [1, 1, 'northeast'],
  [-1, 0, 'south'],
  [0, -1, 'west'],
  [1, -1, 'northwest'],
])('names the direction to (%d, %d) %s', (lat, lon, expectedDirection) => {
  expect(buildLeg(ORIGIN, { lat, lon }).direction).toBe(expectedDirection);
});

test.each([
  [null, '11.1 km straight-line'],
  [{ distanceMeters: 12_400, elevationChange: null }, '12.4 km by trail'],
  [
    { distanceMeters: 12_400, elevationChange: { ascentMeters: 820, descentMeters: 310 } },
    '12.4 km · +820 m · −310 m',
  ],
])('formats the trail section %j as "%s"', (trail, expectedText) => {
  const leg = { ...buildLeg(ORIGIN, { lat: 0.1, lon: 0 }), trail };

  expect(formatLeg(leg, formatters)).toBe(expectedText);
});
