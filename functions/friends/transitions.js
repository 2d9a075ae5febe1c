import { Refusal } from '../game/refusals/index.js';
import { listRelations, MAX_RELATIONS, REQUEST_COOLDOWN_DAYS } from '../game/relations.js';
import { DAY_MS } from '../game/rules.js';
import { getRelationType } from './friendship.js';

// A transition maps `(friendship, { caller, other, now })` to the next friendship, or throws a
// Refusal. `caller` and `other` are `{ uid, relations }`. No transition reads a block by `other`,
// so a blocked caller gets the same responses as anyone else.

/** Starts a cooldown, during which `waitingMember` cannot send a request. */
function closeFriendship(friendship, waitingMember, now) {
  const endTime = now + REQUEST_COOLDOWN_DAYS * DAY_MS;
  const cooldownEnds = { ...friendship.cooldownEnds, [waitingMember.uid]: endTime };
  return { ...friendship, state: 'declined', cooldownEnds };
}

function assertBelowLimit(member, type, refusalReason) {
  if (listRelations(member.relations, type).length >= MAX_RELATIONS[type])
    throw new Refusal(refusalReason);
}

export function acceptRequest(friendship, { caller, other }) {
  const type = getRelationType(friendship, caller.uid);
  if (type === 'friend') return friendship;
  if (type !== 'incoming') throw new Refusal('friend-request-closed');
  assertBelowLimit(caller, 'friend', 'friend-limit');
  assertBelowLimit(other, 'friend', 'other-friend-limit');
  return { ...friendship, state: 'accepted', cooldownEnds: {} };
}

export function sendRequest(friendship, { caller, other, now }) {
  const type = getRelationType(friendship, caller.uid);
  if (type === 'incoming') return acceptRequest(friendship, { caller, other });
  if (type === 'friend') throw new Refusal('already-friends');
  if (type === 'sent') throw new Refusal('friend-request-duplicate');
  if (type === 'blocked') throw new Refusal('explorer-blocked');

  const retryAt = friendship.cooldownEnds[caller.uid] ?? 0;
  if (retryAt > now) throw new Refusal('friend-request-cooldown', { retryAt });
  assertBelowLimit(caller, 'friend', 'friend-limit');
  assertBelowLimit(caller, 'sent', 'sent-request-limit');
  assertBelowLimit(other, 'incoming', 'incoming-request-limit');
  return { ...friendship, state: 'pending', fromId: caller.uid, toId: other.uid, createdAt: now };
}

export function declineRequest(friendship, { caller, other, now }) {
  if (getRelationType(friendship, caller.uid) !== 'incoming')
    throw new Refusal('friend-request-closed');
  return closeFriendship(friendship, other, now);
}

export function cancelRequest(friendship, { caller, now }) {
  if (getRelationType(friendship, caller.uid) !== 'sent')
    throw new Refusal('friend-request-closed');
  return closeFriendship(friendship, caller, now);
}

export function endFriendship(friendship, { caller, other, now }) {
  const isFriend = getRelationType(friendship, caller.uid) === 'friend';
  return isFriend ? closeFriendship(friendship, other, now) : friendship;
}

export function addBlock(friendship, { caller, other, now }) {
  const type = getRelationType(friendship, caller.uid);
  if (type === 'blocked') return friendship;
  assertBelowLimit(caller, 'blocked', 'block-limit');

  const blocked = { ...friendship, blockerIds: [...friendship.blockerIds, caller.uid] };
  if (type === 'friend') return closeFriendship(blocked, other, now);
  if (type === 'sent') return closeFriendship(blocked, caller, now);
  // An incoming request stays pending, so that its sender sees no change.
  return blocked;
}

export function removeBlock(friendship, { caller }) {
  return { ...friendship, blockerIds: friendship.blockerIds.filter((uid) => uid !== caller.uid) };
}
