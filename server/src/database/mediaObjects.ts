import type { Queryable } from './database';

export interface MediaObject {
  key: string;
  storagePath: string;
  sizeBytes: number;
  /** The SHA-256 of the content, in hexadecimal. */
  etag: string;
  updatedAt: Date;
}

const OBJECT_COLUMNS = `key, storage_path AS "storagePath", size_bytes AS "sizeBytes", etag,
  updated_at AS "updatedAt"`;

export function listObjects(database: Queryable, accountId: string): Promise<MediaObject[]> {
  return database.query(
    `SELECT ${OBJECT_COLUMNS} FROM media_objects WHERE account_id = $1 ORDER BY key`,
    [accountId],
  );
}

export async function findObject(
  database: Queryable,
  accountId: string,
  key: string,
): Promise<MediaObject | undefined> {
  const [object] = await database.query<MediaObject>(
    `SELECT ${OBJECT_COLUMNS} FROM media_objects WHERE account_id = $1 AND key = $2`,
    [accountId, key],
  );
  return object;
}

export async function getUsedBytes(database: Queryable, accountId: string): Promise<number> {
  const [row] = await database.query<{ usedBytes: number | null }>(
    'SELECT sum(size_bytes)::double precision AS "usedBytes" FROM media_objects WHERE account_id = $1',
    [accountId],
  );
  return row?.usedBytes ?? 0;
}

export async function saveObject(
  database: Queryable,
  accountId: string,
  object: MediaObject,
): Promise<void> {
  await database.query(
    `INSERT INTO media_objects (account_id, key, storage_path, size_bytes, etag, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (account_id, key) DO UPDATE
     SET storage_path = $3, size_bytes = $4, etag = $5, updated_at = $6`,
    [accountId, object.key, object.storagePath, object.sizeBytes, object.etag, object.updatedAt],
  );
}

/** Returns the deleted object, or undefined when there was none. */
export async function deleteObjectRow(
  database: Queryable,
  accountId: string,
  key: string,
): Promise<MediaObject | undefined> {
  const [object] = await database.query<MediaObject>(
    `DELETE FROM media_objects WHERE account_id = $1 AND key = $2 RETURNING ${OBJECT_COLUMNS}`,
    [accountId, key],
  );
  return object;
}
