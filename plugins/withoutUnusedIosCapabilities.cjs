const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

function removeEntitlements(modConfig) {
  delete modConfig.modResults['aps-environment'];
  if (!modConfig.ios.usesAppleSignIn)
    delete modConfig.modResults['com.apple.developer.applesignin'];
  return modConfig;
}

function removeBackgroundFetch(modConfig) {
  const infoPlist = modConfig.modResults;
  infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
  return modConfig;
}

/**
 * Removes what Expo adds for any installed expo-notifications (push), expo-task-manager (background
 * fetch) and expo-apple-authentication. List this plugin first: mods run in reverse order.
 */
module.exports = function withoutUnusedIosCapabilities(config) {
  return withInfoPlist(withEntitlementsPlist(config, removeEntitlements), removeBackgroundFetch);
};
