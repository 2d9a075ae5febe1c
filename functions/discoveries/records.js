import { FieldValue } from 'firebase-admin/firestore';

import { albumPageOf, packEntry } from '../game/album.js';
import { holds } from '../game/geo.js';
import { pickNames } from '../game/placeNames.js';
import { discoveryPoints, factorAt } from '../game/points.js';
import { reachBounds, reaches } from '../game/reach.js';
import { markerOf } from '../game/tiles.js';
import { ownedRef } from '../platform/paths.js';

export const discoveryRef = (call, placeId) => ownedRef(call, 'discoveries', placeId);

export const albumRef = (call, placeId) => ownedRef(call, 'album', albumPageOf(placeId));

/** A discovery's photo and its thumbnail. */
export const photoRefs = (call, placeId) =>
  ['photos', 'thumbnails'].map((collection) => ownedRef(call, collection, placeId));

/** When judged fixes first arrive at a stored place, as { place, fix }, or else { reason }. */
export function arrivalAt(stored, fixes) {
  if (!stored || stored.mergedInto) return { reason: 'unknown-place' };
  const place = markerOf(stored);
  const bounds = reachBounds(place);
  const near = fixes.filter((fix) => holds(bounds, fix) && reaches(fix, place));
  const fix = near.find(({ present }) => present);
  if (!fix) {
    const blamed = near.find(({ verdict }) => verdict !== 'counted' && verdict !== 'still');
    if (blamed) return { reason: blamed.verdict };
    return { reason: near.some(({ isGated }) => isGated) ? 'too-little-distance' : 'not-at-place' };
  }
  return stored.retiredAt && stored.retiredAt < fix.t
    ? { reason: 'unknown-place' }
    : { place, fix };
}

export function newDiscovery({ uid }, activityId, { place, fix }, area) {
  const factor = factorAt(area, fix, fix.t);
  return {
    id: place.id,
    profileId: uid,
    placeId: place.id,
    activityId,
    ...pickNames(place),
    category: place.category,
    lat: place.lat,
    lon: place.lon,
    discoveredAt: fix.t,
    factor,
    points: discoveryPoints(factor),
    photoUrl: null,
    // The local date on which it counts; set when its activity is scored.
    date: null,
  };
}

/** Skips the album write when the stored `previous` discovery has the same album entry. */
export function saveDiscovery(call, tx, discovery, previous) {
  const { placeId } = discovery;
  const entry = packEntry(discovery);
  tx.set(discoveryRef(call, placeId), discovery);
  if (previous && packEntry(previous) === entry) return;
  tx.set(albumRef(call, placeId), { entries: { [placeId]: entry } }, { merge: true });
}

export function removeDiscovery(call, tx, { placeId, photoUrl }) {
  const gone = { [placeId]: FieldValue.delete() };
  tx.delete(discoveryRef(call, placeId));
  tx.set(albumRef(call, placeId), { entries: gone, photos: gone }, { merge: true });
  if (photoUrl) photoRefs(call, placeId).forEach((ref) => tx.delete(ref));
}
