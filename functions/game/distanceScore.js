import { distancePoints } from './points.js';
import { DAILY_CAP_M, GOAL_BONUS } from './rules.js';
import { dayMetres } from './streak.js';

/** Splits counted distance into whole-metre parts, in order, each with one date and one factor. */
export function partsOf(fixes, dateAt, factorAt) {
  const parts = [];
  let [exact, whole] = [0, 0];
  fixes.forEach((fix, i) => {
    if (!fix.countedM) return;
    const midway = (fixes[i - 1].t + fix.t) / 2;
    const [date, factor] = [dateAt(midway), factorAt(fix, midway)];
    let part = parts[parts.length - 1];
    if (part?.date !== date || part.factor !== factor) {
      part = { date, factor, metres: 0 };
      parts.push(part);
    }
    exact += fix.countedM;
    part.metres += Math.round(exact) - whole;
    whole = Math.round(exact);
  });
  return parts.filter(({ metres }) => metres > 0);
}

/** Splits `extraPoints` into `{ factor, metres, points }`. The highest factor takes the remainder. */
function priceBoosts(mode, metresByFactor, extraPoints) {
  const entries = [...metresByFactor].sort(([a], [b]) => a - b);
  let remainingPoints = extraPoints;
  return entries.map(([factor, metres], index) => {
    const isLast = index === entries.length - 1;
    const points = isLast ? remainingPoints : distancePoints(mode, metres * (factor - 1));
    remainingPoints -= points;
    return { factor, metres, points };
  });
}

/**
 * Prices the parts. `metresBefore(date)` is what that day already holds in this mode, for the daily
 * cap. Points are rounded down once, and the last day takes the remainder.
 */
export function priceDistance(mode, parts, metresBefore) {
  const days = new Map();
  const metresByFactor = new Map();
  let [validM, earningM, weightedM] = [0, 0, 0];

  for (const { date, factor, metres } of parts) {
    const day = days.get(date) ?? { date, metres: 0, weightedM: 0 };
    const room = Math.max(0, DAILY_CAP_M[mode] - metresBefore(date) - day.metres);
    const earning = Math.min(metres, room);
    days.set(date, {
      date,
      metres: day.metres + metres,
      weightedM: day.weightedM + earning * factor,
    });
    validM += metres;
    earningM += earning;
    weightedM += earning * factor;
    if (factor > 1 && earning)
      metresByFactor.set(factor, (metresByFactor.get(factor) ?? 0) + earning);
  }

  const points = distancePoints(mode, weightedM);
  let rest = points;
  return {
    validM,
    earningM,
    points,
    boosts: priceBoosts(mode, metresByFactor, points - distancePoints(mode, earningM)),
    days: [...days.values()].map(({ date, metres, weightedM: share }, i) => {
      const earned = i === days.size - 1 ? rest : distancePoints(mode, share);
      rest -= earned;
      return { date, metres, points: earned };
    }),
  };
}

/** Adds one of the `days` of priceDistance to the totals `day`. Returns whether that met the goal. */
export function addDayDistance(day, { metres, points }, { mode, goalKm }) {
  day[`${mode}M`] += metres;
  day.points += points;
  if (day.goalMet || dayMetres(day) < Math.round(goalKm * 1000)) return false;
  day.goalMet = true;
  day.points += GOAL_BONUS;
  return true;
}
