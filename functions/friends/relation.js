import { isExpiredRelation, listRelations, MAX_RELATIONS } from '../game/relations.js';

const NAMED_TYPES = ['friend', 'incoming'];

/** The relation that replaces `previousRelation`, or null. `type` is from getRelationType. */
export function buildRelation(type, { previousRelation, otherProfile, now: createdAt }) {
  if (NAMED_TYPES.includes(type)) return { type, createdAt, displayName: otherProfile.displayName };
  if (type === 'sent') return { type, createdAt, friendCode: otherProfile.friendCode };
  // These copy the stored name or code, because `otherProfile` may have a newer one.
  if (type === 'blocked') return { ...previousRelation, type, createdAt };
  if (!NAMED_TYPES.includes(previousRelation?.type)) return null;
  return { ...previousRelation, type: 'former', createdAt };
}

/** The profile ids of the former relations that have expired or exceed their limit. */
export const listEvictedIds = (relationsDocument, now) =>
  listRelations(relationsDocument, 'former')
    .filter((relation, index) => index >= MAX_RELATIONS.former || isExpiredRelation(relation, now))
    .map(({ profileId }) => profileId);
