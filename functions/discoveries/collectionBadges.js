import { loadCollections } from '../cities/area.js';
import { COLLECTION_SIZE } from '../cities/collections.js';
import { idsOf } from '../game/reach.js';
import { ownedRef } from '../platform/paths.js';
import { albumRef } from './records.js';

/** Returns `isSettled(placeId)`, which reads each album page at most once and only when needed. */
function createSettledTest(call, tx, profile, { won, lost }) {
  // The album pages do not show this transaction's writes, and they list held discoveries too.
  const knownResults = new Map([
    ...[...profile.held, ...lost].map(({ placeId }) => [placeId, false]),
    ...won.map(({ discovery }) => [discovery.placeId, true]),
  ]);
  const pageReads = new Map();

  return async function isSettled(placeId) {
    if (knownResults.has(placeId)) return knownResults.get(placeId);
    const ref = albumRef(call, placeId);
    if (!pageReads.has(ref.id)) pageReads.set(ref.id, tx.read(ref));
    const [page] = await pageReads.get(ref.id);
    return Boolean(page?.entries?.[placeId]);
  };
}

async function isComplete({ members }, isSettled) {
  for (const member of members) {
    const results = await Promise.all(idsOf(member).map(isSettled));
    if (!results.includes(true)) return false;
  }
  return true;
}

/**
 * Awards a badge for each collection of `cities` that is now complete, and returns those badges. It
 * checks the collections of the `judged` discoveries, or all of them when the cities have changed.
 */
export async function awardCollectionBadges(call, tx, profile, cities, judged) {
  if (cities.length === 0 || profile.stats.discoveries < COLLECTION_SIZE.min) return [];
  const version = cities
    .map((city) => city.version)
    .sort()
    .join();
  const wonIds = new Set(judged.won.map(({ discovery }) => discovery.placeId));
  const isAffected = ({ members }) => members.flatMap(idsOf).some((id) => wonIds.has(id));
  const candidates = (await loadCollections(call.db, cities))
    .filter(({ id }) => !profile.collectionBadges?.[id])
    .filter((collection) => version !== profile.checkedCityVersions || isAffected(collection));
  profile.checkedCityVersions = version;

  const isSettled = createSettledTest(call, tx, profile, judged);
  const results = await Promise.all(
    candidates.map((candidate) => isComplete(candidate, isSettled)),
  );
  const newBadges = [];
  for (const { id, theme, cityName } of candidates.filter((_, index) => results[index])) {
    const badge = { theme, cityName, earnedAt: call.now };
    const badgeId = `collection-${id}`;
    profile.collectionBadges = { ...profile.collectionBadges, [id]: badge };
    tx.create(ownedRef(call, 'earnedBadges', badgeId), { profileId: call.uid, badgeId, ...badge });
    newBadges.push({ id, ...badge });
  }
  return newBadges;
}
