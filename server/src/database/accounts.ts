import assert from 'node:assert';
import type { Queryable } from './database';

export const ENTITLEMENTS = ['free', 'trial', 'basic', 'plus'] as const;

export type Entitlement = (typeof ENTITLEMENTS)[number];

export interface Account {
  id: string;
  email: string;
  /** The level that was last granted, which may have expired. */
  entitlement: Entitlement;
  entitlementExpiresAt: Date | null;
  hasUsedTrial: boolean;
}

export const ACCOUNT_COLUMNS = `id, email, entitlement,
  entitlement_expires_at AS "entitlementExpiresAt", has_used_trial AS "hasUsedTrial"`;

export async function findOrCreateAccount(database: Queryable, email: string): Promise<Account> {
  // DO NOTHING would return no row for an existing account.
  const [account] = await database.query<Account>(
    `INSERT INTO accounts (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING ${ACCOUNT_COLUMNS}`,
    [email],
  );
  assert(account);
  return account;
}

/** Returns the account, and blocks other writers of it until `transaction` ends. */
export async function lockAccount(
  transaction: Queryable,
  accountId: string,
): Promise<Account | undefined> {
  const [account] = await transaction.query<Account>(
    `SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE id = $1 FOR UPDATE`,
    [accountId],
  );
  return account;
}

/** Returns the updated account, or undefined when no account has `email`. */
export async function updateEntitlement(
  database: Queryable,
  email: string,
  entitlement: Entitlement,
  expiresAt: Date | null,
): Promise<Account | undefined> {
  const [account] = await database.query<Account>(
    `UPDATE accounts
     SET entitlement = $2, entitlement_expires_at = $3, has_used_trial = has_used_trial OR $2 = 'trial'
     WHERE email = $1
     RETURNING ${ACCOUNT_COLUMNS}`,
    [email, entitlement, expiresAt],
  );
  return account;
}

/** Also deletes the account's sessions and media rows, through their foreign keys. */
export async function deleteAccountRow(database: Queryable, accountId: string): Promise<void> {
  await database.query('DELETE FROM accounts WHERE id = $1', [accountId]);
}
