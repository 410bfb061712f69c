import type { Queryable } from './database';

/** Records that the cleanup may remove `storagePath` from the media store after `dueAt`. */
export async function scheduleRemoval(
  database: Queryable,
  storagePath: string,
  dueAt: Date,
): Promise<void> {
  await database.query(
    'INSERT INTO media_removals (storage_path, due_at) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [storagePath, dueAt],
  );
}

export async function deleteRemoval(database: Queryable, storagePath: string): Promise<void> {
  await database.query('DELETE FROM media_removals WHERE storage_path = $1', [storagePath]);
}

export async function listDueRemovals(database: Queryable, now: Date): Promise<string[]> {
  const rows = await database.query<{ storagePath: string }>(
    'SELECT storage_path AS "storagePath" FROM media_removals WHERE due_at <= $1',
    [now],
  );
  return rows.map(row => row.storagePath);
}
