import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { buildTrip, NOW } from '../../../../../dev/fixtures/records';
import { pressButton, renderApp } from '../../../../../dev/testing/renderApp';

function renderUnverifiedApp(elapsedMs: number, isSessionExpired = false) {
  return renderApp({
    trips: [buildTrip()],
    entitlement: 'basic',
    user: { unverifiedSince: NOW - elapsedMs, isSessionExpired },
    device: { billingScenario: 'error' },
  });
}

test('is hidden until the end of day 4', async () => {
  await renderUnverifiedApp(4 * millisecondsInDay - 1);

  expect(screen.queryByText('Couldn’t confirm Basic')).toBeNull();
});

test.each([
  [5, 'It works for 3 more days. Go online to keep it.'],
  [7, 'It works for 1 more day. Go online to keep it.'],
  [8, 'Go online to get it back. Nothing was deleted.'],
])('on day %i reads "%s"', async (dayNumber, expectedMessage) => {
  await renderUnverifiedApp((dayNumber - 1) * millisecondsInDay);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('leads to sign-in when the session has expired', async () => {
  await renderUnverifiedApp(5 * millisecondsInDay, true);

  await pressButton('Sign in');

  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
});
