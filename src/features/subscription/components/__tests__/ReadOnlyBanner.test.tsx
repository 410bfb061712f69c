import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { buildTrip, NOW } from '../../../../../dev/fixtures/records';
import {
  openTrip,
  pressButton,
  renderApp,
  runAndFlush,
} from '../../../../../dev/testing/renderApp';

const trips = [
  buildTrip({ endDate: '2027-08-31' }),
  buildTrip({ id: 'later', name: 'Hoh River', startDate: '2027-09-04', endDate: '2027-09-06' }),
];

async function editLaterTrip() {
  await openTrip('Gear', 'Hoh River');
  await pressButton('Trip menu');
  await pressButton('Edit trip');
}

test('appears when the trial ends while a second trip is open', async () => {
  const { clock } = await renderApp({ trips, entitlement: 'trial' });
  await editLaterTrip();

  await runAndFlush(() => clock.setNow(NOW + 7 * millisecondsInDay));

  expect(screen.getByText('Free includes 1 active trip. Nothing was deleted.')).toBeOnTheScreen();
});

test('disappears after an upgrade through its button', async () => {
  await renderApp({ trips, device: { billingScenario: 'expired' } });
  await editLaterTrip();

  await pressButton('Upgrade');
  await pressButton('Subscribe to Basic');

  expect(screen.getByRole('button', { name: 'Save trip' })).toBeOnTheScreen();
  expect(screen.queryByText('This trip is read-only')).toBeNull();
});
