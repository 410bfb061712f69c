import { expect, type Page } from '@playwright/test';
import type { TestBackend } from '../dev/backend/testBackend';
import { buildTrip } from '../dev/fixtures/records';
import { buildAuthHeaders } from '../src/api/httpClient';
import { test } from './support/backendTest';
import { signIn } from './support/signIn';

const EMAIL = 'maya@example.com';

async function readToken(page: Page) {
  return (await page.evaluate(() => window.preview.services.credentialStore.getToken()))!;
}

function requestAccount(backend: TestBackend, token: string) {
  return fetch(`${backend.url}/account`, { headers: buildAuthHeaders(token) });
}

test('a hiker signs in, starts a trial, signs out and deletes the account', async ({
  app,
  backend,
  page,
}) => {
  await app.openApp({ trips: [buildTrip()], preferences: { hasCompletedOnboarding: false } });

  await test.step('sign in from onboarding with the mailed code', async () => {
    await app.tapButton('Next');
    await app.tapButton('Sign in with email');
    await signIn(app, page, backend, EMAIL);
    await app.tapButton('Settings');

    await expect(page.getByText(EMAIL)).toBeVisible();
  });

  const firstToken = await readToken(page);

  await test.step('start the trial', async () => {
    await app.tapButton('Subscription, Free');
    await app.tapButton('Start 7-day free trial');

    await expect(page.getByText('You’re on the free trial')).toBeVisible();
    const response = await requestAccount(backend, firstToken);
    expect(await response.json()).toMatchObject({ entitlement: 'trial' });
  });

  await test.step('sign out, which revokes the session', async () => {
    await app.tapButton('Close');
    await app.tapButton('Sign out');
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();

    await expect.poll(async () => (await requestAccount(backend, firstToken)).status).toBe(401);
  });

  await test.step('delete the account, which ends its session on another phone too', async () => {
    await app.tapButton('Sign in');
    await signIn(app, page, backend, EMAIL);
    const otherSession = await backend.createSession(EMAIL);
    await app.tapButton('Delete account');
    await app.tapButton('Delete');

    await expect(page.getByText('No account')).toBeVisible();
    expect((await requestAccount(backend, otherSession.token)).status).toBe(401);
  });

  await app.reloadApp();
  await expect(page.getByText('Wonderland Trail')).toBeVisible();
});

test('the right code can be typed straight after a wrong one', async ({ app, backend, page }) => {
  await app.openApp({});
  await app.tapButton('Settings');
  await app.tapButton('Sign in');
  await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
  await page.keyboard.press('Enter');
  const code = await backend.readSignInCode(EMAIL);
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeFocused();

  await page.keyboard.type(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code isn’t right')).toBeVisible();
  await page.keyboard.type(code);

  await expect(page.getByText('Your Ridgenote account')).toBeVisible();
});

test('tapping the Plus column and subscribing gives the account Plus', async ({
  app,
  backend,
  page,
}) => {
  await app.openApp({});
  await app.tapButton('Settings');
  await app.tapButton('Sign in');
  await signIn(app, page, backend, EMAIL);
  await app.tapButton('Subscription, Free');

  await page.getByRole('radio', { name: 'Plus' }).tap();
  await app.tapButton('Subscribe to Plus');

  await expect(page.getByText('You’re on Plus')).toBeVisible();
  const response = await requestAccount(backend, await readToken(page));
  expect(await response.json()).toMatchObject({ entitlement: 'plus' });
});
