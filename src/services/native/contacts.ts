import { PermissionsAndroid, Platform, Settings } from 'react-native';
import NativeContacts, { type Contact as NativeContact } from 'react-native-contacts';
import type { Contact, Contacts } from '../contacts';

type PermissionMethods = Pick<Contacts, 'getPermission' | 'requestPermission'>;

const HAS_REQUESTED_KEY = 'hasRequestedContactsPermission';

const IOS_PERMISSIONS = {
  undefined: 'undetermined',
  authorized: 'granted',
  limited: 'limited',
  denied: 'denied',
} as const;

/**
 * From iOS 18 the library's `checkPermission` never resolves for undetermined or limited access.
 * Its `requestPermission` does, and shows no prompt after the first answer.
 */
function createIosPermissionMethods(): PermissionMethods {
  return {
    async getPermission() {
      return Settings.get(HAS_REQUESTED_KEY)
        ? IOS_PERMISSIONS[await NativeContacts.requestPermission()]
        : 'undetermined';
    },
    async requestPermission() {
      Settings.set({ [HAS_REQUESTED_KEY]: true });
      await NativeContacts.requestPermission();
    },
  };
}

/** The library's `requestPermission` never resolves on Android once it has shown the prompt. */
function createAndroidPermissionMethods(): PermissionMethods {
  const permission = 'android.permission.READ_CONTACTS';
  // Android does not tell a denied permission from an undetermined one.
  let hasRequested = false;

  return {
    async getPermission() {
      if (await PermissionsAndroid.check(permission)) {
        return 'granted';
      }
      return hasRequested ? 'denied' : 'undetermined';
    },
    async requestPermission() {
      await PermissionsAndroid.request(permission);
      hasRequested = true;
    },
  };
}

function convertToContact(contact: NativeContact): Contact {
  // Only Android supplies `displayName`.
  const fullName = [contact.givenName, contact.familyName].filter(Boolean).join(' ');
  return {
    id: contact.recordID,
    name: contact.displayName || fullName || contact.company || '',
    phoneNumbers: contact.phoneNumbers,
  };
}

export function createContacts(): Contacts {
  return {
    ...(Platform.OS === 'android'
      ? createAndroidPermissionMethods()
      : createIosPermissionMethods()),
    listContacts: async () => (await NativeContacts.getAllWithoutPhotos()).map(convertToContact),
  };
}
