import { existsSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import type { Queryable } from '../../server/src/database/database';

// The name is fixed, so that the files outlive a restart as the rows in the dev database do.
export const DEV_MEDIA_DIRECTORY = path.join(tmpdir(), `ridgenote-dev-media-${userInfo().uid}`);

/** Deletes the objects whose files the system has cleared from its temporary directory. */
export async function deleteObjectsWithoutContent(
  database: Queryable,
  mediaDirectory: string,
): Promise<void> {
  const rows = await database.query<{ storagePath: string }>(
    'SELECT storage_path AS "storagePath" FROM media_objects',
  );
  const missingPaths = rows
    .map(row => row.storagePath)
    .filter(storagePath => !existsSync(path.join(mediaDirectory, storagePath)));
  await database.query('DELETE FROM media_objects WHERE storage_path = ANY($1)', [missingPaths]);
}
