import { areaOf, EMPTY_AREA, findTrackCityId, placeIndexesAlong } from '../cities/area.js';
import { listGaps } from '../game/gaps.js';
import { judgeTrack } from '../game/movement.js';
import { HOUR_MS } from '../game/rules.js';
import { drawnStretches, mainFault } from '../game/stretches.js';
import { encodeTrack } from '../game/trackCodec.js';
import { DATA_FORMAT } from '../platform/dataFormat.js';
import { listCities } from '../platform/listCities.js';
import { ownedRef } from '../platform/paths.js';
import { transact } from '../platform/transact.js';
import { cover, coverageRefs, spansOf, withoutCovered } from '../tracks/coverage.js';
import { createFingerprint, createFingerprintRecord, isReplayed } from '../tracks/fingerprint.js';
import { finishedActivity } from '../tracks/inputs.js';
import { timeFault, timeSpanOf } from '../tracks/limits.js';
import {
  createNeighbor,
  findPreviousEnd,
  gateByNeighbors,
  listNeighbors,
} from '../tracks/neighbors.js';
import { incrementTrackRevision } from '../tracks/trackRevision.js';
import { credit } from './credit.js';
import { recordTimeZoneClaim, resolveTimeZone } from './timeZone.js';

const limit = { most: 60, perMs: HOUR_MS };
const CHUNK_FIXES = 20_000;

function saveTrack(tx, activityRef, points) {
  for (let n = 0; n * CHUNK_FIXES < points.length; n += 1) {
    const track = encodeTrack(points.slice(n * CHUNK_FIXES, (n + 1) * CHUNK_FIXES));
    tx.create(activityRef.collection('trackPoints').doc(String(n)), { track });
  }
}

/**
 * Returns `fixes` with their `area`, or no fixes and the `fault` for which the whole activity earns
 * nothing. `fingerprint` includes its time span.
 */
async function checkTrack(call, tx, profile, { fixes, fingerprint }) {
  const refuseTrack = (fault) => ({ fault, fixes: [], area: EMPTY_AREA });
  const fault = call.input.track ? timeFault(fingerprint, profile, call.now) : 'too-many-fixes';
  if (fault) return refuseTrack(fault);
  const [isCopy, area] = await Promise.all([
    isReplayed(call, tx, fingerprint),
    areaOf(call.db, fixes),
  ]);
  return isCopy ? refuseTrack('replayed') : { fault: null, fixes, area };
}

/** Scores a finished activity and gives its document, which is also the receipt for a repeat. */
export const submitActivity = {
  input: finishedActivity,
  async run(call) {
    const { db, uid } = call;
    const { requestId: id, mode, goalKm, startedAt, track, segmentEnds } = call.input;
    const points = track ?? [];
    const span = timeSpanOf(points.length ? points : [{ t: startedAt }]);
    const ref = ownedRef(call, 'activities', id);
    const days = coverageRefs(call, span);
    const options = { limit, remember: false, reading: [ref, ...days] };

    // All costly work is inside `transact`, so that the rate limit applies to it.
    return transact(call, options, async (tx, profile, [first, ...covered]) => {
      if (first) return first;
      const neighbors = listNeighbors(covered);
      const previousEnd = findPreviousEnd(neighbors, span.startedAt);
      const judged = judgeTrack(points, mode, { previousEnd });
      const fingerprint = { hashes: createFingerprint(judged.fixes), ...span };
      const spans = spansOf(judged.fixes);
      const neighbor = createNeighbor(id, judged);
      const { fault, fixes, area } = await checkTrack(call, tx, profile, {
        fixes: gateByNeighbors(withoutCovered(judged.fixes, covered), neighbor, neighbors),
        fingerprint,
      });
      const timeZone = resolveTimeZone(call.input.timeZone, span, { profile, neighbors, area });
      const presentFixes = fixes.filter(({ present }) => present);
      const indexes = await placeIndexesAlong(db, area.cities, presentFixes);
      const overlapM = Math.round(fixes.reduce((sum, fix) => sum + (fix.overlapM ?? 0), 0));
      const figures = await credit(call, tx, profile, { fixes, area, indexes, timeZone });
      const scored = figures.validKm > 0;

      const activity = {
        format: DATA_FORMAT,
        id,
        profileId: uid,
        // `area` is empty for a refused track, whose city the operator's reports also need.
        cityId: findTrackCityId(fault ? await listCities(db) : area.cities, judged.fixes),
        mode,
        state: scored ? 'scored' : 'rejected',
        reason: scored ? null : (fault ?? (overlapM ? 'overlap' : mainFault(judged.stretches))),
        ...span,
        durationMs: spans.reduce((sum, { from, to }) => sum + to - from, 0),
        timeZone,
        goalKm,
        distanceKm: judged.totalM / 1000,
        overlapM,
        ...figures,
        takenBack: figures.takenBack.map((lost) => ({ ...lost, reason: fault ?? lost.reason })),
        stretches: drawnStretches(judged),
        gaps: listGaps(judged.fixes, segmentEnds),
        hasTrack: points.length > 0,
        trackRevision: incrementTrackRevision(profile),
      };
      tx.create(ref, activity);
      profile.submittedUntil = Math.max(profile.submittedUntil ?? 0, span.endedAt, call.now);
      saveTrack(tx, ref, points);
      const hasEarned = scored || figures.lines.length > 0;
      if (neighbor && !fault)
        cover(tx, days, covered, hasEarned ? spans : [], { ...neighbor, hasEarned, timeZone });
      if (scored && fingerprint.hashes.length > 0) {
        tx.create(ownedRef(call, 'trackFingerprints', id), createFingerprintRecord(fingerprint));
      }
      if (timeZone === call.input.timeZone && !fault)
        recordTimeZoneClaim(profile, timeZone, span.endedAt);
      return activity;
    });
  },
};
