import { change } from '../game/inputs/fields.js';
import { HOUR_MS } from '../game/rules.js';
import { transact } from '../platform/transact.js';
import { getChunkRef } from './chunks.js';

const RATE_LIMIT = { most: 10, perMs: HOUR_MS };

/** Deletes every cobble and returns the changed profile fields. Badges and challenges remain. */
export const clearGround = {
  input: change({}),
  run: (call) =>
    transact(call, { limit: RATE_LIMIT }, (tx, profile) => {
      for (const chunkId of Object.keys(profile.groundRevisions ?? {}))
        tx.delete(getChunkRef(call, chunkId));
      const fields = { groundRevisions: {}, groundClearedAt: call.now };
      Object.assign(profile, fields);
      profile.stats.cobbles = 0;
      return fields;
    }),
};
