import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { tripBackups } from './tripBackups';

/** The queue of remote objects to delete. Triggers add to it when media or a trip is deleted. */
export const remoteDeletions = sqliteTable(
  'remote_deletions',
  {
    key: text('key').primaryKey(),
    tripId: text('trip_id')
      .notNull()
      .references(() => tripBackups.tripId, { onDelete: 'cascade' }),
  },
  table => [index('remote_deletions_trip_id').on(table.tripId)],
);

export type RemoteDeletion = typeof remoteDeletions.$inferSelect;
