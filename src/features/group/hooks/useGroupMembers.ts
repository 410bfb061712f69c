import { showUndoToast } from '../../../components/common/toasts';
import type { Database } from '../../../database/database';
import {
  deleteGroupMember,
  insertGroupMember,
  listGroupMembers,
} from '../../../database/repositories/groupMembers';
import { groupMembers, type GroupMember } from '../../../database/schema/groupMembers';
import { useDatabaseMutation, type DatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useLimitedMutation } from '../../subscription/hooks/useLimitedMutation';
import { assertMemberAllowed } from '../utils/groupMembers';

function addMember(transaction: Database, member: GroupMember): void {
  assertMemberAllowed(listGroupMembers(transaction, member.tripId), member.phoneNumber);
  insertGroupMember(transaction, member);
}

export function useGroupMembers(tripId: string): GroupMember[] {
  return useDatabaseQuery({
    queryKey: ['groupMembers', tripId],
    tables: [groupMembers],
    read: database => listGroupMembers(database, tripId),
  });
}

export function useAddMember(): DatabaseMutation<GroupMember> {
  return useLimitedMutation({
    operation: 'addGroupMember',
    tables: [groupMembers],
    write(transaction, member: GroupMember, guard) {
      guard.assertTripEditable(member.tripId);
      addMember(transaction, member);
    },
  });
}

/** Works in a read-only trip, as every deletion does. */
export function useRemoveMember(): DatabaseMutation<GroupMember> {
  return useDatabaseMutation({
    operation: 'removeGroupMember',
    tables: [groupMembers],
    write: deleteGroupMember,
  });
}

/** For a member who may have no contact row with which to add them again. */
export function useRemoveMemberWithUndo(): (member: GroupMember) => void {
  const removeMember = useRemoveMember();
  const undoRemoval = useDatabaseMutation({
    operation: 'undoRemoveGroupMember',
    tables: [groupMembers],
    write: addMember,
  });
  return member =>
    removeMember(member, () => showUndoToast(`${member.name} removed`, () => undoRemoval(member)));
}
