import { clamp } from '../../../../utils/clamp';
import { createLineFrame } from './createElements';
import type { Drag } from './drag';
import { updatePayload, type CanvasElement } from './elements';
import {
  addPoints,
  clampToPage,
  convertFromLocal,
  convertToLocal,
  getAngle,
  getCenter,
  getDistance,
  getFramePoint,
  resizeFrame,
  rotatePoint,
  snapAngle,
  subtractPoints,
  type Frame,
  type Point,
} from './geometry';
import { IDENTITY_TRANSFORM, type Transform } from './transform';

// In page units.
const MIN_SCALED_SIZE = 8;
const MAX_SCALED_SIZE = 1080;
const MIN_SIDE_LENGTH = 40;

/** A rotation within this many degrees of upright is made upright. */
const UPRIGHT_TOLERANCE = 1.5;

/** Limits `scale`, so that `frame` becomes neither invisible nor much larger than the page. */
export function clampScale(scale: number, frame: Frame): number {
  'worklet';
  const size = Math.max(frame.width, frame.height, MIN_SCALED_SIZE);
  return clamp(scale, MIN_SCALED_SIZE / size, MAX_SCALED_SIZE / size);
}

/** Scales about the corner opposite the one that is dragged. */
function getScaleTransform({ start, end }: Drag, frame: Frame): Transform {
  'worklet';
  const corner = convertToLocal(frame, start);
  const pivot = getFramePoint(frame, -Math.sign(corner.x), -Math.sign(corner.y));
  const diagonalLength = rotatePoint(subtractPoints(end, pivot), -getAngle(pivot, start)).x;
  return {
    ...IDENTITY_TRANSFORM,
    pivot,
    scale: clampScale(diagonalLength / getDistance(pivot, start), frame),
  };
}

function getRotationTransform({ start, end }: Drag, frame: Frame): Transform {
  'worklet';
  const pivot = getCenter(frame);
  const angle = frame.rotation + getAngle(pivot, end) - getAngle(pivot, start);
  return {
    ...IDENTITY_TRANSFORM,
    pivot,
    rotation: snapAngle(angle, 90, UPRIGHT_TOLERANCE) - frame.rotation,
  };
}

/** Returns how `drag` moves, scales or rotates the selection in `frame`. */
export function getDragTransform(drag: Drag, frame: Frame): Transform {
  'worklet';
  switch (drag.kind) {
    case 'select':
    case 'move':
      // The point under the finger stays on the page, so the selection can be reached again.
      return {
        ...IDENTITY_TRANSFORM,
        translation: subtractPoints(clampToPage(drag.end), clampToPage(drag.start)),
      };
    case 'scale':
      return getScaleTransform(drag, frame);
    case 'rotate':
      return getRotationTransform(drag, frame);
    default:
      return IDENTITY_TRANSFORM;
  }
}

function movePoint(point: Point, { start, end }: Drag): Point {
  'worklet';
  return clampToPage(addPoints(point, subtractPoints(end, start)));
}

/** Returns `element` after `drag` has moved one of its edges, its ends or its tail. */
export function reshapeElement(element: CanvasElement, drag: Drag): CanvasElement {
  'worklet';
  const { width, height } = element;
  const offset = rotatePoint(subtractPoints(drag.end, drag.start), -element.rotation);
  const lineStart = getFramePoint(element, -1, 0);
  const lineEnd = getFramePoint(element, 1, 0);

  if (drag.kind === 'tail' && element.kind === 'callout') {
    const tip = movePoint(convertFromLocal(element, element.payload.tail), drag);
    return updatePayload(element, { tail: convertToLocal(element, tip) });
  }
  switch (drag.kind) {
    case 'width':
      return {
        ...element,
        ...resizeFrame(element, { width: Math.max(width + offset.x, MIN_SIDE_LENGTH), height }),
      };
    case 'height':
      return {
        ...element,
        ...resizeFrame(element, { width, height: Math.max(height + offset.y, MIN_SIDE_LENGTH) }),
      };
    case 'lineStart':
      return { ...element, ...createLineFrame(movePoint(lineStart, drag), lineEnd) };
    case 'lineEnd':
      return { ...element, ...createLineFrame(lineStart, movePoint(lineEnd, drag)) };
    default:
      return element;
  }
}
