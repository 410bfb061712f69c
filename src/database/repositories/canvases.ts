import { eq } from 'drizzle-orm';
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
