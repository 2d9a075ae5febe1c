import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatRefusal } from '../../../i18n/refusals.js';
import { STORAGE_ROOT } from '../../../services/platform/scopedStorage.js';
import { CITY_CENTER, createPlace, createWalk } from '../../support/device.js';
import {
  finishRecording,
  getQueueItems,
  getRecorderState,
  launchDevice,
  launchDeviceInCity,
  listServerActivities,
  readServerTrack,
  recordActivity,
  startRecording,
} from '../../support/device/scenarios.js';
import { withDrift } from '../../support/tracks.js';

function setDiskFull(device, isFull) {
  device.storage.shouldFailWrite = () => isFull;
  device.files.shouldFailWrite = () => isFull;
}

function corruptValue(device, keySuffix) {
  const key = [...device.storage.items.keys()].find((other) => other.endsWith(keySuffix));
  device.storage.setItem(key, '{"trunc');
}

async function fillDiskDuringWalk(options) {
  const device = await launchDevice(options);
  const fixes = createWalk(device, 400);
  const activityId = await startRecording(device, fixes.slice(0, 100));
  setDiskFull(device, true);
  await device.deliverFixes(fixes.slice(100), { batchSize: 10 });
  return { device, fixes, activityId };
}

test('three 8-hour offline walks upload with storage capped at 2 MB a key and 6 MB in total', async () => {
  const device = await launchDevice({ isOnline: false, maxValueBytes: 2e6, maxTotalBytes: 6e6 });
  const activityIds = [];
  for (const seed of [1, 2, 3]) {
    const fixes = withDrift(createWalk(device, 40_000), { sigmaM: 4, memoryS: 30, seed });
    activityIds.push(await recordActivity(device, fixes, { batchSize: 10_000 }));
  }

  await device.launchApp();
  await device.setOnline(true);

  for (const activityId of activityIds)
    assert.equal((await readServerTrack(device, activityId)).length, 8 * 3600 + 1);
});

test('every key and file path starts with the format version', async () => {
  const device = await launchDeviceInCity([createPlace(CITY_CENTER)]);
  await device.setOnline(false);
  await recordActivity(device, createWalk(device, 100));

  const paths = [...device.storage.items.keys(), ...device.files.contents.keys()];

  assert.deepEqual([...new Set(paths.map((path) => path.split('/')[0]))], [STORAGE_ROOT]);
});

test('startActivity returns "storage-full" on a full disk', async () => {
  const device = await launchDevice();
  setDiskFull(device, true);

  assert.equal(await device.account.recorder.startActivity('walk'), 'storage-full');
  assert.equal(device.location.isTaskRunning, false);
});

test('a failed write sets isStorageFull', async () => {
  const { device } = await fillDiskDuringWalk();

  assert.equal(getRecorderState(device).isStorageFull, true);
});

test('a full disk raises one notification when the app is in the background', async () => {
  const { device, fixes } = await fillDiskDuringWalk();

  await device.setActive(false);
  await device.deliverFixes(createWalk(device, 50, fixes.at(-1)));

  assert.deepEqual(
    device.notifications.shown.map(({ id }) => id),
    ['storage-full'],
  );
});

test('buffered fixes are saved with the next batch after space is freed', async () => {
  const { device, fixes } = await fillDiskDuringWalk();

  setDiskFull(device, false);
  await device.deliverFixes(createWalk(device, 0, fixes.at(-1)));
  await device.launchApp();

  assert.equal(getRecorderState(device).fixCount, fixes.length + 1);
});

test('an activity finished on a full disk uploads from memory', async () => {
  const { device, fixes, activityId } = await fillDiskDuringWalk();

  await finishRecording(device);

  assert.equal((await readServerTrack(device, activityId)).length, fixes.length);
});

test('finishing on a full disk shows the storage warning', async () => {
  const { device } = await fillDiskDuringWalk({ isOnline: false });

  await finishRecording(device);

  assert.equal(device.services.uiEvents.store.getState().toast.text, formatRefusal('storage-full'));
});

test('an activity finished offline on a full disk is saved once space is freed', async () => {
  const { device, fixes, activityId } = await fillDiskDuringWalk({ isOnline: false });
  await finishRecording(device, { mode: 'bike' });

  setDiskFull(device, false);
  await device.setActive(true);
  await device.launchApp();
  await device.setOnline(true);

  assert.equal((await readServerTrack(device, activityId)).length, fixes.length);
  assert.equal(listServerActivities(device)[0].mode, 'bike');
});

test('a finished activity whose queue item was never saved is enqueued at launch', async () => {
  const { device, activityId } = await fillDiskDuringWalk({ isOnline: false });
  await finishRecording(device);

  await device.launchApp();

  const [{ id, payload }] = getQueueItems(device);
  assert.deepEqual([id, payload.durationMs], [activityId, 99_000]);
});

test('the recording continues when storage can neither write nor remove at finish', async () => {
  const { device } = await fillDiskDuringWalk();
  device.storage.shouldFailRemove = () => true;

  await assert.rejects(finishRecording(device), { reason: 'storage-full' });

  assert.equal(getRecorderState(device).status, 'recording');
});

test('a corrupt chunk loses only its own fixes', async (context) => {
  context.mock.method(console, 'warn', () => {});
  const device = await launchDevice();
  const fixes = createWalk(device, 400);
  const activityId = await startRecording(device, fixes);

  corruptValue(device, `${activityId}/1`);
  await device.launchApp();

  assert.equal(getRecorderState(device).fixCount, fixes.length - 60);
});

test('a corrupt queue item is rebuilt from the activity metadata', async (context) => {
  context.mock.method(console, 'warn', () => {});
  const device = await launchDevice({ isOnline: false });
  const activityId = await recordActivity(device, createWalk(device, 100));

  corruptValue(device, `uploads/${activityId}`);
  await device.launchApp();
  await device.setOnline(true);

  assert.equal(listServerActivities(device)[0].state, 'scored');
});

test('corrupt cache files are replaced from the server', async (context) => {
  context.mock.method(console, 'warn', () => {});
  context.mock.method(console, 'error', () => {});
  const device = await launchDeviceInCity([createPlace(CITY_CENTER)]);
  for (const path of device.files.contents.keys()) device.files.contents.set(path, '{"trunc');

  await device.launchApp();
  await device.deliverFixes(createWalk(device, 0));

  assert.equal(device.services.places.store.getState().markers.length, 1);
});
