import { Asset } from 'expo-asset';
import initSqlJs, { type Database as Connection } from 'sql.js';
import sqliteWasm from 'sql.js/dist/sql-wasm-browser.wasm';

const sqlite = initSqlJs({ locateFile: () => Asset.fromModule(sqliteWasm).uri });

/** Opens an in-memory database, empty or with the content of `fileBytes`. */
export async function openSqlite(fileBytes?: Uint8Array): Promise<Connection> {
  return new (await sqlite).Database(fileBytes);
}
