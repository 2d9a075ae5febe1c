import { addDays, mondayOf } from '../game/calendar.js';
import { CHALLENGES, listWeekChallenges } from '../game/challenges.js';
import { groupBy } from '../game/groupBy.js';
import { MAX_ACTIVITY_MS, MAX_UPLOAD_AGE_MS } from '../game/rules.js';
import { localDate } from '../profiles/localDate.js';

const EMPTY_WEEK = {
  cityId: null,
  stats: { distanceM: 0, longestM: 0, cobbles: 0, goalsMet: 0, multipliersCaught: 0 },
  parkIds: [],
  placeIds: [],
  completedAt: null,
};

/** Keeps no more ids than a challenge on `stat` needs, so that the profile stays small. */
function addPlaceIds(ids, places, stat) {
  const targets = CHALLENGES.filter((row) => row.stat === stat).map(({ target }) => target);
  return [...new Set([...ids, ...places.map(({ id }) => id)])].slice(0, Math.max(...targets));
}

function addEvents({ stats, parkIds, placeIds, ...week }, events) {
  const sumField = (field) => events.reduce((sum, event) => sum + (event[field] ?? 0), 0);
  const places = events.map(({ place }) => place).filter(Boolean);
  const parks = places.filter(({ category }) => category === 'park');
  return {
    ...week,
    stats: {
      distanceM: stats.distanceM + sumField('metres'),
      longestM: Math.max(stats.longestM, sumField('metres')),
      cobbles: stats.cobbles + sumField('cobbleCount'),
      goalsMet: stats.goalsMet + sumField('goalCount'),
      multipliersCaught: stats.multipliersCaught + Number(events.some(({ factor }) => factor > 1)),
    },
    parkIds: addPlaceIds(parkIds, parks, 'parks'),
    placeIds: addPlaceIds(placeIds, places, 'places'),
  };
}

function creditWeek(profile, monday, { events, city, now }) {
  const week = addEvents(profile.challengeWeeks[monday] ?? EMPTY_WEEK, events);
  week.challengeIds = listWeekChallenges(profile, monday, city).map(({ id }) => id);
  week.cityId ??= city?.id ?? null;
  profile.challengeWeeks[monday] = week;
  if (week.completedAt || !listWeekChallenges(profile, monday).every(({ isMet }) => isMet)) return;
  week.completedAt = now;
  profile.stats.wholeWeeks = (profile.stats.wholeWeeks ?? 0) + 1;
}

/**
 * Adds the `events` of one activity in `city` (or null) to the weeks of their dates, and returns
 * those weeks' Mondays. An event is `{ date }` with any of `metres`, `factor`, `cobbleCount`,
 * `goalCount` and a visited `place`. Weeks that no upload can reach any more are dropped.
 */
export function creditChallengeWeeks(profile, { events, city, now }) {
  const oldestDate = localDate(now - MAX_UPLOAD_AGE_MS - MAX_ACTIVITY_MS, 'UTC');
  const isOpen = ([monday]) => monday >= mondayOf(addDays(oldestDate, -1));
  const eventsByMonday = [...groupBy(events, ({ date }) => mondayOf(date))].filter(isOpen);
  profile.challengeWeeks = Object.fromEntries(
    Object.entries(profile.challengeWeeks ?? {}).filter(isOpen),
  );
  for (const [monday, weekEvents] of eventsByMonday)
    creditWeek(profile, monday, { events: weekEvents, city, now });
  return eventsByMonday.map(([monday]) => monday);
}

/** Returns `{ id, monday, gain, value }` for each challenge that rose since `previousProfile`. */
export const listChallengeGains = (previousProfile, profile, mondays, city) =>
  mondays.flatMap((monday) => {
    const previousChallenges = listWeekChallenges(previousProfile, monday, city);
    return listWeekChallenges(profile, monday)
      .map(({ id, value }, index) => {
        const gain = value - previousChallenges[index].value;
        return { id, monday, gain, value };
      })
      .filter(({ gain }) => gain > 0);
  });
