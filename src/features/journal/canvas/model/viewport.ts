import { clamp } from '../../../../utils/clamp';
import {
  addPoints,
  clampToPage,
  getBounds,
  getCenter,
  ORIGIN,
  PAGE_RECT,
  scalePoint,
  subtractPoints,
  type Point,
  type Rect,
  type Size,
} from './geometry';

const MAX_ZOOM = 6;

// In points on screen.
const PAGE_MARGIN = 8;

/** Maps page units to points on screen: `screen = page × scale + offset`. */
export interface Viewport {
  scale: number;
  offset: Point;
}

export function convertToPage(viewport: Viewport, screenPoint: Point): Point {
  'worklet';
  return scalePoint(subtractPoints(screenPoint, viewport.offset), 1 / viewport.scale);
}

export function convertToScreen(viewport: Viewport, pagePoint: Point): Point {
  return addPoints(scalePoint(pagePoint, viewport.scale), viewport.offset);
}

/** Returns the scale of zoom 1, at which the whole page fits into `size`. */
export function getFitScale(size: Size): number {
  'worklet';
  return Math.min(
    (size.width - 2 * PAGE_MARGIN) / PAGE_RECT.width,
    (size.height - 2 * PAGE_MARGIN) / PAGE_RECT.height,
  );
}

/** Centers a page that fits, and keeps the edges of a larger one from moving into view. */
function clampOffset(offset: number, pageLength: number, viewLength: number): number {
  'worklet';
  const freeLength = viewLength - pageLength;
  return freeLength >= 2 * PAGE_MARGIN
    ? freeLength / 2
    : clamp(offset, freeLength - PAGE_MARGIN, PAGE_MARGIN);
}

/** Returns the allowed viewport that is closest to showing `pagePoint` at `screenPoint`. */
function createViewport(
  requestedScale: number,
  pagePoint: Point,
  screenPoint: Point,
  size: Size,
): Viewport {
  'worklet';
  const scale = clamp(requestedScale, getFitScale(size), getFitScale(size) * MAX_ZOOM);
  const { x, y } = subtractPoints(screenPoint, scalePoint(pagePoint, scale));
  return {
    scale,
    offset: {
      x: clampOffset(x, PAGE_RECT.width * scale, size.width),
      y: clampOffset(y, PAGE_RECT.height * scale, size.height),
    },
  };
}

export function getFitViewport(size: Size): Viewport {
  return createViewport(getFitScale(size), ORIGIN, ORIGIN, size);
}

/** Returns `viewport` after the fingers moved from `startPoints` to `points`. One finger only pans. */
export function pinchViewport(
  viewport: Viewport,
  startPoints: readonly Point[],
  points: readonly Point[],
  size: Size,
): Viewport {
  'worklet';
  const startBounds = getBounds(startPoints);
  const bounds = getBounds(points);
  const startSpan = Math.hypot(startBounds.width, startBounds.height);
  const factor = startSpan === 0 ? 1 : Math.hypot(bounds.width, bounds.height) / startSpan;
  return createViewport(
    viewport.scale * factor,
    convertToPage(viewport, getCenter(startBounds)),
    getCenter(bounds),
    size,
  );
}

export function getVisibleRect(viewport: Viewport, size: Size): Rect {
  const corners = [ORIGIN, { x: size.width, y: size.height }];
  return getBounds(corners.map(corner => clampToPage(convertToPage(viewport, corner))));
}
