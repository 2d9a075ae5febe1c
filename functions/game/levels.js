export const pointsForLevel = (level) => 250 * level * (level + 1);

export function levelFor(points) {
  let level = 0;
  while (pointsForLevel(level + 1) <= points) level += 1;
  return level;
}

/** A discovery's points count towards a level only once its activity has been scored. */
export const settledPoints = ({ totalPoints, held }) =>
  held.reduce((rest, { points }) => rest - points, totalPoints);
