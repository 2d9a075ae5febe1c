import assert from 'node:assert/strict';
import { test } from 'node:test';

import { moveBy } from '../../functions/game/geo.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/game/rules.js';
import { createWalk } from '../support/device.js';
import { assertOutingUploaded, recordOutingWithFaults } from '../support/device/faultInjection.js';
import {
  finishRecording,
  getQueueItems,
  launchDevice,
  listServerActivities,
  recordActivity,
  startRecording,
} from '../support/device/scenarios.js';
import { assertLedgerBalances, openServer, placeAt, TOWN_SQUARE } from '../support/server.js';

const SAMPLED_SEEDS = [1, 25, 50, 75, 100, 125, 150, 200];
const PLACES = [80, 200].map((distanceM) => placeAt(moveBy(TOWN_SQUARE, distanceM, 90)));
const WALK_DISTANCE_M = 1250;
// 12 for the distance and 50 for each place.
const WALK_POINTS = 112;

async function launchOnEmulator() {
  const emulator = openServer();
  const [city, explorer] = await Promise.all([emulator.addCity(PLACES), emulator.addExplorer()]);
  const device = await launchDevice({ emulator, uid: explorer.uid });
  await device.deliverFixes(createWalk(device, 0));
  return { emulator, city, explorer, device };
}

const recordWalk = (device) => recordActivity(device, createWalk(device, WALK_DISTANCE_M));

test('a walk recorded offline across a relaunch is scored on reconnect', async () => {
  const { device } = await launchOnEmulator();
  await device.setOnline(false);
  const fixes = createWalk(device, WALK_DISTANCE_M);
  await startRecording(device, fixes.slice(0, 150));
  await device.launchApp();
  await device.account.recorder.resumeActivity();
  await device.deliverFixes(fixes.slice(150));
  await finishRecording(device);

  await device.setOnline(true);

  assert.equal(device.account.profile.getData().spendablePoints, WALK_POINTS);
  assert.deepEqual(getQueueItems(device), []);
});

test('losing the first response to every call credits each once', async () => {
  const { device, explorer } = await launchOnEmulator();
  const countCalls = (requestId) =>
    device.server.calls.filter(({ data }) => data.requestId === requestId).length;
  device.server.getFault = ({ data }) =>
    countCalls(data.requestId) === 1 ? 'drop-response' : null;

  await recordWalk(device);
  await device.advanceTime(MINUTE_MS);

  assert.equal(device.server.calls.length, 6);
  assert.equal((await explorer.profile()).totalPoints, WALK_POINTS);
  await assertLedgerBalances(explorer);
});

test('an upload three days late earns the multiplier of its recording time', async () => {
  const { emulator, city, device, explorer } = await launchOnEmulator();
  await device.setOnline(false);
  await emulator.openWindow(city, 2, device.clock.timeMs);
  await recordWalk(device);
  await device.advanceTime(3 * DAY_MS);

  await device.setOnline(true);

  assert.equal((await explorer.profile()).totalPoints, 25 + 2 * 100);
});

async function uploadWalksOfTwoDays({ isReversed }) {
  const { device, explorer } = await launchOnEmulator();
  await device.setOnline(false);
  const firstActivityId = await recordWalk(device);
  await device.advanceTime(DAY_MS);
  await recordWalk(device);

  const isDelayed = ({ data }) =>
    isReversed && [data.requestId, data.activityId].includes(firstActivityId);
  device.server.getFault = (call) => (isDelayed(call) ? 'drop-request' : null);
  await device.setOnline(true);
  device.server.getFault = () => null;
  await device.advanceTime(HOUR_MS);

  const { totalPoints, spendablePoints, streakDays, weekPoints } = await explorer.profile();
  const activityPoints = (await explorer.list('activities'))
    .toSorted((a, b) => a.startedAt - b.startedAt)
    .map(({ points }) => points);
  return { totalPoints, spendablePoints, streakDays, weekPoints, activityPoints };
}

