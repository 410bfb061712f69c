import NativeGeolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { geolocation } from '../geolocation';

jest.mock('@react-native-community/geolocation', () => ({ getCurrentPosition: jest.fn() }));

const getCurrentPosition = jest.mocked(NativeGeolocation.getCurrentPosition);

// Both platforms put these constants on every error.
const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

test('returns the coordinates of a fix', async () => {
  getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 46.9, longitude: -121.8 } }),
  );

  expect(await geolocation.getCurrentLocation()).toEqual({
    status: 'found',
    coordinates: { lat: 46.9, lon: -121.8 },
  });
});

test.each([
  ['PERMISSION_DENIED', 'denied'],
  ['POSITION_UNAVAILABLE', 'unavailable'],
  ['TIMEOUT', 'unavailable'],
])('reports %s as %s', async (codeName, expectedStatus) => {
  getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ ...ERROR_CODES, code: ERROR_CODES[codeName], message: '' }),
  );

  expect(await geolocation.getCurrentLocation()).toEqual({ status: expectedStatus });
});

test('reports approximate-only location on Android as denied', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ ...ERROR_CODES, code: ERROR_CODES.POSITION_UNAVAILABLE, message: '' }),
  );

  expect(await geolocation.getCurrentLocation()).toEqual({ status: 'denied' });
});
