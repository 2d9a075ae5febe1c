import { holds } from '../game/geo.js';
import { pickNames } from '../game/placeNames.js';
import { idsOf } from '../game/reach.js';
import { MAX_DISCOVERIES } from '../game/rules.js';
import { ownedRef, placeRef, readAll } from '../platform/paths.js';
import { post } from '../profiles/ledger.js';
import { incrementTrackRevision } from '../tracks/trackRevision.js';
import { findConfirmedArrival, listSurplusArrivals } from './claims.js';
import {
  arrivalAt,
  discoveryRef,
  newDiscovery,
  removeDiscovery,
  saveDiscovery,
} from './records.js';

// Bounds a transaction's reads and the activity document's size. Claimed places are checked beyond it.
export const MAX_ARRIVALS = 3000;

/** The first arrival at each place on the map, by the place's id. */
function arrivalsAlong(fixes, indexes) {
  const arrivals = new Map();
  for (const fix of fixes.filter(({ present }) => present)) {
    for (const index of indexes.filter(({ bounds }) => holds(bounds, fix))) {
      for (const place of index.reachedFrom(fix, ({ id }) => !arrivals.has(id))) {
        arrivals.set(place.id, { place, fix });
        if (arrivals.size === MAX_ARRIVALS) return arrivals;
      }
    }
  }
  return arrivals;
}

/** Looks again at claimed places that the map doesn't bear out: one may have been retired since. */
async function checkClaims(db, claimed, fixes, arrivals) {
  const borneOut = new Set([...arrivals.values()].flatMap(({ place }) => idsOf(place)));
  const doubtful = [...new Set(claimed)].filter((id) => !borneOut.has(id));
  const docs = await readAll(
    db,
    doubtful.map((id) => placeRef(db, id)),
  );
  return doubtful.flatMap((placeId, i) => {
    const found = arrivalAt(docs[i], fixes);
    if (found.reason)
      return [{ placeId, ...pickNames({ name: '', ...docs[i] }), reason: found.reason }];
    arrivals.set(placeId, found);
    return [];
  });
}

/** Moves the refused claims that were confirmed before their place moved into `arrivals`. */
async function restoreMovedClaims(call, tx, claims, { held, fixes, arrivals }) {
  const refusedClaims = [];
  for (const claim of claims) {
    const heldEntry = held.find(({ placeId }) => placeId === claim.placeId);
    const [discovery] =
      heldEntry && claim.reason !== 'unknown-place'
        ? await tx.read(discoveryRef(call, claim.placeId))
        : [];
    const found = discovery && findConfirmedArrival(discovery, heldEntry, fixes);
    if (found) arrivals.set(claim.placeId, found);
    else refusedClaims.push(claim);
  }
  return refusedClaims;
}

/** Removes the surplus from `arrivals`, and returns the part of it that the phone claimed. */
function dropSurplusArrivals(claimedIds, fixes, arrivals) {
  const places = listSurplusArrivals([...arrivals.values()], fixes).map(({ place }) => place);
  for (const { id } of places) arrivals.delete(id);
  return places
    .filter(({ id }) => claimedIds.includes(id))
    .map((place) => ({ placeId: place.id, ...pickNames(place), reason: 'too-brief' }));
}

/** Settled points may already be spent, so `discovery` never has fewer than a settled `previous`. */
function keepSettledPoints(discovery, previous) {
  if (!previous?.date || previous.points <= discovery.points) return discovery;
  return { ...discovery, factor: previous.factor, points: previous.points };
}

/** A held discovery is neither won nor refused when an import has merged it into another one. */
function listMergedClaims(held, won, refused, discoveriesByPlaceId) {
  const judgedClaims = [...won.map(({ discovery }) => discovery), ...refused];
  const judgedIds = new Set(judgedClaims.map(({ placeId }) => placeId));
  return held
    .filter(({ placeId }) => !judgedIds.has(placeId))
    .map(({ placeId }) => discoveriesByPlaceId.get(placeId))
    .map((discovery) => ({
      placeId: discovery.placeId,
      ...pickNames(discovery),
      reason: 'unknown-place',
    }));
}

