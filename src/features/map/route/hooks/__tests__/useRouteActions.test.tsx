import { screen } from '@testing-library/react-native';
import { LOOP_TRACK } from '../../../../../../dev/fixtures/gpx';
import { buildWaypoint, TRIP_ID } from '../../../../../../dev/fixtures/records';
import type { Seed } from '../../../../../../dev/fixtures/seed';
import { pressButton, renderTripTab } from '../../../../../../dev/testing/renderApp';
import { findTrack } from '../../../../../database/repositories/tracks';
import { parseGpx } from '../../../utils/parseGpx';

const track = { ...LOOP_TRACK, tripId: TRIP_ID };

async function openTripMenu(seed?: Seed) {
  const services = await renderTripTab('Map', { ...seed, device: { connectionType: 'offline' } });
  await pressButton('Trip menu');
  return services;
}

test('Export GPX shares the waypoints and the track', async () => {
  const { share } = await openTripMenu({ tracks: [track], waypoints: [buildWaypoint()] });

  await pressButton('Export GPX');

  expect(parseGpx(new TextDecoder().decode(share.sharedFiles[0].bytes))).toMatchObject({
    waypoints: [{ name: 'Mowich Lake' }],
    tracks: [LOOP_TRACK],
  });
});

test('Export GPX explains that an empty trip has nothing to export', async () => {
  await openTripMenu();

  await pressButton('Export GPX');

  expect(screen.getByText('Add a waypoint or a track before exporting.')).toBeOnTheScreen();
});

test('Remove track deletes the track', async () => {
  const { database } = await openTripMenu({ tracks: [track] });

  await pressButton('Remove track');

  expect(findTrack(database, TRIP_ID)).toBeNull();
});

test('Undo restores a removed track', async () => {
  const { database } = await openTripMenu({ tracks: [track] });
  await pressButton('Remove track');

  await pressButton('Undo');

  expect(findTrack(database, TRIP_ID)).toEqual(track);
});
