import { randomUUID } from 'node:crypto';

import { encodeTrack } from '../../functions/game/trackCodec.js';
import { invoke } from '../../functions/platform/invoke.js';
import { callables } from '../../functions/subjects.js';

/** Calls the real handlers as `uid` with no HTTP between, on the clock of `backend`. */
export const callerFor =
  (backend, uid, token = {}) =>
  (name, data) =>
    invoke(backend, name, callables[name], { data, auth: uid && { uid, token } });

export const addRequestId = (input) => ({ requestId: randomUUID(), ...input });

/** What a phone sends to submitActivity for these fixes. */
export const activityInput = (points, overrides) => ({
  requestId: randomUUID(),
  mode: 'walk',
  startedAt: Math.round(points[0]?.t ?? Date.now()),
  timeZone: 'Europe/Berlin',
  goalKm: 3,
  track: encodeTrack(points),
  ...overrides,
});
