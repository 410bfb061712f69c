import type { Queryable } from './database';
import type { Coordinates, Place } from './places';

// Up to this many matches are sorted; for more, a nearest-neighbor scan is faster.
const MAX_SORTED_MATCH_COUNT = 1000;

const MATCH_COLUMNS = `id, name, kind, region, lat, lon, elevation_meters AS "elevationMeters",
  population, search_name AS "searchName"`;
// In each query, $2 and $3 are the center. Without one, every distance is null.
const DISTANCE = 'location <-> to_unit_vector($2, $3)';
const KIND_RANK = "CASE kind WHEN 'other' THEN 2 WHEN 'town' THEN 1 ELSE 0 END";
const PROMINENCE = 'population DESC NULLS LAST, elevation_meters DESC NULLS LAST, id';

export interface PlaceMatch extends Place {
  searchName: string;
}

interface SearchOptions {
  center: Coordinates | undefined;
  limit: number;
}

/** Returns the places that have one of `searchNames`: natural features, then towns. */
export function findPlacesByName(
  database: Queryable,
  searchNames: string[],
  { center, limit }: SearchOptions,
): Promise<PlaceMatch[]> {
  return database.query(
    `SELECT ${MATCH_COLUMNS} FROM places WHERE search_name = ANY($1)
     ORDER BY ${KIND_RANK}, ${DISTANCE}, ${PROMINENCE} LIMIT $4`,
    [searchNames, center?.lat, center?.lon, limit],
  );
}

/** Scans outward from `center`, which is fast only when `tsqueries` have many matches. */
export function scanNearestPlaces(
  database: Queryable,
  tsqueries: string[],
  center: Coordinates,
  limit: number,
): Promise<PlaceMatch[]> {
  // strip(prefixes) selects the GiST index.
  return database.query(
    `SELECT ${MATCH_COLUMNS} FROM places WHERE strip(prefixes) @@ $1::tsquery
     ORDER BY ${DISTANCE} LIMIT $4`,
    [tsqueries.join(' | '), center.lat, center.lon, limit],
  );
}

/** Returns the nearest places that match one of `tsqueries`, or prominent ones without a center. */
export async function findPlacesByPrefixes(
  database: Queryable,
  tsqueries: string[],
  { center, limit }: SearchOptions,
): Promise<PlaceMatch[]> {
  // MATERIALIZED hides the LIMIT from the planner, which could otherwise scan the whole table in
  // the hope of early matches. Rows past the LIMIT are still not read.
  const sortedMatches = await database.query<PlaceMatch & { isTruncated: boolean }>(
    `WITH matches AS MATERIALIZED (
       SELECT places.* FROM unnest($1::tsquery[]) AS phrase JOIN places ON prefixes @@ phrase
     )
     SELECT ${MATCH_COLUMNS}, count(*) OVER () > ${MAX_SORTED_MATCH_COUNT} AS "isTruncated"
     FROM (SELECT * FROM matches LIMIT ${MAX_SORTED_MATCH_COUNT + 1}) AS candidates
     ORDER BY ${DISTANCE}, ${KIND_RANK}, ${PROMINENCE} LIMIT $4`,
    [tsqueries, center?.lat, center?.lon, limit],
  );
  if (!center || !sortedMatches[0]?.isTruncated) {
    return sortedMatches;
  }
  return scanNearestPlaces(database, tsqueries, center, limit);
}

export async function isCommonPrefix(database: Queryable, prefix: string): Promise<boolean> {
  const rows = await database.query('SELECT FROM common_prefixes WHERE prefix = $1', [prefix]);
  return rows.length > 0;
}

/** Returns those of `candidates` that are a word of some place name. */
export async function findKnownWords(
  database: Queryable,
  candidates: string[],
): Promise<Set<string>> {
  // The subquery hides the number of candidates, for which the planner would scan the whole table.
  const rows = await database.query<{ word: string }>(
    'SELECT word FROM place_words WHERE word = ANY(ARRAY(SELECT unnest($1::text[])))',
    [candidates],
  );
  return new Set(rows.map(row => row.word));
}

/** Returns those of `candidates` with which a word of some place name starts. */
export async function findKnownPrefixes(
  database: Queryable,
  candidates: string[],
): Promise<Set<string>> {
  const rows = await database.query<{ prefix: string }>(
    `SELECT prefix FROM unnest($1::text[]) AS prefix,
       LATERAL (SELECT word FROM place_words WHERE word >= prefix ORDER BY word LIMIT 1) AS next_word
     WHERE starts_with(word, prefix)`,
    [candidates],
  );
  return new Set(rows.map(row => row.prefix));
}
