import { roundToDigits, type Point } from './geometry';

export function formatVector({ x, y }: Point, digitCount: number): string {
  'worklet';
  return `${roundToDigits(x, digitCount)} ${roundToDigits(y, digitCount)}`;
}

export function formatPoint(point: Point): string {
  'worklet';
  return formatVector(point, 2);
}

export function getPolylinePath(points: readonly Point[]): string {
  'worklet';
  return `M${points.map(formatPoint).join('L')}`;
}

export function getPolygonPath(points: readonly Point[]): string {
  'worklet';
  return `${getPolylinePath(points)}Z`;
}

/** Draws a dot at each of `points` when it is stroked with round caps. */
export function getDotsPath(points: readonly Point[]): string {
  'worklet';
  return points.map(point => `M${formatPoint(point)}h0.01`).join('');
}
