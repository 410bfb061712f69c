import { and, between, eq, gt, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { clamp } from '../../utils/clamp';
import type { Database } from '../database';
import { countRows, insertRows } from '../rows';
import { todoItems } from '../schema/todoItems';
import { waypoints, type Waypoint } from '../schema/waypoints';

type NewWaypoint = Omit<Waypoint, 'tripId' | 'order' | 'visited'> &
  Partial<Pick<Waypoint, 'visited'>>;

type WaypointChanges = Partial<Pick<Waypoint, 'name' | 'note' | 'visited'>>;

/** What `restoreWaypoint` needs to undo a deletion. */
export interface DeletedWaypoint {
  waypoint: Waypoint;
  linkedTodoIds: string[];
}

export function listWaypoints(database: Database, tripId: string): Waypoint[] {
  return database
    .select()
    .from(waypoints)
    .where(eq(waypoints.tripId, tripId))
    .orderBy(waypoints.order)
    .all();
}

export function countWaypoints(database: Database, tripId: string): number {
  return countRows(database, waypoints, eq(waypoints.tripId, tripId));
}

export function getWaypoint(database: Database, waypointId: string): Waypoint {
  const waypoint = database.select().from(waypoints).where(eq(waypoints.id, waypointId)).get();
  if (!waypoint) {
    throw new Error(`waypoint ${waypointId} does not exist`);
  }
  return waypoint;
}

export function hasWaypointSource(database: Database, tripId: string, sourceId: string): boolean {
  const condition = and(eq(waypoints.tripId, tripId), eq(waypoints.sourceId, sourceId));
  return countRows(database, waypoints, condition) > 0;
}

/** Inserts `rows` after the trip's last waypoint. Throws when a `sourceId` is already in the trip. */
export function appendWaypoints(
  database: Database,
  tripId: string,
  rows: readonly NewWaypoint[],
): void {
  const firstOrder = countWaypoints(database, tripId) + 1;
  insertRows(
    database,
    waypoints,
    rows.map((row, index) => ({ visited: false, ...row, tripId, order: firstOrder + index })),
  );
}

export function updateWaypoint(
  database: Database,
  waypointId: string,
  changes: WaypointChanges,
): void {
  database.update(waypoints).set(changes).where(eq(waypoints.id, waypointId)).run();
}

/** Marks the waypoint and all before it as visited. Returns the ids of those that were not. */
export function markVisitedThrough(database: Database, waypointId: string): string[] {
  const { tripId, order } = getWaypoint(database, waypointId);
  return database
    .update(waypoints)
    .set({ visited: true })
    .where(
      and(eq(waypoints.tripId, tripId), eq(waypoints.visited, false), lte(waypoints.order, order)),
    )
    .returning({ id: waypoints.id })
    .all()
    .map(row => row.id);
}

export function markUnvisited(database: Database, waypointIds: string[]): void {
  database
    .update(waypoints)
    .set({ visited: false })
    .where(inArray(waypoints.id, waypointIds))
    .run();
}

function shiftOrders(database: Database, tripId: string, condition: SQL, offset: number): void {
  database
    .update(waypoints)
    .set({ order: sql`${waypoints.order} + ${offset}` })
    .where(and(eq(waypoints.tripId, tripId), condition))
    .run();
}

/** Moves the waypoint to `targetOrder`, which is clamped to the trip's range. */
export function moveWaypoint(database: Database, waypointId: string, targetOrder: number): void {
  const { tripId, order: previousOrder } = getWaypoint(database, waypointId);
  const order = clamp(targetOrder, 1, countWaypoints(database, tripId));
  if (order < previousOrder) {
    shiftOrders(database, tripId, between(waypoints.order, order, previousOrder), 1);
  } else {
    shiftOrders(database, tripId, between(waypoints.order, previousOrder, order), -1);
  }
  database.update(waypoints).set({ order }).where(eq(waypoints.id, waypointId)).run();
}

/** `orderedIds` holds the id of every waypoint of the trip. */
export function reorderWaypoints(
  database: Database,
  tripId: string,
  orderedIds: readonly string[],
): void {
  const statement = database
    .update(waypoints)
    .set({ order: sql`${sql.placeholder('order')}` })
    .where(and(eq(waypoints.tripId, tripId), eq(waypoints.id, sql.placeholder('id'))))
    .prepare();
  orderedIds.forEach((id, index) => statement.run({ id, order: index + 1 }));
}

/** Deletes the waypoint and closes the gap in `order`. Linked to-dos stay and lose the link. */
export function deleteWaypoint(database: Database, waypointId: string): DeletedWaypoint {
  const waypoint = getWaypoint(database, waypointId);
  const linkedTodoIds = database
    .select({ id: todoItems.id })
    .from(todoItems)
    .where(eq(todoItems.waypointId, waypointId))
    .all()
    .map(row => row.id);
  database.delete(waypoints).where(eq(waypoints.id, waypointId)).run();
  shiftOrders(database, waypoint.tripId, gt(waypoints.order, waypoint.order), -1);
  return { waypoint, linkedTodoIds };
}

export function restoreWaypoint(
  database: Database,
  { waypoint, linkedTodoIds }: DeletedWaypoint,
): void {
  appendWaypoints(database, waypoint.tripId, [waypoint]);
  moveWaypoint(database, waypoint.id, waypoint.order);
  database
    .update(todoItems)
    .set({ waypointId: waypoint.id })
    .where(inArray(todoItems.id, linkedTodoIds))
    .run();
}
