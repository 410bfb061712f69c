import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row. */
export const preferences = sqliteTable('preferences', {
  rowId: integer('row_id').primaryKey(),
  hasCompletedOnboarding: integer('has_completed_onboarding', { mode: 'boolean' })
    .notNull()
    .default(false),
  /** Null follows the locale. */
  unitSystem: text('unit_system', { enum: ['metric', 'imperial'] }),
  appearance: text('appearance', { enum: ['system', 'light', 'dark'] })
    .notNull()
    .default('system'),
  isBackupWifiOnly: integer('is_backup_wifi_only', { mode: 'boolean' }).notNull().default(true),
});

export type Preferences = typeof preferences.$inferSelect;
