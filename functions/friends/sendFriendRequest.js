import { friendRequestInput } from '../game/inputs/friends.js';
import { Refusal } from '../game/refusals/index.js';
import { HOUR_MS } from '../game/rules.js';
import { friendCodeRef } from '../platform/paths.js';
import { transact } from '../platform/transact.js';
import { applyTransition } from './applyTransition.js';
import { sendRequest } from './transitions.js';

// Refused calls count too, which limits code guessing.
const RATE_LIMIT = { most: 30, perMs: HOUR_MS };

export const sendFriendRequest = {
  input: friendRequestInput,
  run: (call) =>
    transact(call, { limit: RATE_LIMIT }, async (tx, profile) => {
      const [codeOwner] = await tx.read(friendCodeRef(call.db, call.input.code));
      if (!codeOwner) throw new Refusal('friend-code-unknown');
      return applyTransition(call, tx, {
        profile,
        otherId: codeOwner.profileId,
        transition: sendRequest,
      });
    }),
};
