import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { FakeServices } from '../../fakes/createFakeServices';

const MAX_DELIVERED_COUNT = 5;

/** The simulated notification tray, latest first. Clicking an alert taps it. */
export function AlertsPanel({ services: { alerts } }: { services: FakeServices }): ReactNode {
  const { pending, delivered } = useStore(alerts.store);
  const latestAlerts = delivered.slice(-MAX_DELIVERED_COUNT).reverse();

  return (
    <>
      <h2>
        Alerts: {pending.length} pending, {delivered.length} delivered
      </h2>
      {latestAlerts.map((alert, index) => (
        <button key={index} onClick={() => alerts.tapAlert(alert.id)}>
          {alert.title}
          <br />
          <small>{alert.body}</small>
        </button>
      ))}
    </>
  );
}
