import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { findOrCreateAccount } from '../database/accounts';
import { createDatabase, DatabaseUnavailableError, type Database } from '../database/database';
import { startTcpProxy, type TcpProxy } from './support/tcpProxy';
import { assertError, EMAIL, setUpTestServer } from './support/testServer';

const QUERY_TIMEOUT_MS = 200;

const server = setUpTestServer();
let proxy: TcpProxy;
let database: Database;

beforeEach(async () => {
  proxy = await startTcpProxy(server.resources.databaseUrl);
  database = createDatabase(proxy.url);
  await database.checkConnection();
  await server.rebuildApp({ database });
});

afterEach(async () => {
  await database.close();
  proxy.close();
});

test('the health check fails while the database is down', async () => {
  proxy.startOutage();

  assertError(await server.app.inject('/health'), 503, 'database_unavailable');
});

test('an outage is not reported as an invalid session', async () => {
  const client = await server.createSubscriber('plus');
  proxy.startOutage();

  assertError(await client.get('/account'), 503, 'database_unavailable');
});

test('a query that is never answered times out', async context => {
  const databaseWithTimeout = createDatabase(proxy.url, { queryTimeoutMs: QUERY_TIMEOUT_MS });
  context.after(databaseWithTimeout.close);

  const result = databaseWithTimeout.runTransaction(transaction => {
    proxy.pauseConnections();
    return transaction.query('SELECT 1');
  });

  await assert.rejects(result, DatabaseUnavailableError);
});

test('recovers when the database is back', async () => {
  const client = await server.createSubscriber('plus');
  proxy.startOutage();
  await client.get('/account');

  proxy.endOutage();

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
