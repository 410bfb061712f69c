const APOSTROPHES = /['`´‘’ʹʻʼʽʾʿ′]/g;

// Unicode gives these letters no decomposition into a base letter and an accent.
const LETTER_REPLACEMENTS = new Map([
  ['æ', 'ae'],
  ['œ', 'oe'],
  ['ß', 'ss'],
  ['þ', 'th'],
  ['ð', 'd'],
  ['đ', 'd'],
  ['ə', 'a'],
  ['ħ', 'h'],
  ['ı', 'i'],
  ['ł', 'l'],
  ['ŋ', 'n'],
  ['ø', 'o'],
  ['ŧ', 't'],
  ['ς', 'σ'],
]);

const ABBREVIATIONS = new Map([
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['mtn', 'mountain'],
  ['st', 'saint'],
]);

/** Returns the words of `text` without case, accents or apostrophes: only letters and digits. */
export function splitWords(text: string): string[] {
  const foldedText = text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{Mark}/gu, '')
    .replace(/\P{ASCII}/gu, letter => LETTER_REPLACEMENTS.get(letter) ?? letter);
  return foldedText.match(/[\p{Letter}\p{Number}]+/gu) ?? [];
}

export function expandAbbreviation(word: string): string {
  return ABBREVIATIONS.get(word) ?? word;
}

/** Returns the form in which a query and a name are compared for an exact match. */
export function buildSearchName(words: string[]): string {
  return words.map(expandAbbreviation).join(' ');
}

/** Returns the words that find `name`. "Pic d'Ascobes" has both "dascobes" and "ascobes". */
export function getIndexedWords(name: string): string[] {
  const wordParts = splitWords(name.replace(APOSTROPHES, ' ')).filter(part => part.length > 1);
  return [...new Set([...splitWords(name), ...wordParts])].map(expandAbbreviation);
}

export function getPrefixes(words: string[]): string[] {
  const prefixes = new Set<string>();
  for (const word of words) {
    let prefix = '';
    for (const character of word) {
      prefix += character;
      prefixes.add(prefix);
    }
  }
  return [...prefixes];
}

/** Returns a `tsquery` that requires all `words`. `splitWords` leaves nothing in them to escape. */
export function buildTsquery(words: string[]): string {
  // An abbreviation can also start a word: "lake st" finds Lake Saint Clair and Lake Stuart.
  const terms = words.map(word =>
    ABBREVIATIONS.has(word) ? `('${word}' | '${expandAbbreviation(word)}')` : `'${word}'`,
  );
  return terms.join(' & ');
}
