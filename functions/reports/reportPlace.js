import { reportPlaceInput } from '../game/inputs/report.js';
import { Refusal } from '../game/refusals/index.js';
import { HOUR_MS } from '../game/rules.js';
import { placeRef } from '../platform/paths.js';
import { transact } from '../platform/transact.js';

const RATE_LIMIT = { most: 10, perMs: HOUR_MS };
const MAX_REPORT_TIMES = 100;

/** Follows `mergedInto`, because an album entry keeps the id that its place had on discovery. */
async function readCurrentPlace(db, tx, placeId) {
  const [place] = await tx.read(placeRef(db, placeId));
  return place?.mergedInto ? readCurrentPlace(db, tx, place.mergedInto) : place;
}

/** Keeps only the latest entries, because the app reads the profile at every launch. */
function addReportTime(reportTimes, placeId, now) {
  const entries = Object.entries({ ...reportTimes, [placeId]: now });
  return Object.fromEntries(entries.sort(([, a], [, b]) => b - a).slice(0, MAX_REPORT_TIMES));
}

export const reportPlace = {
  input: reportPlaceInput,
  run: (call) =>
    transact(call, { limit: RATE_LIMIT }, async (tx, profile) => {
      const { db, uid, now, input } = call;
      const place = await readCurrentPlace(db, tx, input.placeId);
      if (!place || place.retiredAt) throw new Refusal('unknown-place');

      const reportRef = db.collection('placeReports').doc();
      tx.create(reportRef, {
        placeId: place.id,
        placeName: place.name,
        osmRef: place.osmRef,
        cityIds: place.cityIds,
        profileId: uid,
        problem: input.problem,
        note: input.note,
        createdAt: now,
      });
      profile.reportTimes = addReportTime(profile.reportTimes, input.placeId, now);
      return { reportId: reportRef.id };
    }),
};
