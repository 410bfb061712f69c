import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { trips } from './trips';

export const waypoints = sqliteTable(
  'waypoints',
  {
    id: text('id').primaryKey(),
    tripId: text('trip_id')
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    name: text('name').notNull(),
    lat: real('lat').notNull(),
    lon: real('lon').notNull(),
    elevationMeters: real('elevation_meters'),
    note: text('note').notNull(),
    /** Identifies the origin (a place, a GPX point, a dropped pin); unique within a trip. */
    sourceId: text('source_id').notNull(),
    /** The position in the trip: 1 to the waypoint count, without gaps. */
    order: integer('sort_order').notNull(),
    visited: integer('visited', { mode: 'boolean' }).notNull(),
  },
  table => [
    uniqueIndex('waypoints_source_id').on(table.tripId, table.sourceId),
    index('waypoints_order').on(table.tripId, table.order),
    index('waypoints_next').on(table.tripId, table.visited, table.order),
  ],
);

export type Waypoint = typeof waypoints.$inferSelect;
