import { createStore, type StoreApi } from 'zustand';
import type { ConnectionType } from '../../src/services/connectivity';

export const PERMISSION_NAMES = [
  'notifications',
  'exactAlarms',
  'location',
  'camera',
  'contacts',
] as const;

/** With `willGrant` and `willDeny` the permission is undetermined until the app asks. */
export const PERMISSION_ANSWERS = ['willGrant', 'willDeny', 'granted', 'denied'] as const;

export const BILLING_SCENARIOS = ['free', 'trial', 'basic', 'plus', 'expired', 'error'] as const;

type PermissionName = (typeof PERMISSION_NAMES)[number];
type PermissionAnswer = (typeof PERMISSION_ANSWERS)[number];
export type BillingScenario = (typeof BILLING_SCENARIOS)[number];

export interface DeviceState extends Record<PermissionName, PermissionAnswer> {
  connectionType: ConnectionType;
  billingScenario: BillingScenario;
}

/** The simulated phone's settings, which tests and the preview's panel change. */
export type FakeDevice = StoreApi<DeviceState>;

export function createFakeDevice(state: Partial<DeviceState> = {}): FakeDevice {
  return createStore<DeviceState>(() => ({
    connectionType: 'wifi',
    billingScenario: 'free',
    notifications: 'willGrant',
    exactAlarms: 'granted',
    location: 'willGrant',
    camera: 'willGrant',
    contacts: 'willGrant',
    ...state,
  }));
}

export function getPermission(
  device: FakeDevice,
  name: PermissionName,
): 'undetermined' | 'granted' | 'denied' {
  const answer = device.getState()[name];
  return answer === 'granted' || answer === 'denied' ? answer : 'undetermined';
}

export function requestPermission(device: FakeDevice, name: PermissionName): 'granted' | 'denied' {
  const answer = device.getState()[name];
  const status = answer === 'granted' || answer === 'willGrant' ? 'granted' : 'denied';
  device.setState({ [name]: status });
  return status;
}
