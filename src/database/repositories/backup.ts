import { eq } from 'drizzle-orm';
import type { Database } from '../database';
import { accountBackups, type AccountBackup } from '../schema/accountBackups';
import { mediaAssets } from '../schema/mediaAssets';
import { tripBackups } from '../schema/tripBackups';
import { resetMediaUploads } from './mediaUploads';

/** The tables that a backup run and `resetBackupState` change. */
export const BACKUP_STATE_TABLES = [accountBackups, tripBackups, mediaAssets];

/** Clears all remote state and the deletion queue. Upload states return to `local`. */
export function resetBackupState(database: Database): void {
  database.delete(accountBackups).run();
  database.delete(tripBackups).run();
  resetMediaUploads(database);
}

export function findAccountBackup(database: Database, accountId: string): AccountBackup | null {
  const condition = eq(accountBackups.accountId, accountId);
  return database.select().from(accountBackups).where(condition).get() ?? null;
}

export function updateAccountBackup(
  database: Database,
  accountId: string,
  changes: Partial<AccountBackup>,
): void {
  database
    .insert(accountBackups)
    .values({ ...changes, accountId })
    .onConflictDoUpdate({ target: accountBackups.accountId, set: changes })
    .run();
}
