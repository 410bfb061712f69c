import { millisecondsInDay } from 'date-fns/constants';
import type { Database } from '../../../database/database';
import {
  listAlertHistory,
  listTodoAlertsAfter,
  replaceAlertHistory,
  type AlertHistoryEntry,
  type TodoAlert,
} from '../../../database/repositories/scheduledAlerts';
import type { ScheduledAlert } from '../../../database/schema/scheduledAlerts';
import type { Alert, Alerts } from '../../../services/alerts';
import type { Clock } from '../../../services/clock';
import { getTimestamp, getWallClockTime, type WallClockTime } from '../../../utils/timeZones';

/** The id of the alert that asks the hiker to open the app. Every other id is a to-do's. */
export const OVERFLOW_ALERT_ID = 'overflow';

// Notifee supports 50 pending alerts on Android; the last is reserved for the overflow alert.
const MAX_TODO_ALERT_COUNT = 49;

// Longer than the largest difference between two time zones, which is 26 hours.
const HISTORY_RETENTION_MS = 2 * millisecondsInDay;

type UpcomingAlert = TodoAlert & ScheduledAlert;

interface CurrentTime extends WallClockTime {
  timestamp: number;
  timeZone: string;
}

interface ElapsedAlerts {
  delivered: ScheduledAlert[];
  /** Due but still pending. They cannot be scheduled again, so they must not be cancelled. */
  delayed: ScheduledAlert[];
}

interface ReconcileOptions {
  database: Database;
  alerts: Alerts;
  clock: Clock;
  /**
   * The alerts scheduled since launch, by id; each run updates it. It starts empty so that a launch
   * schedules everything again: after a restart Android can list an alert that it has lost.
   */
  alertCache: Map<string, Alert>;
}

function isDeepEqual(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

function getSortKey({ date, time }: WallClockTime): string {
  return `${date}T${time}`;
}

function getCurrentTime(clock: Clock): CurrentTime {
  const timestamp = clock.getNow();
  const timeZone = clock.getTimeZone();
  return { ...getWallClockTime(timestamp, timeZone), timestamp, timeZone };
}

/** The second condition holds in the hour that repeats when daylight saving ends. */
function isDue(record: ScheduledAlert, now: CurrentTime): boolean {
  return (
    getSortKey(record) <= getSortKey(now) ||
    (record.timestamp <= now.timestamp && getTimestamp(record, now.timeZone) <= now.timestamp)
  );
}

function findElapsedAlerts(
  history: readonly AlertHistoryEntry[],
  pendingIds: readonly string[],
  now: CurrentTime,
): ElapsedAlerts {
  const elapsed: ElapsedAlerts = { delivered: [], delayed: [] };
  for (const { record, isCurrent } of history) {
    if (record.timestamp < now.timestamp - HISTORY_RETENTION_MS) {
      continue;
    }
    const isPending = pendingIds.includes(record.todoId);
    if (!isPending && record.timestamp <= now.timestamp) {
      elapsed.delivered.push(record);
    } else if (isPending && isCurrent && isDue(record, now)) {
      elapsed.delayed.push(record);
    }
  }
  return elapsed;
}

/** Returns the earliest undelivered alerts: enough to fill every slot, and one more. */
function listUpcomingAlerts(
  database: Database,
  delivered: readonly ScheduledAlert[],
  now: CurrentTime,
): UpcomingAlert[] {
  const deliveredTimes = new Map(delivered.map(record => [record.todoId, getSortKey(record)]));
  return listTodoAlertsAfter(database, now, MAX_TODO_ALERT_COUNT + 1 + delivered.length)
    .filter(alert => deliveredTimes.get(alert.todoId) !== getSortKey(alert))
    .map(alert => ({ ...alert, timestamp: getTimestamp(alert, now.timeZone) }))
    .filter(alert => alert.timestamp > now.timestamp);
}

/** Returns the first `slotCount` of `upcoming` and, when there are more, the overflow alert. */
function buildAlerts(
  upcoming: readonly UpcomingAlert[],
  slotCount: number,
  isExact: boolean,
): Alert[] {
  const todoAlerts = upcoming.slice(0, slotCount).map(alert => ({
    id: alert.todoId,
    title: alert.title,
    body: alert.waypointName ? `${alert.tripName} · ${alert.waypointName}` : alert.tripName,
    timestamp: alert.timestamp,
    isExact,
  }));
  const firstOmitted = upcoming[slotCount];
  if (!firstOmitted) {
    return todoAlerts;
  }
  const overflowAlert = {
    id: OVERFLOW_ALERT_ID,
    title: 'Open Ridgenote to keep your alerts coming',
    body: 'Your phone holds only so many at once. Opening the app sets the next ones.',
    timestamp: (todoAlerts.at(-1) ?? firstOmitted).timestamp,
    isExact,
  };
  return [...todoAlerts, overflowAlert];
}

/** Stores the last of `records` for each to-do. Most runs change nothing and skip the write. */
function saveHistory(
  database: Database,
  history: readonly AlertHistoryEntry[],
  records: readonly ScheduledAlert[],
): void {
  const recordsByTodoId = new Map(
    records.map(({ todoId, date, time, timestamp }) => [todoId, { todoId, date, time, timestamp }]),
  );
  const nextRecords = [...recordsByTodoId.values()];
  const previousRecords = history.map(entry => entry.record);
  if (!isDeepEqual(nextRecords, previousRecords)) {
    replaceAlertHistory(database, nextRecords);
  }
}

/** Makes the phone's pending alerts agree with the to-dos of all trips. Idempotent. */
export async function reconcileAlerts(options: ReconcileOptions): Promise<void> {
  const { database, alerts, clock, alertCache } = options;
  const { status, hasExactTiming } = await alerts.getPermission();
  const pendingIds = await alerts.listPendingIds();
  const now = getCurrentTime(clock);

  const history = listAlertHistory(database);
  const { delivered, delayed } = findElapsedAlerts(history, pendingIds, now);
  const upcoming = status === 'granted' ? listUpcomingAlerts(database, delivered, now) : [];
  const slotCount = MAX_TODO_ALERT_COUNT - delayed.length;
  saveHistory(database, history, [...delivered, ...delayed, ...upcoming.slice(0, slotCount)]);

  const expectedAlerts = buildAlerts(upcoming, slotCount, hasExactTiming);
  const expectedIds = [
    ...expectedAlerts.map(({ id }) => id),
    ...delayed.map(({ todoId }) => todoId),
  ];
  const obsoleteIds = pendingIds.filter(id => !expectedIds.includes(id));
  const changedAlerts = expectedAlerts.filter(
    alert => !pendingIds.includes(alert.id) || !isDeepEqual(alertCache.get(alert.id), alert),
  );

  // Cancelling first keeps the number of pending alerts within the limit.
  await Promise.all(obsoleteIds.map(id => alerts.cancelAlert(id)));
  await Promise.all(
    changedAlerts.map(async alert => {
      await alerts.scheduleAlert(alert);
      alertCache.set(alert.id, alert);
    }),
  );
}
