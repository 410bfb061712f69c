// A spreadsheet runs a cell that starts like a formula, and converts one that looks like a number
// or a date. Leading apostrophes are part of the pattern so that escaping can be reversed exactly.
const NON_TEXT_PATTERN = /^'*([=+\-@\t\r]|\d[\d.,:/-]*$)/;

/** Prefixes an apostrophe to `text` when a spreadsheet would not keep it as text. */
export function escapeTextCell(text: string): string {
  return NON_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeTextCell(cell: string): string {
  return cell.startsWith("'") && NON_TEXT_PATTERN.test(cell) ? cell.slice(1) : cell;
}
