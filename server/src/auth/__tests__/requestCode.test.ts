import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEST_MAIL_FROM } from '../../../../dev/backend/smtpListener';
import { startTcpProxy } from '../../__tests__/support/tcpProxy';
import {
  assertError,
  EMAIL,
  getSortedStatusCodes,
  setUpTestServer,
} from '../../__tests__/support/testServer';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../durations';
import { createSmtpMailer } from '../../mail/smtpMailer';
import { countCodeRequest } from '../codeRequestLimits';

const server = setUpTestServer();

async function countEmailRequests(requestCount: number, intervalMs: number) {
  for (let index = 0; index < requestCount; index += 1) {
    await countCodeRequest(server.database, EMAIL, '192.0.2.1', server.now);
    server.advanceTime(intervalMs);
  }
}

async function exhaustClientLimit(clientAddress: string) {
  for (let index = 0; index < 30; index += 1) {
    await countCodeRequest(server.database, `${index}@example.com`, clientAddress, server.now);
  }
}

test('mails a six-digit code to the trimmed, lowercase address', async () => {
  const response = await server.requestCode('  Hiker@Example.COM ');

  assert.equal(response.statusCode, 204);
  assert.equal(server.resources.smtp.messages[0]?.to, 'hiker@example.com');
  assert.match(server.resources.smtp.messages[0].text, /code is \d{6}\./);
});

test('does not store the code', async () => {
  const code = await server.receiveCode();

  assert.doesNotMatch(await server.dumpDatabase(), new RegExp(`\\b${code}\\b`));
});

test('replies alike whether or not the account exists', async () => {
  await server.createSubscriber('plus', 'known@example.com');

  const knownEmailResponse = await server.requestCode('known@example.com');
  const unknownEmailResponse = await server.requestCode('unknown@example.com');

  assert.deepEqual(
    [knownEmailResponse.statusCode, knownEmailResponse.body],
    [unknownEmailResponse.statusCode, unknownEmailResponse.body],
  );
});

for (const [description, email] of Object.entries({
  'an address without a domain': 'hiker',
  'two addresses': 'a@example.com,b@example.com',
  'an address with a line break': 'a@example.com\r\nBcc: b@example.com',
  'an address of more than 254 characters': `${'a'.repeat(250)}@example.com`,
})) {
  test(`refuses ${description}`, async () => {
    assertError(await server.requestCode(email), 400, 'invalid_request');
  });
}

test('refuses a resend within 30 seconds and says how long to wait', async () => {
  await server.requestCode();
  server.advanceTime(10 * SECOND_MS);

  const response = await server.requestCode();

  assertError(response, 429, 'rate_limited');
  assert.equal(response.headers['retry-after'], '20');
});

test('allows a resend after 30 seconds, however many were refused', async () => {
  await server.requestCode();
  await Promise.all(Array.from({ length: 6 }, () => server.requestCode()));
  server.advanceTime(30 * SECOND_MS);

  assert.equal((await server.requestCode()).statusCode, 204);
});

test('accepts one of several concurrent requests', async () => {
  const responses = await Promise.all(Array.from({ length: 4 }, () => server.requestCode()));

  assert.deepEqual(getSortedStatusCodes(responses), [204, 429, 429, 429]);
});

test('allows a new code at once after a sign-in', async () => {
  await server.signIn();

  assert.equal((await server.requestCode()).statusCode, 204);
});

test('refuses the sixth code for an address within an hour', async () => {
  await countEmailRequests(5, MINUTE_MS);

  assertError(await server.requestCode(), 429, 'rate_limited');
});

test('refuses the 21st code for an address within a day', async () => {
  await countEmailRequests(20, HOUR_MS);

  assertError(await server.requestCode(), 429, 'rate_limited');
});

test('refuses the 31st code for a client within an hour', async () => {
  await exhaustClientLimit('192.0.2.1');

  assertError(await server.requestCode(EMAIL, { remoteAddress: '192.0.2.1' }), 429, 'rate_limited');
});

test('treats an IPv6 /64 network as one client', async () => {
  await exhaustClientLimit('2001:db8::');

  const response = await server.requestCode(EMAIL, { remoteAddress: '2001:db8::1234' });

  assertError(response, 429, 'rate_limited');
});

test('ignores X-Forwarded-For from a peer that is not a trusted proxy', async () => {
  await exhaustClientLimit('127.0.0.1');

  const response = await server.requestCode(EMAIL, { headers: { 'x-forwarded-for': '192.0.2.1' } });

  assertError(response, 429, 'rate_limited');
});

test('limits by the address that a trusted proxy appended', async () => {
  await server.rebuildApp({}, { trustedProxies: '127.0.0.1' });
  await exhaustClientLimit('192.0.2.1');

  const response = await server.requestCode(EMAIL, {
    headers: { 'x-forwarded-for': '192.0.2.99, 192.0.2.1' },
  });

  assertError(response, 429, 'rate_limited');
});

test('reports mail_unavailable when the SMTP server is down', async context => {
  const proxy = await startTcpProxy(server.resources.smtp.url);
  context.after(proxy.close);
  await server.rebuildApp({ mailer: createSmtpMailer(proxy.url, TEST_MAIL_FROM) });
  proxy.startOutage();

  assertError(await server.requestCode(), 503, 'mail_unavailable');
});

test('allows a retry at once after an SMTP failure', async () => {
  server.resources.smtp.isAccepting = false;
  await server.requestCode();
  server.resources.smtp.isAccepting = true;

  assert.equal((await server.requestCode()).statusCode, 204);
});

test('keeps the previous code valid when a resend fails', async () => {
  const code = await server.receiveCode();
  server.advanceTime(MINUTE_MS);
  server.resources.smtp.isAccepting = false;

  await server.requestCode();

  assert.equal((await server.verifyCode(code)).statusCode, 200);
});
