import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { trips } from './trips';

export type TrackPoint = [lat: number, lon: number, elevationMeters: number | null];

/** A trip has at most one track: the line of its route, in walking direction. */
export const tracks = sqliteTable('tracks', {
  tripId: text('trip_id')
    .primaryKey()
    .references(() => trips.id, { onDelete: 'cascade' }),
  name: text('name').notNull(),
  points: text('points', { mode: 'json' }).$type<TrackPoint[]>().notNull(),
});

export type Track = typeof tracks.$inferSelect;
