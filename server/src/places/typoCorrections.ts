import { expandAbbreviation } from './searchText';

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz ';
// Almost any shorter string starts some word, so as a prefix it says nothing about what was meant.
const MIN_CORRECTED_PREFIX_LENGTH = 3;
// Each word of each phrase costs an index lookup, so this bounds the work of one request.
const MAX_LOOKUP_COUNT = 120;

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

/** Returns every phrase, as a list of words, that is one typo away from `typedWords`. */
export function getCorrectedPhrases(typedWords: string[]): string[][] {
  return getSingleEdits(typedWords.join(' ')).map(text => text.split(' ').map(expandAbbreviation));
}

/** Returns the corrected `phrases` that are worth a prefix search. */
export function selectPrefixPhrases(phrases: string[][], typedWords: string[]): string[][] {
  return phrases
    .filter(words =>
      words.every(word => word.length >= MIN_CORRECTED_PREFIX_LENGTH || typedWords.includes(word)),
    )
    .slice(0, Math.floor(MAX_LOOKUP_COUNT / typedWords.length));
}
