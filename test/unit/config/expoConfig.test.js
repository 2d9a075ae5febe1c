import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { describe, test } from 'node:test';

import { runExpoCli } from '../../support/expoCli.js';
import { REQUIRED_SETTINGS } from '../../support/phoneSettings.js';

async function introspectConfig(settings) {
  const { stdout } = await runExpoCli(['config', '--type', 'introspect', '--json'], settings);
  return JSON.parse(stdout);
}

const { _internal, ...config } = await introspectConfig({
  EXPO_PUBLIC_APPLE_SIGN_IN: '',
  EXPO_PUBLIC_WATCH: '',
});
const { ios, android } = _internal.modResults;

test('every image that the config references exists', () => {
  const imagePaths = JSON.stringify(config).match(/assets\/[\w-]+\.png/g);
  const isMissing = (imagePath) => !existsSync(new URL(`../../../${imagePath}`, import.meta.url));

  assert.deepEqual(imagePaths.filter(isMissing), []);
});

for (const name of [
  'APPLICATION_ID',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_PRIVACY_POLICY_URL',
  'EXPO_PUBLIC_SUPPORT_CONTACT',
  'ANDROID_MAPS_API_KEY',
]) {
  test(`a missing ${name} fails the build with an error that names it`, async () => {
    await assert.rejects(introspectConfig({ [name]: '' }), new RegExp(`Missing in .env: ${name}`));
  });
}

describe('iOS', () => {
  test('the background modes are for speech, recording and uploads', () => {
    assert.deepEqual(ios.infoPlist.UIBackgroundModes.toSorted(), [
      'audio',
      'location',
      'processing',
    ]);
  });

  test('each permission prompt states its purpose', () => {
    assert.match(ios.infoPlist.NSLocationWhenInUseUsageDescription, /record your walks/);
    assert.match(ios.infoPlist.NSLocationAlwaysAndWhenInUseUsageDescription, /phone is locked/);
    assert.match(ios.infoPlist.NSCameraUsageDescription, /photos and to scan/);
    assert.match(ios.infoPlist.NSPhotoLibraryUsageDescription, /your album/);
  });

  test('each permission prompt is translated', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) =>
      String(ios.infoPlist[key]).startsWith('Cobblehop '),
    );
    for (const language of ['de', 'es']) {
      const texts = config.locales[language].ios;
      assert.deepEqual(
        keys.filter((key) => !texts[key] || texts[key] === ios.infoPlist[key]),
        [],
      );
    }
    assert.deepEqual(ios.infoPlist.CFBundleLocalizations, Object.keys(config.locales));
  });

  test('the microphone is not declared', () => {
    assert.equal(ios.infoPlist.NSMicrophoneUsageDescription, undefined);
  });

  test('there is no entitlement by default', () => {
    assert.deepEqual(ios.entitlements, {});
  });

  test('EXPO_PUBLIC_APPLE_SIGN_IN adds the Sign in with Apple entitlement', async () => {
    const appleConfig = await introspectConfig({ EXPO_PUBLIC_APPLE_SIGN_IN: 'on' });

    assert.deepEqual(appleConfig._internal.modResults.ios.entitlements, {
      'com.apple.developer.applesignin': ['Default'],
    });
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  test('the manifest requests exactly the expected permissions', () => {
    const permissions = manifest['uses-permission']
      .filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => element.$['android:name'].replace('android.permission.', ''));

    assert.deepEqual(permissions.sort(), [
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACTIVITY_RECOGNITION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
      'com.google.android.gms.permission.ACTIVITY_RECOGNITION',
    ]);
  });

  test('cloud backup and device transfer are restricted', () => {
    assert.equal(application.$['android:allowBackup'], 'false');
    assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  });

  test('the Google Maps key comes from ANDROID_MAPS_API_KEY', () => {
    const keyElement = application['meta-data'].find(
      (element) => element.$['android:name'] === 'com.google.android.geo.API_KEY',
    );

    assert.equal(keyElement.$['android:value'], REQUIRED_SETTINGS.ANDROID_MAPS_API_KEY);
  });

  test('the application id is a URL scheme', () => {
    const schemes = application.activity[0]['intent-filter']
      .flatMap((filter) => filter.data ?? [])
      .map((element) => element.$['android:scheme']);

    assert.ok(schemes.includes(config.android.package));
  });

  test('the AsyncStorage limit is 100 MB', () => {
    const property = android.gradleProperties.find(
      ({ key }) => key === 'AsyncStorage_db_size_in_MB',
    );

    assert.equal(property.value, '100');
  });
});
