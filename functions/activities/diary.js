import { addDays, mondayOf, monthOf } from '../game/calendar.js';
import { countsAsActive, EMPTY_DAY, lastActiveDate, markDay, runThrough } from '../game/streak.js';
import { ownedRef } from '../platform/paths.js';
import { localDate } from '../profiles/localDate.js';

// The leaderboard shows two weeks, and friends may be a day apart.
const WEEKS_KEPT_DAYS = 21;

/** An explorer's totals for the given dates, to change and then save with all that follows from them. */
export async function openDiary(call, tx, dates) {
  const months = [...new Set(dates.map(monthOf))];
  const docs = await tx.read(...months.map((month) => ownedRef(call, 'months', month)));
  const before = Object.assign({}, ...docs.map((doc) => doc?.days));
  const days = Object.fromEntries(dates.map((date) => [date, { ...EMPTY_DAY, ...before[date] }]));

  function save(profile) {
    const entries = Object.entries(days);
    for (const month of months) {
      const own = Object.fromEntries(entries.filter(([date]) => monthOf(date) === month));
      tx.set(ownedRef(call, 'months', month), { days: own }, { merge: true });
    }

    const weeks = { ...profile.weekPoints };
    for (const [date, day] of entries) {
      profile.activeDays = markDay(profile.activeDays, date, countsAsActive(day));
      const gained = day.points - (before[date]?.points ?? 0);
      weeks[mondayOf(date)] = (weeks[mondayOf(date)] ?? 0) + gained;
    }
    const oldest = addDays(localDate(call.now, 'UTC'), -WEEKS_KEPT_DAYS);
    profile.weekPoints = Object.fromEntries(
      Object.entries(weeks).filter(([monday]) => monday >= oldest),
    );

    profile.lastActiveDate = lastActiveDate(profile.activeDays);
    profile.streakDays = runThrough(profile.activeDays, profile.lastActiveDate);
    profile.stats.bestStreak = Math.max(
      profile.stats.bestStreak,
      ...entries.map(([date]) => runThrough(profile.activeDays, date)),
    );
  }

  return { days, save };
}
