import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildTrip } from '../../../../../dev/fixtures/records';
import {
  buildAccountBody,
  requestCode,
  SIGN_IN_CODE,
} from '../../../../../dev/testing/accountBackend';
import {
  ACCOUNT_ID,
  buildErrorReply,
  createMediaServer,
  type MediaServer,
} from '../../../../../dev/testing/backup/mediaServer';
import {
  backUpPhone,
  createBackedUpPhone,
  createPhone,
  readContent,
} from '../../../../../dev/testing/backup/phones';
import {
  createTestServices,
  type TestServices,
} from '../../../../../dev/testing/createTestServices';
import {
  launchApp,
  pressButton,
  pressControl,
  runAndFlush,
} from '../../../../../dev/testing/renderApp';
import type { Seed } from '../../../../../dev/fixtures/seed';

let server: MediaServer;

beforeEach(async () => {
  server = createMediaServer();
  await createBackedUpPhone(server);
});

async function openSettings(phone: TestServices) {
  await launchApp(phone);
  await pressButton('Settings');
  return phone;
}

async function signInWithoutPlus(seed?: Seed, openScreen = openSettings) {
  const phone = await createTestServices(seed);
  phone.backend.onPost('/auth/code').reply(204);
  phone.backend.onPost('/auth/verify').reply(200, { token: ACCOUNT_ID });
  phone.backend.onGet('/account').reply(200, buildAccountBody({ id: ACCOUNT_ID }));
  server.connectPhone(phone);
  await openScreen(phone);
  await pressButton('Sign in');
  await requestCode();
  fireEvent.changeText(await screen.findByLabelText('Code'), SIGN_IN_CODE);
  await waitFor(() => expect(phone.backend.history.get.map(({ url }) => url)).toContain('/media'));
  await runAndFlush();
}

async function openRestoreScreen(phone: TestServices) {
  await openSettings(phone);
  await pressButton('Cloud backup');
  await pressButton('Restore trips');
  return phone;
}

test('after a sign-in, also without Plus, the offer restores the backed-up trip', async () => {
  await signInWithoutPlus();

  await pressButton('Restore');
  await pressButton('Restore 1 trip');

  expect(await screen.findByRole('button', { name: /^Wonderland Trail,/ })).toBeOnTheScreen();
});

test('there is no offer when the phone has every backed-up trip', async () => {
  await signInWithoutPlus({ trips: [buildTrip()] });

  expect(screen.queryByText('Restore your trips?')).toBeNull();
});

test('there is no offer after a sign-in from the restore screen', async () => {
  await signInWithoutPlus({}, openRestoreScreen);

  expect(screen.queryByText('Restore your trips?')).toBeNull();
});

test('restores only the selected trips', async () => {
  await backUpPhone(
    await createPhone(server, { trips: [buildTrip({ id: 'coast', name: 'Lost Coast' })] }),
  );
  const phone = await openRestoreScreen(await createPhone(server));

  await pressControl('checkbox', /^Wonderland Trail/);
  await pressButton('Restore 1 trip');
  await screen.findByRole('button', { name: /^Lost Coast,/ });

  expect(readContent(phone).rows.trips).toMatchObject([{ name: 'Lost Coast' }]);
});

test('lists the readable trips beside one from a newer version', async () => {
  const document = new TextEncoder().encode('{"format":"ridgenote-trip","version":2}');
  server.getObjects().set('trips/newer/trip.json', document);

  await openRestoreScreen(await createPhone(server));

  expect(await screen.findByText(/^A newer version of Ridgenote/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /^Wonderland Trail/ })).toBeChecked();
});

test('says how many photos the backup lacked', async () => {
  const objects = server.getObjects();
  objects.delete([...objects.keys()].find(key => key.endsWith('photo.jpg')));
  await openRestoreScreen(await createPhone(server));

  await pressButton('Restore 1 trip');

  expect(await screen.findByText('Restored without 1 photo')).toBeOnTheScreen();
});

test('shows a failed download', async () => {
  await openRestoreScreen(await createPhone(server));
  server.interceptRequest = ({ url }) =>
    url.endsWith('.jpg') ? buildErrorReply(500, 'internal_error') : undefined;

  await pressButton('Restore 1 trip');

  expect(await screen.findByText('The restore didn’t finish')).toBeOnTheScreen();
});

test('Stop ends a restore and adds no trip', async () => {
  const phone = await openRestoreScreen(await createPhone(server));
  let finishDownload;
  server.interceptRequest = ({ url }) =>
    url.endsWith('.jpg') ? new Promise(resolve => (finishDownload = resolve)) : undefined;
  await pressButton('Restore 1 trip');

  await pressButton('Stop');
  await runAndFlush(finishDownload);

  expect(await screen.findByRole('button', { name: 'Restore 1 trip' })).toBeOnTheScreen();
  expect(readContent(phone).rows.trips).toEqual([]);
});

test('loads the backup when the connection returns', async () => {
  const { device } = await openRestoreScreen(
    await createPhone(server, { device: { connectionType: 'offline' } }),
  );
  await screen.findByText('Restoring needs internet');

  await runAndFlush(() => device.setState({ connectionType: 'cellular' }));

  expect(await screen.findByText('Downloads 0.1 MB over mobile data')).toBeOnTheScreen();
});

test('asks for a sign-in after a 401', async () => {
  server.interceptRequest = () => buildErrorReply(401, 'unauthorized');

  await openRestoreScreen(await createPhone(server, { entitlement: 'free' }));

  expect(await screen.findByText('Sign in to restore')).toBeOnTheScreen();
});
