import type { GroupMember } from '../../../database/schema/groupMembers';
import type { Contact } from '../../../services/contacts';
import { UserFacingError } from '../../../utils/UserFacingError';
import { isSamePhoneNumber } from './phoneNumbers';

export const MAX_MEMBER_COUNT = 20;

interface MemberMatches {
  membersByContactId: Map<string, GroupMember>;
  /** The members whose number no contact has any more. */
  unmatchedMembers: GroupMember[];
}

export function assertMemberAllowed(members: readonly GroupMember[], phoneNumber: string): void {
  const duplicate = members.find(member => isSamePhoneNumber(member.phoneNumber, phoneNumber));
  if (duplicate) {
    throw new UserFacingError(`That number is already in the group, as ${duplicate.name}.`);
  }
  if (members.length >= MAX_MEMBER_COUNT) {
    throw new UserFacingError(
      `A group holds up to ${MAX_MEMBER_COUNT} people. Remove someone to add another.`,
    );
  }
}

/** An id alone is no match, because ids change when the phone merges or re-syncs contacts. */
function findContact(member: GroupMember, contacts: readonly Contact[]): Contact | undefined {
  function hasNumber(contact: Contact): boolean {
    return contact.phoneNumbers.some(({ number }) => isSamePhoneNumber(number, member.phoneNumber));
  }
  return (
    contacts.find(contact => contact.id === member.contactId && hasNumber(contact)) ??
    contacts.find(hasNumber)
  );
}

export function matchMembers(
  members: readonly GroupMember[],
  contacts: readonly Contact[],
): MemberMatches {
  const matches: MemberMatches = { membersByContactId: new Map(), unmatchedMembers: [] };
  for (const member of members) {
    const contact = findContact(member, contacts);
    if (contact) {
      matches.membersByContactId.set(contact.id, member);
    } else {
      matches.unmatchedMembers.push(member);
    }
  }
  return matches;
}
