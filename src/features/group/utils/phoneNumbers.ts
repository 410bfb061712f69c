/**
 * Removes formatting, so that "(206) 555-0142" equals "206 555 0142". A pasted number can also hold
 * typographic hyphens and invisible direction marks.
 */
export function normalizePhoneNumber(text: string): string {
  return text.replace(/[\s()./\p{Pd}\p{Cf}]/gu, '');
}

export function isSamePhoneNumber(left: string, right: string): boolean {
  return normalizePhoneNumber(left) === normalizePhoneNumber(right);
}
