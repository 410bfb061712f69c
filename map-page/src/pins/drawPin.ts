import { createCanvasContext, readImageData, strokePath } from '../canvas';
import { ICON_PATHS, ICON_VIEW_BOX_SIZE } from '../icons';
import { FONT_FAMILY, overlayColors } from '../style/palette';
import { PIN_MARGIN, type PinAppearance } from './pin';

// In CSS pixels.
const FONT = `600 14px ${FONT_FAMILY}, sans-serif`;
const BASELINE_OFFSET = 4.6;
const BADGE_HEIGHT = 24;
const BADGE_TEXT_PADDING = 4;
const BODY_PADDING = 6;
const COMPACT_BODY_PADDING = 2.5;
const ICON_SIZE = 14;
const NAME_GAP = 7;
const MAX_NAME_WIDTH = 120;
const POINTER_HEIGHT = 6;
/** No name that is longer fits in `MAX_NAME_WIDTH`. */
const MAX_NAME_LENGTH = 48;

const measuringContext = createCanvasContext(1, 1, 1);

interface PinMetrics {
  width: number;
  /** Includes the pointer. */
  height: number;
  padding: number;
  badgeWidth: number;
  label: string;
}

function measureText(text: string): number {
  measuringContext.font = FONT;
  return Math.ceil(measuringContext.measureText(text).width);
}

function truncateName(name: string): string {
  const characters = Array.from(name).slice(0, MAX_NAME_LENGTH);
  let label = characters.join('');
  while (measureText(label) > MAX_NAME_WIDTH) {
    characters.pop();
    label = `${characters.join('').trimEnd()}…`;
  }
  return label;
}

export function measurePin({ badge, name, isHighlighted }: PinAppearance): PinMetrics {
  const numberWidth = typeof badge === 'number' ? measureText(String(badge)) : 0;
  const badgeWidth = Math.max(BADGE_HEIGHT, numberWidth + 2 * BADGE_TEXT_PADDING);
  const label = name === null ? '' : truncateName(name);
  const labelWidth = name === null ? 0 : measureText(label) + 2 * NAME_GAP;
  const padding = name === null && !isHighlighted ? COMPACT_BODY_PADDING : BODY_PADDING;
  return {
    width: badgeWidth + labelWidth + 2 * padding,
    height: BADGE_HEIGHT + 2 * padding + POINTER_HEIGHT,
    padding,
    badgeWidth,
    label,
  };
}

function drawBody(
  context: CanvasRenderingContext2D,
  { width, height }: PinMetrics,
  color: string,
): void {
  const bodyHeight = height - POINTER_HEIGHT;
  const pointerHalfWidth = POINTER_HEIGHT + 2;
  const { a: pixelRatio } = context.getTransform();
  context.save();
  // Shadows ignore the context's transform.
  context.shadowColor = overlayColors.shadow;
  context.shadowBlur = 5 * pixelRatio;
  context.shadowOffsetY = 1.5 * pixelRatio;
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(0, 0, width, bodyHeight, bodyHeight / 2);
  context.moveTo(width / 2 + pointerHalfWidth, bodyHeight - 3);
  context.lineTo(width / 2, height);
  context.lineTo(width / 2 - pointerHalfWidth, bodyHeight - 3);
  context.fill();
  context.restore();
}

/** Draws the number or the icon of `badge`, centred on the context's origin. */
function drawBadgeContent(
  context: CanvasRenderingContext2D,
  badge: PinAppearance['badge'],
  color: string,
): void {
  if (typeof badge === 'number') {
    context.fillStyle = color;
    context.textAlign = 'center';
    context.fillText(String(badge), 0, BASELINE_OFFSET);
    return;
  }
  context.translate(-ICON_SIZE / 2, -ICON_SIZE / 2);
  context.scale(ICON_SIZE / ICON_VIEW_BOX_SIZE, ICON_SIZE / ICON_VIEW_BOX_SIZE);
  strokePath(context, new Path2D(ICON_PATHS[badge]), color, 2.4);
}

export function drawPin(appearance: PinAppearance, pixelRatio: number): ImageData {
  const { badge, color, isHighlighted } = appearance;
  const metrics = measurePin(appearance);
  const { width, height, padding, badgeWidth, label } = metrics;
  const bodyColor = isHighlighted ? color : overlayColors.surface;
  const centerY = padding + BADGE_HEIGHT / 2;
  const context = createCanvasContext(width + 2 * PIN_MARGIN, height + 2 * PIN_MARGIN, pixelRatio);
  context.translate(PIN_MARGIN, PIN_MARGIN);
  context.font = FONT;

  drawBody(context, metrics, bodyColor);

  context.fillStyle = isHighlighted ? overlayColors.surface : overlayColors.text;
  context.fillText(label, padding + badgeWidth + NAME_GAP, centerY + BASELINE_OFFSET);

  context.fillStyle = isHighlighted ? overlayColors.surface : color;
  context.beginPath();
  context.roundRect(padding, padding, badgeWidth, BADGE_HEIGHT, BADGE_HEIGHT / 2);
  context.fill();
  context.translate(padding + badgeWidth / 2, centerY);
  drawBadgeContent(context, badge, bodyColor);

  return readImageData(context);
}
