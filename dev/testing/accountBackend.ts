import { createBilling } from '../../src/services/native/billing';
import type { Seed } from '../fixtures/seed';
import { createTestServices, type TestServices } from './createTestServices';
import { enterText, pressButton } from './renderApp';

export const ACCOUNT_ID = '22222222-2222-4222-8222-222222222222';
export const EMAIL = 'maya@example.com';
export const SIGN_IN_CODE = '482913';
export const TOKEN = 'session-token';

export function buildAccountBody(values: Record<string, unknown> = {}) {
  return {
    id: ACCOUNT_ID,
    email: EMAIL,
    entitlement: 'free',
    entitlementExpiresAt: null,
    isTrialEligible: true,
    ...values,
  };
}

export const PLUS_ACCOUNT_BODY = buildAccountBody({
  entitlement: 'plus',
  entitlementExpiresAt: '2028-03-01T20:00:00.000Z',
  isTrialEligible: false,
});

export function buildErrorBody(code: string) {
  return { error: { code, message: code } };
}

/**
 * Returns test services with the release billing service, on a backend that accepts a sign-in to
 * a free account. Scripting a route again replaces its reply.
 */
export async function createSignedOutServices(seed?: Seed): Promise<TestServices> {
  const services = await createTestServices(seed);
  const { backend, billing, credentialStore, httpClient } = services;
  Object.assign(billing, createBilling(httpClient, credentialStore));
  backend.onPost('/auth/code').reply(204);
  backend.onPost('/auth/verify').reply(200, { token: TOKEN });
  backend.onGet('/account').reply(200, buildAccountBody());
  backend.onAny(/^\/media/).networkError();
  return services;
}

export async function createSignedInServices(seed: Seed = {}) {
  const services = await createSignedOutServices({
    ...seed,
    user: { accountId: ACCOUNT_ID, email: EMAIL, ...seed.user },
  });
  await services.credentialStore.setToken(TOKEN);
  return services;
}

/** Starts on the sign-in screen's email step. */
export async function requestCode(email = EMAIL) {
  await enterText('Email', email);
  await pressButton('Send code');
}

export async function completeSignIn() {
  await requestCode();
  await enterText('Code', SIGN_IN_CODE);
}
