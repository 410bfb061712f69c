import assert from 'node:assert/strict';
import { PassThrough } from 'node:stream';
import { test } from 'node:test';
import { waitUntil } from '../../../dev/backend/waitUntil';
import { runCleanup } from '../cleanup';
import { DatabaseUnavailableError } from '../database/database';
import { DAY_MS, HOUR_MS } from '../durations';
import { setUpTestServer } from './support/testServer';

const server = setUpTestServer();

function runCleanupAfter(durationMs: number) {
  server.advanceTime(durationMs);
  return runCleanup(server.resources.dependencies, server.app.log);
}

test('keeps the objects and the session of an expired subscriber', async () => {
  const client = await server.createSubscriber('plus');
  await client.put('/media/photo', 'bytes');

  await runCleanupAfter(300 * DAY_MS);

  assert.equal((await client.get('/media/photo')).body, 'bytes');
});

test('keeps an upload in progress', async () => {
  const client = await server.createSubscriber('plus');
  const body = new PassThrough();
  const upload = Promise.resolve(client.put('/media/photo', body));
  await waitUntil('the upload to start', () => server.countMediaFiles() === 1);

  await runCleanupAfter(HOUR_MS);
  body.end('bytes');
  await upload;

  assert.equal((await client.get('/media/photo')).body, 'bytes');
});

test('keeps a valid code', async () => {
  const code = await server.receiveCode();

  await runCleanupAfter(0);

  assert.equal((await server.verifyCode(code)).statusCode, 200);
});

test('removes an upload that was never committed', async () => {
  const client = await server.createSubscriber('plus');
  const runTransaction = () => Promise.reject(new DatabaseUnavailableError(new Error('timeout')));
  await server.rebuildApp({ database: { ...server.database, runTransaction } });
  await client.put('/media/photo', 'bytes');

  await runCleanupAfter(DAY_MS);

  assert.equal(server.countMediaFiles(), 0);
});

test('finishes an account deletion whose files could not be removed', async () => {
  const client = await server.createSubscriber('plus');
  await client.put('/media/photo', 'bytes');
  const removeContent = () => Promise.reject(new Error('EIO: i/o error'));
  await server.rebuildApp({ mediaStore: { ...server.dependencies.mediaStore, removeContent } });
  await client.delete('/account');

  await runCleanupAfter(0);

  assert.equal(server.countMediaFiles(), 0);
});

test('deletes the addresses of a sign-in that was never completed', async () => {
  await server.requestCode();

  await runCleanupAfter(DAY_MS);

  assert.equal(await server.dumpDatabase(), '');
});

test('deletes expired sessions', async () => {
  await server.signIn();

  await runCleanupAfter(365 * DAY_MS);

  assert.deepEqual(await server.database.query('SELECT * FROM sessions'), []);
});
