import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row, shared by every lined panel. */
export const linedSettings = sqliteTable('lined_settings', {
  rowId: integer('row_id').primaryKey(),
  spacing: integer('spacing').notNull().default(32),
  primaryColor: text('primary_color').notNull().default('#9DB4F5'),
  alternate: integer('alternate', { mode: 'boolean' }).notNull().default(false),
  secondColor: text('second_color').notNull().default('#F2A99B'),
  thickness: real('thickness').notNull().default(1),
});

export type LinedSettings = typeof linedSettings.$inferSelect;
