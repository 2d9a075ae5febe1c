import { z } from 'zod';

import { SEGMENT_END_REASONS } from '../game/gaps.js';
import { change, goalKm, id, instant, timeZone } from '../game/inputs/fields.js';
import { MAX_DISCOVERIES, MAX_FIXES, MAX_RECENT_FIXES, MODES } from '../game/rules.js';
import { decodeTrack } from '../game/trackCodec.js';

const MOST_CHARACTERS_A_FIX = 32;

/** An encoded track, read into its fixes; null stands for one with too many. */
const track = (mostFixes) =>
  z
    .string()
    .max(mostFixes * MOST_CHARACTERS_A_FIX)
    .transform((text, context) => {
      try {
        return decodeTrack(text, mostFixes);
      } catch (error) {
        context.addIssue({ code: 'custom', message: error.message });
        return z.NEVER;
      }
    });

// See functions/tracks/clockCorrection.js.
const clockFields = {
  sentAt: instant.optional(),
  clockErrorMs: z.int().optional(),
  receiverOffsetMs: z.int().optional(),
};

/** `requestId` is the activity's id. `revealed` lists the places that the phone has shown. */
export const finishedActivity = change({
  mode: z.enum(MODES),
  startedAt: instant,
  ...clockFields,
  timeZone,
  goalKm,
  track: track(MAX_FIXES),
  segmentEnds: z.array(z.enum(SEGMENT_END_REASONS).nullable()).max(MAX_FIXES).default([]),
  revealed: z.array(id).max(MAX_DISCOVERIES).default([]),
});

export const arrival = change({
  activityId: id,
  placeId: id,
  ...clockFields,
  mode: z.enum(MODES),
  track: track(MAX_RECENT_FIXES).refine(
    (fixes) => fixes?.length > 0,
    `Send 1 to ${MAX_RECENT_FIXES} fixes.`,
  ),
});
