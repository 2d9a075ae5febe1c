import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isOutingComplete } from '../../../services/guide/outing.js';
import { CITY_CENTER } from '../../support/device.js';
import { finishRecording } from '../../support/device/scenarios.js';
import {
  choosePlace,
  createPlaceAt,
  getGuideState,
  getOuting,
  getTargetId,
  listIds,
  NORTH,
  skipPlace,
  SOUTH,
  startOuting,
  startWalk,
  walkTo,
} from './scenarios.js';

// The stops lie on an arc from the north-west to the north-east of the start.
const firstStop = createPlaceAt(300, 315);
const secondStop = createPlaceAt(300, NORTH);
const thirdStop = createPlaceAt(300, 45);
const STOPS = [firstStop, secondStop, thirdStop];
const unplannedPlace = createPlaceAt(120, SOUTH);

async function launchOuting(stops, end) {
  const device = await startWalk([...STOPS, unplannedPlace]);
  await startOuting(device, stops, end);
  return device;
}

test('the first stop is the target, although another place is nearer', async () => {
  assert.equal(getTargetId(await launchOuting(STOPS)), firstStop.id);
});

test('an in-order arrival keeps the planned order', async () => {
  const device = await launchOuting([firstStop, thirdStop, secondStop]);
  await walkTo(device, firstStop);

  assert.deepEqual(listIds(getOuting(device).remainingStops), listIds([thirdStop, secondStop]));
});

test('an out-of-order arrival reorders the remaining stops from there', async () => {
  const device = await launchOuting(STOPS);
  await walkTo(device, thirdStop);

  assert.deepEqual(listIds(getOuting(device).reachedStops), [thirdStop.id]);
  assert.deepEqual(listIds(getOuting(device).remainingStops), listIds([secondStop, firstStop]));
});

test('a skipped stop leaves the outing', async () => {
  const device = await launchOuting(STOPS);
  await skipPlace(device, firstStop);

  assert.deepEqual(listIds(getOuting(device).remainingStops), listIds([secondStop, thirdStop]));
});

test('the outing continues after a detour to a chosen place', async () => {
  const device = await launchOuting(STOPS);
  await choosePlace(device, unplannedPlace);
  assert.equal(getTargetId(device), unplannedPlace.id);
  await walkTo(device, unplannedPlace);

  assert.equal(getTargetId(device), firstStop.id);
});

test('after the last stop of a loop, destinationLeg points to the start', async () => {
  const device = await launchOuting([secondStop], CITY_CENTER);
  await walkTo(device, secondStop);

  const { target, destinationLeg } = getGuideState(device);
  assert.equal(target, null);
  assert.deepEqual(
    [Math.round(destinationLeg.distanceM), Math.round(destinationLeg.bearingDeg)],
    [300, SOUTH],
  );
});

test('a loop is complete only on the return to its start', async () => {
  const device = await launchOuting([secondStop], CITY_CENTER);
  await walkTo(device, secondStop);
  assert.equal(isOutingComplete(getOuting(device)), false);
  await walkTo(device, CITY_CENTER);

  assert.equal(isOutingComplete(getOuting(device)), true);
});

test('skipping the remaining stops of a loop leads back to its start', async () => {
  const device = await launchOuting(STOPS, CITY_CENTER);
  await walkTo(device, firstStop);
  device.account.guide.itinerary.skipRemainingStops();

  assert.equal(Math.round(getGuideState(device).destinationLeg.distanceM), 300);
});

test('skipping the return completes the loop', async () => {
  const device = await launchOuting([secondStop], CITY_CENTER);
  await walkTo(device, secondStop);
  device.account.guide.itinerary.skipDestination();

  assert.equal(isOutingComplete(getOuting(device)), true);
});

test('a one-way outing is complete at its last stop', async () => {
  const device = await launchOuting([secondStop]);
  await walkTo(device, secondStop);

  assert.equal(isOutingComplete(getOuting(device)), true);
});

test('with every stop skipped, the target is the nearest place', async () => {
  const device = await launchOuting([secondStop]);
  await skipPlace(device, secondStop);

  assert.equal(getTargetId(device), unplannedPlace.id);
});

test('an outing and its progress survive an offline restart', async () => {
  const device = await launchOuting(STOPS, CITY_CENTER);
  await walkTo(device, firstStop);
  const expectedOuting = getOuting(device);
  await device.launchApp();

  assert.deepEqual(getOuting(device), expectedOuting);
});

test('finishing the activity deletes the stored outing', async () => {
  const device = await launchOuting(STOPS, CITY_CENTER);
  await finishRecording(device);
  await device.launchApp();

  assert.equal(getOuting(device), null);
});

const getToast = (device) => device.services.uiEvents.store.getState().toast;

test('undoing a skip restores the stop in its place', async () => {
  const device = await launchOuting(STOPS);
  await skipPlace(device, firstStop);

  getToast(device).onUndo();

  assert.deepEqual(listIds(getOuting(device).remainingStops), listIds(STOPS));
  assert.equal(getTargetId(device), firstStop.id);
});

test('Undo is withdrawn when the activity ends', async () => {
  const device = await launchOuting(STOPS);
  await skipPlace(device, firstStop);

  await finishRecording(device);

  assert.equal(getToast(device), null);
});
