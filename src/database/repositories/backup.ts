import type { Database } from '../database';
import { accountBackups } from '../schema/accountBackups';
import { mediaAssets } from '../schema/mediaAssets';
import { tripBackups } from '../schema/tripBackups';

/** The tables that `resetBackupState` changes. */
export const BACKUP_STATE_TABLES = [accountBackups, tripBackups, mediaAssets];

/** Clears all remote state and the deletion queue. Upload states return to `local`. */
export function resetBackupState(database: Database): void {
  database.delete(accountBackups).run();
  database.delete(tripBackups).run();
  database.update(mediaAssets).set({ uploadState: 'local', remoteKey: null }).run();
}
