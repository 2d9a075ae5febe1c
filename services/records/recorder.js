import { z } from 'zod';

import { SEGMENT_END_REASONS } from '../../functions/game/gaps.js';
import {
  dayTotals,
  encodedCobbles,
  groundChunk,
  position,
  timeMs,
} from '../../functions/game/records.js';
import { MODES } from '../../functions/game/rules.js';

/** See services/platform/activityClock.js. Absent in what release 1.0.0 recorded. */
export const clockAnchor = z
  .object({ bootId: z.string(), bootedAt: z.number(), receiverOffsetMs: z.int() })
  .optional();

const endReason = z.enum(SEGMENT_END_REASONS);

export const activityMetadata = z.object({
  id: z.string(),
  mode: z.enum(MODES),
  startedAt: timeMs,
  clockAnchor,
  timeZone: z.string(),
  goalKm: z.number(),
  // Absent until the activity is finished.
  durationMs: z.number().optional(),
  // The `endReason` of each interval, or null for one that Finish ended.
  segmentEnds: z.array(endReason.nullable()).optional(),
});

/** An unpaused period. The last one has no `to` while recording. */
const interval = z.object({ from: timeMs, to: timeMs.optional(), endReason: endReason.optional() });

const currentRecording = z.object({
  id: z.string(),
  intervals: z.array(interval).min(1),
  // The provisional totals up to `lastFixAt`, so that a relaunch judges only the later fixes.
  checkpoint: z
    .object({
      lastFixAt: timeMs,
      totals: z.object({ validM: z.number(), totalM: z.number(), multiplierBonusM: z.number() }),
      // Absent in what release 1.0.0 recorded.
      cobbleIds: z.array(z.int()).optional(),
    })
    .optional(),
});

const waitingActivity = activityMetadata
  .pick({ id: true, mode: true, goalKm: true, startedAt: true })
  .extend({
    endedAt: timeMs,
    parts: z.array(z.object({ date: z.iso.date(), factor: z.number(), metres: z.int() })),
    cobbles: encodedCobbles,
  });

export const recorderRecords = {
  'accounts/*/waiting-activities': z.object({
    activities: z.array(waitingActivity),
    // The server's totals without `activities`. `days` has only the dates of `activities`, and
    // `cobbleCount` is null without a cached profile.
    cobbleCount: z.int().nullable(),
    days: z.record(z.iso.date(), dayTotals),
    // The cobbles of scored activities whose chunks have not been downloaded yet.
    uploadedCobbles: encodedCobbles,
  }),
  'accounts/*/unseen-achievements': z.object({
    achievements: z.array(
      z.object({ activityId: z.string(), level: z.int().nullable(), badgeCount: z.int() }),
    ),
  }),
  'accounts/*/recording': currentRecording,
  'accounts/*/last-activity-end': z.object({
    end: position.extend({
      t: timeMs,
      remainingM: z.int(),
      unrecordedM: z.int(),
      isUnconfirmed: z.boolean(),
    }),
  }),
  'accounts/*/activities/*': activityMetadata,
  // `tracks/<activity id>/<chunk index>`, encoded by functions/game/trackCodec.js.
  'accounts/*/tracks/*/*': z.string(),
  'accounts/*/ground/*': groundChunk,
  // Encoded polylines, complete up to the profile's `trackRevision` of `revision`.
  'accounts/*/route-lines.json': z.object({
    revision: z.int(),
    linesByActivityId: z.record(z.string(), z.array(z.string())),
  }),
};
