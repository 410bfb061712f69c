import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * What this phone was last asked to deliver. The system forgets an alert once it has fired, so
 * without these rows a move to an earlier time zone would fire it again. Not part of a backup.
 */
export const scheduledAlerts = sqliteTable('scheduled_alerts', {
  /** Not a foreign key: the row must outlive a deletion that is then undone. */
  todoId: text('todo_id').primaryKey(),
  date: text('date').notNull(),
  time: text('time').notNull(),
  /** The instant of `date` and `time` in the zone in which the alert was scheduled. */
  timestamp: integer('timestamp').notNull(),
});

export type ScheduledAlert = typeof scheduledAlerts.$inferSelect;
