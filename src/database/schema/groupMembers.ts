import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { trips } from './trips';

/** The name and number are copies, so that a member outlives the phone's contact. */
export const groupMembers = sqliteTable(
  'group_members',
  {
    tripId: text('trip_id')
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    /** Not stable: the phone assigns new ids when it merges or re-syncs contacts. */
    contactId: text('contact_id').notNull(),
    name: text('name').notNull(),
    phoneNumber: text('phone_number').notNull(),
  },
  table => [primaryKey({ columns: [table.tripId, table.phoneNumber] })],
);

export type GroupMember = typeof groupMembers.$inferSelect;
