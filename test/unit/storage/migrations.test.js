import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MIGRATIONS } from '../../../services/migrations/index.js';
import { runMigrations } from '../../../services/migrations/runner.js';
import { createProcess } from '../../support/device/process.js';
import { createFormat1Device, FORMAT_1 } from '../../support/format1.js';

const { waitingWalk, friendWaitingWalk } = FORMAT_1.activityIds;
const UPLOAD_KEY = `v1/accounts/explorer/uploads/${waitingWalk}`;
const FRIEND_UPLOAD_KEY = `v1/accounts/friend/uploads/${friendWaitingWalk}`;

const createRenameMigration = (oldName, newName) => ({
  id: `rename-${oldName}`,
  migrateAccount: ({ updateItems }) =>
    updateItems('uploads/', ({ [oldName]: value, ...item }) => ({ [newName]: value, ...item })),
});
const RENAMES = [createRenameMigration('kind', 'type'), createRenameMigration('type', 'sort')];

const readItem = (device, key) => JSON.parse(device.storage.items.get(key));
const readDisk = ({ storage, files }) => Object.fromEntries([...storage.items, ...files.contents]);

/** Resolves to false if the process was killed before the migrations finished. */
async function migrateDevice(device, migrations, killAfterCallCount = Infinity) {
  const appProcess = createProcess();
  appProcess.remainingCallCount = killAfterCallCount;
  const drivers = Object.fromEntries(
    Object.entries(Object.getOwnPropertyDescriptors(device))
      .filter(([, { value }]) => value?.createDriver)
      .map(([name, { value }]) => [name, value.createDriver(appProcess)]),
  );
  await appProcess.raceWithExit(runMigrations(drivers, migrations));
  return appProcess.isAlive;
}

test('migrations run in order for the signed-in and the signed-out account', async () => {
  const device = createFormat1Device();
  await migrateDevice(device, RENAMES);
  assert.equal(readItem(device, UPLOAD_KEY).sort, 'activity');
  assert.equal(readItem(device, FRIEND_UPLOAD_KEY).sort, 'activity');
});

test('a completed migration does not run again', async (t) => {
  const device = createFormat1Device();
  const migration = { id: 'counted', migrateDevice: t.mock.fn() };
  await migrateDevice(device, [migration]);
  await migrateDevice(device, [migration]);
  assert.equal(migration.migrateDevice.mock.callCount(), 1);
});

test('a value that could not be written is migrated at the next launch', async (t) => {
  t.mock.method(console, 'warn', () => {});
  const device = createFormat1Device();
  device.storage.shouldFailWrite = (key) => key === UPLOAD_KEY;
  await migrateDevice(device, RENAMES);
  assert.equal(readItem(device, FRIEND_UPLOAD_KEY).sort, 'activity');

  device.storage.shouldFailWrite = () => false;
  await migrateDevice(device, RENAMES);
  assert.equal(readItem(device, UPLOAD_KEY).sort, 'activity');
});

for (const [name, migrations] of Object.entries({ RENAMES, MIGRATIONS })) {
  test(`${name}: a kill at any driver call gives the same result after the next launch`, async () => {
    const uninterruptedDevice = createFormat1Device();
    await migrateDevice(uninterruptedDevice, migrations);

    for (let callCount = 0, didFinish = false; !didFinish; callCount += 1) {
      const device = createFormat1Device();
      didFinish = await migrateDevice(device, migrations, callCount);
      await migrateDevice(device, migrations);
      assert.deepEqual(readDisk(device), readDisk(uninterruptedDevice), `call ${callCount}`);
    }
  });
}

test('the migrations change nothing on a migrated phone that has lost their progress', async () => {
  const device = createFormat1Device();
  await migrateDevice(device, MIGRATIONS);
  const migratedDisk = readDisk(device);
  device.storage.items.delete('v1/migrations');
  await migrateDevice(device, MIGRATIONS);
  assert.deepEqual(readDisk(device), migratedDisk);
});
