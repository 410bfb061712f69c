import { expect, type Page } from '@playwright/test';
import { sampleCurve } from '../dev/fixtures/canvasElements';
import { buildTrip } from '../dev/fixtures/records';
import { createCanvasDriver } from '../dev/tooling/canvasDriver';
import type { PreviewDriver } from '../dev/tooling/previewDriver';
import { test } from './support/test';

const WAVE = sampleCurve(30, fraction => ({
  x: 220 + 110 * fraction,
  y: 490 + 12 * Math.sin(12 * fraction),
}));

async function openNewPage(app: PreviewDriver, page: Page) {
  await app.openApp({ trips: [buildTrip()], entitlement: 'basic', device: { camera: 'granted' } });
  await app.openTrip('Journal');
  await app.tapButton('New Moments');
  return createCanvasDriver(page);
}

async function enterText(app: PreviewDriver, page: Page, text: string) {
  await page.getByRole('textbox').fill(text);
  await app.tapButton('Done');
}

/** Returns the content and the position of each photo, panel, text and path on the page. */
function readPageItems(page: Page) {
  return page
    .getByTestId('canvas-page')
    .locator('[role="img"], [data-testid="ink"], [data-testid="dot-grid"]')
    .evaluateAll(items =>
      items.map(item => ({
        attributes: ['aria-label', 'd', 'stroke'].map(name => item.getAttribute(name)),
        bounds: item.getBoundingClientRect().toJSON(),
      })),
    );
}

test('a collage built by touch is unchanged after a reload', async ({ app, page }) => {
  const canvas = await openNewPage(app, page);
  await page.getByRole('switch', { name: 'Dots' }).tap();
  await app.tapButton('Photo');
  await app.tapButton('Take photo');
  await app.tapButton('Shutter');
  await app.tapButton('Save to trip');
  await page.getByRole('dialog').getByRole('button', { name: 'Photo', exact: true }).tap();
  await canvas.dragBetween({ x: 100, y: 150 }, { x: 140, y: 170 });
  await app.tapButton('Edit caption');
  await enterText(app, page, '17 km today');
  await app.tapButton('Lines');
  await app.tapButton('Edit text');
  await enterText(app, page, 'Left Golden Lakes in fog.\nThen the clouds split.');
  await canvas.selectTool('Text');
  await canvas.tapAt({ x: 30, y: 35 });
  await enterText(app, page, 'To Mowich Lake');
  await canvas.selectTool('Ruler');
  await canvas.dragBetween({ x: 30, y: 60 }, { x: 200, y: 64 });
  await canvas.selectTool('Pen');
  await canvas.drawAlong(WAVE);
  await canvas.selectTool('Select');
  await expect(page.getByTestId('canvas-page').getByTestId('ink')).toHaveCount(2);
  const expectedItems = await readPageItems(page);

  await app.reloadApp();
  await app.openTrip('Journal');
  await app.tapButton(/, Moments$/);

  await expect(page.getByRole('img', { name: 'Photo: 17 km today' })).toBeVisible();
  await expect.poll(() => readPageItems(page)).toEqual(expectedItems);
});

test('a stroke drawn while zoomed in lands under the finger', async ({ app, page }) => {
  const canvas = await openNewPage(app, page);
  await canvas.pinchAt({ x: 180, y: 270 }, 3);

  await canvas.dragBetween({ x: 180, y: 270 }, { x: 288, y: 270 });
  await app.tapButton('Zoom 300%, show the whole page');

  const bounds = await page
    .getByTestId('canvas-page')
    .getByTestId('ink')
    .evaluate((path: SVGPathElement) => {
      const { x, y, width } = path.getBBox();
      return [x, y, width].map(Math.round);
    });
  expect(bounds).toEqual([180, 270, 36]);
});

test('the ruler shows its snapped angle while the finger is down', async ({ app, page }) => {
  const canvas = await openNewPage(app, page);
  await canvas.selectTool('Ruler');

  await canvas.pressAlong([
    { x: 100, y: 300 },
    { x: 150, y: 275 },
    { x: 200, y: 248 },
  ]);

  await expect(page.getByTestId('ruler-angle')).toHaveValue('30°');
});
