import { friendResponseInput, friendshipChangeInput } from '../game/inputs/friends.js';
import { HOUR_MS } from '../game/rules.js';
import { transact } from '../platform/transact.js';
import { applyTransition } from './applyTransition.js';
import {
  acceptRequest,
  addBlock,
  cancelRequest,
  declineRequest,
  endFriendship,
  removeBlock,
} from './transitions.js';

const RATE_LIMIT = { most: 300, perMs: HOUR_MS };

const runTransition = (call, transition) =>
  transact(call, { limit: RATE_LIMIT }, (tx, profile) =>
    applyTransition(call, tx, { profile, otherId: call.input.profileId, transition }),
  );

const createCallable = (transition) => ({
  input: friendshipChangeInput,
  run: (call) => runTransition(call, transition),
});

export const respondFriendRequest = {
  input: friendResponseInput,
  run: (call) => runTransition(call, call.input.accept ? acceptRequest : declineRequest),
};

export const cancelFriendRequest = createCallable(cancelRequest);
export const removeFriend = createCallable(endFriendship);
export const blockExplorer = createCallable(addBlock);
export const unblockExplorer = createCallable(removeBlock);
