import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boundsOf } from '../../../functions/game/geo.js';
import { encodeLine } from '../../../functions/game/lines.js';
import { finishRecording } from '../../support/device/scenarios.js';
import {
  choosePlace,
  createPlaceAt,
  EAST,
  getGuideState,
  getTargetId,
  listIds,
  NORTH,
  skipPlace,
  SOUTH,
  standStill,
  startWalk,
  walkDistance,
  walkTo,
  WEST,
} from './scenarios.js';

const nearPlace = createPlaceAt(200, EAST);
const oppositePlace = createPlaceAt(210, WEST);
const farPlace = createPlaceAt(600, NORTH);
const PLACES = [nearPlace, oppositePlace, farPlace, createPlaceAt(900, SOUTH)];

test('the default target is the nearest undiscovered place, with its distance and bearing', async () => {
  const { target } = getGuideState(await startWalk(PLACES));

  assert.deepEqual(
    [target.place.id, Math.round(target.distanceM), Math.round(target.bearingDeg)],
    [nearPlace.id, 200, EAST],
  );
});

test('nearestTargets lists the three nearest places in order', async () => {
  const { nearestTargets } = getGuideState(await startWalk(PLACES));

  assert.deepEqual(
    nearestTargets.map(({ place }) => place.id),
    listIds([nearPlace, oppositePlace, farPlace]),
  );
});

test('the distance to a place with an outline is measured to its edge', async () => {
  const park = createPlaceAt(500, EAST);
  const { south, west, north, east } = boundsOf([park], 200);
  const ring = [
    { lat: south, lon: west },
    { lat: south, lon: east },
    { lat: north, lon: east },
    { lat: north, lon: west },
  ];
  const { target } = getGuideState(await startWalk([{ ...park, outline: [encodeLine(ring)] }]));

  assert.ok(Math.abs(target.distanceM - 300) < 2, `distanceM is ${target.distanceM}`);
});

test('a slightly nearer place does not replace the target', async () => {
  const device = await startWalk(PLACES);
  await walkDistance(device, 25, WEST);

  assert.equal(getGuideState(device).nearestTargets[0].place.id, oppositePlace.id);
  assert.equal(getTargetId(device), nearPlace.id);
});

test('a clearly nearer place replaces the target', async () => {
  const device = await startWalk(PLACES);
  await walkDistance(device, 40, WEST);

  assert.equal(getTargetId(device), oppositePlace.id);
});

test('a chosen place stays the target while others are nearer', async () => {
  const device = await startWalk(PLACES);
  await choosePlace(device, farPlace);
  await walkDistance(device, 100, EAST);

  assert.equal(getTargetId(device), farPlace.id);
});

test('after the chosen place is reached, the target is the nearest again', async () => {
  const device = await startWalk(PLACES);
  await choosePlace(device, oppositePlace);
  await walkTo(device, oppositePlace);

  assert.equal(getTargetId(device), nearPlace.id);
});

test('a skipped place is not the target again, however near', async () => {
  const device = await startWalk(PLACES);
  await skipPlace(device, nearPlace);
  await walkDistance(device, 120, EAST);

  assert.equal(getTargetId(device), oppositePlace.id);
});

test('skipping the chosen place returns to the nearest', async () => {
  const device = await startWalk(PLACES);
  await choosePlace(device, farPlace);
  await skipPlace(device, farPlace);

  assert.equal(getTargetId(device), nearPlace.id);
});

test('a skipped place can be chosen again', async () => {
  const device = await startWalk(PLACES);
  await skipPlace(device, nearPlace);
  await choosePlace(device, nearPlace);

  assert.equal(getTargetId(device), nearPlace.id);
});

test('the chosen place survives a restart', async () => {
  const device = await startWalk(PLACES);
  await choosePlace(device, farPlace);
  await device.launchApp();
  await standStill(device);

  assert.equal(getTargetId(device), farPlace.id);
});

test('choices do not carry over to the next activity', async () => {
  const device = await startWalk(PLACES);
  await skipPlace(device, nearPlace);
  await choosePlace(device, farPlace);
  await finishRecording(device);
  await device.account.recorder.startActivity('walk');

  assert.equal(getTargetId(device), nearPlace.id);
});

test('there is no target outside an activity', async () => {
  const device = await startWalk(PLACES);
  await finishRecording(device);

  assert.deepEqual(getGuideState(device), {
    target: null,
    destinationLeg: null,
    nearestTargets: [],
  });
});
