import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { buildGearItem, buildTrip, buildWaypoint, NOW } from '../../../../../dev/fixtures/records';
import {
  ACCOUNT_ID,
  buildErrorBody,
  completeSignIn,
  createSignedInServices,
  createSignedOutServices,
  PLUS_ACCOUNT_BODY,
} from '../../../../../dev/testing/accountBackend';
import type { TestServices } from '../../../../../dev/testing/createTestServices';
import {
  launchApp,
  openTrip,
  pressButton,
  pressControl,
  runAndFlush,
} from '../../../../../dev/testing/renderApp';
import { getUser } from '../../../../database/repositories/users';
import { gearItems } from '../../../../database/schema/gearItems';
import { getEffectiveEntitlement } from '../../utils/entitlement';

const GRACE_END = NOW + 7 * millisecondsInDay;

function getEntitlement({ clock, database }: TestServices) {
  return getEffectiveEntitlement(getUser(database), clock.getNow());
}

function enterForegroundAt({ clock, lifecycle }: TestServices, timestamp: number) {
  return runAndFlush(() => {
    clock.setNow(timestamp);
    lifecycle.enterForeground();
  });
}

/** Delays the reply to `GET /account` until the returned function is called. */
function deferAccountReply({ backend }: TestServices) {
  let sendReply = () => {};
  const reply = new Promise<[number, unknown]>(resolve => {
    sendReply = () => resolve([200, PLUS_ACCOUNT_BODY]);
  });
  backend.onGet('/account').reply(() => reply);
  return () => runAndFlush(sendReply);
}

describe('verifies the entitlement', () => {
  test('at launch', async () => {
    const services = await createSignedInServices();
    services.backend.onGet('/account').reply(200, PLUS_ACCOUNT_BODY);

    await launchApp(services);

    expect(getEntitlement(services)).toBe('plus');
  });

  test('on foreground', async () => {
    const services = await launchApp(await createSignedInServices());
    services.backend.onGet('/account').reply(200, PLUS_ACCOUNT_BODY);

    await enterForegroundAt(services, NOW);

    expect(getEntitlement(services)).toBe('plus');
  });

  test('on reconnect', async () => {
    const services = await createSignedInServices({ device: { connectionType: 'offline' } });
    services.backend.onGet('/account').reply(200, PLUS_ACCOUNT_BODY);
    await launchApp(services);

    await runAndFlush(() => services.device.setState({ connectionType: 'cellular' }));

    expect(getEntitlement(services)).toBe('plus');
  });

  test('after sign-in', async () => {
    const services = await launchApp(await createSignedOutServices());
    services.backend.onGet('/account').reply(200, PLUS_ACCOUNT_BODY);
    await pressButton('Settings');
    await pressButton('Sign in');

    await completeSignIn();

    expect(getEntitlement(services)).toBe('plus');
  });
});

test('shows the last known entitlement before the server answers', async () => {
  const services = await createSignedInServices({ entitlement: 'basic' });
  const sendReply = deferAccountReply(services);

  await launchApp(services);
  await pressButton('Settings');

  expect(screen.getByRole('button', { name: 'Subscription, Basic' })).toBeOnTheScreen();
  await sendReply();
});

test('ignores a response that arrives after sign-out', async () => {
  const services = await createSignedInServices();
  const sendReply = deferAccountReply(services);
  await launchApp(services);
  await pressButton('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out');

  await sendReply();

  expect(getEntitlement(services)).toBe('free');
});

describe('without an account', () => {
  test('sends no request', async () => {
    const services = await launchApp(await createSignedOutServices());

    await enterForegroundAt(services, NOW);
    await pressButton('Settings');
    await pressButton('Subscription, Free');

    expect(services.backend.history).toHaveLength(0);
  });

  test('clears a token that outlived an uninstall, without using it', async () => {
    const services = await createSignedOutServices();
    await services.credentialStore.setToken('previous-installation');

    await launchApp(services);

    expect(await services.credentialStore.getToken()).toBeNull();
    expect(services.backend.history).toHaveLength(0);
  });
});

describe('while the backend is unreachable', () => {
  async function launchUnreachableApp() {
    const services = await createSignedInServices({ entitlement: 'plus' });
    services.backend.onGet('/account').networkError();
    return launchApp(services);
  }

  test.each([
    ['plus', 'just before', GRACE_END - 1],
    ['free', 'exactly', GRACE_END],
  ])(
    'the entitlement is %s %s 7 days after the first failure',
    async (expectedEntitlement, _description, timestamp) => {
      const services = await launchUnreachableApp();

      await enterForegroundAt(services, timestamp);

      expect(getEntitlement(services)).toBe(expectedEntitlement);
    },
  );

  test('one successful verification restores access', async () => {
    const services = await launchUnreachableApp();
    await enterForegroundAt(services, GRACE_END);
    services.backend.onGet('/account').reply(200, PLUS_ACCOUNT_BODY);

    await enterForegroundAt(services, GRACE_END);

    expect(getEntitlement(services)).toBe('plus');
  });

  test('the failed verification is not reported as a crash', async () => {
    const { crashReporter } = await launchUnreachableApp();

    expect(crashReporter.reports.map(report => report.operation)).not.toContain(
      'verifyEntitlement',
    );
  });
});

test('a malformed response counts as a failure, not as Free', async () => {
  const services = await createSignedInServices({ entitlement: 'basic' });
  services.backend.onGet('/account').reply(200, '<html>Hotel Wi-Fi</html>');

  await launchApp(services);

  expect(getUser(services.database)).toMatchObject({ entitlement: 'basic', unverifiedSince: NOW });
});

test('a 401 expires the session and keeps the account and its entitlement', async () => {
  const services = await createSignedInServices({ entitlement: 'basic' });
  services.backend.onGet('/account').reply(401, buildErrorBody('unauthorized'));

  await launchApp(services);

  expect(getUser(services.database)).toMatchObject({
    accountId: ACCOUNT_ID,
    isSessionExpired: true,
    entitlement: 'basic',
  });
});

test('an account without a token, as on a restored phone, has an expired session', async () => {
  const services = await createSignedInServices();
  await services.credentialStore.clearToken();

  await launchApp(services);

  expect(getUser(services.database).isSessionExpired).toBe(true);
});

describe('after ten days of network errors and then a 401', () => {
  async function launchRejectedApp() {
    const services = await createSignedInServices({
      entitlement: 'plus',
      trips: [buildTrip({ endDate: '2027-09-30' })],
      gearItems: [buildGearItem({ name: 'Tent' })],
      waypoints: [buildWaypoint({ lat: 46.85, lon: -121.76 })],
    });
    services.backend.onGet('/account').networkError();
    await launchApp(services);
    for (let dayCount = 1; dayCount < 10; dayCount += 1) {
      await enterForegroundAt(services, NOW + dayCount * millisecondsInDay);
    }
    services.backend.onGet('/account').reply(401, buildErrorBody('unauthorized'));
    await enterForegroundAt(services, NOW + 10 * millisecondsInDay);
    return services;
  }

  test('a trip opens and its gear can be ticked', async () => {
    const { database } = await launchRejectedApp();

    await openTrip('Gear');
    await pressControl('checkbox', /Tent/);

    expect(database.select().from(gearItems).all()).toMatchObject([{ packed: true }]);
  });

  test('Navigate opens the maps app', async () => {
    const { links } = await launchRejectedApp();

    await openTrip('Map');
    await pressButton('Navigate');

    expect(links.openedUrls).toEqual([expect.stringContaining('46.85')]);
  });
});
