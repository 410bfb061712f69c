import { eq, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { countRows } from '../rows';
import { canvases, type Canvas } from '../schema/canvases';

export function findCanvas(database: Database, canvasId: string): Canvas | null {
  return database.select().from(canvases).where(eq(canvases.id, canvasId)).get() ?? null;
}

/** Returns the trip's canvases in order of creation, which is the order that the free limit counts. */
export function listCanvases(database: Database, tripId: string): Canvas[] {
  return database
    .select()
    .from(canvases)
    .where(eq(canvases.tripId, tripId))
    .orderBy(canvases.createdAt, canvases.id)
    .all();
}

export function countCanvases(database: Database, tripId: string): number {
  return countRows(database, canvases, eq(canvases.tripId, tripId));
}

export function updateCanvas(database: Database, canvasId: string, changes: Partial<Canvas>): void {
  database.update(canvases).set(changes).where(eq(canvases.id, canvasId)).run();
}

export function insertCanvas(database: Database, canvas: Canvas): void {
  database.insert(canvases).values(canvas).run();
}

export function deleteCanvas(database: Database, canvasId: string): void {
  database.delete(canvases).where(eq(canvases.id, canvasId)).run();
}

/** Call it in the transaction of every change to what the page shows. */
export function incrementCanvasRevision(
  database: Database,
  canvasId: string,
  updatedAt: number,
): void {
  database
    .update(canvases)
    .set({ revision: sql`${canvases.revision} + 1`, updatedAt })
    .where(eq(canvases.id, canvasId))
    .run();
}
