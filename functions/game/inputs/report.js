import { z } from 'zod';

import { change, id } from './fields.js';

const MAX_NOTE_LENGTH = 500;

export const reportForm = z.object({
  problem: z.enum(['unreachable', 'unsafe', 'wrong'], 'Choose what the problem is.'),
  note: z.string().trim().max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`),
});

export const reportPlaceInput = change({ placeId: id, ...reportForm.shape });
