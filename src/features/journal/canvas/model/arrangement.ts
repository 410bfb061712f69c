import type { Edit } from './document';
import { isInk, type CanvasElement } from './elements';
import { findMinimum } from './findMinimum';
import {
  getCenter,
  getFrameBounds,
  hasOverlap,
  PAGE_RECT,
  type Point,
  type Rect,
  type Size,
} from './geometry';
import { getEnclosingFrame } from './selection';

const COPY_OFFSET = 24;

// Where a new element may go, in order of preference, as fractions of the space around it.
const HORIZONTAL_POSITIONS = [0.1, 0.9];
const VERTICAL_POSITIONS = [0.22, 0.58, 0.94];

export type ReorderDirection = 'forward' | 'backward';

/** `group` is ordered so that the selection moves towards its end. */
function reorderGroup(group: readonly CanvasElement[], selection: readonly CanvasElement[]): Edit {
  const selectedIds = new Set(selection.map(element => element.id));
  const isSelected = (element: CanvasElement): boolean => selectedIds.has(element.id);
  const bounds = getFrameBounds(getEnclosingFrame(selection));
  const startIndex = group.findIndex(isSelected);
  const endIndex = group.findIndex(
    (element, index) =>
      index > startIndex && !isSelected(element) && hasOverlap(getFrameBounds(element), bounds),
  );
  if (startIndex === -1 || endIndex === -1) {
    return { removed: [], added: [] };
  }

  const range = group.slice(startIndex, endIndex + 1);
  const reordered = [...range.filter(element => !isSelected(element)), ...range.filter(isSelected)];
  return {
    removed: range,
    added: reordered.map((element, index) => ({ ...element, z: range[index]?.z ?? element.z })),
  };
}

/**
 * Moves `selection` past the next of `elements` (in z order) that it overlaps, so that each step
 * is visible. Ink and views are reordered separately, because ink always lies above views.
 */
export function reorderElements(
  elements: readonly CanvasElement[],
  selection: readonly CanvasElement[],
  direction: ReorderDirection,
): Edit {
  const ordered = direction === 'forward' ? elements : [...elements].reverse();
  const edits = [ordered.filter(isInk), ordered.filter(element => !isInk(element))].map(group =>
    reorderGroup(group, selection),
  );
  return { removed: edits.flatMap(edit => edit.removed), added: edits.flatMap(edit => edit.added) };
}

/** Wraps around, so that the center of a copy never leaves the page. */
function getCopyOffset(position: number, pageLength: number): number {
  return ((position + COPY_OFFSET) % pageLength) - position;
}

/** Returns `elements` where their next copy goes: down and to the right. */
export function offsetCopies(elements: readonly CanvasElement[]): CanvasElement[] {
  const center = getCenter(getEnclosingFrame(elements));
  const offsetX = getCopyOffset(center.x, PAGE_RECT.width);
  const offsetY = getCopyOffset(center.y, PAGE_RECT.height);
  return elements.map(element => ({ ...element, x: element.x + offsetX, y: element.y + offsetY }));
}

function getOverlapArea(first: Rect, second: Rect): number {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return Math.max(width, 0) * Math.max(height, 0);
}

/** Returns the center at which a new element of `size` covers the least of `elements`. */
export function findFreeCenter(elements: readonly CanvasElement[], { width, height }: Size): Point {
  const occupiedRects = elements.map(getFrameBounds);
  const candidates = VERTICAL_POSITIONS.flatMap(vertical =>
    HORIZONTAL_POSITIONS.map(horizontal => ({
      x: horizontal * (PAGE_RECT.width - width),
      y: vertical * (PAGE_RECT.height - height),
      width,
      height,
    })),
  );
  return getCenter(
    findMinimum(candidates, candidate =>
      occupiedRects.reduce((area, rect) => area + getOverlapArea(candidate, rect), 0),
    ),
  );
}
