import { and, eq, getTableColumns, gte, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { IsoDate } from '../../utils/dates';
import type { Database } from '../database';
import { countRows, insertRows } from '../rows';
import { todoItems, type TodoItem } from '../schema/todoItems';
import { waypoints } from '../schema/waypoints';

export type TodoWithWaypoint = TodoItem & { waypointName: string | null };

/** A day that has at least one to-do. */
export interface TodoDay {
  date: IsoDate;
  openCount: number;
}

/** Orders by day, then by time with untimed to-dos last, then by insertion. */
function listTodos(database: Database, condition: SQL | undefined): TodoWithWaypoint[] {
  return database
    .select({ ...getTableColumns(todoItems), waypointName: waypoints.name })
    .from(todoItems)
    .leftJoin(waypoints, eq(waypoints.id, todoItems.waypointId))
    .where(condition)
    .orderBy(todoItems.dayDate, sql`${todoItems.time} NULLS LAST`, sql`${todoItems}.rowid`)
    .all();
}

export function findTodo(database: Database, todoId: string): TodoWithWaypoint | null {
  return listTodos(database, eq(todoItems.id, todoId))[0] ?? null;
}

export function listDayTodos(
  database: Database,
  tripId: string,
  date: IsoDate,
): TodoWithWaypoint[] {
  return listTodos(database, and(eq(todoItems.tripId, tripId), eq(todoItems.dayDate, date)));
}

export function listOpenTodosBefore(
  database: Database,
  tripId: string,
  date: IsoDate,
): TodoWithWaypoint[] {
  return listTodos(
    database,
    and(eq(todoItems.tripId, tripId), eq(todoItems.status, 'open'), lt(todoItems.dayDate, date)),
  );
}

export function listTodoDays(database: Database, tripId: string): TodoDay[] {
  return database
    .select({ date: todoItems.dayDate, openCount: sql<number>`sum(${todoItems.status} = 'open')` })
    .from(todoItems)
    .where(eq(todoItems.tripId, tripId))
    .groupBy(todoItems.dayDate)
    .orderBy(todoItems.dayDate)
    .all();
}

/** Returns whether an open to-do of the trip, on `date` or later, has its alert on. */
export function hasAlertsFrom(database: Database, tripId: string, date: IsoDate): boolean {
  const todo = database
    .select({ id: todoItems.id })
    .from(todoItems)
    .where(
      and(
        eq(todoItems.tripId, tripId),
        eq(todoItems.status, 'open'),
        eq(todoItems.alertEnabled, true),
        gte(todoItems.dayDate, date),
      ),
    )
    .limit(1)
    .get();
  return todo !== undefined;
}

export function insertTodos(database: Database, todos: readonly TodoItem[]): void {
  insertRows(database, todoItems, todos);
}

/** Inserts a deleted to-do again, without its link when the waypoint has been deleted since. */
export function restoreTodo(database: Database, todo: TodoItem): void {
  const { waypointId } = todo;
  const hasWaypoint =
    waypointId !== null && countRows(database, waypoints, eq(waypoints.id, waypointId)) > 0;
  insertTodos(database, [{ ...todo, waypointId: hasWaypoint ? waypointId : null }]);
}

export function updateTodo(database: Database, todoId: string, changes: Partial<TodoItem>): void {
  database.update(todoItems).set(changes).where(eq(todoItems.id, todoId)).run();
}

export function deleteTodos(database: Database, todoIds: readonly string[]): void {
  database.delete(todoItems).where(inArray(todoItems.id, todoIds)).run();
}
