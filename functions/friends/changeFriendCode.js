import { friendCodeChangeInput } from '../game/inputs/friends.js';
import { HOUR_MS } from '../game/rules.js';
import { friendCodeRef } from '../platform/paths.js';
import { transact } from '../platform/transact.js';
import { findUnusedFriendCode } from '../profiles/friendCode.js';

const RATE_LIMIT = { most: 10, perMs: HOUR_MS };

/** Friendships and open requests are unchanged, and their other members never get the new code. */
export const changeFriendCode = {
  input: friendCodeChangeInput,
  run: (call) =>
    transact(call, { limit: RATE_LIMIT }, async (tx, profile) => {
      const { db, uid } = call;
      const friendCode = await findUnusedFriendCode(db, tx.read);
      tx.delete(friendCodeRef(db, profile.friendCode));
      tx.create(friendCodeRef(db, friendCode), { profileId: uid });
      profile.friendCode = friendCode;
      return { friendCode };
    }),
};
