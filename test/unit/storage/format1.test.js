import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { placeIdOf } from '../../../functions/cities/placeId.js';
import { CITY_CENTER, createWalk } from '../../support/device.js';
import { getQueueItems, getRecorderState } from '../../support/device/scenarios.js';
import { createFormat1Device, FORMAT_1 } from '../../support/format1.js';
import { listPhoneViolations } from '../../support/recordSchemas.js';

const { activityIds, cityId, phone } = FORMAT_1;
const [MILL_ID, LOOKOUT_ID, TOY_MUSEUM_ID] = ['node/1', 'node/5', 'node/11'].map(placeIdOf);

const listIds = (items) => items.map(({ id }) => id);

describe('the format 1 phone, launched offline', () => {
  const device = createFormat1Device();
  const getAlbumEntries = () => device.account.album.store.getState().entries;

  before(() => device.launchApp());

  test('every value fits its schema', () => {
    assert.deepEqual(listPhoneViolations(device), []);
  });

  test('a queued discovery or photo holds its place’s name, and no English title', () => {
    const placeItems = getQueueItems(device).filter(({ kind }) => kind !== 'activity');
    assert.deepEqual(new Set(placeItems.map(({ kind }) => kind)), new Set(['discovery', 'photo']));
    for (const { title, place, payload } of placeItems)
      assert.deepEqual([title, place.name], [undefined, getAlbumEntries()[payload.placeId].name]);
  });

  test('the recording has its fixes, its pause and its distance', () => {
    const { id, fixCount, intervals, validM } = getRecorderState(device);
    assert.deepEqual([id, fixCount, intervals.length], [activityIds.recording, 85, 2]);
    assert.ok(Math.abs(validM - 566) < 30, `validM is ${validM}`);
  });

  test('the outing has its reached and remaining stops', () => {
    const { outing } = device.account.guide.itinerary.store.getState();
    assert.deepEqual(listIds(outing.reachedStops), [TOY_MUSEUM_ID]);
    assert.deepEqual(listIds(outing.remainingStops), ['node/12', 'node/13'].map(placeIdOf));
  });

  test('every upload is in the queue', () => {
    const storedIds = Object.keys(phone.storage)
      .filter((key) => key.includes('explorer/uploads/'))
      .map((key) => key.split('/').pop());
    assert.deepEqual(listIds(getQueueItems(device)).sort(), storedIds);
  });

  test('the waiting walk has its track', async () => {
    assert.equal((await device.account.recorder.readTrack(activityIds.waitingWalk)).length, 66);
  });

  test('the unsent photo opens', async () => {
    const { photos } = device.account;
    const change = photos.store.getState().changes[LOOKOUT_ID];
    const jpeg = phone.files[`v1/accounts/explorer/photos/${change.photoId}.full`];
    assert.equal(await photos.loadPhotoUri(change, 'full'), `data:image/jpeg;base64,${jpeg}`);
  });

  test('the album has the eight confirmed and the two pending discoveries', () => {
    const entries = Object.values(getAlbumEntries());
    assert.deepEqual(
      [entries.length, entries.filter(({ isPending }) => isPending).length],
      [10, 2],
    );
  });

  test('a discovered story opens', async () => {
    const story = await device.account.discoveries.loadStory(getAlbumEntries()[MILL_ID]);
    assert.match(story.history, /ground grain/);
  });

  test('the settings are kept', () => {
    const { units, voice } = device.account.settings.getState();
    assert.deepEqual([units, voice], ['mi', true]);
  });

  test('the profile is cached', () => {
    assert.equal(device.account.profile.getData().totalPoints, 606);
  });

  test('the saved city shows its markers', async () => {
    await device.deliverFixes(createWalk(device, 0, CITY_CENTER));
    const { markers, cachedFractions } = device.services.places.store.getState();
    assert.deepEqual([markers.length, cachedFractions[cityId]], [11, 1]);
  });
});
