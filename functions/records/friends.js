import { z } from 'zod';

import { timeMs } from '../game/records.js';
import { MAX_RELATIONS } from '../game/relations.js';

/** All state between two explorers. */
const friendship = z.object({
  id: z.string(),
  // The sender and the recipient of the latest request.
  fromId: z.string(),
  toId: z.string(),
  memberIds: z.array(z.string()),
  // 'declined' when it is closed for any reason.
  state: z.enum(['pending', 'accepted', 'declined']),
  createdAt: timeMs,
  // The members who have blocked the other.
  blockerIds: z.array(z.string()),
  // By sender id, the time from which they may send again.
  cooldownEnds: z.record(z.string(), timeMs),
});

/** One explorer's view of a friendship. */
const relation = z.object({
  type: z.enum(Object.keys(MAX_RELATIONS)),
  createdAt: timeMs,
  displayName: z.string().optional(),
  friendCode: z.string().optional(),
});

export const friendRecords = {
  'friendCodes/*': z.object({ profileId: z.string() }),
  'friendships/*': friendship,
  'profiles/*/relations/all': z.object({ byProfileId: z.record(z.string(), relation) }),
};
