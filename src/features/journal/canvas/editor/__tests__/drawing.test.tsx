import { screen } from '@testing-library/react-native';
import { addJitter, PEN_STYLE, sampleLine } from '../../../../../../dev/fixtures/canvasElements';
import { createRandom } from '../../../../../../dev/fixtures/createRandom';
import { buildMediaAsset } from '../../../../../../dev/fixtures/records';
import {
  dragBetween,
  drawAlong,
  fireTouches,
  pressAlong,
  queryPageByTestId,
  readSavedElements,
  renderEditor,
  runPageAction,
  runTouches,
  selectOption,
  tapAt,
} from '../../../../../../dev/testing/canvasEditor';
import type { TestServices } from '../../../../../../dev/testing/createTestServices';
import { pressButton, pressControl } from '../../../../../../dev/testing/renderApp';
import { canvasColors } from '../../../../../theme/tokens';
import { createImage, createLine, createStroke } from '../../model/createElements';
import type { CanvasElement } from '../../model/elements';
import { getPolylineLength } from '../../model/geometry';
import { getLineVertices } from '../../model/hitTesting';

const START = { x: 50, y: 100 };
const END = { x: 250, y: 100 };
const SHAKY_LINE = addJitter(sampleLine(START, END, 50), 3, createRandom(1));
const MAX_SMOOTH_LENGTH = 206;

function readStrokeLength(services: TestServices) {
  const [stroke] = readSavedElements(services) as CanvasElement<'stroke'>[];
  return getPolylineLength(getLineVertices(stroke));
}

function zoomInTwice(secondFingerDelayMs = 0) {
  return runTouches(() => {
    pressAlong([
      { x: 150, y: 270 },
      { x: 160, y: 270 },
    ]);
    jest.advanceTimersByTime(secondFingerDelayMs);
    fireTouches('Down', { x: 160, y: 270 }, { x: 200, y: 270 });
    fireTouches('Move', { x: 140, y: 270 }, { x: 220, y: 270 });
    fireTouches('Up', { x: 140, y: 270 }, { x: 220, y: 270 });
  });
}

test('the pen draws in the chosen ink and width', async () => {
  const services = await renderEditor();
  await selectOption('Ink: rust');
  await selectOption('Size: large');

  await dragBetween(START, END);

  expect(readSavedElements(services)).toMatchObject([
    { ...START, width: 200, payload: { color: canvasColors.inks.rust, strokeWidth: 7 } },
  ]);
});

test('a tap with the pen draws a dot', async () => {
  const services = await renderEditor();

  await tapAt(START);

  expect(readSavedElements(services)).toMatchObject([{ kind: 'stroke', ...START, width: 0 }]);
});

test('the highlighter draws wide, translucent ink', async () => {
  await renderEditor();
  await selectOption('Pen');
  await selectOption('Highlighter');

  await dragBetween(START, END);

  expect(queryPageByTestId('ink')[0].props).toMatchObject({ strokeOpacity: 0.4, strokeWidth: 14 });
});

test('tapping the selected swatch offers every ink', async () => {
  await renderEditor();
  await selectOption('Ink: graphite');

  await selectOption('Ink: peach');

  expect(screen.getByRole('radio', { name: 'Ink: peach' })).toBeChecked();
});

test('a pause of over 300 ms smooths the stroke, despite jitter', async () => {
  const services = await renderEditor();

  await runTouches(() => {
    pressAlong([...SHAKY_LINE.slice(0, -3), END]);
    jest.advanceTimersByTime(200);
    fireTouches('Move', { x: END.x + 2, y: END.y });
    jest.advanceTimersByTime(101);
    fireTouches('Up', END);
  });

  expect(readStrokeLength(services)).toBeLessThan(MAX_SMOOTH_LENGTH);
});

test('a pause of under 300 ms leaves the stroke as drawn', async () => {
  const services = await renderEditor();

  await drawAlong(SHAKY_LINE, 299);

  expect(readStrokeLength(services)).toBeGreaterThan(MAX_SMOOTH_LENGTH);
});

test('a second finger 30 ms after the first zooms, with no stroke and no undo entry', async () => {
  const services = await renderEditor();

  await zoomInTwice(30);

  expect(screen.getByText('200%')).toBeVisible();
  expect(readSavedElements(services)).toEqual([]);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test.each([
  ['a palm lands', () => fireTouches('Down', END, { x: 300, y: 400 })],
  ['the system cancels the touch', () => fireTouches('Cancelled', END)],
])('a stroke in progress is kept when %s', async (_name, interruptStroke) => {
  const services = await renderEditor();

  await runTouches(() => {
    pressAlong([START, END]);
    jest.advanceTimersByTime(1000);
    interruptStroke();
  });

  expect(readSavedElements(services)).toHaveLength(1);
});

test('a stroke drawn while zoomed in is stored in page units', async () => {
  const services = await renderEditor();
  await zoomInTwice();

  await dragBetween({ x: 180, y: 270 }, { x: 280, y: 270 });

  expect(readSavedElements(services)).toMatchObject([{ x: 180, y: 270, width: 50 }]);
});

test('the ruler snaps to 15 degrees', async () => {
  const services = await renderEditor();
  await selectOption('Ruler');

  await dragBetween(START, { x: 250, y: 165 });

  expect(readSavedElements(services)).toMatchObject([
    { kind: 'rulerLine', rotation: expect.closeTo(15) },
  ]);
});

describe('the eraser', () => {
  const drafts = [
    createImage(buildMediaAsset(), { x: 150, y: 120 }, 200),
    createStroke([START, END], PEN_STYLE),
    createLine('rulerLine', { x: 50, y: 150 }, { x: 250, y: 150 }, PEN_STYLE),
  ];

  async function eraseAcrossPage() {
    await selectOption('Eraser');
    await dragBetween({ x: 150, y: 20 }, { x: 150, y: 300 });
  }

  test('removes strokes and ruler lines, but not the photo below them', async () => {
    const services = await renderEditor(drafts);

    await eraseAcrossPage();

    expect(readSavedElements(services)).toMatchObject([{ kind: 'image' }]);
  });

  test('is undone in one step', async () => {
    const services = await renderEditor(drafts);
    await eraseAcrossPage();

    await pressButton('Undo');

    expect(readSavedElements(services)).toMatchObject(drafts);
  });
});

test('Dots turns the dot grid on', async () => {
  await renderEditor([], { canvas: { dotGrid: false } });

  await pressControl('switch', 'Dots');

  expect(queryPageByTestId('dot-grid')).toHaveLength(1);
});

test('a screen reader draws a ruler line without a drag', async () => {
  const services = await renderEditor();
  await selectOption('Ruler');

  await runPageAction('Use the tool in the middle');

  expect(readSavedElements(services)).toMatchObject([{ kind: 'rulerLine' }]);
});
