import { buildContact, buildGroupMembers } from '../../../../../dev/fixtures/contacts';
import { assertMemberAllowed, matchMembers } from '../groupMembers';

const NUMBER = '(206) 555-0142';
const contact = buildContact('Ana Torres', NUMBER);
const members = buildGroupMembers([contact]);

test('refuses a number that is already in the group in another format', () => {
  expect(() => assertMemberAllowed(members, '206.555.0142')).toThrow(
    'That number is already in the group, as Ana Torres.',
  );
});

test('matches the chosen contact when another shares its number', () => {
  const { membersByContactId } = matchMembers(members, [
    buildContact('Al Torres', NUMBER),
    contact,
  ]);

  expect([...membersByContactId.keys()]).toEqual([contact.id]);
});

test('matches by number when the saved id now belongs to another contact', () => {
  const otherContact = { ...buildContact('Ben Okafor', '555-0117'), id: contact.id };

  const { membersByContactId } = matchMembers(members, [
    otherContact,
    { ...contact, id: 'new-id' },
  ]);

  expect([...membersByContactId.keys()]).toEqual(['new-id']);
});

test('reports a member whose contact has a different number now', () => {
  const { unmatchedMembers } = matchMembers(members, [buildContact('Ana Torres', '555-0199')]);

  expect(unmatchedMembers).toEqual(members);
});
