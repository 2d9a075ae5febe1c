import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';

import { MINUTE_MS } from '../../../functions/game/rules.js';
import { CITY_CENTER, createWalk, saveWindow } from '../../support/device.js';
import { finishRecording } from '../../support/device/scenarios.js';
import {
  createPlaceAt,
  EAST,
  NORTH,
  skipPlace,
  standStill,
  startOuting,
  startWalk,
  travelLegs,
  walkDistance,
  walkTo,
  WEST,
} from './scenarios.js';

const museum = createPlaceAt(200, 45, {
  name: 'Uhrenmuseum',
  history: 'Eine Sammlung alter Uhren.',
  language: 'de',
});
const park = createPlaceAt(900, EAST, { name: 'Rose Garden', category: 'park', history: '' });
const MUSEUM_CUE = 'A museum, 200 metres to the north-east.';

const listSpokenTexts = (device) => device.speech.utterances.map(({ text }) => text);
const filterSpokenTexts = (device, pattern) =>
  listSpokenTexts(device).filter((text) => pattern.test(text));
const listGuideNotifications = (device) =>
  device.notifications.shown.filter(({ channel }) => channel === 'guide');

const startGuidedWalk = (places, { units = 'km', ...options } = {}) =>
  startWalk(places, { settings: { voice: true, units }, ...options });

async function setVoice(device, voice) {
  device.account.settings.setState({ voice });
  await device.waitUntilIdle();
}

async function scheduleWindow(device, delayMs) {
  const startsAt = device.clock.timeMs + delayMs;
  await device.setOnline(true);
  await saveWindow(device, 'window-1', { startsAt });
}

describe('directions', () => {
  test('a new target is announced once, by category, distance and compass point', async () => {
    const device = await startGuidedWalk([museum]);
    await standStill(device, 120);

    assert.deepEqual(device.speech.utterances, [{ text: MUSEUM_CUE, language: 'en-GB' }]);
  });

  test('skipping announces the next target immediately', async () => {
    const device = await startGuidedWalk([museum, park]);
    await standStill(device);
    await skipPlace(device, museum);

    assert.deepEqual(listSpokenTexts(device), [MUSEUM_CUE, 'A park, 900 metres to the east.']);
  });

  test('the direction is repeated when the distance has halved', async () => {
    const device = await startGuidedWalk([park]);
    await standStill(device);
    await walkDistance(device, 500, EAST);

    assert.deepEqual(listSpokenTexts(device).slice(1), ['A park, 450 metres to the east.']);
  });

  test('the direction is repeated when the user moves away', async () => {
    const device = await startGuidedWalk([park]);
    await walkDistance(device, 150, WEST);

    assert.deepEqual(listSpokenTexts(device).slice(1), ['A park, 1 kilometre to the east.']);
  });

  test('nearing the target plays one haptic, even when the radius is crossed twice', async () => {
    const device = await startGuidedWalk([museum]);
    await walkDistance(device, 130, 45);
    await walkDistance(device, 20, 225);
    await walkDistance(device, 30, 45);

    assert.deepEqual(device.haptics.played, ['warning']);
  });

  test('an outing announces its stop, the return and its completion', async () => {
    const device = await startGuidedWalk([museum]);
    await startOuting(device, [museum], CITY_CENTER);
    await walkTo(device, museum);
    await walkTo(device, CITY_CENTER);

    assert.match(
      listSpokenTexts(device).join(' '),
      /^Stop 1 of 1\. A museum.* Back to your start, \d+ metres to the south-west\..* Your outing is complete/,
    );
  });
});

describe('arrivals', () => {
  test('the name is not spoken before arrival', async () => {
    const device = await startGuidedWalk([museum]);
    await walkDistance(device, 150, 45);

    assert.deepEqual(listSpokenTexts(device).slice(1), [
      'Almost there: 75 metres to the north-east.',
    ]);
    assert.deepEqual(filterSpokenTexts(device, /Uhrenmuseum/), []);
  });

  test('the name and the story precede the next target', async () => {
    const device = await startGuidedWalk([museum, park]);
    await walkTo(device, museum);

    const [nameText, storyText, nextText] = listSpokenTexts(device).slice(-3);
    assert.deepEqual([nameText, storyText], ['You found Uhrenmuseum.', museum.history]);
    assert.match(nextText, /^A park/);
  });

  test('the story is spoken in its own language', async () => {
    const device = await startGuidedWalk([museum]);
    await walkTo(device, museum);

    assert.deepEqual(device.speech.utterances.at(-1), { text: museum.history, language: 'de' });
  });

  test('a quiet place without a history is announced with its facts', async () => {
    const grave = { ...park, isQuiet: true, composedFacts: [{ type: 'kind', kind: 'grave' }] };
    const device = await startGuidedWalk([grave]);
    await walkTo(device, grave);

    assert.deepEqual(listSpokenTexts(device).slice(-2), [
      'You have reached Rose Garden.',
      'A grave.',
    ]);
  });

  test('a place without a story has only its name spoken', async () => {
    const device = await startGuidedWalk([park]);
    await walkTo(device, park);

    assert.equal(listSpokenTexts(device).at(-1), 'You found Rose Garden.');
  });
});

