import assert from 'node:assert/strict';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../functions/game/rules.js';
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
const SILENCE_MS = 5 * MINUTE_MS;
const CLOCK_ERRORS_MS = [0, -HOUR_MS, HOUR_MS, -DAY_MS, -1024 * 7 * DAY_MS];

/** Sets the phone's clock, the receiver's, or both together. */
function changeClocks(device, random) {
  const errorMs = pickOne(CLOCK_ERRORS_MS, random);
  const { clock, location } = device;
  for (const fake of pickOne([[clock], [location], [clock, location]], random))
    fake.errorMs = errorMs;
}

/** Lets SILENCE_MS pass off screen with no fix, and returns the number of stop alerts shown. */
async function passSilence(device, shouldKill) {
  const countAlerts = () =>
    device.notifications.shown.filter(({ id }) => id === 'recording').length;
  const initialCount = countAlerts();
  if (device.appState.isActive) await device.setActive(false);
  if (shouldKill) device.killApp();
  await device.advanceTime(SILENCE_MS);
  return countAlerts() - initialCount;
}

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
 * Records one walk on a launched `device` under random kills, disk failures, network faults, clock
 * changes and one silence, then removes the faults. `savedFixes` are those that the recorder accepted
 * without a storage warning.
 */
export async function recordOutingWithFaults(device, seed) {
  const random = seededRandom(seed);
  const drawInteger = (limit) => Math.floor(random() * limit);
  const silenceIndex = 20 + drawInteger(120);
  const fixes = createWalk(device, OUTING_DISTANCE_M).map((fix, index) =>
    index < silenceIndex ? fix : { ...fix, t: fix.t + SILENCE_MS },
  );
  const savedFixes = [];
  let bufferedFixes = [];
  let killCount = 0;
  let clockChangeCount = 0;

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
    if (!isRecording || !device.isRunning || getRecorderState(device).isInterrupted) return;
    bufferedFixes.push(...batch);
    const { isStorageFull, lastFixAt } = getRecorderState(device);
    if (!isStorageFull && lastFixAt === batch.at(-1).t) savedFixes.push(...bufferedFixes.splice(0));
  }

  const isRecording = ({ status, isInterrupted }) =>
    status === 'recording' && !(isInterrupted && device.appState.isActive);

  async function deliverFixes(remainingFixes) {
    while (remainingFixes.length > 0) {
      if (random() < 0.1) await runAction(() => device.setOnline(random() < 0.5), 0.2);
      if (random() < 0.1) await runAction(() => device.setActive(random() < 0.5), 0.2);
      // Timestamps that are wrong for only one batch count as stray, so each error lasts for two.
      if (random() < 0.15 && bufferedFixes.length === 0) {
        changeClocks(device, random);
        clockChangeCount += 1;
      }
      if (random() < 0.03)
        await repeatCommand('pauseActivity', undefined, ({ status }) => status === 'paused');
      await repeatCommand('resumeActivity', undefined, isRecording);
      await runAction(() => deliverBatch(remainingFixes.splice(0, 1 + drawInteger(20))), 0.08);
    }
  }

  setFaults(device, random, pickOne([0, 0.1, 0.4], random), [
    null,
    'drop-request',
    'drop-response',
  ]);
  await repeatCommand('startActivity', 'walk', ({ status }) => status !== 'idle');
  await deliverFixes(fixes.slice(0, silenceIndex));
  await repeatCommand('resumeActivity', undefined, isRecording);
  const stopAlertCount = await passSilence(device, random() < 0.5);
  await relaunchIfKilled();
  await deliverFixes(fixes.slice(silenceIndex));
  await repeatCommand('finishActivity', undefined, ({ status }) => status === 'idle');
  for (let attempt = 0; attempt < 3; attempt++) {
    await runAction(() => device.setOnline(true), 0.5);
    await runAction(() => device.advanceTime(10_000), 0.5);
  }

  setFaults(device, random, 0, [null]);
  await device.launchApp();
  return { fixes, savedFixes, killCount, clockChangeCount, stopAlertCount };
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
