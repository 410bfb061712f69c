import { screen } from '@testing-library/react-native';
import { buildTrailWaypoints } from '../../../../../dev/fixtures/mapRecords';
import type { Seed } from '../../../../../dev/fixtures/seed';
import { enterText, pressButton } from '../../../../../dev/testing/renderApp';
import {
  listSavedWaypoints,
  renderMapTab,
  sendFromPage,
} from '../../../../../dev/testing/renderMapTab';

const OFFLINE: Seed = { device: { connectionType: 'offline' } };

test('adds a long-pressed spot while offline', async () => {
  const services = await renderMapTab(OFFLINE);
  const coordinates = { lat: 46.8355, lon: -121.7627 };

  await sendFromPage(services, {
    type: 'selected',
    selection: { type: 'droppedPin', coordinates },
  });
  await pressButton('Add waypoint');
  await enterText('Name', 'Camp Muir');
  await pressButton('Add to route');

  expect(listSavedWaypoints(services)).toMatchObject([{ name: 'Camp Muir', ...coordinates }]);
});

test('adds typed coordinates while offline', async () => {
  const services = await renderMapTab(OFFLINE);

  await pressButton('Add by coordinates');
  await enterText('Coordinates', '16.8 S, 179.9 E');
  await pressButton('Add to route');

  expect(listSavedWaypoints(services)).toMatchObject([
    { name: 'Waypoint 1', lat: -16.8, lon: 179.9 },
  ]);
});

test('refuses coordinates that are out of range', async () => {
  await renderMapTab();

  await pressButton('Add by coordinates');
  await enterText('Coordinates', '-121.86, 46.93');
  await pressButton('Add to route');

  expect(screen.getByText(/^Enter latitude, then longitude/)).toBeOnTheScreen();
});

test('adds the current location while offline', async () => {
  const services = await renderMapTab(OFFLINE);

  await pressButton('Add my location');
  await pressButton('Add to route');

  expect(listSavedWaypoints(services)).toMatchObject([services.geolocation.coordinates]);
});

test('does not ask for the location until the hiker does', async () => {
  const { device } = await renderMapTab();

  expect(device.getState().location).toBe('willGrant');
});

test('links to the settings when the location is denied', async () => {
  const { links } = await renderMapTab({ device: { location: 'willDeny' } });

  await pressButton('Show my location');
  await pressButton('Open Settings');

  expect(links.openedUrls).toEqual(['app-settings:']);
});

test('Retry asks for the location again when there was no fix', async () => {
  const { geolocation } = await renderMapTab();
  geolocation.coordinates = null;
  await pressButton('Add my location');
  geolocation.coordinates = { lat: 46.9, lon: -121.8 };

  await pressButton('Retry');

  expect(await screen.findByLabelText('Coordinates')).toHaveDisplayValue('46.90000, -121.80000');
});

test('a return visit to a visited waypoint starts unvisited', async () => {
  const services = await renderMapTab({ waypoints: buildTrailWaypoints(2, 1) });

  await pressButton('Longmire pin');
  await pressButton('Add as return visit');

  expect(listSavedWaypoints(services)[2]).toMatchObject({ name: 'Longmire', visited: false });
});
