import { eq, inArray } from 'drizzle-orm';
import type { Database } from '../database';
import { insertRows } from '../rows';
import { canvasElements, type CanvasElementRow } from '../schema/canvasElements';

// SQLite binds at most 32,766 parameters in one statement.
const DELETE_BATCH_SIZE = 5000;

export function listCanvasElements(database: Database, canvasId: string): CanvasElementRow[] {
  return database.select().from(canvasElements).where(eq(canvasElements.canvasId, canvasId)).all();
}

export function insertCanvasElements(database: Database, rows: readonly CanvasElementRow[]): void {
  insertRows(database, canvasElements, rows);
}

export function deleteCanvasElements(database: Database, elementIds: readonly string[]): void {
  for (let offset = 0; offset < elementIds.length; offset += DELETE_BATCH_SIZE) {
    database
      .delete(canvasElements)
      .where(inArray(canvasElements.id, elementIds.slice(offset, offset + DELETE_BATCH_SIZE)))
      .run();
  }
}
