import { Refusal } from '../game/refusals/index.js';
import { profileRef } from '../platform/paths.js';
import { createClosedFriendship, getRelationType, isDeletable } from './friendship.js';
import { getFriendshipRef, getRelationsRef } from './paths.js';

/** The field of `otherProfile` that identifies it to a user whose relation to it is of `type`. */
function getVisibleIdentity(type, otherProfile) {
  if (type === 'friend' || type === 'incoming') return { displayName: otherProfile.displayName };
  if (type === 'sent') return { friendCode: otherProfile.friendCode };
  return {};
}

/** Writes nothing unless the owner's view changes, because any write would reveal a block. */
function saveRelation({ db, now }, tx, { owner, other, previous, next }) {
  const previousType = getRelationType(previous, owner.uid);
  const type = getRelationType(next, owner.uid);
  if (type === previousType) return;

  const byProfileId = { ...owner.relations?.byProfileId };
  if (type) {
    // Blocking reveals no more than the relation that it replaces.
    const identity = getVisibleIdentity(type === 'blocked' ? previousType : type, other.profile);
    byProfileId[other.uid] = { type, createdAt: now, ...identity };
  } else {
    delete byProfileId[other.uid];
  }
  tx.set(getRelationsRef({ db, uid: owner.uid }), { byProfileId });
}

/**
 * Applies `transition` to the friendship between the caller and `otherId`, and updates both
 * relations documents. The response is stored in a receipt, so it must not identify `otherId`.
 */
export async function applyTransition(call, tx, { profile, otherId, transition }) {
  const { db, uid, now } = call;
  if (otherId === uid) throw new Refusal('friend-is-self');

  const friendshipRef = getFriendshipRef(db, uid, otherId);
  const [storedFriendship, otherProfile, callerRelations, otherRelations] = await tx.read(
    friendshipRef,
    profileRef(db, otherId),
    getRelationsRef(call),
    getRelationsRef({ db, uid: otherId }),
  );
  if (!otherProfile) throw new Refusal('explorer-not-found');

  const caller = { uid, profile, relations: callerRelations };
  const other = { uid: otherId, profile: otherProfile, relations: otherRelations };
  const previous = storedFriendship ?? createClosedFriendship(friendshipRef.id, uid, otherId, now);
  const next = transition(previous, { caller, other, now });

  if (isDeletable(next, now)) tx.delete(friendshipRef);
  else tx.set(friendshipRef, next);
  saveRelation(call, tx, { owner: caller, other, previous, next });
  saveRelation(call, tx, { owner: other, other: caller, previous, next });
  return { relationType: getRelationType(next, uid) };
}
