import assert from 'node:assert/strict';
import { test } from 'node:test';

import { moveBy } from '../../../functions/game/geo.js';
import { Refusal } from '../../../functions/game/refusals/index.js';
import { CITY_CENTER, createPlace, createWalk } from '../../support/device.js';
import {
  getQueueItems,
  launchDeviceInCity,
  recordActivity,
} from '../../support/device/scenarios.js';

const SECOND_START = moveBy(CITY_CENTER, 500, 0);
const FIRST_PLACE = createPlace(moveBy(CITY_CENTER, 150, 90));
const SECOND_PLACE = createPlace(moveBy(SECOND_START, 150, 90));

const getAlbumEntries = (device) => device.account.album.store.getState().entries;
const listUnseenIds = (device) =>
  device.account.discoveries.store.getState().unseenEntries.map(({ placeId }) => placeId);
const dropConfirmations = ({ name }) => (name === 'confirmDiscovery' ? 'drop-request' : null);
const refuseConfirmation = () => Promise.reject(new Refusal('not-at-place'));

test('each activity is submitted with its own unconfirmed discoveries', async () => {
  const device = await launchDeviceInCity([FIRST_PLACE, SECOND_PLACE]);
  device.server.getFault = dropConfirmations;
  await device.setOnline(false);
  const firstId = await recordActivity(device, createWalk(device, 250));
  const secondId = await recordActivity(device, createWalk(device, 250, SECOND_START));

  await device.setOnline(true);

  const getRevealedIds = (id) =>
    device.server.calls.findLast(({ data }) => data.requestId === id).data.revealed;
  assert.deepEqual(getRevealedIds(firstId), [FIRST_PLACE.id]);
  assert.deepEqual(getRevealedIds(secondId), [SECOND_PLACE.id]);
});

test('a pending discovery that its scored activity does not credit leaves the album', async () => {
  const device = await launchDeviceInCity([FIRST_PLACE]);
  device.server.getFault = dropConfirmations;
  device.server.handlers.submitActivity = ({ requestId }) => ({
    id: requestId,
    state: 'scored',
    lines: [],
  });

  await recordActivity(device, createWalk(device, 250));

  assert.deepEqual(getAlbumEntries(device), {});
  assert.deepEqual(getQueueItems(device), []);
});

test('a refused discovery returns to the album when its activity credits it', async () => {
  const device = await launchDeviceInCity([FIRST_PLACE]);
  device.server.handlers.confirmDiscovery = refuseConfirmation;

  const activityId = await recordActivity(device, createWalk(device, 250));

  const entries = device.account.discoveries.listForActivity(activityId);
  assert.deepEqual(
    entries.map(({ placeId }) => placeId),
    [FIRST_PLACE.id],
  );
});

test('a place that is reached again after a refusal has one unseen reveal', async () => {
  const device = await launchDeviceInCity([FIRST_PLACE]);
  device.server.handlers.confirmDiscovery = refuseConfirmation;
  device.server.getFault = ({ name }) => (name === 'submitActivity' ? 'drop-request' : null);

  await recordActivity(device, createWalk(device, 250));
  await recordActivity(device, createWalk(device, 250));

  assert.deepEqual(listUnseenIds(device), [FIRST_PLACE.id]);
});

test('an unseen reveal of a scored activity survives the next discovery', async () => {
  const device = await launchDeviceInCity([FIRST_PLACE, SECOND_PLACE]);

  await recordActivity(device, createWalk(device, 250));
  await recordActivity(device, createWalk(device, 250, SECOND_START));

  assert.deepEqual(listUnseenIds(device), [FIRST_PLACE.id, SECOND_PLACE.id]);
});

test('the seen records of a scored activity are removed at the next discovery', async () => {
  const device = await launchDeviceInCity([FIRST_PLACE, SECOND_PLACE]);
  const firstId = await recordActivity(device, createWalk(device, 250));
  device.account.discoveries.markRevealsSeen([FIRST_PLACE.id]);

  await recordActivity(device, createWalk(device, 250, SECOND_START));

  assert.deepEqual(device.account.discoveries.listForActivity(firstId), []);
});
