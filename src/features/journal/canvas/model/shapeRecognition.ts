import { findMinimum } from './findMinimum';
import {
  addPoints,
  convertFromLocal,
  createFrame,
  getBounds,
  getCorners,
  getDistance,
  getDistanceToPolyline,
  getDistanceToSegment,
  getPolylineLength,
  ORIGIN,
  rotatePoint,
  scalePoint,
  snapAngle,
  subtractPoints,
  type Point,
} from './geometry';
import { resamplePoints } from './smoothing';

/** In page units. A smaller stroke may be a letter. */
const MIN_SHAPE_SIZE = 40;
const SAMPLE_COUNT = 72;

// Fractions of the stroke's length.
const MAX_LINE_DEVIATION = 0.04;
const MAX_LINE_EXCESS_LENGTH = 0.04;
const MAX_CLOSING_GAP = 0.06;
const MAX_OVERSHOOT = 0.15;
const MAX_PERIMETER_DIFFERENCE = 0.12;

// Fractions of the square root of the enclosed area.
const MAX_MEAN_ERROR = 0.028;
const MAX_ERROR = 0.1;

/** A shape within this many degrees of upright is made upright. */
const UPRIGHT_TOLERANCE = 5;

interface AreaMoments {
  area: number;
  center: Point;
  varianceX: number;
  varianceY: number;
  covariance: number;
}

/** Integrates over the inside of `polygon` with Green's theorem. */
function getAreaMoments(polygon: readonly Point[]): AreaMoments {
  'worklet';
  const sums = { area: 0, x: 0, y: 0, xx: 0, yy: 0, xy: 0 };
  polygon.forEach((start, index) => {
    const end = polygon[(index + 1) % polygon.length] ?? start;
    const cross = start.x * end.y - end.x * start.y;
    sums.area += cross / 2;
    sums.x += (cross * (start.x + end.x)) / 6;
    sums.y += (cross * (start.y + end.y)) / 6;
    sums.xx += (cross * (start.x ** 2 + start.x * end.x + end.x ** 2)) / 12;
    sums.yy += (cross * (start.y ** 2 + start.y * end.y + end.y ** 2)) / 12;
    sums.xy += (cross * (start.x * (2 * start.y + end.y) + end.x * (start.y + 2 * end.y))) / 24;
  });
  const center = { x: sums.x / sums.area, y: sums.y / sums.area };
  return {
    area: Math.abs(sums.area),
    center,
    varianceX: sums.xx / sums.area - center.x ** 2,
    varianceY: sums.yy / sums.area - center.y ** 2,
    covariance: sums.xy / sums.area - center.x * center.y,
  };
}

function closePolygon(vertices: readonly Point[]): Point[] {
  'worklet';
  return [...vertices, ...vertices.slice(0, 1)];
}

/** Along each of its axes, an ellipse's variance is a quarter of the squared radius. */
function fitEllipse(loop: readonly Point[]): Point[] {
  'worklet';
  const { center, varianceX, varianceY, covariance } = getAreaMoments(loop);
  const rotation = (Math.atan2(2 * covariance, varianceX - varianceY) * 90) / Math.PI;
  const aligned = getAreaMoments(loop.map(point => rotatePoint(point, -rotation)));
  const frame = createFrame(
    center,
    { width: 0, height: 0 },
    snapAngle(rotation, 90, UPRIGHT_TOLERANCE),
  );
  return Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / SAMPLE_COUNT;
    return convertFromLocal(frame, {
      x: 2 * Math.sqrt(aligned.varianceX) * Math.cos(angle),
      y: 2 * Math.sqrt(aligned.varianceY) * Math.sin(angle),
    });
  });
}

/** Along each of its sides, a rectangle's variance is a twelfth of the squared side. */
function fitRectangle(loop: readonly Point[]): Point[] {
  'worklet';
  const angles = Array.from({ length: 45 }, (_, index) => 2 * index);
  const rotation = findMinimum(angles, angle => {
    const { width, height } = getBounds(loop.map(point => rotatePoint(point, -angle)));
    return width * height;
  });
  const { varianceX, varianceY } = getAreaMoments(loop.map(point => rotatePoint(point, -rotation)));
  const size = { width: Math.sqrt(12 * varianceX), height: Math.sqrt(12 * varianceY) };
  return getCorners(
    createFrame(getAreaMoments(loop).center, size, snapAngle(rotation, 90, UPRIGHT_TOLERANCE)),
  );
}

/** Drawn corners are round, so the extreme points are moved outwards until the areas are equal. */
function fitTriangle(loop: readonly Point[]): Point[] {
  'worklet';
  const { area, center } = getAreaMoments(loop);
  const first = findMinimum(loop, point => -getDistance(point, center));
  const second = findMinimum(loop, point => -getDistance(point, first));
  const third = findMinimum(loop, point => -getDistanceToSegment(point, first, second));
  const inscribed = getAreaMoments([first, second, third]);
  const factor = Math.sqrt(area / inscribed.area);
  return [first, second, third].map(vertex =>
    addPoints(center, scalePoint(subtractPoints(vertex, inscribed.center), factor)),
  );
}

/** Returns the mean distance from `loop` to `outline`, or Infinity when they differ clearly. */
function getFitError(loop: readonly Point[], outline: readonly Point[]): number {
  'worklet';
  const size = Math.sqrt(getAreaMoments(loop).area);
  const errors = loop.map(point => getDistanceToPolyline(point, outline) / size);
  const perimeterRatio = getPolylineLength(closePolygon(loop)) / getPolylineLength(outline);
  const isSimilar =
    Math.max(...errors) <= MAX_ERROR && Math.abs(perimeterRatio - 1) <= MAX_PERIMETER_DIFFERENCE;
  return isSimilar ? errors.reduce((sum, error) => sum + error) / errors.length : Infinity;
}

function recognizeLine(samples: readonly Point[], length: number): Point[] | null {
  'worklet';
  const line = [...samples.slice(0, 1), ...samples.slice(-1)];
  const isStraight =
    getPolylineLength(line) >= length * (1 - MAX_LINE_EXCESS_LENGTH) &&
    samples.every(point => getDistanceToPolyline(point, line) <= length * MAX_LINE_DEVIATION);
  return isStraight ? line : null;
}

function recognizeClosedShape(samples: readonly Point[], length: number): Point[] | null {
  'worklet';
  const start = samples[0] ?? ORIGIN;
  const lastSamples = samples.slice(-Math.round(SAMPLE_COUNT * MAX_OVERSHOOT));
  const end = findMinimum(lastSamples, point => getDistance(point, start));
  if (getDistance(start, end) > length * MAX_CLOSING_GAP) {
    return null;
  }
  const loop = samples.slice(0, samples.indexOf(end) + 1);
  const fits = [fitEllipse(loop), fitRectangle(loop), fitTriangle(loop)]
    .map(closePolygon)
    .map(outline => ({ outline, error: getFitError(loop, outline) }));
  const bestFit = findMinimum(fits, fit => fit.error);
  return bestFit.error <= MAX_MEAN_ERROR ? bestFit.outline : null;
}

/** Returns the outline of the line, ellipse, rectangle or triangle that smoothed `points` trace. */
export function recognizeShape(points: readonly Point[]): Point[] | null {
  'worklet';
  const { width, height } = getBounds(points);
  if (Math.max(width, height) < MIN_SHAPE_SIZE) {
    return null;
  }
  const length = getPolylineLength(points);
  const samples = resamplePoints(points, length / SAMPLE_COUNT);
  return recognizeLine(samples, length) ?? recognizeClosedShape(samples, length);
}