/**
 * The whole track's word on discoveries. `won` pairs each of this activity's with the record it
 * replaces: one that is still held, or one from a later activity that happened to arrive first.
 * `visits` has the `{ place, fix }` of every place reached, discovered before or not.
 */
export async function judgeDiscoveries(call, tx, profile, { fixes, indexes, area, dateAt }) {
  const { requestId: activityId, revealed } = call.input;
  const held = profile.held.filter((entry) => entry.activityId === activityId);
  const arrivals = arrivalsAlong(fixes, indexes);
  const claimed = [...held.map(({ placeId }) => placeId), ...revealed];
  const failedClaims = await checkClaims(call.db, claimed, fixes, arrivals);
  const refused = [
    ...(await restoreMovedClaims(call, tx, failedClaims, { held, fixes, arrivals })),
    ...dropSurplusArrivals(claimed, fixes, arrivals),
  ];

  const ids = [
    ...[...arrivals.values()].flatMap(({ place }) => idsOf(place)),
    ...refused.map(({ placeId }) => placeId),
  ];
  const docs = await tx.read(...ids.map((id) => discoveryRef(call, id)));
  const known = new Map(ids.map((id, i) => [id, docs[i]]));

  const won = [];
  for (const found of arrivals.values()) {
    const previous = idsOf(found.place)
      .map((id) => known.get(id))
      .find(Boolean);
    if (previous?.date && previous.discoveredAt <= found.fix.t) continue;
    if (!previous && won.length >= MAX_DISCOVERIES) continue;
    const place = { ...found.place, id: previous?.placeId ?? found.place.id };
    const candidate = newDiscovery(call, activityId, { ...found, place }, area);
    const discovery = {
      ...keepSettledPoints(candidate, previous),
      date: dateAt(found.fix.t),
      photoUrl: previous?.photoUrl ?? null,
    };
    won.push({ discovery, previous });
  }

  const lost = [...refused, ...listMergedClaims(held, won, refused, known)]
    .map((claim) => ({ ...claim, previous: known.get(claim.placeId) }))
    .filter(({ previous }) => !previous || previous.activityId === activityId);
  return { won, lost, visits: [...arrivals.values()] };
}

function count(profile, days, { date, category, points }, sign) {
  days[date].discoveries += sign;
  days[date].points += sign * points;
  profile.stats.discoveries += sign;
  profile.stats[category] += sign;
}

/** Removes discoveries from the later activities that were credited with them. */
async function amendLaterActivities(call, tx, profile, moved) {
  const refs = [...new Set(moved.map(({ activityId }) => activityId))].map((id) =>
    ownedRef(call, 'activities', id),
  );
  (await tx.read(...refs)).forEach((activity, i) => {
    const lines = activity.lines.filter((line) => !moved.some((d) => d.placeId === line.placeId));
    const points = lines.reduce((sum, line) => sum + line.points, 0);
    tx.update(refs[i], { lines, points, trackRevision: incrementTrackRevision(profile) });
  });
}

export async function settleDiscoveries(call, tx, profile, days, { won, lost }) {
  const activityId = call.input.requestId;
  const release = (placeId) => {
    profile.held = profile.held.filter((entry) => entry.placeId !== placeId);
  };

  for (const { discovery, previous } of won) {
    const { placeId, points } = discovery;
    if (previous?.date) count(profile, days, previous, -1);
    count(profile, days, discovery, 1);
    release(placeId);
    saveDiscovery(call, tx, discovery, previous);
    post(call, tx, profile, {
      kind: previous ? 'discovery-settled' : 'discovery',
      activityId,
      placeId,
      total: points - (previous?.points ?? 0),
      spendable: points - (previous?.date ? previous.points : 0),
    });
  }
  for (const { placeId, previous } of lost.filter((claim) => claim.previous)) {
    release(placeId);
    removeDiscovery(call, tx, previous);
    post(call, tx, profile, { kind: 'taken-back', activityId, placeId, total: -previous.points });
  }
  const moved = won.map(({ previous }) => previous).filter((previous) => previous?.date);
  await amendLaterActivities(call, tx, profile, moved);
}
