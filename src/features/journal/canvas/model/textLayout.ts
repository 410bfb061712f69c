// Text is wrapped here, not by the platform, so that a page breaks its lines identically on every
// phone and at every size: in the editor, in its thumbnail and in its export.

/** Advance widths of Caveat SemiBold from U+0020 to U+007E, in hundredths of the font size. */
const ASCII_WIDTHS = [
  24, 21, 24, 56, 45, 60, 56, 12, 33, 33, 36, 45, 20, 33, 20, 33, 45, 45, 45, 45, 45, 44, 46, 45,
  45, 44, 20, 20, 45, 45, 45, 37, 64, 51, 52, 48, 58, 53, 46, 49, 57, 41, 31, 50, 43, 73, 61, 50,
  47, 50, 54, 49, 46, 48, 49, 72, 52, 50, 52, 33, 33, 33, 45, 45, 35, 44, 44, 36, 40, 33, 30, 36,
  47, 19, 21, 37, 18, 57, 46, 36, 38, 38, 36, 35, 33, 37, 33, 52, 34, 34, 32, 33, 33, 33, 45,
];
const FIRST_ASCII_CODE_POINT = 0x20;
const AVERAGE_WIDTH = 46;
/** Symbols, CJK scripts and emoji start here. The system font draws them. */
const FIRST_WIDE_CODE_POINT = 0x2190;
const WIDE_WIDTH = 115;

/** Caveat's ascent plus its descent, as a multiple of the font size. */
export const LINE_HEIGHT_RATIO = 1.26;

/** The distance from the middle of a line down to its baseline, as a multiple of the font size. */
export const BASELINE_OFFSET_RATIO = 0.33;

export function measureTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) {
    const codePoint = character.codePointAt(0) ?? 0;
    const estimatedWidth = codePoint >= FIRST_WIDE_CODE_POINT ? WIDE_WIDTH : AVERAGE_WIDTH;
    width += ASCII_WIDTHS[codePoint - FIRST_ASCII_CODE_POINT] ?? estimatedWidth;
  }
  return (width * fontSize) / 100;
}

function wrapParagraph(paragraph: string, fontSize: number, maxWidth: number): string[] {
  // Scaling a frame together with its font must not move a break through a rounding error.
  const isTooWide = (text: string): boolean =>
    measureTextWidth(text.trimEnd(), fontSize) > maxWidth + 0.01;
  const words = paragraph.match(/\S+\s*|\s+/g) ?? [];
  const tokens = words.flatMap(word => (isTooWide(word) ? Array.from(word) : [word]));

  const lines: string[] = [];
  let line = '';
  for (const token of tokens) {
    if (line !== '' && isTooWide(line + token)) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += token;
  }
  return [...lines, line.trimEnd()];
}

/** Breaks `text` at newlines and between words, and inside a word that exceeds `maxWidth`. */
export function wrapText(text: string, fontSize: number, maxWidth: number): string[] {
  return text.split('\n').flatMap(paragraph => wrapParagraph(paragraph, fontSize, maxWidth));
}

/** Returns the width of the longest line after wrapping. */
export function measureWrappedWidth(text: string, fontSize: number, maxWidth: number): number {
  return wrapText(text, fontSize, maxWidth).reduce(
    (width, line) => Math.max(width, measureTextWidth(line, fontSize)),
    0,
  );
}
