import { leaderboardInput } from '../game/inputs/friends.js';
import { listRelations } from '../game/relations.js';
import { HOUR_MS } from '../game/rules.js';
import { buildLeaderboardEntry } from '../game/sharedProfile.js';
import { profileRef, readAll } from '../platform/paths.js';
import { transact } from '../platform/transact.js';
import { localDate } from '../profiles/localDate.js';
import { getRelationsRef } from './paths.js';

const RATE_LIMIT = { most: 300, perMs: HOUR_MS };

/** Returns unranked `entries` for the caller and every friend. `input.timeZone` selects the weeks. */
export const getLeaderboard = {
  input: leaderboardInput,
  async run(call) {
    const { db, now, input } = call;
    const options = { limit: RATE_LIMIT, remember: false, reading: [getRelationsRef(call)] };
    const { ownProfile, friends } = await transact(call, options, (tx, profile, [relations]) => ({
      ownProfile: profile,
      friends: listRelations(relations, 'friend'),
    }));

    // Read outside the transaction, which would lock every friend's profile against scoring.
    const friendRefs = friends.map(({ profileId }) => profileRef(db, profileId));
    const profiles = [ownProfile, ...(await readAll(db, friendRefs))];
    const today = localDate(now, input.timeZone);
    // A profile is missing while its account is being deleted.
    return {
      entries: profiles.filter(Boolean).map((profile) => buildLeaderboardEntry(profile, today)),
    };
  },
};
