import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const ENTITLEMENTS = ['free', 'trial', 'basic', 'plus'] as const;

/** One row: the hiker who holds this phone, with or without an account. */
export const users = sqliteTable('users', {
  rowId: integer('row_id').primaryKey(),
  accountId: text('account_id'),
  email: text('email'),
  /** Set when the server answers 401; cleared by the next sign-in. */
  isSessionExpired: integer('is_session_expired', { mode: 'boolean' }).notNull().default(false),
  /** The last known entitlement, which may have expired since. */
  entitlement: text('entitlement', { enum: ENTITLEMENTS }).notNull().default('free'),
  entitlementExpiresAt: integer('entitlement_expires_at'),
  /** The time of the first failed verification since the last successful one. */
  unverifiedSince: integer('unverified_since'),
});

export type User = typeof users.$inferSelect;
export type Entitlement = User['entitlement'];
