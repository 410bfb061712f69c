import { screen } from '@testing-library/react-native';
import { buildTrip } from '../../../../../dev/fixtures/records';
import {
  buildAccountBody,
  buildErrorBody,
  completeSignIn,
  createSignedInServices,
  createSignedOutServices,
  PLUS_ACCOUNT_BODY,
} from '../../../../../dev/testing/accountBackend';
import {
  createTestServices,
  type TestServices,
} from '../../../../../dev/testing/createTestServices';
import {
  enterText,
  launchApp,
  pressButton,
  pressControl,
  runAndFlush,
} from '../../../../../dev/testing/renderApp';

const TRIAL_BUTTON = 'Start 7-day free trial';

async function openSubscription(services: TestServices) {
  await launchApp(services);
  await pressButton('Settings');
  await pressButton(/^Subscription/);
  return services;
}

describe('with a store', () => {
  test.each([
    ['free', 'You’re on Free'],
    ['trial', 'You’re on the free trial'],
    ['basic', 'You’re on Basic'],
    ['plus', 'You’re on Plus'],
    ['expired', 'Expired on Aug 10, 2027'],
    ['error', 'Couldn’t load the levels'],
  ] as const)('the scenario %s shows "%s"', async (billingScenario, expectedText) => {
    await openSubscription(await createTestServices({ device: { billingScenario } }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows how long an unverified level still works', async () => {
    await openSubscription(
      await createTestServices({ entitlement: 'plus', device: { billingScenario: 'error' } }),
    );

    expect(screen.getByText('It works for 7 more days. Go online to keep it.')).toBeOnTheScreen();
  });

  test('the trial lasts 7 days', async () => {
    await openSubscription(await createTestServices());

    await pressButton(TRIAL_BUTTON);

    expect(screen.getByText('Active until Aug 18, 2027')).toBeOnTheScreen();
  });

  test('offers no second trial', async () => {
    await openSubscription(await createTestServices({ device: { billingScenario: 'expired' } }));

    expect(screen.queryByRole('button', { name: TRIAL_BUTTON })).toBeNull();
  });

  test('shows the price of the selected level', async () => {
    await openSubscription(await createTestServices());

    await pressControl('radio', 'Plus');

    expect(screen.getByText('Plus costs $3.99 a month.')).toBeOnTheScreen();
  });

  test('upgrades from Basic to Plus', async () => {
    await openSubscription(await createTestServices({ entitlement: 'basic' }));

    await pressButton('Subscribe to Plus');

    expect(screen.getByText('You’re on Plus')).toBeOnTheScreen();
  });

  test.each(['Basic', 'Plus'])('does not sell %s to a hiker who has Plus', async levelName => {
    await openSubscription(await createTestServices({ entitlement: 'plus' }));

    await pressControl('radio', levelName);

    expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
  });

  test.each([
    ['pending', 'Waiting for approval'],
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'That didn’t go through'],
  ] as const)('a %s purchase shows "%s" and grants nothing', async (outcome, expectedText) => {
    const { billing } = await openSubscription(await createTestServices());
    billing.purchaseOutcome = outcome;

    await pressButton('Subscribe to Basic');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('You’re on Free')).toBeOnTheScreen();
  });

  test('the pending notice disappears once the purchase is approved', async () => {
    const { billing, device, lifecycle } = await openSubscription(await createTestServices());
    billing.purchaseOutcome = 'pending';
    await pressButton('Subscribe to Basic');

    await runAndFlush(() => {
      device.setState({ billingScenario: 'basic' });
      lifecycle.enterForeground();
    });

    expect(screen.queryByText('Waiting for approval')).toBeNull();
  });

  test('Retry repeats a failed purchase', async () => {
    const { billing } = await openSubscription(await createTestServices());
    billing.purchaseOutcome = 'failed';
    await pressButton('Subscribe to Basic');

    billing.purchaseOutcome = 'completed';
    await pressButton('Retry');

    expect(screen.getByText('You’re on Basic')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await openSubscription(await createTestServices());

    await pressButton('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });
});

describe('with the release billing service', () => {
  test('reports a paid level as not on sale', async () => {
    await openSubscription(await createSignedInServices());

    await pressControl('radio', 'Plus');

    expect(screen.getByText('Plus isn’t on sale yet')).toBeOnTheScreen();
  });

  test('a write past a limit continues after sign-in and the trial', async () => {
    const { backend } = await launchApp(await createSignedOutServices({ trips: [buildTrip()] }));
    const trialAccount = buildAccountBody({
      entitlement: 'trial',
      entitlementExpiresAt: '2027-08-18T16:41:00.000Z',
    });
    backend.onPost('/account/trial').reply(() => {
      backend.onGet('/account').reply(200, trialAccount);
      return [200, trialAccount];
    });
    await pressButton(/^New/);
    await enterText('Trip name', 'Hoh River');
    await pressButton('Save trip');

    await pressButton(TRIAL_BUTTON);
    await completeSignIn();

    expect(await screen.findByRole('tab', { name: 'Gear' })).toBeOnTheScreen();
  });

  test('closing sign-in starts no trial', async () => {
    const { backend } = await openSubscription(await createSignedOutServices());

    await pressButton(TRIAL_BUTTON);
    await pressButton('Close');

    expect(screen.getByRole('button', { name: TRIAL_BUTTON })).toBeEnabled();
    expect(backend.history).toHaveLength(0);
  });

  test('explains a trial that the account has already used', async () => {
    const { backend } = await openSubscription(await createSignedInServices());
    backend.onPost('/account/trial').reply(409, buildErrorBody('trial_unavailable'));

    await pressButton(TRIAL_BUTTON);

    expect(screen.getByText('The trial isn’t available')).toBeOnTheScreen();
  });

  test('restores a level after sign-in', async () => {
    const { backend } = await openSubscription(await createSignedOutServices());
    backend.onGet('/account').reply(200, PLUS_ACCOUNT_BODY);

    await pressButton('Restore purchases');
    await completeSignIn();

    expect(screen.getByText('You’re on Plus')).toBeOnTheScreen();
  });

  test('Retry loads the levels after a failure', async () => {
    const services = await createSignedInServices();
    services.backend.onGet('/account').timeout();
    await openSubscription(services);

    services.backend.onGet('/account').reply(200, buildAccountBody());
    await pressButton('Retry');

    expect(screen.getByRole('button', { name: TRIAL_BUTTON })).toBeOnTheScreen();
  });

  test('loads the levels when the connection returns', async () => {
    const { device } = await openSubscription(
      await createSignedInServices({ device: { connectionType: 'offline' } }),
    );
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();

    await runAndFlush(() => device.setState({ connectionType: 'wifi' }));

    expect(screen.getByRole('button', { name: TRIAL_BUTTON })).toBeOnTheScreen();
  });
});
