import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { OPTIONAL_SETTINGS } from '../../support/phoneSettings.js';
import { readPrebuildFiles } from '../../support/prebuild.js';

const STAGING_ID = 'org.example.walks.staging';

const files = await readPrebuildFiles(
  { ...OPTIONAL_SETTINGS, APPLICATION_ID: STAGING_ID, APP_NAME: 'Staging' },
  {
    appDelegate: 'ios/Staging/AppDelegate.swift',
    infoPlist: 'ios/Staging/Info.plist',
    xcodeProject: 'ios/Staging.xcodeproj/project.pbxproj',
    appGradle: 'android/app/build.gradle',
    gradleProperties: 'android/gradle.properties',
    manifest: 'android/app/src/main/AndroidManifest.xml',
    strings: 'android/app/src/main/res/values/strings.xml',
  },
);

const listMatches = (text, pattern) =>
  [...new Set(Array.from(text.matchAll(pattern), ([, value]) => value))].sort();

describe('the iOS scene life cycle', () => {
  test("Info.plist names Expo's scene delegate", () => {
    assert.match(
      files.infoPlist,
      /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
    );
  });

  test('the app delegate provides the factory and creates no window', () => {
    assert.match(files.appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
    assert.doesNotMatch(files.appDelegate, /UIWindow\(|startReactNative/);
  });

  test('a release build starts JavaScript in didFinishLaunching', () => {
    const [launchMethod] = /didFinishLaunchingWithOptions.*?return super/s.exec(files.appDelegate);

    assert.match(launchMethod, /#if !DEBUG\s+factory\.rootViewFactory\.initializeReactHost\(/);
  });
});

describe('a staging build', () => {
  test('APPLICATION_ID identifies the iOS and watchOS apps', () => {
    assert.deepEqual(listMatches(files.xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g), [
      STAGING_ID,
      `${STAGING_ID}.watchkitapp`,
    ]);
  });

  test('APPLICATION_ID identifies the Android and Wear OS apps', () => {
    assert.ok(files.appGradle.includes(`applicationId '${STAGING_ID}'`));
    assert.ok(files.gradleProperties.includes(`cobblehop.applicationId=${STAGING_ID}`));
  });

  test("its only URL scheme, apart from the development client's, is APPLICATION_ID", () => {
    const [activity] = /<activity.*<\/activity>/s.exec(files.manifest);

    assert.deepEqual(listMatches(activity, /android:scheme="(.+?)"/g), [
      'exp+cobblehop',
      STAGING_ID,
    ]);
  });

  test('APP_NAME labels the icon', () => {
    assert.match(files.infoPlist, /CFBundleDisplayName<\/key>\s*<string>Staging</);
    assert.match(files.strings, /name="app_name">Staging</);
  });
});
