import { expect, type Locator, type Page } from '@playwright/test';
import { decode } from 'jpeg-js';
import { cpSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildLoopTrack, buildTrailWaypoints } from '../dev/fixtures/mapRecords';
import { buildTrip, buildWaypoint } from '../dev/fixtures/records';
import type { Seed } from '../dev/fixtures/seed';
import type { PreviewDriver, TouchPoint } from '../dev/tooling/previewDriver';
import { test } from './support/backendTest';

/** Where the pin of a single fitted point is drawn. */
const CENTERED_PIN = { x: 195, y: 230 };
const ROUTE_COLOR = [0x13, 0x44, 0xff];
const COLOR_TOLERANCE = 50;

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function openMap(app: PreviewDriver, page: Page, seed: Seed = {}) {
  await app.openApp({ trips: [buildTrip()], ...seed });
  await app.openTrip('Map');
  await page.getByTestId('rendered-map').waitFor();
}

/** Pins are drawn by WebGL, so this taps until the pin is there and its card opens. */
async function tapCenteredPin(page: Page) {
  await expect(async () => {
    await page.touchscreen.tap(CENTERED_PIN.x, CENTERED_PIN.y);
    await page.getByRole('button', { name: 'Close card' }).waitFor({ timeout: 2000 });
  }).toPass();
}

/** Holds a finger on `point` until the card of the dropped pin opens. */
async function dropPin(page: Page, point: TouchPoint) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
  await page.getByRole('heading', { name: 'Dropped pin' }).waitFor();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Returns a vertical path of `distance` pixels from the centre of `locator`. */
async function buildDragPath(locator: Locator, distance: number): Promise<TouchPoint[]> {
  const { x, y, width, height } = await locator.boundingBox();
  return Array.from({ length: 21 }, (_, step) => ({
    x: x + width / 2,
    y: y + height / 2 + (distance * step) / 20,
  }));
}

async function readSavedJpeg(page: Page) {
  const bytes = await page.evaluate(() => {
    const [, file] = [...window.preview.services.files.entries].find(([path]) =>
      path.includes('/media/'),
    );
    return [...file.bytes];
  });
  return decode(Buffer.from(bytes));
}

function countRoutePixels(rgbaBytes: Uint8Array): number {
  let pixelCount = 0;
  for (let offset = 0; offset < rgbaBytes.length; offset += 4) {
    if (
      ROUTE_COLOR.every(
        (value, channel) => Math.abs(rgbaBytes[offset + channel] - value) < COLOR_TOLERANCE,
      )
    ) {
      pixelCount += 1;
    }
  }
  return pixelCount;
}

test('acceptance check 4: a lake found on the server becomes the waypoint with order 1', async ({
  app,
  page,
}) => {
  await openMap(app, page);

  await page.getByLabel('Search places').fill('lake');
  await app.tapButton('Mystic Lake');
  await app.tapButton('Close card');
  await tapCenteredPin(page);
  await app.tapButton('Add waypoint');

  await expect(page.getByRole('button', { name: /^Waypoint 1, Mystic Lake/ })).toBeVisible();
});

test('acceptance check 5: offline, the bundled map shows its pins and "Map needs internet"', async ({
  app,
  page,
}) => {
  await openMap(app, page, { waypoints: [buildWaypoint()], device: { connectionType: 'offline' } });

  await tapCenteredPin(page);

  await expect(page.getByText('Map needs internet')).toBeVisible();
});

test('a waypoint named with markup is a pin like any other', async ({ app, page }) => {
  const name = 'Salt & Pepper </script>';
  await openMap(app, page, { waypoints: [buildWaypoint({ name })] });

  await tapCenteredPin(page);

  await expect(page.getByRole('heading', { name })).toBeVisible();
});

test('a long press drops a pin that becomes a waypoint', async ({ app, page }) => {
  await openMap(app, page, { waypoints: [buildWaypoint()] });

  await dropPin(page, { x: 100, y: 320 });
  await app.tapButton('Add waypoint');
  await page.getByLabel('Name', { exact: true }).fill('Camp');
  await app.tapButton('Add to route');

  await expect(
    page.getByRole('button', { name: /^Waypoint 2, Camp, .* straight-line$/ }),
  ).toBeVisible();
});

test('dragging a row by its handle reorders the waypoints', async ({ app, page }) => {
  await openMap(app, page, { waypoints: buildTrailWaypoints(4) });

  await app.dragFinger(await buildDragPath(page.getByLabel('Reorder Longmire'), 150), 300);

  await expect(page.getByRole('button', { name: /^Waypoint 3, Longmire/ })).toBeVisible();
});

test('the attribution follows the sheet down to its header', async ({ app, page }) => {
  await openMap(app, page, { waypoints: buildTrailWaypoints(4) });
  const attribution = page.frameLocator('iframe').getByText('© OpenStreetMap contributors');

  await app.dragFinger(await buildDragPath(page.getByRole('heading', { name: 'Longmire' }), 320));

  await expect.poll(async () => (await attribution.boundingBox()).y).toBeGreaterThan(650);
});

test('a saved snapshot shows the track', async ({ app, page }) => {
  await openMap(app, page, { tracks: [buildLoopTrack(buildTrailWaypoints(9))] });

  await app.tapButton('Snapshot region');
  await page.getByLabel('Caption').fill('The whole loop');
  await app.tapButton('Save to trip');
  await page.getByLabel('Caption').waitFor({ state: 'detached' });

  expect(countRoutePixels((await readSavedJpeg(page)).data)).toBeGreaterThan(300);
});

test.describe('with a tiles directory', () => {
  const tilesDirectory = path.join(tmpdir(), `ridgenote-tiles-${process.pid}`);
  test.use({ tilesDirectory });

  // The bundled vector archive has the Protomaps schema, so it can stand in for an extract.
  test.beforeAll(() =>
    cpSync('src/assets/basemap/world.pmtiles', path.join(tilesDirectory, 'park.pmtiles')),
  );
  test.afterAll(() => rmSync(tilesDirectory, { recursive: true }));

  test('the map reads detail tiles from the server in byte ranges', async ({ app, page }) => {
    const tileResponse = page.waitForResponse(/\/tiles\/park\.pmtiles$/);

    await openMap(app, page, { waypoints: buildTrailWaypoints(2) });

    expect((await tileResponse).status()).toBe(206);
    await expect(page.getByText('Map needs internet')).toBeHidden();
  });
});
