const { getDefaultConfig } = require('expo/metro-config');

// The address is compiled into a release bundle, and release builds block cleartext HTTP.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release, received ${apiUrl}`);
}

module.exports = getDefaultConfig(__dirname);
