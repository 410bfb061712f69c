import type { Queryable } from '../database/database';
import { savePlaces, savePlaceWords, type IndexedPlace, type Place } from '../database/places';
import { buildSearchName, getIndexedWords, getPrefixes, splitWords } from './searchText';

/** Makes `places` searchable. Of several places with one id, the last is kept. */
export async function storePlaces(database: Queryable, places: readonly Place[]): Promise<void> {
  const placesById = new Map<string, IndexedPlace>();
  const vocabulary: string[] = [];
  for (const place of places) {
    const words = getIndexedWords(place.name);
    const searchName = buildSearchName(splitWords(place.name));
    placesById.set(place.id, { ...place, searchName, prefixes: getPrefixes(words) });
    vocabulary.push(...words);
  }
  await savePlaces(database, [...placesById.values()]);
  await savePlaceWords(database, vocabulary);
}
