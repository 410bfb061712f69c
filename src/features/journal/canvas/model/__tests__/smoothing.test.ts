import { addJitter, sampleCurve, sampleLine } from '../../../../../../dev/fixtures/canvasElements';
import { createRandom } from '../../../../../../dev/fixtures/createRandom';
import { getBounds, getPolylineLength, ORIGIN, rotatePoint } from '../geometry';
import { resamplePoints, smoothPoints } from '../smoothing';

const SHAKY_LINE = addJitter(sampleLine(ORIGIN, { x: 200, y: 0 }, 100), 1.5, createRandom(1));

test('resamples at equal distances around a corner', () => {
  const samples = resamplePoints([ORIGIN, { x: 15, y: 0 }, { x: 15, y: 15 }], 10);

  expect(samples).toEqual([ORIGIN, { x: 10, y: 0 }, { x: 15, y: 5 }, { x: 15, y: 15 }]);
});

test('resamples repeated points to one point', () => {
  expect(resamplePoints([ORIGIN, ORIGIN], 3)).toEqual([ORIGIN]);
});

test('smoothing removes tremor', () => {
  expect(getPolylineLength(SHAKY_LINE)).toBeGreaterThan(230);
  expect(getPolylineLength(smoothPoints(SHAKY_LINE, 3))).toBeLessThan(204);
});

test('smoothing keeps both ends', () => {
  const points = smoothPoints(SHAKY_LINE, 3);

  expect([points[0], points.at(-1)]).toEqual([SHAKY_LINE[0], SHAKY_LINE.at(-1)]);
});

test('smoothing keeps the size of a small loop', () => {
  const loop = sampleCurve(40, fraction => rotatePoint({ x: 10, y: 0 }, 360 * fraction));

  expect(getBounds(smoothPoints(loop, 3)).height).toBeGreaterThan(18.5);
});
