import { drizzle } from 'drizzle-orm/sql-js';
import { createHttpClient } from '../../../src/api/httpClient';
import { prepareDatabase } from '../../../src/database/database';
import type { FakeServices } from '../../fakes/createFakeServices';
import { createFakeClock } from '../../fakes/fakeClock';
import { NOW, TIME_ZONE } from '../../fixtures/records';
import { createBrowserServices } from './createBrowserServices';
import { openSqlite } from './openSqlite';

/** Returns services with an empty database and a fixed clock. Nothing is stored. */
export async function createTransientServices(): Promise<FakeServices> {
  const database = drizzle(await openSqlite());
  await prepareDatabase(database);
  return createBrowserServices({
    database,
    httpClient: createHttpClient(location.origin),
    clock: createFakeClock(NOW, TIME_ZONE),
  });
}
