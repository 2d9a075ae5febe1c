import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DOUBLE_TAP_MS } from '../../../watch/services/dispatcher.js';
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