describe('distance and multipliers', () => {
  test('each kilometre is announced once', async () => {
    const device = await startGuidedWalk([]);
    await walkDistance(device, 2100, NORTH);

    assert.deepEqual(listSpokenTexts(device), [
      '1 kilometre done, and 10 points so far.',
      '2 kilometres done, and 20 points so far.',
    ]);
  });

  test('a relaunch does not repeat a kilometre', async () => {
    const device = await startGuidedWalk([]);
    await walkDistance(device, 1100, EAST);
    const { position } = device.services.locationTracker.store.getState();
    await device.launchApp();
    await device.deliverFixes(createWalk(device, 50, position));

    assert.equal(listSpokenTexts(device).length, 1);
  });

  test('with miles chosen, no cue is metric', async () => {
    const device = await startGuidedWalk([museum, park], { units: 'mi' });
    await walkTo(device, museum);
    await walkDistance(device, 1500, NORTH);

    assert.equal(filterSpokenTexts(device, /^1 mile done/).length, 1);
    assert.deepEqual(filterSpokenTexts(device, /metre/), []);
  });

  test('kilometres in a vehicle are not announced', async () => {
    const device = await startGuidedWalk([]);
    await travelLegs(device, [{ metres: 4500, kmh: 45 }]);

    assert.deepEqual(listSpokenTexts(device), []);
  });

  test('a multiplier is announced once, when it opens', async () => {
    const device = await startGuidedWalk([]);
    await scheduleWindow(device, MINUTE_MS);
    await standStill(device, 50);
    assert.deepEqual(listSpokenTexts(device), []);
    await standStill(device, 120);

    assert.deepEqual(listSpokenTexts(device), ['Double points are on for 30 minutes.']);
  });
});

describe('the voice setting', () => {
  test('no cue is played while it is off', async () => {
    const device = await startWalk([museum]);
    await walkTo(device, museum);

    assert.deepEqual([device.speech.utterances, device.haptics.played], [[], []]);
  });

  test('turning it on announces the current target', async () => {
    const device = await startWalk([museum]);
    await standStill(device);
    await setVoice(device, true);

    assert.deepEqual(listSpokenTexts(device), [MUSEUM_CUE]);
  });

  test('turning it off stops the current speech', async () => {
    const device = await startGuidedWalk([museum]);
    await setVoice(device, false);

    assert.equal(device.speech.stopCount, 1);
  });
});

describe('in the background', () => {
  beforeEach((context) => context.mock.method(console, 'warn', () => {}));

  test('cues are spoken', async () => {
    const device = await startGuidedWalk([museum]);
    await device.setActive(false);
    await standStill(device);

    assert.deepEqual([listSpokenTexts(device), listGuideNotifications(device)], [[MUSEUM_CUE], []]);
  });

  test('without a speech engine, cues replace each other in one notification', async () => {
    const device = await startGuidedWalk([museum]);
    await device.setActive(false);
    device.speech.isAvailable = false;
    await standStill(device);
    await walkDistance(device, 150, 45);

    assert.deepEqual(listSpokenTexts(device), []);
    assert.deepEqual(
      listGuideNotifications(device).map(({ id, body }) => [id, body]),
      [
        ['guide', MUSEUM_CUE],
        ['guide', 'Almost there: 75 metres to the north-east.'],
      ],
    );
  });

  test('arrivals and multipliers get no second notification', async () => {
    const device = await startGuidedWalk([museum]);
    await scheduleWindow(device, MINUTE_MS);
    await device.setActive(false);
    device.speech.isAvailable = false;
    await walkTo(device, museum);

    assert.deepEqual(
      device.notifications.shown.map(({ channel }) => channel),
      ['guide', 'multipliers', 'guide', 'discoveries'],
    );
  });

  test('the notification is dismissed when the app returns to the foreground', async () => {
    const device = await startGuidedWalk([museum]);
    await device.setActive(false);
    device.speech.isAvailable = false;
    await standStill(device);
    await device.setActive(true);

    assert.deepEqual(device.notifications.dismissedIds, ['guide']);
  });

  test('the notification is dismissed when the activity ends', async () => {
    const device = await startGuidedWalk([museum]);
    await device.setActive(false);
    device.speech.isAvailable = false;
    await standStill(device);
    await finishRecording(device);

    assert.deepEqual(device.notifications.dismissedIds, ['guide']);
  });
});
