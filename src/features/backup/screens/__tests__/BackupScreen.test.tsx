import { screen } from '@testing-library/react-native';
import { buildTrip } from '../../../../../dev/fixtures/records';
import {
  buildErrorReply,
  createMediaServer,
  type MediaServer,
} from '../../../../../dev/testing/backup/mediaServer';
import {
  createBackedUpPhone,
  createPhone,
  createPhoneWithTrip,
  readContent,
  readRestoredContent,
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

let server: MediaServer;

beforeEach(() => {
  server = createMediaServer();
});

async function openBackupScreen(phone: TestServices) {
  await launchApp(phone);
  await pressButton('Settings');
  await pressButton('Cloud backup');
  return phone;
}

test('shows the time of the last backup', async () => {
  await openBackupScreen(await createPhoneWithTrip(server));

  expect(await screen.findByText('Today, 09:41')).toBeOnTheScreen();
});

test('shows progress during a backup', async () => {
  let finishUpload;
  server.interceptRequest = () =>
    server.getObjects().size === 5 ? new Promise(resolve => (finishUpload = resolve)) : undefined;

  await openBackupScreen(await createPhoneWithTrip(server));

  expect(await screen.findByText('1 of 2 photos')).toBeOnTheScreen();
  await runAndFlush(finishUpload);
});

test('opens the subscription screen without Plus', async () => {
  await openBackupScreen(await createTestServices());

  await pressButton('Upgrade to Plus');

  expect(await screen.findByRole('button', { name: 'Subscribe to Plus' })).toBeOnTheScreen();
});

test('sends nothing over mobile data by default', async () => {
  const phone = await createPhoneWithTrip(server, { device: { connectionType: 'cellular' } });

  await openBackupScreen(phone);

  expect(screen.getByText('Waiting for Wi-Fi')).toBeOnTheScreen();
  expect(phone.backend.history).toHaveLength(0);
});

test('backs up over mobile data once Wi-Fi only is off', async () => {
  await openBackupScreen(
    await createPhoneWithTrip(server, { device: { connectionType: 'cellular' } }),
  );

  await pressControl('switch', 'Wi-Fi only');

  expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
});

test('Retry uploads a failed photo', async () => {
  server.interceptRequest = ({ url }) =>
    url.endsWith('photo.jpg') ? buildErrorReply(500, 'internal_error') : undefined;
  await openBackupScreen(await createPhoneWithTrip(server));
  await screen.findByText('1 photo didn’t upload');
  server.interceptRequest = () => {};

  await pressButton('Retry');

  expect(await screen.findByText('Backed up, with 2 photos')).toBeOnTheScreen();
});

describe('a trip in conflict', () => {
  async function reviewConflict() {
    const otherPhone = await createBackedUpPhone(server);
    const phone = await openBackupScreen(await createPhone(server, { trips: [buildTrip()] }));
    await pressButton('Review Wonderland Trail');
    return { otherPhone, phone };
  }

  test('can overwrite the backup', async () => {
    const { phone } = await reviewConflict();

    await pressButton('Overwrite the backup');
    await screen.findByText('Everything is backed up');

    expect(await readRestoredContent(server)).toEqual(readContent(phone));
  });

  test('can be replaced by the backup', async () => {
    const { otherPhone, phone } = await reviewConflict();

    await pressButton('Restore the backup');
    await pressButton('Restore 1 trip');
    await pressButton('Replace');
    await screen.findByRole('button', { name: /^Wonderland Trail,/ });

    expect(readContent(phone)).toEqual(readContent(otherPhone));
  });
});
