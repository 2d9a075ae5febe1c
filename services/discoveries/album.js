import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { packEntry, readAlbum } from '../../functions/game/album.js';
import { idsOf } from '../../functions/game/reach.js';
import { isPendingUpload } from '../platform/uploadQueue.js';

/** Returns the entry of `place` or of a place merged into it, or undefined if it is undiscovered. */
export const findAlbumEntry = (entries, place) =>
  idsOf(place)
    .map((id) => entries[id])
    .find(Boolean);

/**
 * `entries` maps each discovered place id to its album entry. Entries still in the upload queue have
 * `isPending`. `isLoaded` is false until the server's pages have been received once.
 */
export function createAlbum({ queryCache, getProfilePath, uploadQueue, addCleanup }) {
  const pageSource = queryCache.createQuerySource(getProfilePath('album'));
  const store = createStore(() => ({ entries: {}, isLoaded: false }));
  let confirmedEntries = {};
  let queuedEntries = [];

  function publishEntries() {
    const pendingEntries = Object.fromEntries(
      queuedEntries.map((entry) => [entry.placeId, { ...entry, photoId: null, isPending: true }]),
    );
    store.setState({
      entries: { ...pendingEntries, ...confirmedEntries },
      isLoaded: Boolean(pageSource.getData()),
    });
  }

  function applyPages(pages = []) {
    confirmedEntries = readAlbum(pages);
    publishEntries();
  }

  function applyQueue({ items }) {
    const entries = items
      .filter((item) => item.kind === 'discovery' && isPendingUpload(item))
      .map((item) => item.payload.entry);
    if (shallow(entries, queuedEntries)) return;
    queuedEntries = entries;
    publishEntries();
  }

  /** Adds discoveries from a callable's response, which can arrive before the listener's snapshot. */
  function addConfirmedDiscoveries(discoveries) {
    const newDiscoveries = discoveries.filter(({ placeId }) => !confirmedEntries[placeId]);
    if (newDiscoveries.length === 0) return;
    const entries = Object.fromEntries(
      newDiscoveries.map((discovery) => [discovery.placeId, packEntry(discovery)]),
    );
    pageSource.setData([...(pageSource.getData() ?? []), { entries }]);
  }

  const isDiscovered = (place) => Boolean(findAlbumEntry(store.getState().entries, place));

  applyPages(pageSource.getData());
  applyQueue(uploadQueue.store.getState());
  addCleanup(pageSource.subscribe(applyPages));
  addCleanup(uploadQueue.store.subscribe(applyQueue));
  addCleanup(pageSource.startSync());

  return { store, pageSource, isDiscovered, addConfirmedDiscoveries };
}
