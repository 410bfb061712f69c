import { updatePayload, type CanvasElement } from './elements';
import {
  addPoints,
  createFrame,
  getCenter,
  ORIGIN,
  rotatePoint,
  scalePoint,
  subtractPoints,
  type Point,
} from './geometry';

/** Scales and rotates about `pivot`, then translates. */
export interface Transform {
  pivot: Point;
  scale: number;
  rotation: number;
  translation: Point;
}

export const IDENTITY_TRANSFORM: Transform = {
  pivot: ORIGIN,
  scale: 1,
  rotation: 0,
  translation: ORIGIN,
};

export function transformPoint(
  point: Point,
  { pivot, scale, rotation, translation }: Transform,
): Point {
  'worklet';
  const offset = rotatePoint(scalePoint(subtractPoints(point, pivot), scale), rotation);
  return addPoints(addPoints(pivot, offset), translation);
}

/** Borders, outlines and a panel's lines keep their width. */
function scalePayload(element: CanvasElement, factor: number): CanvasElement {
  switch (element.kind) {
    case 'stroke': {
      const { scale, strokeWidth } = element.payload;
      return updatePayload(element, { scale: scale * factor, strokeWidth: strokeWidth * factor });
    }
    case 'text':
      return updatePayload(element, { fontSize: element.payload.fontSize * factor });
    case 'callout': {
      const { fontSize, tail } = element.payload;
      return updatePayload(element, {
        fontSize: fontSize * factor,
        tail: scalePoint(tail, factor),
      });
    }
    default:
      return element;
  }
}

export function transformElement(element: CanvasElement, transform: Transform): CanvasElement {
  const frame = createFrame(
    transformPoint(getCenter(element), transform),
    { width: element.width * transform.scale, height: element.height * transform.scale },
    (element.rotation + transform.rotation) % 360,
  );
  return { ...scalePayload(element, transform.scale), ...frame };
}
