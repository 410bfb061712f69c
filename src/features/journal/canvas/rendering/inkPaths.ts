import type { LineStyle } from '../model/createElements';
import { isInk, type Brush, type CanvasElement, type InkKind } from '../model/elements';
import { getCenter } from '../model/geometry';
import { formatPoint, getPolygonPath } from '../model/pathData';
import { getCalloutTail, getShapePath } from '../model/shapePaths';
import { transformStrokePath } from '../model/strokePath';
import { getBrushWidth } from '../model/styles';
import { getBackingColor } from './colors';

const ARROW_HALO_WIDTH = 3;
/** In page units: the width that is on screen at the largest zoom. */
const BATCH_CELL_SIZE = 60;

/** Props of an SVG `Path`. */
export interface InkStyle {
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeDasharray?: number[];
  fill: string;
  fillOpacity?: number;
}

export interface InkPath {
  /** Unique on a page. */
  key: string;
  data: string;
  style: InkStyle;
  /** Consecutive paths with the same `batchKey` look the same in any order, and when joined. */
  batchKey?: string;
  /** The grid cell that holds the element's center. */
  cellKey: string;
}

export const ROUND_ENDS = { strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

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

function renderInk(element: CanvasElement<InkKind>): Omit<InkPath, 'key' | 'cellKey'>[] {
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

function getCellKey(element: CanvasElement): string {
  const { x, y } = getCenter(element);
  return `${Math.floor(x / BATCH_CELL_SIZE)} ${Math.floor(y / BATCH_CELL_SIZE)}`;
}

// Elements are immutable, so an edit renders only the elements that it adds.
const pathCache = new WeakMap<CanvasElement, InkPath[]>();

function getCachedPaths(element: CanvasElement<InkKind>): InkPath[] {
  const paths =
    pathCache.get(element) ??
    renderInk(element).map((path, index) => ({
      ...path,
      key: `${element.id}/${index}`,
      cellKey: getCellKey(element),
    }));
  pathCache.set(element, paths);
  return paths;
}

/** Returns the paths of the ink among `elements`. */
export function getInkPaths(elements: readonly CanvasElement[]): InkPath[] {
  return elements.filter(isInk).flatMap(getCachedPaths);
}

/**
 * Joins equal pen strokes, since each path becomes a native view. A batch stays within one grid
 * cell, so that the renderer can skip the batches that are off screen by their bounds.
 */
export function batchInkPaths(paths: readonly InkPath[]): InkPath[] {
  const batches: InkPath[] = [];
  const openBatchByCell = new Map<string, InkPath>();
  for (const path of paths) {
    if (path.batchKey === undefined || path.batchKey !== batches.at(-1)?.batchKey) {
      openBatchByCell.clear();
    }
    const openBatch = openBatchByCell.get(path.cellKey);
    if (openBatch) {
      openBatch.data += path.data;
    } else {
      const batch = { ...path };
      batches.push(batch);
      openBatchByCell.set(path.cellKey, batch);
    }
  }
  return batches;
}
