import { isNotNull } from 'drizzle-orm';
import type { Database } from '../database';
import { getSingleRow } from '../rows';
import { users, type User } from '../schema/users';

export function getUser(database: Database): User {
  return getSingleRow(database, users);
}

export function updateUser(database: Database, changes: Partial<User>): void {
  database.update(users).set(changes).run();
}

/** Removes the account and the entitlement that belongs to it. */
export function clearAccount(database: Database): void {
  updateUser(database, {
    accountId: null,
    email: null,
    isSessionExpired: false,
    entitlement: 'free',
    entitlementExpiresAt: null,
    unverifiedSince: null,
  });
}

/** Stores the signed-in account, which does not inherit another account's entitlement. */
export function saveAccount(database: Database, account: { id: string; email: string }): void {
  const previousAccountId = getUser(database).accountId;
  if (previousAccountId !== null && previousAccountId !== account.id) {
    clearAccount(database);
  }
  updateUser(database, { accountId: account.id, email: account.email, isSessionExpired: false });
}

/** Has no effect without an account. */
export function markSessionExpired(database: Database): void {
  database.update(users).set({ isSessionExpired: true }).where(isNotNull(users.accountId)).run();
}
