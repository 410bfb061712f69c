import { expect, type Locator, type Page } from '@playwright/test';
import ExifReader from 'exifreader';
import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';
import { addExifTags } from '../dev/fixtures/exifTags';
import { decodeJpeg, encodeJpeg } from '../dev/fixtures/jpegCodec';
import { buildTrip } from '../dev/fixtures/records';
import {
  buildPixels,
  buildQuadrantPixels,
  getPixel,
  listQuadrantColors,
} from '../dev/fixtures/testImages';
import type { PreviewDriver } from '../dev/tooling/previewDriver';
import type { Pixels } from '../src/services/imageProcessor';
import { test } from './support/test';

/** The test pattern after the quarter turn that EXIF orientation 6 asks for. */
const UPRIGHT_COLORS = ['blue', 'red', 'yellow', 'green'];

function decodePng(fileBytes: Buffer): Pixels {
  const { data, width, height } = PNG.sync.read(fileBytes);
  return { bytes: new Uint8ClampedArray(data), width, height, channelOrder: 'RGBA' };
}

async function readScreenColors(image: Locator) {
  return listQuadrantColors(decodePng(await image.screenshot()));
}

async function readSharedFile(page: Page, tapShare: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent('download'), tapShare()]);
  return readFile(await download.path());
}

async function openCamera(app: PreviewDriver, page: Page) {
  await app.openApp({ trips: [buildTrip()] });
  await app.openTrip('Journal');
  await page.getByRole('tab', { name: /^Photos/ }).tap();
  await app.tapButton('Take photo');
}

async function filterSidewaysPhoto(app: PreviewDriver, page: Page) {
  const photo = addExifTags(encodeJpeg(buildQuadrantPixels({ width: 4032, height: 3024 })), 6);
  await openCamera(app, page);
  await app.pickFile('Choose from library', 'sideways.jpg', photo);
  await page.getByRole('radio', { name: 'Vivid' }).tap();
}

async function saveAndReadPhoto(app: PreviewDriver, page: Page) {
  await app.tapButton('Save to trip');
  await app.tapButton('Photo');
  return readSharedFile(page, () => app.tapButton('Share'));
}

test('a captured photo is saved with the filter in its pixels', async ({ app, page }) => {
  await openCamera(app, page);
  await app.tapButton('Shutter');
  await page.getByRole('radio', { name: 'Mono' }).tap();

  const pixels = decodeJpeg(await saveAndReadPhoto(app, page));

  const [skyRed, skyGreen, skyBlue] = getPixel(pixels, pixels.width / 2, 10);
  expect([skyGreen, skyBlue]).toEqual([skyRed, skyRed]);
});

test('a sideways 12-megapixel photo is saved upright, 2,560 px long and without its GPS tag', async ({
  app,
  page,
}) => {
  await filterSidewaysPhoto(app, page);

  const savedBytes = await saveAndReadPhoto(app, page);

  const pixels = decodeJpeg(savedBytes);
  expect([pixels.width, pixels.height]).toEqual([1920, 2560]);
  expect(listQuadrantColors(pixels)).toEqual(UPRIGHT_COLORS);
  expect(ExifReader.load(savedBytes)).not.toHaveProperty('GPSLatitudeRef');
});

test('a sideways photo is upright in the preview, on the canvas and in the export', async ({
  app,
  page,
}) => {
  await filterSidewaysPhoto(app, page);
  const preview = page.getByRole('img', { name: 'Preview, filter Vivid' }).last();
  await expect(async () =>
    expect(await readScreenColors(preview)).toEqual(UPRIGHT_COLORS),
  ).toPass();

  await app.tapButton('Save to trip');
  await page.getByRole('tab', { name: /^Pages/ }).tap();
  await app.tapButton('New Moments');
  await app.tapButton('Photo');
  await page.getByRole('dialog').getByRole('button', { name: 'Photo', exact: true }).tap();
  const framedPhoto = page.getByRole('img', { name: 'Photo', exact: true });
  await expect.poll(() => readScreenColors(framedPhoto)).toEqual(UPRIGHT_COLORS);

  const photoBox = await framedPhoto.boundingBox();
  const pageBox = await page.getByTestId('canvas-page').boundingBox();
  await app.tapButton('Page menu');
  const exported = decodePng(await readSharedFile(page, () => app.tapButton('Export as image')));
  const scale = exported.width / pageBox.width;
  const exportedPhoto = buildPixels({ width: 100, height: 100 }, (xPercent, yPercent) =>
    getPixel(
      exported,
      (photoBox.x - pageBox.x + (photoBox.width * xPercent) / 100) * scale,
      (photoBox.y - pageBox.y + (photoBox.height * yPercent) / 100) * scale,
    ),
  );
  expect([exported.width, exported.height]).toEqual([1440, 2160]);
  expect(listQuadrantColors(exportedPhoto)).toEqual(UPRIGHT_COLORS);
});

test('swiping in the viewer shows the next image', async ({ app, page }) => {
  await app.openApp({});
  await page.evaluate(() => window.preview.loadSampleTrip());
  await app.openTrip('Journal');
  await page.getByRole('tab', { name: /^Photos/ }).tap();
  await app.tapButton('Photo, The clouds split');
  await expect(page.getByRole('img', { name: 'Photo, The clouds split' })).toBeInViewport();

  await app.dragFinger(
    [360, 330, 270, 200, 130, 60].map(x => ({ x, y: 360 })),
    200,
  );

  await expect(page.getByText('Above the fog')).toBeVisible();
});
