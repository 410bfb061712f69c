import fc from 'fast-check';
import { buildElement, PEN_STYLE, sampleLine } from '../../../../../../dev/fixtures/canvasElements';
import { buildMediaAsset } from '../../../../../../dev/fixtures/records';
import {
  createCallout,
  createImage,
  createLine,
  createLinedPanel,
  createStar,
  createStroke,
  createText,
} from '../createElements';
import { parseElement, serializeElement } from '../elements';
import { getDistanceToPolyline, ORIGIN } from '../geometry';
import { getLineVertices } from '../hitTesting';

const POINT = { x: 100, y: 50 };
const RECT = { ...POINT, width: 120, height: 80 };
const STROKE = buildElement(createStroke([ORIGIN, POINT], PEN_STYLE));

const coordinate = fc.double({ min: -100, max: 600, noNaN: true });
const strokePoints = fc.array(fc.record({ x: coordinate, y: coordinate }), {
  minLength: 1,
  maxLength: 40,
});

test.each([
  STROKE,
  createLine('rulerLine', ORIGIN, POINT, PEN_STYLE),
  createLine('arrow', ORIGIN, POINT, PEN_STYLE),
  createStar(POINT, 10, PEN_STYLE.color),
  createCallout(RECT, ORIGIN, 'Camp "two"', PEN_STYLE),
  createText(POINT, 'Łysina ⛺\nday 3', { color: PEN_STYLE.color, fontSize: 20 }),
  createImage(buildMediaAsset(), POINT, 100),
  createLinedPanel(RECT, 'Fog'),
])('a $kind is unchanged after conversion to a row and back', draft => {
  const element = buildElement(draft);

  expect(parseElement(serializeElement(element, 'canvas'))).toEqual(element);
});

test.each([
  ['an unknown kind', { kind: 'sticker' }],
  ['an enormous height', { height: 1e12 }],
  ['truncated JSON', { payload: '{"color":' }],
  ['a missing field', { payload: '{}' }],
  [
    'an incomplete path segment',
    { payload: JSON.stringify({ ...STROKE.payload, path: 'm0 0s1 2 3' }) },
  ],
])('a row with %s is unreadable', (_name, changes) => {
  expect(parseElement({ ...serializeElement(STROKE, 'canvas'), ...changes })).toBeNull();
});

test('every stroke that the pen can draw is readable', () => {
  fc.assert(
    fc.property(strokePoints, fc.integer({ min: 1, max: 7 }), (points, scale) => {
      const stroke = buildElement(createStroke(points, PEN_STYLE, scale));
      return parseElement(serializeElement(stroke, 'canvas')) !== null;
    }),
    { seed: 1 },
  );
});

test('a stored stroke is within half a point of what was drawn, at every zoom', () => {
  fc.assert(
    fc.property(strokePoints, fc.integer({ min: 1, max: 7 }), (points, scale) => {
      const vertices = getLineVertices(buildElement(createStroke(points, PEN_STYLE, scale)));
      return points.every(point => getDistanceToPolyline(point, vertices) * scale < 0.5);
    }),
    { seed: 1 },
  );
});

test('a straight stroke is stored as one segment', () => {
  expect(createStroke(sampleLine(ORIGIN, POINT, 60), PEN_STYLE).payload.path).toBe(
    'm-50 -25s100 50 100 50',
  );
});
