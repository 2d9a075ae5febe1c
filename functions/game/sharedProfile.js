import { listWeekChallenges } from './challenges.js';
import { BADGES } from './badges.js';
import { addDays, mondayOf } from './calendar.js';
import { streakOn } from './streak.js';

// The allow-list of profile data that reaches a friend. The server's responses and the preview on
// the Privacy screen are both built here. `today` is a local date, 'YYYY-MM-DD'.

const FIELDS_BY_SHARE_LEVEL = {
  level: ['displayName', 'level'],
  badges: ['displayName', 'level', 'badgeIds'],
  full: ['displayName', 'level', 'badgeIds', 'stats'],
};

const FIELD_READERS = {
  displayName: (profile) => profile.displayName,
  level: (profile) => profile.level,
  badgeIds: (profile) => BADGES.map(({ id }) => id).filter((id) => id in profile.badges),
  stats: (profile, today) => ({
    totalPoints: profile.totalPoints,
    discoveries: profile.stats.discoveries,
    walkM: profile.stats.walkM,
    bikeM: profile.stats.bikeM,
    streakDays: streakOn(profile, today),
    bestStreak: profile.stats.bestStreak,
  }),
};

/** The fields of `profile` that its `shareLevel` allows. */
export function buildSharedProfile(profile, today) {
  const fields = FIELDS_BY_SHARE_LEVEL[profile.shareLevel];
  return Object.fromEntries(fields.map((field) => [field, FIELD_READERS[field](profile, today)]));
}

/** The Mondays of the two weeks that the leaderboard covers. */
export function getLeaderboardMondays(today) {
  const thisWeek = mondayOf(today);
  return { thisWeek, lastWeek: addDays(thisWeek, -7) };
}

const countMetChallenges = (profile, monday) =>
  listWeekChallenges(profile, monday).filter(({ isMet }) => isMet).length;

/** What the leaderboard shows of `profile`. Only `metChallengeCounts` depends on its share level. */
export function buildLeaderboardEntry(profile, today) {
  const mondays = Object.values(getLeaderboardMondays(today));
  const mapMondays = (getValue) =>
    Object.fromEntries(mondays.map((monday) => [monday, getValue(monday)]));
  return {
    profileId: profile.id,
    displayName: profile.displayName,
    level: profile.level,
    weekPoints: mapMondays((monday) => profile.weekPoints[monday] ?? 0),
    ...(profile.shareLevel === 'full' && {
      metChallengeCounts: mapMondays((monday) => countMetChallenges(profile, monday)),
    }),
  };
}
