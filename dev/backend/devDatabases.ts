import { randomBytes } from 'node:crypto';
import { runWithDatabase } from '../../server/src/database/database';
import { migrateDatabase } from '../../server/src/database/migrateDatabase';
import { readDevConfig } from './devConfig';

interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Only the server in DATABASE_URL is used; the database that it names is never touched. */
function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(readDevConfig().DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

function runAdminQuery(sql: string, values?: unknown[]): Promise<unknown[]> {
  return runWithDatabase(buildDatabaseUrl('postgres'), database => database.query(sql, values));
}

/** Rejects with one message for the developer when PostgreSQL is unreachable. */
export async function checkPostgres(): Promise<void> {
  await runAdminQuery('SELECT 1').catch((cause: Error) => {
    const { host } = new URL(readDevConfig().DATABASE_URL);
    throw new Error(
      `${cause.message}. Start PostgreSQL on ${host}, or set DATABASE_URL in .env (see .env.example).`,
      { cause },
    );
  });
}

/** Creates the database when it is missing, migrates it and returns its URL. */
export async function prepareDatabase(databaseName: string): Promise<string> {
  await checkPostgres();
  const rows = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (rows.length === 0) {
    await runAdminQuery(`CREATE DATABASE ${databaseName} ENCODING 'UTF8' TEMPLATE template0`);
  }
  const url = buildDatabaseUrl(databaseName);
  await migrateDatabase(url);
  return url;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `ridgenote_test_${randomBytes(6).toString('hex')}`;
  return {
    url: await prepareDatabase(databaseName),
    async drop() {
      await runAdminQuery(`DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
  };
}
