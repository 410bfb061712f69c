import { buildTrip, NOW, TODAY, TRIP_ID } from '../../../../../dev/fixtures/records';
import type { Seed } from '../../../../../dev/fixtures/seed';
import { createTestServices } from '../../../../../dev/testing/createTestServices';
import { LimitError } from '../../../../utils/LimitError';
import { createLimitGuard } from '../limitGuard';

async function createGuard(seed?: Seed) {
  const { clock, database } = await createTestServices(seed);
  return createLimitGuard(database, clock);
}

describe.each([
  ['activeTrips', 1],
  ['canvases', 2],
  ['waypoints', 5],
] as const)('the limit %s', (limit, freeCount) => {
  test(`allows ${freeCount} on Free`, async () => {
    const guard = await createGuard();

    expect(() => guard.assertCountAllowed(limit, freeCount)).not.toThrow();
  });

  test(`refuses ${freeCount + 1} on Free`, async () => {
    const guard = await createGuard();

    expect(() => guard.assertCountAllowed(limit, freeCount + 1)).toThrow(new LimitError(limit));
  });

  test.each(['trial', 'basic', 'plus'] as const)('does not apply to %s', async entitlement => {
    const guard = await createGuard({ entitlement });

    expect(() => guard.assertCountAllowed(limit, 10_000)).not.toThrow();
  });
});

test.each([
  ['trial', 'linedPanels'],
  ['basic', 'linedPanels'],
  ['plus', 'cloudBackup'],
] as const)('%s includes %s', async (entitlement, limit) => {
  const guard = await createGuard({ entitlement });

  expect(() => guard.assertLimitLifted(limit)).not.toThrow();
});

test.each([
  ['free', 'linedPanels'],
  ['trial', 'cloudBackup'],
  ['basic', 'cloudBackup'],
] as const)('%s excludes %s', async (entitlement, limit) => {
  const guard = await createGuard({ entitlement });

  expect(() => guard.assertLimitLifted(limit)).toThrow(new LimitError(limit));
});

describe('after expiry', () => {
  const seed: Seed = {
    user: { entitlement: 'plus', entitlementExpiresAt: NOW },
    trips: [
      buildTrip({ id: 'later', startDate: '2027-09-04', endDate: '2027-09-06' }),
      buildTrip({ id: 'finished', startDate: '2027-08-01', endDate: '2027-08-10' }),
      buildTrip({ endDate: TODAY }),
    ],
  };

  test.each([
    ['the active trip that starts first', TRIP_ID],
    ['a finished trip', 'finished'],
  ])('%s stays editable', async (_description, tripId) => {
    const guard = await createGuard(seed);

    expect(() => guard.assertTripEditable(tripId)).not.toThrow();
  });

  test('a later active trip is read-only', async () => {
    const guard = await createGuard(seed);

    expect(() => guard.assertTripEditable('later')).toThrow(new LimitError('activeTrips'));
  });
});
