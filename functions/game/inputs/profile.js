import { z } from 'zod';

import { timeZone } from './fields.js';

// Joiners stay, because Persian and the Indic scripts are spelt with them.
const INVISIBLE = /(?![\u200c\u200d])[\p{Cc}\p{Cf}\p{Cs}\u115f\u1160\u2800\u3164\uffa0]/gu;

const tidyName = (typed) =>
  typed.normalize('NFC').replace(/\s/g, ' ').replace(INVISIBLE, '').replace(/ +/g, ' ').trim();

// A vowel sign counts towards the least length but not the most, so no script is short-changed.
const fits = (name) =>
  [...name.replace(/\p{Cf}/gu, '')].length >= 3 &&
  [...name.replace(/[\p{M}\p{Cf}]/gu, '')].length <= 20;

export const displayName = z
  .string()
  .max(100, 'name-length')
  .transform(tidyName)
  .refine(fits, 'name-length')
  .refine((name) => /[\p{L}\p{N}]/u.test(name), 'name-characters');

export const nameForm = z.object({ displayName });

export const newProfile = z.strictObject({ displayName, timeZone });
