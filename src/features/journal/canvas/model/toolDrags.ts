import { clamp } from '../../../../utils/clamp';
import { createCallout, createLine, createStar, type LineStyle } from './createElements';
import type { Drag } from './drag';
import {
  addPoints,
  clampToPage,
  getAngle,
  getBounds,
  getCenter,
  getDistance,
  PAGE_RECT,
  rotatePoint,
  snapAngle,
} from './geometry';
import type { ShapeDraft } from './shapePaths';
import { STAR_RADII, STROKE_WIDTHS, type ElementStyle } from './styles';

const RULER_STEP_DEGREES = 15;
const MIN_STAR_RADIUS = 3;
const TAPPED_CALLOUT_SIZE = { width: 174, height: 70 };
const MIN_CALLOUT_SIZE = { width: 70, height: 46 };
const CALLOUT_TAIL_LENGTH = 34;

export function getLineStyle({ color, size }: ElementStyle): LineStyle {
  'worklet';
  return { color, strokeWidth: STROKE_WIDTHS[size] };
}

function getRulerRotation({ start, end }: Drag): number {
  'worklet';
  return snapAngle(getAngle(start, end), RULER_STEP_DEGREES, Infinity);
}

/** Returns the angle as a protractor shows it: counterclockwise from the horizontal, below 180. */
export function getRulerAngle(drag: Drag): number {
  'worklet';
  return (180 - getRulerRotation(drag)) % 180;
}

function getDrawnCallout({ start, end, isTap }: Drag, style: LineStyle): ShapeDraft {
  'worklet';
  const box = getBounds([clampToPage(start), clampToPage(end)]);
  const minSize = isTap ? TAPPED_CALLOUT_SIZE : MIN_CALLOUT_SIZE;
  const width = Math.max(box.width, minSize.width);
  const height = Math.max(box.height, minSize.height);
  const x = clamp(getCenter(box).x - width / 2, 0, PAGE_RECT.width - width);
  const y = clamp(getCenter(box).y - height / 2, 0, PAGE_RECT.height - height);
  const tipBelowY = y + height + CALLOUT_TAIL_LENGTH;
  const tailTip = {
    x: x + width / 4,
    y: tipBelowY <= PAGE_RECT.height ? tipBelowY : y - CALLOUT_TAIL_LENGTH,
  };
  return createCallout({ x, y, width, height }, tailTip, '', style);
}

/** Returns the shape that `drag` draws. Its preview and the committed element are the same value. */
export function getDrawnShape(drag: Drag, style: ElementStyle): ShapeDraft | null {
  'worklet';
  const { start, end, isTap } = drag;
  const lineStyle = getLineStyle(style);

  switch (drag.kind) {
    case 'ruler': {
      const offset = rotatePoint({ x: getDistance(start, end), y: 0 }, getRulerRotation(drag));
      return isTap ? null : createLine('rulerLine', start, addPoints(start, offset), lineStyle);
    }
    case 'arrow':
      return isTap ? null : createLine('arrow', start, clampToPage(end), lineStyle);
    case 'star': {
      const radius = isTap
        ? STAR_RADII[style.size]
        : Math.max(getDistance(start, end), MIN_STAR_RADIUS);
      return createStar(start, radius, style.color);
    }
    case 'callout':
      return getDrawnCallout(drag, lineStyle);
    default:
      return null;
  }
}
