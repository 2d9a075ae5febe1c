import { areaOf } from '../cities/area.js';
import { judgeTrack } from '../game/movement.js';
import { REQUIRED_DISTANCE_M } from '../game/movement/arrivalGate.js';
import { Refusal } from '../game/refusals/index.js';
import { HOUR_MS, MAX_DISCOVERIES, MIN_RECENT_FIXES } from '../game/rules.js';
import { ownedRef, placeRef } from '../platform/paths.js';
import { transact } from '../platform/transact.js';
import { post } from '../profiles/ledger.js';
import { coverageRefs, withoutCovered } from '../tracks/coverage.js';
import { arrival } from '../tracks/inputs.js';
import { timeFault, timeSpanOf } from '../tracks/limits.js';
import { findPreviousEnd, listNeighbors } from '../tracks/neighbors.js';
import { arrivalAt, discoveryRef, newDiscovery, saveDiscovery } from './records.js';

const limit = { most: 300, perMs: HOUR_MS };

/** Awards a discovery on the recent track. Its points are held until the activity is scored. */
export const confirmDiscovery = {
  input: arrival,
  async run(call) {
    const { db, now } = call;
    const { activityId, placeId, mode, track } = call.input;
    const span = timeSpanOf(track);
    const stored = (await placeRef(db, placeId).get()).data();

    const reading = [placeId, ...(stored?.formerIds ?? [])].map((id) => discoveryRef(call, id));

    return transact(call, { limit, reading }, async (tx, profile, discoveries) => {
      const known = discoveries.find(Boolean);
      if (known) return known;

      // A longer track may be only the end of the activity, far from where it started.
      const isWholeTrack = track.length < MIN_RECENT_FIXES;
      // A track that follows every submission belongs to no scored activity and overlaps none.
      const needsActivities = isWholeTrack || !(span.startedAt > profile.submittedUntil);
      const [scored, ...coverageDocs] = needsActivities
        ? await tx.read(ownedRef(call, 'activities', activityId), ...coverageRefs(call, span))
        : [];
      const previousEnd =
        isWholeTrack && findPreviousEnd(listNeighbors(coverageDocs), span.startedAt);
      const { fixes, validM } = judgeTrack(track, mode, { previousEnd });
      const found = arrivalAt(stored, withoutCovered(fixes, coverageDocs));
      // A scored activity has had the last word on what it discovered.
      const lastWord =
        scored &&
        (scored.takenBack.find((lost) => lost.placeId === placeId)?.reason ?? 'not-at-place');
      const reason = timeFault(span, profile, now) ?? lastWord ?? found.reason;
      if (reason) throw new Refusal(reason);
      if (profile.held.length >= MAX_DISCOVERIES) throw new Refusal('too-many-discoveries');

      const area = await areaOf(db, [found.fix]);
      const discovery = newDiscovery(call, activityId, found, area);
      const { points } = discovery;
      saveDiscovery(call, tx, discovery);
      post(call, tx, profile, { kind: 'discovery', activityId, placeId, total: points });
      profile.held.push({
        placeId,
        activityId,
        points,
        arrival: { lat: found.fix.lat, lon: found.fix.lon },
        isUnsupported: validM < REQUIRED_DISTANCE_M,
      });
      return discovery;
    });
  },
};
