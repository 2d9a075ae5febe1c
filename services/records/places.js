import { z } from 'zod';

import {
  bounds,
  category,
  cityListing,
  placeName,
  position,
  timeMs,
} from '../../functions/game/records.js';

export const marker = z.object({
  id: z.string(),
  ...placeName.shape,
  category,
  ...position.shape,
  hasStory: z.boolean(),
  hasFacts: z.boolean().optional(),
  isQuiet: z.boolean().optional(),
  outline: z.array(z.array(position)),
  formerIds: z.array(z.string()),
});

const manifest = z.object({
  version: z.string(),
  tiles: z.array(z.object({ id: z.string(), kind: z.string(), bounds, bytes: z.int() })),
});

export const placeRecords = {
  // `manifests` is keyed by city id.
  'places/index.json': z.object({
    cities: z.array(cityListing).nullable(),
    manifests: z.record(z.string(), manifest),
  }),
  // The `text` of a tile document.
  'places/tiles/*': z.string(),
  'accounts/*/last-city': z.object({ cityId: z.string().nullable() }),
  'accounts/*/multiplier-alerts': z.object({
    handledWindows: z.array(z.object({ id: z.string(), startsAt: timeMs, endsAt: timeMs })),
    // Whether the scheduled alerts are exact alarms. Null before the first is scheduled.
    isExact: z.boolean().nullish(),
    // The locale in which they are worded.
    locale: z.string().nullish(),
  }),
};
