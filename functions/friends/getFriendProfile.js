import { friendProfileInput } from '../game/inputs/friends.js';
import { Refusal } from '../game/refusals/index.js';
import { buildSharedProfile } from '../game/sharedProfile.js';
import { profileRef, readAll } from '../platform/paths.js';
import { localDate } from '../profiles/localDate.js';
import { getFriendshipRef } from './paths.js';

/** Every caller who is not an accepted friend gets the same refusal. */
export const getFriendProfile = {
  input: friendProfileInput,
  async run({ db, uid, now, input }) {
    const [callerProfile, friendProfile, friendship] = await readAll(db, [
      profileRef(db, uid),
      profileRef(db, input.profileId),
      getFriendshipRef(db, uid, input.profileId),
    ]);
    if (!callerProfile) throw new Refusal('no-profile');
    if (!friendProfile || friendship?.state !== 'accepted') throw new Refusal('not-friends');
    return buildSharedProfile(friendProfile, localDate(now, friendProfile.timeZone));
  },
};
