import { index, integer, sqliteTable, text, type AnySQLiteColumn } from 'drizzle-orm/sqlite-core';
import { mediaAssets } from './mediaAssets';

export const COVER_NAMES = [
  'alpine-trail',
  'summit-sunset',
  'forest-creek',
  'autumn-ridge',
  'evening-meadow',
] as const;

export const trips = sqliteTable(
  'trips',
  {
    id: text('id').primaryKey(),
    /** The account that the trip is attached to, or null when it was created without one. */
    userId: text('user_id'),
    name: text('name').notNull(),
    startDate: text('start_date').notNull(),
    endDate: text('end_date').notNull(),
    notes: text('notes').notNull(),
    coverName: text('cover_name', { enum: COVER_NAMES }).notNull(),
    /** The hiker's own cover photo; it takes precedence over `coverName`. */
    coverMediaId: text('cover_media_id').references((): AnySQLiteColumn => mediaAssets.id, {
      onDelete: 'set null',
    }),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
  },
  table => [
    index('trips_end_date').on(table.endDate),
    index('trips_cover_media_id').on(table.coverMediaId),
  ],
);

export type Trip = typeof trips.$inferSelect;
export type CoverName = Trip['coverName'];
