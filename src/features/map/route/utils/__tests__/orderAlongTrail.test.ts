import { orderAlongTrail } from '../orderAlongTrail';
import { buildTrail } from '../trail';
import { buildWaypointAt, CLIMB, LOOP, OUT_AND_BACK } from './trackFixtures';

const trailhead = buildWaypointAt(0, 0, 'Trailhead');
const lake = buildWaypointAt(1000, 12, 'Lake');
const summit = buildWaypointAt(4000, 0, 'Summit');

test('orders by the first time that an out-and-back reaches each waypoint', () => {
  const waypoints = orderAlongTrail(buildTrail(OUT_AND_BACK), [summit, lake, trailhead]);

  expect(waypoints).toEqual([trailhead, lake, summit]);
});

test('puts a repeated trailhead at both ends of a loop', () => {
  const waypoints = orderAlongTrail(buildTrail(LOOP), [trailhead, trailhead, lake]);

  expect(waypoints).toEqual([trailhead, lake, trailhead]);
});

test('puts a waypoint far off the track where the track comes nearest', () => {
  const town = buildWaypointAt(2000, 9000, 'Town');

  expect(orderAlongTrail(buildTrail(CLIMB), [town, summit, lake])).toEqual([lake, town, summit]);
});
