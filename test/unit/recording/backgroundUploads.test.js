import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createWalk } from '../../support/device.js';
import {
  launchDevice,
  listServerActivities,
  recordActivity,
} from '../../support/device/scenarios.js';

async function finishWalkOffline() {
  const device = await launchDevice({ os: 'android', isOnline: false });
  await recordActivity(device, createWalk(device, 200));
  return device;
}

async function reconnectWithAppClosed(device) {
  device.killApp();
  await device.setOnline(true);
  await device.runBackgroundSync();
}

test('a walk finished offline is uploaded before the background task resolves', async () => {
  const device = await finishWalkOffline();

  await reconnectWithAppClosed(device);

  assert.equal(listServerActivities(device).length, 1);
});

test('the task is removed when nothing is left to upload', async () => {
  const device = await finishWalkOffline();

  await reconnectWithAppClosed(device);
  await device.waitUntilIdle();

  assert.equal(device.backgroundSync.isScheduled, false);
});

test('the task stays scheduled when the upload fails', async () => {
  const device = await finishWalkOffline();
  device.server.getFault = () => 'drop-request';

  await reconnectWithAppClosed(device);

  assert.equal(device.backgroundSync.isScheduled, true);
});

test('signing out removes the task', async () => {
  const device = await finishWalkOffline();

  await device.services.session.signOut();

  assert.equal(device.backgroundSync.isScheduled, false);
});
