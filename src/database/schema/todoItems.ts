import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { trips } from './trips';
import { waypoints } from './waypoints';

/** When the alert of a to-do without a `time` fires. */
export const DEFAULT_ALERT_TIME = '08:00';

export const todoItems = sqliteTable(
  'todo_items',
  {
    /** Also the id of the to-do's notification. */
    id: text('id').primaryKey(),
    tripId: text('trip_id')
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    title: text('title').notNull(),
    dayDate: text('day_date').notNull(),
    time: text('time'),
    waypointId: text('waypoint_id').references(() => waypoints.id, { onDelete: 'set null' }),
    alertEnabled: integer('alert_enabled', { mode: 'boolean' }).notNull(),
    status: text('status', { enum: ['open', 'done'] }).notNull(),
    updatedAt: integer('updated_at').notNull(),
  },
  table => [
    index('todo_items_trip_id').on(table.tripId, table.status, table.dayDate),
    index('todo_items_day').on(table.tripId, table.dayDate, table.status),
    index('todo_items_alert').on(table.alertEnabled, table.status, table.dayDate),
    index('todo_items_waypoint_id').on(table.waypointId),
  ],
);

export type TodoItem = typeof todoItems.$inferSelect;
