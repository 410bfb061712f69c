import { z } from 'zod';
import type { CanvasElementRow } from '../../../../database/schema/canvasElements';
import type { Frame } from './geometry';
import { STROKE_PATH_PATTERN } from './strokePath';

export const BRUSHES = ['pen', 'highlighter', 'dashed', 'filled'] as const;

export type Brush = (typeof BRUSHES)[number];

/** Far beyond what the tools produce. A larger number in an imported row could exhaust the renderer. */
const MAX_MAGNITUDE = 100_000;

const boundedNumber = z.number().min(-MAX_MAGNITUDE).max(MAX_MAGNITUDE);
const color = z.string().regex(/^#[\dA-F]{6}$/i);
const strokeWidth = boundedNumber.positive();
const fontSize = boundedNumber.positive();

const PAYLOAD_SCHEMAS = {
  stroke: z.object({
    color,
    strokeWidth,
    brush: z.enum(BRUSHES),
    path: z.string().regex(STROKE_PATH_PATTERN),
    /** Applied to `path` when it is drawn, so that resizing loses no precision. */
    scale: boundedNumber.positive(),
  }),
  /** A line and an arrow run along the x axis of a frame whose height is 0. */
  rulerLine: z.object({ color, strokeWidth }),
  arrow: z.object({ color, strokeWidth }),
  star: z.object({ color }),
  callout: z.object({
    color,
    strokeWidth,
    fontSize,
    text: z.string(),
    /** The tip of the tail, in the frame's local coordinates. */
    tail: z.object({ x: boundedNumber, y: boundedNumber }),
  }),
  text: z.object({ color, fontSize, text: z.string() }),
  /** The frame includes the border and the caption. */
  image: z.object({
    mediaId: z.string(),
    borderWidth: boundedNumber.nonnegative(),
    borderColor: color,
    caption: z.string(),
  }),
  linedPanel: z.object({ color, text: z.string() }),
};

export type ElementKind = keyof typeof PAYLOAD_SCHEMAS;

/** An element that is not on a page yet, so it has no id and no z. */
export type ElementDraft<Kind extends ElementKind = ElementKind> = {
  [Name in Kind]: Frame & { kind: Name; payload: z.infer<(typeof PAYLOAD_SCHEMAS)[Name]> };
}[Kind];

export type CanvasElement<Kind extends ElementKind = ElementKind> = ElementDraft<Kind> & {
  id: string;
  z: number;
};

export type InkKind = 'stroke' | 'rulerLine' | 'arrow' | 'star' | 'callout';

/** Ink lies above every photo, panel and text, whatever its z. */
export function isInk(element: CanvasElement): element is CanvasElement<InkKind> {
  return element.kind !== 'text' && element.kind !== 'image' && element.kind !== 'linedPanel';
}

/** A callout's body and text are a view; its outline is ink. */
export type ViewElement = CanvasElement<'text' | 'image' | 'linedPanel' | 'callout'>;

export function hasView(element: CanvasElement): element is ViewElement {
  return !isInk(element) || element.kind === 'callout';
}

export function updatePayload<Element extends ElementDraft>(
  element: Element,
  changes: Partial<Element['payload']>,
): Element {
  'worklet';
  return { ...element, payload: { ...element.payload, ...changes } };
}

/** Gives each draft an id and a z, ascending from `firstZ`. */
export function instantiateDrafts(
  drafts: readonly ElementDraft[],
  createId: () => string,
  firstZ = 0,
): CanvasElement[] {
  return drafts.map((draft, index) => ({ ...draft, id: createId(), z: firstZ + index }));
}

export function serializeElement(element: CanvasElement, canvasId: string): CanvasElementRow {
  return { ...element, canvasId, payload: JSON.stringify(element.payload) };
}

/** Returns null for a row with an unknown kind, an invalid payload or a frame out of range. */
export function parseElement(row: CanvasElementRow): CanvasElement | null {
  const { id, kind, x, y, width, height, rotation } = row;
  if ([x, y, width, height, rotation].some(value => Math.abs(value) > MAX_MAGNITUDE)) {
    return null;
  }
  try {
    const payload = PAYLOAD_SCHEMAS[kind as ElementKind].parse(JSON.parse(row.payload));
    return { id, kind, x, y, width, height, rotation, z: row.z, payload } as CanvasElement;
  } catch {
    return null;
  }
}
