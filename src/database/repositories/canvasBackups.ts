import { eq } from 'drizzle-orm';
import type { Database } from '../database';
import { canvasBackups } from '../schema/canvasBackups';

/** Returns the id of the remote document for the canvas's elements, or null after they changed. */
export function findCanvasDocumentId(database: Database, canvasId: string): string | null {
  const condition = eq(canvasBackups.canvasId, canvasId);
  return database.select().from(canvasBackups).where(condition).get()?.documentId ?? null;
}

export function insertCanvasBackup(
  database: Database,
  row: typeof canvasBackups.$inferInsert,
): void {
  database.insert(canvasBackups).values(row).run();
}
