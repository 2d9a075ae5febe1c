import { createPersistedStore } from '../platform/persistedStore.js';

// A full-size file holds at most 1.34 MB of base64, so these take at most 54 MB.
export const MAX_CACHED_FULL_COUNT = 40;

/** The ids of the most recently added or viewed photos, whose full-size files stay on the device. */
export async function createRecentPhotos(platform) {
  const store = await createPersistedStore(platform, 'recent-photos', { photoIds: [] });
  const listIds = () => store.getState().photoIds;

  function markUsed(photoId) {
    const otherIds = listIds().filter((id) => id !== photoId);
    store.setState({ photoIds: [photoId, ...otherIds].slice(0, MAX_CACHED_FULL_COUNT) });
  }

  return { listIds, markUsed };
}
