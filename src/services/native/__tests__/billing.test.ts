import {
  buildErrorBody,
  createSignedInServices,
  createSignedOutServices,
  PLUS_ACCOUNT_BODY,
  TOKEN,
} from '../../../../dev/testing/accountBackend';

test('reads the entitlement and its expiry with the session token', async () => {
  const { backend, billing } = await createSignedInServices();
  backend.onGet('/account').reply(200, PLUS_ACCOUNT_BODY);

  const grant = await billing.currentEntitlement();

  expect(grant).toEqual({ entitlement: 'plus', expiresAt: Date.parse('2028-03-01T20:00:00Z') });
  expect(backend.history.get[0].headers?.Authorization).toBe(`Bearer ${TOKEN}`);
});

test('takes trial eligibility from the account', async () => {
  const { backend, billing } = await createSignedInServices();
  backend.onGet('/account').reply(200, PLUS_ACCOUNT_BODY);

  expect(await billing.trialEligible()).toBe(false);
});

test('requires sign-in for the trial, without a request', async () => {
  const { backend, billing } = await createSignedOutServices();

  await expect(billing.purchase('trial')).rejects.toMatchObject({ reason: 'signInRequired' });
  expect(backend.history).toHaveLength(0);
});

test('never asks the server for a paid level', async () => {
  const { backend, billing } = await createSignedInServices();

  await expect(billing.purchase('plus')).rejects.toThrow('received plus');
  expect(backend.history).toHaveLength(0);
});

test.each([
  [401, 'unauthorized', 'signInRequired'],
  [409, 'trial_unavailable', 'trialUnavailable'],
  [503, 'database_unavailable', 'serviceUnavailable'],
])('reports %i %s as %s', async (status, errorCode, reason) => {
  const { backend, billing } = await createSignedInServices();
  backend.onPost('/account/trial').reply(status, buildErrorBody(errorCode));

  await expect(billing.purchase('trial')).rejects.toMatchObject({ reason });
});
