import { screen } from '@testing-library/react-native';
import { buildTrip, NOW } from '../../../../../dev/fixtures/records';
import type { Seed } from '../../../../../dev/fixtures/seed';
import {
  ACCOUNT_ID,
  buildAccountBody,
  buildErrorBody,
  completeSignIn,
  createSignedInServices,
  createSignedOutServices,
  EMAIL,
  requestCode,
  SIGN_IN_CODE,
  TOKEN,
} from '../../../../../dev/testing/accountBackend';
import type { TestServices } from '../../../../../dev/testing/createTestServices';
import {
  enterText,
  launchApp,
  pressButton,
  runAndFlush,
} from '../../../../../dev/testing/renderApp';
import { getUser } from '../../../../database/repositories/users';
import { CODE_LIFETIME_MS, RESEND_DELAY_MS } from '../../utils/signInForm';

async function openSignIn(seed?: Seed) {
  const services = await launchApp(await createSignedOutServices(seed));
  await pressButton('Settings');
  await pressButton('Sign in');
  return services;
}

function listPostedBodies({ backend }: TestServices, url: string) {
  return backend.history.post
    .filter(request => request.url === url)
    .map(request => JSON.parse(request.data));
}

describe('email step', () => {
  test('requests a code for the normalized address', async () => {
    const services = await openSignIn();

    await requestCode(' Maya@Example.com ');

    expect(listPostedBodies(services, '/auth/code')).toEqual([{ email: EMAIL }]);
  });

  test('refuses an invalid address without a request', async () => {
    const { backend } = await openSignIn();

    await requestCode('maya');

    expect(screen.getByText('Enter an address like name@example.com')).toBeOnTheScreen();
    expect(backend.history).toHaveLength(0);
  });

  test('explains a mail outage, and Retry sends the code', async () => {
    const { backend } = await openSignIn();
    backend.onPost('/auth/code').reply(503, buildErrorBody('mail_unavailable'));
    await requestCode();
    expect(screen.getByText('We couldn’t send the email')).toBeOnTheScreen();

    backend.onPost('/auth/code').reply(204);
    await pressButton('Retry');

    expect(screen.getByLabelText('Code')).toBeOnTheScreen();
  });

  test('keeps the address when the phone is offline', async () => {
    await openSignIn({ device: { connectionType: 'offline' } });

    await requestCode();

    expect(screen.getByText('Couldn’t reach Ridgenote')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  test('says how long to wait when rate limited', async () => {
    const { backend } = await openSignIn();
    backend
      .onPost('/auth/code')
      .reply(429, buildErrorBody('rate_limited'), { 'retry-after': '830' });

    await requestCode();

    expect(screen.getByText('Try again in 14 minutes.')).toBeOnTheScreen();
  });

  test('reuses a code that was just sent to the same address', async () => {
    const services = await openSignIn();
    await requestCode();

    await pressButton('Use a different email');
    await pressButton('Send code');

    expect(screen.getByLabelText('Code')).toBeOnTheScreen();
    expect(listPostedBodies(services, '/auth/code')).toHaveLength(1);
  });
});

describe('code step', () => {
  test('submits on the sixth digit and not before', async () => {
    const services = await openSignIn();
    await requestCode();

    await enterText('Code', SIGN_IN_CODE.slice(0, 5));
    await enterText('Code', SIGN_IN_CODE);

    expect(listPostedBodies(services, '/auth/verify')).toEqual([
      { email: EMAIL, code: SIGN_IN_CODE },
    ]);
  });

  test.each([
    ['wrong_code', 'That code isn’t right. Check the latest email.'],
    ['expired_code', 'That code has expired. Send a new one.'],
  ])('shows %s inline and stays signed out', async (errorCode, expectedMessage) => {
    const { backend, credentialStore } = await openSignIn();
    backend.onPost('/auth/verify').reply(400, buildErrorBody(errorCode));

    await completeSignIn();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await credentialStore.getToken()).toBeNull();
  });

  test.each([
    [CODE_LIFETIME_MS - 1000, 'Expires in 0:01'],
    [CODE_LIFETIME_MS, 'That code has expired. Send a new one.'],
  ])('after %i ms the countdown reads "%s"', async (elapsedMs, expectedText) => {
    const { clock } = await openSignIn();
    await requestCode();

    await runAndFlush(() => clock.setNow(NOW + elapsedMs));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('offers no resend during the first 30 seconds', async () => {
    const { clock } = await openSignIn();
    await requestCode();

    await runAndFlush(() => clock.setNow(NOW + RESEND_DELAY_MS - 1));

    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  });

  test('a resend clears the field and restarts the countdown', async () => {
    const { clock } = await openSignIn();
    await requestCode();
    await enterText('Code', '48');
    await runAndFlush(() => clock.setNow(NOW + RESEND_DELAY_MS));

    await pressButton('Send a new code');

    expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
    expect(screen.getByText('Expires in 10:00')).toBeOnTheScreen();
  });

  test('Retry after a timeout submits the same code', async () => {
    const { backend, database } = await openSignIn();
    backend.onPost('/auth/verify').timeout();
    await completeSignIn();
    expect(screen.getByText('This is taking too long')).toBeOnTheScreen();

    backend.onPost('/auth/verify').reply(200, { token: TOKEN });
    await pressButton('Retry');

    expect(getUser(database).accountId).toBe(ACCOUNT_ID);
  });

  test('Retry does not submit a code that was already accepted', async () => {
    const services = await openSignIn();
    services.backend.onGet('/account').timeout();
    await completeSignIn();

    services.backend.onGet('/account').reply(200, buildAccountBody());
    await pressButton('Retry');

    expect(getUser(services.database).accountId).toBe(ACCOUNT_ID);
    expect(listPostedBodies(services, '/auth/verify')).toHaveLength(1);
  });

  test('stays signed out when the keychain refuses the token', async () => {
    const { credentialStore, database } = await openSignIn();
    credentialStore.setToken = () => Promise.reject(new Error('keychain is locked'));

    await completeSignIn();

    expect(screen.getByText('Couldn’t sign you in')).toBeOnTheScreen();
    expect(getUser(database).accountId).toBeNull();
  });
});

describe('a completed sign-in', () => {
  test('stores the token in the keychain', async () => {
    const { credentialStore } = await openSignIn();

    await completeSignIn();

    expect(await credentialStore.getToken()).toBe(TOKEN);
  });

  test('returns to the screen that opened it', async () => {
    await openSignIn();

    await completeSignIn();

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  test('ends onboarding', async () => {
    await launchApp(
      await createSignedOutServices({ preferences: { hasCompletedOnboarding: false } }),
    );
    await pressButton('Next');
    await pressButton('Sign in with email');

    await completeSignIn();

    expect(await screen.findByText('Plan your first trip')).toBeOnTheScreen();
  });

  test('keeps the local trips', async () => {
    await openSignIn({ trips: [buildTrip()] });

    await completeSignIn();
    await pressButton('Back');

    expect(screen.getByText('Wonderland Trail')).toBeOnTheScreen();
  });

  test('renews an expired session', async () => {
    const { database } = await launchApp(
      await createSignedInServices({ user: { isSessionExpired: true } }),
    );
    await pressButton('Settings');
    await pressButton('Sign in');

    await pressButton('Send code');
    await enterText('Code', SIGN_IN_CODE);

    expect(getUser(database).isSessionExpired).toBe(false);
  });
});
