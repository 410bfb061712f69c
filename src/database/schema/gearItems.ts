import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { trips } from './trips';

export const GEAR_CATEGORIES = [
  'shelter',
  'sleep',
  'cook',
  'water',
  'clothing',
  'navigation',
  'first-aid',
  'pack',
  'food',
  'electronics',
  'hygiene',
  'other',
] as const;

export const gearItems = sqliteTable(
  'gear_items',
  {
    id: text('id').primaryKey(),
    tripId: text('trip_id')
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    name: text('name').notNull(),
    quantity: integer('quantity').notNull(),
    category: text('category', { enum: GEAR_CATEGORIES }).notNull(),
    requiredDate: text('required_date').notNull(),
    packed: integer('packed', { mode: 'boolean' }).notNull(),
    note: text('note').notNull(),
    /** The weight of one unit, unrounded. */
    weightGrams: real('weight_grams'),
    worn: integer('worn', { mode: 'boolean' }).notNull(),
    consumable: integer('consumable', { mode: 'boolean' }).notNull(),
    updatedAt: integer('updated_at').notNull(),
  },
  table => [index('gear_items_trip_id').on(table.tripId, table.packed, table.requiredDate)],
);

export type GearItem = typeof gearItems.$inferSelect;
export type GearCategory = GearItem['category'];
