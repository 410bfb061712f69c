import { createTestServices } from '../../../../dev/testing/createTestServices';
import { getUser, markSessionExpired, saveAccount } from '../users';

const user = { accountId: 'first', email: 'maya@example.com' };

test('signing in to the same account again keeps its entitlement', async () => {
  const { database } = await createTestServices({ entitlement: 'plus', user });

  saveAccount(database, { id: 'first', email: 'maya@example.com' });

  expect(getUser(database).entitlement).toBe('plus');
});

test('a different account does not inherit the entitlement', async () => {
  const { database } = await createTestServices({ entitlement: 'plus', user });

  saveAccount(database, { id: 'second', email: 'ben@example.com' });

  expect(getUser(database)).toMatchObject({ accountId: 'second', entitlement: 'free' });
});

test('a session cannot expire without an account', async () => {
  const { database } = await createTestServices();

  markSessionExpired(database);

  expect(getUser(database).isSessionExpired).toBe(false);
});
