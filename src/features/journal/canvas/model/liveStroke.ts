import { getDistance, interpolatePoints, ORIGIN, type Point } from './geometry';
import { formatPoint, getDotsPath, getPolylinePath } from './pathData';
import { recognizeShape } from './shapeRecognition';
import { sampleSpline, smoothPoints } from './smoothing';

// In points on screen, so that drawing feels the same at every zoom.
const SMOOTHING_SPACING = 3;
/** A resting finger keeps reporting smaller moves, each of which would redraw the live layer. */
const MIN_MOVE_DISTANCE = 0.5;
/** A finger slides a little as it lifts, which must not change a smoothed or snapped stroke. */
const RESUME_DISTANCE = 7;

/** The stroke under the finger, in page units. */
export interface LiveStroke {
  /** Every position of the finger. Each pause smooths these, so smoothing does not accumulate. */
  inputPoints: readonly Point[];
  /** The result of the latest pause, which replaces the first `inputCount` input points. */
  pause: { inputCount: number; smoothedPoints: readonly Point[]; shape: readonly Point[] | null };
  /** A quadratic spline as SVG path data, extended by each move instead of being built again. */
  path: string;
}

export function startStroke(point: Point): LiveStroke {
  'worklet';
  const pause = { inputCount: 0, smoothedPoints: [], shape: null };
  return { inputPoints: [point], pause, path: getDotsPath([point]) };
}

function isPaused(stroke: LiveStroke): boolean {
  'worklet';
  return stroke.pause.inputCount === stroke.inputPoints.length;
}

export function extendStroke(stroke: LiveStroke, point: Point, scale: number): LiveStroke {
  'worklet';
  const previous = stroke.inputPoints.at(-1) ?? point;
  const minDistance = isPaused(stroke) ? RESUME_DISTANCE : MIN_MOVE_DISTANCE;
  if (getDistance(previous, point) * scale < minDistance) {
    return stroke;
  }
  const midpoint = interpolatePoints(previous, point, 0.5);
  return {
    inputPoints: stroke.inputPoints.concat(point),
    pause: stroke.pause,
    path: `${stroke.path}Q${formatPoint(previous)} ${formatPoint(midpoint)}`,
  };
}

/** Smooths `stroke`. A recognized shape replaces it only until the finger moves on. */
export function pauseStroke(
  stroke: LiveStroke,
  scale: number,
  isSnappingEnabled: boolean,
): LiveStroke {
  'worklet';
  const { inputPoints } = stroke;
  if (inputPoints.length === 1) {
    return stroke;
  }
  const smoothedPoints = smoothPoints(sampleSpline(inputPoints), SMOOTHING_SPACING / scale);
  const shape = isSnappingEnabled ? recognizeShape(smoothedPoints) : null;
  const pause = { inputCount: inputPoints.length, smoothedPoints, shape };
  return { inputPoints, pause, path: getPolylinePath(smoothedPoints) };
}

export function getLiveStrokePath(stroke: LiveStroke): string {
  'worklet';
  if (isPaused(stroke) && stroke.pause.shape) {
    return getPolylinePath(stroke.pause.shape);
  }
  return `${stroke.path}L${formatPoint(stroke.inputPoints.at(-1) ?? ORIGIN)}`;
}

export function getLiveStrokePoints(stroke: LiveStroke): readonly Point[] {
  const { inputCount, smoothedPoints, shape } = stroke.pause;
  return isPaused(stroke) && shape
    ? shape
    : [...smoothedPoints, ...sampleSpline(stroke.inputPoints.slice(inputCount))];
}
