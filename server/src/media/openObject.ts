import type { Readable } from 'node:stream';
import { findObject, type MediaObject } from '../database/mediaObjects';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';

/** Returns the object and a stream of its content, or throws `not_found`. */
export async function openObject(
  { database, mediaStore }: Dependencies,
  accountId: string,
  key: string,
): Promise<{ object: MediaObject; content: Readable }> {
  let object = await findObject(database, accountId, key);
  while (object) {
    const { storagePath } = object;
    const content = await mediaStore.openContent(storagePath);
    if (content) {
      return { object, content };
    }
    // A concurrent request can replace or delete the object after its row was read.
    object = await findObject(database, accountId, key);
    if (object?.storagePath === storagePath) {
      throw new Error(`the media store has no content at storagePath ${storagePath}`);
    }
  }
  throw new ApiError('not_found', `the account has no object with key ${key}`);
}
