import fc from 'fast-check';
import { buildTrailWaypoints } from '../../../../dev/fixtures/mapRecords';
import { buildTodoItem, buildTrip, buildWaypoint, TRIP_ID } from '../../../../dev/fixtures/records';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { todoItems } from '../../schema/todoItems';
import {
  appendWaypoints,
  deleteWaypoint,
  listWaypoints,
  moveWaypoint,
  restoreWaypoint,
} from '../waypoints';

const OTHER_WAYPOINTS = [1, 2].map(order => buildWaypoint({ tripId: 'other', order }));

async function openSeededDatabase() {
  const { database } = await createTestServices({
    trips: [buildTrip(), buildTrip({ id: 'other' })],
    waypoints: [...buildTrailWaypoints(5), ...OTHER_WAYPOINTS],
    todoItems: [buildTodoItem({ waypointId: 'waypoint-2' })],
  });
  return database;
}

test('appends after the last waypoint of the same trip', async () => {
  const database = await openSeededDatabase();

  appendWaypoints(database, 'other', [buildWaypoint(), buildWaypoint()]);

  expect(listWaypoints(database, 'other').map(({ order }) => order)).toEqual([1, 2, 3, 4]);
});

test('moves a waypoint as an array would, and leaves no gap in the order', async () => {
  const database = await openSeededDatabase();

  fc.assert(
    fc.property(fc.nat(4), fc.nat(4), (fromIndex, toIndex) => {
      const ids = listWaypoints(database, TRIP_ID).map(({ id }) => id);

      moveWaypoint(database, ids[fromIndex], toIndex + 1);

      ids.splice(toIndex, 0, ...ids.splice(fromIndex, 1));
      expect(listWaypoints(database, TRIP_ID)).toMatchObject(
        ids.map((id, index) => ({ id, order: index + 1 })),
      );
    }),
    { seed: 1 },
  );
});

test.each([
  ['waypoint-1', 0],
  ['waypoint-5', 6],
])('moving %s to order %i changes nothing', async (waypointId, order) => {
  const database = await openSeededDatabase();

  moveWaypoint(database, waypointId, order);

  expect(listWaypoints(database, TRIP_ID)).toEqual(buildTrailWaypoints(5));
});

test('a deletion does not renumber another trip', async () => {
  const database = await openSeededDatabase();

  deleteWaypoint(database, 'waypoint-1');

  expect(listWaypoints(database, 'other')).toEqual(OTHER_WAYPOINTS);
});

test('a deletion keeps a linked to-do and removes its link', async () => {
  const database = await openSeededDatabase();

  deleteWaypoint(database, 'waypoint-2');

  expect(database.select().from(todoItems).all()).toMatchObject([{ waypointId: null }]);
});

test('restoring a waypoint links its to-dos again', async () => {
  const database = await openSeededDatabase();
  const deletion = deleteWaypoint(database, 'waypoint-2');

  restoreWaypoint(database, deletion);

  expect(database.select().from(todoItems).all()).toMatchObject([{ waypointId: 'waypoint-2' }]);
});
