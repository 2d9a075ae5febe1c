import { LRUCache } from 'lru-cache';

import { Refusal } from '../game/refusals/index.js';
import { MINUTE_MS } from '../game/rules.js';

export const OPEN_CALL_LIMIT = { most: 300, perMs: MINUTE_MS };
const countersByAddress = new LRUCache({ max: 10_000 });

/** The counter to store after one more call, under a limit of `most` calls in `perMs`. */
export function countCall(counter, { most, perMs }, now) {
  const { calls, until } = counter?.until > now ? counter : { calls: 0, until: now + perMs };
  if (calls >= most) throw new Refusal('too-many-requests', { retryAt: until });
  return { calls: calls + 1, until };
}

/**
 * Limits calls that need no sign-in. The counters are in this instance's memory, because a Firestore
 * counter would cost more than the calls that it refuses.
 */
export function countOpenCall(ipAddress, now) {
  countersByAddress.set(
    ipAddress,
    countCall(countersByAddress.get(ipAddress), OPEN_CALL_LIMIT, now),
  );
}
