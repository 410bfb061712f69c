import { buildTrip, buildWaypoint, TODAY } from '../../../../../dev/fixtures/records';
import type { Waypoint } from '../../../../database/schema/waypoints';
import { createFormatters } from '../../../../utils/formatters';
import { formatCheckIn, formatTripPlan } from '../groupMessages';

const route = [
  buildWaypoint({ name: 'Longmire', visited: true }),
  buildWaypoint({ name: 'Golden Lakes', lat: 46.88871, lon: -121.90002, visited: true }),
  buildWaypoint({ name: 'Mowich Lake', lat: 46.93831, lon: -121.86212 }),
];

function buildContext(waypoints: Waypoint[], languageTag = 'en-US') {
  const formatters = createFormatters({ languageTag, unitSystem: 'metric', uses24HourClock: true });
  return { trip: buildTrip(), waypoints, today: TODAY, formatters };
}

test('the trip plan has the dates and the waypoints', () => {
  expect(formatTripPlan(buildContext(route)).split('\n')).toEqual([
    'Trip plan: Wonderland Trail',
    'Setting off: Monday, Aug 9, 2027',
    'Route: Longmire > Golden Lakes > Mowich Lake',
    'Due back: Tuesday, Aug 17, 2027',
  ]);
});

test('the trip plan has no route line without waypoints', () => {
  expect(formatTripPlan(buildContext([]))).not.toContain('Route');
});

test('the trip plan of 3,000 waypoints lists 12, from the first to the last', () => {
  const waypoints = Array.from({ length: 3000 }, (_, index) =>
    buildWaypoint({ name: `Mile ${index + 1}` }),
  );

  expect(formatTripPlan(buildContext(waypoints))).toMatch(
    /^Route \(12 of 3,000 waypoints\): Mile 1( > Mile \d+){10} > Mile 3000$/m,
  );
});

test('the check-in has the last visited and the next waypoint, with coordinates', () => {
  expect(formatCheckIn(buildContext(route)).split('\n')).toEqual([
    'Check-in: Wonderland Trail, Day 3 of 9',
    'Last visited: Golden Lakes (46.88871, -121.90002)',
    'Next: Mowich Lake (46.93831, -121.86212)',
    'Due back: Tuesday, Aug 17',
  ]);
});

test('the check-in omits the last waypoint when none is visited', () => {
  expect(formatCheckIn(buildContext(route.slice(2)))).not.toContain('Last visited');
});

test('coordinates keep decimal points under a Spanish locale', () => {
  expect(formatCheckIn(buildContext(route, 'es-ES'))).toContain('(46.93831, -121.86212)');
});
