import { screen } from '@testing-library/react-native';
import { buildTrip, TODAY } from '../../../../../dev/fixtures/records';
import {
  enterText,
  openTrip,
  pickDateTime,
  pressControl,
  pressButton,
  renderApp,
  runAndFlush,
} from '../../../../../dev/testing/renderApp';
import { trips } from '../../../../database/schema/trips';

async function saveSecondTrip() {
  const services = await renderApp({ trips: [buildTrip()] });
  await pressButton(/^New/);
  await enterText('Trip name', 'Hoh River');
  await pressButton('Save trip');
  const listTripNames = () =>
    services.database
      .select()
      .from(trips)
      .all()
      .map(trip => trip.name);
  return { ...services, listTripNames };
}

test('a write past a limit opens the subscription screen, which names the limit', async () => {
  await saveSecondTrip();

  expect(await screen.findByText('Free includes 1 active trip.')).toBeOnTheScreen();
});

test.each(['Start 7-day free trial', 'Subscribe to Basic'])(
  'the write continues after "%s"',
  async buttonName => {
    const { listTripNames } = await saveSecondTrip();

    await pressButton(buttonName);

    expect(await screen.findByRole('tab', { name: 'Gear' })).toBeOnTheScreen();
    expect(listTripNames()).toEqual(['Wonderland Trail', 'Hoh River']);
  },
);

test('the write continues when a pending purchase is approved', async () => {
  const { billing, device, lifecycle, listTripNames } = await saveSecondTrip();
  billing.purchaseOutcome = 'pending';
  await pressButton('Subscribe to Basic');

  await runAndFlush(() => {
    device.setState({ billingScenario: 'basic' });
    lifecycle.enterForeground();
  });

  expect(await screen.findByRole('tab', { name: 'Gear' })).toBeOnTheScreen();
  expect(listTripNames()).toEqual(['Wonderland Trail', 'Hoh River']);
});

test('closing the subscription screen writes nothing and keeps the input', async () => {
  const { listTripNames } = await saveSecondTrip();

  await pressButton('Close');

  expect(screen.getByLabelText('Trip name')).toHaveDisplayValue('Hoh River');
  expect(listTripNames()).toEqual(['Wonderland Trail']);
});

test('extending a finished trip to today counts against the active-trip limit', async () => {
  const finishedTrip = buildTrip({
    id: 'finished',
    name: 'Lost Coast',
    startDate: '2027-06-01',
    endDate: '2027-06-03',
  });
  await renderApp({ trips: [buildTrip(), finishedTrip] });
  await pressControl('tab', /^Past/);
  await openTrip('Gear', 'Lost Coast');
  await pressButton('Trip menu');
  await pressButton('Edit trip');

  await pickDateTime(/^End date/, TODAY);
  await pressButton('Save trip');

  expect(screen.getByText('Free includes 1 active trip.')).toBeOnTheScreen();
});
