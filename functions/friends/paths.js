import { v5 as createNameBasedUuid } from 'uuid';

import { ownedRef } from '../platform/paths.js';

const FRIENDSHIP_NAMESPACE = '6f1d2c0e-8a47-4b59-9c3e-52b7d0a4e918';

/** A pair has one document in either order, so crossed requests contend for the same one. */
export function getFriendshipRef(db, firstId, secondId) {
  const pairKey = [firstId, secondId].sort().join('/');
  return db.collection('friendships').doc(createNameBasedUuid(pairKey, FRIENDSHIP_NAMESPACE));
}

/** `{ byProfileId }`: the relations of `owner`, which is `{ db, uid }`. Only the owner reads it. */
export const getRelationsRef = (owner) => ownedRef(owner, 'relations', 'all');
