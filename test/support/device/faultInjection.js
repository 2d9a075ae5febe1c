import assert from 'node:assert/strict';

import { pickOne, seededRandom } from '../../../planner/random.js';
import { createWalk } from '../device.js';
import {
  getQueueItems,
  getRecorderState,
  listActivityKeys,
  listServerActivities,
  listTimestamps,
  readServerTrack,
} from './scenarios.js';

const OUTING_DISTANCE_M = 240;

function setFaults(device, random, diskFailureRate, networkFaults) {
  const shouldFail = () => random() < diskFailureRate;
  device.storage.shouldFailWrite = shouldFail;
  device.storage.shouldFailRemove = shouldFail;
  device.files.shouldFailWrite = shouldFail;
  device.server.getFault = () => pickOne(networkFaults, random);
}

function ignoreStorageFull(error) {
  if (error.reason !== 'storage-full') throw error;
}

/**
 * Records one walk on a launched `device` under random kills, disk failures and network faults, then
 * removes the faults. `savedFixes` are those that the recorder accepted without a storage warning.
 */
export async function recordOutingWithFaults(device, seed) {
  const random = seededRandom(seed);
  const drawInteger = (limit) => Math.floor(random() * limit);
  const fixes = createWalk(device, OUTING_DISTANCE_M);
  const savedFixes = [];
  let bufferedFixes = [];
  let killCount = 0;

  async function relaunchIfKilled() {
    while (!device.isRunning) {
      killCount += 1;
      bufferedFixes = [];
      const killAfterCallCount = random() < 0.2 ? drawInteger(50) : Infinity;
      await device.launchApp({ isActive: random() < 0.5, killAfterCallCount });
    }
  }

  async function runAction(action, killRate) {
    if (random() < killRate) device.scheduleKill(drawInteger(20));
    await action();
    await device.waitUntilIdle();
    await relaunchIfKilled();
  }

  async function repeatCommand(commandName, argument, isComplete) {
    while (!isComplete(getRecorderState(device))) {
      await runAction(() => device.setActive(true), 0);
      const command = device.account.recorder[commandName];
      await runAction(() => device.raceWithExit(command(argument).catch(ignoreStorageFull)), 0.5);
    }
  }

  async function deliverBatch(batch) {
    const isRecording = getRecorderState(device).status === 'recording';
    await device.deliverFixes(batch, { batchSize: batch.length });
    if (!isRecording || !device.isRunning) return;
    bufferedFixes.push(...batch);
    if (!getRecorderState(device).isStorageFull) savedFixes.push(...bufferedFixes.splice(0));
  }

  const isRecording = ({ status, isInterrupted }) =>
    status === 'recording' && !(isInterrupted && device.appState.isActive);

  setFaults(device, random, pickOne([0, 0.1, 0.4], random), [
    null,
    'drop-request',
    'drop-response',
  ]);
  await repeatCommand('startActivity', 'walk', ({ status }) => status !== 'idle');
  const remainingFixes = [...fixes];
  while (remainingFixes.length > 0) {
    if (random() < 0.1) await runAction(() => device.setOnline(random() < 0.5), 0.2);
    if (random() < 0.1) await runAction(() => device.setActive(random() < 0.5), 0.2);
    if (random() < 0.03)
      await repeatCommand('pauseActivity', undefined, ({ status }) => status === 'paused');
    await repeatCommand('resumeActivity', undefined, isRecording);
    await runAction(() => deliverBatch(remainingFixes.splice(0, 1 + drawInteger(20))), 0.08);
  }
  await repeatCommand('finishActivity', undefined, ({ status }) => status === 'idle');
  for (let attempt = 0; attempt < 3; attempt++) {
    await runAction(() => device.setOnline(true), 0.5);
    await runAction(() => device.advanceTime(10_000), 0.5);
  }

  setFaults(device, random, 0, [null]);
  await device.launchApp();
  return { fixes, savedFixes, killCount };
}

/** Asserts that the outing became one activity with every saved fix, and returns that activity. */
export async function assertOutingUploaded(device, { fixes, savedFixes }) {
  const activities = await listServerActivities(device);
  assert.equal(activities.length, 1);

  const uploadedTimes = listTimestamps(await readServerTrack(device, activities[0].id));
  const isUploaded = (timeMs) => uploadedTimes.includes(timeMs);
  assert.deepEqual(listTimestamps(savedFixes).filter(isUploaded), listTimestamps(savedFixes));
  assert.deepEqual(uploadedTimes, listTimestamps(fixes).filter(isUploaded));
  assert.deepEqual(getQueueItems(device), []);
  assert.deepEqual(listActivityKeys(device), []);
  return activities[0];
}
