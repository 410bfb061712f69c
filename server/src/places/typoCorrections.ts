import type { Queryable } from '../database/database';
import { findKnownPrefixes } from '../database/placeSearch';
import { buildSearchName, expandAbbreviation } from './searchText';

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz ';
// Almost any shorter string starts some word, so as a prefix it says nothing about what was meant.
const MIN_CORRECTED_PREFIX_LENGTH = 3;
// Each word of each phrase costs an index lookup, so this bounds the work of one request.
const MAX_LOOKUP_COUNT = 120;

/** Queries that differ from the typed one by one typo. A phrase is a list of words. */
interface TypoCorrections {
  searchNames: string[];
  wholeWordPhrases: string[][];
  /** Phrases in which a word is only the start of a known word. */
  partialPhrases: string[][];
}

/** Returns `text` with each possible insertion, replacement, deletion or adjacent transposition. */
function getSingleEdits(text: string): string[] {
  const characters = [...text];
  const edits = new Set<string>();
  for (let index = 0; index <= characters.length; index += 1) {
    const head = characters.slice(0, index).join('');
    const [current = '', next = ''] = characters.slice(index);
    const tail = characters.slice(index + 2).join('');
    edits.add(head + next + tail);
    edits.add(head + next + current + tail);
    for (const letter of ALPHABET) {
      edits.add(head + letter + next + tail);
      edits.add(head + letter + current + next + tail);
    }
  }
  edits.delete(text);
  return [...edits];
}

/** Returns the corrections of `typedWords` whose words all occur in place names. */
export async function findTypoCorrections(
  database: Queryable,
  typedWords: string[],
): Promise<TypoCorrections> {
  const phrases = getSingleEdits(typedWords.join(' ')).map(text =>
    text.split(' ').map(expandAbbreviation),
  );
  const rows = await findKnownPrefixes(database, [...new Set(phrases.flat())]);
  const knownWords = new Set(rows.filter(row => row.isWholeWord).map(row => row.prefix));
  const usablePrefixes = new Set(
    rows
      .map(row => row.prefix)
      .filter(
        prefix => prefix.length >= MIN_CORRECTED_PREFIX_LENGTH || typedWords.includes(prefix),
      ),
  );

  const hasOnlyKnownWords = (words: string[]): boolean => words.every(word => knownWords.has(word));
  const usablePhrases = phrases.filter(words => words.every(word => usablePrefixes.has(word)));
  const maxPhraseCount = Math.floor(MAX_LOOKUP_COUNT / typedWords.length);
  return {
    searchNames: phrases.filter(hasOnlyKnownWords).map(buildSearchName),
    wholeWordPhrases: usablePhrases.filter(hasOnlyKnownWords).slice(0, maxPhraseCount),
    partialPhrases: usablePhrases
      .filter(words => !hasOnlyKnownWords(words))
      .slice(0, maxPhraseCount),
  };
}
