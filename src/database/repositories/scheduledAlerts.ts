import { and, eq, sql } from 'drizzle-orm';
import type { WallClockTime } from '../../utils/timeZones';
import type { Database } from '../database';
import { insertRows } from '../rows';
import { scheduledAlerts, type ScheduledAlert } from '../schema/scheduledAlerts';
import { DEFAULT_ALERT_TIME, todoItems } from '../schema/todoItems';
import { trips } from '../schema/trips';
import { waypoints } from '../schema/waypoints';

/** The alert that an open to-do asks for. */
export interface TodoAlert extends WallClockTime {
  todoId: string;
  title: string;
  tripName: string;
  waypointName: string | null;
}

export interface AlertHistoryEntry {
  record: ScheduledAlert;
  /** Whether the to-do still asks for an alert at the date and time of `record`. */
  isCurrent: boolean;
}

const alertTime = sql<string>`coalesce(${todoItems.time}, ${DEFAULT_ALERT_TIME})`;
const hasAlert = and(eq(todoItems.alertEnabled, true), eq(todoItems.status, 'open'));

/** Returns the earliest `limit` alerts of all trips that are later than `start`. */
export function listTodoAlertsAfter(
  database: Database,
  start: WallClockTime,
  limit: number,
): TodoAlert[] {
  return database
    .select({
      todoId: todoItems.id,
      title: todoItems.title,
      date: todoItems.dayDate,
      time: alertTime,
      tripName: trips.name,
      waypointName: waypoints.name,
    })
    .from(todoItems)
    .innerJoin(trips, eq(trips.id, todoItems.tripId))
    .leftJoin(waypoints, eq(waypoints.id, todoItems.waypointId))
    .where(
      and(hasAlert, sql`(${todoItems.dayDate}, ${alertTime}) > (${start.date}, ${start.time})`),
    )
    .orderBy(todoItems.dayDate, alertTime, todoItems.id)
    .limit(limit)
    .all();
}

export function listAlertHistory(database: Database): AlertHistoryEntry[] {
  return database
    .select({
      record: scheduledAlerts,
      isCurrent: sql`${todoItems.id} IS NOT NULL`.mapWith(Boolean),
    })
    .from(scheduledAlerts)
    .leftJoin(
      todoItems,
      and(
        eq(todoItems.id, scheduledAlerts.todoId),
        eq(todoItems.dayDate, scheduledAlerts.date),
        eq(alertTime, scheduledAlerts.time),
        hasAlert,
      ),
    )
    .orderBy(sql`${scheduledAlerts}.rowid`)
    .all();
}

export function replaceAlertHistory(database: Database, records: readonly ScheduledAlert[]): void {
  database.transaction(transaction => {
    transaction.delete(scheduledAlerts).run();
    insertRows(transaction, scheduledAlerts, records);
  });
}
