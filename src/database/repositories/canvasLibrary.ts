import { and, desc, eq, exists, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database';
import { countRows } from '../rows';
import { canvasElements } from '../schema/canvasElements';
import { canvases, type Canvas } from '../schema/canvases';
import type { MediaAsset } from '../schema/mediaAssets';
import { trips, type Trip } from '../schema/trips';
import { insertCanvas } from './canvases';

const IS_LINED_PANEL = eq(canvasElements.kind, 'linedPanel');

/** Returns a condition on `canvases`: the canvas has an element that meets `elementCondition`. */
function buildElementFilter(database: Database, elementCondition: SQL | undefined): SQL {
  return exists(
    database
      .select({ canvasId: canvasElements.canvasId })
      .from(canvasElements)
      .where(and(eq(canvasElements.canvasId, canvases.id), elementCondition)),
  );
}

/** Returns the trips that have a canvas, latest start first. */
export function listTripsWithCanvases(database: Database): Trip[] {
  const tripCanvases = database
    .select({ tripId: canvases.tripId })
    .from(canvases)
    .where(eq(canvases.tripId, trips.id));
  return database
    .select()
    .from(trips)
    .where(exists(tripCanvases))
    .orderBy(desc(trips.startDate))
    .all();
}

export function listCanvasesWithMedia(database: Database, asset: MediaAsset): Canvas[] {
  // A text search, because `json_extract` fails the whole query on one unreadable payload.
  const showsAsset = and(
    eq(canvasElements.kind, 'image'),
    sql`instr(${canvasElements.payload}, ${JSON.stringify(asset.id)}) > 0`,
  );
  return database
    .select()
    .from(canvases)
    .where(and(eq(canvases.tripId, asset.tripId), buildElementFilter(database, showsAsset)))
    .all();
}

export function hasLinedPanel(database: Database, canvasId: string): boolean {
  const condition = and(eq(canvasElements.canvasId, canvasId), IS_LINED_PANEL);
  return countRows(database, canvasElements, condition) > 0;
}

/** Marks every canvas with a lined panel, in any trip, as changed. */
export function incrementLinedCanvasRevisions(database: Database): void {
  database
    .update(canvases)
    .set({ revision: sql`${canvases.revision} + 1` })
    .where(buildElementFilter(database, IS_LINED_PANEL))
    .run();
}

/** Inserts `copy` with every element of the canvas `sourceId`, unreadable ones included. */
export function insertCanvasCopy(database: Database, sourceId: string, copy: Canvas): void {
  const copiedElements = database
    .select({
      ...getTableColumns(canvasElements),
      id: sql<string>`lower(hex(randomblob(16)))`.as('id'),
      canvasId: sql<string>`${copy.id}`.as('copy_id'),
    })
    .from(canvasElements)
    .where(eq(canvasElements.canvasId, sourceId));

  insertCanvas(database, copy);
  database.insert(canvasElements).select(copiedElements).run();
}
