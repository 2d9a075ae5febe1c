import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { timeMs } from '../game/records.js';

/** A date in the explorer's or the city's time zone. */
export const localDate = z.iso.date();

/** Firestore's TTL policy deletes the document after this time. */
export const purgeAt = z.instanceof(Timestamp);

export const callCounter = z.object({ calls: z.int(), until: timeMs });

/** A change that an operator made. `action` is the command's name. */
export const auditEntry = z.object({
  action: z.string(),
  reason: z.string(),
  details: z.record(z.string(), z.union([z.string(), z.number()])),
  operator: z.string(),
  at: timeMs,
});

export const dailyCounter = z.object({ count: z.int(), resetsAt: timeMs });
