import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, test } from 'node:test';

import { runExpoCli } from '../../support/expoCli.js';
import { ROOT_DIRECTORY } from './projectFiles.js';

// Prebuild writes to package.json and watch/apple, so those are copied instead of linked.
const COPIED_PATHS = ['app.config.js', 'package.json', 'watch'];
const LINKED_PATHS = ['assets', 'drivers', 'i18n', 'node_modules', 'plugins', 'ui'];

/** Generates both native projects in a temporary directory. This needs no platform SDK. */
async function runPrebuild(setting) {
  const projectDirectory = await mkdtemp(path.join(tmpdir(), 'cobblehop-prebuild-'));
  const resolvePath = (name) => path.join(projectDirectory, name);
  try {
    for (const name of COPIED_PATHS)
      await cp(path.join(ROOT_DIRECTORY, name), resolvePath(name), { recursive: true });
    for (const name of LINKED_PATHS)
      await symlink(path.join(ROOT_DIRECTORY, name), resolvePath(name));
    await runExpoCli(['prebuild', projectDirectory, '--no-install'], {
      EXPO_PUBLIC_WATCH: setting,
      APPLE_TEAM_ID: 'TESTTEAMID',
    });
    return {
      xcodeProject: await readFile(resolvePath('ios/Cobblehop.xcodeproj/project.pbxproj'), 'utf8'),
      podfile: await readFile(resolvePath('ios/Podfile'), 'utf8'),
      gradleSettings: await readFile(resolvePath('android/settings.gradle'), 'utf8'),
    };
  } finally {
    await rm(projectDirectory, { recursive: true, force: true });
  }
}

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
