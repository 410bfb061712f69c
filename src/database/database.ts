import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import bundledMigrations from './migrations/migrations';
import { linedSettings } from './schema/linedSettings';
import { preferences } from './schema/preferences';
import { users } from './schema/users';

/** A connection or a transaction. Both are synchronous: never pass `transaction` an async callback. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

type Migrations = Parameters<typeof migrate>[1];

const SINGLE_ROW_TABLES = [users, preferences, linedSettings];

export class NewerSchemaError extends Error {
  constructor(appliedCount: number, knownCount: number) {
    super(`the database has ${appliedCount} migrations applied, this release knows ${knownCount}`);
    this.name = 'NewerSchemaError';
  }
}

/** Migrates `database` and enables foreign keys. A database with a newer schema is left untouched. */
export async function prepareDatabase(
  database: Database,
  migrations: Migrations = bundledMigrations,
): Promise<void> {
  const appliedCount = countAppliedMigrations(database);
  const knownCount = migrations.journal.entries.length;
  if (appliedCount > knownCount) {
    throw new NewerSchemaError(appliedCount, knownCount);
  }

  // With foreign keys on, a migration that rebuilds a parent table deletes every child row.
  database.run(sql`PRAGMA foreign_keys = OFF`);
  await migrate(database as ExpoSQLiteDatabase, migrations);
  database.run(sql`PRAGMA foreign_keys = ON`);

  for (const table of SINGLE_ROW_TABLES) {
    database.insert(table).values({ rowId: 1 }).onConflictDoNothing().run();
  }
}

function countAppliedMigrations(database: Database): number {
  const journalTables = database.all(
    sql`SELECT name FROM sqlite_master WHERE name = '__drizzle_migrations'`,
  );
  if (journalTables.length === 0) {
    return 0;
  }
  return database.all(sql`SELECT created_at FROM __drizzle_migrations`).length;
}
