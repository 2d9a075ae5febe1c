import { z } from 'zod';

import { placeName, timeMs } from '../../functions/game/records.js';
import { MODES } from '../../functions/game/rules.js';
import { photoChange } from './photos.js';
import { activityMetadata, clockAnchor } from './recorder.js';

const arrival = z.object({
  activityId: z.string(),
  placeId: z.string(),
  mode: z.enum(MODES),
  clockAnchor,
  // The encoded fixes around the arrival.
  track: z.string(),
});

const profileChange = z.discriminatedUnion('field', [
  z.object({ field: z.literal('shareLevel'), value: z.enum(['level', 'badges', 'full']) }),
  z.object({ field: z.literal('dailyGoalKm'), value: z.number() }),
]);

const createItemSchema = (kind, payload) =>
  z.object({
    // Also the `requestId` of the call.
    id: z.string(),
    kind: z.literal(kind),
    payload,
    createdAt: timeMs,
    refusalReason: z.string().optional(),
  });

export const uploadRecords = {
  'accounts/*/uploads/*': z.discriminatedUnion('kind', [
    createItemSchema('activity', activityMetadata.omit({ id: true })),
    createItemSchema('discovery', arrival).extend({ place: placeName }),
    createItemSchema('photo', photoChange).extend({ place: placeName }),
    createItemSchema('profile', profileChange),
  ]),
};
