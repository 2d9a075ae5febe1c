import { z } from 'zod';

// The parts of stored records that the phone copies from Firestore. The records themselves are
// declared in functions/records/ and services/records/.

export const timeMs = z.number();
export const position = z.object({ lat: z.number(), lon: z.number() });
export const bounds = z.object({
  south: z.number(),
  west: z.number(),
  north: z.number(),
  east: z.number(),
});

/** Any string, because a newer server may have categories that this version does not know. */
export const category = z.string();

/** The fields that name a place, in every record that copies them. */
export const placeName = z.object({
  name: z.string(),
  names: z.record(z.string(), z.string()).optional(),
});

const storyText = z.object({
  history: z.string(),
  facts: z.array(z.string()),
  source: z.string(),
  sourceUrl: z.string(),
  licence: z.string(),
  language: z.string(),
});

export const story = storyText.extend({
  osmRef: z.string(),
  translations: z.array(storyText.partial()).optional(),
});

export const cityListing = z.object({
  id: z.string(),
  name: z.string(),
  timeZone: z.string(),
  bounds,
  centre: position,
  // A digest of the tile ids.
  version: z.string(),
  bytes: z.int(),
  counts: z.record(category, z.int()),
});
