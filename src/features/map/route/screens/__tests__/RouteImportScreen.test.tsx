import { fireEvent, screen } from '@testing-library/react-native';
import { buildGpxText, LOOP_TRACK, LOOP_WAYPOINTS } from '../../../../../../dev/fixtures/gpx';
import { buildWaypoint, TRIP_ID } from '../../../../../../dev/fixtures/records';
import type { Seed } from '../../../../../../dev/fixtures/seed';
import {
  pressButton,
  pressControl,
  renderTripTab,
  runAndFlush,
} from '../../../../../../dev/testing/renderApp';
import type { Database } from '../../../../../database/database';
import { findTrack } from '../../../../../database/repositories/tracks';
import { listWaypoints } from '../../../../../database/repositories/waypoints';

const [longmire, goldenLakes, mowichLake] = LOOP_WAYPOINTS;
const UNORDERED_WAYPOINTS = [mowichLake, longmire, goldenLakes];
const ORDERED_NAMES = ['Longmire', 'Golden Lakes', 'Mowich Lake'];
const ROUTE_GPX = buildGpxText(UNORDERED_WAYPOINTS, LOOP_TRACK);
const SAVED_TRACK = { ...LOOP_TRACK, tripId: TRIP_ID };
const SIDE_TRAIL =
  '<rte><name>Spur</name><rtept lat="46.9" lon="-121.8"/><rtept lat="46.91" lon="-121.8"/></rte>';

async function openGpx(text: string, seed?: Seed) {
  const services = await renderTripTab('Map', { ...seed, device: { connectionType: 'offline' } });
  services.documentPicker.enqueueDocument('route.gpx', text);
  await chooseFile();
  return services;
}

async function chooseFile() {
  await pressButton('Trip menu');
  await pressButton('Import GPX');
  await pressButton('Choose file');
}

function listWaypointNames(database: Database) {
  return listWaypoints(database, TRIP_ID).map(waypoint => waypoint.name);
}

describe('waypoints', () => {
  test('are ordered along the track', async () => {
    const { database } = await openGpx(ROUTE_GPX);

    await pressButton('Import 3 waypoints and track');

    expect(listWaypointNames(database)).toEqual(ORDERED_NAMES);
  });

  test('keep their file order when ordering is off', async () => {
    const { database } = await openGpx(ROUTE_GPX);

    await pressControl('switch', 'Order along the track');
    await pressButton('Import 3 waypoints and track');

    expect(listWaypointNames(database)).toEqual(['Mowich Lake', 'Longmire', 'Golden Lakes']);
  });

  test('follow a reversed track', async () => {
    const { database } = await openGpx(ROUTE_GPX);

    await pressControl('switch', 'Reverse direction');
    await pressButton('Import 3 waypoints and track');

    expect(listWaypointNames(database)).toEqual(['Longmire', 'Mowich Lake', 'Golden Lakes']);
  });

  test('are left out when unticked', async () => {
    const { database } = await openGpx(ROUTE_GPX);

    await pressControl('checkbox', /^Golden Lakes,/);
    await pressButton('Import 2 waypoints and track');

    expect(listWaypointNames(database)).toEqual(['Longmire', 'Mowich Lake']);
  });

  test('from a separate file are ordered along the saved track', async () => {
    const { database } = await openGpx(buildGpxText(UNORDERED_WAYPOINTS, null), {
      tracks: [SAVED_TRACK],
    });

    await pressButton('Import 3 waypoints');

    expect(listWaypointNames(database)).toEqual(ORDERED_NAMES);
  });

  test('already saved can be ordered along a track that follows', async () => {
    const waypoints = UNORDERED_WAYPOINTS.map((waypoint, index) =>
      buildWaypoint({ ...waypoint, order: index + 1 }),
    );
    const { database } = await openGpx(buildGpxText([], LOOP_TRACK), { waypoints });

    await pressControl('switch', 'Reorder the whole trip');
    await pressButton('Import track');

    expect(listWaypointNames(database)).toEqual(ORDERED_NAMES);
  });
});

