import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync } from 'expo-sqlite';
import type { Database } from '../../database/database';

export function openDatabase(): Database {
  const connection = openDatabaseSync('ridgenote.db');
  // A commit appends to the log with one sync, which keeps each stroke and tick quick.
  connection.execSync('PRAGMA journal_mode = WAL');
  return drizzle(connection);
}
