/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_SPELLINGS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

/** Returns `text` without case, accents or apostrophes, so that "lysina" finds "Łysina". */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^ -~]/g, letter => LETTER_SPELLINGS[letter] ?? letter)
    .trim();
}