describe('track', () => {
  const twoTrackGpx = buildGpxText([], LOOP_TRACK).replace('<trk>', `${SIDE_TRAIL}<trk>`);

  test('defaults to the longest in the file', async () => {
    const { database } = await openGpx(twoTrackGpx);

    await pressButton('Import track');

    expect(findTrack(database, TRIP_ID)).toEqual(SAVED_TRACK);
  });

  test('replaces the saved one when another is chosen', async () => {
    const { database } = await openGpx(twoTrackGpx, { tracks: [SAVED_TRACK] });

    await pressButton('Track, Keep current');
    await pressControl('radio', 'Spur');
    await pressButton('Import track');

    expect(findTrack(database, TRIP_ID)?.name).toBe('Spur');
  });

  test('is saved in the reverse direction on request', async () => {
    const { database } = await openGpx(ROUTE_GPX);

    await pressControl('switch', 'Reverse direction');
    await pressButton('Import 3 waypoints and track');

    expect(findTrack(database, TRIP_ID)?.points).toEqual([...LOOP_TRACK.points].reverse());
  });
});

describe('free limit', () => {
  const sevenWaypointGpx = buildGpxText(LOOP_WAYPOINTS, null);

  test('is stated before saving', async () => {
    await openGpx(sevenWaypointGpx);

    expect(await screen.findByText('Free includes 5 waypoints per trip.')).toBeOnTheScreen();
  });

  test('counts the saved waypoints when trimming the selection', async () => {
    const { database } = await openGpx(sevenWaypointGpx, { waypoints: [buildWaypoint()] });

    await pressButton('Keep 4');
    await pressButton('Import 4 waypoints');

    expect(listWaypointNames(database)).toHaveLength(5);
  });

  test('refuses an import that exceeds it', async () => {
    const { database } = await openGpx(sevenWaypointGpx);

    await pressButton('Import 7 waypoints');

    expect(listWaypointNames(database)).toEqual([]);
  });

  test('lets the import continue after a trial starts', async () => {
    const { database } = await openGpx(sevenWaypointGpx);
    await pressButton('Import 7 waypoints');

    await pressButton('Start 7-day free trial');
    await screen.findByText('Route imported');

    expect(listWaypointNames(database)).toHaveLength(7);
  });
});

describe('the import button', () => {
  test('is busy before the write starts', async () => {
    await openGpx(ROUTE_GPX);

    fireEvent.press(await screen.findByRole('button', { name: 'Import 3 waypoints and track' }));

    expect(screen.getByRole('button', { name: 'Importing' })).toBeBusy();
    // The write must finish before teardown.
    await runAndFlush();
  });

  test('is enabled again after a refused write', async () => {
    await openGpx(buildGpxText(LOOP_WAYPOINTS, null));
    await pressButton('Import 7 waypoints');

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Import 7 waypoints' })).toBeEnabled();
  });
});

test('the map moves to a single imported waypoint', async () => {
  const { mapPage } = await openGpx(buildGpxText([longmire], null));

  await pressButton('Import 1 waypoint');

  expect(mapPage.receivedMessages.at(-1)).toEqual({ type: 'showRoute' });
});

test('a file that was imported before has nothing to import', async () => {
  const { documentPicker } = await openGpx(ROUTE_GPX);
  await pressButton('Import 3 waypoints and track');

  documentPicker.enqueueDocument('route.gpx', ROUTE_GPX);
  await chooseFile();

  expect(await screen.findByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

test.each([
  ['KML', '<kml/>', /This is a KML file/],
  ['a file without points', '<gpx/>', /no waypoints and no track/],
  ['an oversized file', ' '.repeat(25 * 1024 * 1024 + 1), /The limit is 25 MB/],
])('names the cause for %s', async (_description, text, message) => {
  await openGpx(text);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
