import {
  addJitter,
  buildHandwriting,
  sampleCurve,
} from '../../../../../../dev/fixtures/canvasElements';
import { createRandom } from '../../../../../../dev/fixtures/createRandom';
import { parsePoints } from '../../../../../../dev/fixtures/parsePoints';
import { getBounds, rotatePoint, type Point } from '../geometry';
import { extendStroke, pauseStroke, startStroke } from '../liveStroke';
import { resamplePoints } from '../smoothing';

type Random = () => number;

const STROKE_COUNT = 100;
const SHAPE_NAMES: Record<number, string> = { 2: 'line', 4: 'triangle', 5: 'rectangle' };

function buildArc(degrees: number, getRadius = (_fraction: number) => 0.5) {
  return sampleCurve(90, fraction =>
    rotatePoint({ x: getRadius(fraction), y: 0 }, degrees * fraction),
  );
}

/** Traces `outline` as a finger does: at any size and angle, with a slow wobble and a fast tremor. */
function simulateStroke(outline: Point[], [minSize, maxSize]: number[], getRandom: Random) {
  const width = minSize + (maxSize - minSize) * getRandom();
  const height = width * (0.55 + 0.45 * getRandom());
  const [rotation, phase] = [360 * getRandom(), 7 * getRandom()];
  const points = resamplePoints(
    outline.map(({ x, y }) => rotatePoint({ x: x * width, y: y * height }, rotation)),
    3,
  );
  const perturbedPoints = points.map(({ x, y }, index) => ({
    x: x + 0.015 * width * Math.sin(phase + (9 * index) / points.length),
    y: y + 0.015 * width * Math.cos(phase + (13 * index) / points.length),
  }));
  return addJitter(perturbedPoints, 1, getRandom);
}

/** Starts anywhere on the closed `outline`, and stops a little before or after that point. */
function randomizeEndpoints(outline: Point[], getRandom: Random) {
  const points = resamplePoints(outline, 0.01);
  const startIndex = Math.floor(points.length * getRandom());
  const pointCount = Math.round(points.length * (0.97 + 0.1 * getRandom()));
  return Array.from(
    { length: pointCount },
    (_, index) => points[(startIndex + index) % points.length],
  );
}

function snapStroke([start, ...points]: Point[]) {
  const stroke = points.reduce(
    (previous, point) => extendStroke(previous, point, 1),
    startStroke(start),
  );
  return pauseStroke(stroke, 1, true).pause.shape;
}

function recognizeStrokes(buildStroke: (getRandom: Random) => Point[]) {
  const getRandom = createRandom(6);
  return Array.from({ length: STROKE_COUNT }, () => snapStroke(buildStroke(getRandom)))
    .filter(shape => shape !== null)
    .map(shape => SHAPE_NAMES[shape.length] ?? 'ellipse');
}

test('recognizes at least 95% of noisy lines', () => {
  const names = recognizeStrokes(getRandom =>
    simulateStroke(parsePoints('0,0 1,0'), [60, 300], getRandom),
  );

  expect(names.filter(name => name === 'line').length).toBeGreaterThanOrEqual(0.95 * STROKE_COUNT);
});

test.each([
  ['ellipse', buildArc(360)],
  ['rectangle', parsePoints('0,0 1,0 1,1 0,1 0,0')],
  ['triangle', parsePoints('0,1 0.4,0 1,1 0,1')],
])('recognizes at least 95%% of noisy %ss', (expectedName, outline) => {
  const names = recognizeStrokes(getRandom =>
    simulateStroke(randomizeEndpoints(outline, getRandom), [60, 260], getRandom),
  );

  expect(names.filter(name => name === expectedName).length).toBeGreaterThanOrEqual(
    0.95 * STROKE_COUNT,
  );
});

test.each([
  ['o', buildArc(360)],
  ['l', parsePoints('0,0 1,0')],
  ['delta', parsePoints('0,1 0.5,0 1,1 0,1')],
])('never converts a letter-sized %s', (_name, outline) => {
  expect(recognizeStrokes(getRandom => simulateStroke(outline, [8, 34], getRandom))).toEqual([]);
});

test('never converts a letter-sized scribble', () => {
  const names = recognizeStrokes(getRandom => {
    const outline = sampleCurve(6, () => ({ x: getRandom(), y: getRandom() }));
    return simulateStroke(outline, [8, 40], getRandom);
  });

  expect(names).toEqual([]);
});

test('never converts a cursive word', () => {
  expect(recognizeStrokes(buildHandwriting)).toEqual([]);
});

test.each([
  ['quarter arc', buildArc(90)],
  ['letter C', buildArc(300)],
  ['letter L', parsePoints('0,0 0,1 1,1')],
  ['letter U', parsePoints('0,0 0,1 1,1 1,0')],
  ['ridge line', parsePoints('0,1 0.25,0.6 0.4,0.8 0.6,0.4 1,1')],
  ['wave', sampleCurve(60, x => ({ x, y: 0.15 * Math.sin(12 * x) }))],
  ['spiral', buildArc(720, fraction => 0.1 + 0.4 * fraction)],
  ['figure eight', parsePoints('0,0 1,1 1,0 0,1 0,0')],
  ['flower', buildArc(360, fraction => 0.4 + 0.1 * Math.cos(10 * Math.PI * fraction))],
])('never converts a large %s', (_name, outline) => {
  expect(recognizeStrokes(getRandom => simulateStroke(outline, [60, 260], getRandom))).toEqual([]);
});

test('makes a slightly tilted rectangle upright', () => {
  const outline = parsePoints('0,0 200,0 200,100 0,100 0,0').map(point => rotatePoint(point, 3));

  const { width, height } = getBounds(snapStroke(resamplePoints(outline, 3))!);

  expect([width, height]).toEqual([expect.closeTo(200, -0.5), expect.closeTo(100, -0.5)]);
});
