/** Returns `text` without case, accents or apostrophes, so that "renee" finds "Renée". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .trim();
}
