import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { canvases } from './canvases';

export const elementContentColumns = {
  kind: text('kind').notNull(),
  x: real('x').notNull(),
  y: real('y').notNull(),
  width: real('width').notNull(),
  height: real('height').notNull(),
  rotation: real('rotation').notNull(),
  z: integer('z').notNull(),
  /**
   * JSON whose shape depends on `kind`; an image's holds its `mediaId`. It is read as text so
   * that one unreadable row does not fail the query.
   */
  payload: text('payload').notNull(),
};

export const canvasElements = sqliteTable(
  'canvas_elements',
  {
    id: text('id').primaryKey(),
    canvasId: text('canvas_id')
      .notNull()
      .references(() => canvases.id, { onDelete: 'cascade' }),
    ...elementContentColumns,
  },
  table => [index('canvas_elements_canvas_id').on(table.canvasId, table.kind)],
);

export type CanvasElementRow = typeof canvasElements.$inferSelect;
