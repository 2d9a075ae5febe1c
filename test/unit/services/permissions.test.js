import assert from 'node:assert/strict';
import { test } from 'node:test';

import { launchDevice } from '../../support/device/scenarios.js';

test('with location services off, a permission request opens their settings page', async () => {
  const device = await launchDevice({ locationPermissions: { servicesEnabled: false } });

  const permissions = await device.services.locationTracker.requestPermission('foreground');

  assert.equal(permissions.servicesEnabled, true);
});

test('granting notifications on Android makes the exact alarm prompt due', async () => {
  const device = await launchDevice({ notificationPermission: 'denied' });
  device.notifications.hasExactAlarms = false;

  await device.services.notificationPermission.requestPermission();

  assert.equal(device.account.settings.getState().isExactAlarmPromptDue, true);
});
