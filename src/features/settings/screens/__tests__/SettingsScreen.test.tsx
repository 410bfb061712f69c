import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../../../../dev/testing/renderApp';
import { themes } from '../../../../theme/tokens';

async function openSettings() {
  const services = await renderApp();
  await pressButton('Settings');
  return services;
}

test('selects the units of the locale by default', async () => {
  await openSettings();

  expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
});

test('applies a change of units at once', async () => {
  await openSettings();

  await pressControl('radio', 'Imperial');

  expect(screen.getByText('10.6 mi · 16.3 lb')).toBeOnTheScreen();
});

test('keeps the appearance after a restart', async () => {
  const services = await openSettings();
  await pressControl('radio', 'Dark');

  await restartApp(services);
  await pressButton('Settings');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: themes.dark.colors.text,
  });
});

test('offers neither sign-out nor deletion without an account', async () => {
  await openSettings();

  expect(screen.queryByRole('button', { name: /Sign out|Delete account/ })).toBeNull();
});

test.each([
  ['Cloud backup', /backup/i],
  ['Import a trip file', /^Import/],
  ['Lined stationery', /^Lined stationery/],
  ['Export a page', /^Export/],
])('the row "%s" opens its screen', async (rowLabel, expectedHeading) => {
  await openSettings();

  await pressButton(rowLabel);

  expect(screen.getAllByRole('heading')[0]).toHaveTextContent(expectedHeading);
});
