import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A trip's cloud backup. The row outlives the trip until the remote objects are deleted. */
export const tripBackups = sqliteTable('trip_backups', {
  tripId: text('trip_id').primaryKey(),
  accountId: text('account_id').notNull(),
  /** Triggers set `changed` on every write to the trip's archived records. */
  documentState: text('document_state', { enum: ['changed', 'uploading', 'uploaded', 'failed'] })
    .notNull()
    .default('changed'),
  /** The ETag of the remote trip document that this phone last wrote or restored. */
  etag: text('etag'),
  /** The ETag of a remote trip document that another phone wrote. It suspends the backup. */
  conflictEtag: text('conflict_etag'),
  /** The `snapshotId` of an upload whose response has not arrived. */
  pendingSnapshotId: text('pending_snapshot_id'),
  /** The images that a restore left out, because the other phone had not uploaded them yet. */
  omittedKeys: text('omitted_keys', { mode: 'json' }).$type<string[]>().notNull().default([]),
});

export type TripBackup = typeof tripBackups.$inferSelect;
