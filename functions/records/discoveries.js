import { z } from 'zod';

import { category, placeName, position, timeMs } from '../game/records.js';
import { localDate } from './fields.js';

const discovery = z.object({
  id: z.string(),
  profileId: z.string(),
  placeId: z.string(),
  activityId: z.string(),
  ...placeName.shape,
  category,
  ...position.shape,
  discoveredAt: timeMs,
  factor: z.number(),
  points: z.int(),
  // The path of the photo's document.
  photoUrl: z.string().nullable(),
  // Null until the activity is scored.
  date: localDate.nullable(),
});

/** Each field is keyed by place id. An entry is packed by game/album.js. */
const albumPage = z.object({
  entries: z.record(z.string(), z.string()).optional(),
  photos: z.record(z.string(), z.string()).optional(),
  photoChangedAt: z.record(z.string(), timeMs).optional(),
});

const jpeg = z.object({ photoId: z.string(), chunks: z.array(z.instanceof(Uint8Array)) });

export const discoveryRecords = {
  'profiles/*/discoveries/*': discovery,
  'profiles/*/album/*': albumPage,
  'profiles/*/photos/*': jpeg,
  'profiles/*/thumbnails/*': jpeg,
};
