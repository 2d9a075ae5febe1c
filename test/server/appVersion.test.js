import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseMinAppVersion } from '../../functions/platform/appVersion.js';
import { createAccount, deleteAccount } from '../support/accounts.js';
import { createWalk } from '../support/device.js';
import { getQueueItems, launchDevice, recordActivity } from '../support/device/scenarios.js';
import { assertRefused, openServer } from '../support/server.js';

async function openServerWithMinimum(minAppVersion) {
  const server = openServer();
  const user = await createAccount(server);
  server.minAppVersion = minAppVersion;
  return { server, user };
}

const callAsVersion = (user, appVersion) => user.call('exportAccountSummary', { appVersion });

test('a version at or above the minimum is served', async () => {
  const { user } = await openServerWithMinimum('1.9.0');
  for (const version of ['1.9.0', '1.10.0', '2.0.0-beta.1'])
    assert.ok((await callAsVersion(user, version)).summary);
});

test('a lower, missing or malformed version is outdated', async () => {
  const { user } = await openServerWithMinimum('1.10.0');
  for (const version of ['1.9.9', undefined, 'latest', 2])
    await assertRefused(callAsVersion(user, version), 'app-outdated');
});

test('an outdated app is not refused for good when its input no longer parses', async () => {
  const { user } = await openServerWithMinimum('1.2.0');
  await assert.rejects(user.call('submitActivity', { formerField: 1 }), { passing: true });
});

test('an outdated app can delete its account', async () => {
  const { server, user } = await openServerWithMinimum('1.2.0');
  await deleteAccount(server, user);
  assert.equal(await user.profile(), undefined);
});

test('an outdated phone records and keeps its walk, which is scored after the update', async () => {
  const { server, user } = await openServerWithMinimum('1.2.0');
  const device = await launchDevice({ emulator: server, uid: user.uid });
  await recordActivity(device, createWalk(device, 310));
  assert.equal(device.services.versionStore.getState().isOutdated, true);
  assert.equal(getQueueItems(device).length, 1);

  device.appInfo.version = '1.2.0';
  await device.launchApp();
  assert.equal((await user.profile()).totalPoints, 3);
});

test('an empty MIN_APP_VERSION serves the first release', () => {
  assert.deepEqual([undefined, ' '].map(parseMinAppVersion), ['1.0.0', '1.0.0']);
});

test('a malformed MIN_APP_VERSION is an error that names the setting', () => {
  assert.throws(() => parseMinAppVersion('1.1'), /MIN_APP_VERSION .* not "1.1"/);
});
