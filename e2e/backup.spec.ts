import { expect, type Page } from '@playwright/test';
import { getTableName } from 'drizzle-orm';
import { readFileSync } from 'node:fs';
import type { TestBackend } from '../dev/backend/testBackend';
import type { PreviewDriver } from '../dev/tooling/previewDriver';
import { groupMembers } from '../src/database/schema/groupMembers';
import { TRIP_TABLES } from '../src/database/tripTables';
import { test } from './support/backendTest';
import { signIn } from './support/signIn';

const EMAIL = 'maya@example.com';
const ARCHIVED_TABLE_NAMES = TRIP_TABLES.filter(table => table !== groupMembers).map(getTableName);

/** Returns every archived row, and the SHA-256 of each image that a row refers to. */
function readContent(page: Page) {
  return page.evaluate(async tableNames => {
    const { files, openDatabase } = window.preview.services;
    const rows = Object.fromEntries(
      tableNames.map(name => [
        name,
        openDatabase()
          .all<Record<string, string>>(`SELECT * FROM ${name} ORDER BY 1`)
          .map(({ thumbnail_path, thumbnail_revision, ...row }) => row),
      ]),
    );
    const paths = [...rows.media_assets, ...rows.canvases].flatMap(
      row => row.local_path ?? row.background_path ?? [],
    );
    const imageHashes = [];
    for (const path of paths) {
      const bytes = await files.readBytes(files.getDocumentPath(path));
      imageHashes.push(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)).join());
    }
    return { ...rows, imageHashes };
  }, ARCHIVED_TABLE_NAMES);
}

function loadSampleTripWithTrack(page: Page) {
  return page.evaluate(async () => {
    const { loadSampleTrip, loadSeed, services } = window.preview;
    await loadSampleTrip();
    const [{ id: tripId }] = services.openDatabase().all<{ id: string }>('SELECT id FROM trips');
    await loadSeed({
      tracks: [
        {
          tripId,
          name: 'Loop',
          points: [
            [46.75, -121.81, 841.5],
            [46.94, -121.86, null],
          ],
        },
      ],
    });
  });
}

async function resetApp(app: PreviewDriver, page: Page) {
  await page.evaluate(() => window.preview.disableStorage());
  await app.openApp();
}

/** Ends on the Cloud backup screen. */
async function backUpSampleTrip(app: PreviewDriver, page: Page, backend: TestBackend) {
  await backend.setEntitlement(EMAIL, 'plus');
  await app.openApp({ entitlement: 'plus' });
  await loadSampleTripWithTrack(page);
  await app.tapButton('Settings');
  await app.tapButton('Sign in');
  await signIn(app, page, backend, EMAIL);
  await app.tapButton('Cloud backup');
  await page.getByText('Everything is backed up').waitFor();
}

test('a cloud backup restores equal records and image bytes on a new phone', async ({
  app,
  page,
  backend,
}) => {
  await backUpSampleTrip(app, page, backend);
  const expectedContent = await readContent(page);
  await resetApp(app, page);

  await app.tapButton('Next');
  await app.tapButton('Sign in with email');
  await signIn(app, page, backend, EMAIL);
  await app.tapButton('Restore');
  await app.tapButton('Restore 1 trip');
  await page.getByRole('button', { name: /^Wonderland Trail,/ }).waitFor();
  await app.reloadApp();

  await expect(page.getByText('Day 3 of 9')).toBeVisible();
  expect(Object.values(expectedContent)).not.toContainEqual([]);
  expect(await readContent(page)).toEqual(expectedContent);
});

test('a trip file restores equal records and image bytes on a new phone', async ({ app, page }) => {
  await app.openApp({});
  await loadSampleTripWithTrack(page);
  const expectedContent = await readContent(page);
  await app.openTrip('Gear');
  await app.tapButton('Trip menu');
  await app.tapButton('Export trip');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.tapButton('Share trip file'),
  ]);
  const zip = readFileSync(await download.path());
  await resetApp(app, page);

  await app.tapButton('Next');
  await app.tapButton('Continue without account');
  await app.tapButton('Import a trip file');
  await app.pickFile('Choose file', download.suggestedFilename(), zip);
  await app.tapButton('Open trip');
  await app.reloadApp();

  expect(await readContent(page)).toEqual(expectedContent);
});

test('deleting a trip removes its files from the server', async ({ app, page, backend }) => {
  await backUpSampleTrip(app, page, backend);
  await app.reloadApp();
  await app.openTrip('Gear');

  await app.tapButton('Trip menu');
  await app.tapButton('Delete trip');
  await app.tapButton('Delete');

  await expect.poll(() => backend.countMediaFiles()).toBe(0);
});

test('deleting the account leaves no file on the server and every photo on the phone', async ({
  app,
  page,
  backend,
}) => {
  await backUpSampleTrip(app, page, backend);
  const { imageHashes } = await readContent(page);
  await app.tapButton('Back');

  await app.tapButton('Delete account');
  await app.tapButton('Delete');
  await page.getByRole('button', { name: 'Sign in', exact: true }).waitFor();

  expect(backend.countMediaFiles()).toBe(0);
  expect(await readContent(page)).toMatchObject({ imageHashes });
});
