import { expect, test } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';
import type { FastifyInstance } from 'fastify';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { createTestResources, type TestResources } from '../dev/backend/testResources';
import { createFakeCredentialStore } from '../dev/fakes/recordingFakes';
import { NOW } from '../dev/fixtures/records';
import { buildApp } from '../server/src/app';
import { startSession } from '../server/src/auth/sessions';
import { findOrCreateAccount } from '../server/src/database/accounts';
import { createHttpClient } from '../src/api/httpClient';
import type { BillingService } from '../src/services/billing';
import { createBilling } from '../src/services/native/billing';

const EMAIL = 'maya@example.com';

let resources: TestResources;
let server: FastifyInstance;
/** The release billing service, signed in to the production server. */
let billing: BillingService;

test.beforeEach(async () => {
  resources = await createTestResources(() => new Date(NOW));
  server = await buildApp(resources.dependencies, { log: { level: 'warn' } });
  const apiUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  const { database, getNow } = resources.dependencies;
  const account = await findOrCreateAccount(database, EMAIL);
  const credentialStore = createFakeCredentialStore();
  await credentialStore.setToken(await startSession(database, account.id, getNow()));
  billing = createBilling(createHttpClient(apiUrl), credentialStore);
});

test.afterEach(async () => {
  await server.close();
  await resources.dispose();
});

function runEntitlementCommand(level: string, endDate: string) {
  return promisify(execFile)(
    'npm',
    ['run', 'entitlement:set', '-w', 'server', '--', EMAIL, level, endDate],
    {
      env: { ...process.env, DATABASE_URL: resources.databaseUrl },
    },
  );
}

test('a new account is free and eligible for the trial', async () => {
  expect(await billing.currentEntitlement()).toEqual({ entitlement: 'free', expiresAt: null });
  expect(await billing.trialEligible()).toBe(true);
});

test('the server grants a trial of 7 days', async () => {
  const grant = { entitlement: 'trial', expiresAt: NOW + 7 * millisecondsInDay };

  expect(await billing.purchase('trial')).toEqual({ status: 'completed', grant });
  expect(await billing.currentEntitlement()).toEqual(grant);
});

test('the server refuses a second trial', async () => {
  await billing.purchase('trial');

  expect(await billing.trialEligible()).toBe(false);
  await expect(billing.purchase('trial')).rejects.toMatchObject({ reason: 'trialUnavailable' });
});

test('a level granted by entitlement:set replaces the trial', async () => {
  await billing.purchase('trial');

  await runEntitlementCommand('plus', '2028-03-01');

  expect(await billing.restore()).toEqual({
    entitlement: 'plus',
    expiresAt: Date.parse('2028-03-01T23:59:59.999Z'),
  });
});

test('a level granted until a past date is free and keeps its expiry', async () => {
  await runEntitlementCommand('basic', '2027-08-10');

  expect(await billing.currentEntitlement()).toEqual({
    entitlement: 'free',
    expiresAt: Date.parse('2027-08-10T23:59:59.999Z'),
  });
});
