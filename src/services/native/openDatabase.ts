import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';
import type { Database } from '../../database/database';

let database: Database | undefined;

function finalizeStatement(statement: SQLiteStatement): void {
  try {
    statement.finalizeSync();
  } catch {
    // Finalizing repeats the error of a failed statement, which its caller has already received.
  }
}

function createDatabase(): Database {
  const connection = openDatabaseSync('ridgenote.db');
  // A commit appends to the log with one sync, which keeps each stroke and tick quick.
  connection.execSync('PRAGMA journal_mode = WAL');

  // Drizzle never finalizes a statement, so each would hold its bound values until the app exits.
  // A prepared statement therefore cannot be reused after an `await`.
  function prepareSync(source: string): SQLiteStatement {
    const statement = connection.prepareSync(source);
    queueMicrotask(() => finalizeStatement(statement));
    return statement;
  }

  // `prepareSync` is the only method that Drizzle calls.
  return drizzle({ prepareSync } as SQLiteDatabase);
}

/** Opens once per process: on Android, collecting a second handle closes the shared connection. */
export function openDatabase(): Database {
  database ??= createDatabase();
  return database;
}
