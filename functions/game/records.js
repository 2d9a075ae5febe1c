import { z } from 'zod';

import { decodeCobbles } from './ground/codec.js';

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
  // The fields below are absent until a city from format 1 is imported again.
  // i18n/facts/index.js lists the values of each `type`.
  composedFacts: z.array(z.looseObject({ type: z.string() })).optional(),
  // Any of `openingHours`, `fee`, `charge` and `wheelchair`.
  visit: z.record(z.string(), z.string()).optional(),
  // Encoded by stampCodec.js.
  stamp: z.string().optional(),
  isQuiet: z.boolean().optional(),
});

/** What the places of a collection share. An optional field names one part of a large theme. */
export const theme = z.object({
  type: z.string(),
  value: z.union([z.string(), z.int()]),
  district: z.string().optional(),
  // The bearing of this part from the centre of all parts.
  sideDeg: z.int().optional(),
  part: z.int().optional(),
});

export const collectionBadge = z.object({ theme, cityName: z.string(), earnedAt: timeMs });

export const encodedCobbles = z.base64().superRefine((text, context) => {
  try {
    decodeCobbles(text);
  } catch (error) {
    context.addIssue({ code: 'custom', message: error.message });
  }
});

/** The id is a chunk id of ground/grid.js. `revision` is a digest of the encoded `cobbles`. */
export const groundChunk = z.object({ revision: z.string(), cobbles: encodedCobbles });

export const dayTotals = z.object({
  walkM: z.int(),
  bikeM: z.int(),
  points: z.int(),
  discoveries: z.int(),
  goalMet: z.boolean(),
});

export const cityListing = placeName.extend({
  id: z.string(),
  timeZone: z.string(),
  bounds,
  centre: position,
  // A digest of the tile ids.
  version: z.string(),
  bytes: z.int(),
  counts: z.record(category, z.int()),
  // The `revision` of the city's shop list. Absent until it has had a shop.
  shopsRevision: z.string().optional(),
});
