import { useEffect, useState } from 'react';
import { useDatabase } from '../../../database/DatabaseContext';
import { scheduledAlerts } from '../../../database/schema/scheduledAlerts';
import { todoItems } from '../../../database/schema/todoItems';
import { trips } from '../../../database/schema/trips';
import { waypoints } from '../../../database/schema/waypoints';
import { useReconciler } from '../../../hooks/useReconciler';
import type { Alert } from '../../../services/alerts';
import { useServices } from '../../../services/ServicesContext';
import { reconcileAlerts } from '../utils/reconcileAlerts';

/** Reconciles alerts at launch, on foreground, after writes and when the time zone changes. */
export function useAlertReconciler(): void {
  const { alerts, clock } = useServices();
  const database = useDatabase();
  const [alertCache] = useState(() => new Map<string, Alert>());
  const requestRun = useReconciler({
    operation: 'reconcileAlerts',
    tables: [todoItems, trips, waypoints, scheduledAlerts],
    reconcile: () => reconcileAlerts({ database, alerts, clock, alertCache }),
  });

  useEffect(() => {
    let timeZone = clock.getTimeZone();
    return clock.subscribe(() => {
      if (clock.getTimeZone() !== timeZone) {
        timeZone = clock.getTimeZone();
        requestRun();
      }
    });
  }, [clock, requestRun]);
}
