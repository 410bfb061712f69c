import { count, desc, eq, inArray, ne, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { insertRows } from '../rows';
import { gearItems, type GearCategory, type GearItem } from '../schema/gearItems';
import { mediaAssets } from '../schema/mediaAssets';
import { trips } from '../schema/trips';
import { TRIP_OVERVIEW_COLUMNS, type TripOverview } from './trips';

export type GearSourceTrip = TripOverview & { itemCount: number };

/** The raw values of a row, in the order of the table's columns. */
type GearValues = [
  id: string,
  tripId: string,
  name: string,
  quantity: number,
  category: GearCategory,
  requiredDate: string,
  packed: number,
  note: string,
  weightGrams: number | null,
  worn: number,
  consumable: number,
  updatedAt: number,
];

/** Every tick reads the list again, and Drizzle's general row mapper takes most of that time. */
function convertToGearItem(values: unknown[]): GearItem {
  const [
    id,
    tripId,
    name,
    quantity,
    category,
    requiredDate,
    packed,
    note,
    weightGrams,
    worn,
    consumable,
    updatedAt,
  ] = values as GearValues;
  return {
    id,
    tripId,
    name,
    quantity,
    category,
    requiredDate,
    packed: packed === 1,
    note,
    weightGrams,
    worn: worn === 1,
    consumable: consumable === 1,
    updatedAt,
  };
}

/** Returns the trip's gear by required date, then category, then name. */
export function listGearItems(database: Database, tripId: string): GearItem[] {
  return database
    .select()
    .from(gearItems)
    .where(eq(gearItems.tripId, tripId))
    .orderBy(gearItems.requiredDate, gearItems.category, sql`${gearItems.name} COLLATE NOCASE`)
    .values()
    .map(convertToGearItem);
}

/** Returns the trips other than `targetTripId` that have gear, latest start first. */
export function listGearSourceTrips(database: Database, targetTripId: string): GearSourceTrip[] {
  return database
    .select({
      ...TRIP_OVERVIEW_COLUMNS,
      itemCount: count(),
    })
    .from(trips)
    .innerJoin(gearItems, eq(gearItems.tripId, trips.id))
    .leftJoin(mediaAssets, eq(mediaAssets.id, trips.coverMediaId))
    .where(ne(trips.id, targetTripId))
    .groupBy(trips.id)
    .orderBy(desc(trips.startDate))
    .all();
}

export function insertGearItems(database: Database, items: readonly GearItem[]): void {
  insertRows(database, gearItems, items);
}

/** Inserts `item`, or replaces the row that has its id. */
export function saveGearItem(database: Database, item: GearItem): void {
  database
    .insert(gearItems)
    .values(item)
    .onConflictDoUpdate({ target: gearItems.id, set: item })
    .run();
}

export function updateGearItems(
  database: Database,
  itemIds: readonly string[],
  changes: Partial<GearItem>,
): void {
  database.update(gearItems).set(changes).where(inArray(gearItems.id, itemIds)).run();
}

export function deleteGearItems(database: Database, itemIds: readonly string[]): void {
  database.delete(gearItems).where(inArray(gearItems.id, itemIds)).run();
}
