import assert from 'node:assert/strict';
import { test } from 'node:test';

import { Refusal } from '../../../functions/game/refusals/index.js';
import { HOUR_MS, MINUTE_MS } from '../../../functions/game/rules.js';
import { CITY_CENTER, createWalk } from '../../support/device.js';
import {
  getQueueItems,
  launchDevice,
  listActivityKeys,
  listServerActivities,
  recordActivity,
} from '../../support/device/scenarios.js';
import { trackOf } from '../../support/tracks.js';

const listServerActivityIds = (device) => listServerActivities(device).map(({ id }) => id);

async function queueWalksOffline(walkCount) {
  const device = await launchDevice({ isOnline: false });
  const activityIds = [];
  while (activityIds.length < walkCount)
    activityIds.push(await recordActivity(device, createWalk(device, 100)));
  device.server.calls.length = 0;
  return { device, activityIds };
}

function refuseActivity(device, activityId, reason) {
  device.server.handlers.submitActivity = (data, uid) => {
    if (data.requestId === activityId) throw new Refusal(reason);
    return device.backend.callFunction({ name: 'submitActivity', data, uid });
  };
}

/** Drops the first `failureCount` requests. Returns a function that lists the retry delays. */
function dropRequests(device, failureCount) {
  const callTimes = [];
  device.server.getFault = () => {
    callTimes.push(device.clock.timeMs);
    return callTimes.length <= failureCount ? 'drop-request' : null;
  };
  return () => callTimes.slice(1).map((timeMs, index) => timeMs - callTimes[index]);
}

test('an activity finished offline uploads on reconnect', async () => {
  const { device, activityIds } = await queueWalksOffline(1);

  await device.setOnline(true);

  assert.deepEqual(listServerActivityIds(device), activityIds);
});

test('an uploaded activity is deleted from the device', async () => {
  const { device } = await queueWalksOffline(1);

  await device.setOnline(true);

  assert.deepEqual(getQueueItems(device), []);
  assert.deepEqual(listActivityKeys(device), []);
});

test('queued items survive a relaunch and upload oldest first', async () => {
  const { device, activityIds } = await queueWalksOffline(3);
  device.killApp();

  await device.setOnline(true);
  await device.launchApp();

  assert.deepEqual(
    device.server.calls.map(({ data }) => data.requestId),
    activityIds,
  );
});

test('a permanently refused item keeps its reason and does not block the next', async () => {
  const { device, activityIds } = await queueWalksOffline(2);
  refuseActivity(device, activityIds[0], 'invalid-input');

  await device.setOnline(true);

  assert.deepEqual(
    getQueueItems(device).map((item) => item.refusalReason),
    ['invalid-input'],
  );
  assert.deepEqual(listServerActivityIds(device), [activityIds[1]]);
});

test('a permanently refused item is not sent again after a relaunch', async () => {
  const { device, activityIds } = await queueWalksOffline(1);
  refuseActivity(device, activityIds[0], 'invalid-input');
  await device.setOnline(true);

  await device.launchApp();
  await device.advanceTime(HOUR_MS);

  assert.equal(device.server.calls.length, 1);
});

test('dismissing a refused activity deletes its track', async () => {
  const { device, activityIds } = await queueWalksOffline(1);
  refuseActivity(device, activityIds[0], 'invalid-input');
  await device.setOnline(true);

  await device.account.uploadQueue.removeItem(activityIds[0]);

  assert.deepEqual(listActivityKeys(device), []);
});

test('a temporarily refused item stays pending and does not block the next', async () => {
  const { device, activityIds } = await queueWalksOffline(2);
  refuseActivity(device, activityIds[0], 'from-the-future');

  await device.setOnline(true);

  const [{ refusalReason, lastFailureReason }] = getQueueItems(device);
  assert.deepEqual([refusalReason, lastFailureReason], [undefined, 'from-the-future']);
  assert.deepEqual(listServerActivityIds(device), [activityIds[1]]);
});

test('an activity rejected by the server stays in the queue with its reason', async () => {
  const device = await launchDevice();
  const start = { ...CITY_CENTER, t: device.clock.timeMs };

  await recordActivity(device, trackOf(start, [{ metres: 3000, kmh: 55 }]));

  assert.equal(getQueueItems(device)[0].refusalReason, 'vehicle');
});

test('three failures while connected are retried with exponential backoff', async () => {
  const device = await launchDevice();
  const listRetryDelays = dropRequests(device, 3);

  const activityId = await recordActivity(device, createWalk(device, 100));
  await device.advanceTime(HOUR_MS);

  assert.deepEqual(listRetryDelays(), [2000, 4000, 8000]);
  assert.deepEqual(listServerActivityIds(device), [activityId]);
});

test('the backoff is capped at five minutes', async () => {
  const device = await launchDevice();
  const listRetryDelays = dropRequests(device, Infinity);

  await recordActivity(device, createWalk(device, 100));
  await device.advanceTime(HOUR_MS);

  assert.equal(Math.max(...listRetryDelays()), 5 * MINUTE_MS);
});

for (const [triggerName, triggerRetry] of [
  ['a return to the foreground', (device) => device.setActive(true)],
  ['retryAll', (device) => device.account.uploadQueue.retryAll()],
]) {
  test(`${triggerName} retries without waiting for the backoff`, async () => {
    const device = await launchDevice();
    dropRequests(device, 1);
    const activityId = await recordActivity(device, createWalk(device, 100));

    await triggerRetry(device);

    assert.deepEqual(listServerActivityIds(device), [activityId]);
  });
}

test('a reconnect retries even when restartConnection fails', async (context) => {
  context.mock.method(console, 'warn', () => {});
  const { device, activityIds } = await queueWalksOffline(1);
  device.services.drivers.database.restartConnection = () => Promise.reject(new Error('Failed.'));

  await device.setOnline(true);

  assert.deepEqual(listServerActivityIds(device), activityIds);
});

test('a lost response is retried with the same request, dated anew', async () => {
  const device = await launchDevice();
  device.server.getFault = () => (device.server.calls.length === 1 ? 'drop-response' : null);

  await recordActivity(device, createWalk(device, 100));
  await device.advanceTime(MINUTE_MS);

  const [firstCall] = device.server.calls;
  const data = { ...firstCall.data, sentAt: firstCall.data.sentAt + 2000 };
  assert.deepEqual(device.server.calls, [firstCall, { ...firstCall, data }]);
  assert.deepEqual(getQueueItems(device), []);
});

test('an item with no registered handler is kept and does not block the next', async () => {
  const device = await launchDevice();
  await device.account.uploadQueue.addItem({ id: 'item-1', kind: 'unknown', payload: {} });

  await recordActivity(device, createWalk(device, 100));

  assert.deepEqual(
    getQueueItems(device).map(({ id }) => id),
    ['item-1'],
  );
});
