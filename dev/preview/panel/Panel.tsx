import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  BILLING_SCENARIOS,
  PERMISSION_ANSWERS,
  PERMISSION_NAMES,
  type DeviceState,
  type FakeDevice,
} from '../../fakes/fakeDevice';
import type { PreviewControls } from '../previewControls';
import { AlertsPanel } from './AlertsPanel';
import { useHandoffLog } from './handoffLog';

const CLOCK_STEPS_MS = {
  '+2 min': 2 * millisecondsInMinute,
  '+1 hour': millisecondsInHour,
  '+1 day': millisecondsInDay,
};

/** Turns `exactAlarms` into "Exact alarms". */
function formatIdentifier(identifier: string): string {
  const words = identifier.replace(/[A-Z]/g, ' $&').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

interface DeviceSettingProps {
  device: FakeDevice;
  name: keyof DeviceState;
  options: readonly string[];
}

function DeviceSetting({ device, name, options }: DeviceSettingProps): ReactNode {
  const value = useStore(device, state => state[name]);
  return (
    <label>
      {formatIdentifier(name)}
      <select value={value} onChange={event => device.setState({ [name]: event.target.value })}>
        {options.map(option => (
          <option key={option} value={option}>
            {formatIdentifier(option)}
          </option>
        ))}
      </select>
    </label>
  );
}

export function Panel({ controls }: { controls: PreviewControls }): ReactNode {
  const { clock, device, lifecycle } = controls.services;
  const handoffs = useHandoffLog();
  const clockText = useSyncExternalStore(clock.subscribe, () =>
    new Date(clock.getNow()).toLocaleString([], { dateStyle: 'medium', timeStyle: 'short' }),
  );

  // Changing a phone's settings means leaving the app and coming back.
  return (
    <aside className="panel" onChange={lifecycle.enterForeground}>
      <h1>Simulated phone</h1>
      <div className="row">
        <button onClick={controls.loadSampleTrip}>Load sample trip</button>
        <button onClick={controls.resetApp}>Reset</button>
      </div>
      <DeviceSetting
        device={device}
        name="connectionType"
        options={['wifi', 'cellular', 'offline']}
      />
      <DeviceSetting device={device} name="billingScenario" options={BILLING_SCENARIOS} />
      <h2>Permissions</h2>
      {PERMISSION_NAMES.map(name => (
        <DeviceSetting key={name} device={device} name={name} options={PERMISSION_ANSWERS} />
      ))}
      <h2>Clock: {clockText}</h2>
      <div className="row">
        {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => (
          <button key={label} onClick={() => controls.setTime(clock.getNow() + stepMs)}>
            {label}
          </button>
        ))}
        <button onClick={() => controls.setTime(Date.now())}>Now</button>
      </div>
      <AlertsPanel services={controls.services} />
      {handoffs.length > 0 && <h2>Handed to other apps</h2>}
      {handoffs.map((handoff, index) => (
        <p key={index}>{handoff}</p>
      ))}
      <a href="?story">Browse stories</a>
    </aside>
  );
}
