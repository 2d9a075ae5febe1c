import { pickNames } from '../../functions/game/placeNames.js';
import { formatError } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { getPlaceName } from '../../i18n/places.js';
import { isPendingUpload } from '../platform/uploadQueue.js';
import { createJpegUri, encodePhoto } from './encodePhoto.js';

// A mismatched deploy refuses a valid photo for this reason, so it is kept and sent at each launch.
const RETRIED_REASON = 'invalid-input';

/** Registers the 'photo' queue handler. Returns `syncQueue`, to be called after each change. */
export function registerPhotoUploads(platform, { album, changeStore, photoFiles }) {
  const { drivers, uploadQueue, uiEvents, callFunction } = platform;

  const findEntry = (placeId) => album.store.getState().entries[placeId];
  const isLatestChange = ({ placeId, requestId }) =>
    changeStore.findChange(placeId)?.requestId === requestId;

  /** If one of the two files is damaged, both are encoded again from the other. */
  async function readJpegs(photoId) {
    const full = await photoFiles.readJpeg(photoId, 'full');
    const thumbnail = await photoFiles.readJpeg(photoId, 'thumbnail');
    if (full && thumbnail) return { full, thumbnail };
    if (full || thumbnail) return encodePhoto(drivers.images, createJpegUri(full ?? thumbnail));
    return photoFiles.readUncheckedJpegs(photoId);
  }

  async function sendChange({ requestId, placeId, photoId, changedAt }) {
    if (!photoId) return callFunction('deletePhoto', { requestId, placeId, changedAt });
    const { full, thumbnail } = await readJpegs(photoId);
    return callFunction('savePhoto', { requestId, placeId, changedAt, photoId, full, thumbnail });
  }

  async function sendItem({ place, payload: change }) {
    try {
      const { photoId } = await sendChange(change);
      album.setPhotoId(change.placeId, photoId);
      if (isLatestChange(change)) changeStore.setChange({ ...change, isSent: true });
    } catch (error) {
      if (error.passing === false && error.reason !== RETRIED_REASON && isLatestChange(change)) {
        changeStore.removeChange(change.placeId);
        uiEvents.showToast(
          t('Photo of {name} wasn’t saved. {explanation}', {
            name: getPlaceName(place),
            explanation: formatError(error),
          }),
          'caution',
        );
      }
      throw error;
    }
  }

  /** The server deletes a photo with its discovery, so the change must be sent again. */
  function resetOrphanedChanges() {
    const orphanedChanges = changeStore
      .listChanges()
      .filter(({ placeId, isSent }) => isSent && !findEntry(placeId));
    for (const change of orphanedChanges) {
      changeStore.setChange({ ...change, requestId: drivers.ids.createUuid(), isSent: false });
    }
  }

  function enqueueChange(change) {
    const place = pickNames(findEntry(change.placeId));
    return uploadQueue.addItem({ id: change.requestId, kind: 'photo', place, payload: change });
  }

  /** Leaves exactly one pending queue item for each unsent change whose place is in the album. */
  async function syncQueue() {
    if (album.store.getState().isLoaded) resetOrphanedChanges();
    const unsentChanges = changeStore
      .listChanges()
      .filter(({ placeId, isSent }) => !isSent && findEntry(placeId));
    const obsoleteItems = uploadQueue.store
      .getState()
      .items.filter((item) => item.kind === 'photo' && isPendingUpload(item))
      .filter((item) => !unsentChanges.some(({ requestId }) => requestId === item.id));

    await Promise.all([
      ...obsoleteItems.map(({ id }) => uploadQueue.removeItem(id)),
      ...unsentChanges.map(enqueueChange),
    ]);
  }

  function isItemReady({ payload: change }) {
    const entry = findEntry(change.placeId);
    return Boolean(entry) && !entry.isPending && isLatestChange(change);
  }

  uploadQueue.registerHandler('photo', { sendItem, isItemReady });
  for (const { id, kind, refusalReason } of uploadQueue.store.getState().items) {
    if (kind === 'photo' && refusalReason === RETRIED_REASON) uploadQueue.retryItem(id);
  }
  return syncQueue;
}
