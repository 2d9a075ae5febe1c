import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { distanceM } from '../../../functions/game/geo.js';
import { DISCOVERY_RADIUS_M, MINUTE_MS } from '../../../functions/game/rules.js';
import { CITY_CENTER, createWalk } from '../../support/device.js';
import { getRecorderState, listServerActivities } from '../../support/device/scenarios.js';
import { trackOf } from '../../support/tracks.js';
import { launchWatchDevice, PLACES } from './watchDevice.js';

for (const os of ['android', 'ios']) {
  describe(`on ${os}, with the screen off`, () => {
    async function startActivity(commandType = 'start-walk') {
      const { device, watch } = await launchWatchDevice({ os });
      await watch.sendCommand(commandType);
      await device.setActive(false);
      return { device, watch };
    }

    test('JavaScript wakes at most 12 times a minute', async () => {
      const { device } = await startActivity();

      await device.deliverFixes(createWalk(device, 1000).slice(0, 600));

      assert.ok(device.appState.wakeUpCount <= 120, `${device.appState.wakeUpCount} wake-ups`);
    });

    test('every fix is kept', async () => {
      const { device } = await startActivity();
      const fixes = createWalk(device, 500);

      await device.deliverFixes(fixes);

      assert.equal(getRecorderState(device).fixCount, fixes.length);
    });

    test('an arrival is announced within 10 s', async () => {
      const { device } = await startActivity();
      const fixes = createWalk(device, 300);
      const arrival = fixes.find((fix) => distanceM(fix, PLACES[0]) <= DISCOVERY_RADIUS_M);

      await device.deliverFixes(fixes.filter(({ t }) => t <= arrival.t + 10_000));

      assert.equal(device.notifications.shown[0].title, 'You found Museum of Clocks');
    });

    test('Finish from the watch keeps the distance of the fixes still deferred', async () => {
      const { device, watch } = await startActivity('start-ride');
      const start = { ...CITY_CENTER, t: device.clock.timeMs + 1000 };
      // 125 s, of which the last 5 s, or 30 m, are not delivered.
      await device.deliverFixes(trackOf(start, [{ metres: 750, kmh: 21.6 }]));

      await watch.sendCommand('finish');

      const [{ validKm }] = listServerActivities(device);
      assert.ok(validKm >= 0.748, `validKm is ${validKm}`);
    });

    test('the watch has the distance of the latest batch', async () => {
      const { device, watch } = await startActivity();

      await device.deliverFixes(createWalk(device, 118));

      assert.equal(watch.getSnapshot().activity.distance.value, '0.11');
    });

    test('the watch shows that fixes have stopped', async () => {
      const { device, watch } = await startActivity();

      await device.advanceTime(2 * MINUTE_MS);

      const { snapshot } = await watch.sendCommand('sync');
      assert.equal(snapshot.activity.notice, 'No GPS. Not recording.');
    });
  });
}
