import { EMPTY_STATS } from '../game/badges.js';
import { newProfile } from '../game/inputs/profile.js';
import { Refusal } from '../game/refusals/index.js';
import { GOAL_KM } from '../game/rules.js';
import { DATA_FORMAT } from '../platform/dataFormat.js';
import { deletionRef, friendCodeRef, profileRef, readAll } from '../platform/paths.js';
import { findUnusedFriendCode } from './friendCode.js';

/** An account has one profile, so a repeat gives the one that exists. */
export const createProfile = {
  input: newProfile,
  run: ({ db, uid, now, input }) =>
    db.runTransaction(async (transaction) => {
      const ref = profileRef(db, uid);
      const [existing, deletion] = await readAll(transaction, [ref, deletionRef(db, uid)]);
      if (deletion) throw new Refusal('account-deleted');
      if (existing) return existing;

      const profile = {
        format: DATA_FORMAT,
        id: uid,
        authSubject: uid,
        displayName: input.displayName,
        friendCode: await findUnusedFriendCode(db, (...refs) => readAll(transaction, refs)),
        shareLevel: 'level',
        dailyGoalKm: GOAL_KM.initial,
        totalPoints: 0,
        spendablePoints: 0,
        held: [],
        level: 0,
        streakDays: 0,
        lastActiveDate: null,
        activeDays: {},
        weekPoints: {},
        stats: EMPTY_STATS,
        badges: {},
        revisions: {},
        timeZone: input.timeZone,
        createdAt: now,
      };
      transaction.create(friendCodeRef(db, profile.friendCode), { profileId: uid });
      transaction.create(ref, profile);
      return profile;
    }),
};
