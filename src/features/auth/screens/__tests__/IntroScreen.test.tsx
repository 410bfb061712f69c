import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, restartApp } from '../../../../../dev/testing/renderApp';

async function continueWithoutAccount() {
  const services = await renderApp({ preferences: { hasCompletedOnboarding: false } });
  await pressButton('Next');
  await pressButton('Continue without account');
  return services;
}

test('acceptance check 1: skipping sign-in shows the empty state with New', async () => {
  await continueWithoutAccount();

  expect(screen.getByRole('heading', { name: 'Plan your first trip' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New' })).toBeOnTheScreen();
});

test('does not show the intro again after a restart', async () => {
  const services = await continueWithoutAccount();

  await restartApp(services);

  expect(screen.getByRole('heading', { name: 'Trips' })).toBeOnTheScreen();
});

test('sends no request without an account', async () => {
  const { backend } = await continueWithoutAccount();

  expect(backend.history).toHaveLength(0);
});
