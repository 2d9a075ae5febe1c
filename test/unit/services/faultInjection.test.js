import assert from 'node:assert/strict';
import { test } from 'node:test';

import { moveBy } from '../../../functions/game/geo.js';
import { CITY_CENTER, createPlace } from '../../support/device.js';
import {
  assertOutingUploaded,
  recordOutingWithFaults,
} from '../../support/device/faultInjection.js';
import { launchDeviceInCity } from '../../support/device/scenarios.js';

const OUTING_COUNT = 200;

test('200 outings with random kills, failures, clock changes and a silence each upload once with every saved fix', async (context) => {
  context.mock.method(console, 'warn', () => {});
  const places = [80, 200].map((distanceM) => createPlace(moveBy(CITY_CENTER, distanceM, 90)));
  const totals = { killCount: 0, clockChangeCount: 0, fixCount: 0, savedFixCount: 0 };

  for (let seed = 1; seed <= OUTING_COUNT; seed++) {
    const device = await launchDeviceInCity(places);
    const outing = await recordOutingWithFaults(device, seed);
    await assert.doesNotReject(assertOutingUploaded(device, outing), `seed ${seed}`);
    assert.equal(outing.stopAlertCount, 1, `seed ${seed}`);
    totals.clockChangeCount += outing.clockChangeCount;
    totals.killCount += outing.killCount;
    totals.fixCount += outing.fixes.length;
    totals.savedFixCount += outing.savedFixes.length;
  }

  context.diagnostic(JSON.stringify(totals));
  assert.ok(totals.killCount > OUTING_COUNT);
  assert.ok(totals.clockChangeCount > OUTING_COUNT);
  assert.ok(totals.savedFixCount > totals.fixCount / 2);
});
