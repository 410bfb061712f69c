import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * The columns of `canvas_elements`, without its foreign key. An import fills this table one canvas
 * at a time, so that a long journal is never in memory at once and still commits atomically.
 */
export const stagedElements = sqliteTable('staged_elements', {
  id: text('id').notNull(),
  canvasId: text('canvas_id').notNull(),
  kind: text('kind').notNull(),
  x: real('x').notNull(),
  y: real('y').notNull(),
  width: real('width').notNull(),
  height: real('height').notNull(),
  rotation: real('rotation').notNull(),
  z: integer('z').notNull(),
  payload: text('payload').notNull(),
});
