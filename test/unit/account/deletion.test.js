import assert from 'node:assert/strict';
import { test } from 'node:test';

import { moveBy } from '../../../functions/game/geo.js';
import { Refusal } from '../../../functions/game/refusals/index.js';
import { DAY_MS, HOUR_MS } from '../../../functions/game/rules.js';
import { CITY_CENTER, createPlace, createWalk, saveWindow } from '../../support/device.js';
import {
  getRecorderState,
  launchDeviceInCity,
  recordActivity,
  startRecording,
} from '../../support/device/scenarios.js';

const UID = 'explorer-1';
const OTHER_UID = 'explorer-10';
const PLACE = createPlace(moveBy(CITY_CENTER, 60, 90));

const getDeletion = (device) => device.services.session.deletion;

/** Lists the storage items, files and scheduled notifications that belong to `UID`. */
function listAccountData(device) {
  const storedEntries = [...device.storage.items, ...device.files.contents];
  return [
    ...storedEntries.filter((entry) => entry.join().includes(UID)).map(([key]) => key),
    ...device.notifications.scheduled.keys(),
    ...device.sharing.files.map(({ fileName }) => fileName),
  ];
}

/** A device with cached data, an export, a scheduled notification and a recording in progress. */
async function launchRecordingDevice() {
  const device = await launchDeviceInCity([PLACE], { uid: UID });
  await saveWindow(device, 'tomorrow', { startsAt: device.clock.timeMs + DAY_MS });
  await recordActivity(device, createWalk(device, 100));
  await startRecording(device, createWalk(device, 50));
  device.sharing.files.push({ fileName: 'export.json' });
  device.server.handlers.deleteAccount = () => ({ isAppleTokenRevoked: false });
  device.server.calls.length = 0;
  return device;
}

async function requestDeletion(device) {
  await device.raceWithExit(getDeletion(device).requestDeletion());
  await device.waitUntilIdle();
}

async function requestDeletionWithLostResponse(device) {
  device.server.getFault = () => 'drop-response';
  await requestDeletion(device);
  device.server.getFault = () => null;
}

/** The server accepts the request after this one. */
async function requestRefusedDeletion(device) {
  const { deleteAccount } = device.server.handlers;
  device.server.handlers.deleteAccount = () => {
    throw new Refusal('recent-sign-in-required');
  };
  await requestDeletion(device);
  device.server.handlers.deleteAccount = deleteAccount;
}

test('a deletion removes every key, file and scheduled notification of the account', async () => {
  const device = await launchRecordingDevice();
  assert.ok(listAccountData(device).includes('tomorrow'));

  await requestDeletion(device);

  assert.deepEqual(listAccountData(device), []);
});

test('a deletion signs the user out and reports its outcome', async () => {
  const device = await launchRecordingDevice();

  await requestDeletion(device);

  assert.equal(device.auth.uid, null);
  assert.equal(getDeletion(device).store.getState().outcome, 'deleted');
});

test('a deletion stops a recording in progress without uploading it', async () => {
  const device = await launchRecordingDevice();

  await requestDeletion(device);
  await device.advanceTime(HOUR_MS);

  assert.equal(device.location.isTaskRunning, false);
  assert.deepEqual(
    device.server.calls.map(({ name }) => name),
    ['deleteAccount'],
  );
});

test('a deletion keeps the data of another account on the device', async () => {
  const device = await launchRecordingDevice();
  await device.signIn(OTHER_UID);
  device.account.settings.setState({ units: 'mi' });
  await device.signIn(UID);

  await requestDeletion(device);

  await device.signIn(OTHER_UID);
  assert.equal(device.account.settings.getState().units, 'mi');
});

test('a deletion whose response was lost completes on reconnect', async () => {
  const device = await launchRecordingDevice();
  await requestDeletionWithLostResponse(device);
  assert.equal(getDeletion(device).store.getState().hasFailed, true);

  await device.setOnline(false);
  await device.setOnline(true);

  assert.deepEqual(listAccountData(device), []);
});

test('a deletion whose response was lost completes when Auth reports no user', async () => {
  const device = await launchRecordingDevice();
  await requestDeletionWithLostResponse(device);
  device.killApp();
  device.auth.setUid(null);

  await device.launchApp();

  assert.deepEqual(listAccountData(device), []);
});

test('a deletion completes on the next launch after a kill at any driver call', async () => {
  // The first driver call persists the request. A kill before it leaves the account unchanged.
  for (let callCount = 1, wasKilled = true; wasKilled; callCount += 1) {
    const device = await launchRecordingDevice();
    device.scheduleKill(callCount);
    await requestDeletion(device);
    wasKilled = !device.isRunning;

    await device.launchApp();

    const calledFunctions = new Set(device.server.calls.map(({ name }) => name));
    assert.deepEqual(listAccountData(device), [], `callCount ${callCount}`);
    assert.deepEqual([...calledFunctions], ['deleteAccount'], `callCount ${callCount}`);
  }
});

test('a refused deletion stays pending with its reason after a return to the app', async () => {
  const device = await launchRecordingDevice();
  await requestRefusedDeletion(device);

  await device.setActive(false);
  await device.setActive(true);

  const { pendingRequest, refusalReason } = getDeletion(device).store.getState();
  assert.deepEqual([pendingRequest.uid, refusalReason], [UID, 'recent-sign-in-required']);
});

test('a refused deletion completes when it is repeated', async () => {
  const device = await launchRecordingDevice();
  await requestRefusedDeletion(device);

  await getDeletion(device).repeatDeletion();

  assert.deepEqual(listAccountData(device), []);
});

test('cancelling a refused deletion restores the account with its recording', async () => {
  const device = await launchRecordingDevice();
  const { id, fixCount } = getRecorderState(device);
  await requestRefusedDeletion(device);

  await getDeletion(device).cancelDeletion();

  assert.equal(getRecorderState(device).id, id);
  assert.equal(getRecorderState(device).fixCount, fixCount);
});

test('a reauthentication that ends after the cancellation deletes nothing', async () => {
  const device = await launchRecordingDevice();
  await requestRefusedDeletion(device);
  await getDeletion(device).cancelDeletion();

  await getDeletion(device).repeatDeletion();

  assert.equal(device.account.uid, UID);
});

test('a deletion that cannot be persisted is not sent', async () => {
  const device = await launchRecordingDevice();
  device.storage.shouldFailWrite = () => true;

  await assert.rejects(requestDeletion(device), { reason: 'storage-full' });

  assert.deepEqual(device.server.calls, []);
});
