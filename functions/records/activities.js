import { z } from 'zod';

import {
  category,
  collectionBadge,
  dayTotals,
  groundChunk,
  placeName,
  position,
  timeMs,
} from '../game/records.js';
import { MODES } from '../game/rules.js';
import { localDate, purgeAt } from './fields.js';

const createLineSchema = (kind, shape) =>
  z.object({ kind: z.literal(kind), points: z.int(), ...shape });

const pointLine = z.discriminatedUnion('kind', [
  createLineSchema('distance', { metres: z.int() }),
  createLineSchema('multiplier', { metres: z.int(), factor: z.number() }),
  createLineSchema('discovery', {
    placeId: z.string(),
    ...placeName.shape,
    category,
    // Removed with the track.
    ...position.partial().shape,
    factor: z.number(),
  }),
  createLineSchema('goal', { date: localDate }),
]);

const stretch = z.object({
  verdict: z.string(),
  startT: timeMs,
  endT: timeMs,
  metres: z.number(),
  // An encoded polyline. Empty after the track is deleted.
  line: z.string(),
});

// An unrecorded period. `reason` is one of SEGMENT_END_REASONS, or 'unknown'.
const gap = stretch.omit({ verdict: true }).extend({ reason: z.string() });

// The position is removed with the track.
const endpoint = z.object({ t: timeMs, ...position.partial().shape });

const neighbor = z.object({
  activityId: z.string(),
  start: endpoint,
  // With the state of the arrival gate.
  end: endpoint.extend({ remainingM: z.int(), unrecordedM: z.int() }),
  isShort: z.boolean(),
  hasEarned: z.boolean(),
  timeZone: z.string(),
});

const activity = z.object({
  format: z.int(),
  id: z.string(),
  profileId: z.string(),
  // The first city that the track entered.
  cityId: z.string().nullable(),
  mode: z.enum(MODES),
  state: z.enum(['scored', 'rejected']),
  // The refusal reason of a rejected activity.
  reason: z.string().nullable(),
  startedAt: timeMs,
  endedAt: timeMs,
  // Without pauses.
  durationMs: z.number(),
  timeZone: z.string(),
  goalKm: z.number(),
  distanceKm: z.number(),
  validKm: z.number(),
  // Valid distance in time that another activity already covers, and over the daily cap.
  overlapM: z.int(),
  cappedM: z.int(),
  points: z.int(),
  multiplierApplied: z.number(),
  lines: z.array(pointLine),
  // Discoveries that the phone claimed and the track does not support.
  takenBack: z.array(z.object({ placeId: z.string(), ...placeName.shape, reason: z.string() })),
  newCobbleCount: z.int(),
  // The challenges that rose by `gain` to `value`. Absent in an activity from format 1.
  challengeGains: z
    .array(z.object({ id: z.string(), monday: localDate, gain: z.int(), value: z.int() }))
    .optional(),
  newLevel: z.int().nullable(),
  newBadges: z.array(z.string()),
  newCollectionBadges: z.array(collectionBadge.extend({ id: z.string() })).optional(),
  stretches: z.array(stretch),
  gaps: z.array(gap).optional(),
  hasTrack: z.boolean(),
  trackRevision: z.int(),
});

export const activityRecords = {
  'profiles/*/activities/*': activity,
  // `track` is encoded by game/trackCodec.js. The id is the chunk's index.
  'profiles/*/activities/*/trackPoints/*': z.object({ track: z.base64() }),
  'profiles/*/ground/*': groundChunk,
  'profiles/*/months/*': z.object({ days: z.record(localDate, dayTotals) }),
  // The id is the number of the UTC day.
  'profiles/*/coverage/*': z.object({
    spans: z.array(z.object({ from: timeMs, to: timeMs })),
    activities: z.array(neighbor).optional(),
    purgeAt,
  }),
  // The id is the activity's. See tracks/fingerprint.js.
  'profiles/*/trackFingerprints/*': z.object({
    hashes: z.array(z.int()),
    binMinimums: z.record(z.string(), z.int()),
    startedAt: timeMs,
    endedAt: timeMs,
  }),
};
