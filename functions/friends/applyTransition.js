import { Refusal } from '../game/refusals/index.js';
import { profileRef } from '../platform/paths.js';
import { createClosedFriendship, getRelationType, hasCooldown } from './friendship.js';
import { getFriendshipRef, getRelationsRef } from './paths.js';
import { buildRelation, listEvictedIds } from './relation.js';

/**
 * Returns the owner's relation to `other` after the change, if any. Writes nothing unless the
 * owner's view changes, because any write would reveal a block.
 */
function saveRelation({ db, now }, tx, { owner, other, previous, next }) {
  const previousRelation = owner.relations?.byProfileId[other.uid];
  const type = getRelationType(next, owner.uid);
  if (type === getRelationType(previous, owner.uid)) return previousRelation;

  const relation = buildRelation(type, { previousRelation, otherProfile: other.profile, now });
  const byProfileId = { ...owner.relations?.byProfileId, [other.uid]: relation };
  if (!relation) delete byProfileId[other.uid];
  for (const profileId of listEvictedIds({ byProfileId }, now)) delete byProfileId[profileId];
  tx.set(getRelationsRef({ db, uid: owner.uid }), { byProfileId });
  return relation;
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

  const callerRelation = saveRelation(call, tx, { owner: caller, other, previous, next });
  const otherRelation = saveRelation(call, tx, { owner: other, other: caller, previous, next });
  // Account deletion finds each relation through its friendship.
  if (!callerRelation && !otherRelation && !hasCooldown(next, now)) tx.delete(friendshipRef);
  else tx.set(friendshipRef, next);
  return { relationType: getRelationType(next, uid) };
}
