import { distanceM } from '../functions/game/geo.js';

// A router measures the way between positions for one mode, in whole metres:
//   isRough                   true when it estimates from the straight line
//   minDetourFactor           no leg is shorter than the straight line times this
//   isNearPath(place)         whether a path passes close enough to discover the place
//   snapPosition(position)    the nearest position on a path, or null when none is near
//   measureLeg(from, to)      the length, or Infinity when there is no way
//   measureMatrix(positions)  `{ getRow(a), getColumn(b) }`: the lengths from a, and those to b

/** How much longer city streets usually are than the straight line. */
const STREET_FACTOR = 1.3;

const estimateLegM = (from, to) => Math.round(distanceM(from, to) * STREET_FACTOR);

function estimateMatrix(positions) {
  const rows = positions.map(() => null);
  function estimateRow(from) {
    const row = [];
    for (let to = 0; to < positions.length; to++)
      row[to] = rows[to] ? rows[to][from] : estimateLegM(positions[from], positions[to]);
    return row;
  }
  const getRow = (index) => (rows[index] ??= estimateRow(index));
  return { getRow, getColumn: getRow };
}

export const ROUGH_ROUTER = {
  isRough: true,
  minDetourFactor: STREET_FACTOR,
  isNearPath: () => true,
  snapPosition: (position) => position,
  measureLeg: estimateLegM,
  measureMatrix: estimateMatrix,
};

/** Returns the router of `network`, which may be null, if it covers `position`, or the rough one. */
export const selectRouter = (network, mode, position) =>
  network?.[mode].coversPosition(position) ? network[mode] : ROUGH_ROUTER;
