/** With `limited`, iOS lists only the contacts that the hiker has shared with the app. */
export type ContactsPermission = 'undetermined' | 'granted' | 'limited' | 'denied';

export interface PhoneNumber {
  /** Such as "mobile", in the phone's language. */
  label: string;
  number: string;
}

export interface Contact {
  id: string;
  /** Empty when the contact has neither a name nor a company. */
  name: string;
  phoneNumbers: PhoneNumber[];
}

export interface Contacts {
  getPermission(): Promise<ContactsPermission>;
  /** Shows the system prompt unless the hiker has already answered it. */
  requestPermission(): Promise<void>;
  /** Returns the contacts in no particular order. Crashes on Android without the permission. */
  listContacts(): Promise<Contact[]>;
}
