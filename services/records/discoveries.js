import { z } from 'zod';

import { category, placeName, position, story, timeMs } from '../../functions/game/records.js';

const albumEntry = z.object({
  placeId: z.string(),
  ...placeName.shape,
  category,
  ...position.shape,
  discoveredAt: timeMs,
  points: z.number(),
});

const pendingDiscovery = z.object({
  activityId: z.string(),
  entry: albumEntry,
  status: z.enum(['pending', 'confirmed', 'refused']),
  isSeen: z.boolean(),
});

export const discoveryRecords = {
  'accounts/*/pending-discoveries': z.object({ records: z.array(pendingDiscovery) }),
  'accounts/*/stories/*': story,
};
