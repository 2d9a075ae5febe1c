import { toKnownCategory } from '../../functions/game/categories.js';
import { findAlbumEntry } from './album.js';

function addProgress(collection, albumEntries) {
  const slots = collection.members.map((member) => ({
    ...member,
    category: toKnownCategory(member.category),
    entry: findAlbumEntry(albumEntries, member),
  }));
  const filledSlots = slots
    .filter(({ entry }) => entry)
    .sort((a, b) => a.entry.discoveredAt - b.entry.discoveredAt);
  return {
    ...collection,
    slots: [...filledSlots, ...slots.filter(({ entry }) => !entry)],
    foundCount: filledSlots.length,
    isComplete: filledSlots.length === slots.length,
  };
}

function getSortRank({ slots, foundCount, isComplete }) {
  if (foundCount === 0) return 2;
  return isComplete ? 1 : 1 - foundCount / slots.length;
}

/**
 * Adds `foundCount`, `isComplete` and `slots` to each of `collections`. A slot is a member with its
 * album `entry`, if any. Those nearest to completion come first, then complete and unstarted ones.
 */
export const addCollectionProgress = (collections, albumEntries) =>
  collections
    .map((collection) => addProgress(collection, albumEntries))
    .sort((a, b) => getSortRank(a) - getSortRank(b));
