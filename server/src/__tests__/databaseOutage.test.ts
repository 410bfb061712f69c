import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { findOrCreateAccount } from '../database/accounts';
import { createDatabase, DatabaseUnavailableError, type Database } from '../database/database';
import { startDatabaseProxy } from './support/databaseProxy';
import { assertError, EMAIL, setUpTestServer } from './support/testServer';

const QUERY_TIMEOUT_MS = 2000;

const server = setUpTestServer();
let proxy: Awaited<ReturnType<typeof startDatabaseProxy>>;
let database: Database;

beforeEach(async () => {
  proxy = await startDatabaseProxy(server.resources.databaseUrl);
  database = createDatabase(proxy.url, QUERY_TIMEOUT_MS);
  await database.checkConnection();
  await server.rebuildApp({ database });
});

afterEach(async () => {
  await database.close();
  proxy.stopListening();
});

test('the health check fails while the database is down', async () => {
  proxy.stopListening();

  assertError(await server.app.inject('/health'), 503, 'database_unavailable');
});

test('an outage is not reported as an invalid session', async () => {
  const client = await server.createSubscriber('plus');
  proxy.stopListening();

  assertError(await client.get('/account'), 503, 'database_unavailable');
});

test('a query that is never answered times out', async () => {
  proxy.pauseConnections();

  assertError(await server.app.inject('/health'), 503, 'database_unavailable');
});

test('recovers when the database is back', async () => {
  const client = await server.createSubscriber('plus');
  proxy.stopListening();
  await client.get('/account');

  await proxy.resumeListening();

  assert.equal((await client.get('/account')).statusCode, 200);
});

test('a transaction whose backend is terminated changes nothing', async () => {
  const result = database.runTransaction(async transaction => {
    await findOrCreateAccount(transaction, EMAIL);
    await transaction.query('SELECT pg_terminate_backend(pg_backend_pid())');
  });

  await assert.rejects(result, DatabaseUnavailableError);
  assert.deepEqual(await database.query('SELECT * FROM accounts'), []);
});
