import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPlace } from '../../../../../dev/fixtures/mapRecords';
import { buildWaypoint } from '../../../../../dev/fixtures/records';
import type { TestServices } from '../../../../../dev/testing/createTestServices';
import { enterText, pressButton, runAndFlush } from '../../../../../dev/testing/renderApp';
import {
  listSavedWaypoints,
  renderMapTab,
  searchPlaces,
  sendFromPage,
} from '../../../../../dev/testing/renderMapTab';

function listSearchParams({ backend }: TestServices) {
  return backend.history.get.filter(({ url }) => url === '/places').map(({ params }) => params);
}

async function addSearchedLake() {
  await searchPlaces('lake');
  await pressButton('Blue Lake');
  await pressButton('Add waypoint');
}

test('acceptance check 4: a searched pin is added as the waypoint with order 1', async () => {
  const services = await renderMapTab();

  await searchPlaces('lake');
  await pressButton('Blue Lake pin');
  await pressButton('Add waypoint');

  expect(screen.getByRole('button', { name: /^Waypoint 1, Blue Lake/ })).toBeOnTheScreen();
  expect(listSavedWaypoints(services)).toMatchObject([
    { sourceId: 'p42', lat: 46.85, lon: -121.76, order: 1 },
  ]);
});

test('sends one request for text that is typed without a pause', async () => {
  const services = await renderMapTab();

  fireEvent.changeText(screen.getByLabelText('Search places'), 'la');
  fireEvent.changeText(screen.getByLabelText('Search places'), 'lake');
  await screen.findByText('Blue Lake');

  expect(listSearchParams(services)).toEqual([{ q: 'lake' }]);
});

test('does not search for one character', async () => {
  await renderMapTab();

  await enterText('Search places', ' l ');

  expect(screen.queryByText('Searching…')).toBeNull();
});

test('refuses a query of more than 100 characters', async () => {
  await renderMapTab();

  await enterText('Search places', 'a'.repeat(101));

  expect(screen.getByText('Use 100 characters or fewer.')).toBeOnTheScreen();
});

test('ignores a reply that arrives after the reply to a later query', async () => {
  const services = await renderMapTab();
  let sendStaleReply: (reply: unknown[]) => void;
  services.backend.resetHandlers();
  services.backend
    .onGet('/places')
    .replyOnce(() => new Promise(resolve => (sendStaleReply = resolve)));
  services.backend.onGet('/places').replyOnce(200, [buildPlace()]);
  await enterText('Search places', 'peak');
  await waitFor(() => expect(listSearchParams(services)).toHaveLength(1));
  await searchPlaces('lake');

  await runAndFlush(() => sendStaleReply([200, [buildPlace({ name: 'Eagle Peak' })]]));

  expect(screen.queryByText('Eagle Peak')).toBeNull();
  expect(screen.getByText('Blue Lake')).toBeOnTheScreen();
});

test('sends the centre of the map rounded to 0.1°', async () => {
  const services = await renderMapTab();
  await sendFromPage(services, { type: 'moved', center: { lat: 49.4163, lon: 20.4781 } });

  await searchPlaces('lake');

  expect(listSearchParams(services)).toEqual([{ q: 'lake', lat: '49.4', lon: '20.5' }]);
});

test('sends the previous centre once the map is centred on the device', async () => {
  const services = await renderMapTab();
  await sendFromPage(services, { type: 'moved', center: { lat: 49.4163, lon: 20.4781 } });
  await pressButton('Show my location');
  await sendFromPage(services, { type: 'moved', center: services.geolocation.coordinates });

  await searchPlaces('lake');

  expect(listSearchParams(services)).toEqual([{ q: 'lake', lat: '49.4', lon: '20.5' }]);
});

test('lists a place of an unknown kind', async () => {
  const { backend } = await renderMapTab();
  backend.onGet('/places').reply(200, [{ ...buildPlace(), kind: 'geyser', region: 'Wyoming' }]);

  await searchPlaces('lake');

  expect(screen.getByText('Place · Wyoming')).toBeOnTheScreen();
});

test('says when nothing matches', async () => {
  await renderMapTab({}, []);

  await searchPlaces('xyzzy');

  expect(screen.getByText('No places found')).toBeOnTheScreen();
});

test.each([
  [503, 'Map needs internet'],
  [429, 'Too many searches'],
])('answers status %i with "%s"', async (status, expectedTitle) => {
  const { backend } = await renderMapTab();
  backend.onGet('/places').reply(status);

  await searchPlaces('lake');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('Retry repeats a search that timed out', async () => {
  const { backend } = await renderMapTab();
  backend.onGet('/places').timeout();
  await searchPlaces('lake');
  await screen.findByText('Search timed out');
  backend.onGet('/places').reply(200, [buildPlace()]);

  await pressButton('Retry');

  expect(await screen.findByText('Blue Lake')).toBeOnTheScreen();
});

test('Back leaves the search before it leaves the trip', async () => {
  await renderMapTab();
  await searchPlaces('lake');

  await pressButton('Back');

  expect(screen.getByText('Plan your route')).toBeOnTheScreen();
});

test('answers a duplicate with "Already added"', async () => {
  await renderMapTab({ waypoints: [buildWaypoint({ sourceId: 'p42' })] });

  await addSearchedLake();

  expect(await screen.findByText('Already added')).toBeOnTheScreen();
});

test('does not save a duplicate when the return visit is declined', async () => {
  const services = await renderMapTab({ waypoints: [buildWaypoint({ sourceId: 'p42' })] });

  await addSearchedLake();
  await pressButton('Cancel');

  expect(listSavedWaypoints(services)).toHaveLength(1);
});

test('adds a duplicate as a return visit', async () => {
  const services = await renderMapTab({ waypoints: [buildWaypoint({ sourceId: 'p42' })] });
  await addSearchedLake();

  await pressButton('Add as return visit');

  expect(listSavedWaypoints(services)[1]).toMatchObject({ name: 'Blue Lake', order: 2 });
});
