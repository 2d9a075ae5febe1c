import assert from 'node:assert/strict';
import { test } from 'node:test';

import { prependQueuedActivities } from '../../../progress/historyItems.js';
import { launchDevice } from '../../support/device/scenarios.js';

const createQueueItem = (id, startedAt, overrides) => ({
  id,
  kind: 'activity',
  payload: { mode: 'walk', startedAt, durationMs: 60_000 },
  ...overrides,
});

const listIds = (activities) => activities.map(({ id }) => id);

test('queued activities precede uploaded ones, newest first', () => {
  const queueItems = [createQueueItem('older', 1), createQueueItem('newer', 2)];
  const activities = prependQueuedActivities([{ id: 'uploaded', startedAt: 3 }], queueItems);
  assert.deepEqual(listIds(activities), ['newer', 'older', 'uploaded']);
});

test('an activity that is both queued and uploaded is listed once', () => {
  const uploaded = [{ id: 'walk', state: 'scored' }];
  assert.deepEqual(prependQueuedActivities(uploaded, [createQueueItem('walk', 1)]), uploaded);
});

test('a refused queue item is listed as rejected with 0 points', () => {
  const queueItem = createQueueItem('walk', 1, { refusalReason: 'too-old' });
  const [{ state, points }] = prependQueuedActivities([], [queueItem]);
  assert.deepEqual([state, points], ['rejected', 0]);
});

test('queue items of other kinds are not listed', () => {
  assert.deepEqual(prependQueuedActivities([], [createQueueItem('a', 1, { kind: 'photo' })]), []);
});

test('only the latest two month documents are synced in the background', async () => {
  const device = await launchDevice({ uid: 'user' });
  const activeDays = { '2027-02': 1, '2026-12': 1, '2027-01': 1 };

  await device.database.setDocument('profiles/user', { activeDays });
  await device.waitUntilIdle();

  assert.deepEqual(
    device.database.reads.filter((path) => path.includes('/months/')),
    ['profiles/user/months/2027-01', 'profiles/user/months/2027-02'],
  );
});
