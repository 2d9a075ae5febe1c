import assert from 'node:assert/strict';
import { test } from 'node:test';

import { distanceM, moveBy } from '../../../functions/game/geo.js';
import { DAY_MS, HOUR_MS } from '../../../functions/game/rules.js';
import { getElapsedMs } from '../../../services/recorder/reducer.js';
import { CITY_CENTER, createTestDevice, createWalk } from '../../support/device.js';
import {
  finishRecording,
  getQueueItems,
  getRecorderState,
  launchDevice,
  listServerActivities,
  listTimestamps,
  readServerTrack,
  startRecording,
} from '../../support/device/scenarios.js';

const DISTANT_POSITION = moveBy(CITY_CENTER, 3000, 0);

async function killDuringWalk(walkDistanceM = 200, options = {}) {
  const device = await launchDevice(options);
  const fixes = createWalk(device, walkDistanceM);
  const activityId = await startRecording(device, fixes);
  const stateBeforeKill = getRecorderState(device);
  device.killApp();
  return { device, fixes, activityId, stateBeforeKill };
}

test('a relaunch offers the interrupted recording with every delivered fix', async () => {
  const { device, fixes, activityId } = await killDuringWalk();

  await device.launchApp();

  const { id, isInterrupted, fixCount } = getRecorderState(device);
  assert.deepEqual([id, isInterrupted, fixCount], [activityId, true, fixes.length]);
});

test('a resumed recording uploads the fixes from before and after the kill', async () => {
  const { device, fixes, activityId } = await killDuringWalk();
  await device.advanceTime(HOUR_MS);
  await device.launchApp();

  await device.account.recorder.resumeActivity();
  const laterFixes = createWalk(device, 200, DISTANT_POSITION);
  await device.deliverFixes(laterFixes);
  await finishRecording(device);

  const track = await readServerTrack(device, activityId);
  assert.deepEqual(listTimestamps(track), listTimestamps([...fixes, ...laterFixes]));
});

test('a foreground fix hours after the kill does not extend the interrupted recording', async () => {
  const { device, fixes } = await killDuringWalk();
  await device.advanceTime(5 * HOUR_MS);
  await device.launchApp();

  await device.deliverFixes(createWalk(device, 10, DISTANT_POSITION));

  const state = getRecorderState(device);
  assert.equal(getElapsedMs(state, device.clock.timeMs), fixes.at(-1).t - state.startedAt);
});

test('fixes delivered during a background launch are saved before Auth responds', async () => {
  const { device, fixes, activityId } = await killDuringWalk();
  const laterFixes = createWalk(device, 10, fixes.at(-1));
  device.auth.isStalled = true;

  await device.launchAppForFixes(laterFixes);

  const track = await device.account.recorder.readTrack(activityId);
  assert.equal(track.length, fixes.length + laterFixes.length);
  assert.equal(getRecorderState(device).isInterrupted, false);
});

test('a background launch after a long gap continues in a new segment', async () => {
  const { device, activityId } = await killDuringWalk();
  await device.advanceTime(HOUR_MS);
  const laterFixes = createWalk(device, 10, DISTANT_POSITION);

  await device.launchAppForFixes(laterFixes);

  const track = await device.account.recorder.readTrack(activityId);
  const secondSegment = track.filter(({ segment }) => segment === 1);
  assert.deepEqual(listTimestamps(secondSegment), listTimestamps(laterFixes));
});

test('a location task restored in the background is registered again in the foreground', async (context) => {
  const { device, fixes } = await killDuringWalk();
  await device.launchAppForFixes(createWalk(device, 10, fixes.at(-1)));
  const startTask = context.mock.method(device.services.drivers.location, 'startBackgroundTask');

  await device.setActive(true);
  await device.deliverFixes(createWalk(device, 85, fixes.at(-1)));

  assert.equal(startTask.mock.callCount(), 1);
});

test('a recording recovered from a checkpoint has the distance it had before the kill', async () => {
  const { device, stateBeforeKill } = await killDuringWalk(3000);

  await device.launchApp();

  assert.ok(Math.abs(getRecorderState(device).validM - stateBeforeKill.validM) <= 3);
});

test('a recording recovered from a checkpoint has the cobbles it had before the kill', async () => {
  const { device, stateBeforeKill } = await killDuringWalk(3000);
  assert.ok(stateBeforeKill.cobbleIds.length > 25);

  await device.launchApp();

  assert.deepEqual(device.account.ground.store.getState().liveIds, stateBeforeKill.cobbleIds);
});

test('the route of a recovered recording omits a stray fix', async () => {
  const device = await launchDevice();
  const fixes = createWalk(device, 2000);
  await startRecording(device, fixes.with(55, { ...fixes[55], lat: 0, lon: 0 }));

  await device.launchApp();

  const vertices = getRecorderState(device).route.flat();
  assert.equal(vertices[0].t, fixes[0].t);
  assert.ok(vertices.every((vertex) => distanceM(vertex, CITY_CENTER) < 2010));
});

test('the route of a recovered recording keeps the end of each segment', async () => {
  const device = await launchDevice();
  const fixes = createWalk(device, 2000);
  await startRecording(device, fixes.slice(0, 103));
  await device.account.recorder.pauseActivity();
  await device.deliverFixes(fixes.slice(103, 200));
  await device.account.recorder.resumeActivity();
  await device.deliverFixes(fixes.slice(200));

  await device.launchApp();

  const [firstPolyline, secondPolyline] = getRecorderState(device).route;
  assert.ok(distanceM(firstPolyline.at(-1), fixes[102]) < 6);
  assert.equal(secondPolyline[0].t, fixes[200].t);
});

test('a recording recovered days later is finished and uploaded automatically', async () => {
  const { device, fixes, activityId } = await killDuringWalk();
  await device.advanceTime(3 * DAY_MS);

  await device.launchApp();
  await device.advanceTime(5000);

  assert.equal((await readServerTrack(device, activityId)).length, fixes.length);
});

test('a kill at any step of finishing and uploading loses neither the track nor the mode', async () => {
  for (let callCount = 0; callCount < 25; callCount++) {
    const device = await launchDevice();
    const fixes = createWalk(device, 100);
    const activityId = await startRecording(device, fixes);

    device.scheduleKill(callCount);
    await device.raceWithExit(finishRecording(device, { mode: 'bike' }));
    await device.launchApp();
    if (getRecorderState(device).isInterrupted) await finishRecording(device, { mode: 'bike' });

    assert.deepEqual(
      listServerActivities(device).map(({ mode }) => mode),
      ['bike'],
    );
    assert.equal((await readServerTrack(device, activityId)).length, fixes.length);
    assert.deepEqual(getQueueItems(device), []);
  }
});

for (const uid of ['explorer-1', null]) {
  test(`a location task with no recording is stopped at launch (uid ${uid})`, async () => {
    const device = createTestDevice({ uid });
    device.location.isTaskRunning = true;

    await device.launchApp({ isActive: false });

    assert.equal(device.location.isTaskRunning, false);
  });
}
