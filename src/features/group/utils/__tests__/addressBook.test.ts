import { buildContact, SAMPLE_CONTACTS } from '../../../../../dev/fixtures/contacts';
import { getInitials, indexContacts, searchContacts } from '../addressBook';

test('sorts by name, ignoring case and accents', () => {
  const contacts = indexContacts(['Zoe', 'Émile', 'ana', 'Finn'].map(name => buildContact(name)));

  expect(contacts.map(contact => contact.name)).toEqual(['ana', 'Émile', 'Finn', 'Zoe']);
});

test('names an unnamed contact after its number', () => {
  expect(indexContacts([buildContact('', '555-0100')])).toMatchObject([{ name: '555-0100' }]);
});

test('omits a contact with neither a name nor a number', () => {
  expect(indexContacts([buildContact(' ')])).toEqual([]);
});

test('lists a number once when a contact holds it in two formats', () => {
  const [contact] = indexContacts([buildContact('Ana', '(206) 555-0142', '2065550142')]);

  expect(contact.phoneNumbers).toEqual([{ label: 'mobile', number: '(206) 555-0142' }]);
});

test.each([
  ['renee oneill', ['Renée O’Neill']],
  ['TORRES an', ['Ana Torres']],
  ['555 0152', ['Grace Kim']],
  ['(', []],
  ['.*', []],
])('the query %j finds %j', (query, expectedNames) => {
  const matches = searchContacts(indexContacts(SAMPLE_CONTACTS), query);

  expect(matches.map(contact => contact.name)).toEqual(expectedNames);
});

test.each([
  ['Ana María Torres', 'AT'],
  ['émile', 'É'],
  ['🥾 Sam (ranger)', 'SR'],
  ['+1 555 0100', ''],
])('the initials of %j are %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
