const { getDefaultConfig } = require('expo/metro-config');

// The address is compiled into a release bundle, and release builds block cleartext HTTP.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release, received ${apiUrl}`);
}

const config = getDefaultConfig(__dirname);
// A module is evaluated on first use, so launch does not pay for the editors and importers.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
