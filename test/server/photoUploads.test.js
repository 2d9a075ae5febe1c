import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';

import { moveBy } from '../../functions/game/geo.js';
import { readPhotoBase64 } from '../../functions/game/photo.js';
import { Refusal } from '../../functions/game/refusals/index.js';
import { HOUR_MS, MINUTE_MS } from '../../functions/game/rules.js';
import { createWalk } from '../support/device.js';
import {
  finishRecording,
  getQueueItems,
  launchDevice,
  recordActivity,
  startRecording,
} from '../support/device/scenarios.js';
import { createEntries, createJpeg, seedAlbum } from '../support/photos.js';
import { assertRefused, openServer, placeAt, TOWN_SQUARE } from '../support/server.js';

const PICKED_URI = 'file:///cache/picked.jpg';
const MUSEUM = placeAt(moveBy(TOWN_SQUARE, 150, 90));
const [FIRST_JPEG, SECOND_JPEG] = [300, 400].map((width) =>
  createJpeg({ width }).toString('base64'),
);

describe('photos on a device', () => {
  let emulator, explorer, device, images, pickedJpeg;

  const camera = { requestPermission: async () => 'blocked' };
  const createImagesDriver = () => ({
    pickImage: async () => PICKED_URI,
    recoverImage: async () => null,
    decodeImage: async () => ({
      width: 400,
      height: 300,
      encodeJpeg: async () => pickedJpeg,
      releaseBitmap() {},
    }),
  });
  const launchExplorerDevice = () =>
    launchDevice({ emulator, uid: explorer.uid, createExtraDrivers: () => ({ camera, images }) });

  const discoverMuseum = () => recordActivity(device, createWalk(device, 300));
  const listServerJpegs = async () => (await explorer.list('photos')).map(readPhotoBase64);
  const listPhotoFiles = ({ files }) =>
    [...files.contents.keys()].filter((path) => path.includes('/photos/'));
  const getEntry = ({ account }) => account.album.store.getState().entries[MUSEUM.id];

  async function addPhoto(jpeg) {
    pickedJpeg = jpeg;
    await device.account.photos.addPhoto(MUSEUM.id, 'gallery');
    await device.waitUntilIdle();
  }

  async function deletePhoto({ account, waitUntilIdle } = device) {
    await account.photos.deletePhoto(MUSEUM.id);
    await waitUntilIdle();
  }

  beforeEach(async () => {
    images = createImagesDriver();
    emulator = openServer();
    await emulator.addCity([MUSEUM]);
    explorer = await emulator.addExplorer();
    device = await launchExplorerDevice();
    await device.deliverFixes(createWalk(device, 0));
  });

  test('a photo of a pending discovery uploads after that discovery', async () => {
    await device.setOnline(false);
    await discoverMuseum();
    await addPhoto(FIRST_JPEG);
    await device.setOnline(true);
    assert.deepEqual(await listServerJpegs(), [FIRST_JPEG]);
  });

  test('a queued photo uploads after the cache is cleared and the documents directory moves', async () => {
    await discoverMuseum();
    await device.setOnline(false);
    await addPhoto(FIRST_JPEG);
    // The picker's file is gone, and the files driver resolves only relative paths.
    pickedJpeg = null;
    assert.doesNotMatch([...device.storage.items.values()].join(), /file:/);

    await device.launchApp();
    await device.setOnline(true);
    assert.deepEqual(await listServerJpegs(), [FIRST_JPEG]);
  });

  test('cancelling the picker saves nothing', async () => {
    images.pickImage = async () => null;
    await addPhoto(FIRST_JPEG);
    assert.deepEqual(listPhotoFiles(device), []);
  });

  test('the camera is refused without its permission', async () => {
    await assertRefused(device.account.photos.addPhoto(MUSEUM.id, 'camera'), 'camera-denied');
  });

  test('a photo picked after the process was killed uploads at the next launch', async () => {
    await discoverMuseum();
    images.pickImage = () => new Promise(device.killApp);
    await device.raceWithExit(addPhoto(FIRST_JPEG));

    images.recoverImage = async () => PICKED_URI;
    await device.launchApp();
    assert.deepEqual(await listServerJpegs(), [FIRST_JPEG]);
  });

  const OFFLINE_SEQUENCES = {
    'add, replace': [FIRST_JPEG, SECOND_JPEG],
    'add, delete': [FIRST_JPEG, null],
    'add, delete, add': [FIRST_JPEG, null, SECOND_JPEG],
  };

  for (const [name, jpegs] of Object.entries(OFFLINE_SEQUENCES)) {
    test(`the last offline change wins: ${name}`, async () => {
      await discoverMuseum();
      await device.setOnline(false);
      for (const jpeg of jpegs) await (jpeg ? addPhoto(jpeg) : deletePhoto());
      await device.setOnline(true);
      assert.deepEqual(await listServerJpegs(), jpegs.slice(-1).filter(Boolean));
      assert.deepEqual(getQueueItems(device), []);
    });
  }

  test('a deletion wins over an upload whose response was lost', async () => {
    await discoverMuseum();
    device.server.getFault = ({ name }) => (name === 'savePhoto' ? 'drop-response' : null);
    await addPhoto(FIRST_JPEG);
    await deletePhoto();
    await device.advanceTime(MINUTE_MS);
    assert.deepEqual(await listServerJpegs(), []);
  });

  test('an offline deletion removes the files at once', async () => {
    await discoverMuseum();
    await addPhoto(FIRST_JPEG);
    await device.setOnline(false);
    await deletePhoto();
    assert.deepEqual(listPhotoFiles(device), []);
  });

  test('a full disk refuses the replacement and keeps the previous files', async () => {
    await discoverMuseum();
    await addPhoto(FIRST_JPEG);
    const expectedPaths = listPhotoFiles(device);
    device.files.shouldFailWrite = (path) => path.endsWith('.thumbnail');
    await assertRefused(addPhoto(SECOND_JPEG), 'storage-full');
    assert.deepEqual(listPhotoFiles(device), expectedPaths);
  });

  test('a photo that the server refuses stays in the queue with its reason', async () => {
    await discoverMuseum();
    await addPhoto(btoa('Shopping list'));
    assert.deepEqual(
      getQueueItems(device).map((item) => item.refusalReason),
      ['invalid-image'],
    );
  });

  test('a photo that a mismatched server could not read uploads at the next launch', async () => {
    await discoverMuseum();
    device.server.handlers = { savePhoto: () => Promise.reject(new Refusal('invalid-input')) };
    await addPhoto(FIRST_JPEG);

    device.server.handlers = {};
    await device.launchApp();

    assert.ok(getEntry(device).photoId);
    assert.deepEqual(getQueueItems(device), []);
  });

  test('the photo of a refused discovery uploads when the place is discovered again', async () => {
    const refuseCall = () => Promise.reject(new Refusal('too-old'));
    device.server.handlers = { confirmDiscovery: refuseCall, submitActivity: refuseCall };
    await device.setOnline(false);
    await discoverMuseum();
    await addPhoto(FIRST_JPEG);
    await device.setOnline(true);
    assert.equal(getEntry(device), undefined);

    device.server.handlers = {};
    await device.launchApp();
    await device.advanceTime(HOUR_MS);
    await discoverMuseum();
    assert.deepEqual(await listServerJpegs(), [FIRST_JPEG]);
  });

  test('the photo of a discovery that was taken back uploads when it is discovered again', async () => {
    const distantTrack = createWalk(device, 300, moveBy(TOWN_SQUARE, 2000, 0));
    const activityId = await startRecording(device, createWalk(device, 300));
    await addPhoto(FIRST_JPEG);
    await explorer.submit(distantTrack, { requestId: activityId });
    await finishRecording(device);
    assert.deepEqual(await listServerJpegs(), []);

    await device.launchApp();
    await device.advanceTime(HOUR_MS);
    await discoverMuseum();
    assert.deepEqual(await listServerJpegs(), [FIRST_JPEG]);
  });

  test('a thumbnail downloaded on a second device loads after an offline restart', async () => {
    await discoverMuseum();
    await addPhoto(FIRST_JPEG);
    const secondDevice = await launchExplorerDevice();
    const loadThumbnail = () =>
      secondDevice.account.photos.loadPhotoUri(getEntry(secondDevice), 'thumbnail');
    await loadThumbnail();

    await secondDevice.setOnline(false);
    await secondDevice.launchApp();
    assert.equal(await loadThumbnail(), `data:image/jpeg;base64,${FIRST_JPEG}`);
  });

  test('the files of a photo deleted on a second device are removed at the next launch', async () => {
    await discoverMuseum();
    await addPhoto(FIRST_JPEG);
    await deletePhoto(await launchExplorerDevice());
    device.database.sendSnapshots();
    await device.waitUntilIdle();

    await device.launchApp();
    assert.deepEqual(listPhotoFiles(device), []);
  });

  for (const entryCount of [100, 1000]) {
    test(`an album of ${entryCount} discoveries loads from 8 documents`, async () => {
      await seedAlbum(explorer, createEntries(entryCount));
      await device.launchApp();
      const { store, pageSource } = device.account.album;
      assert.equal(Object.keys(store.getState().entries).length, entryCount);
      assert.equal(pageSource.getData().length, 8);
    });
  }
});
