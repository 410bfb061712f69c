import { createStore, type StoreApi } from 'zustand';
import type { Alert, AlertPermission, Alerts } from '../../src/services/alerts';
import type { Clock } from '../../src/services/clock';
import type { Links } from '../../src/services/links';
import { createBufferedEmitter } from '../../src/utils/createBufferedEmitter';
import { getPermission, requestPermission, type FakeDevice } from './fakeDevice';

interface AlertsState {
  /** Earliest first. */
  pending: Alert[];
  /** In order of delivery. */
  delivered: Alert[];
}

export interface FakeAlerts extends Alerts {
  store: StoreApi<AlertsState>;
  tapAlert(alertId: string): void;
}

/** How late the simulated phone delivers an alert that is not exact. */
export const INEXACT_DELAY_MS = 600_000;

/** Delivers each alert when `clock` reaches it. */
export function createFakeAlerts(device: FakeDevice, clock: Clock, links: Links): FakeAlerts {
  const store = createStore<AlertsState>(() => ({ pending: [], delivered: [] }));
  const taps = createBufferedEmitter<string>();

  function isDue(alert: Alert): boolean {
    return alert.timestamp + (alert.isExact ? 0 : INEXACT_DELAY_MS) <= clock.getNow();
  }

  function listOtherAlerts(alertId: string): Alert[] {
    return store.getState().pending.filter(alert => alert.id !== alertId);
  }

  function convertToPermission(status: AlertPermission['status']): AlertPermission {
    return { status, hasExactTiming: getPermission(device, 'exactAlarms') === 'granted' };
  }

  clock.subscribe(() => {
    const { pending, delivered } = store.getState();
    if (pending.some(isDue)) {
      store.setState({
        pending: pending.filter(alert => !isDue(alert)),
        delivered: [...delivered, ...pending.filter(isDue)],
      });
    }
  });

  return {
    store,
    tapAlert: taps.emit,
    addTapListener: taps.subscribe,
    getPermission: async () => convertToPermission(getPermission(device, 'notifications')),
    requestPermission: async () => convertToPermission(requestPermission(device, 'notifications')),
    openExactTimingSettings: () => links.openUrl('alarm-settings:'),
    listPendingIds: async () => store.getState().pending.map(alert => alert.id),
    async scheduleAlert(alert) {
      if (alert.timestamp <= clock.getNow()) {
        throw new Error(`timestamp must be in the future, received ${alert.timestamp}`);
      }
      const pending = [...listOtherAlerts(alert.id), alert];
      store.setState({ pending: pending.sort((left, right) => left.timestamp - right.timestamp) });
    },
    cancelAlert: async alertId => store.setState({ pending: listOtherAlerts(alertId) }),
  };
}
