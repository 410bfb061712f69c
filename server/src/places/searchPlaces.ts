import type { Queryable } from '../database/database';
import type { Coordinates, Place } from '../database/places';
import {
  findKnownPrefixes,
  findKnownWords,
  findPlacesByName,
  findPlacesByPrefixes,
  isCommonPrefix,
  scanNearestPlaces,
  type PlaceMatch,
} from '../database/placeSearch';
import { moveFeaturesBeforeTowns, removeDuplicates } from './resultOrder';
import { buildSearchName, buildTsquery, splitWords } from './searchText';
import { getCorrectedPhrases, selectPrefixPhrases } from './typoCorrections';

const MAX_RESULT_COUNT = 20;

async function findLiteralMatches(
  database: Queryable,
  words: string[],
  center: Coordinates | undefined,
): Promise<PlaceMatch[]> {
  const options = { center, limit: MAX_RESULT_COUNT };
  const searchName = buildSearchName(words);
  const tsqueries = [buildTsquery(words)];
  // For a word like "lake", counting the matches takes ten times as long as finding the nearest.
  const isCommon = center !== undefined && (await isCommonPrefix(database, searchName));
  const matchLists = await Promise.all([
    findPlacesByName(database, [searchName], options),
    isCommon
      ? scanNearestPlaces(database, tsqueries, center, MAX_RESULT_COUNT)
      : findPlacesByPrefixes(database, tsqueries, options),
  ]);
  return matchLists.flat();
}

async function findCorrectedMatches(
  database: Queryable,
  words: string[],
  center: Coordinates | undefined,
): Promise<PlaceMatch[]> {
  const options = { center, limit: MAX_RESULT_COUNT };
  const candidatePhrases = getCorrectedPhrases(words);
  const candidateWords = [...new Set(candidatePhrases.flat())];
  // A correction to whole words is likelier than one to the start of a word.
  for (const findVocabulary of [findKnownWords, findKnownPrefixes]) {
    const vocabulary = await findVocabulary(database, candidateWords);
    const phrases = candidatePhrases.filter(phrase => phrase.every(word => vocabulary.has(word)));
    const tsqueries = selectPrefixPhrases(phrases, words).map(buildTsquery);
    const matchLists = await Promise.all([
      findPlacesByName(database, phrases.map(buildSearchName), options),
      findPlacesByPrefixes(database, tsqueries, options),
    ]);
    const matches = matchLists.flat();
    if (matches.length > 0) {
      return matches;
    }
  }
  return [];
}

/**
 * Returns exact matches of `query`, then prefix matches by distance from `center`. Only when there
 * are none does it assume one typo.
 */
export async function searchPlaces(
  database: Queryable,
  query: string,
  center: Coordinates | undefined,
): Promise<Place[]> {
  const words = splitWords(query);
  if (words.length === 0) {
    return [];
  }
  const literalMatches = await findLiteralMatches(database, words, center);
  const matches =
    literalMatches.length > 0
      ? literalMatches
      : await findCorrectedMatches(database, words, center);
  return moveFeaturesBeforeTowns(removeDuplicates(matches)).slice(0, MAX_RESULT_COUNT);
}
