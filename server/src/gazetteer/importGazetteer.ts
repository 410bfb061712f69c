import type { Database, Queryable } from '../database/database';
import { lockPlaces, optimizePlaces, type Place } from '../database/places';
import { storePlaces } from '../places/storePlaces';
import { readGazetteer } from './readGazetteer';

const BATCH_SIZE = 5000;

interface ImportResult {
  importedCount: number;
  /** The number of rows without usable coordinates. */
  skippedCount: number;
}

type ProgressListener = (importedCount: number) => void;

async function storeGazetteer(
  transaction: Queryable,
  filePath: string,
  onProgress?: ProgressListener,
): Promise<ImportResult> {
  let importedCount = 0;
  let skippedCount = 0;
  let batch: Place[] = [];
  for await (const place of readGazetteer(filePath)) {
    if (!place) {
      skippedCount += 1;
      continue;
    }
    batch.push(place);
    importedCount += 1;
    if (batch.length === BATCH_SIZE) {
      await storePlaces(transaction, batch);
      onProgress?.(importedCount);
      batch = [];
    }
  }
  if (importedCount === 0) {
    throw new Error(`none of the ${skippedCount} rows has decimal coordinates, such as 46.85`);
  }
  await storePlaces(transaction, batch);
  return { importedCount, skippedCount };
}

/** Adds or updates the places of a file in one transaction, so a malformed file changes nothing. */
export async function importGazetteer(
  database: Database,
  filePath: string,
  onProgress?: ProgressListener,
): Promise<ImportResult> {
  const result = await database.runTransaction(async transaction => {
    await lockPlaces(transaction);
    return storeGazetteer(transaction, filePath, onProgress).catch((cause: Error) => {
      throw new Error(`nothing was imported from ${filePath}: ${cause.message}`, { cause });
    });
  });
  await optimizePlaces(database);
  return result;
}
