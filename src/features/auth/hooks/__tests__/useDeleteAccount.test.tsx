import { screen } from '@testing-library/react-native';
import { buildMediaAsset, buildTrip } from '../../../../../dev/fixtures/records';
import {
  ACCOUNT_ID,
  buildErrorBody,
  completeSignIn,
  createSignedInServices,
  TOKEN,
} from '../../../../../dev/testing/accountBackend';
import { launchApp, pressButton, runAndFlush } from '../../../../../dev/testing/renderApp';
import { getUser } from '../../../../database/repositories/users';
import { mediaAssets } from '../../../../database/schema/mediaAssets';
import { trips } from '../../../../database/schema/trips';

async function openDeletionDialog() {
  const services = await createSignedInServices({
    trips: [buildTrip({ userId: ACCOUNT_ID })],
    mediaAssets: [buildMediaAsset({ uploadState: 'uploaded', remoteKey: 'photo.jpg' })],
  });
  services.backend.onDelete('/account').reply(204);
  await launchApp(services);
  await pressButton('Settings');
  await pressButton('Delete account');
  return services;
}

test('signs out once the server confirms', async () => {
  const { credentialStore, database } = await openDeletionDialog();

  await pressButton('Delete');

  expect(screen.getByText('Account deleted')).toBeOnTheScreen();
  expect(getUser(database).accountId).toBeNull();
  expect(await credentialStore.getToken()).toBeNull();
});

test('keeps the local trips and returns their upload state to local', async () => {
  const { database } = await openDeletionDialog();

  await pressButton('Delete');

  expect(database.select().from(trips).all()).toHaveLength(1);
  expect(database.select().from(mediaAssets).all()).toMatchObject([
    { uploadState: 'local', remoteKey: null },
  ]);
});

test('sends no request when the question is cancelled', async () => {
  const { backend } = await openDeletionDialog();

  await pressButton('Cancel');

  expect(backend.history.delete).toEqual([]);
});

test('keeps the account while the server has not answered', async () => {
  const { backend, database } = await openDeletionDialog();
  let sendReply = (_reply: [number]) => {};
  backend.onDelete('/account').reply(() => new Promise(resolve => (sendReply = resolve)));

  await pressButton('Delete');

  expect(screen.getByText('Deleting your account')).toBeOnTheScreen();
  expect(getUser(database).accountId).toBe(ACCOUNT_ID);
  await runAndFlush(() => sendReply([204]));
});

test('changes nothing when the server fails', async () => {
  const { backend, credentialStore, database } = await openDeletionDialog();
  backend.onDelete('/account').reply(503, buildErrorBody('database_unavailable'));

  await pressButton('Delete');

  expect(screen.getByText('Couldn’t delete your account')).toBeOnTheScreen();
  expect(getUser(database).accountId).toBe(ACCOUNT_ID);
  expect(await credentialStore.getToken()).toBe(TOKEN);
});

test('Retry completes a deletion that timed out', async () => {
  const { backend, database } = await openDeletionDialog();
  backend.onDelete('/account').timeout();
  await pressButton('Delete');

  backend.onDelete('/account').reply(204);
  await pressButton('Retry');

  expect(getUser(database).accountId).toBeNull();
});

test('a 401 leads to sign-in and then to the question again', async () => {
  const { backend } = await openDeletionDialog();
  backend.onDelete('/account').reply(401, buildErrorBody('unauthorized'));

  await pressButton('Delete');
  await pressButton('Continue');
  await completeSignIn();

  expect(screen.getByText('Delete your account?')).toBeOnTheScreen();
});
