import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import {
  assertError,
  EMAIL,
  getSortedStatusCodes,
  setUpTestServer,
} from '../../__tests__/support/testServer';
import { DAY_MS } from '../../durations';

const server = setUpTestServer();

test('a new account is free and eligible for the trial', async () => {
  const client = await server.signIn();

  const account = (await client.get('/account')).json();

  assert.deepEqual(account, {
    id: account.id,
    email: EMAIL,
    entitlement: 'free',
    entitlementExpiresAt: null,
    isTrialEligible: true,
  });
});

test('starts a trial of 7 days', async () => {
  const client = await server.signIn();

  const account = (await client.post('/account/trial')).json();

  assert.deepEqual(account, {
    id: account.id,
    email: EMAIL,
    entitlement: 'trial',
    entitlementExpiresAt: '2027-08-18T12:00:00.000Z',
    isTrialEligible: false,
  });
});

test('accepts an empty trial request that has a content type', async () => {
  const client = await server.signIn();

  const response = await client.post('/account/trial', {
    'content-type': 'application/x-www-form-urlencoded',
  });

  assert.equal(response.statusCode, 200);
});

test('keeps the trial until the end of its seventh day', async () => {
  const client = await server.signIn();
  await client.post('/account/trial');
  server.advanceTime(7 * DAY_MS - 1);

  assert.equal((await client.get('/account')).json().entitlement, 'trial');
});

test('reports free with the past expiry after 7 days', async () => {
  const client = await server.signIn();
  await client.post('/account/trial');
  server.advanceTime(7 * DAY_MS);

  const account = (await client.get('/account')).json();

  assert.equal(account.entitlement, 'free');
  assert.equal(account.entitlementExpiresAt, '2027-08-18T12:00:00.000Z');
});

test('refuses a second trial', async () => {
  const client = await server.signIn();
  await client.post('/account/trial');
  server.advanceTime(8 * DAY_MS);

  assertError(await client.post('/account/trial'), 409, 'trial_unavailable');
});

test('grants one trial to concurrent requests', async () => {
  const client = await server.signIn();

  const responses = await Promise.all([1, 2, 3].map(() => client.post('/account/trial')));

  assert.deepEqual(getSortedStatusCodes(responses), [200, 409, 409]);
});

test('does not replace a paid level with a trial', async () => {
  const client = await server.createSubscriber('plus');

  assertError(await client.post('/account/trial'), 409, 'trial_unavailable');
});

test('deletion leaves no row of the account', async () => {
  const client = await server.createSubscriber('plus');
  const { id } = (await client.get('/account')).json();
  await client.put('/media/photo', 'bytes');
  await server.requestCode();

  await client.delete('/account');

  assert.doesNotMatch(await server.dumpDatabase(), new RegExp(`${id}|${EMAIL}`));
});

test('deletion leaves no file of the account', async () => {
  const client = await server.createSubscriber('plus');
  await client.put('/media/trips/1/photo', 'bytes');

  await client.delete('/account');

  assert.deepEqual(readdirSync(server.resources.mediaDirectory), []);
});

test('deletion ends every session of the account', async () => {
  const firstClient = await server.signIn();
  const secondClient = await server.signIn();

  await firstClient.delete('/account');

  assertError(await secondClient.get('/account'), 401, 'unauthorized');
});

test("deletion keeps another account's objects", async () => {
  const client = await server.createSubscriber('plus');
  const otherClient = await server.createSubscriber('plus', 'other@example.com');
  await otherClient.put('/media/photo', 'bytes');

  await client.delete('/account');

  assert.equal((await otherClient.get('/media/photo')).body, 'bytes');
});

test('an address is eligible for a trial again after deletion', async () => {
  const client = await server.signIn();
  await client.post('/account/trial');
  await client.delete('/account');

  const newClient = await server.signIn();

  assert.equal((await newClient.get('/account')).json().isTrialEligible, true);
});
