import type { FastifyBaseLogger } from 'fastify';
import { lockAuthenticatedAccount } from '../auth/sessions';
import { deleteObjectRow } from '../database/mediaObjects';
import { scheduleRemoval } from '../database/mediaRemovals';
import type { Dependencies } from '../dependencies';
import { completeRemoval } from './completeRemoval';

/** Deletes the row and then the content. A missing object is not an error. */
export async function deleteObject(
  dependencies: Dependencies,
  accountId: string,
  key: string,
  log: FastifyBaseLogger,
): Promise<void> {
  const deletedObject = await dependencies.database.runTransaction(async transaction => {
    await lockAuthenticatedAccount(transaction, accountId);
    const object = await deleteObjectRow(transaction, accountId, key);
    if (object) {
      await scheduleRemoval(transaction, object.storagePath, dependencies.getNow());
    }
    return object;
  });
  if (deletedObject) {
    await completeRemoval(dependencies, deletedObject.storagePath, log);
  }
}
