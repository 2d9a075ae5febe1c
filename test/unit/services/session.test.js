import assert from 'node:assert/strict';
import { test } from 'node:test';

import { moveBy } from '../../../functions/game/geo.js';
import { HOUR_MS } from '../../../functions/game/rules.js';
import { CITY_CENTER, createPlace, createWalk } from '../../support/device.js';
import {
  getQueueItems,
  getRecorderState,
  launchDevice,
  launchDeviceInCity,
  listServerActivities,
  readServerTrack,
  recordActivity,
  startRecording,
} from '../../support/device/scenarios.js';

const FIRST_UID = 'explorer-1';
const SECOND_UID = 'explorer-10';
const PLACE = createPlace(moveBy(CITY_CENTER, 100, 90));

async function signOutDuringOfflineWalk() {
  const device = await launchDeviceInCity([PLACE], { uid: FIRST_UID });
  await device.database.setDocument(`profiles/${FIRST_UID}`, { displayName: 'First' });
  await device.waitUntilIdle();
  await device.setOnline(false);
  const fixes = createWalk(device, 200);
  const activityId = await startRecording(device, fixes);
  await device.services.session.signOut();
  await device.waitUntilIdle();
  device.server.calls.length = 0;
  return { device, fixes, activityId };
}

test('signing out stops the location task', async () => {
  const { device } = await signOutDuringOfflineWalk();

  assert.equal(device.account, null);
  assert.equal(device.location.isTaskRunning, false);
});

test('the next account sees no data of the previous account', async () => {
  const { device } = await signOutDuringOfflineWalk();

  await device.signIn(SECOND_UID);

  const { profile, album, discoveries } = device.account;
  assert.equal(profile.getData(), undefined);
  assert.equal(getRecorderState(device).status, 'idle');
  assert.deepEqual(getQueueItems(device), []);
  assert.deepEqual(album.store.getState().entries, {});
  assert.deepEqual(discoveries.store.getState().unseenEntries, []);
});

test('the next account sends no item of the previous account', async () => {
  const { device } = await signOutDuringOfflineWalk();

  await device.signIn(SECOND_UID);
  await device.setOnline(true);
  await device.advanceTime(HOUR_MS);
  await device.launchApp();

  assert.deepEqual(device.server.calls, []);
});

test('a recording finished by signing out uploads when its owner signs in again', async () => {
  const { device, fixes, activityId } = await signOutDuringOfflineWalk();
  await device.signIn(SECOND_UID);
  await device.setOnline(true);

  await device.signIn(FIRST_UID);

  assert.equal((await readServerTrack(device, activityId)).length, fixes.length);
  assert.ok(device.account.album.isDiscovered(PLACE));
});

test('an upload sent before Auth reports a different user is not credited to that user', async () => {
  const device = await launchDevice({ uid: FIRST_UID, isOnline: false });
  await recordActivity(device, createWalk(device, 100));
  device.killApp();
  await device.signIn(SECOND_UID);
  await device.setOnline(true);
  device.auth.isStalled = true;

  await device.launchApp();

  assert.equal(getQueueItems(device)[0].lastFailureReason, 'signed-out');
  assert.deepEqual(listServerActivities(device, SECOND_UID), []);
});

test('a launch after signing out loads no account', async () => {
  const { device } = await signOutDuringOfflineWalk();
  device.auth.isStalled = true;

  await device.launchApp();

  assert.equal(device.account, null);
});

test('an offline launch restores the profile, the album and the markers', async () => {
  const device = await launchDeviceInCity([PLACE], { uid: FIRST_UID });
  await device.database.setDocument(`profiles/${FIRST_UID}`, { displayName: 'First' });
  await recordActivity(device, createWalk(device, 200));
  await device.setOnline(false);
  device.auth.isStalled = true;

  await device.launchApp();
  await device.deliverFixes(createWalk(device, 0));

  const { profile, album, places } = device.account;
  assert.equal(profile.getData().displayName, 'First');
  assert.deepEqual(Object.keys(album.store.getState().entries), [PLACE.id]);
  assert.equal(places.store.getState().markers[0].id, PLACE.id);
});

test('an uncached profile is undefined offline, not null', async () => {
  const device = await launchDevice({ isOnline: false });

  assert.equal(device.account.profile.getData(), undefined);
});
