import { getDistance, getPolylineLength, interpolatePoints, type Point } from './geometry';

/** With this many passes, wobbles shorter than about 10 samples are removed. */
const PASS_COUNT = 20;

/** Returns points at equal distances of about `spacing` along `points`, with both ends kept. */
export function resamplePoints(points: readonly Point[], spacing: number): Point[] {
  'worklet';
  const length = getPolylineLength(points);
  const segmentCount = Math.ceil(length / spacing);
  const step = length / segmentCount;
  const samples = points.slice(0, 1);
  let traveledLength = 0;

  points.forEach((point, index) => {
    const previous = points[index - 1] ?? point;
    const distance = getDistance(previous, point);
    while (samples.length < segmentCount && samples.length * step <= traveledLength + distance) {
      samples.push(
        interpolatePoints(previous, point, (samples.length * step - traveledLength) / distance),
      );
    }
    traveledLength += distance;
  });
  return length === 0 ? samples : [...samples, ...points.slice(-1)];
}

function cutCorners(points: readonly Point[]): Point[] {
  'worklet';
  return points.flatMap((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    return previous && next
      ? [interpolatePoints(point, previous, 0.25), interpolatePoints(point, next, 0.25)]
      : [point];
  });
}

/** Chaikin's algorithm: approximates the quadratic spline that has `points` as control points. */
export function sampleSpline(points: readonly Point[]): Point[] {
  'worklet';
  return cutCorners(cutCorners(points));
}

/** Moves each inner point by `weight` towards the midpoint of its neighbors. */
function applyLaplacian(points: readonly Point[], weight: number): Point[] {
  'worklet';
  return points.map((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    return previous && next
      ? interpolatePoints(point, interpolatePoints(previous, next, 0.5), weight)
      : point;
  });
}

/** Taubin smoothing: the negative step undoes the shrinking, so the loops of letters keep their size. */
export function smoothPoints(points: readonly Point[], spacing: number): Point[] {
  'worklet';
  let samples = resamplePoints(points, spacing);
  for (let passIndex = 0; passIndex < PASS_COUNT; passIndex += 1) {
    samples = applyLaplacian(applyLaplacian(samples, 0.5), -0.5);
  }
  return samples;
}
