import type { FastifyBaseLogger } from 'fastify';
import { resetCodeRequests } from '../auth/codeRequestLimits';
import { deleteAccountRow, type Account } from '../database/accounts';
import { scheduleRemoval } from '../database/mediaRemovals';
import { deleteCode } from '../database/signInCodes';
import type { Dependencies } from '../dependencies';
import { completeRemoval } from '../media/completeRemoval';
import { getAccountStoragePath } from '../media/mediaStore';

/** Deletes every row and file of `account`, including the record that it has used its trial. */
export async function deleteAccount(
  dependencies: Dependencies,
  account: Account,
  log: FastifyBaseLogger,
): Promise<void> {
  const storagePath = getAccountStoragePath(account.id);
  await dependencies.database.runTransaction(async transaction => {
    await deleteCode(transaction, account.email);
    await resetCodeRequests(transaction, account.email);
    await deleteAccountRow(transaction, account.id);
    await scheduleRemoval(transaction, storagePath, dependencies.getNow());
  });
  await completeRemoval(dependencies, storagePath, log);
}
