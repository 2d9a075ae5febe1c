import simplify from 'simplify-js';

import { rulerAt } from './geo.js';

/** Drops the `positions` that deviate from the line by less than `toleranceM`. */
export function simplifyLine(positions, toleranceM) {
  const { kx, ky } = rulerAt(positions[0].lat);
  const projected = positions.map(({ lat, lon }) => ({ lat, lon, x: lon * kx, y: lat * ky }));
  return simplify(projected, toleranceM).map(({ lat, lon }) => ({ lat, lon }));
}