test('two walks uploaded out of order earn what they earn in order', async () => {
  const expected = await uploadWalksOfTwoDays({ isReversed: false });

  assert.deepEqual(await uploadWalksOfTwoDays({ isReversed: true }), expected);
  assert.deepEqual(expected.activityPoints, [WALK_POINTS, 12]);
});

test('an activity refused as too old shows its reason, and the next one is scored', async () => {
  const { device } = await launchOnEmulator();
  await device.setOnline(false);
  await recordWalk(device);
  device.killApp();
  await device.advanceTime(31 * DAY_MS);
  await device.launchApp();
  const secondActivityId = await recordWalk(device);

  await device.setOnline(true);

  const activities = await listServerActivities(device);
  assert.deepEqual(
    getQueueItems(device).map(({ refusalReason }) => refusalReason),
    ['too-old'],
  );
  assert.equal(activities.find(({ id }) => id === secondActivityId).points, WALK_POINTS);
});

test('an activity with no fixes is rejected instead of retried', async () => {
  const { device } = await launchOnEmulator();

  await recordActivity(device, []);

  assert.deepEqual(
    getQueueItems(device).map(({ refusalReason }) => refusalReason),
    ['still'],
  );
});

for (const seed of SAMPLED_SEEDS) {
  test(`an outing with random kills and failures is credited once (seed ${seed})`, async (context) => {
    context.mock.method(console, 'warn', () => {});
    const { device, explorer } = await launchOnEmulator();

    const outing = await recordOutingWithFaults(device, seed);

    const { points, validKm } = await assertOutingUploaded(device, outing);
    const { totalPoints, spendablePoints } = await explorer.profile();
    const discoveryCount = (await explorer.list('discoveries')).length;
    assert.equal(points, Math.floor(validKm * 10) + discoveryCount * 50);
    assert.deepEqual([totalPoints, spendablePoints], [points, points]);
    await assertLedgerBalances(explorer);
  });
}

test('a place that only the server found gets its reveal', async () => {
  const { emulator, device } = await launchOnEmulator();
  const newPlace = placeAt(moveBy(TOWN_SQUARE, 320, 90));
  await device.setOnline(false);
  await emulator.addCity([...PLACES, newPlace]);
  await recordActivity(device, createWalk(device, 400));

  await device.setOnline(true);

  const { unseenEntries } = device.account.discoveries.store.getState();
  assert.deepEqual(
    unseenEntries.map(({ placeId }) => placeId),
    [...PLACES, newPlace].map(({ id }) => id),
  );
});

test('the server confirms a place that waited for 100 m after a pause', async () => {
  const { explorer, device } = await launchOnEmulator();
  await startRecording(device, createWalk(device, 100, moveBy(TOWN_SQUARE, 1000, 0)));
  await device.account.recorder.pauseActivity();
  await device.advanceTime(5 * MINUTE_MS);
  await device.account.recorder.resumeActivity();

  await device.deliverFixes(createWalk(device, 115, PLACES[1]), { batchSize: 5 });

  assert.equal((await explorer.profile()).totalPoints, 50);
});

test('time off screen without background permission is a gap with that reason', async () => {
  const { device } = await launchOnEmulator();
  device.location.permissions.background = 'blocked';
  const fixes = createWalk(device, WALK_DISTANCE_M);
  await startRecording(device, fixes.slice(0, 200));
  await device.setActive(false);
  await device.deliverFixes(fixes.slice(200, 700), { batchSize: 100 });
  await device.setActive(true);
  await device.deliverFixes(fixes.slice(700), { batchSize: 10 });
  await finishRecording(device);

  const [{ gaps, stretches }] = await listServerActivities(device);
  assert.deepEqual(
    gaps.map(({ reason }) => reason),
    ['off-screen'],
  );
  assert.deepEqual(
    stretches.map(({ verdict }) => verdict),
    ['counted', 'counted'],
  );
});
