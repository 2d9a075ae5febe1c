import { Refusal } from '../game/refusals/index.js';
import { CLOCK_ERROR_MS, MAX_ACTIVITY_MS, MAX_UPLOAD_AGE_MS } from '../game/rules.js';

export const timeSpanOf = (points) =>
  points.reduce(
    ({ startedAt, endedAt }, { t }) => ({
      startedAt: Math.min(startedAt, t),
      endedAt: Math.max(endedAt, t),
    }),
    { startedAt: Infinity, endedAt: 0 },
  );

/** Why a recording's times rule it out for good, or null. Throws for one that may count later. */
export function timeFault({ startedAt, endedAt }, profile, now) {
  if (endedAt - startedAt > MAX_ACTIVITY_MS) return 'too-long';
  if (endedAt > now + CLOCK_ERROR_MS) throw new Refusal('from-the-future');
  if (endedAt < now - MAX_UPLOAD_AGE_MS) return 'too-old';
  if (startedAt < profile.createdAt - CLOCK_ERROR_MS) return 'before-account';
  return null;
}
