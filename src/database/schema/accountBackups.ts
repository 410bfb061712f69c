import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The outcome of this phone's backup runs, for each account that has signed in on it. */
export const accountBackups = sqliteTable('account_backups', {
  accountId: text('account_id').primaryKey(),
  lastSuccessAt: integer('last_success_at'),
  /** Why the last run stopped, or null when it reached its end. */
  failure: text('failure', { enum: ['network', 'plusRequired', 'quotaExceeded', 'unexpected'] }),
  usedBytes: integer('used_bytes'),
  quotaBytes: integer('quota_bytes'),
  /** Trips of other accounts that the hiker chose not to upload to this one. */
  declinedTripIds: text('declined_trip_ids', { mode: 'json' })
    .$type<string[]>()
    .notNull()
    .default([]),
});

export type AccountBackup = typeof accountBackups.$inferSelect;
export type BackupFailure = NonNullable<AccountBackup['failure']>;
