const { cp } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_NAME = 'data_extraction_rules';

async function copyRules(modConfig) {
  const resourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res');
  await cp(
    path.join(__dirname, `${RULES_NAME}.xml`),
    path.join(resourceDirectory, 'xml', `${RULES_NAME}.xml`),
  );
  return modConfig;
}

function declareRules(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
  return modConfig;
}

/**
 * Excludes tracks and sign-in tokens from Android backups. From Android 12, `allowBackup: false`
 * does not stop device-to-device transfer, which needs extraction rules.
 */
module.exports = function withoutAndroidBackup(config) {
  config.android = { ...config.android, allowBackup: false };
  return withAndroidManifest(withDangerousMod(config, ['android', copyRules]), declareRules);
};
