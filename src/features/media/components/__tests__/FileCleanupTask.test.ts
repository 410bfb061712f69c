import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'drizzle-orm';
import {
  buildCanvas,
  buildMediaAsset,
  buildTrip,
  NOW,
  TRIP_ID,
} from '../../../../../dev/fixtures/records';
import type { TestServices } from '../../../../../dev/testing/createTestServices';
import { renderApp, runAndFlush } from '../../../../../dev/testing/renderApp';
import { getCanvasImagePath, getMediaPath } from '../../../../utils/tripPaths';

const LAST_WEEK = NOW - 7 * millisecondsInDay;
const ORPHAN_PATH = getMediaPath(TRIP_ID, 'orphan');
const UNKNOWN_TRIP_PATH = getMediaPath('unknown-trip', 'photo');
const photo = buildMediaAsset();
const canvas = buildCanvas({
  thumbnailPath: getCanvasImagePath(TRIP_ID, 'thumbnail'),
  backgroundPath: getCanvasImagePath(TRIP_ID, 'background'),
});

let services: TestServices;

beforeEach(async () => {
  services = await renderApp({ trips: [buildTrip()], mediaAssets: [photo], canvases: [canvas] });
});

function addFile(path: string, modifiedAt = LAST_WEEK) {
  services.files.entries.set(path, { bytes: new Uint8Array(1), modifiedAt });
  return path;
}

function addDocument(relativePath: string, modifiedAt?: number) {
  return addFile(services.files.getDocumentPath(relativePath), modifiedAt);
}

function leaveApp() {
  return runAndFlush(services.lifecycle.enterBackground);
}

test.each([
  ['a file without a row', ORPHAN_PATH],
  ['a replaced thumbnail', getCanvasImagePath(TRIP_ID, 'replaced')],
  ['the files of a deleted trip', UNKNOWN_TRIP_PATH],
])('removes %s', async (_description, relativePath) => {
  const path = addDocument(relativePath);

  await leaveApp();

  expect(await services.files.exists(path)).toBe(false);
});

test.each([
  ['a photo', photo.localPath],
  ['a thumbnail', canvas.thumbnailPath],
  ['a flattened background whose source is gone', canvas.backgroundPath],
  ['a file outside the trips directory', 'SQLite/ridgenote.db'],
])('keeps %s', async (_description, relativePath) => {
  const path = addDocument(relativePath);
  addDocument(ORPHAN_PATH);

  await leaveApp();

  expect([...services.files.entries.keys()]).toEqual([path]);
});

test('keeps a new file whose row is not written yet', async () => {
  const path = addDocument(ORPHAN_PATH, NOW);

  await leaveApp();

  expect(await services.files.exists(path)).toBe(true);
});

test('keeps the files of an import that has been running for days', async () => {
  const path = addDocument(UNKNOWN_TRIP_PATH, NOW);
  await runAndFlush(() => services.clock.setNow(NOW + 3 * millisecondsInDay));

  await leaveApp();

  expect(await services.files.exists(path)).toBe(true);
});

test('keeps an imported file that has kept its old time, in a directory that has just changed', async () => {
  const path = addDocument(UNKNOWN_TRIP_PATH);
  const { listDirectory } = services.files;
  services.files.listDirectory = async directory =>
    (await listDirectory(directory)).map(entry =>
      entry.name === 'media' ? { ...entry, modifiedAt: NOW } : entry,
    );

  await leaveApp();

  expect(await services.files.exists(path)).toBe(true);
});

test('keeps a new file after the clock is set back', async () => {
  await runAndFlush(() => services.clock.setNow(LAST_WEEK));
  const path = addDocument(ORPHAN_PATH, LAST_WEEK);

  await leaveApp();

  expect(await services.files.exists(path)).toBe(true);
});

test('removes no trip file when the database cannot be read', async () => {
  const paths = [addDocument(canvas.thumbnailPath), addDocument(ORPHAN_PATH)];
  services.database.run(sql`ALTER TABLE canvases RENAME TO unreadable`);

  await leaveApp();

  expect([...services.files.entries.keys()]).toEqual(paths);
  expect(services.crashReporter.reports).toMatchObject([{ operation: 'cleanUpFiles' }]);
});

test('removes a stale export', async () => {
  const path = addFile(services.files.getCachePath('exports/Day 3.png'));

  await leaveApp();

  expect(await services.files.exists(path)).toBe(false);
});

test('keeps an export that another app may be reading', async () => {
  const path = addFile(services.files.getCachePath('exports/Day 3.png'), NOW);

  await leaveApp();

  expect(await services.files.exists(path)).toBe(true);
});

test('keeps the cache files of libraries', async () => {
  const path = addFile(services.files.getCachePath('image_manager_disk_cache/journal'));

  await leaveApp();

  expect(await services.files.exists(path)).toBe(true);
});
