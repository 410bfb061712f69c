import { screen } from '@testing-library/react-native';
import { buildLoopTrack, buildTrailWaypoints } from '../../../../../dev/fixtures/mapRecords';
import {
  openTrip,
  pressButton,
  pressControl,
  restartApp,
  runAndFlush,
} from '../../../../../dev/testing/renderApp';
import { renderMapTab, sendFromPage } from '../../../../../dev/testing/renderMapTab';
import type { ArchiveId, PageMessage } from '../../bridge/messages';

const DETAIL_ARCHIVE: ArchiveId = { origin: 'backend', name: 'alps.pmtiles' };

function buildRangeRequest(archive: ArchiveId): PageMessage {
  return { type: 'readRange', requestId: 7, archive, offset: 100, length: 3 };
}

test('acceptance check 5: offline, the map says "Map needs internet" and keeps its waypoints after a restart', async () => {
  const services = await renderMapTab({
    waypoints: buildTrailWaypoints(2),
    device: { connectionType: 'offline' },
  });
  await pressControl('checkbox', 'Longmire visited');

  await restartApp(services);
  await openTrip('Map');

  expect(screen.getByText('Map needs internet')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Longmire visited' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Longmire pin' })).toBeOnTheScreen();
});

test('the notice goes when the connection returns', async () => {
  const { device } = await renderMapTab({ device: { connectionType: 'offline' } });

  await runAndFlush(() => device.setState({ connectionType: 'cellular' }));

  expect(screen.queryByText('Map needs internet')).toBeNull();
});

test('Retry gives the page the detail tiles that the backend lists', async () => {
  const services = await renderMapTab();
  const archives = [
    { name: 'alps.pmtiles', type: 'vector', bounds: [5, 44, 16, 48], minZoom: 0, maxZoom: 15 },
  ];
  services.backend.onGet('/tiles/alps.pmtiles').networkError();
  await sendFromPage(services, buildRangeRequest(DETAIL_ARCHIVE));
  services.backend.onGet('/tiles').reply(200, archives);

  await pressButton('Retry');

  expect(services.mapPage.receivedMessages).toContainEqual({
    type: 'setStyle',
    archives,
    unitSystem: 'metric',
  });
});

test('answers a range request from the bundled archive', async () => {
  const services = await renderMapTab();

  await sendFromPage(services, buildRangeRequest({ origin: 'bundle', name: 'world' }));

  expect(services.mapPage.receivedMessages).toContainEqual({
    type: 'rangeRead',
    requestId: 7,
    base64: 'AAAA',
  });
});

test('answers a range request from the backend', async () => {
  const services = await renderMapTab();
  services.backend
    .onGet('/tiles/alps.pmtiles', { headers: expect.objectContaining({ Range: 'bytes=100-102' }) })
    .reply(206, new Uint8Array([1, 2, 3]).buffer);

  await sendFromPage(services, buildRangeRequest(DETAIL_ARCHIVE));

  expect(services.mapPage.receivedMessages).toContainEqual({
    type: 'rangeRead',
    requestId: 7,
    base64: 'AQID',
  });
});

test('fails a range request that the backend answers with other content', async () => {
  const services = await renderMapTab();
  services.backend.onGet('/tiles/alps.pmtiles').reply(200, new ArrayBuffer(500));

  await sendFromPage(services, buildRangeRequest(DETAIL_ARCHIVE));

  expect(services.mapPage.receivedMessages).toContainEqual({
    type: 'rangeRead',
    requestId: 7,
    base64: null,
  });
});

test('reports a malformed message from the page', async () => {
  const services = await renderMapTab();

  await sendFromPage(services, buildRangeRequest({ origin: 'bundle', name: 'unknown' }));

  expect(services.crashReporter.reports).toMatchObject([{ operation: 'receiveMapMessage' }]);
});

test('gives the page the track', async () => {
  const waypoints = buildTrailWaypoints(3);
  const track = buildLoopTrack(waypoints);

  const { mapPage } = await renderMapTab({ waypoints, tracks: [track] });

  expect(mapPage.receivedMessages.find(({ type }) => type === 'setTrack').points).toHaveLength(
    track.points.length,
  );
});

test('draws the pins on a new page after the process has died', async () => {
  const { mapPage } = await renderMapTab({ waypoints: buildTrailWaypoints(1) });
  const previousPin = screen.getByRole('button', { name: 'Longmire pin' });

  await runAndFlush(() => mapPage.killProcess());

  expect(previousPin).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Longmire pin' })).toBeOnTheScreen();
});

test('reloads a page that failed to start', async () => {
  const services = await renderMapTab();
  await sendFromPage(services, { type: 'failed', reason: 'Failed to initialize WebGL' });

  await pressButton('Reload map');

  expect(screen.queryByText('Couldn’t show the map')).toBeNull();
});
