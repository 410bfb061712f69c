import NativeGeolocation, { type GeolocationError } from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { Geolocation } from '../geolocation';

// Without a network, a first satellite fix takes up to half a minute.
const POSITION_OPTIONS = { enableHighAccuracy: true, timeout: 30_000, maximumAge: 10_000 };

/** With only approximate location allowed, Android reports no provider instead of a denial. */
async function isPermissionDenied(error: GeolocationError): Promise<boolean> {
  if (Platform.OS === 'android') {
    return !(await PermissionsAndroid.check('android.permission.ACCESS_FINE_LOCATION'));
  }
  return error.code === error.PERMISSION_DENIED;
}

export const geolocation: Geolocation = {
  // The library requests the permission on both platforms.
  getCurrentLocation: () =>
    new Promise(resolve => {
      NativeGeolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            status: 'found',
            coordinates: { lat: coords.latitude, lon: coords.longitude },
          }),
        async error =>
          resolve({ status: (await isPermissionDenied(error)) ? 'denied' : 'unavailable' }),
        POSITION_OPTIONS,
      );
    }),
};
