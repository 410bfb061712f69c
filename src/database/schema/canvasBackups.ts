import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { canvases } from './canvases';
import { tripBackups } from './tripBackups';

/**
 * Names the remote document for a canvas's current elements. Triggers delete the row when an
 * element changes, so the next upload takes a new name and overwrites nothing.
 */
export const canvasBackups = sqliteTable(
  'canvas_backups',
  {
    canvasId: text('canvas_id')
      .primaryKey()
      .references(() => canvases.id, { onDelete: 'cascade' }),
    tripId: text('trip_id')
      .notNull()
      .references(() => tripBackups.tripId, { onDelete: 'cascade' }),
    documentId: text('document_id').notNull(),
  },
  table => [index('canvas_backups_trip_id').on(table.tripId)],
);
