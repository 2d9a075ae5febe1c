import { z } from 'zod';

import { CODE_ALPHABET, tidyCode } from '../codes.js';
import { GOAL_KM } from '../rules.js';
import { isTimeZone, TIME_ZONE_HINT } from './timeZones.js';

export const id = z.uuid().toLowerCase();

export const accountId = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

export const instant = z.int().min(0).max(Date.UTC(9000, 0));

export const goalKm = z.number().min(GOAL_KM.min).max(GOAL_KM.max);

export const timeZone = z.string().max(64, { abort: true }).refine(isTimeZone, TIME_ZONE_HINT);

/** A friend or voucher code, tidied. */
export const code = (length, message) =>
  z
    .string()
    .max(64, message)
    .transform(tidyCode)
    .pipe(z.string().regex(new RegExp(`^[${CODE_ALPHABET}]{${length}}$`), message));

/** The input of a call that changes something: its client-made id makes it safe to repeat. */
export const change = (shape) => z.strictObject({ requestId: id, ...shape });
