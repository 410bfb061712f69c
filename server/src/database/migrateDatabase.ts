import { runner } from 'node-pg-migrate';
import path from 'node:path';
import { runWithDatabase } from './database';

const MIGRATIONS_DIRECTORY = path.resolve(__dirname, '../../migrations');

/** Applies the pending migrations. Instances that start together wait for each other. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  // The runner's own connection error does not name DATABASE_URL.
  await runWithDatabase(databaseUrl, database => database.checkConnection());
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
}
