import type { Database } from '../../../database/database';
import { getUser } from '../../../database/repositories/users';
import type { CredentialStore } from '../../../services/credentialStore';

/**
 * Removes a token that has no account in the database, because iOS keeps keychain items after an
 * uninstall.
 */
export async function clearOrphanedToken(
  database: Database,
  credentialStore: CredentialStore,
): Promise<void> {
  if (getUser(database).accountId === null) {
    await credentialStore.clearToken();
  }
}
