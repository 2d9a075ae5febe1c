import assert from 'node:assert/strict';
import { test } from 'node:test';

import { packEntry } from '../../../functions/game/album.js';
import { MAX_CACHED_FULL_COUNT } from '../../../services/photos/recentPhotos.js';
import { launchDevice } from '../../support/device/scenarios.js';
import { createJpeg, fakeImages } from '../../support/photos.js';

const PHOTOS = Array.from({ length: MAX_CACHED_FULL_COUNT + 1 }, (_, index) => ({
  placeId: `place-${index}`,
  photoId: `photo-${index}`,
}));

const listCachedIds = ({ files }, variant) =>
  [...files.contents.keys()]
    .filter((path) => path.endsWith(`.${variant}`))
    .map((path) => path.split(/[/.]/).at(-2));

async function launchDeviceWithServerPhotos() {
  const device = await launchDevice({ createExtraDrivers: () => ({ images: fakeImages }) });
  const setDocument = (subPath, data) =>
    device.database.setDocument(device.account.getProfilePath(subPath), data);
  const page = { entries: {}, photos: {} };
  for (const { placeId, photoId } of PHOTOS) {
    page.entries[placeId] = packEntry({ name: placeId });
    page.photos[placeId] = photoId;
    for (const collection of ['photos', 'thumbnails'])
      await setDocument(`${collection}/${placeId}`, { photoId, chunks: [createJpeg()] });
  }
  await setDocument('album/0', page);
  await device.waitUntilIdle();
  return device;
}

async function loadPhotos(device, photos, variant) {
  for (const photo of photos) await device.account.photos.loadPhotoUri(photo, variant);
  await device.waitUntilIdle();
}

test('the least recently viewed full-size photo is evicted above the limit', async () => {
  const device = await launchDeviceWithServerPhotos();
  const [firstPhoto, secondPhoto, ...otherPhotos] = PHOTOS;

  await loadPhotos(device, [firstPhoto, secondPhoto, firstPhoto, ...otherPhotos], 'full');

  const expectedIds = [firstPhoto, ...otherPhotos].map(({ photoId }) => photoId);
  assert.deepEqual(listCachedIds(device, 'full'), expectedIds);
});

test('the thumbnail of an evicted photo stays cached', async () => {
  const device = await launchDeviceWithServerPhotos();
  await loadPhotos(device, PHOTOS, 'thumbnail');

  await loadPhotos(device, PHOTOS, 'full');

  assert.equal(listCachedIds(device, 'thumbnail').length, PHOTOS.length);
});

test('an unsent photo is never evicted', async () => {
  const device = await launchDeviceWithServerPhotos();
  await device.setOnline(false);

  for (const { placeId } of PHOTOS) await device.account.photos.addPhoto(placeId, 'gallery');

  assert.equal(listCachedIds(device, 'full').length, PHOTOS.length);
});
