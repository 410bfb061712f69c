import { index, integer, sqliteTable, text, type AnySQLiteColumn } from 'drizzle-orm/sqlite-core';
import { trips } from './trips';

/** Paths are relative to the documents directory. */
export const canvases = sqliteTable(
  'canvases',
  {
    id: text('id').primaryKey(),
    tripId: text('trip_id')
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    type: text('type', { enum: ['moments', 'shapes'] }).notNull(),
    title: text('title').notNull(),
    dayDate: text('day_date').notNull(),
    dotGrid: integer('dot_grid', { mode: 'boolean' }).notNull(),
    /** Incremented by every change to what the page shows. */
    revision: integer('revision').notNull(),
    backgroundType: text('background_type', { enum: ['none', 'nightSky', 'canvas'] }).notNull(),
    backgroundCanvasId: text('background_canvas_id').references(
      (): AnySQLiteColumn => canvases.id,
      { onDelete: 'set null' },
    ),
    /** The flattened image of the source canvas; it outlives the source. */
    backgroundPath: text('background_path'),
    /** The source's revision when it was last flattened, or when a refresh was last declined. */
    backgroundRevision: integer('background_revision'),
    thumbnailPath: text('thumbnail_path'),
    /** The revision that the thumbnail shows. */
    thumbnailRevision: integer('thumbnail_revision'),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
  },
  table => [
    index('canvases_trip_id').on(table.tripId, table.createdAt),
    index('canvases_background_canvas_id').on(table.backgroundCanvasId),
  ],
);

export type Canvas = typeof canvases.$inferSelect;
