import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { addJitter, PEN_STYLE, sampleLine } from '../../../../../../dev/fixtures/canvasElements';
import { createRandom } from '../../../../../../dev/fixtures/createRandom';
import { buildMediaAsset, buildTrip } from '../../../../../../dev/fixtures/records';
import {
  buildCapturedCanvas,
  dragBetween,
  drawAlong,
  openCanvas,
  readSavedElements,
  renderEditor,
  selectOption,
  tapAt,
} from '../../../../../../dev/testing/canvasEditor';
import {
  enterText,
  openTrip,
  pressButton,
  restartApp,
} from '../../../../../../dev/testing/renderApp';
import { canvasColors } from '../../../../../theme/tokens';
import { createCallout, createImage, createStar } from '../../model/createElements';
import type { CanvasElement } from '../../model/elements';
import { getLineVertices } from '../../model/hitTesting';

const { inks } = canvasColors;
const SHAPES_PAGE = { canvas: { type: 'shapes', backgroundType: 'nightSky' } } as const;
const POINT = { x: 100, y: 200 };
const STARS = [100, 150, 300].map(x => createStar({ x, y: 200 }, 10, inks.yellow));

async function selectFirstTwoStars() {
  await dragBetween({ x: 50, y: 150 }, { x: 200, y: 250 });
}

test('a new Shapes page opens with the background picker', async () => {
  await renderEditor([], { canvas: { ...SHAPES_PAGE.canvas, revision: 0 } });

  expect(screen.getByRole('radio', { name: 'Night sky' })).toBeChecked();
});

test.each([
  ['nightSky', inks.white],
  ['none', inks.rust],
] as const)('the default arrow on the background %s is %s', async (backgroundType, color) => {
  const services = await renderEditor([], { canvas: { type: 'shapes', backgroundType } });
  await selectOption('Arrow');

  await dragBetween(POINT, { x: 200, y: 200 });

  expect(readSavedElements(services)).toMatchObject([{ kind: 'arrow', payload: { color } }]);
});

test('dragging with the star tool sizes the star', async () => {
  const services = await renderEditor([], SHAPES_PAGE);
  await selectOption('Star');

  await dragBetween(POINT, { x: 130, y: 200 });

  expect(readSavedElements(services)).toMatchObject([createStar(POINT, 30, inks.yellow)]);
});

test('a new callout asks for its text', async () => {
  await renderEditor([], SHAPES_PAGE);
  await selectOption('Callout');

  await tapAt(POINT);
  await enterText('Text', 'North is this way');
  await pressButton('Done');

  expect(screen.getByRole('img', { name: 'Callout: North is this way' })).toBeVisible();
});

test('a callout is drawn above a photo that was added later', async () => {
  const photo = buildMediaAsset();
  const callout = createCallout({ ...POINT, width: 120, height: 60 }, POINT, 'Camp', PEN_STYLE);

  await renderEditor([callout, createImage(photo, POINT, 200)], {
    ...SHAPES_PAGE,
    mediaAssets: [photo],
  });

  const views = within(screen.getByTestId('canvas-page')).getAllByRole('img');
  expect(views.map(view => view.props['aria-label'])).toEqual(['Photo', 'Callout: Camp']);
});

test('pausing the smoothing pen snaps a shaky stroke to a line', async () => {
  const services = await renderEditor([], SHAPES_PAGE);
  await selectOption('Smooth');

  await drawAlong(addJitter(sampleLine(POINT, { x: 300, y: 260 }, 60), 2, createRandom(1)), 301);

  const [stroke] = readSavedElements(services) as CanvasElement<'stroke'>[];
  expect(getLineVertices(stroke)).toHaveLength(2);
});

test('Delete removes the elements inside a dragged box', async () => {
  const services = await renderEditor(STARS, SHAPES_PAGE);
  await selectFirstTwoStars();

  await pressButton('Delete');

  expect(readSavedElements(services)).toMatchObject([STARS[2]]);
});

test('tapping a selected element removes it from the selection', async () => {
  const services = await renderEditor(STARS, SHAPES_PAGE);
  await selectFirstTwoStars();

  await tapAt(POINT);
  await pressButton('Delete');

  expect(readSavedElements(services)).toMatchObject([STARS[0], STARS[2]]);
});

test('each paste is offset from the last', async () => {
  const services = await renderEditor([STARS[0]], SHAPES_PAGE);
  await tapAt(POINT);
  await pressButton('Copy');

  await pressButton('Paste');
  await pressButton('Paste');

  expect(readSavedElements(services).map(star => star.x)).toEqual([90, 114, 138]);
});

test('the clipboard pastes into another canvas', async () => {
  const target = buildCapturedCanvas({ title: 'Creek crossings' });
  const services = await renderEditor(STARS, { ...SHAPES_PAGE, canvases: [target] });
  await selectFirstTwoStars();
  await pressButton('Copy');
  await pressButton('Back');
  await openCanvas(target.title);

  await pressButton('Page menu');
  await pressButton('Paste');

  expect(readSavedElements(services, target.id)).toMatchObject([
    { kind: 'star' },
    { kind: 'star' },
  ]);
});

async function pasteStarAndPhotoIntoOtherTrip() {
  const otherTrip = buildTrip({ id: 'other-trip', name: 'Timberline' });
  const target = buildCapturedCanvas({ tripId: otherTrip.id });
  const services = await renderEditor([STARS[0], createImage(buildMediaAsset(), POINT, 60)], {
    ...SHAPES_PAGE,
    entitlement: 'basic',
    trips: [buildTrip(), otherTrip],
    canvases: [target],
  });
  await pressButton('Page menu');
  await pressButton('Select all');
  await pressButton('Copy');
  await restartApp(services);
  await openTrip('Journal', otherTrip.name);
  await openCanvas();

  await pressButton('Page menu');
  await pressButton('Paste');
  return readSavedElements(services, target.id);
}

test('a photo is left out of a paste into another trip', async () => {
  const pastedElements = await pasteStarAndPhotoIntoOtherTrip();

  expect(pastedElements).toMatchObject([{ kind: 'star' }]);
});

test('a paste that leaves out a photo announces it', async () => {
  await pasteStarAndPhotoIntoOtherTrip();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Photos from another trip can’t be pasted here.',
  );
});
