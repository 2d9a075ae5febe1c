import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { createWalk } from '../../support/device.js';
import { launchDevice, startRecording } from '../../support/device/scenarios.js';
import { createFormat1Device, FORMAT_1 } from '../../support/format1.js';

mock.method(console, 'warn', () => {});

test('after a failed launch, the next fixes start the services and are recorded', async (t) => {
  const device = await launchDevice();
  const fixes = createWalk(device, 40);
  await startRecording(device, fixes.slice(0, 10));
  const listKeys = t.mock.method(device.storage.items, 'keys', () => assert.fail('Injected error'));
  await assert.rejects(device.launchApp({ isActive: false }), /Injected error/);
  listKeys.mock.restore();

  await device.deliverFixes(fixes.slice(10));

  const { recorder } = (await device.getServices()).session.store.getState().account;
  assert.equal(recorder.store.getState().fixCount, fixes.length);
});

test('a cached document that the services cannot read does not stop the launch', async () => {
  const device = createFormat1Device();
  const path = `v1/accounts/${FORMAT_1.uid}/query-cache.json`;
  const text = device.files.contents.get(path);
  device.files.contents.set(path, text.replace('"[\\"Old Mill', '"Old Mill'));
  assert.notEqual(device.files.contents.get(path), text);

  await device.launchApp();

  assert.equal(device.account.recorder.store.getState().id, FORMAT_1.activityIds.recording);
});
