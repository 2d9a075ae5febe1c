import { createPersistedStore } from '../platform/persistedStore.js';

/** The photo to display for an album `entry`: an unsent `change` overrides the server's. */
export const resolvePhotoId = (entry, change) =>
  change && !change.isSent ? change.photoId : (entry.photoId ?? null);

/**
 * `changes` maps a place id to the last photo change made on this device:
 * `{ placeId, requestId, photoId, changedAt, isSent }`. A null `photoId` is a deletion. A sent change
 * is kept, so that its photo is uploaded again if the discovery is taken back and then repeated.
 */
export async function createChangeStore(platform) {
  const store = await createPersistedStore(platform, 'photo-changes', { changes: {} });
  const getChanges = () => store.getState().changes;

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
