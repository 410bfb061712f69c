import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createFakeFiles } from '../../../../../dev/fakes/fakeFiles';
import { buildCanvas, buildMediaAsset, TRIP_ID } from '../../../../../dev/fixtures/records';
import { buildPixels } from '../../../../../dev/fixtures/testImages';
import { finishCapture } from '../../../../../dev/testing/finishCapture';
import {
  openTrip,
  pressControl,
  renderTripTab,
  restartApp,
} from '../../../../../dev/testing/renderApp';
import { findCanvas, listCanvases } from '../../../../database/repositories/canvases';
import { getCanvasImagePath } from '../../../../utils/tripPaths';

const staleCanvas = buildCanvas({
  revision: 5,
  thumbnailRevision: 4,
  thumbnailPath: getCanvasImagePath(TRIP_ID, 'previous'),
});

function queryHiddenPage() {
  return screen.queryByTestId('hidden-page', { includeHiddenElements: true });
}

function listImageUris() {
  return screen.UNSAFE_getAllByType(Image).map(image => image.props.source.uri);
}

async function renderStaleCanvas() {
  const services = await renderTripTab('Journal', { canvases: [staleCanvas] });
  await services.files.writeText(services.files.getDocumentPath(staleCanvas.thumbnailPath), 'jpeg');
  return services;
}

test('records the revision that a new thumbnail shows', async () => {
  const { database } = await renderStaleCanvas();

  await finishCapture();

  expect(findCanvas(database, staleCanvas.id).thumbnailRevision).toBe(5);
});

test('leaves only the new thumbnail on disk', async () => {
  const { database, files } = await renderStaleCanvas();

  await finishCapture();

  const { thumbnailPath } = findCanvas(database, staleCanvas.id);
  expect(thumbnailPath).not.toBe(staleCanvas.thumbnailPath);
  expect([...files.entries.keys()]).toEqual([files.getDocumentPath(thumbnailPath)]);
});

test('keeps the previous thumbnail when the capture is blank', async () => {
  const { database, files, viewCapture } = await renderStaleCanvas();
  viewCapture.pixels = buildPixels({ width: 8, height: 8 }, () => [0, 0, 0]);

  await finishCapture();

  expect(findCanvas(database, staleCanvas.id)).toEqual(staleCanvas);
  expect([...files.entries.keys()]).toEqual([files.getDocumentPath(staleCanvas.thumbnailPath)]);
});

test('captures several pages one after another', async () => {
  const { database } = await renderTripTab('Journal', { canvases: [buildCanvas(), buildCanvas()] });

  await finishCapture();
  await finishCapture();

  expect(listCanvases(database, TRIP_ID).map(canvas => canvas.thumbnailRevision)).toEqual([0, 0]);
});

test('does not capture a page whose thumbnail is current', async () => {
  await renderTripTab('Journal', { canvases: [{ ...staleCanvas, thumbnailRevision: 5 }] });

  expect(queryHiddenPage()).toBeNull();
});

test('cancels a capture without a report when the hiker leaves the tab', async () => {
  const { crashReporter } = await renderStaleCanvas();

  await pressControl('tab', 'Gear');

  expect(queryHiddenPage()).toBeNull();
  expect(crashReporter.reports).toEqual([]);
});

test('loads a thumbnail after the documents directory has moved', async () => {
  const services = await renderStaleCanvas();
  await finishCapture();

  await restartApp({ ...services, files: createFakeFiles(services.clock, '/updated') });
  await openTrip('Journal');

  const { thumbnailPath } = findCanvas(services.database, staleCanvas.id);
  expect(thumbnailPath).toMatch(/^trips\//);
  expect(listImageUris()).toContain(`file:///updated/documents/${thumbnailPath}`);
});

test('loads a photo after the documents directory has moved', async () => {
  const photo = buildMediaAsset();
  const services = await renderTripTab('Journal', { mediaAssets: [photo] });

  await restartApp({ ...services, files: createFakeFiles(services.clock, '/updated') });
  await openTrip('Journal');
  await pressControl('tab', /^Photos/);

  expect(listImageUris()).toContain(`file:///updated/documents/${photo.localPath}`);
});
