import Flatbush from 'flatbush';
import { UNITS_PER_DEGREE } from './store.js';

const toUnits = (degrees) => Math.round(degrees * UNITS_PER_DEGREE);

/**
 * Returns a function that lists, in order, the rows below `rowCount` whose `getBounds(row)` overlap
 * given bounds. It stores integers, which take half the memory of `indexByBounds`.
 */
export function indexRows(rowCount, getBounds) {
  if (rowCount === 0) return () => [];
  const index = new Flatbush(rowCount, undefined, Int32Array);
  for (let row = 0; row < rowCount; row++) {
    const { west = 0, south = 0, east = 0, north = 0 } = getBounds(row) ?? {};
    index.add(toUnits(west), toUnits(south), toUnits(east), toUnits(north));
  }
  index.finish();
  return ({ west, south, east, north }) =>
    index
      .search(toUnits(west), toUnits(south), toUnits(east), toUnits(north))
      .sort((a, b) => a - b);
}
