import { fireEvent, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { buildImageRow } from '../../../../../dev/fixtures/journalRecords';
import { buildCanvas, buildMediaAsset, buildTrip } from '../../../../../dev/fixtures/records';
import type { Seed } from '../../../../../dev/fixtures/seed';
import { buildPixels } from '../../../../../dev/fixtures/testImages';
import { findHiddenPages, finishCapture } from '../../../../../dev/testing/finishCapture';
import {
  pressButton,
  pressControl,
  renderApp,
  renderTripTab,
  runAndFlush,
} from '../../../../../dev/testing/renderApp';

const photo = buildMediaAsset();
const canvas = buildCanvas({ title: 'PCT 1/2, "south"', thumbnailRevision: 0 });

async function openPageMenu(seed?: Seed) {
  const services = await renderTripTab('Journal', {
    mediaAssets: [photo],
    canvases: [canvas],
    canvasElements: [buildImageRow(canvas, photo)],
    ...seed,
  });
  await pressButton(`Options for ${canvas.title}`);
  return services;
}

async function startExport(seed?: Seed) {
  const services = await openPageMenu(seed);
  await pressButton('Export as image');
  return services;
}

test('shares a PNG under a valid file name', async () => {
  const { share } = await startExport();

  await finishCapture();

  expect(share.sharedFiles).toMatchObject([{ name: 'PCT 1 2, south.png', mimeType: 'image/png' }]);
});

test('lays the page out 1,440 pixels wide', async () => {
  await startExport();

  const [page] = await findHiddenPages();

  expect(page).toHaveStyle({ width: 1440 / PixelRatio.get() });
});

test('does not capture before the photos are displayed', async () => {
  const { share } = await startExport();
  const [page] = await findHiddenPages();

  await runAndFlush(() => fireEvent(page, 'layout'));

  expect(share.sharedFiles).toEqual([]);
});

describe('a blank capture', () => {
  async function exportBlankCapture() {
    const services = await startExport();
    services.viewCapture.pixels = buildPixels({ width: 8, height: 8 }, () => [255, 255, 255]);
    await finishCapture();
    return services;
  }

  test('is reported as a failed export', async () => {
    await exportBlankCapture();

    expect(screen.getByText('Couldn’t export this page.')).toBeOnTheScreen();
  });

  test('is not shared', async () => {
    const { share } = await exportBlankCapture();

    expect(share.sharedFiles).toEqual([]);
  });

  test('leaves no file', async () => {
    const { files } = await exportBlankCapture();

    expect(files.entries.size).toBe(0);
  });
});

test('says so when a photo cannot be loaded', async () => {
  await startExport();

  await finishCapture('onError');

  expect(screen.getByText(/^A photo on this page can’t be shown/)).toBeOnTheScreen();
});

test('exports on Retry after the disk was full', async () => {
  const { files, share } = await startExport();
  files.freeBytes = 0;
  await finishCapture();
  files.freeBytes = Infinity;

  await pressButton('Retry');
  await finishCapture();

  expect(share.sharedFiles).toHaveLength(1);
});

test('exports a read-only page', async () => {
  const earlierTrip = buildTrip({ id: 'earlier', name: 'Hoh River', startDate: '2027-08-01' });
  const { share } = await startExport({ trips: [buildTrip(), earlierTrip] });

  await finishCapture();

  expect(share.sharedFiles).toHaveLength(1);
});

test('exports a page of any trip from Settings', async () => {
  const pastTrip = buildTrip({
    id: 'past',
    name: 'Lost Coast',
    startDate: '2027-06-01',
    endDate: '2027-06-03',
  });
  const pastCanvas = buildCanvas({ tripId: 'past', title: 'Low tide', thumbnailRevision: 0 });
  const { share } = await renderApp({
    trips: [buildTrip(), pastTrip],
    canvases: [canvas, pastCanvas],
  });
  await pressButton('Settings');
  await pressButton(/^Export a/);

  await pressControl('radio', 'Lost Coast');
  await pressButton(/^Low tide/);
  await finishCapture();

  expect(share.sharedFiles).toMatchObject([{ name: 'Low tide.png' }]);
});
