import { setGenericPassword } from 'react-native-keychain';
import { credentialStore } from '../credentialStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: async () => false,
  setGenericPassword: jest.fn(async () => ({ service: 'app.ridgenote.session' })),
}));

test('returns null when the keychain has no token', async () => {
  expect(await credentialStore.getToken()).toBeNull();
});

test('binds the token to this device', async () => {
  await credentialStore.setToken('token');

  expect(setGenericPassword.mock.lastCall[2].accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

test('rejects when the keychain does not store the token', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(credentialStore.setToken('token')).rejects.toThrow('returned false');
});
