import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { timeMs } from '../game/records.js';

/** A date in the explorer's or the city's time zone. */
export const localDate = z.iso.date();

/** Firestore's TTL policy deletes the document after this time. */
export const purgeAt = z.instanceof(Timestamp);

export const callCounter = z.object({ calls: z.int(), until: timeMs });
