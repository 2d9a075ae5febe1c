import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { readPrebuildFiles } from '../../support/prebuild.js';

const runPrebuild = (setting) =>
  readPrebuildFiles(
    { EXPO_PUBLIC_WATCH: setting, APPLE_TEAM_ID: 'TESTTEAMID' },
    {
      xcodeProject: 'ios/Cobblehop.xcodeproj/project.pbxproj',
      podfile: 'ios/Podfile',
      gradleSettings: 'android/settings.gradle',
    },
  );

test('with EXPO_PUBLIC_WATCH empty, neither native project references watch code', async () => {
  const { xcodeProject, podfile, gradleSettings } = await runPrebuild('');

  assert.doesNotMatch(xcodeProject + podfile + gradleSettings, /watch/i);
});

describe('EXPO_PUBLIC_WATCH is "on"', async () => {
  const { xcodeProject, podfile, gradleSettings } = await runPrebuild('on');

  test('the Xcode project embeds the watchOS app', () => {
    assert.match(xcodeProject, /CobblehopWatch\.app in Embed Watch Content/);
  });

  test('the Podfile adds watch/modules to the search paths', () => {
    assert.match(podfile, /use_expo_modules!\(searchPaths: .*\.\.\/watch\/modules/);
  });

  test('Gradle adds watch/modules to the search paths before it links the Expo modules', () => {
    assert.match(gradleSettings, /searchPaths = .*\.\.\/watch\/modules.*useExpoModules\(\)/s);
  });
});
