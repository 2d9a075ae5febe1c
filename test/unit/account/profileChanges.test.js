import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getQueueItems, launchDevice } from '../../support/device/scenarios.js';

const UID = 'explorer-1';
const PROFILE_PATH = `profiles/${UID}`;

const getServerProfile = (device) => device.backend.getDocument(PROFILE_PATH);

async function saveWhileOffline(field, values) {
  const device = await launchDevice({ uid: UID, isOnline: false });
  const profile = { shareLevel: 'full', dailyGoalKm: 3, activeDays: {} };
  await device.database.setDocument(PROFILE_PATH, profile);
  await Promise.all(values.map((value) => device.account.profileChanges.saveField(field, value)));
  await device.waitUntilIdle();
  return device;
}

for (const [field, value] of Object.entries({ shareLevel: 'level', dailyGoalKm: 5 })) {
  test(`a failed write of ${field} is sent after a relaunch`, async () => {
    const device = await saveWhileOffline(field, [value]);

    await device.launchApp();
    await device.setOnline(true);

    assert.equal(getServerProfile(device)[field], value);
  });
}

test('only the latest value of a field stays queued', async () => {
  const device = await saveWhileOffline('dailyGoalKm', [4, 5, 6]);

  assert.deepEqual(
    getQueueItems(device).map(({ payload }) => payload.value),
    [6],
  );
});

test('an unsent change survives a sign-out', async () => {
  const device = await saveWhileOffline('shareLevel', ['level']);
  await device.services.session.signOut();
  await device.setOnline(true);

  await device.signIn(UID);

  assert.equal(getServerProfile(device).shareLevel, 'level');
});
