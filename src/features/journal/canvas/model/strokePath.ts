import {
  addPoints,
  getDistance,
  ORIGIN,
  rotatePoint,
  roundToDigits,
  scalePoint,
  subtractPoints,
  type Point,
} from './geometry';
import { formatVector } from './pathData';

// A stroke is stored as relative SVG path data, so that opening a page computes no curves:
// `m x y` leads from the frame's center to the first vertex, and `s` has four numbers per segment.

const NUMBER = '-?\\d{1,6}(?:\\.\\d{1,3})?';
const SEGMENT = `${NUMBER} ${NUMBER} ${NUMBER} ${NUMBER}`;
const VECTOR_PATTERN = /(-?[\d.]+) (-?[\d.]+)/g;

/** Android's path parser throws on malformed data, so stored paths must match this exactly. */
export const STROKE_PATH_PATTERN = new RegExp(`^m${NUMBER} ${NUMBER}s${SEGMENT}(?: ${SEGMENT})*$`);

// A segment of zero length gets no round caps on iOS.
const DOT_SEGMENT = '0 0 0.01 0';

/** Returns the tangent handle at `vertex`, short enough that a corner stays within `tolerance`. */
function getHandle(previous: Point, vertex: Point, next: Point, tolerance: number): Point {
  const incomingLength = getDistance(previous, vertex);
  const outgoingLength = getDistance(vertex, next);
  if (incomingLength === 0 || outgoingLength === 0) {
    return ORIGIN;
  }
  const incoming = scalePoint(subtractPoints(vertex, previous), 1 / incomingLength);
  const outgoing = scalePoint(subtractPoints(next, vertex), 1 / outgoingLength);
  const halfTurnSine = getDistance(incoming, outgoing) / 2;
  const length = Math.min(
    0.4 * Math.min(incomingLength, outgoingLength),
    (2 * tolerance) / halfTurnSine,
  );
  return scalePoint(addPoints(incoming, outgoing), length / 2);
}

/** Returns a smooth curve through `vertices`, with coordinates quantized to suit `tolerance`. */
export function encodeStrokePath(vertices: readonly Point[], tolerance: number): string {
  const digitCount = tolerance >= 0.2 ? 1 : 2;
  // Quantizing before subtracting keeps rounding errors from accumulating along the stroke.
  const [first = ORIGIN, ...rest] = vertices.map(({ x, y }) => ({
    x: roundToDigits(x, digitCount),
    y: roundToDigits(y, digitCount),
  }));
  const segments = rest.map((vertex, index) => {
    const previous = rest[index - 1] ?? first;
    const handle = getHandle(previous, vertex, rest[index + 1] ?? vertex, tolerance);
    const end = subtractPoints(vertex, previous);
    const control = subtractPoints(end, handle);
    return `${formatVector(control, digitCount)} ${formatVector(end, digitCount)}`;
  });
  const isDot = rest.every(vertex => getDistance(first, vertex) === 0);
  return `m${formatVector(first, digitCount)}s${isDot ? DOT_SEGMENT : segments.join(' ')}`;
}

/** Returns the vertices of `path`, relative to the frame's center. */
export function decodeStrokePath(path: string): Point[] {
  const vectors = Array.from(path.matchAll(VECTOR_PATTERN), ([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
  const vertices: Point[] = [];
  // The vectors at odd indices are control points.
  for (const offset of vectors.filter((_, index) => index % 2 === 0)) {
    vertices.push(addPoints(vertices.at(-1) ?? ORIGIN, offset));
  }
  return vertices;
}

export function transformStrokePath(path: string, scale: number, rotation: number): string {
  if (scale === 1 && rotation === 0) {
    return path;
  }
  return path.replace(VECTOR_PATTERN, (_, x: string, y: string) =>
    formatVector(rotatePoint({ x: Number(x) * scale, y: Number(y) * scale }, rotation), 3),
  );
}
