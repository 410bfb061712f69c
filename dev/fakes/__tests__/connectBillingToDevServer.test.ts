import type { Seed } from '../../fixtures/seed';
import { createTestServices } from '../../testing/createTestServices';
import { connectBillingToDevServer } from '../connectBillingToDevServer';

async function createConnectedServices(seed?: Seed) {
  const services = await createTestServices(seed);
  services.backend.onPut('/dev/entitlement').reply(204);
  connectBillingToDevServer(services);
  const listCopiedGrants = () =>
    services.backend.history.put.map(request => JSON.parse(request.data));
  return { ...services, listCopiedGrants };
}

test('sends no request without a token', async () => {
  const { billing, listCopiedGrants } = await createConnectedServices();

  await billing.purchase('trial');

  expect(listCopiedGrants()).toEqual([]);
});

test('copies the entitlement as soon as a token is stored', async () => {
  const { credentialStore, listCopiedGrants } = await createConnectedServices({
    entitlement: 'plus',
  });

  await credentialStore.setToken('token');

  expect(listCopiedGrants()).toMatchObject([{ entitlement: 'plus' }]);
});

test('copies a purchase', async () => {
  const { billing, credentialStore, listCopiedGrants } = await createConnectedServices();
  await credentialStore.setToken('token');

  await billing.purchase('trial');

  expect(listCopiedGrants().at(-1)).toEqual({
    entitlement: 'trial',
    expiresAt: '2027-08-18T16:41:00.000Z',
  });
});

test('completes a purchase while the dev server is unreachable', async () => {
  const { billing, credentialStore } = await createConnectedServices({
    device: { connectionType: 'offline' },
  });
  await credentialStore.setToken('token');

  expect(await billing.purchase('plus')).toMatchObject({ status: 'completed' });
});
