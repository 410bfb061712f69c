import { clamp } from '../../../../utils/clamp';

// Gestures call these functions on the UI thread. A worklet captures the functions that it calls
// when it is created, so each is defined before its first use.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

/** A rectangle rotated clockwise about its center by `rotation` degrees. */
export type Frame = Rect & { rotation: number };

export const ORIGIN: Point = { x: 0, y: 0 };

/** Every length in the model is in these page units. */
export const PAGE_RECT: Rect = { x: 0, y: 0, width: 360, height: 540 };

export function roundToDigits(value: number, digitCount: number): number {
  'worklet';
  return Math.round(value * 10 ** digitCount) / 10 ** digitCount;
}

export function addPoints(first: Point, second: Point): Point {
  'worklet';
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractPoints(first: Point, second: Point): Point {
  'worklet';
  return { x: first.x - second.x, y: first.y - second.y };
}

export function scalePoint(point: Point, factor: number): Point {
  'worklet';
  return { x: point.x * factor, y: point.y * factor };
}

/** Rotates `point` clockwise about the origin. */
export function rotatePoint(point: Point, degrees: number): Point {
  'worklet';
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return { x: point.x * cosine - point.y * sine, y: point.x * sine + point.y * cosine };
}

export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  'worklet';
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** Returns the direction from `start` to `end` in degrees, clockwise from the x axis. */
export function getAngle(start: Point, end: Point): number {
  'worklet';
  return (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
}

/** Returns the nearest multiple of `step` when it is within `tolerance` of `degrees`. */
export function snapAngle(degrees: number, step: number, tolerance: number): number {
  'worklet';
  const snappedDegrees = Math.round(degrees / step) * step;
  return Math.abs(snappedDegrees - degrees) <= tolerance ? snappedDegrees : degrees;
}

export function clampToPage({ x, y }: Point): Point {
  'worklet';
  return { x: clamp(x, 0, PAGE_RECT.width), y: clamp(y, 0, PAGE_RECT.height) };
}

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  'worklet';
  const segment = subtractPoints(end, start);
  const squaredLength = segment.x ** 2 + segment.y ** 2;
  const projection = (point.x - start.x) * segment.x + (point.y - start.y) * segment.y;
  const fraction = squaredLength === 0 ? 0 : clamp(projection / squaredLength, 0, 1);
  return getDistance(point, interpolatePoints(start, end, fraction));
}

export function getDistanceToPolyline(point: Point, vertices: readonly Point[]): number {
  'worklet';
  return vertices.reduce(
    (distance, vertex, index) =>
      Math.min(distance, getDistanceToSegment(point, vertices[index - 1] ?? vertex, vertex)),
    Infinity,
  );
}

export function getPolylineLength(vertices: readonly Point[]): number {
  'worklet';
  return vertices.reduce(
    (length, vertex, index) => length + getDistance(vertices[index - 1] ?? vertex, vertex),
    0,
  );
}

/** `points` must not be empty. */
export function getBounds(points: readonly Point[]): Rect {
  'worklet';
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function getCenter(rect: Rect): Point {
  'worklet';
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function createFrame(center: Point, size: Size, rotation = 0): Frame {
  'worklet';
  const { width, height } = size;
  return { x: center.x - width / 2, y: center.y - height / 2, width, height, rotation };
}

/** Local coordinates have their origin at the frame's center and rotate with the frame. */
export function convertToLocal(frame: Frame, point: Point): Point {
  'worklet';
  return rotatePoint(subtractPoints(point, getCenter(frame)), -frame.rotation);
}

export function convertFromLocal(frame: Frame, localPoint: Point): Point {
  'worklet';
  return addPoints(getCenter(frame), rotatePoint(localPoint, frame.rotation));
}

/** `horizontal` and `vertical` run from -1 (left, top) to 1 (right, bottom). */
export function getFramePoint(frame: Frame, horizontal: number, vertical: number): Point {
  'worklet';
  return convertFromLocal(frame, {
    x: (horizontal * frame.width) / 2,
    y: (vertical * frame.height) / 2,
  });
}

/** Returns the corners clockwise from the top left. */
export function getCorners(frame: Frame): Point[] {
  'worklet';
  return [
    getFramePoint(frame, -1, -1),
    getFramePoint(frame, 1, -1),
    getFramePoint(frame, 1, 1),
    getFramePoint(frame, -1, 1),
  ];
}

/** Changes the size of `frame` and keeps its rotated top left corner fixed. */
export function resizeFrame(frame: Frame, size: Size): Frame {
  'worklet';
  const center = convertFromLocal(frame, {
    x: (size.width - frame.width) / 2,
    y: (size.height - frame.height) / 2,
  });
  return createFrame(center, size, frame.rotation);
}

export function isInsideFrame(frame: Frame, point: Point, margin = 0): boolean {
  'worklet';
  const { x, y } = convertToLocal(frame, point);
  return Math.abs(x) <= frame.width / 2 + margin && Math.abs(y) <= frame.height / 2 + margin;
}

export function getFrameBounds(frame: Frame): Rect {
  return frame.rotation === 0 ? frame : getBounds(getCorners(frame));
}

export function hasOverlap(first: Rect, second: Rect, margin = 0): boolean {
  return (
    first.x - margin <= second.x + second.width &&
    second.x - margin <= first.x + first.width &&
    first.y - margin <= second.y + second.height &&
    second.y - margin <= first.y + first.height
  );
}
