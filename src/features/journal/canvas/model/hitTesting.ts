import { isInk, type CanvasElement } from './elements';
import {
  convertFromLocal,
  getBounds,
  getCenter,
  getDistanceToPolyline,
  getFrameBounds,
  getFramePoint,
  hasOverlap,
  isInsideFrame,
  scalePoint,
  type Point,
  type Rect,
} from './geometry';
import { resamplePoints } from './smoothing';
import { decodeStrokePath } from './strokePath';
import { getBrushWidth } from './styles';

type LineElement = CanvasElement<'stroke' | 'rulerLine' | 'arrow'>;

function isLine(element: CanvasElement): element is LineElement {
  return element.kind === 'stroke' || element.kind === 'rulerLine' || element.kind === 'arrow';
}

export function getLineVertices(line: LineElement): Point[] {
  if (line.kind !== 'stroke') {
    return [getFramePoint(line, -1, 0), getFramePoint(line, 1, 0)];
  }
  const { path, scale } = line.payload;
  return decodeStrokePath(path).map(vertex => convertFromLocal(line, scalePoint(vertex, scale)));
}

/** Compares bounds first, so that only nearby strokes are decoded. */
function isLineNear(
  line: LineElement,
  points: readonly Point[],
  bounds: Rect,
  tolerance: number,
): boolean {
  const brush = line.kind === 'stroke' ? line.payload.brush : 'pen';
  const maxDistance = tolerance + getBrushWidth(brush, line.payload.strokeWidth) / 2;
  if (!hasOverlap(getFrameBounds(line), bounds, maxDistance)) {
    return false;
  }
  const vertices = getLineVertices(line);
  return points.some(point => getDistanceToPolyline(point, vertices) <= maxDistance);
}

function findTopmostAt<Element extends CanvasElement>(
  elements: readonly Element[],
  point: Point,
  tolerance: number,
): Element | undefined {
  const bounds = getBounds([point]);
  const hits = elements.filter(element =>
    isLine(element)
      ? isLineNear(element, [point], bounds, tolerance)
      : isInsideFrame(element, point, tolerance),
  );
  return hits.at(-1);
}

/**
 * Returns the element that a finger at `point` means, among `elements` in z order. A direct hit
 * wins over one within `tolerance`, except that nearby ink wins over the photo or panel below it.
 */
export function findElementAt<Element extends CanvasElement>(
  elements: readonly Element[],
  point: Point,
  tolerance: number,
): Element | undefined {
  const ink = elements.filter(element => isInk(element));
  const views = elements.filter(element => !isInk(element));
  return (
    findTopmostAt(ink, point, 0) ??
    findTopmostAt(ink, point, tolerance) ??
    findTopmostAt(views, point, 0) ??
    findTopmostAt(views, point, tolerance)
  );
}

/** Returns the elements whose center is in `box`, and the lines that have a vertex in it. */
export function findElementsInBox(elements: readonly CanvasElement[], box: Rect): CanvasElement[] {
  const frame = { ...box, rotation: 0 };
  return elements.filter(
    element =>
      hasOverlap(getFrameBounds(element), box) &&
      (isInsideFrame(frame, getCenter(element)) ||
        (isLine(element) && getLineVertices(element).some(vertex => isInsideFrame(frame, vertex)))),
  );
}

/** Returns the strokes and ruler lines that an eraser touches as it moves from `start` to `end`. */
export function findErasedElements(
  elements: readonly CanvasElement[],
  start: Point,
  end: Point,
  radius: number,
): CanvasElement[] {
  const points = resamplePoints([start, end], radius);
  const bounds = getBounds(points);
  return elements.filter(
    element =>
      (element.kind === 'stroke' || element.kind === 'rulerLine') &&
      isLineNear(element, points, bounds, radius),
  );
}
