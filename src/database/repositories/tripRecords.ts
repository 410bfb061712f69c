import { eq, sql, type Placeholder } from 'drizzle-orm';
import type { Database } from '../database';
import { countRows, insertRows } from '../rows';
import { canvasElements, type CanvasElementRow } from '../schema/canvasElements';
import { canvases, type Canvas } from '../schema/canvases';
import { gearItems, type GearItem } from '../schema/gearItems';
import { mediaAssets, type MediaAsset } from '../schema/mediaAssets';
import { stagedElements } from '../schema/stagedElements';
import { todoItems, type TodoItem } from '../schema/todoItems';
import { tracks, type Track } from '../schema/tracks';
import { trips, type Trip } from '../schema/trips';
import { waypoints, type Waypoint } from '../schema/waypoints';

/** The rows of a trip that an archive carries, apart from canvas elements. */
export interface TripRecords {
  trip: Trip;
  track: Track | null;
  waypoints: Waypoint[];
  gearItems: GearItem[];
  todoItems: TodoItem[];
  mediaAssets: MediaAsset[];
  canvases: Canvas[];
}

export type RecordCounts = Record<Exclude<keyof TripRecords, 'trip' | 'track'>, number>;

const CHILD_TABLES = [tracks, waypoints, gearItems, todoItems, mediaAssets, canvases];

// Lists break ties by insertion order, so an archive preserves it.
const INSERTION_ORDER = sql`rowid`;

export function findTripRecords(database: Database, tripId: string): TripRecords | null {
  function listRows<Table extends (typeof CHILD_TABLES)[number]>(
    table: Table,
  ): Table['$inferSelect'][] {
    const query = database.select().from(table).where(eq(table.tripId, tripId));
    return query.orderBy(INSERTION_ORDER).all() as Table['$inferSelect'][];
  }

  const trip = database.select().from(trips).where(eq(trips.id, tripId)).get();
  if (!trip) {
    return null;
  }
  return {
    trip,
    track: listRows(tracks)[0] ?? null,
    waypoints: listRows(waypoints),
    gearItems: listRows(gearItems),
    todoItems: listRows(todoItems),
    mediaAssets: listRows(mediaAssets),
    canvases: listRows(canvases),
  };
}

export function countTripRecords(database: Database, tripId: string): RecordCounts {
  const countTripRows = (table: (typeof CHILD_TABLES)[number]): number =>
    countRows(database, table, eq(table.tripId, tripId));
  return {
    waypoints: countTripRows(waypoints),
    gearItems: countTripRows(gearItems),
    todoItems: countTripRows(todoItems),
    mediaAssets: countTripRows(mediaAssets),
    canvases: countTripRows(canvases),
  };
}

export function listElementRecords(database: Database, canvasId: string): CanvasElementRow[] {
  return database
    .select()
    .from(canvasElements)
    .where(eq(canvasElements.canvasId, canvasId))
    .orderBy(INSERTION_ORDER)
    .all();
}

/** Reuses one statement, which is faster than `insertRows` for the rows of a long journal. */
export function stageElements(database: Database, rows: readonly CanvasElementRow[]): void {
  const statement = database
    .insert(stagedElements)
    .values({
      id: sql.placeholder('id'),
      canvasId: sql.placeholder('canvasId'),
      kind: sql.placeholder('kind'),
      x: sql.placeholder('x'),
      y: sql.placeholder('y'),
      width: sql.placeholder('width'),
      height: sql.placeholder('height'),
      rotation: sql.placeholder('rotation'),
      z: sql.placeholder('z'),
      payload: sql.placeholder('payload'),
    } satisfies Record<keyof CanvasElementRow, Placeholder>)
    .prepare();
  for (const row of rows) {
    statement.run(row);
  }
}

export function clearStagedElements(database: Database): void {
  database.delete(stagedElements).run();
}

/**
 * Writes `records` and the staged elements, replacing those of a trip with the same id. The group
 * members of that trip stay. An id that another trip uses fails a constraint.
 */
export function replaceTripRecords(database: Database, records: TripRecords): void {
  const tripId = records.trip.id;
  for (const table of CHILD_TABLES) {
    database.delete(table).where(eq(table.tripId, tripId)).run();
  }

  // The trip refers to its cover photo, and a canvas may refer to a later one.
  database.run(sql`PRAGMA defer_foreign_keys = ON`);
  database
    .insert(trips)
    .values(records.trip)
    .onConflictDoUpdate({ target: trips.id, set: records.trip })
    .run();
  insertRows(database, tracks, records.track ? [records.track] : []);
  insertRows(database, waypoints, records.waypoints);
  insertRows(database, gearItems, records.gearItems);
  insertRows(database, todoItems, records.todoItems);
  insertRows(database, mediaAssets, records.mediaAssets);
  insertRows(database, canvases, records.canvases);
  database.insert(canvasElements).select(database.select().from(stagedElements)).run();
}

/** The drivers share no error class, but both quote SQLite's message. */
export function isConstraintError(error: unknown): boolean {
  return String(error).includes('constraint failed');
}
