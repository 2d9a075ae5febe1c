import { z } from 'zod';

import { bounds, position } from '../../functions/game/records.js';
import { MODES } from '../../functions/game/rules.js';
import { marker } from './places.js';

const destination = position.extend({ name: z.string().optional() });
const stop = z.union([marker, position.extend({ kind: z.literal('waypoint'), id: z.string() })]);

const outing = z.object({
  reachedStops: z.array(stop),
  remainingStops: z.array(stop),
  end: destination.nullable(),
  haltMinutes: z.number().optional(),
  hasFixedOrder: z.boolean().optional(),
});

const savedOuting = z.object({
  id: z.string(),
  savedAt: z.number(),
  stopIds: z.array(z.string()),
  bounds,
  loop: z.boolean(),
  end: destination.nullable(),
  mode: z.enum(MODES),
  haltMinutes: z.number(),
  metres: z.number(),
  minutes: z.number(),
});

export const guideRecords = {
  'accounts/*/itinerary': z.object({
    activityId: z.string().nullable(),
    chosenPlace: marker.nullable(),
    chosenDestination: destination.nullish(),
    skippedIds: z.array(z.string()),
    outing: outing.nullable(),
  }),
  'accounts/*/saved-outings': z.object({ outings: z.array(savedOuting) }),
};
