import { screen, waitFor } from '@testing-library/react-native';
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
  signInPhone,
} from '../../../../../dev/testing/backup/phones';
import { launchApp, pressButton, restartApp } from '../../../../../dev/testing/renderApp';

let server: MediaServer;

beforeEach(() => {
  server = createMediaServer();
});

test('leads to sign-in after a 401', async () => {
  server.interceptRequest = () => buildErrorReply(401, 'unauthorized');
  await launchApp(await createPhoneWithTrip(server));

  await pressButton('Sign in');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test('leads to the subscription screen after a 403', async () => {
  server.interceptRequest = ({ method }) =>
    method === 'put' ? buildErrorReply(403, 'plus_required') : undefined;
  await launchApp(await createPhoneWithTrip(server));

  await pressButton('Upgrade');

  expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
});

test('shows a conflict', async () => {
  await createBackedUpPhone(server);

  await launchApp(await createPhone(server, { trips: [buildTrip()] }));

  expect(await screen.findByText('Another phone changed a trip')).toBeOnTheScreen();
});

describe('a trip of another account', () => {
  async function answerPrompt(answer: string) {
    const phone = await createBackedUpPhone(server);
    await signInPhone(phone, 'second-account');
    await launchApp(phone);
    await pressButton('Review');
    await pressButton(answer);
    return phone;
  }

  test('is uploaded whole once the hiker agrees', async () => {
    await answerPrompt('Back up');

    await waitFor(() =>
      expect(server.getObjects('second-account').size).toBe(server.getObjects().size),
    );
  });

  test('is not uploaded once the hiker declines', async () => {
    const phone = await answerPrompt('Don’t upload');

    await restartApp(phone);

    expect(server.getObjects('second-account').size).toBe(0);
  });

  test('is not asked about again once the hiker declines', async () => {
    const phone = await answerPrompt('Don’t upload');

    await restartApp(phone);

    expect(screen.queryByText('Trips from another account')).toBeNull();
  });
});
