import type { CanvasElement, ElementDraft } from './elements';
import { PAGE_RECT, resizeFrame, type Frame } from './geometry';
import { BASELINE_OFFSET_RATIO, LINE_HEIGHT_RATIO, wrapText } from './textLayout';

export const PANEL_PADDING = { horizontal: 11, top: 10, bottom: 6 };
const CALLOUT_PADDING = { horizontal: 14, vertical: 10 };
const CAPTION_FONT_SIZE = 17;
const CAPTION_PADDING = 3;
const PANEL_FONT_RATIO = 0.66;
const MAX_PANEL_FONT_SIZE = 20;
const MIN_PANEL_WIDTH = 70;
const MIN_IMAGE_SIZE = 20;

export interface TextBlock {
  lines: string[];
  fontSize: number;
  lineHeight: number;
  height: number;
}

function layOutBlock(
  text: string,
  fontSize: number,
  maxWidth: number,
  lineHeight = fontSize * LINE_HEIGHT_RATIO,
): TextBlock {
  const lines = wrapText(text, fontSize, maxWidth);
  return { lines, fontSize, lineHeight, height: lines.length * lineHeight };
}

export function layOutText({ payload, width }: ElementDraft<'text'>): TextBlock {
  return layOutBlock(payload.text, payload.fontSize, width);
}

export function layOutCallout({ payload, width }: ElementDraft<'callout'>): TextBlock {
  return layOutBlock(payload.text, payload.fontSize, width - 2 * CALLOUT_PADDING.horizontal);
}

/** `footerHeight` is the height of the bottom border, which holds the caption. */
export function layOutImage({ payload, width }: ElementDraft<'image'>): {
  caption: TextBlock | null;
  footerHeight: number;
} {
  if (payload.caption === '') {
    return { caption: null, footerHeight: payload.borderWidth };
  }
  const caption = layOutBlock(payload.caption, CAPTION_FONT_SIZE, width - 4 * CAPTION_PADDING);
  return { caption, footerHeight: caption.height + 2 * CAPTION_PADDING };
}

/**
 * `height` exceeds the frame's when the shared `spacing` has grown since the panel was edited. What
 * would then extend below the page extends above the frame instead, by `upwardGrowth`.
 */
export function layOutPanel(
  panel: ElementDraft<'linedPanel'>,
  spacing: number,
): { story: TextBlock; height: number; upwardGrowth: number; lineOffsets: number[] } {
  const fontSize = Math.min(spacing * PANEL_FONT_RATIO, MAX_PANEL_FONT_SIZE);
  const maxWidth = panel.width - 2 * PANEL_PADDING.horizontal;
  const story = layOutBlock(panel.payload.text, fontSize, maxWidth, spacing);
  const padding = PANEL_PADDING.top + PANEL_PADDING.bottom;
  const height = Math.max(panel.height, story.height + padding);
  const overflow = panel.y + height - PAGE_RECT.height;
  const upwardGrowth = Math.max(Math.min(overflow, height - panel.height, panel.y), 0);
  const firstBaseline = PANEL_PADDING.top + spacing / 2 + fontSize * BASELINE_OFFSET_RATIO;
  const lineCount = Math.floor((height - PANEL_PADDING.bottom - firstBaseline) / spacing) + 1;
  const lineOffsets = Array.from(
    { length: lineCount },
    (_, index) => firstBaseline + index * spacing,
  );
  return { story, height, upwardGrowth, lineOffsets };
}

function getFittedFrame(element: ElementDraft, lineSpacing: number): Frame {
  const { width, height } = element;
  switch (element.kind) {
    case 'text':
      return resizeFrame(element, { width, height: layOutText(element).height });
    case 'callout': {
      const minHeight = layOutCallout(element).height + 2 * CALLOUT_PADDING.vertical;
      return resizeFrame(element, { width, height: Math.max(height, minHeight) });
    }
    case 'linedPanel': {
      const panel = { ...element, width: Math.max(width, MIN_PANEL_WIDTH) };
      const layout = layOutPanel(panel, lineSpacing);
      const frame = resizeFrame(element, { width: panel.width, height: layout.height });
      return { ...frame, y: frame.y - layout.upwardGrowth };
    }
    case 'image': {
      const { borderWidth } = element.payload;
      const image = { ...element, width: Math.max(width, MIN_IMAGE_SIZE + 2 * borderWidth) };
      const minHeight = borderWidth + MIN_IMAGE_SIZE + layOutImage(image).footerHeight;
      return resizeFrame(element, { width: image.width, height: Math.max(height, minHeight) });
    }
    default:
      return element;
  }
}

/** Returns `element` at a size that holds its content. */
export function fitElement(element: CanvasElement, lineSpacing: number): CanvasElement {
  return { ...element, ...getFittedFrame(element, lineSpacing) };
}
