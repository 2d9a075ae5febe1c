import { Refusal } from '../game/refusals/index.js';

/** The counter to store after one more call, under a limit of `most` calls in `perMs`. */
export function countCall(counter, { most, perMs }, now) {
  const { calls, until } = counter?.until > now ? counter : { calls: 0, until: now + perMs };
  if (calls >= most) throw new Refusal('too-many-requests', { retryAt: until });
  return { calls: calls + 1, until };
}
