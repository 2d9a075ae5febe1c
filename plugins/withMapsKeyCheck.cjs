const { withAndroidManifest } = require('expo/config-plugins');

/** Fails an Android prebuild without `apiKey`: Google Maps would crash the app. iOS needs no key. */
module.exports = function withMapsKeyCheck(config, { apiKey }) {
  return withAndroidManifest(config, (modConfig) => {
    if (!apiKey) throw new Error('Missing in .env: ANDROID_MAPS_API_KEY. See .env.example.');
    return modConfig;
  });
};
