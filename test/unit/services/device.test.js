import assert from 'node:assert/strict';
import { test } from 'node:test';

import { moveBy } from '../../../functions/game/geo.js';
import {
  CITY_CENTER,
  createPlace,
  createTestDevice,
  createWalk,
  publishTestCity,
} from '../../support/device.js';

test('the test device records, reveals and uploads a walk', async () => {
  const device = createTestDevice();
  const place = createPlace(moveBy(CITY_CENTER, 200, 90));
  await publishTestCity(device, [place]);
  await device.launchApp();

  await device.account.recorder.startActivity('walk');
  await device.deliverFixes(createWalk(device, 300));
  await device.account.recorder.finishActivity();
  await device.waitUntilIdle();

  assert.deepEqual(
    device.server.calls.map(({ name }) => name),
    ['confirmDiscovery', 'submitActivity'],
  );
  assert.deepEqual(device.account.uploadQueue.store.getState().items, []);
  assert.ok(device.account.album.isDiscovered(place));
});

test('a killed process cannot write to storage', async () => {
  const device = createTestDevice();
  const { drivers } = await device.launchApp();

  device.killApp();
  drivers.storage.setItem('key', 'value');
  await device.waitUntilIdle();

  assert.equal(device.storage.items.has('key'), false);
});
