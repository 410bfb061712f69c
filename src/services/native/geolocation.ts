import NativeGeolocation from '@react-native-community/geolocation';
import type { Geolocation } from '../geolocation';

// Without a network, a first satellite fix takes up to half a minute.
const POSITION_OPTIONS = { enableHighAccuracy: true, timeout: 30_000, maximumAge: 10_000 };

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
        error =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        POSITION_OPTIONS,
      );
    }),
};
