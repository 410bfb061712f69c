import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';

/** Holds the objects' bytes. A path is written once, and the database maps each key to a path. */
export interface MediaStore {
  /** Resolves when the content is durable. A failure may leave a part of it at `storagePath`. */
  writeContent(storagePath: string, content: AsyncIterable<Buffer>): Promise<void>;
  /** Returns undefined when nothing is stored at `storagePath`. */
  openContent(storagePath: string): Promise<Readable | undefined>;
  /** Removes `storagePath` and every path below it. A missing path is not an error. */
  removeContent(storagePath: string): Promise<void>;
}

export function getAccountStoragePath(accountId: string): string {
  return `${accountId}/`;
}

/** The client's key is no part of the path, so no key can reach another account's content. */
export function generateStoragePath(accountId: string): string {
  return getAccountStoragePath(accountId) + randomUUID();
}
