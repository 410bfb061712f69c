import type { Contact, ContactsPermission, PhoneNumber } from '../../../services/contacts';
import { normalizeSearchText } from '../../../utils/normalizeSearchText';
import { isSamePhoneNumber, normalizePhoneNumber } from './phoneNumbers';

export interface IndexedContact extends Contact {
  /** The normalized name, which is also the sort key. */
  searchText: string;
}

export interface AddressBook {
  status: ContactsPermission | 'loading' | 'failed';
  /** Sorted by name. Empty unless `status` is `granted` or `limited`. */
  contacts: readonly IndexedContact[];
}

/** Android repeats a number for each account that holds the contact. */
function removeDuplicateNumbers(phoneNumbers: PhoneNumber[]): PhoneNumber[] {
  return phoneNumbers.filter(({ number }, index) =>
    phoneNumbers.slice(0, index).every(earlier => !isSamePhoneNumber(earlier.number, number)),
  );
}

/** Avoids `Intl.Collator`, each comparison of which is a call into the platform on Hermes. */
function compareSearchText(left: IndexedContact, right: IndexedContact): number {
  if (left.searchText === right.searchText) {
    return 0;
  }
  return left.searchText < right.searchText ? -1 : 1;
}

/** Sorts `contacts` and prepares them for search. One without a name is named after its number. */
export function indexContacts(contacts: readonly Contact[]): IndexedContact[] {
  return contacts
    .map(({ id, name, phoneNumbers }) => {
      const displayName = name.trim() || (phoneNumbers[0]?.number ?? '');
      return {
        id,
        name: displayName,
        phoneNumbers: removeDuplicateNumbers(phoneNumbers),
        searchText: normalizeSearchText(displayName),
      };
    })
    .filter(contact => contact.name !== '')
    .sort(compareSearchText);
}

/** Returns the contacts whose name has every word of `query`, or whose number contains it. */
export function searchContacts(
  contacts: readonly IndexedContact[],
  query: string,
): readonly IndexedContact[] {
  const searchText = normalizeSearchText(query);
  if (searchText === '') {
    return contacts;
  }
  const words = searchText.split(/\s+/);
  const queryNumber = normalizePhoneNumber(query);
  const isNumberQuery = /^\+?\d+$/.test(queryNumber);
  return contacts.filter(
    contact =>
      words.every(word => contact.searchText.includes(word)) ||
      (isNumberQuery &&
        contact.phoneNumbers.some(({ number }) =>
          normalizePhoneNumber(number).includes(queryNumber),
        )),
  );
}

/** Returns the first letters of the first and last words, or "" when `name` has no letter. */
export function getInitials(name: string): string {
  const [firstLetter = '', ...otherLetters] = name
    .split(/\s+/)
    .flatMap(word => word.match(/\p{L}/u) ?? []);
  return (firstLetter + (otherLetters.at(-1) ?? '')).toUpperCase();
}

/** Returns the first word of a name, or the whole of a name that is a phone number. */
export function getShortName(name: string): string {
  return name.split(/\s+/).find(word => /\p{L}/u.test(word)) ?? name;
}
