import { addDays } from './calendar.js';
import { DAY_MS } from './rules.js';
import { wasActive } from './streak.js';

// A week has one challenge from each group, in rotation. A row is met when one statistic of the week
// reaches its target. None needs a discovery or a bike. Titles are in i18n/challenges.js.
const groups = [
  [
    ['days-4', 'event-available', 'activeDays', 4],
    ['goals-3', 'track-changes', 'goalsMet', 3],
    ['days-5', 'event-available', 'activeDays', 5],
  ],
  [
    ['cobbles-60', 'hive', 'cobbles', 60],
    ['cobbles-40', 'hive', 'cobbles', 40],
    ['cobbles-80', 'hive', 'cobbles', 80],
    ['distance-20', 'route', 'distanceM', 20_000],
  ],
  [
    ['multiplier', 'bolt', 'multipliersCaught', 1],
    ['parks-3', 'park', 'parks', 3],
    ['longest-5', 'hiking', 'longestM', 5000],
    ['places-8', 'place', 'places', 8],
    ['weekend', 'wb-sunny', 'weekendDays', 2],
  ],
].map((rows) => rows.map(([id, icon, stat, target]) => ({ id, icon, stat, target })));

export const CHALLENGES = groups.flat();
export const CHALLENGES_PER_WEEK = groups.length;

// The most that a city allows of each statistic that depends on one.
const CITY_LIMITS = {
  multipliersCaught: () => Infinity,
  parks: ({ counts }) => counts.park,
  places: ({ counts }) => Object.values(counts).reduce((sum, count) => sum + count, 0),
};

const isPossible = ({ stat, target }, city) =>
  !CITY_LIMITS[stat] || (city && CITY_LIMITS[stat](city) >= target);

/** The challenges of the week from `monday` in `city`, or outside every city if it is null. */
export function selectChallengeIds(monday, city) {
  const weekNumber = Math.floor(Date.parse(monday) / (7 * DAY_MS));
  return groups.map((rows) => {
    const rotatedRows = [...rows.slice(weekNumber % rows.length), ...rows];
    return rotatedRows.find((row) => isPossible(row, city)).id;
  });
}

/** Undefined for an id that only a newer release knows. */
export const findChallenge = (id) => CHALLENGES.find((challenge) => challenge.id === id);

function computeWeekStats({ activeDays }, monday, week) {
  const countActiveDays = (offsets) =>
    offsets.filter((offset) => wasActive(activeDays, addDays(monday, offset))).length;
  return {
    ...week?.stats,
    activeDays: countActiveDays([0, 1, 2, 3, 4, 5, 6]),
    weekendDays: countActiveDays([5, 6]),
    parks: week?.parkIds.length,
    places: week?.placeIds.length,
  };
}

/**
 * The challenges of `profile` for the week from `monday`, each with its `value` and `isMet`. `city`
 * selects them until an activity in a city has done so.
 */
export function listWeekChallenges(profile, monday, city = null) {
  const week = profile.challengeWeeks?.[monday];
  const isSettled = week && (week.cityId || week.completedAt || !city);
  const stats = computeWeekStats(profile, monday, week);
  return (isSettled ? week.challengeIds : selectChallengeIds(monday, city))
    .map(findChallenge)
    .filter(Boolean)
    .map((challenge) => {
      const value = Math.min(stats[challenge.stat] ?? 0, challenge.target);
      return { ...challenge, value, isMet: value === challenge.target };
    });
}
