import assert from 'node:assert/strict';
import { once } from 'node:events';
import { beforeEach, test } from 'node:test';
import { waitUntil } from '../../../../dev/backend/waitUntil';
import { openUpload } from '../../__tests__/support/openUpload';
import { assertError, setUpTestServer, type TestClient } from '../../__tests__/support/testServer';
import { DatabaseUnavailableError } from '../../database/database';
import { MAX_OBJECT_BYTES, QUOTA_BYTES } from '../uploadRules';

const server = setUpTestServer();
let client: TestClient;

beforeEach(async () => {
  client = await server.createSubscriber('plus');
});

/** Starts one upload per key, and returns when the server is writing all of them. */
async function startUploads(keys: string[], firstChunk: string) {
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const expectedFileCount = server.countMediaFiles() + keys.length;
  const uploads = keys.map(key => openUpload(`${url}/media/${key}`, client));
  uploads.forEach(({ body }) => body.write(firstChunk));
  await waitUntil('the uploads to start', () => server.countMediaFiles() === expectedFileCount);
  return uploads;
}

async function startUpload(key: string) {
  const [upload] = await startUploads([key], 'partial');
  return upload!;
}

async function fillQuota(remainingBytes: number) {
  await server.database.query(
    `INSERT INTO media_objects
     SELECT id, 'filler' || number, 'filler', $1, '', now() FROM accounts, generate_series(1, 10) AS number`,
    [(QUOTA_BYTES - remainingBytes) / 10],
  );
}

test('accepts an object of exactly 20 MB', async () => {
  assert.equal((await client.put('/media/photo', Buffer.alloc(MAX_OBJECT_BYTES))).statusCode, 200);
});

test('refuses a Content-Length above 20 MB before the body is sent', async () => {
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const { body, response } = openUpload(`${url}/media/photo`, client);

  body.setHeader('Content-Length', MAX_OBJECT_BYTES + 1).flushHeaders();

  assert.equal((await response)?.statusCode, 413);
});

test('refuses a chunked body that grows past 20 MB and keeps none of it', async () => {
  const { body, response } = await startUpload('photo');

  // The reply precedes the end of the write, which would fail when the teardown closes the socket.
  await once(body.end(Buffer.alloc(2 * MAX_OBJECT_BYTES)), 'finish');

  assert.equal((await response)?.statusCode, 413);
  assert.equal(server.countMediaFiles(), 0);
});

test('refuses an upload that exceeds the quota by one byte', async () => {
  await fillQuota(10);

  assertError(await client.put('/media/photo', Buffer.alloc(11)), 413, 'quota_exceeded');
});

test('replaces an object when the quota is full', async () => {
  await fillQuota(10);
  await client.put('/media/trip', Buffer.alloc(10));

  assert.equal((await client.put('/media/trip', Buffer.alloc(10, 1))).statusCode, 200);
});

test('concurrent uploads cannot exceed the quota together', async () => {
  await fillQuota(10);
  const uploads = await startUploads(['a', 'b', 'c', 'd'], '12345');

  uploads.forEach(({ body }) => body.end());
  const responses = await Promise.all(uploads.map(upload => upload.response));

  assert.deepEqual(responses.map(response => response?.statusCode).sort(), [200, 200, 413, 413]);
  assert.equal(server.countMediaFiles(), 2);
});

test('an interrupted upload leaves only the previous object', async () => {
  await client.put('/media/photo', 'previous');
  const { body } = await startUpload('photo');

  body.destroy();
  await waitUntil('the partial file to be removed', () => server.countMediaFiles() === 1);

  assert.equal((await client.get('/media/photo')).body, 'previous');
});

test('an upload that finishes after the account was deleted stores nothing', async () => {
  const { body, response } = await startUpload('photo');
  await client.delete('/account');

  body.end();

  assert.equal((await response)?.statusCode, 401);
  assert.equal(server.countMediaFiles(), 0);
});

test('a full disk leaves the previous object', async () => {
  await client.put('/media/photo', 'previous');
  const writeContent = () => Promise.reject(new Error('ENOSPC: no space left on device'));
  await server.rebuildApp({ mediaStore: { ...server.dependencies.mediaStore, writeContent } });

  assertError(await client.put('/media/photo', 'new'), 500, 'internal_error');

  assert.equal((await client.get('/media/photo')).body, 'previous');
});

test('keeps the content when the reply to a successful commit is lost', async () => {
  await server.rebuildApp({
    database: {
      ...server.database,
      async runTransaction(action) {
        await server.database.runTransaction(action);
        throw new DatabaseUnavailableError(new Error('Connection terminated unexpectedly'));
      },
    },
  });

  await client.put('/media/photo', 'bytes');

  assert.equal((await client.get('/media/photo')).body, 'bytes');
});

test('a download returns the new content when the object is replaced meanwhile', async context => {
  await client.put('/media/trip', 'old');
  const { mediaStore } = server.dependencies;
  const openContent = context.mock.fn(mediaStore.openContent);
  openContent.mock.mockImplementationOnce(async storagePath => {
    await client.put('/media/trip', 'new');
    return mediaStore.openContent(storagePath);
  });
  await server.rebuildApp({ mediaStore: { ...mediaStore, openContent } });

  assert.equal((await client.get('/media/trip')).body, 'new');
});

test('reports lost content as a server error, not as a missing object', async () => {
  await client.put('/media/photo', 'bytes');
  const openContent = async () => undefined;
  await server.rebuildApp({ mediaStore: { ...server.dependencies.mediaStore, openContent } });

  assertError(await client.get('/media/photo'), 500, 'internal_error');
});
