import type { Queryable } from './database';

export const PLACE_KINDS = [
  'peak',
  'pass',
  'range',
  'valley',
  'landform',
  'glacier',
  'lake',
  'river',
  'waterfall',
  'spring',
  'coast',
  'island',
  'forest',
  'park',
  'trail',
  'campsite',
  'hut',
  'town',
  'other',
] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number];

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Place extends Coordinates {
  /** `SOURCE:ID`, such as `gnis:1533614`. */
  id: string;
  name: string;
  kind: PlaceKind;
  region: string | null;
  elevationMeters: number | null;
  population: number | null;
}

export interface IndexedPlace extends Place {
  searchName: string;
  prefixes: string[];
}

/** Inserts or updates `places`, whose ids must be distinct. Unchanged rows are not rewritten. */
export async function savePlaces(database: Queryable, places: IndexedPlace[]): Promise<void> {
  // A GeoNames dump names only the country, which must not replace a stored "Province, Country".
  await database.query(
    `INSERT INTO places AS stored
       (id, name, kind, region, lat, lon, elevation_meters, population, search_name, prefixes)
     SELECT id, name, kind, region, lat, lon, "elevationMeters", population, "searchName",
       array_to_tsvector(prefixes)
     FROM jsonb_to_recordset($1) AS imported (
       id text, name text, kind text, region text, lat float8, lon float8,
       "elevationMeters" float8, population float8, "searchName" text, prefixes text[]
     )
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, kind = excluded.kind, lat = excluded.lat, lon = excluded.lon,
       elevation_meters = excluded.elevation_meters, population = excluded.population,
       search_name = excluded.search_name, prefixes = excluded.prefixes,
       region = CASE WHEN split_part(stored.region, ', ', -1) = excluded.region
                     THEN stored.region ELSE excluded.region END
     WHERE stored IS DISTINCT FROM excluded`,
    [JSON.stringify(places)],
  );
}

export async function savePlaceWords(database: Queryable, words: string[]): Promise<void> {
  await database.query(
    'INSERT INTO place_words SELECT DISTINCT unnest($1::text[]) ON CONFLICT DO NOTHING',
    [words],
  );
}

/** Blocks other imports, but not searches, until `transaction` ends. */
export async function lockPlaces(transaction: Queryable): Promise<void> {
  await transaction.query('LOCK TABLE places IN SHARE ROW EXCLUSIVE MODE');
}

/** Updates the statistics that searches rely on, and merges the pending entries of the GIN index. */
export async function optimizePlaces(database: Queryable): Promise<void> {
  await database.query('VACUUM ANALYZE places, place_words');
  await database.query('REFRESH MATERIALIZED VIEW common_prefixes');
}
