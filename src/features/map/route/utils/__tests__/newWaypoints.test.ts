import { buildWaypoint } from '../../../../../../dev/fixtures/records';
import { listNewWaypoints } from '../newWaypoints';
import { buildWaypointAt } from './trackFixtures';

const creek = buildWaypointAt(0, 0, 'Bear Creek');

test('keeps a waypoint that shares only its name with a saved one', () => {
  const upperCreek = buildWaypointAt(500, 0, 'Bear Creek');

  expect(listNewWaypoints([upperCreek], [buildWaypoint(creek)])).toMatchObject([upperCreek]);
});

test('gives a return visit its own source id', () => {
  const [first, second] = listNewWaypoints([creek, creek], []);

  expect(first.sourceId).not.toBe(second.sourceId);
});

test('omits a waypoint that was imported and then renamed', () => {
  const [imported] = listNewWaypoints([creek], []);

  expect(listNewWaypoints([creek], [buildWaypoint({ ...imported, name: 'Camp 1' })])).toEqual([]);
});

test('omits a waypoint that the trip has from a place search', () => {
  expect(listNewWaypoints([creek], [buildWaypoint({ ...creek, sourceId: 'p42' })])).toEqual([]);
});
