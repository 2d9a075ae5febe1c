import { z } from 'zod';

import { position } from '../../functions/game/records.js';
import { marker } from './places.js';

const outing = z.object({
  reachedStops: z.array(marker),
  remainingStops: z.array(marker),
  end: position.nullable(),
});

export const guideRecords = {
  'accounts/*/itinerary': z.object({
    activityId: z.string().nullable(),
    chosenPlace: marker.nullable(),
    skippedIds: z.array(z.string()),
    outing: outing.nullable(),
  }),
};
