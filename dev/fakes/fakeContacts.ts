import type { Contact, Contacts } from '../../src/services/contacts';
import { SAMPLE_CONTACTS } from '../fixtures/contacts';
import { getPermission, requestPermission, type FakeDevice } from './fakeDevice';

export interface FakeContacts extends Contacts {
  addressBook: Contact[];
  /** Reports a granted permission as `limited`. */
  isLimited: boolean;
}

export function createFakeContacts(device: FakeDevice): FakeContacts {
  const contacts: FakeContacts = {
    addressBook: SAMPLE_CONTACTS,
    isLimited: false,
    async getPermission() {
      const permission = getPermission(device, 'contacts');
      return permission === 'granted' && contacts.isLimited ? 'limited' : permission;
    },
    async requestPermission() {
      requestPermission(device, 'contacts');
    },
    async listContacts() {
      const permission = getPermission(device, 'contacts');
      if (permission !== 'granted') {
        throw new Error(`the contacts permission must be granted, received ${permission}`);
      }
      return contacts.addressBook;
    },
  };
  return contacts;
}
