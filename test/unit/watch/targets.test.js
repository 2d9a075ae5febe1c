import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CITY_CENTER } from '../../support/device.js';
import { launchAndWalk, PLACES } from './watchDevice.js';

async function listLabelsAfter(changeItinerary) {
  const { device, watch } = await launchAndWalk(100);
  changeItinerary(device.account.guide.itinerary);
  const { snapshot } = await watch.sendCommand('sync');
  return snapshot.activity.targets.map(({ label }) => label);
}

test('a chosen place is the first of three targets', async () => {
  const labels = await listLabelsAfter((itinerary) => itinerary.choosePlace(PLACES[3]));

  assert.deepEqual(labels, ['Viewpoint', 'Museum', 'Park']);
});

test('an outing’s next stop is first, and is listed once', async () => {
  const labels = await listLabelsAfter((itinerary) =>
    itinerary.startOuting({ stops: [PLACES[1]] }),
  );

  assert.deepEqual(labels, ['Park', 'Museum', 'Castle']);
});

test('on an outing’s way back, the start is first', async () => {
  const plan = { stops: [], end: CITY_CENTER };

  const labels = await listLabelsAfter((itinerary) => itinerary.startOuting(plan));

  assert.deepEqual(labels, ['Your start', 'Museum', 'Park']);
});
