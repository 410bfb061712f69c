import path from 'node:path';
import type { Database, Queryable } from '../../server/src/database/database';
import { importGazetteer } from '../../server/src/gazetteer/importGazetteer';
import { storePlaces } from '../../server/src/places/storePlaces';
import { SAMPLE_PLACES } from '../fixtures/sampleTrip/samplePlaces';

export const DEFAULT_PLACES_PATH = path.resolve(__dirname, '../../server/data/places.csv.gz');

/** Makes the sample trip's waypoints searchable. */
export async function storeSamplePlaces(database: Queryable): Promise<void> {
  const defaults = { region: 'Washington, United States', elevationMeters: null, population: null };
  await storePlaces(
    database,
    SAMPLE_PLACES.map(place => ({ ...defaults, ...place })),
  );
}

/** Loads the sample places, and the default places unless an earlier start has loaded them. */
export async function loadDevPlaces(database: Database): Promise<void> {
  await storeSamplePlaces(database);
  // Only the default file has Natural Earth ids, and an import is all or nothing.
  const rows = await database.query("SELECT FROM places WHERE id LIKE 'ne:%' LIMIT 1");
  if (rows.length === 0) {
    console.log('Loading the default places. Until then, search finds only the sample waypoints.');
    const { importedCount } = await importGazetteer(database, DEFAULT_PLACES_PATH);
    console.log(`Loaded ${importedCount} places.`);
  }
}
