import { screen } from '@testing-library/react-native';
import { buildImageRow } from '../../../../../dev/fixtures/journalRecords';
import {
  buildCanvas,
  buildMediaAsset,
  buildTrip,
  NOW,
  TRIP_ID,
} from '../../../../../dev/fixtures/records';
import type { Seed } from '../../../../../dev/fixtures/seed';
import {
  enterText,
  pressButton,
  pressControl,
  renderTripTab,
} from '../../../../../dev/testing/renderApp';
import { findCanvas } from '../../../../database/repositories/canvases';
import { listMediaAssets } from '../../../../database/repositories/mediaAssets';
import { findTrip } from '../../../../database/repositories/trips';

const photo = buildMediaAsset({ caption: 'Camp 1/2' });
const snapshot = buildMediaAsset({ kind: 'mapSnapshot', caption: 'The route', createdAt: NOW - 1 });
const canvas = buildCanvas({ thumbnailRevision: 0 });

async function openPhotos(seed?: Seed) {
  const services = await renderTripTab('Journal', { mediaAssets: [photo], ...seed });
  await services.files.writeText(services.files.getDocumentPath(photo.localPath), 'jpeg');
  await pressControl('tab', /^Photos/);
  return services;
}

async function openViewer(seed?: Seed) {
  const services = await openPhotos(seed);
  await pressButton(/^Photo, /);
  return services;
}

async function deleteShownImage() {
  await pressButton('Delete');
  await pressButton('Delete');
}

test('steps to the next image', async () => {
  await openViewer({ mediaAssets: [photo, snapshot] });

  await pressButton('Next image');

  expect(screen.getByText('The route')).toBeOnTheScreen();
});

test('shows an edited caption in the grid', async () => {
  await openViewer();

  await pressButton('Caption');
  await enterText('Caption', ' Spray Park ');
  await pressButton('Save caption');
  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Photo, Spray Park' })).toBeOnTheScreen();
});

test('refuses a caption that is too long', async () => {
  await openViewer();

  await pressButton('Caption');
  await enterText('Caption', 'a'.repeat(201));
  await pressButton('Save caption');

  expect(screen.getByText('Use 200 characters or fewer')).toBeOnTheScreen();
});

test('shares the image under a valid file name', async () => {
  const { share } = await openViewer();

  await pressButton('Share');

  expect(share.sharedFiles).toMatchObject([{ name: 'Camp 1 2.jpg', mimeType: 'image/jpeg' }]);
});

test('makes the image the trip cover', async () => {
  const { database } = await openViewer();

  await pressButton('Use as trip cover');

  expect(findTrip(database, TRIP_ID).coverPath).toBe(photo.localPath);
});

test('deleting the cover photo restores the built-in cover', async () => {
  const { database } = await openViewer();
  await pressButton('Use as trip cover');

  await deleteShownImage();

  expect(findTrip(database, TRIP_ID).coverMediaId).toBeNull();
});

test('deleting removes the row and the file', async () => {
  const { database, files } = await openViewer();

  await deleteShownImage();

  expect(listMediaAssets(database, TRIP_ID)).toEqual([]);
  expect(files.entries.size).toBe(0);
});

test('deleting the only image closes the viewer', async () => {
  await openViewer();

  await deleteShownImage();

  expect(screen.getByText('No photos yet')).toBeOnTheScreen();
});

test('deleting one of several images shows the next', async () => {
  await openViewer({ mediaAssets: [photo, snapshot] });

  await deleteShownImage();

  expect(screen.getByText('The route')).toBeOnTheScreen();
});

test('keeps the image when the deletion is cancelled', async () => {
  const { database } = await openViewer();

  await pressButton('Delete');
  await pressButton('Cancel');

  expect(listMediaAssets(database, TRIP_ID)).toEqual([photo]);
});

test('names the page that uses the image, even beside an unreadable element', async () => {
  const unreadableRow = { ...buildImageRow(canvas, photo), payload: '{broken' };
  await openViewer({
    canvases: [canvas],
    canvasElements: [unreadableRow, buildImageRow(canvas, photo)],
  });

  await pressButton('Delete');

  expect(screen.getByText(/It’s used on the page “To Mowich Lake”/)).toBeOnTheScreen();
});

test('deleting increments the revision of only the canvases that show the image', async () => {
  const otherCanvas = buildCanvas({ thumbnailRevision: 0 });
  const { database } = await openViewer({
    mediaAssets: [photo, snapshot],
    canvases: [canvas, otherCanvas],
    canvasElements: [buildImageRow(canvas, photo), buildImageRow(otherCanvas, snapshot)],
  });

  await deleteShownImage();

  expect([canvas, otherCanvas].map(({ id }) => findCanvas(database, id).revision)).toEqual([1, 0]);
});

describe('a read-only trip', () => {
  const earlierTrip = buildTrip({ id: 'earlier', name: 'Hoh River', startDate: '2027-08-01' });

  beforeEach(() => openViewer({ trips: [buildTrip(), earlierTrip] }));

  test('allows sharing and deleting', () => {
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
  });

  test('allows no edits', () => {
    expect(screen.getByRole('button', { name: 'Caption' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Use as trip cover' })).toBeDisabled();
  });
});

test.each([
  ['local', 'Waiting to back up'],
  ['uploaded', 'Backed up'],
  ['failed', 'Backup failed'],
] as const)('the grid shows the upload state %s with Plus', async (uploadState, expectedLabel) => {
  await openPhotos({ entitlement: 'plus', mediaAssets: [buildMediaAsset({ uploadState })] });

  expect(screen.getByRole('button', { name: `Photo, ${expectedLabel}` })).toBeOnTheScreen();
});

test('the viewer promises no upload without Plus', async () => {
  await openViewer();

  expect(screen.getByText('On this phone only')).toBeOnTheScreen();
});
