import assert from 'node:assert/strict';
import { test } from 'node:test';

import { moveBy } from '../../../functions/game/geo.js';
import { Refusal } from '../../../functions/game/refusals/index.js';
import { CITY_CENTER, createPlace, createWalk, publishTestCity } from '../../support/device.js';
import {
  countRequests,
  finishRecording,
  getQueueItems,
  launchDevice,
  launchDeviceInCity,
  recordActivity,
  startRecording,
} from '../../support/device/scenarios.js';
import { trackOf } from '../../support/tracks.js';

const PLACE = createPlace(moveBy(CITY_CENTER, 150, 90));

const getAlbumEntry = (device) => device.account.album.store.getState().entries[PLACE.id];
const listUnseenIds = (device) =>
  device.account.discoveries.store.getState().unseenEntries.map(({ placeId }) => placeId);

async function discoverOffline({ isActive = true, arrivalAlerts = true } = {}) {
  const device = await launchDeviceInCity([PLACE]);
  device.account.settings.setState({ arrivalAlerts });
  await device.setOnline(false);
  await startRecording(device, []);
  await device.setActive(isActive);
  await device.deliverFixes(createWalk(device, 250));
  return device;
}

test('an offline arrival adds one pending album entry and one reveal', async () => {
  const device = await discoverOffline();

  assert.equal(getAlbumEntry(device).isPending, true);
  assert.deepEqual(listUnseenIds(device), [PLACE.id]);
  assert.equal(getQueueItems(device).length, 1);
});

test('no request is made between an arrival and its reveal with the story', async () => {
  const device = await launchDeviceInCity([PLACE]);
  const initialRequestCount = countRequests(device);
  let requestCountAtReveal;
  device.account.discoveries.store.subscribe(() => (requestCountAtReveal = countRequests(device)));
  device.network.isStalled = true;

  await startRecording(device, createWalk(device, 250));
  const story = await device.account.discoveries.loadStory(getAlbumEntry(device));

  assert.equal(requestCountAtReveal, initialRequestCount);
  assert.equal(story.history, PLACE.history);
});

test('a pending discovery and its unseen reveal survive a relaunch', async () => {
  const device = await discoverOffline();

  await device.launchApp();

  assert.equal(getAlbumEntry(device).isPending, true);
  assert.deepEqual(listUnseenIds(device), [PLACE.id]);
});

test('a pending discovery is confirmed on reconnect', async () => {
  const device = await discoverOffline();

  await device.setOnline(true);

  assert.equal(getAlbumEntry(device).isPending, undefined);
});

test('an arrival with the screen off raises a notification that opens the reveal', async () => {
  const device = await discoverOffline({ isActive: false });
  const [notification] = device.notifications.shown;

  await device.notifications.openNotification(notification);

  assert.equal(notification.body, PLACE.history);
  assert.deepEqual(device.services.uiEvents.store.getState().pendingRoute, {
    screen: 'Reveal',
    params: { placeId: PLACE.id },
  });
});

test('an arrival with the screen on raises no notification', async () => {
  const device = await discoverOffline();

  assert.deepEqual(device.notifications.shown, []);
});

test('an arrival raises no notification when arrivalAlerts is off', async () => {
  const device = await discoverOffline({ isActive: false, arrivalAlerts: false });

  assert.deepEqual(device.notifications.shown, []);
});

test('the notification does not wait for an uncached story on a stalled connection', async () => {
  const device = await launchDevice();
  const { id, bounds } = await publishTestCity(device, [PLACE]);
  await device.services.places.loadViewport(bounds);
  device.network.isStalled = true;
  await startRecording(device, []);
  await device.setActive(false);

  await device.deliverFixes(createWalk(device, 250));

  assert.ok(device.services.places.store.getState().cachedFractions[id] < 1);
  assert.equal(device.notifications.shown[0].title, `You found ${PLACE.name}`);
});

test('an arrival in the first batch of a background launch is revealed', async () => {
  const device = await launchDeviceInCity([PLACE]);
  await device.setOnline(false);
  const fixes = createWalk(device, 250);
  await startRecording(device, fixes.slice(0, 50));

  await device.launchAppForFixes(fixes.slice(50));

  assert.deepEqual(
    device.notifications.shown.map(({ id }) => id),
    [PLACE.id],
  );
});

test('passing a place in a vehicle reveals nothing', async () => {
  const device = await launchDeviceInCity([PLACE]);
  const start = { ...moveBy(CITY_CENTER, 1500, 270), t: device.clock.timeMs };

  await startRecording(device, trackOf(start, [{ metres: 2000, kmh: 55 }]), { batchSize: 1 });

  assert.deepEqual(listUnseenIds(device), []);
});

test('a discovered place is not revealed again in a later activity', async () => {
  const device = await discoverOffline();
  await finishRecording(device);
  device.account.discoveries.markRevealsSeen([PLACE.id]);

  await startRecording(device, createWalk(device, 250));

  assert.deepEqual(listUnseenIds(device), []);
});

test('a refused discovery leaves the album and is not sent again on the next fix', async () => {
  const device = await launchDeviceInCity([PLACE]);
  device.server.handlers.confirmDiscovery = () => Promise.reject(new Refusal('not-at-place'));

  await startRecording(device, createWalk(device, 250), { batchSize: 1 });

  assert.equal(getAlbumEntry(device), undefined);
  assert.equal(device.server.calls.length, 1);
});

test('a scored activity resolves its discoveries that are still queued', async () => {
  const device = await launchDeviceInCity([PLACE]);
  device.server.getFault = ({ name }) => (name === 'confirmDiscovery' ? 'drop-request' : null);

  await recordActivity(device, createWalk(device, 250));

  assert.deepEqual(getQueueItems(device), []);
  assert.equal(getAlbumEntry(device).isPending, undefined);
});

test('the story of a discovered place is available offline after its city is evicted', async () => {
  const device = await discoverOffline();

  await device.services.places.evictCity('testwick');

  const story = await device.account.discoveries.loadStory(getAlbumEntry(device));
  assert.equal(story.history, PLACE.history);
});
