import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { elementContentColumns } from './canvasElements';

/**
 * The columns of `canvas_elements`, without its keys. An import fills this table one canvas at a
 * time, so that a long journal is never in memory at once and still commits atomically.
 */
export const stagedElements = sqliteTable('staged_elements', {
  id: text('id').notNull(),
  canvasId: text('canvas_id').notNull(),
  ...elementContentColumns,
});
