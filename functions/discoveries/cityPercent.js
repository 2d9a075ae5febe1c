import { readAlbum } from '../game/album.js';
import { BADGES } from '../game/badges.js';
import { computeCityProgress } from '../game/cityProgress.js';
import { profileRef } from '../platform/paths.js';

/** The highest whole percentage of any of `cities` that the settled `albumEntries` cover. */
export const computeCityPercent = (cities, albumEntries) =>
  Math.max(
    0,
    ...cities.map((city) => Math.floor(100 * computeCityProgress(city, albumEntries).fraction)),
  );

/** Omits the `unsettledClaims`, each `{ placeId }`, from the entries of the album `snapshots`. */
export function readSettledEntries(snapshots, unsettledClaims) {
  const entries = readAlbum(snapshots.map((snapshot) => snapshot.data()));
  for (const { placeId } of unsettledClaims) delete entries[placeId];
  return entries;
}

/** Raises `stats.cityPercent`. The album is read only when a badge on that statistic may be due. */
export async function updateCityPercent(call, tx, profile, cities, { won, lost }) {
  const badge = BADGES.find(({ id, stat }) => stat === 'cityPercent' && !profile.badges[id]);
  const hasChanged = ({ version }) =>
    won.length > 0 || !profile.checkedCityVersions?.includes(version);
  const mayBeDue = (city) =>
    100 * profile.stats.discoveries >= badge.target * computeCityProgress(city, {}).totalCount;
  if (!badge || !cities.some((city) => hasChanged(city) && mayBeDue(city))) return;

  // The album pages do not show this transaction's writes.
  const snapshots = await tx.query(profileRef(call.db, call.uid).collection('album'));
  const entries = readSettledEntries(snapshots, [...profile.held, ...lost]);
  for (const { discovery } of won) entries[discovery.placeId] = discovery;
  profile.stats.cityPercent = Math.max(
    profile.stats.cityPercent ?? 0,
    computeCityPercent(cities, entries),
  );
}
