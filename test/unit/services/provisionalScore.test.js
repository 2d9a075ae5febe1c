import assert from 'node:assert/strict';
import { test } from 'node:test';

import { moveBy } from '../../../functions/game/geo.js';
import { Refusal } from '../../../functions/game/refusals/index.js';
import {
  buildProvisionalActivity,
  getProvisionalPoints,
} from '../../../services/scoring/provisionalScore.js';
import { CITY_CENTER, createPlace, createWalk } from '../../support/device.js';
import {
  finishRecording,
  launchDeviceInCity,
  recordActivity,
  startRecording,
} from '../../support/device/scenarios.js';

const WALK_M = 1250;
const SECOND_START = moveBy(CITY_CENTER, 500, 0);
const PLACES = [CITY_CENTER, SECOND_START].map((start) => createPlace(moveBy(start, 150, 90)));

async function getSummaryPoints({ account }, activityId) {
  const activity = await buildProvisionalActivity(
    account,
    account.uploadQueue.findItem(activityId),
  );
  return activity.points;
}

test('each of two offline walks keeps the points of its discovery', async () => {
  const device = await launchDeviceInCity(PLACES);
  await device.setOnline(false);

  const firstId = await recordActivity(device, createWalk(device, WALK_M));
  const secondId = await recordActivity(device, createWalk(device, WALK_M, SECOND_START));

  assert.equal(await getSummaryPoints(device, firstId), 62);
  assert.equal(await getSummaryPoints(device, secondId), 62);
});

test('a queued walk keeps its confirmed discovery after another walk and a relaunch', async () => {
  const device = await launchDeviceInCity(PLACES);
  const firstId = await startRecording(device, createWalk(device, WALK_M));
  await device.setOnline(false);
  await finishRecording(device);

  await recordActivity(device, createWalk(device, WALK_M, SECOND_START));
  await device.launchApp();

  assert.equal(await getSummaryPoints(device, firstId), 62);
});

test('the live points equal the provisional summary', async () => {
  const device = await launchDeviceInCity(PLACES);
  await device.setOnline(false);
  const activityId = await startRecording(device, createWalk(device, WALK_M));
  const livePoints = getProvisionalPoints(device.account);

  await finishRecording(device);

  assert.equal(livePoints, await getSummaryPoints(device, activityId));
});

test('a refused discovery adds no provisional points', async () => {
  const device = await launchDeviceInCity(PLACES);
  device.server.handlers.confirmDiscovery = () => Promise.reject(new Refusal('not-at-place'));

  await startRecording(device, createWalk(device, WALK_M));

  assert.equal(getProvisionalPoints(device.account), 12);
});

test('the offline walk that meets the daily goal lists its bonus', async () => {
  const device = await launchDeviceInCity([]);
  await device.setOnline(false);

  const firstId = await recordActivity(device, createWalk(device, 1650));
  const secondId = await recordActivity(device, createWalk(device, 1650, SECOND_START));

  assert.equal(await getSummaryPoints(device, firstId), 16);
  assert.equal(await getSummaryPoints(device, secondId), 36);
});

test('a walk is scored with the daily goal at Finish', async () => {
  const device = await launchDeviceInCity([]);
  const activityId = await startRecording(device, createWalk(device, WALK_M));
  await device.setOnline(false);

  await device.account.profileChanges.saveField('dailyGoalKm', 1);
  await finishRecording(device);

  assert.equal(await getSummaryPoints(device, activityId), 32);
});
