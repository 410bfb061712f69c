import { addEventListener, configure } from '@react-native-community/netinfo';
import { createConnectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test.each([
  ['no network', { isConnected: false, details: null }, 'offline'],
  ['home Wi-Fi', { isConnected: true, details: { isConnectionExpensive: false } }, 'wifi'],
  [
    'a metered hotspot',
    { isConnected: true, details: { isConnectionExpensive: true } },
    'cellular',
  ],
  ['an unknown state', { isConnected: null, details: null }, 'cellular'],
])('classifies %s', (_description, state, expectedType) => {
  const connectivity = createConnectivity();
  const [handleChange] = addEventListener.mock.lastCall;

  handleChange(state);

  expect(connectivity.getConnectionType()).toBe(expectedType);
});

test('turns off the reachability polling', () => {
  createConnectivity();

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
