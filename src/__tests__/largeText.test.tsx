import { screen } from '@testing-library/react-native';
import { buildGearItem, buildTodoItem } from '../../dev/fixtures/records';
import { pressButton, renderApp, renderTripTab } from '../../dev/testing/renderApp';
import { setFontScale } from '../../dev/testing/setFontScale';

beforeEach(() => setFontScale(2));

test('a to-do shows its time inside its card', async () => {
  await renderTripTab('To-Dos', { todoItems: [buildTodoItem({ title: 'Swim', time: '17:30' })] });

  expect(screen.getByRole('button', { name: /^Swim/ })).toHaveTextContent(/17:30/);
});

test('a gear row keeps its weight', async () => {
  await renderTripTab('Gear', {
    preferences: { unitSystem: 'metric' },
    gearItems: [buildGearItem({ name: 'Stove', quantity: 1, weightGrams: 85 })],
  });

  expect(screen.getByRole('button', { name: /^Stove/ })).toHaveTextContent(/85 g/);
});

test('a settings row keeps its value', async () => {
  await renderApp({ entitlement: 'plus' });

  await pressButton('Settings');

  expect(screen.getByRole('button', { name: /^Subscription/ })).toHaveTextContent(/Plus/);
});
