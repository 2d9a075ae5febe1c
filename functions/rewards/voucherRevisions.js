import { incrementRevisions } from '../game/revisions.js';
import { profileRef, readAll } from '../platform/paths.js';

/**
 * Makes the owners' phones read `vouchers` again after a change outside `transact`. Call it after
 * the last read of `transaction` and before its first write.
 */
export async function incrementVoucherRevisions(db, transaction, vouchers) {
  const ownerIds = new Set(vouchers.map(({ profileId }) => profileId).filter(Boolean));
  const refs = [...ownerIds].map((uid) => profileRef(db, uid));
  (await readAll(transaction, refs)).forEach((profile, index) => {
    // A profile is missing while its account is being deleted.
    if (!profile) return;
    incrementRevisions(profile, ['vouchers']);
    transaction.update(refs[index], { revisions: profile.revisions });
  });
}
