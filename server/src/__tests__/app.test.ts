import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError, EMAIL, setUpTestServer } from './support/testServer';

const server = setUpTestServer();

function assertNotLogged(text: string) {
  assert(server.logLines.length > 0);
  assert.doesNotMatch(server.logLines.join(''), new RegExp(`(?<![\\d.:])${text}`));
}

test('reports its health', async () => {
  assert.deepEqual((await server.app.inject('/health')).json(), { status: 'ok' });
});

test('has no dev route', async () => {
  const client = await server.signIn();

  const response = await client.put('/dev/entitlement', { entitlement: 'plus', expiresAt: null });

  assertError(response, 404, 'not_found');
});

test('reports a malformed URL in the error format', async () => {
  assertError(await server.app.inject('/tiles/%E0%A4%A'), 400, 'invalid_request');
});

test('reports malformed JSON in the error format', async () => {
  const response = await server.requestCode(EMAIL, {
    body: '{"email":',
    headers: { 'content-type': 'application/json' },
  });

  assertError(response, 400, 'invalid_request');
});

test('reports an oversized JSON body in the error format', async () => {
  assertError(await server.requestCode('a'.repeat(10_000)), 400, 'invalid_request');
});

test('hides the cause of an unexpected error from the client', async () => {
  const runFailingQuery = () => Promise.reject(new Error('internal detail'));
  await server.rebuildApp({ database: { ...server.database, query: runFailingQuery } });

  const response = await server.app.inject('/places?q=lake');

  assertError(response, 500, 'internal_error');
  assert.doesNotMatch(response.body, /internal detail/);
});

test('refuses the 301st search of a client within a minute', async () => {
  await Promise.all(Array.from({ length: 300 }, () => server.app.inject('/places?q=--')));

  const response = await server.app.inject('/places?q=lake');

  assertError(response, 429, 'rate_limited');
  assert.match(String(response.headers['retry-after']), /^\d+$/);
});

test('logs the method, route and status of a request as JSON', async () => {
  await server.app.inject('/places?q=lake');

  const [start, end] = server.logLines.map(line => JSON.parse(line));

  assert.deepEqual(
    { ...start.req, ...end.res },
    { method: 'GET', route: '/places', statusCode: 200 },
  );
});

test('logs no email, code or token of a sign-in', async () => {
  const code = await server.receiveCode();
  const { token } = (await server.verifyCode(code)).json();

  await server.createClient(token).get('/account');

  [EMAIL, code, token].forEach(assertNotLogged);
});

test('logs no search text, position or client address', async () => {
  await server.app.inject({
    url: '/places?q=mowich&lat=46.9&lon=-121.8',
    remoteAddress: '192.0.2.1',
  });

  ['mowich', '-121.8', '192.0.2.1'].forEach(assertNotLogged);
});

test('logs no URL of an unknown route', async () => {
  await server.app.inject('/place?q=mowich');

  assertNotLogged('mowich');
});

test('logs no email that an SMTP refusal quotes', async () => {
  server.resources.smtp.isAccepting = false;

  await server.requestCode();

  assertNotLogged(EMAIL);
});

test('logs no email that a constraint violation quotes', async () => {
  const runFailingQuery = () =>
    server.database.query<never>('INSERT INTO accounts (email) VALUES ($1), ($1)', [EMAIL]);
  await server.rebuildApp({ database: { ...server.database, query: runFailingQuery } });

  await server.app.inject('/places?q=lake');

  assertNotLogged(EMAIL);
});
