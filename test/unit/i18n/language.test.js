import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatDate, formatPoints, formatTimeOfDay } from '../../../i18n/format.js';
import { getLocale, getVoiceLocale } from '../../../i18n/index.js';
import { UNIT_SYSTEMS } from '../../../i18n/units.js';
import { createTestDevice } from '../../support/device.js';
import { launchDeviceInCity, startRecording } from '../../support/device/scenarios.js';

function parseLocale(tag) {
  const [language, region = null] = tag.split('-');
  return { language, region, usesMiles: region === 'US' };
}

async function launchDevice(tags, options) {
  const device = createTestDevice({ locales: tags.map(parseLocale), ...options });
  await device.launchApp();
  return device;
}

for (const [tags, expectedLocale] of [
  [['de-AT'], 'de-AT'],
  [['de'], 'de-DE'],
  [['ca-ES', 'es-ES', 'en-US'], 'es-ES'],
  [['fr-FR'], 'en-GB'],
]) {
  test(`a phone set to ${tags.join(', ')} gets ${expectedLocale}`, async () => {
    await launchDevice(tags);
    assert.equal(getLocale(), expectedLocale);
  });
}

test('an override made before sign-in outlasts a relaunch', async () => {
  const device = await launchDevice(['de-DE'], { uid: null });
  device.services.languageSetting.setState({ override: 'es' });
  await device.signIn('explorer-1');
  await device.launchApp();
  assert.equal(formatPoints(1), '1 punto');
});

test('removing the override returns to the language of the phone', async () => {
  const { services } = await launchDevice(['de-DE']);
  services.languageSetting.setState({ override: 'en' });
  services.languageSetting.setState({ override: null });
  assert.equal(getLocale(), 'de-DE');
});

test('a change in the system settings applies on return to the app', async () => {
  const device = await launchDevice(['en-GB']);
  await device.setActive(false);
  device.locale.locales = [parseLocale('de-DE')];
  await device.setActive(true);
  assert.equal(getLocale(), 'de-DE');
});

test('a change of language renames the notification channels', async () => {
  const device = await launchDevice(['en-GB']);
  device.services.languageSetting.setState({ override: 'de' });
  assert.equal(device.notifications.channelUpdateCount, 2);
});

test('a change of language during a walk starts the location task again for its notification', async () => {
  const device = await launchDeviceInCity([]);
  await startRecording(device, []);
  device.services.languageSetting.setState({ override: 'de' });
  await device.waitUntilIdle();
  assert.equal(device.location.taskStartCount, 2);
  assert.equal(device.account.recorder.store.getState().intervals.length, 1);
});

test('the region makes the first choice of units, and the explorer the last', async () => {
  const device = await launchDevice(['en-US']);
  assert.equal(device.account.settings.getState().units, 'mi');
  device.account.settings.setState({ units: 'km' });
  await device.waitUntilIdle();
  await device.launchApp();
  assert.equal(device.account.settings.getState().units, 'km');
});

const AFTERNOON_MS = new Date(2027, 2, 5, 15, 4).getTime();
for (const [tag, expected] of Object.entries({
  'de-DE': ['12.500 Punkte', '1,2 km', '5. März 2027', '15:04'],
  'es-ES': ['12.500 puntos', '1,2 km', '5 mar 2027', '15:04'],
  'en-US': ['12,500 points', '1.2 km', 'Mar 5, 2027', '3:04 PM'],
})) {
  test(`numbers, dates and times follow ${tag}`, async () => {
    await launchDevice([tag]);
    const texts = [
      formatPoints(12_500),
      UNIT_SYSTEMS.km.formatDistance(1200),
      formatDate(AFTERNOON_MS),
      formatTimeOfDay(AFTERNOON_MS),
    ];
    assert.deepEqual(
      texts.map((text) => text.replace(/\s/g, ' ')),
      expected,
    );
  });
}

test('a region with no voice of its own gets the default voice of the language', async () => {
  await launchDevice(['en-DE']);
  assert.equal(getVoiceLocale(), 'en-GB');
});
