import { exportChunk } from '../ground/chunks.js';
import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';

import { exportFriendData } from '../friends/userData.js';
import { readPhotoBase64 } from '../game/photo.js';
import { HOUR_MS } from '../game/rules.js';
import { streakOn } from '../game/streak.js';
import { profileRef } from '../platform/paths.js';
import { transact } from '../platform/transact.js';
import { localDate } from '../profiles/localDate.js';
import { exportReportData } from '../reports/userData.js';
import { exportRewardData } from '../rewards/userData.js';

const EXPORT_FORMAT_VERSION = 1;
const SUMMARY_RATE_LIMIT = { most: 10, perMs: HOUR_MS };
const PAGE_RATE_LIMIT = { most: 2000, perMs: HOUR_MS };

const readDocument = (snapshot) => ({ id: snapshot.id, ...snapshot.data() });

/** The track stays encoded, which is about a tenth of its size as JSON. The app decodes it. */
async function readActivity(snapshot) {
  const chunks = await snapshot.ref.collection('trackPoints').get();
  return { ...readDocument(snapshot), trackChunks: chunks.docs.map((chunk) => chunk.get('track')) };
}

/** The operator's login name is not the explorer's data. */
function readAuditEntry(snapshot) {
  const { operator, ...entry } = snapshot.data();
  return entry;
}

const readDays = (monthSnapshot) =>
  Object.entries(monthSnapshot.get('days'))
    .map(([date, totals]) => ({ date, ...totals }))
    .sort((a, b) => a.date.localeCompare(b.date));

const readPhoto = (snapshot) => ({
  placeId: snapshot.id,
  jpegBase64: readPhotoBase64(snapshot.data()),
});

/**
 * The sections that grow without bound. `pageSize` counts documents, and keeps the largest tracks and
 * photos within the 32 MB response limit. `readRecords` returns one record or an array of them.
 */
const PAGED_SECTIONS = {
  activities: { collection: 'activities', pageSize: 5, readRecords: readActivity },
  discoveries: { collection: 'discoveries', pageSize: 1000, readRecords: readDocument },
  ledger: { collection: 'ledger', pageSize: 1000, readRecords: readDocument },
  supportChanges: { collection: 'auditLog', pageSize: 1000, readRecords: readAuditEntry },
  badges: { collection: 'earnedBadges', pageSize: 1000, readRecords: readDocument },
  days: { collection: 'months', pageSize: 120, readRecords: readDays },
  cobbles: { collection: 'ground', pageSize: 3, readRecords: exportChunk },
  trackFingerprints: { collection: 'trackFingerprints', pageSize: 1000, readRecords: readDocument },
  photos: { collection: 'photos', pageSize: 4, readRecords: readPhoto },
};

/** Counts the call towards `rateLimit` and resolves to the profile. Refuses if there is none. */
const requireProfile = (call, rateLimit) =>
  transact(call, { limit: rateLimit, remember: false }, (transaction, profile) => profile);

/** Returns the small sections of an export, and the `pagedSections` to fetch with exportAccountPage. */
export const exportAccountSummary = {
  input: z.strictObject({}),
  async run(call) {
    const { db, auth, uid, now } = call;
    const storedProfile = await requireProfile(call, SUMMARY_RATE_LIMIT);
    const streakDays = streakOn(storedProfile, localDate(now, storedProfile.timeZone));
    const profile = { ...storedProfile, streakDays };
    const [user, friends, vouchers, reports] = await Promise.all([
      auth.getUser(uid),
      exportFriendData({ db, uid }),
      exportRewardData({ db, uid }),
      exportReportData({ db, uid }),
    ]);
    const account = {
      id: uid,
      email: user.email ?? null,
      providerIds: user.providerData.map(({ providerId }) => providerId),
    };
    const header = { format: EXPORT_FORMAT_VERSION, exportedAt: now };
    return {
      summary: { ...header, account, profile, friends, vouchers, reports },
      pagedSections: Object.keys(PAGED_SECTIONS),
    };
  },
};

/** Returns the `records` of `section` after `cursor`. `nextCursor` is null on the last page. */
export const exportAccountPage = {
  input: z.strictObject({
    section: z.enum(Object.keys(PAGED_SECTIONS)),
    cursor: z
      .string()
      .regex(/^[A-Za-z0-9][\w-]{0,127}$/)
      .nullish(),
  }),
  async run(call) {
    const { db, uid, input } = call;
    const { collection, pageSize, readRecords } = PAGED_SECTIONS[input.section];
    await requireProfile(call, PAGE_RATE_LIMIT);

    const firstPageQuery = profileRef(db, uid)
      .collection(collection)
      .orderBy(FieldPath.documentId())
      .limit(pageSize);
    const pageQuery = input.cursor ? firstPageQuery.startAfter(input.cursor) : firstPageQuery;
    const { docs: snapshots } = await pageQuery.get();
    return {
      records: (await Promise.all(snapshots.map(readRecords))).flat(),
      nextCursor: snapshots.length === pageSize ? snapshots.at(-1).id : null,
    };
  },
};
