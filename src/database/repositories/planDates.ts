import { and, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { IsoDate } from '../../utils/dates';
import type { Database } from '../database';
import { gearItems } from '../schema/gearItems';
import { todoItems } from '../schema/todoItems';

export interface PlanEntry {
  id: string;
  kind: 'todo' | 'gear';
  title: string;
  date: IsoDate;
}

/** Returns the trip's open to-dos and unpacked gear, earliest first. */
export function listPendingEntries(database: Database, tripId: string): PlanEntry[] {
  const todos = database
    .select({
      id: todoItems.id,
      kind: sql<PlanEntry['kind']>`'todo'`,
      title: todoItems.title,
      date: todoItems.dayDate,
    })
    .from(todoItems)
    .where(and(eq(todoItems.tripId, tripId), eq(todoItems.status, 'open')));
  const gear = database
    .select({
      id: gearItems.id,
      kind: sql<PlanEntry['kind']>`'gear'`,
      title: gearItems.name,
      date: gearItems.requiredDate,
    })
    .from(gearItems)
    .where(and(eq(gearItems.tripId, tripId), eq(gearItems.packed, false)));
  return todos.unionAll(gear).orderBy(todoItems.dayDate).all();
}

/** Adds `dayCount`, which may be negative, to the date of each of `entries`. */
export function moveEntries(
  database: Database,
  entries: readonly PlanEntry[],
  dayCount: number,
  updatedAt: number,
): void {
  const addDayCount = (column: SQLWrapper): SQL => sql`date(${column}, ${`${dayCount} days`})`;
  const listIds = (kind: PlanEntry['kind']): string[] =>
    entries.filter(entry => entry.kind === kind).map(entry => entry.id);

  database
    .update(todoItems)
    .set({ dayDate: addDayCount(todoItems.dayDate), updatedAt })
    .where(inArray(todoItems.id, listIds('todo')))
    .run();
  database
    .update(gearItems)
    .set({ requiredDate: addDayCount(gearItems.requiredDate), updatedAt })
    .where(inArray(gearItems.id, listIds('gear')))
    .run();
}
