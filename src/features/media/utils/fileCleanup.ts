import type { Database } from '../../../database/database';
import { listStoredPaths } from '../../../database/repositories/storedPaths';
import { findTrip } from '../../../database/repositories/trips';
import type { DirectoryEntry, Files } from '../../../services/files';
import { EXPORTS_DIRECTORY, TEMPORARY_DIRECTORY } from '../../../utils/cachePaths';
import { getTripDirectory, TRIPS_DIRECTORY } from '../../../utils/tripPaths';

interface StoredEntry extends DirectoryEntry {
  /** Relative to the documents directory. */
  path: string;
}

async function listDescendants(files: Files, directory: string): Promise<StoredEntry[]> {
  const descendants: StoredEntry[] = [];
  for (const entry of await files.listDirectory(files.getDocumentPath(directory))) {
    const path = `${directory}/${entry.name}`;
    descendants.push({ ...entry, path });
    if (entry.isDirectory) {
      descendants.push(...(await listDescendants(files, path)));
    }
  }
  return descendants;
}

function findOrphanedPaths(database: Database, tripId: string, entries: StoredEntry[]): string[] {
  if (!findTrip(database, tripId)) {
    return [getTripDirectory(tripId)];
  }
  const storedPaths = new Set(listStoredPaths(database, tripId));
  return entries
    .filter(entry => !entry.isDirectory && !storedPaths.has(entry.path))
    .map(entry => entry.path);
}

/**
 * Removes the files below `trips/` that no row refers to. Files are written before their rows, so
 * a trip in which anything has changed since `cutoffTime` is left alone. A failed read rejects.
 */
export async function removeOrphanedFiles(
  database: Database,
  files: Files,
  cutoffTime: number,
): Promise<void> {
  const tripEntries = await files.listDirectory(files.getDocumentPath(TRIPS_DIRECTORY));

  for (const tripEntry of tripEntries.filter(entry => entry.isDirectory)) {
    const directory = getTripDirectory(tripEntry.name);
    const entries = await listDescendants(files, directory);
    // A moved or unzipped file keeps its old time, but updates the time of its directory. Reading
    // the directories last also reveals a file that arrived during the listing.
    const subdirectories = await files.listDirectory(files.getDocumentPath(directory));
    if ([tripEntry, ...entries, ...subdirectories].every(entry => entry.modifiedAt < cutoffTime)) {
      const orphanedPaths = findOrphanedPaths(database, tripEntry.name, entries);
      await Promise.all(orphanedPaths.map(path => files.remove(files.getDocumentPath(path))));
    }
  }
}

/** Removes the app's own cache entries that were last changed before `cutoffTime`. */
export async function removeStaleCacheFiles(files: Files, cutoffTime: number): Promise<void> {
  for (const directory of [EXPORTS_DIRECTORY, TEMPORARY_DIRECTORY]) {
    for (const { name, modifiedAt } of await files.listDirectory(files.getCachePath(directory))) {
      if (modifiedAt < cutoffTime) {
        await files.remove(files.getCachePath(`${directory}/${name}`));
      }
    }
  }
}
