import { screen } from '@testing-library/react-native';
import { buildTrailWaypoints } from '../../../../../dev/fixtures/mapRecords';
import { buildTrip } from '../../../../../dev/fixtures/records';
import type { Seed } from '../../../../../dev/fixtures/seed';
import { enterText, pressButton, pressControl } from '../../../../../dev/testing/renderApp';
import {
  listSavedWaypoints,
  performMoveAction,
  renderMapTab,
} from '../../../../../dev/testing/renderMapTab';

const LIMIT_TEXT = 'Free includes 5 waypoints per trip.';

const OVER_WAYPOINT_LIMIT: Seed = { waypoints: buildTrailWaypoints(6) };
const OVER_TRIP_LIMIT: Seed = {
  ...OVER_WAYPOINT_LIMIT,
  trips: [buildTrip(), buildTrip({ id: 'earlier', name: 'Hoh River', startDate: '2027-08-01' })],
};

async function addByCoordinates() {
  await pressButton('Add by coordinates');
  await enterText('Coordinates', '46.9, -121.8');
  await pressButton('Add to route');
}

test('a sixth waypoint on Free opens the subscription screen', async () => {
  const services = await renderMapTab({ waypoints: buildTrailWaypoints(5) });

  await addByCoordinates();

  expect(await screen.findByText(LIMIT_TEXT)).toBeOnTheScreen();
  expect(listSavedWaypoints(services)).toHaveLength(5);
});

test('the sixth waypoint is added once a trial starts', async () => {
  await renderMapTab({ waypoints: buildTrailWaypoints(5) });
  await addByCoordinates();

  await pressButton('Start 7-day free trial');

  expect(await screen.findByText('Next waypoint · 1 of 6')).toBeOnTheScreen();
});

test('only the waypoints after the first five are read-only on Free', async () => {
  await renderMapTab(OVER_WAYPOINT_LIMIT);

  expect(screen.getByRole('button', { name: /read-only$/ })).toHaveAccessibleName(/^Waypoint 6,/);
});

test('an editable waypoint cannot change positions with a read-only one', async () => {
  const services = await renderMapTab(OVER_WAYPOINT_LIMIT);

  await performMoveAction('Mystic Lake', 'moveDown');

  expect(await screen.findByText(LIMIT_TEXT)).toBeOnTheScreen();
  expect(listSavedWaypoints(services)).toEqual(buildTrailWaypoints(6));
});

test('"Move down" on the last of five waypoints does not open the subscription screen', async () => {
  await renderMapTab({ waypoints: buildTrailWaypoints(5) });

  await performMoveAction('Mystic Lake', 'moveDown');

  expect(screen.queryByText(LIMIT_TEXT)).toBeNull();
});

test('a read-only trip offers no way to add a waypoint', async () => {
  await renderMapTab(OVER_TRIP_LIMIT);

  expect(screen.queryByRole('button', { name: /^Add /, disabled: false })).toBeNull();
});

test('saving a snapshot to a read-only trip opens the subscription screen', async () => {
  await renderMapTab(OVER_TRIP_LIMIT);

  await pressButton('Snapshot region');
  await pressButton('Save to trip');

  expect(await screen.findByRole('button', { name: 'Start 7-day free trial' })).toBeOnTheScreen();
});

describe.each([
  ['Later waypoints are read-only', OVER_WAYPOINT_LIMIT],
  ['This trip is read-only', OVER_TRIP_LIMIT],
])('%s', (bannerTitle, seed) => {
  test('a banner says why', async () => {
    await renderMapTab(seed);

    expect(screen.getByText(bannerTitle)).toBeOnTheScreen();
  });

  test('the waypoint cannot be edited', async () => {
    await renderMapTab(seed);

    await pressButton('Sunrise pin');

    expect(screen.getByRole('button', { name: 'Edit waypoint' })).toBeDisabled();
  });

  test('the visited tick works', async () => {
    const services = await renderMapTab(seed);

    await pressControl('checkbox', 'Sunrise visited');

    expect(listSavedWaypoints(services)[5].visited).toBe(true);
  });

  test('Navigate works', async () => {
    const { links } = await renderMapTab(seed);

    await pressButton('Navigate to Sunrise');

    expect(links.openedUrls).toHaveLength(1);
  });

  test('deletion works', async () => {
    const services = await renderMapTab(seed);

    await pressButton('Sunrise pin');
    await pressButton('Delete waypoint');

    expect(listSavedWaypoints(services)).toHaveLength(5);
  });
});
