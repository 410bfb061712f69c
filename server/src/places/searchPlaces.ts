import type { Queryable } from '../database/database';
import type { Coordinates, Place } from '../database/places';
import { findPlacesByName, findPlacesByPrefixes } from '../database/placeSearch';
import { moveFeaturesBeforeTowns, removeDuplicates } from './resultOrder';
import { buildSearchName, buildTsquery, splitWords } from './searchText';
import { findTypoCorrections } from './typoCorrections';

const MAX_RESULT_COUNT = 20;

async function findMatches(
  database: Queryable,
  phrases: string[][],
  center: Coordinates | undefined,
): Promise<Place[]> {
  if (phrases.length === 0) {
    return [];
  }
  const options = { center, limit: MAX_RESULT_COUNT };
  const [exactMatches, prefixMatches] = await Promise.all([
    findPlacesByName(database, phrases.map(buildSearchName), options),
    findPlacesByPrefixes(database, buildTsquery(phrases), options),
  ]);
  const matches = removeDuplicates([...exactMatches, ...prefixMatches]);
  return moveFeaturesBeforeTowns(matches).slice(0, MAX_RESULT_COUNT);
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
  const matches = await findMatches(database, [words], center);
  if (matches.length > 0) {
    return matches;
  }
  const { wholeWordPhrases, partialPhrases } = await findTypoCorrections(database, words);
  const wholeWordMatches = await findMatches(database, wholeWordPhrases, center);
  if (wholeWordMatches.length > 0) {
    return wholeWordMatches;
  }
  return findMatches(database, partialPhrases, center);
}
