import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { beforeEach, test } from 'node:test';
import { deleteObjectsWithoutContent } from '../../../dev/backend/devMediaDirectory';
import { buildDevApp } from '../../../dev/server';
import { setUpTestServer } from './support/testServer';

const server = setUpTestServer();

beforeEach(async () => {
  await server.app.close();
  server.app = await buildDevApp(server.dependencies);
});

test('the dev route sets the entitlement of the signed-in account', async () => {
  const client = await server.signIn();

  await client.put('/dev/entitlement', {
    entitlement: 'plus',
    expiresAt: '2027-09-01T00:00:00.000Z',
  });

  assert.equal((await client.get('/account')).json().entitlement, 'plus');
});

test('the preview may read an error response', async () => {
  const response = await server.app.inject({
    url: '/media',
    headers: { origin: 'http://localhost:8080' },
  });

  assert.equal(response.headers['access-control-allow-origin'], '*');
});

test('a restart drops only the objects whose files were cleared', async () => {
  const client = await server.createSubscriber('plus');
  await client.put('/media/cleared', 'bytes');
  rmSync(server.resources.mediaDirectory, { recursive: true });
  await client.put('/media/kept', 'bytes');

  await deleteObjectsWithoutContent(server.database, server.resources.mediaDirectory);

  assert.deepEqual(await server.database.query('SELECT key FROM media_objects'), [{ key: 'kept' }]);
});
