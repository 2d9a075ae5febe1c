import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { readAlbum } from '../../functions/game/album.js';
import { idsOf } from '../../functions/game/reach.js';

/** Returns the entry of `place` or of a place merged into it, or undefined if it is undiscovered. */
export const findAlbumEntry = (entries, place) =>
  idsOf(place)
    .map((id) => entries[id])
    .find(Boolean);

/**
 * `entries` maps each discovered place id to its album entry. Entries that await the server have
 * `isPending`. `isLoaded` is false until the server's pages have been received once.
 */
export function createAlbum({ addCleanup }, { albumPages, pendingDiscoveries }) {
  const pageSource = albumPages.source;
  const store = createStore(() => ({ entries: {}, isLoaded: false }));
  let confirmedEntries = {};
  let pendingEntries = [];

  function publishEntries() {
    const pendingEntriesById = Object.fromEntries(
      pendingEntries.map((entry) => [entry.placeId, { ...entry, photoId: null, isPending: true }]),
    );
    store.setState({
      entries: { ...pendingEntriesById, ...confirmedEntries },
      isLoaded: Boolean(pageSource.getData()),
    });
  }

  function applyPages() {
    confirmedEntries = readAlbum(albumPages.listPages());
    publishEntries();
  }

  function applyPendingDiscoveries({ records }) {
    const entries = records.filter(({ status }) => status === 'pending').map(({ entry }) => entry);
    if (shallow(entries, pendingEntries)) return;
    pendingEntries = entries;
    publishEntries();
  }

  const isDiscovered = (place) => Boolean(findAlbumEntry(store.getState().entries, place));

  applyPages();
  applyPendingDiscoveries(pendingDiscoveries.store.getState());
  addCleanup(pageSource.subscribe(applyPages));
  addCleanup(pendingDiscoveries.store.subscribe(applyPendingDiscoveries));

  return { store, pageSource, isDiscovered, setPhotoId: albumPages.setPhotoId };
}
