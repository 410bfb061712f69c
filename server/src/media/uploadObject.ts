import type { FastifyBaseLogger } from 'fastify';
import { createHash } from 'node:crypto';
import { lockAuthenticatedAccount } from '../auth/sessions';
import { DatabaseUnavailableError, type Queryable } from '../database/database';
import { findObject, getUsedBytes, saveObject, type MediaObject } from '../database/mediaObjects';
import { deleteRemoval, scheduleRemoval } from '../database/mediaRemovals';
import type { Dependencies } from '../dependencies';
import { addMilliseconds, DAY_MS } from '../durations';
import { completeRemoval } from './completeRemoval';
import { generateStoragePath, type MediaStore } from './mediaStore';
import { checkObjectSize, checkPreconditions, checkQuota, type Preconditions } from './uploadRules';

// Far longer than the request timeout, so the cleanup never removes an upload in progress.
const UNFINISHED_UPLOAD_LIFETIME_MS = DAY_MS;

interface Upload extends Preconditions {
  accountId: string;
  key: string;
  content: AsyncIterable<Buffer>;
  /** The `Content-Length`, or 0 for a chunked body. */
  declaredSizeBytes: number;
}

/** Throws when `upload` must be refused. Returns the object that it would replace. */
async function checkUpload(
  database: Queryable,
  upload: Upload,
  sizeBytes: number,
): Promise<MediaObject | undefined> {
  checkObjectSize(sizeBytes);
  const storedObject = await findObject(database, upload.accountId, upload.key);
  checkPreconditions(upload, storedObject);
  const usedBytes = await getUsedBytes(database, upload.accountId);
  checkQuota(usedBytes - (storedObject?.sizeBytes ?? 0) + sizeBytes);
  return storedObject;
}

async function storeContent(
  mediaStore: MediaStore,
  storagePath: string,
  content: AsyncIterable<Buffer>,
): Promise<Pick<MediaObject, 'sizeBytes' | 'etag'>> {
  const hash = createHash('sha256');
  let sizeBytes = 0;

  async function* measureChunks(): AsyncGenerator<Buffer> {
    for await (const chunk of content) {
      sizeBytes += chunk.length;
      checkObjectSize(sizeBytes);
      hash.update(chunk);
      yield chunk;
    }
  }

  await mediaStore.writeContent(storagePath, measureChunks());
  return { sizeBytes, etag: hash.digest('hex') };
}

/** Points the key at `object`, and returns the object that it replaced. */
async function commitUpload(
  transaction: Queryable,
  upload: Upload,
  object: MediaObject,
): Promise<MediaObject | undefined> {
  // The lock serializes the quota and precondition checks of concurrent uploads.
  await lockAuthenticatedAccount(transaction, upload.accountId);
  const replacedObject = await checkUpload(transaction, upload, object.sizeBytes);
  await saveObject(transaction, upload.accountId, object);
  await deleteRemoval(transaction, object.storagePath);
  if (replacedObject) {
    await scheduleRemoval(transaction, replacedObject.storagePath, object.updatedAt);
  }
  return replacedObject;
}

/**
 * Writes the content to a new path and only then switches the key to it, so a failure at any step
 * leaves the previous object intact.
 */
export async function uploadObject(
  dependencies: Dependencies,
  upload: Upload,
  log: FastifyBaseLogger,
): Promise<MediaObject> {
  const { database, mediaStore, getNow } = dependencies;
  // Refuses before the body is read. `commitUpload` makes the binding check.
  await checkUpload(database, upload, upload.declaredSizeBytes);

  const storagePath = generateStoragePath(upload.accountId);
  // Scheduled before the write, so that the cleanup finds the content if this process dies.
  const removalDueAt = addMilliseconds(getNow(), UNFINISHED_UPLOAD_LIFETIME_MS);
  await scheduleRemoval(database, storagePath, removalDueAt);
  try {
    const { sizeBytes, etag } = await storeContent(mediaStore, storagePath, upload.content);
    const object = { key: upload.key, storagePath, sizeBytes, etag, updatedAt: getNow() };
    const replacedObject = await database.runTransaction(transaction =>
      commitUpload(transaction, upload, object),
    );
    if (replacedObject) {
      await completeRemoval(dependencies, replacedObject.storagePath, log);
    }
    return object;
  } catch (error) {
    // After a lost connection the commit may have succeeded, so the content must stay.
    if (!(error instanceof DatabaseUnavailableError)) {
      await completeRemoval(dependencies, storagePath, log);
    }
    throw error;
  }
}
