import { displayNameUpdate } from '../game/inputs/account.js';
import { HOUR_MS } from '../game/rules.js';
import { profileRef } from '../platform/paths.js';
import { transact } from '../platform/transact.js';

const RATE_LIMIT = { most: 10, perMs: HOUR_MS };

export const updateDisplayName = {
  input: displayNameUpdate,
  run: (call) =>
    transact(call, { limit: RATE_LIMIT }, (transaction) => {
      const { displayName } = call.input;
      transaction.update(profileRef(call.db, call.uid), { displayName });
      return { displayName };
    }),
};
