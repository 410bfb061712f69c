import { buildTodoItem, buildTrip } from '../../../../../dev/fixtures/records';
import type { Seed } from '../../../../../dev/fixtures/seed';
import { createTestServices } from '../../../../../dev/testing/createTestServices';
import type { TodoItem } from '../../../../database/schema/todoItems';
import type { Alert } from '../../../../services/alerts';
import { reconcileAlerts } from '../reconcileAlerts';

export const todo = buildTodoItem({ time: '15:00', alertEnabled: true });

/** Returns services that hold `todoItems` and permit notifications. Nothing is scheduled yet. */
export async function createPhone(todoItems: TodoItem[] = [todo], seed: Seed = {}) {
  const services = await createTestServices({
    ...seed,
    trips: [buildTrip()],
    todoItems,
    device: { notifications: 'granted', ...seed.device },
  });
  const alertCache = new Map<string, Alert>();
  return {
    ...services,
    reconcile: () => reconcileAlerts({ ...services, alertCache }),
    getPending: () => services.alerts.store.getState().pending,
    getDelivered: () => services.alerts.store.getState().delivered,
  };
}

export function getIds(records: { id: string }[]) {
  return records.map(record => record.id);
}
