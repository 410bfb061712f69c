import { buildElement, PEN_STYLE } from '../../../../../../dev/fixtures/canvasElements';
import {
  createCallout,
  createLine,
  createLinedPanel,
  createStar,
  createStroke,
} from '../createElements';
import { moveDrag, startDrag } from '../drag';
import type { CanvasElement } from '../elements';
import { addPoints, convertFromLocal, getCenter, getFramePoint, type Point } from '../geometry';
import { getEnclosingFrame, getSelectionGeometry, type HandleKind } from '../selection';
import { getDragTransform, reshapeElement } from '../selectionDrags';
import { transformElement } from '../transform';

const SCALE = 2;
const RECT = { x: 100, y: 200, width: 120, height: 80 };
const TILTED_PANEL = buildElement({ ...createLinedPanel(RECT), rotation: 30 });

function pressAt(element: CanvasElement, point: Point) {
  const selection = getSelectionGeometry([element], SCALE);
  return startDrag(
    { tool: 'select', style: { color: PEN_STYLE.color, size: 'small' }, selection },
    point,
    SCALE,
  );
}

function pressHandle(element: CanvasElement, kind: HandleKind) {
  return pressAt(
    element,
    getSelectionGeometry([element], SCALE)!.handles.find(handle => handle.kind === kind)!.point,
  );
}

function matchPoint({ x, y }: Point) {
  return { x: expect.closeTo(x), y: expect.closeTo(y) };
}

test('scaling a rotated element keeps its opposite corner fixed', () => {
  const drag = moveDrag(pressHandle(TILTED_PANEL, 'scale'), { x: 60, y: 90 });

  const panel = transformElement(TILTED_PANEL, getDragTransform(drag, TILTED_PANEL));

  expect(panel.width).toBeGreaterThan(RECT.width);
  expect(getFramePoint(panel, 1, 1)).toEqual(matchPoint(getFramePoint(TILTED_PANEL, 1, 1)));
});

test('dragging a corner past its opposite does not mirror the element', () => {
  const drag = moveDrag(pressHandle(TILTED_PANEL, 'scale'), { x: 350, y: 500 });

  expect(getDragTransform(drag, TILTED_PANEL).scale).toBeGreaterThan(0);
});

test('a rotation that ends almost upright becomes upright', () => {
  const drag = moveDrag(
    pressHandle(TILTED_PANEL, 'rotate'),
    addPoints(getCenter(RECT), { x: 1, y: -100 }),
  );

  expect(transformElement(TILTED_PANEL, getDragTransform(drag, TILTED_PANEL)).rotation).toBe(0);
});

test('a move cannot take the grabbed point off the page', () => {
  const drag = moveDrag(pressAt(TILTED_PANEL, getCenter(RECT)), { x: -500, y: 900 });

  expect(getCenter(transformElement(TILTED_PANEL, getDragTransform(drag, TILTED_PANEL)))).toEqual({
    x: 0,
    y: 540,
  });
});

test('the middle of a tiny element moves it', () => {
  const star = buildElement(createStar(getCenter(RECT), 3, PEN_STYLE.color));

  expect(pressAt(star, addPoints(getCenter(RECT), { x: 4, y: 4 })).kind).toBe('move');
});

test('the width handle follows the rotated axis', () => {
  const panel = { ...TILTED_PANEL, rotation: 90 };
  const press = pressHandle(panel, 'width');

  const resized = reshapeElement(panel, moveDrag(press, addPoints(press.start, { x: 0, y: 50 })));

  expect(resized).toMatchObject({ width: 170, height: 80 });
});

test('dragging the tip of an arrow keeps its start', () => {
  const arrow = buildElement(createLine('arrow', { x: 50, y: 50 }, { x: 150, y: 80 }, PEN_STYLE));

  const moved = reshapeElement(arrow, moveDrag(pressHandle(arrow, 'lineEnd'), { x: 20, y: 300 }));

  expect([-1, 1].map(side => getFramePoint(moved, side, 0))).toEqual(
    [
      { x: 50, y: 50 },
      { x: 20, y: 300 },
    ].map(matchPoint),
  );
});

test('the tail of a rotated callout follows the finger', () => {
  const callout = buildElement({
    ...createCallout(RECT, { x: 130, y: 330 }, '', PEN_STYLE),
    rotation: 40,
  });

  const moved = reshapeElement(
    callout,
    moveDrag(pressHandle(callout, 'tail'), { x: 300, y: 100 }),
  ) as typeof callout;

  expect(convertFromLocal(moved, moved.payload.tail)).toEqual(matchPoint({ x: 300, y: 100 }));
});

test('an enlarged dot can be scaled down', () => {
  const dot = buildElement(createStroke([getCenter(RECT)], { ...PEN_STYLE, strokeWidth: 80 }));
  const drag = moveDrag(pressHandle(dot, 'scale'), getCenter(RECT));

  expect(getDragTransform(drag, getEnclosingFrame([dot])).scale).toBeCloseTo(0.5, 1);
});
