import assert from 'node:assert/strict';

import { buildNetwork } from '../../../operator/city/network/index.js';
import { readOsm } from '../../../operator/city/osm/read.js';
import { createPathNetwork, readNetworkTile } from '../../../planner/network/index.js';
import { extract } from '../import/town.js';

export const openTiles = (tiles) =>
  createPathNetwork(tiles.map(({ text }) => readNetworkTile(text)));

/** The phone's network for an extract of `elements`. */
export async function loadNetwork(elements, markers = []) {
  const { streets } = await readOsm(extract(elements), () => undefined);
  return openTiles(buildNetwork(streets, markers).tiles);
}

export function assertMetres(actualM, expectedM, toleranceM = 5) {
  const isClose = actualM === expectedM || Math.abs(actualM - expectedM) <= toleranceM;
  assert.ok(isClose, `Expected ${expectedM} m, but got ${actualM} m.`);
}
