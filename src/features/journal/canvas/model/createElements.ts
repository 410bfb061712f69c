import simplify from 'simplify-js';
import type { MediaAsset } from '../../../../database/schema/mediaAssets';
import { canvasColors } from '../../../../theme/tokens';
import { layOutImage, layOutText } from './elementLayout';
import type { Brush, ElementDraft } from './elements';
import {
  createFrame,
  getAngle,
  getBounds,
  getCenter,
  getDistance,
  interpolatePoints,
  PAGE_RECT,
  subtractPoints,
  type Frame,
  type Point,
  type Rect,
} from './geometry';
import { encodeStrokePath } from './strokePath';
import { BORDER_WIDTHS } from './styles';
import { measureWrappedWidth } from './textLayout';

/** The largest distance, in points on screen, between a drawn stroke and the stored one. */
const SIMPLIFICATION_TOLERANCE = 0.3;
const CALLOUT_FONT_SIZE = 20;

export interface LineStyle {
  color: string;
  strokeWidth: number;
}

/** One point gives a dot. A stroke drawn at a higher `scale` keeps finer detail. */
export function createStroke(
  points: readonly Point[],
  { color, strokeWidth, brush = 'pen' }: LineStyle & { brush?: Brush },
  scale = 1,
): ElementDraft<'stroke'> {
  const tolerance = SIMPLIFICATION_TOLERANCE / scale;
  const vertices = simplify([...points], tolerance, true);
  const bounds = getBounds(vertices);
  const localVertices = vertices.map(vertex => subtractPoints(vertex, getCenter(bounds)));
  const path = encodeStrokePath(localVertices, tolerance);
  return {
    kind: 'stroke',
    ...bounds,
    rotation: 0,
    payload: { color, strokeWidth, brush, path, scale: 1 },
  };
}

export function createLineFrame(start: Point, end: Point): Frame {
  'worklet';
  const size = { width: getDistance(start, end), height: 0 };
  return createFrame(interpolatePoints(start, end, 0.5), size, getAngle(start, end));
}

export function createLine(
  kind: 'rulerLine' | 'arrow',
  start: Point,
  end: Point,
  { color, strokeWidth }: LineStyle,
): ElementDraft<'rulerLine' | 'arrow'> {
  'worklet';
  return { kind, ...createLineFrame(start, end), payload: { color, strokeWidth } };
}

export function createStar(center: Point, radius: number, color: string): ElementDraft<'star'> {
  'worklet';
  const frame = createFrame(center, { width: 2 * radius, height: 2 * radius });
  return { kind: 'star', ...frame, payload: { color } };
}

export function createCallout(
  body: Rect,
  tailTip: Point,
  text: string,
  { color, strokeWidth }: LineStyle,
): ElementDraft<'callout'> {
  'worklet';
  const tail = subtractPoints(tailTip, getCenter(body));
  const payload = { color, strokeWidth, fontSize: CALLOUT_FONT_SIZE, text, tail };
  return { kind: 'callout', ...body, rotation: 0, payload };
}

/** The frame encloses `text`, which wraps at the page's right edge. */
export function createText(
  topLeft: Point,
  text: string,
  { color, fontSize }: { color: string; fontSize: number },
): ElementDraft<'text'> {
  const draft: ElementDraft<'text'> = {
    kind: 'text',
    ...topLeft,
    width: measureWrappedWidth(text, fontSize, PAGE_RECT.width - topLeft.x),
    height: 0,
    rotation: 0,
    payload: { color, fontSize, text },
  };
  return { ...draft, height: layOutText(draft).height };
}

/** The frame is `width` wide, and tall enough to show the whole image. */
export function createImage(
  media: Pick<MediaAsset, 'id' | 'width' | 'height'>,
  center: Point,
  width: number,
  style: Partial<Omit<ElementDraft<'image'>['payload'], 'mediaId'>> = {},
): ElementDraft<'image'> {
  const {
    borderWidth = BORDER_WIDTHS.medium,
    borderColor = canvasColors.inks.white,
    caption = '',
  } = style;
  const draft: ElementDraft<'image'> = {
    kind: 'image',
    ...createFrame(center, { width, height: 0 }),
    payload: { mediaId: media.id, borderWidth, borderColor, caption },
  };
  const imageHeight = ((width - 2 * borderWidth) * media.height) / media.width;
  const height = borderWidth + imageHeight + layOutImage(draft).footerHeight;
  return { ...draft, ...createFrame(center, { width, height }) };
}

export function createLinedPanel(
  rect: Rect,
  text = '',
  color: string = canvasColors.inks.graphite,
): ElementDraft<'linedPanel'> {
  return { kind: 'linedPanel', ...rect, rotation: 0, payload: { color, text } };
}
