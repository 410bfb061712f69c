import { screen } from '@testing-library/react-native';
import {
  buildGearItem,
  buildTodoItem,
  buildTrip,
  buildWaypoint,
  TRIP_ID,
} from '../../../../../dev/fixtures/records';
import {
  pressButton,
  pressControl,
  renderApp,
  renderTripTab,
} from '../../../../../dev/testing/renderApp';
import { TRIP_TABLES } from '../../../../database/tripTables';
import { getMediaPath } from '../../../../utils/tripPaths';

test('shows what is left to pack and do, and the next waypoint', async () => {
  await renderApp({
    trips: [buildTrip()],
    gearItems: [buildGearItem(), buildGearItem(), buildGearItem({ packed: true })],
    todoItems: [buildTodoItem(), buildTodoItem({ status: 'done' })],
    waypoints: [
      buildWaypoint({ name: 'Sunrise', order: 3 }),
      buildWaypoint({ name: 'Longmire', order: 1, visited: true }),
      buildWaypoint({ name: 'Mowich Lake', order: 2 }),
    ],
  });

  expect(
    screen.getByRole('button', {
      name: 'Wonderland Trail, Day 3 of 9, Aug 9 – 17, 2 gear left, 1 to-do left, next waypoint Mowich Lake',
    }),
  ).toBeOnTheScreen();
});

test('lists a finished trip under Past', async () => {
  await renderApp({
    trips: [
      buildTrip(),
      buildTrip({ id: 'next', name: 'Hoh River', startDate: '2027-09-04', endDate: '2027-09-06' }),
      buildTrip({ id: 'past', name: 'Lost Coast', startDate: '2027-06-01', endDate: '2027-06-03' }),
    ],
  });

  await pressControl('tab', 'Past, 1');

  expect(screen.getByText('Lost Coast')).toBeOnTheScreen();
});

test('keeps the trip when the deletion is cancelled', async () => {
  await renderApp({ trips: [buildTrip()] });

  await pressButton('Delete Wonderland Trail');
  await pressButton('Cancel');

  expect(screen.getByText('Wonderland Trail')).toBeOnTheScreen();
});

test('deleting a trip removes all of its records', async () => {
  const { database } = await renderApp({
    trips: [buildTrip()],
    gearItems: [buildGearItem()],
    todoItems: [buildTodoItem()],
    waypoints: [buildWaypoint()],
  });

  await pressButton('Delete Wonderland Trail');
  await pressButton('Delete');

  expect(TRIP_TABLES.flatMap(table => database.select().from(table).all())).toEqual([]);
});

test('deleting a trip removes its files and no others', async () => {
  const { files } = await renderApp({ trips: [buildTrip()] });
  const otherTripPath = files.getDocumentPath(getMediaPath('other-trip', 'photo'));
  await files.writeText(files.getDocumentPath(getMediaPath(TRIP_ID, 'photo')), 'jpeg');
  await files.writeText(otherTripPath, 'jpeg');

  await pressButton('Delete Wonderland Trail');
  await pressButton('Delete');

  expect([...files.entries.keys()]).toEqual([otherTripPath]);
});

test('deleting from the trip menu returns to the list', async () => {
  await renderTripTab('Gear');

  await pressButton('Trip menu');
  await pressButton('Delete trip');
  await pressButton('Delete');

  expect(await screen.findByText('Plan your first trip')).toBeOnTheScreen();
});
