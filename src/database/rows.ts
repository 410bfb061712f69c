import { count, getTableName, type SQL } from 'drizzle-orm';
import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './database';

// SQLite binds at most 32,766 parameters in one statement.
const INSERT_BATCH_SIZE = 500;

/** Inserts any number of `rows`, including none. */
export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: readonly SQLiteInsertValue<Table>[],
): void {
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    database
      .insert(table)
      .values(rows.slice(offset, offset + INSERT_BATCH_SIZE))
      .run();
  }
}

/** Returns the row of a single-row `table`, which `prepareDatabase` inserts. */
export function getSingleRow<Table extends SQLiteTable>(
  database: Database,
  table: Table,
): Table['$inferSelect'] {
  const row = database.select().from(table).get();
  if (!row) {
    throw new Error(`table ${getTableName(table)} must hold one row, found none`);
  }
  return row;
}

export function countRows(
  database: Database,
  table: SQLiteTable,
  condition: SQL | undefined,
): number {
  return database.select({ rowCount: count() }).from(table).where(condition).get()?.rowCount ?? 0;
}
