const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Writes the phone app's id and version to android/gradle.properties, where watch/wear reads them. */
module.exports = function withWearIdentity(config) {
  return withGradleProperties(config, (modConfig) => {
    const properties = {
      'cobblehop.applicationId': modConfig.android.package,
      'cobblehop.versionCode': String(modConfig.android.versionCode),
      'cobblehop.versionName': modConfig.version,
    };
    for (const [name, value] of Object.entries(properties)) {
      modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        modConfig.modResults,
        name,
        value,
      );
    }
    return modConfig;
  });
};
