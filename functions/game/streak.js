import { addDays, monthOf } from './calendar.js';

// Active days are kept as { 'YYYY-MM': a bit for each day }, so years of them fit in the profile.

export const ACTIVE_DAY_M = 1000;
const bitOf = (date) => 1 << (Number(date.slice(8)) - 1);

export const EMPTY_DAY = { walkM: 0, bikeM: 0, points: 0, discoveries: 0, goalMet: false };

export const dayMetres = (day) => day.walkM + day.bikeM;

export const countsAsActive = (day) => dayMetres(day) >= ACTIVE_DAY_M || day.discoveries > 0;

export const wasActive = (activeDays, date) => Boolean(activeDays[monthOf(date)] & bitOf(date));

export function markDay(activeDays, date, active) {
  const bits = activeDays[monthOf(date)] ?? 0;
  return { ...activeDays, [monthOf(date)]: active ? bits | bitOf(date) : bits & ~bitOf(date) };
}

export function lastActiveDate(activeDays) {
  const month = Object.keys(activeDays)
    .filter((key) => activeDays[key])
    .sort()
    .pop();
  return month ? addDays(`${month}-01`, 31 - Math.clz32(activeDays[month])) : null;
}

/** The length of the unbroken run of active days that holds `date`. */
export function runThrough(activeDays, date) {
  if (!date || !wasActive(activeDays, date)) return 0;
  const reach = (step) => {
    let days = 0;
    while (wasActive(activeDays, addDays(date, step * (days + 1)))) days += 1;
    return days;
  };
  return reach(-1) + 1 + reach(1);
}

/** The streak as it reads today: a missed day ends it with nothing having been rewritten. */
export const streakOn = (profile, today) =>
  profile.lastActiveDate && profile.lastActiveDate >= addDays(today, -1) ? profile.streakDays : 0;
