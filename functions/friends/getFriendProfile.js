import { friendProfileInput } from '../game/inputs/friends.js';
import { Refusal } from '../game/refusals/index.js';
import { HOUR_MS } from '../game/rules.js';
import { buildSharedProfile } from '../game/sharedProfile.js';
import { profileRef } from '../platform/paths.js';
import { transact } from '../platform/transact.js';
import { localDate } from '../profiles/localDate.js';
import { getFriendshipRef } from './paths.js';

const RATE_LIMIT = { most: 300, perMs: HOUR_MS };

/** Every caller who is not an accepted friend gets the same refusal. */
export const getFriendProfile = {
  input: friendProfileInput,
  async run(call) {
    const { db, uid, now, input } = call;
    const friendshipRef = getFriendshipRef(db, uid, input.profileId);
    const options = { limit: RATE_LIMIT, remember: false, reading: [friendshipRef] };
    await transact(call, options, (tx, profile, [friendship]) => {
      if (friendship?.state !== 'accepted') throw new Refusal('not-friends');
    });

    // Read outside the transaction, which would lock the friend's profile against scoring.
    const friendProfile = (await profileRef(db, input.profileId).get()).data();
    if (!friendProfile) throw new Refusal('not-friends');
    return buildSharedProfile(friendProfile, localDate(now, friendProfile.timeZone));
  },
};
