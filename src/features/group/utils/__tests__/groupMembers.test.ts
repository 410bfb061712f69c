import { buildContact, buildGroupMembers } from '../../../../../dev/fixtures/contacts';
import { assertMemberAllowed, matchMembers } from '../groupMembers';

const NUMBER = '(206) 555-0142';
const contact = buildContact('Ana Torres', NUMBER);
const members = buildGroupMembers([contact]);

test.each([
  ['dots', '206.555.0142'],
  ['non-breaking hyphens', '206\u2011555\u20110142'],
  ['direction marks', '\u202a(206) 555-0142\u202c'],
])('refuses a number that is already in the group when written with %s', (_format, number) => {
  expect(() => assertMemberAllowed(members, number)).toThrow(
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
