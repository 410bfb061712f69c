import type { Queryable } from '../database/database';
import type { Coordinates, Place } from '../database/places';
import { findPlacesByName, findPlacesByPrefixes } from '../database/placeSearch';
import { moveFeaturesBeforeTowns, removeDuplicates } from './resultOrder';
import { buildSearchName, buildTsquery, splitWords } from './searchText';
import { findTypoCorrections } from './typoCorrections';

const MAX_RESULT_COUNT = 20;

/**
 * Returns exact matches of `query`, then prefix matches by distance from `center`. Only when there
 * are none does it assume one typo.
 */
export async function searchPlaces(
  database: Queryable,
  query: string,
  center: Coordinates | undefined,
): Promise<Place[]> {
  async function findMatches(searchNames: string[], phrases: string[][]): Promise<Place[]> {
    const options = { center, limit: MAX_RESULT_COUNT };
    const exactMatches = await findPlacesByName(database, searchNames, options);
    const prefixMatches = await findPlacesByPrefixes(database, phrases.map(buildTsquery), options);
    const matches = removeDuplicates([...exactMatches, ...prefixMatches]);
    return moveFeaturesBeforeTowns(matches).slice(0, MAX_RESULT_COUNT);
  }

  const words = splitWords(query);
  if (words.length === 0) {
    return [];
  }
  const literalMatches = await findMatches([buildSearchName(words)], [words]);
  if (literalMatches.length > 0) {
    return literalMatches;
  }
  const corrections = await findTypoCorrections(database, words);
  const wholeWordMatches = await findMatches(corrections.searchNames, corrections.wholeWordPhrases);
  if (wholeWordMatches.length > 0) {
    return wholeWordMatches;
  }
  return findMatches([], corrections.partialPhrases);
}
