import { distanceM, fromPair, rulerAt, toPair } from '../../functions/game/geo.js';
import { distanceToPlace } from '../../functions/game/reach.js';
import { DISCOVERY_RADIUS_M, MODES } from '../../functions/game/rules.js';
import { createLabelSearch, measureBetweenLabels, measureLabelMatrix } from './labels.js';
import { findNearestSnap, indexEdges, listSnaps } from './snap.js';
import { decodeNetworkTile } from './tileCodec.js';

// A position farther than this from every path is outside the network.
const MAX_SNAP_OFFSET_M = 500;
// A fix can belong to any path that is at most this much farther than the nearest one.
const FIX_TOLERANCE_M = 10;
// Merged junctions cut corners, and a search favours the legs that they underestimate.
const STOP_ALLOWANCE_M = 6;
const MIN_OUTLINE_STEP_M = 40;
const MAX_RING_SAMPLE_COUNT = 60;

/** Caches `compute` by the identity of its argument. */
function memoizeByObject(compute) {
  const results = new WeakMap();
  return (object) => {
    if (!results.has(object)) results.set(object, compute(object));
    return results.get(object);
  };
}

function sampleRing(ring) {
  const ruler = rulerAt(ring[0].lat);
  const line = [...ring, ring[0]].map(toPair);
  const lengthM = ruler.lineDistance(line);
  const count = Math.min(Math.ceil(lengthM / MIN_OUTLINE_STEP_M), MAX_RING_SAMPLE_COUNT);
  return Array.from({ length: count }, (_, index) =>
    fromPair(ruler.along(line, (lengthM * index) / count)),
  );
}

function createMatrix(rows, isSymmetric) {
  const columns = isSymmetric ? rows : [];
  return {
    getRow: (index) => rows[index],
    getColumn: (index) => (columns[index] ??= rows.map((row) => row[index])),
  };
}

function createNetworkRouter(tiles, computeLabel, mode) {
  const isSymmetric = mode === 'walk';
  const findSnaps = (position, maxOffsetM) =>
    [findNearestSnap(tiles, position, mode, maxOffsetM)].filter(Boolean);
  const getSnaps = memoizeByObject((position) => findSnaps(position, MAX_SNAP_OFFSET_M));
  const getOutwardLabel = memoizeByObject((from) => computeLabel(getSnaps(from), mode, true));
  const getInwardLabel = isSymmetric
    ? getOutwardLabel
    : memoizeByObject((to) => computeLabel(getSnaps(to), mode, false));

  const listFixSnaps = (position) =>
    getSnaps(position).flatMap(({ offsetM }) =>
      listSnaps(tiles, position, mode, offsetM + FIX_TOLERANCE_M),
    );
  const listDiscoverySnaps = memoizeByObject((place) => [
    ...listSnaps(tiles, place, mode, DISCOVERY_RADIUS_M),
    ...place.outline.flatMap(sampleRing).flatMap((spot) => findSnaps(spot, DISCOVERY_RADIUS_M)),
  ]);
  const getFixLabel = memoizeByObject((fix) => computeLabel(listFixSnaps(fix), mode, true));
  const getArrivalLabel = memoizeByObject((destination) => {
    const listArrivalSnaps = destination.outline ? listDiscoverySnaps : listFixSnaps;
    return computeLabel(listArrivalSnaps(destination), mode, false);
  });

  function isNearPath(place) {
    const [snap] = getSnaps(place);
    if (!snap) return false;
    if (snap.offsetM <= DISCOVERY_RADIUS_M) return true;
    return (
      distanceToPlace(place, snap) <= DISCOVERY_RADIUS_M || listDiscoverySnaps(place).length > 0
    );
  }

  function measureMatrix(positions) {
    const outwardLabels = positions.map(getOutwardLabel);
    const inwardLabels = isSymmetric ? outwardLabels : positions.map(getInwardLabel);
    const rows = measureLabelMatrix(outwardLabels, inwardLabels);
    return {
      cost: createMatrix(
        rows.map(({ cost }) => cost),
        isSymmetric,
      ),
      metres: createMatrix(
        rows.map(({ metres }) => metres),
        isSymmetric,
      ),
    };
  }

  return {
    isRough: false,
    minDetourFactor: 1,
    stopAllowanceM: STOP_ALLOWANCE_M,
    coversPosition: (position) => getSnaps(position).length > 0,
    isNearPath,
    snapPosition: (position) => getSnaps(position).map(({ lat, lon }) => ({ lat, lon }))[0] ?? null,
    measureMatrix,
    measureLeg: (from, to, metric = 'metres') =>
      distanceM(from, to) === 0
        ? 0
        : measureBetweenLabels(getOutwardLabel(from), getInwardLabel(to))[metric],
    /** The metres from a fix to a place's nearest point of discovery, or to any other position. */
    measureApproach: (fix, destination) =>
      measureBetweenLabels(getFixLabel(fix), getArrivalLabel(destination)).metres,
  };
}

/** Decodes and indexes the text of a network tile. Throws when it is corrupt. */
export function readNetworkTile(text) {
  const tile = decodeNetworkTile(text);
  return { ...tile, edgeIndex: indexEdges(tile.edges) };
}

/**
 * Returns a router (see ../router.js) for each mode, over one or more tiles of the same version of
 * a city. Routers cache their work by the identity of the positions that they are given.
 */
export function createPathNetwork(tiles) {
  const computeLabel = createLabelSearch(tiles);
  return Object.fromEntries(
    MODES.map((mode) => [mode, createNetworkRouter(tiles, computeLabel, mode)]),
  );
}
