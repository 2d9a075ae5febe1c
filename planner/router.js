import { distanceM } from '../functions/game/geo.js';

// A router measures the quickest way between positions for one mode, in two integer metrics:
// `metres` is its length, and `cost` is its duration as the metres covered in that time at full
// speed. They differ only where a bike is pushed.
//   isRough                   true when it estimates from the straight line
//   minDetourFactor           no leg is shorter than the straight line times this
//   stopAllowanceM            what a plan adds to both metrics for each place
//   isNearPath(place)         whether a path passes close enough to discover the place
//   snapPosition(position)    the nearest position on a path, or null when none is near
//   measureLeg(from, to)      `metres`, or the metric passed third; Infinity when there is no way
//   measureMatrix(positions)  by metric, `{ getRow(a), getColumn(b) }`: the legs from a, and to b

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
  const matrix = { getRow, getColumn: getRow };
  return { cost: matrix, metres: matrix };
}

export const ROUGH_ROUTER = {
  isRough: true,
  minDetourFactor: STREET_FACTOR,
  stopAllowanceM: 0,
  isNearPath: () => true,
  snapPosition: (position) => position,
  measureLeg: estimateLegM,
  measureMatrix: estimateMatrix,
};

/** Returns the router of `network`, which may be null, if it covers `position`, or the rough one. */
export const selectRouter = (network, mode, position) =>
  network?.[mode].coversPosition(position) ? network[mode] : ROUGH_ROUTER;
