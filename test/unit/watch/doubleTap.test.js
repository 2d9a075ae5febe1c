import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DOUBLE_TAP_MS } from '../../../watch/services/dispatcher.js';
import { createPlaceAt, NORTH, startOuting } from '../guide/scenarios.js';
import { launchAndWalk } from './watchDevice.js';

async function startAfterFinish(delayMs) {
  const { device, watch } = await launchAndWalk(100);
  await watch.sendCommand('finish');
  await device.advanceTime(delayMs);
  return watch.sendCommand('start-ride');
}

test('the second tap of a double tap on Finish starts nothing and shows no refusal', async () => {
  const { refusal, snapshot } = await startAfterFinish(300);

  assert.deepEqual([snapshot.state, refusal], ['idle', null]);
});

test('a later tap starts a ride', async () => {
  const { snapshot } = await startAfterFinish(DOUBLE_TAP_MS);

  assert.equal(snapshot.state, 'recording');
});

async function finishOutingTwice(delayMs) {
  const { device, watch } = await launchAndWalk(100);
  await startOuting(device, [createPlaceAt(900, NORTH)]);
  await watch.sendCommand('finish');
  await device.advanceTime(delayMs);
  return watch.sendCommand('finish');
}

test('a double tap on Finish does not end an outing with stops left', async () => {
  const { refusal, snapshot } = await finishOutingTwice(300);

  assert.deepEqual([snapshot.state, refusal.reason], ['recording', 'stops-left']);
});

test('a later Finish confirms the end of the outing', async () => {
  const { snapshot } = await finishOutingTwice(DOUBLE_TAP_MS);

  assert.equal(snapshot.state, 'idle');
});
