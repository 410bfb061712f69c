import { updatePayload, type Brush, type CanvasElement } from './elements';
import { createFrame, getCenter, resizeFrame } from './geometry';

export const SIZE_NAMES = ['small', 'medium', 'large'] as const;

export type SizeName = (typeof SIZE_NAMES)[number];

type SizeScale = Record<SizeName, number>;

export const STROKE_WIDTHS: SizeScale = { small: 2, medium: 4, large: 7 };
export const BORDER_WIDTHS: SizeScale = { small: 3, medium: 7, large: 12 };
export const FONT_SIZES: SizeScale = { small: 19, medium: 26, large: 36 };
export const STAR_RADII: SizeScale = { small: 8, medium: 13, large: 19 };

const HIGHLIGHTER_WIDTH_RATIO = 3.5;

/** What the style strip sets. Each kind of element has its own meaning for the two values. */
export interface ElementStyle {
  color: string;
  size: SizeName;
}

export function getBrushWidth(brush: Brush, strokeWidth: number): number {
  return brush === 'highlighter' ? strokeWidth * HIGHLIGHTER_WIDTH_RATIO : strokeWidth;
}

function findSizeName(scale: SizeScale, value: number): SizeName | undefined {
  return SIZE_NAMES.find(name => scale[name] === value);
}

/** `size` is undefined after the element has been resized by hand. */
function getElementStyle(element: CanvasElement): Partial<ElementStyle> {
  const { kind, payload } = element;
  switch (kind) {
    case 'image':
      return { color: payload.borderColor, size: findSizeName(BORDER_WIDTHS, payload.borderWidth) };
    case 'text':
      return { color: payload.color, size: findSizeName(FONT_SIZES, payload.fontSize) };
    case 'star':
      return { color: payload.color, size: findSizeName(STAR_RADII, element.width / 2) };
    case 'linedPanel':
      return { color: payload.color, size: undefined };
    default:
      return { color: payload.color, size: findSizeName(STROKE_WIDTHS, payload.strokeWidth) };
  }
}

export function getCommonValue<Value>(values: readonly Value[]): Value | undefined {
  return values.every(value => value === values[0]) ? values[0] : undefined;
}

export function getCommonStyle(elements: readonly CanvasElement[]): Partial<ElementStyle> {
  const styles = elements.map(getElementStyle);
  return {
    color: getCommonValue(styles.map(style => style.color)),
    size: getCommonValue(styles.map(style => style.size)),
  };
}

export function setElementColor(element: CanvasElement, color: string): CanvasElement {
  return element.kind === 'image'
    ? updatePayload(element, { borderColor: color })
    : updatePayload(element, { color });
}

export function setElementSize(element: CanvasElement, size: SizeName): CanvasElement {
  switch (element.kind) {
    case 'image':
      return updatePayload(element, { borderWidth: BORDER_WIDTHS[size] });
    case 'text': {
      const factor = FONT_SIZES[size] / element.payload.fontSize;
      const frame = resizeFrame(element, {
        width: element.width * factor,
        height: element.height * factor,
      });
      return updatePayload({ ...element, ...frame }, { fontSize: FONT_SIZES[size] });
    }
    case 'star': {
      const diameter = 2 * STAR_RADII[size];
      return {
        ...element,
        ...createFrame(getCenter(element), { width: diameter, height: diameter }, element.rotation),
      };
    }
    case 'linedPanel':
      return element;
    default:
      return updatePayload(element, { strokeWidth: STROKE_WIDTHS[size] });
  }
}
