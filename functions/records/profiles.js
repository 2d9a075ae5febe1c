import { z } from 'zod';

import { collectionBadge, position, timeMs } from '../game/records.js';
import { auditEntry, callCounter, dailyCounter, localDate, purgeAt } from './fields.js';

const heldDiscovery = z.object({
  placeId: z.string(),
  activityId: z.string(),
  points: z.int(),
  // The fix that reached the place.
  arrival: position.optional(),
  // The confirming track had too little distance to stand for an activity that never arrives.
  isUnsupported: z.boolean().optional(),
});

const challengeWeek = z.object({
  // The city of the week's first activity in one. It selects `challengeIds`.
  cityId: z.string().nullable(),
  challengeIds: z.array(z.string()),
  stats: z.record(z.string(), z.int()),
  // Visited places, up to the highest target.
  parkIds: z.array(z.string()),
  placeIds: z.array(z.string()),
  completedAt: timeMs.nullable(),
});

const profile = z.object({
  format: z.int(),
  id: z.string(),
  authSubject: z.string(),
  displayName: z.string(),
  friendCode: z.string(),
  shareLevel: z.enum(['level', 'badges', 'full']),
  dailyGoalKm: z.number(),
  totalPoints: z.int(),
  spendablePoints: z.int(),
  // Confirmed discoveries whose activity is not scored yet. Their points are not spendable.
  held: z.array(heldDiscovery),
  level: z.int(),
  // The length of the streak that ended on `lastActiveDate`.
  streakDays: z.int(),
  lastActiveDate: localDate.nullable(),
  // By 'YYYY-MM', a bit for each day.
  activeDays: z.record(z.string(), z.int()),
  // By the week's Monday.
  weekPoints: z.record(localDate, z.int()),
  challengeWeeks: z.record(localDate, challengeWeek).optional(),
  // By chunk id, the `revision` of each document in `ground`.
  groundRevisions: z.record(z.string(), z.string()).optional(),
  groundClearedAt: timeMs.optional(),
  stats: z.record(z.string(), z.number()),
  // By badge id, when it was earned.
  badges: z.record(z.string(), timeMs),
  // By place id, when the explorer last reported that place.
  reportTimes: z.record(z.string(), timeMs).optional(),
  // By collection id.
  collectionBadges: z.record(z.string(), collectionBadge).optional(),
  // The city versions for which every collection was last checked.
  checkedCityVersions: z.string().optional(),
  timeZone: z.string(),
  // The end of the latest activity that claimed `timeZone`.
  timeZoneClaimedAt: timeMs.optional(),
  createdAt: timeMs,
  // By offer id.
  redemptionCounts: z.record(z.string(), z.int()).optional(),
  dailyRedemptions: dailyCounter.extend({ date: localDate, timeZone: z.string() }).optional(),
  isRedeemingSuspended: z.boolean().optional(),
  trackRevision: z.int().optional(),
  // No activity ends, or was submitted, after this time.
  submittedUntil: timeMs.optional(),
  // See game/revisions.js.
  revisions: z.record(z.string(), z.int()),
});

const ledgerEntry = z.object({
  kind: z.enum([
    'distance',
    'goal',
    'discovery',
    'discovery-settled',
    'taken-back',
    'redemption',
    'refund',
  ]),
  // The changes to `totalPoints` and `spendablePoints`.
  total: z.int(),
  spendable: z.int(),
  at: timeMs,
  activityId: z.string().optional(),
  placeId: z.string().optional(),
  date: localDate.optional(),
  voucherId: z.string().optional(),
});

export const profileRecords = {
  'profiles/*': profile,
  'profiles/*/ledger/*': ledgerEntry,
  'profiles/*/earnedBadges/*': z.object({
    profileId: z.string(),
    badgeId: z.string(),
    ...collectionBadge.partial().shape,
    earnedAt: timeMs,
  }),
  'profiles/*/limits/*': callCounter,
  'profiles/*/auditLog/*': auditEntry,
  // `outcome` is the JSON of `{ answer }` or `{ refusal: { reason, details } }`.
  'profiles/*/receipts/*': z.object({ outcome: z.string(), purgeAt }),
  'deletions/*': z.object({
    requestedAt: timeMs,
    completedAt: timeMs.nullable(),
    isAppleTokenRevoked: z.boolean(),
  }),
};
