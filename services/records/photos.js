import { z } from 'zod';

import { timeMs } from '../../functions/game/records.js';

export const photoChange = z.object({
  placeId: z.string(),
  requestId: z.string(),
  // Null for a deletion.
  photoId: z.string().nullable(),
  changedAt: timeMs,
  isSent: z.boolean(),
});

// The base64 of a JPEG's start marker, and of its end marker in each of the three alignments.
const jpegBase64 = z
  .string()
  .startsWith('/9j/')
  .refine((text) => /(\/Z|9k=|2Q==)$/.test(text.slice(-4)));

export const photoRecords = {
  // By place id, the last change made on this phone.
  'accounts/*/photo-changes': z.object({ changes: z.record(z.string(), photoChange) }),
  'accounts/*/photo-picker': z.object({ placeId: z.string().nullable() }),
  'accounts/*/recent-photos': z.object({ photoIds: z.array(z.string()) }),
  // The file name is `<photoId>.full` or `<photoId>.thumbnail`.
  'accounts/*/photos/*': jpegBase64,
};
