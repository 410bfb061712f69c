import { PAGE_RECT } from '../geometry';
import { convertToPage, getFitViewport, getVisibleRect, pinchViewport } from '../viewport';

const SIZE = { width: 376, height: 556 };
const FIT_VIEWPORT = getFitViewport(SIZE);
const FOCUS = { x: 120, y: 200 };

function spreadFingers(factor: number) {
  const getFingers = (offset: number) => [-offset, offset].map(x => ({ ...FOCUS, x: FOCUS.x + x }));
  return pinchViewport(FIT_VIEWPORT, getFingers(10), getFingers(10 * factor), SIZE);
}

test('the whole page is visible at zoom 1', () => {
  expect(getVisibleRect(FIT_VIEWPORT, SIZE)).toEqual(PAGE_RECT);
});

test('a pinch keeps the page point between the fingers', () => {
  expect(convertToPage(spreadFingers(4), FOCUS)).toEqual(convertToPage(FIT_VIEWPORT, FOCUS));
});

test.each([
  [0.2, 1],
  [20, 6],
])('a pinch by %d gives zoom %d', (factor, expectedScale) => {
  expect(spreadFingers(factor).scale).toBe(expectedScale);
});

test('panning stops at the corner of the page', () => {
  const viewport = pinchViewport(spreadFingers(3), [FOCUS], [{ x: 5000, y: 5000 }], SIZE);

  expect(viewport.offset).toEqual(FIT_VIEWPORT.offset);
});
