import { createPersistedStore } from '../platform/persistedStore.js';
import { isPendingUpload } from '../platform/uploadQueue.js';

/** The photo to display for an album `entry`: an unsent `change` overrides the server's. */
export const resolvePhotoId = (entry, change) =>
  change && !change.isSent ? change.photoId : (entry.photoId ?? null);

/**
 * `changes` maps a place id to the last photo change made on this device. A sent change is kept, so
 * that its photo is uploaded again if the discovery is taken back and then repeated.
 */
export async function createChangeStore(platform) {
  const store = await createPersistedStore(platform, 'photo-changes', { changes: {} });
  const getChanges = () => store.getState().changes;

  // Restores a damaged store: a photo whose change is missing would be deleted before it is sent.
  const lostChanges = platform.uploadQueue.store
    .getState()
    .items.filter((item) => item.kind === 'photo' && isPendingUpload(item))
    .filter(({ payload }) => !getChanges()[payload.placeId])
    .map(({ payload }) => [payload.placeId, payload]);
  if (lostChanges.length > 0)
    store.setState({ changes: { ...getChanges(), ...Object.fromEntries(lostChanges) } });

  return {
    store,
    findChange: (placeId) => getChanges()[placeId],
    listChanges: () => Object.values(getChanges()),

    setChange(change) {
      store.setState({ changes: { ...getChanges(), [change.placeId]: change } });
    },

    removeChange(placeId) {
      const { [placeId]: removedChange, ...changes } = getChanges();
      store.setState({ changes });
    },
  };
}
