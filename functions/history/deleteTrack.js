import { change, id } from '../game/inputs/fields.js';
import { Refusal } from '../game/refusals/index.js';
import { HOUR_MS } from '../game/rules.js';
import { ownedRef } from '../platform/paths.js';
import { transact } from '../platform/transact.js';
import { coverageRefs } from '../tracks/coverage.js';
import { truncateFingerprint } from '../tracks/fingerprint.js';
import { removeNeighborPositions } from '../tracks/neighbors.js';
import { incrementTrackRevision } from '../tracks/trackRevision.js';

const RATE_LIMIT = { most: 200, perMs: HOUR_MS };

/** Stretches keep their verdicts and lengths, so that the summary can still explain the score. */
const removePositions = (activity) => ({
  ...activity,
  hasTrack: false,
  stretches: activity.stretches.map((stretch) => ({ ...stretch, line: '' })),
  gaps: (activity.gaps ?? []).map((gap) => ({ ...gap, line: '' })),
  lines: activity.lines.map(({ lat, lon, ...pointLine }) => pointLine),
});

async function removeEndpoints(call, tx, activity) {
  const refs = coverageRefs(call, activity);
  (await tx.read(...refs)).forEach((coverage, i) => {
    if (!coverage?.activities) return;
    tx.update(refs[i], { activities: removeNeighborPositions(coverage.activities, activity.id) });
  });
}

/**
 * Deletes every position of an activity and returns the updated activity. Its points remain, and so
 * do the coverage documents that enforce the overlap rule.
 */
export const deleteTrack = {
  input: change({ activityId: id }),
  run(call) {
    const activityRef = ownedRef(call, 'activities', call.input.activityId);
    const fingerprintRef = ownedRef(call, 'trackFingerprints', call.input.activityId);
    const options = { limit: RATE_LIMIT, remember: false, reading: [activityRef, fingerprintRef] };

    return transact(call, options, async (tx, profile, [activity, fingerprint]) => {
      if (!activity) throw new Refusal('unknown-activity');
      if (!activity.hasTrack) return activity;

      const chunks = await tx.query(activityRef.collection('trackPoints').select());
      for (const chunk of chunks) tx.delete(chunk.ref);
      await removeEndpoints(call, tx, activity);
      if (fingerprint) tx.update(fingerprintRef, truncateFingerprint(fingerprint));

      const trackRevision = incrementTrackRevision(profile);
      const updatedActivity = { ...removePositions(activity), trackRevision };
      tx.set(activityRef, updatedActivity);
      return updatedActivity;
    });
  },
};
