import type { Queryable } from '../database/database';
import { findKnownPrefixes } from '../database/placeSearch';
import { expandAbbreviation } from './searchText';

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz ';
// Almost any shorter string starts some word, so it says nothing about what was meant.
const MIN_CORRECTED_WORD_LENGTH = 3;

/** Phrases, each a list of words, that differ from a query by one typo. */
interface TypoCorrections {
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
  const candidatePhrases = getSingleEdits(typedWords.join(' '))
    .map(text => text.split(' '))
    .filter(words =>
      words.every(word => word.length >= MIN_CORRECTED_WORD_LENGTH || typedWords.includes(word)),
    )
    .map(words => words.map(expandAbbreviation));

  const rows = await findKnownPrefixes(database, [...new Set(candidatePhrases.flat())]);
  const knownPrefixes = new Set(rows.map(row => row.prefix));
  const knownWords = new Set(rows.filter(row => row.isWholeWord).map(row => row.prefix));

  const phrases = candidatePhrases.filter(words => words.every(word => knownPrefixes.has(word)));
  return {
    wholeWordPhrases: phrases.filter(words => words.every(word => knownWords.has(word))),
    partialPhrases: phrases.filter(words => words.some(word => !knownWords.has(word))),
  };
}
