import { pickNames } from './placeNames.js';
import { GOAL_BONUS } from './rules.js';

/** Itemises an activity's points. `distance` is the result of priceDistance. */
export function buildPointLines(distance, discoveries, goalDates) {
  const { earningM, boosts } = distance;
  const basePoints = boosts.reduce((points, boost) => points - boost.points, distance.points);
  const lines = [];
  if (earningM > 0) lines.push({ kind: 'distance', metres: earningM, points: basePoints });
  for (const boost of boosts) lines.push({ kind: 'multiplier', ...boost });
  for (const discovery of discoveries) {
    const { placeId, category, lat, lon, factor, points } = discovery;
    lines.push({
      kind: 'discovery',
      placeId,
      ...pickNames(discovery),
      category,
      lat,
      lon,
      factor,
      points,
    });
  }
  for (const date of goalDates) lines.push({ kind: 'goal', date, points: GOAL_BONUS });
  return lines;
}
