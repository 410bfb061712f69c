import type { CanvasElement } from './elements';
import {
  convertFromLocal,
  createFrame,
  getBounds,
  getCenter,
  getCorners,
  getDistance,
  getFramePoint,
  type Frame,
  type Point,
} from './geometry';
import { getBrushWidth } from './styles';

// In points on screen.
const OUTLINE_PADDING = 5;
const MIN_OUTLINE_SIZE = 44;
const HANDLE_TOUCH_RADIUS = 22;
const ROTATION_HANDLE_OFFSET = 24;

export type HandleKind = 'scale' | 'rotate' | 'width' | 'height' | 'lineStart' | 'lineEnd' | 'tail';

interface Handle {
  kind: HandleKind;
  point: Point;
}

/** What a gesture needs to know of the selection. It stays small, since it is copied to the UI thread. */
export interface SelectionGeometry {
  /** Encloses the elements exactly. */
  frame: Frame;
  /** `frame`, enlarged so that it can be grabbed. */
  outline: Frame;
  handles: readonly Handle[];
  /** Null when several elements are selected. */
  element: CanvasElement | null;
}

export function getOnlyElement(elements: readonly CanvasElement[]): CanvasElement | null {
  return elements.length === 1 ? (elements[0] ?? null) : null;
}

/** A dot's own frame has no size, however wide its ink, so it would put no limit on scaling. */
function getVisibleFrame(element: CanvasElement): Frame {
  if (element.kind !== 'stroke') {
    return element;
  }
  const inkWidth = getBrushWidth(element.payload.brush, element.payload.strokeWidth);
  const size = { width: element.width + inkWidth, height: element.height + inkWidth };
  return createFrame(getCenter(element), size, element.rotation);
}

/** `elements` must not be empty. */
export function getEnclosingFrame(elements: readonly CanvasElement[]): Frame {
  const element = getOnlyElement(elements);
  return element
    ? getVisibleFrame(element)
    : { ...getBounds(elements.map(getVisibleFrame).flatMap(getCorners)), rotation: 0 };
}

function getTransformHandles(outline: Frame, scale: number): Handle[] {
  const offset = outline.height / 2 + ROTATION_HANDLE_OFFSET / scale;
  const pointAbove = convertFromLocal(outline, { x: 0, y: -offset });
  return [
    ...getCorners(outline).map((point): Handle => ({ kind: 'scale', point })),
    {
      kind: 'rotate',
      point: pointAbove.y >= 0 ? pointAbove : convertFromLocal(outline, { x: 0, y: offset }),
    },
  ];
}

function getHandles(element: CanvasElement | null, outline: Frame, scale: number): Handle[] {
  const transformHandles = getTransformHandles(outline, scale);
  const widthHandle: Handle = { kind: 'width', point: getFramePoint(outline, 1, 0) };
  const heightHandle: Handle = { kind: 'height', point: getFramePoint(outline, 0, 1) };

  switch (element?.kind) {
    case 'rulerLine':
    case 'arrow':
      return [
        { kind: 'lineStart', point: getFramePoint(element, -1, 0) },
        { kind: 'lineEnd', point: getFramePoint(element, 1, 0) },
      ];
    case 'text':
      return [...transformHandles, widthHandle];
    case 'image':
    case 'linedPanel':
      return [...transformHandles, widthHandle, heightHandle];
    case 'callout': {
      const tailHandle: Handle = {
        kind: 'tail',
        point: convertFromLocal(element, element.payload.tail),
      };
      return [...transformHandles, widthHandle, heightHandle, tailHandle];
    }
    default:
      return transformHandles;
  }
}

/** `scale` is in points per page unit. */
export function getSelectionGeometry(
  elements: readonly CanvasElement[],
  scale: number,
): SelectionGeometry | null {
  if (elements.length === 0) {
    return null;
  }
  const element = getOnlyElement(elements);
  const frame = getEnclosingFrame(elements);
  const padLength = (length: number): number =>
    Math.max(length + (2 * OUTLINE_PADDING) / scale, MIN_OUTLINE_SIZE / scale);
  const size = { width: padLength(frame.width), height: padLength(frame.height) };
  const outline = createFrame(getCenter(frame), size, frame.rotation);
  return { frame, outline, handles: getHandles(element, outline, scale), element };
}

/** The handles of a small selection overlap its center, where a drag must still move it. */
export function findHandleAt(
  selection: SelectionGeometry,
  point: Point,
  scale: number,
): Handle | null {
  'worklet';
  let nearestHandle: Handle | null = null;
  let maxDistance = Math.min(
    HANDLE_TOUCH_RADIUS / scale,
    getDistance(point, getCenter(selection.frame)),
  );
  for (const handle of selection.handles) {
    const distance = getDistance(point, handle.point);
    if (distance <= maxDistance) {
      nearestHandle = handle;
      maxDistance = distance;
    }
  }
  return nearestHandle;
}
