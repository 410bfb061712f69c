import { sampleCurve, sampleLine } from '../../../../../../dev/fixtures/canvasElements';
import { getDistance, ORIGIN, rotatePoint, type Point } from '../geometry';
import { extendStroke, getLiveStrokePoints, pauseStroke, startStroke } from '../liveStroke';
import { resamplePoints } from '../smoothing';

const LINE_END = { x: 100, y: 0 };

function drawStroke([start, ...points]: Point[]) {
  return points.reduce((stroke, point) => extendStroke(stroke, point, 1), startStroke(start));
}

test('a snapped shape survives the slide of a lifting finger', () => {
  const snappedStroke = pauseStroke(drawStroke(sampleLine(ORIGIN, LINE_END)), 1, true);

  const stroke = extendStroke(snappedStroke, { x: 103, y: 3 }, 1);

  expect(getLiveStrokePoints(stroke)).toEqual([ORIGIN, LINE_END]);
});

test('drawing on after a pause continues the stroke', () => {
  const snappedStroke = pauseStroke(drawStroke(sampleLine(ORIGIN, LINE_END)), 1, true);

  const points = getLiveStrokePoints(extendStroke(snappedStroke, { x: 100, y: 50 }, 1));

  expect([points[0], ...points.slice(-2)]).toEqual([ORIGIN, LINE_END, { x: 100, y: 50 }]);
});

test('a fast circle with 12 touch events is round', () => {
  const touches = sampleCurve(12, fraction => rotatePoint({ x: 100, y: 0 }, 360 * fraction));

  const points = resamplePoints(getLiveStrokePoints(drawStroke(touches)), 2).slice(20, -20);

  const radii = points.map(point => getDistance(point, ORIGIN));
  expect(Math.max(...radii) - Math.min(...radii)).toBeLessThan(0.5);
});

test('the jitter of a resting finger leaves the stroke unchanged', () => {
  const stroke = drawStroke(sampleLine(ORIGIN, LINE_END));

  expect(extendStroke(stroke, { x: 100.2, y: 0.2 }, 1)).toBe(stroke);
});
