import { FieldPath, FieldValue } from 'firebase-admin/firestore';

import { getRelationsRef } from './paths.js';

const DELETE_BATCH_SIZE = 200;

/** Deletes one batch of the user's friendships with the other members' relations. Returns its size. */
async function deleteFriendshipBatch({ db, uid }, transaction) {
  const friendships = await transaction.get(
    db.collection('friendships').where('memberIds', 'array-contains', uid).limit(DELETE_BATCH_SIZE),
  );
  if (friendships.empty) return 0;

  const otherIds = friendships.docs
    .flatMap((snapshot) => snapshot.get('memberIds'))
    .filter((memberId) => memberId !== uid);
  const relationsSnapshots = await transaction.getAll(
    ...otherIds.map((otherId) => getRelationsRef({ db, uid: otherId })),
  );
  for (const { exists, ref } of relationsSnapshots) {
    if (exists) transaction.update(ref, new FieldPath('byProfileId', uid), FieldValue.delete());
  }
  for (const { ref } of friendships.docs) transaction.delete(ref);
  return friendships.size;
}

/**
 * Removes `uid` from friend codes, friendships and relations. Idempotent. Call it after the profile
 * is deleted, when no new friendship can be written.
 */
export async function deleteFriendData({ db, uid }) {
  const friendCodes = await db.collection('friendCodes').where('profileId', '==', uid).get();
  await Promise.all(friendCodes.docs.map(({ ref }) => ref.delete()));

  let deletedCount;
  do {
    deletedCount = await db.runTransaction((transaction) =>
      deleteFriendshipBatch({ db, uid }, transaction),
    );
  } while (deletedCount === DELETE_BATCH_SIZE);
  await getRelationsRef({ db, uid }).delete();
}

/** Exports the user's relations. The friendship documents would reveal who has blocked the user. */
export async function exportFriendData({ db, uid }) {
  const snapshot = await getRelationsRef({ db, uid }).get();
  return Object.values(snapshot.get('byProfileId') ?? {});
}
