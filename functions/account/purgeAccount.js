import { deleteFriendData } from '../friends/userData.js';
import { HOUR_MS } from '../game/rules.js';
import { deletionRef, profileRef } from '../platform/paths.js';
import { deleteReportData } from '../reports/userData.js';
import { deleteRewardData } from '../rewards/userData.js';

// An ID token stays valid for up to one hour after its user is deleted.
const MARKER_RETENTION_MS = 2 * HOUR_MS;

async function deleteAuthUser(auth, uid) {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

/** Deletes every record of `uid`, which must have a deletion marker. Each step is idempotent. */
export async function purgeAccount({ db, auth, uid, now }) {
  await deleteFriendData({ db, uid });
  await deleteRewardData({ db, uid });
  await deleteReportData({ db, uid });
  await db.recursiveDelete(profileRef(db, uid));
  await deleteAuthUser(auth, uid);
  await deletionRef(db, uid).update({ completedAt: now });
}

/** Completes interrupted deletions, and removes each marker once all of its ID tokens have expired. */
export async function finishAccountDeletions({ db, auth, now }) {
  const markers = await db.collection('deletions').get();
  const errors = [];

  for (const marker of markers.docs) {
    const { completedAt } = marker.data();
    try {
      if (!completedAt) await purgeAccount({ db, auth, uid: marker.id, now });
      else if (now - completedAt >= MARKER_RETENTION_MS) await marker.ref.delete();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0)
    throw new AggregateError(errors, `${errors.length} of ${markers.size} deletions failed.`);
}
