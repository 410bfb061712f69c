import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';
import { buildElementRows } from '../dev/fixtures/canvasElements';
import { buildCanvas, buildTrip } from '../dev/fixtures/records';
import { createCanvasDriver } from '../dev/tooling/canvasDriver';
import { createLine } from '../src/features/journal/canvas/model/createElements';
import { PAGE_RECT, type Point } from '../src/features/journal/canvas/model/geometry';
import { canvasColors } from '../src/theme/tokens';
import { test } from './support/test';

const PALETTE = { ...canvasColors.inks, paper: canvasColors.paper };
/** The background is a JPEG. */
const CHANNEL_TOLERANCE = 5;

function getColorName(image: PNG, { x, y }: Point) {
  const scale = image.width / PAGE_RECT.width;
  const offset = 4 * (Math.round(y * scale) * image.width + Math.round(x * scale));
  return Object.entries(PALETTE).find(([, color]) =>
    Buffer.from(color.slice(1), 'hex').every(
      (value, index) => Math.abs(value - image.data[offset + index]) <= CHANNEL_TOLERANCE,
    ),
  )?.[0];
}

test('acceptance check 10: the export shows the Moments background and four stars', async ({
  app,
  page,
}) => {
  const source = buildCanvas();
  const sourceLine = createLine(
    'rulerLine',
    { x: 40, y: 450 },
    { x: 320, y: 450 },
    { color: PALETTE.green, strokeWidth: 7 },
  );
  await app.openApp({
    trips: [buildTrip()],
    canvases: [source],
    canvasElements: buildElementRows(source.id, [sourceLine]),
  });
  await app.openTrip('Journal');
  await app.tapButton('New Shapes');
  await page.getByRole('radio', { name: source.title }).tap();
  await page.getByRole('img', { name: 'Moments page background' }).waitFor();
  const canvas = await createCanvasDriver(page);

  await canvas.selectTool('Star');
  await canvas.tapAt({ x: 100, y: 200 });
  await canvas.selectTool('Select');
  await canvas.tapAt({ x: 100, y: 200 });
  await app.tapButton('Copy');
  await app.tapButton('Paste');
  await app.tapButton('Paste');
  await app.tapButton('Paste');
  await canvas.pinchAt({ x: 180, y: 420 }, 2);
  await app.tapButton('Page menu');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.tapButton('Export as image'),
  ]);

  const image = PNG.sync.read(await readFile(await download.path()));
  const diagonal = [0, 12, 24, 36, 48, 60, 72, 84, 96].map(offset =>
    getColorName(image, { x: 100 + offset, y: 200 + offset }),
  );
  expect([image.width, image.height]).toEqual([1440, 2160]);
  expect(getColorName(image, { x: 180, y: 450 })).toBe('green');
  expect(diagonal.join(' ')).toBe('rust paper rust paper rust paper rust paper paper');
});
