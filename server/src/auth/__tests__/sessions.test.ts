import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError, setUpTestServer } from '../../__tests__/support/testServer';
import { DAY_MS } from '../../durations';

const server = setUpTestServer();

for (const [method, url] of [
  ['GET', '/account'],
  ['DELETE', '/account'],
  ['POST', '/account/trial'],
  ['DELETE', '/auth/session'],
  ['GET', '/media'],
  ['GET', '/media/photo'],
  ['PUT', '/media/photo'],
  ['DELETE', '/media/photo'],
] as const) {
  test(`${method} ${url} requires a token`, async () => {
    assertError(await server.app.inject({ method, url }), 401, 'unauthorized');
  });
}

test('refuses an unknown token', async () => {
  assertError(await server.createClient('unknown').get('/account'), 401, 'unauthorized');
});

test('does not store the token', async () => {
  const { token } = await server.signIn();

  assert(!(await server.dumpDatabase()).includes(token));
});

test('keeps an old session valid through a six-month hike', async () => {
  const client = await server.signIn();
  server.advanceTime(360 * DAY_MS);
  await client.get('/account');
  server.advanceTime(200 * DAY_MS);

  assert.equal((await client.get('/account')).statusCode, 200);
});

test('expires a session after a year without use', async () => {
  const client = await server.signIn();
  server.advanceTime(365 * DAY_MS);

  assertError(await client.get('/account'), 401, 'unauthorized');
});

test('revokes the token at sign-out', async () => {
  const client = await server.signIn();

  await client.delete('/auth/session');

  assertError(await client.get('/account'), 401, 'unauthorized');
});

test('accepts a repeated sign-out', async () => {
  const client = await server.signIn();
  await client.delete('/auth/session');

  assert.equal((await client.delete('/auth/session')).statusCode, 204);
});

test("keeps the account's other sessions at sign-out", async () => {
  const firstClient = await server.signIn();
  const secondClient = await server.signIn();

  await firstClient.delete('/auth/session');

  assert.equal((await secondClient.get('/account')).statusCode, 200);
});
