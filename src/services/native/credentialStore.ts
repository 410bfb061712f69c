import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { CredentialStore } from '../credentialStore';

const KEYCHAIN_SERVICE = 'app.ridgenote.session';

export const credentialStore: CredentialStore = {
  async getToken() {
    const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    const result = await setGenericPassword('session', token, {
      service: KEYCHAIN_SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`setGenericPassword returned false for service ${KEYCHAIN_SERVICE}`);
    }
  },
  async clearToken() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
