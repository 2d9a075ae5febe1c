import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { beforeEach, describe, test } from 'node:test';

import { deleteApp, initializeApp } from 'firebase/app';

import { readAlbum } from '../../functions/game/album.js';
import { readPhotoBase64 } from '../../functions/game/photo.js';
import { DAY_MS } from '../../functions/game/rules.js';
import {
  createJpeg,
  createSavePhotoInput,
  EXIF_SEGMENT,
  insertSegment,
} from '../support/photos.js';
import { assertRefused, MORNING, openServer, placeAt, TOWN_SQUARE } from '../support/server.js';
import { trackOf } from '../support/tracks.js';

const MUSEUM = placeAt(TOWN_SQUARE);
const TRACK = trackOf({ ...TOWN_SQUARE, t: MORNING }, [{ metres: 150, kmh: 5 }]);

/**
 * Decodes the document `ref` with Firestore's React Native build. The document is passed as a bundle
 * in the wire format, because that build's transport needs XMLHttpRequest.
 */
async function readWithReactNativeBuild(t, ref) {
  const manifestPath = '@firebase/firestore/package.json';
  const buildPath = createRequire(import.meta.url)(manifestPath).exports['.']['react-native'];
  const sdk = await import(new URL(buildPath, import.meta.resolve(manifestPath)));
  const app = initializeApp({ projectId: ref.firestore.projectId }, randomUUID());
  t.after(() => deleteApp(app));

  const firestore = sdk.getFirestore(app);
  const bundle = ref.firestore.bundle().add(await ref.get());
  await sdk.loadBundle(firestore, bundle.build().toString());
  return (await sdk.getDocFromCache(sdk.doc(firestore, ref.path))).data();
}

describe('photo callables', () => {
  let server, explorer, activityId;

  const savePhoto = (fields) =>
    explorer.call(
      'savePhoto',
      createSavePhotoInput({ placeId: MUSEUM.id, changedAt: server.time, ...fields }),
    );
  const deletePhoto = () =>
    explorer.call('deletePhoto', {
      requestId: randomUUID(),
      placeId: MUSEUM.id,
      changedAt: server.time,
    });
  const readAlbumPhotoId = async () => readAlbum(await explorer.list('album'))[MUSEUM.id].photoId;
  const listPhotoDocuments = async () => [
    ...(await explorer.list('photos')),
    ...(await explorer.list('thumbnails')),
  ];

  async function getPhotoRef() {
    const [{ photoUrl }] = await explorer.list('discoveries');
    return server.db.doc(photoUrl);
  }

  beforeEach(async () => {
    server = openServer();
    await server.addCity([MUSEUM]);
    explorer = await server.addExplorer();
    activityId = randomUUID();
    await explorer.confirm(activityId, MUSEUM, TRACK);
  });

  test("Firestore's React Native build reads a photo of 1,000,000 bytes", async (t) => {
    const full = createJpeg({ width: 1600, height: 1200, byteCount: 1_000_000 });
    await savePhoto({ full });
    const photoDocument = await readWithReactNativeBuild(t, await getPhotoRef());
    assert.ok(readPhotoBase64(photoDocument) === full.toString('base64'));
  });

  test('the album refers to a saved photo', async () => {
    const { photoId } = await savePhoto();
    assert.equal(await readAlbumPhotoId(), photoId);
  });

  test('location metadata is not stored', async () => {
    const jpeg = insertSegment(createJpeg(), EXIF_SEGMENT);
    await savePhoto({ full: jpeg, thumbnail: jpeg });
    const expected = createJpeg().toString('base64');
    assert.deepEqual((await listPhotoDocuments()).map(readPhotoBase64), [expected, expected]);
  });

  test('scoring the activity keeps photoUrl', async () => {
    await savePhoto();
    await explorer.submit(TRACK, { requestId: activityId });
    assert.equal((await getPhotoRef()).id, MUSEUM.id);
  });

  test('deleting leaves no photo documents', async () => {
    await savePhoto();
    await deletePhoto();
    assert.deepEqual(await listPhotoDocuments(), []);
  });

  test('deleting restores the discovery to its state before the photo', async () => {
    const expected = await explorer.list('discoveries');
    await savePhoto();
    await deletePhoto();
    assert.deepEqual(await explorer.list('discoveries'), expected);
  });

  test('a save that arrives after a later deletion is ignored', async () => {
    await deletePhoto();
    await savePhoto({ changedAt: server.time - 1000 });
    assert.deepEqual(await listPhotoDocuments(), []);
  });

  test('a change from a clock that is ahead does not block the next change', async () => {
    await savePhoto({ changedAt: server.time + DAY_MS });
    await deletePhoto();
    assert.equal(await readAlbumPhotoId(), null);
  });

  test('a refused replacement keeps the previous photo', async () => {
    const { photoId } = await savePhoto();
    await assertRefused(savePhoto({ full: Buffer.from('Shopping list') }), 'invalid-image');
    assert.equal(await readAlbumPhotoId(), photoId);
  });

  test('a photo of 1,000,001 bytes is refused', async () => {
    await assertRefused(
      savePhoto({ full: createJpeg({ byteCount: 1_000_001 }) }),
      'photo-too-large',
    );
  });

  test('an explorer who has not discovered the place is refused', async () => {
    explorer = await server.addExplorer();
    await assertRefused(savePhoto(), 'discovery-not-found');
  });
});
