import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { groupMembers, type GroupMember } from '../schema/groupMembers';

/** Returns the trip's members in the order in which they were added. */
export function listGroupMembers(database: Database, tripId: string): GroupMember[] {
  return database
    .select()
    .from(groupMembers)
    .where(eq(groupMembers.tripId, tripId))
    .orderBy(sql`rowid`)
    .all();
}

export function insertGroupMember(database: Database, member: GroupMember): void {
  database.insert(groupMembers).values(member).run();
}

export function deleteGroupMember(database: Database, { tripId, phoneNumber }: GroupMember): void {
  database
    .delete(groupMembers)
    .where(and(eq(groupMembers.tripId, tripId), eq(groupMembers.phoneNumber, phoneNumber)))
    .run();
}
