import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { yieldToEventLoop } from '../../src/utils/yieldToEventLoop';
import { buildTrip } from '../fixtures/records';
import type { Seed } from '../fixtures/seed';
import { createTestServices, type TestServices } from './createTestServices';

type Name = string | RegExp;

function waitForNextTask() {
  return act(yieldToEventLoop);
}

/** Runs `action`, then lets the writes, queries and renders that it started finish. */
export async function runAndFlush(action: () => unknown = () => {}) {
  await act(async () => {
    await action();
  });
  await waitForNextTask();
  // Effects run as `act` ends, and can start further writes.
  await waitForNextTask();
}

/** Mounts the real `App` on `services`. */
export async function launchApp(services: TestServices) {
  render(<App services={services} />);
  await runAndFlush();
  return services;
}

export async function restartApp(services: TestServices) {
  screen.unmount();
  await launchApp(services);
}

export async function renderApp(seed?: Seed) {
  return launchApp(await createTestServices(seed));
}

/** Opens a trip from the trips list, at the tab labelled `tabName`. */
export async function openTrip(tabName: string, tripName = buildTrip().name) {
  await pressButton(new RegExp(`^${tripName},`));
  await pressControl('tab', tabName);
}

/** Renders the app with the default trip, unless `seed` has its own, and opens one of its tabs. */
export async function renderTripTab(tabName: string, seed: Seed = {}) {
  const trips = seed.trips ?? [buildTrip()];
  const services = await renderApp({ ...seed, trips });
  await openTrip(tabName, trips[0].name);
  return services;
}

export async function pressControl(
  role: 'button' | 'checkbox' | 'link' | 'radio' | 'switch' | 'tab',
  name: Name,
) {
  const control = await screen.findByRole(role, { name });
  await runAndFlush(() => {
    fireEvent.press(control);
  });
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export async function enterText(label: Name, text: string) {
  const input = await screen.findByLabelText(label);
  await runAndFlush(() => fireEvent.changeText(input, text));
}

/** Opens the picker behind the button `name` and picks a `YYYY-MM-DD` date or an `HH:MM` time. */
export async function pickDateTime(name: Name, value: string) {
  await pressButton(name);
  await enterText(/^(YYYY-MM-DD|HH:MM)$/, value);
  await pressButton('Done');
}
