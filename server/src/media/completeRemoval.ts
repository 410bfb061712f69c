import type { FastifyBaseLogger } from 'fastify';
import { deleteRemoval } from '../database/mediaRemovals';
import type { Dependencies } from '../dependencies';

/** Carries out a scheduled removal. After a failure it stays scheduled for the next cleanup. */
export async function completeRemoval(
  { database, mediaStore }: Dependencies,
  storagePath: string,
  log: FastifyBaseLogger,
): Promise<void> {
  try {
    await mediaStore.removeContent(storagePath);
    await deleteRemoval(database, storagePath);
  } catch (error) {
    log.error({ err: error, storagePath }, 'media removal failed');
  }
}
