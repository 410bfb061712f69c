/** Removes formatting, so that "(206) 555-0142" equals "206 555 0142". */
export function normalizePhoneNumber(text: string): string {
  return text.replace(/[\s().-]/g, '');
}

export function isSamePhoneNumber(left: string, right: string): boolean {
  return normalizePhoneNumber(left) === normalizePhoneNumber(right);
}
