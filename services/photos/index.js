import pLimit from 'p-limit';

import { PHOTO_VARIANTS, readPhotoBase64 } from '../../functions/game/photo.js';
import { Refusal } from '../../functions/game/refusals/index.js';
import { logErrorAs } from '../diagnostics/log.js';
import { createChangeStore, resolvePhotoId } from './changeStore.js';
import { createJpegUri } from './encodePhoto.js';
import { createPhotoFiles } from './photoFiles.js';
import { createPhotoPicker } from './picker.js';
import { createRecentPhotos } from './recentPhotos.js';
import { registerPhotoUploads } from './uploads.js';

/** Adds, replaces, deletes and loads photos. Every change applies at once and uploads later. */
export async function createPhotoService(platform, { album }) {
  const { drivers, uiEvents, getProfilePath } = platform;
  const changeStore = await createChangeStore(platform);
  const recentPhotos = await createRecentPhotos(platform);
  const photoFiles = createPhotoFiles(platform.files);
  const syncQueue = registerPhotoUploads(platform, { album, changeStore, photoFiles });
  // Prevents a cleanup from deleting files whose change is not yet recorded.
  const runExclusive = pLimit(1);

  function getUsedPhotoIds() {
    const displayedIds = Object.values(album.store.getState().entries).map((entry) =>
      resolvePhotoId(entry, changeStore.findChange(entry.placeId)),
    );
    return new Set([...displayedIds, ...changeStore.listChanges().map(({ photoId }) => photoId)]);
  }

  /** An unsent photo is always retained, because its file is the only copy. */
  function getRetainedIds() {
    const usedIds = getUsedPhotoIds();
    const unsentIds = changeStore
      .listChanges()
      .filter(({ isSent }) => !isSent)
      .map(({ photoId }) => photoId);
    const recentIds = recentPhotos.listIds().filter((photoId) => usedIds.has(photoId));
    return { thumbnail: usedIds, full: new Set([...unsentIds, ...recentIds]) };
  }

  const deleteUnusedFiles = () =>
    photoFiles.deleteUnusedJpegs(getRetainedIds).catch(logErrorAs('photo-cleanup-failed'));

  async function recordChange(placeId, photoId) {
    const requestId = drivers.ids.createUuid();
    const previousChangedAt = changeStore.findChange(placeId)?.changedAt ?? 0;
    // The server ignores an earlier `changedAt`, and the device clock can be set back.
    const changedAt = Math.max(Math.round(drivers.clock.getTimeMs()), previousChangedAt + 1);
    changeStore.setChange({ placeId, requestId, photoId, changedAt, isSent: false });
    await syncQueue();
    await deleteUnusedFiles();
  }

  async function savePhoto(placeId, jpegs) {
    const photoId = drivers.ids.createUuid();
    try {
      await photoFiles.writeJpeg(photoId, 'full', jpegs.full);
      await photoFiles.writeJpeg(photoId, 'thumbnail', jpegs.thumbnail);
    } catch (cause) {
      await deleteUnusedFiles();
      throw new Refusal('storage-full', { cause });
    }
    recentPhotos.markUsed(photoId);
    await recordChange(placeId, photoId);
  }

  const deletePhoto = (placeId) => runExclusive(recordChange, placeId, null);

  async function downloadJpeg(placeId, variant) {
    const path = getProfilePath(`${PHOTO_VARIANTS[variant].collection}/${placeId}`);
    const photoDocument = await drivers.database.getDocument(path);
    if (!photoDocument) throw new Refusal('photo-not-found');

    const { photoId } = photoDocument;
    const base64 = readPhotoBase64(photoDocument);
    // The photo may have been deleted during the download.
    if (getUsedPhotoIds().has(photoId)) {
      await photoFiles.writeJpeg(photoId, variant, base64).catch(uiEvents.reportStorageFull);
    }
    if (variant === 'full') runExclusive(deleteUnusedFiles);
    return base64;
  }

  /** Resolves to a data URI, from a file if possible. `variant` is 'full' or 'thumbnail'. */
  async function loadPhotoUri({ placeId, photoId }, variant) {
    if (variant === 'full') recentPhotos.markUsed(photoId);
    const cachedBase64 = await photoFiles.readJpeg(photoId, variant);
    return createJpegUri(cachedBase64 ?? (await downloadJpeg(placeId, variant)));
  }

  // Runs only at launch, because a snapshot that predates an upload also looks like a newer change.
  function removeChangesSupersededRemotely() {
    const { entries } = album.store.getState();
    for (const { placeId, photoId, isSent } of changeStore.listChanges()) {
      const isSuperseded = isSent && placeId in entries && entries[placeId].photoId !== photoId;
      if (isSuperseded) changeStore.removeChange(placeId);
    }
  }

  removeChangesSupersededRemotely();
  await syncQueue().catch(logErrorAs('photo-enqueue-failed'));
  runExclusive(deleteUnusedFiles);
  platform.addCleanup(
    album.store.subscribe(() => syncQueue().catch(logErrorAs('photo-enqueue-failed'))),
  );
  const { addPhoto } = await createPhotoPicker(platform, (placeId, jpegs) =>
    runExclusive(savePhoto, placeId, jpegs),
  );

  return { store: changeStore.store, addPhoto, deletePhoto, loadPhotoUri };
}
