import { screen } from '@testing-library/react-native';
import { buildTodoItem, buildTrip } from '../../../../../dev/fixtures/records';
import {
  ACCOUNT_ID,
  createSignedInServices,
  TOKEN,
} from '../../../../../dev/testing/accountBackend';
import { launchApp, pressButton } from '../../../../../dev/testing/renderApp';
import { getUser } from '../../../../database/repositories/users';

async function signOut() {
  await pressButton('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out');
}

test('revokes the session on the server', async () => {
  const { backend } = await launchApp(await createSignedInServices());
  backend.onDelete('/auth/session').reply(204);

  await signOut();

  expect(backend.history.delete).toMatchObject([
    { url: '/auth/session', headers: { Authorization: `Bearer ${TOKEN}` } },
  ]);
});

test('removes the token, the account and its entitlement while offline', async () => {
  const { credentialStore, database } = await launchApp(
    await createSignedInServices({ entitlement: 'basic', device: { connectionType: 'offline' } }),
  );

  await signOut();

  expect(await credentialStore.getToken()).toBeNull();
  expect(getUser(database)).toMatchObject({ accountId: null, email: null, entitlement: 'free' });
});

test('keeps the trips and their alerts', async () => {
  const { alerts } = await launchApp(
    await createSignedInServices({
      trips: [buildTrip({ userId: ACCOUNT_ID })],
      todoItems: [buildTodoItem({ dayDate: '2027-08-12', alertEnabled: true })],
      device: { notifications: 'granted' },
    }),
  );

  await signOut();
  await pressButton('Back');

  expect(screen.getByText('Wonderland Trail')).toBeOnTheScreen();
  expect(alerts.store.getState().pending).toHaveLength(1);
});

test('stays signed in when the question is cancelled', async () => {
  const { credentialStore } = await launchApp(await createSignedInServices());
  await pressButton('Settings');

  await pressButton('Sign out');
  await pressButton('Cancel');

  expect(await credentialStore.getToken()).toBe(TOKEN);
});

test('stays signed in when the keychain cannot remove the token', async () => {
  const { credentialStore, database } = await launchApp(await createSignedInServices());
  credentialStore.clearToken = () => Promise.reject(new Error('keychain is locked'));

  await signOut();

  expect(screen.getByText('Couldn’t sign out.')).toBeOnTheScreen();
  expect(getUser(database).accountId).toBe(ACCOUNT_ID);
});
