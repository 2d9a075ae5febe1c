import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { describe, test } from 'node:test';
import { promisify } from 'node:util';

import { runExpoCli } from '../../support/expoCli.js';
import { readProjectFile, ROOT_DIRECTORY } from './projectFiles.js';

const isWatchPackage = (name) => /watch|wear|apple-targets/.test(name);

async function readExpoConfig(setting) {
  const settings = { EXPO_PUBLIC_WATCH: setting, APPLE_TEAM_ID: 'TESTTEAMID' };
  const { stdout } = await runExpoCli(['config', '--type', 'prebuild', '--json'], settings);
  return JSON.parse(stdout);
}

async function runAutolinking(setting, args) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['node_modules/expo/bin/autolinking', ...args, '--json'],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, EXPO_PUBLIC_WATCH: setting } },
  );
  return JSON.parse(stdout);
}

/** Lists the watch packages among the React Native libraries and Expo modules that are linked. */
async function listLinkedWatchPackages(setting, platform, searchPaths = []) {
  const [{ dependencies }, { modules }] = await Promise.all([
    runAutolinking(setting, ['react-native-config', '--platform', platform]),
    runAutolinking(setting, ['resolve', ...searchPaths, '--platform', platform]),
  ]);
  const names = [...Object.keys(dependencies), ...modules.map(({ packageName }) => packageName)];
  return names.filter(isWatchPackage);
}

describe('EXPO_PUBLIC_WATCH is empty', () => {
  test('the Expo config has no watch plugin or target', async () => {
    const { plugins, extra } = await readExpoConfig('');

    assert.doesNotMatch(JSON.stringify({ plugins, extra }), /watch|apple-targets/i);
  });

  for (const platform of ['ios', 'android']) {
    test(`no watch package is linked on ${platform}`, async () => {
      assert.deepEqual(await listLinkedWatchPackages('', platform), []);
    });
  }
});

describe('EXPO_PUBLIC_WATCH is "on"', async () => {
  const config = await readExpoConfig('on');

  test('the Expo config has the watchOS target', () => {
    // @bacons/apple-targets lists the targets that it found under this key.
    const targets = config.extra.eas.build.experimental.ios.appExtensions;

    assert.deepEqual(
      targets.map(({ bundleIdentifier }) => bundleIdentifier),
      [`${config.ios.bundleIdentifier}.watchkitapp`],
    );
  });

  for (const platform of ['ios', 'android']) {
    test(`with the search path from prebuild, ${platform} links only the local module`, async () => {
      assert.deepEqual(await listLinkedWatchPackages('on', platform, ['watch/modules']), [
        'wear-link',
      ]);
    });

    test(`that search path does not unlink modules/system on ${platform}`, async () => {
      const { modules } = await runAutolinking('on', [
        'resolve',
        'watch/modules',
        '--platform',
        platform,
      ]);

      assert.ok(modules.some(({ packageName }) => packageName === 'system'));
    });
  }

  test('the Wear OS app has the phone app’s application id', () => {
    const gradleSource = readProjectFile('watch/wear/build.gradle.kts');

    assert.match(gradleSource, /applicationId = phone\.getProperty\("cobblehop\.applicationId"\)/);
  });
});
