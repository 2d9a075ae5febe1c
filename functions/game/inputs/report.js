import { z } from 'zod';

import { change, id } from './fields.js';

export const MAX_NOTE_LENGTH = 500;
// Half of a truncated emoji is not valid UTF-8, and Firestore rejects the whole write.
const LONE_SURROGATE = /\p{Cs}/gu;

export const reportForm = z.object({
  problem: z.enum(['unreachable', 'unsafe', 'wrong'], 'problem-required'),
  note: z
    .string()
    .trim()
    .max(MAX_NOTE_LENGTH, 'note-length')
    .transform((note) => note.replace(LONE_SURROGATE, '')),
});

export const reportPlaceInput = change({ placeId: id, ...reportForm.shape });
