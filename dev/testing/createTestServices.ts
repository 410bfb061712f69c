import AxiosMockAdapter from 'axios-mock-adapter';
import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';
import { createHttpClient } from '../../src/api/httpClient';
import { prepareDatabase } from '../../src/database/database';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeClock } from '../fakes/fakeClock';
import { NOW, TIME_ZONE } from '../fixtures/records';
import { applySeed, type Seed } from '../fixtures/seed';

/** Opens a real, unmigrated SQLite database in memory. */
export async function openTestDatabase(fileBytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  return drizzle(new Database(fileBytes));
}

/** Returns fakes on a migrated database. `backend` scripts HTTP replies; other requests fail. */
export async function createTestServices(seed: Seed = {}) {
  const database = await openTestDatabase();
  await prepareDatabase(database);
  const httpClient = createHttpClient('http://backend.test');
  const backend = new AxiosMockAdapter(httpClient, { onNoMatch: 'throwException' });
  const services = createFakeServices({
    database,
    httpClient,
    clock: createFakeClock(NOW, TIME_ZONE),
  });
  applySeed(services, seed);
  return { ...services, database, backend };
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;
