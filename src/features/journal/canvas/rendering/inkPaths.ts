import type { LineStyle } from '../model/createElements';
import { isInk, type Brush, type CanvasElement, type InkKind } from '../model/elements';
import { getCenter } from '../model/geometry';
import { formatPoint, getCalloutTail, getPolygonPath, getShapePath } from '../model/shapePaths';
import { transformStrokePath } from '../model/strokePath';
import { getBrushWidth } from '../model/styles';
import { getBackingColor } from './colors';

const ARROW_HALO_WIDTH = 3;

/** Props of an SVG `Path`. */
export interface InkStyle {
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeDasharray?: number[];
  fill: string;
  fillOpacity?: number;
}

interface InkPath {
  data: string;
  style: InkStyle;
  /** Consecutive paths with the same key look the same when they are drawn as one. */
  batchKey?: string;
}

/** One or more paths, keyed by the first element among them. */
type InkBatch = InkPath & { key: string };

export function getBrushStyle(brush: Brush, { color, strokeWidth }: LineStyle): InkStyle {
  const style = { stroke: color, strokeWidth: getBrushWidth(brush, strokeWidth), fill: 'none' };
  switch (brush) {
    case 'pen':
      return style;
    case 'highlighter':
      return { ...style, strokeOpacity: 0.4 };
    case 'dashed':
      return { ...style, strokeDasharray: [2 * strokeWidth, 3 * strokeWidth] };
    case 'filled':
      return { ...style, fill: color, fillOpacity: 0.2 };
  }
}

/** The outline rounds the star's points. */
export function getStarStyle(color: string): InkStyle {
  return { stroke: color, strokeWidth: 1.5, fill: color };
}

function renderInk(element: CanvasElement<InkKind>): InkPath[] {
  switch (element.kind) {
    case 'stroke': {
      const { path, scale, brush, color, strokeWidth } = element.payload;
      const data = `M${formatPoint(getCenter(element))}${transformStrokePath(path, scale, element.rotation)}`;
      const batchKey = brush === 'pen' ? `${color} ${strokeWidth}` : undefined;
      return [{ data, style: getBrushStyle(brush, element.payload), batchKey }];
    }
    case 'rulerLine':
      return [{ data: getShapePath(element), style: getBrushStyle('pen', element.payload) }];
    case 'arrow': {
      const { color, strokeWidth } = element.payload;
      const halo = { color: getBackingColor(color), strokeWidth: strokeWidth + ARROW_HALO_WIDTH };
      const data = getShapePath(element);
      return [halo, element.payload].map(line => ({ data, style: getBrushStyle('pen', line) }));
    }
    case 'star':
      return [{ data: getShapePath(element), style: getStarStyle(element.payload.color) }];
    case 'callout': {
      const { vertices } = getCalloutTail(element);
      const outline = { data: getShapePath(element), style: getBrushStyle('pen', element.payload) };
      const style = { fill: getBackingColor(element.payload.color) };
      return vertices.length > 0 ? [{ data: getPolygonPath(vertices), style }, outline] : [outline];
    }
  }
}

// Elements are immutable, so an edit renders only the elements that it adds to a chunk.
const pathCache = new WeakMap<CanvasElement, InkBatch[]>();

function getCachedPaths(element: CanvasElement<InkKind>): InkBatch[] {
  const paths =
    pathCache.get(element) ??
    renderInk(element).map((path, index) => ({ ...path, key: `${element.id}/${index}` }));
  pathCache.set(element, paths);
  return paths;
}

/** Returns the ink among `elements` as few paths as possible, since each becomes a native view. */
export function getInkPaths(elements: readonly CanvasElement[]): InkBatch[] {
  const batches: InkBatch[] = [];
  for (const path of elements.filter(isInk).flatMap(getCachedPaths)) {
    const lastBatch = batches.at(-1);
    if (path.batchKey !== undefined && lastBatch?.batchKey === path.batchKey) {
      lastBatch.data += path.data;
    } else {
      batches.push({ ...path });
    }
  }
  return batches;
}
