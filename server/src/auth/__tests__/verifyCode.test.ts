import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertError,
  getSortedStatusCodes,
  setUpTestServer,
} from '../../__tests__/support/testServer';
import { MINUTE_MS } from '../../durations';
import { createCodeHasher } from '../secrets';

const server = setUpTestServer();

function submitWrongCodes(correctCode: string, attemptCount: number) {
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => server.verifyCode(wrongCode)));
}

test('returns a 256-bit token for the mailed code', async () => {
  const response = await server.verifyCode(await server.receiveCode());

  assert.equal(Buffer.from(response.json().token, 'base64url').length, 32);
});

test('signs every spelling of an address in to one account', async () => {
  const firstClient = await server.signIn('hiker@example.com');
  const secondClient = await server.signIn(' HIKER@example.com');

  assert.equal(
    (await secondClient.get('/account')).json().id,
    (await firstClient.get('/account')).json().id,
  );
});

test('refuses a wrong code', async () => {
  const [response] = await submitWrongCodes(await server.receiveCode(), 1);

  assertError(response!, 400, 'wrong_code');
});

test('refuses a code that is not six digits', async () => {
  assertError(await server.verifyCode('12345a'), 400, 'invalid_request');
});

test('refuses the code of another address', async () => {
  const code = await server.receiveCode('other@example.com');

  assertError(await server.verifyCode(code), 400, 'expired_code');
});

test('accepts a code just before 10 minutes have passed', async () => {
  const code = await server.receiveCode();
  server.advanceTime(10 * MINUTE_MS - 1);

  assert.equal((await server.verifyCode(code)).statusCode, 200);
});

test('refuses a code after 10 minutes', async () => {
  const code = await server.receiveCode();
  server.advanceTime(10 * MINUTE_MS);

  assertError(await server.verifyCode(code), 400, 'expired_code');
});

test('refuses a used code', async () => {
  const code = await server.receiveCode();
  await server.verifyCode(code);

  assertError(await server.verifyCode(code), 400, 'expired_code');
});

test('accepts a code once under concurrent requests', async () => {
  const code = await server.receiveCode();

  const responses = await Promise.all(Array.from({ length: 4 }, () => server.verifyCode(code)));

  assert.deepEqual(getSortedStatusCodes(responses), [200, 400, 400, 400]);
});

test('accepts the code after 4 wrong attempts', async () => {
  const code = await server.receiveCode();
  await submitWrongCodes(code, 4);

  assert.equal((await server.verifyCode(code)).statusCode, 200);
});

test('refuses the code after 5 wrong attempts', async () => {
  const code = await server.receiveCode();
  await submitWrongCodes(code, 5);

  assertError(await server.verifyCode(code), 400, 'expired_code');
});

test('compares only 5 of 40 concurrent attempts', async () => {
  const responses = await submitWrongCodes(await server.receiveCode(), 40);

  assert.equal(responses.filter(response => response.json().error.code === 'wrong_code').length, 5);
});

test('gives a resent code its own attempts', async () => {
  await submitWrongCodes(await server.receiveCode(), 5);
  server.advanceTime(MINUTE_MS);

  assert.equal((await server.verifyCode(await server.receiveCode())).statusCode, 200);
});

test('cannot match a stored hash without its pepper', async () => {
  await server.rebuildApp({ hashCode: createCodeHasher('a secret outside the database') });
  const code = await server.receiveCode();
  await server.rebuildApp({ hashCode: createCodeHasher() });

  assertError(await server.verifyCode(code), 400, 'wrong_code');
});
