import FlatQueue from 'flatqueue';

import { getCostFactor, OFF_PATH_COST_FACTORS } from './access.js';
import { MAX_TILE_NODE_COUNT, NODE_INDEX_BITS } from './tileCodec.js';

// A label is the result of searching the contraction hierarchy upward from some snaps:
// `{ snaps, mode, hubs, costs, lengthsM }`, in ascending order of hub.
// The cheapest path between two positions passes through a hub that the origin's outward label and
// the destination's inward label share. The loops are plain because the phone's engine has no JIT.

/** Stands for an unreachable pair in a matrix. It exceeds every budget, and sums of it stay exact. */
const UNREACHABLE_M = 10_000_000;

/** Returns `computeLabel(snaps, mode, isOutward)` for decoded `tiles` of one network. */
export function createLabelSearch(tiles) {
  const tilesByIndex = new Array(tiles[0].tileCount).fill(null);
  for (const tile of tiles) tilesByIndex[tile.tileIndex] = tile;
  const indexBits = NODE_INDEX_BITS;
  const indexMask = MAX_TILE_NODE_COUNT - 1;
  // Costs are stored plus 1, so that 0 marks a node that the search has not reached.
  const costBuffer = new Int32Array(tilesByIndex.length << indexBits);
  const lengthBuffer = new Int32Array(costBuffer.length);

  return function computeLabel(snaps, mode, isOutward) {
    const nodeCosts = costBuffer;
    const nodeLengthsM = lengthBuffer;
    const queue = new FlatQueue();
    const hubNodes = [];
    const settledNodes = [];

    for (const { node, cost, lengthM } of snaps.flatMap((snap) =>
      listSeeds(snap, mode, isOutward),
    )) {
      if (nodeCosts[node] !== 0 && nodeCosts[node] <= cost + 1) continue;
      nodeCosts[node] = cost + 1;
      nodeLengthsM[node] = lengthM;
      queue.push(node, cost + 1);
    }

    while (queue.length > 0) {
      const cost = queue.peekValue();
      const node = queue.pop();
      if (cost > nodeCosts[node]) continue;
      settledNodes.push(node);
      const arcs = tilesByIndex[node >> indexBits]?.arcs[mode];
      if (!arcs) continue;

      const { starts, targets } = arcs;
      const start = starts[node & indexMask];
      const end = starts[(node & indexMask) + 1];
      const reverseCosts = (isOutward ? arcs.inward : arcs.outward).costs;
      if (isStalled(cost, nodeCosts, targets, reverseCosts, start, end)) continue;

      const lengthM = nodeLengthsM[node];
      hubNodes.push(node);
      const { costs, lengthsM } = isOutward ? arcs.outward : arcs.inward;
      for (let arc = start; arc < end; arc++) {
        const target = targets[arc];
        const targetCost = cost + costs[arc];
        const knownCost = nodeCosts[target];
        if (targetCost === cost || (knownCost !== 0 && knownCost <= targetCost)) continue;
        nodeCosts[target] = targetCost;
        nodeLengthsM[target] = lengthM + lengthsM[arc];
        queue.push(target, targetCost);
      }
    }

    const hubs = new Int32Array(hubNodes).sort();
    const label = { snaps, mode, hubs, costs: [], lengthsM: [] };
    for (let index = 0; index < hubNodes.length; index++) {
      label.costs[index] = nodeCosts[hubs[index]] - 1;
      label.lengthsM[index] = nodeLengthsM[hubs[index]];
    }
    for (let index = 0; index < settledNodes.length; index++) nodeCosts[settledNodes[index]] = 0;
    return label;
  };
}

/** The two ends of a snap's edge, with the cost and length between each and the snapped position. */
function listSeeds(snap, mode, isOutward) {
  const { edges, edge, fraction, offsetM } = snap;
  const createSeed = (node, share, isForward) => ({
    node,
    ...measureAlongEdge(snap, { mode, share, isForward, offsetM }),
  });
  return [
    createSeed(edges.fromNodes[edge], fraction, !isOutward),
    createSeed(edges.toNodes[edge], 1 - fraction, isOutward),
  ];
}

/** Stall-on-demand: a node that is cheaper to reach through a higher one is on no cheapest path. */
function isStalled(cost, nodeCosts, targets, reverseCosts, start, end) {
  for (let arc = start; arc < end; arc++) {
    const higherCost = nodeCosts[targets[arc]];
    if (higherCost !== 0 && higherCost + reverseCosts[arc] < cost && reverseCosts[arc] !== 0)
      return true;
  }
  return false;
}

/** The cost and length of `share` of a snap's edge plus `offsetM`, in whole metres. */
function measureAlongEdge({ edges, edge }, { mode, share, isForward, offsetM }) {
  const alongM = edges.lengthsM[edge] * share;
  const costFactor = getCostFactor(edges.accessFlags[edge], mode, isForward);
  return {
    cost: Math.round(offsetM * OFF_PATH_COST_FACTORS[mode] + alongM * costFactor),
    lengthM: Math.round(offsetM + alongM),
  };
}

/**
 * Returns `{ cost, metres }` of the cheapest path from an outward to an inward label. Both are
 * Infinity when there is none. Among equally cheap paths, the shortest counts.
 */
export function measureBetweenLabels(origin, destination) {
  let minCost = Infinity;
  let minLengthM = Infinity;
  function offerPath(cost, lengthM) {
    if (cost > minCost || (cost === minCost && lengthM >= minLengthM)) return;
    minCost = cost;
    minLengthM = lengthM;
  }

  const { hubs, costs, lengthsM, mode } = destination;
  const originHubs = origin.hubs;
  for (let index = 0, match = 0, count = hubs.length; index < count; index++) {
    const hub = hubs[index];
    while (originHubs[match] < hub) match++;
    if (originHubs[match] === hub && origin.costs[match] + costs[index] <= minCost)
      offerPath(origin.costs[match] + costs[index], origin.lengthsM[match] + lengthsM[index]);
  }

  // A path within one edge passes no node.
  for (const from of origin.snaps) {
    for (const to of destination.snaps) {
      if (from.edge !== to.edge || from.edges !== to.edges) continue;
      const { cost, lengthM } = measureAlongEdge(from, {
        mode,
        share: Math.abs(to.fraction - from.fraction),
        isForward: to.fraction > from.fraction,
        offsetM: from.offsetM + to.offsetM,
      });
      offerPath(cost, lengthM);
    }
  }
  return { cost: minCost, metres: minLengthM };
}

/** Appends `column, cost, lengthM` to the bucket of each hub of an inward label. */
function addToBuckets(buckets, { hubs, costs, lengthsM }, column) {
  for (let index = 0; index < hubs.length; index++) {
    const bucket = buckets.get(hubs[index]);
    if (bucket) bucket.push(column, costs[index], lengthsM[index]);
    else buckets.set(hubs[index], [column, costs[index], lengthsM[index]]);
  }
}

function computeRow(buckets, { hubs, costs, lengthsM }, columnCount) {
  const rowCosts = new Array(columnCount).fill(UNREACHABLE_M);
  const row = new Array(columnCount).fill(UNREACHABLE_M);
  for (let index = 0; index < hubs.length; index++) {
    const bucket = buckets.get(hubs[index]);
    if (!bucket) continue;
    const hubCost = costs[index];
    for (let entry = 0, end = bucket.length; entry < end; entry += 3) {
      const cost = hubCost + bucket[entry + 1];
      const column = bucket[entry];
      if (cost > rowCosts[column]) continue;
      const lengthM = lengthsM[index] + bucket[entry + 2];
      if (cost < rowCosts[column] || lengthM < row[column]) row[column] = lengthM;
      rowCosts[column] = cost;
    }
  }
  return { cost: rowCosts, metres: row };
}

/**
 * Returns `rows[a][metric][b]` between positions whose labels have at most one snap each. Pass the
 * same array twice for a symmetric mode, which halves the work.
 */
export function measureLabelMatrix(outwardLabels, inwardLabels) {
  const isSymmetric = outwardLabels === inwardLabels;
  const buckets = new Map();
  if (!isSymmetric) inwardLabels.forEach((label, column) => addToBuckets(buckets, label, column));
  const rows = outwardLabels.map((label, index) => {
    const row = computeRow(buckets, label, inwardLabels.length);
    if (isSymmetric) addToBuckets(buckets, label, index);
    return row;
  });

  function remeasurePair(a, b) {
    const { cost, metres } = measureBetweenLabels(outwardLabels[a], inwardLabels[b]);
    rows[a].cost[b] = Math.min(cost, UNREACHABLE_M);
    rows[a].metres[b] = Math.min(metres, UNREACHABLE_M);
  }
  const snappedEdges = outwardLabels.map(({ snaps }) => snaps[0]?.edge);
  rows.forEach(({ cost, metres }, a) => {
    cost[a] = 0;
    metres[a] = 0;
    for (let b = 0; b < a; b++) {
      if (isSymmetric) {
        rows[b].cost[a] = cost[b];
        rows[b].metres[a] = metres[b];
      }
      if (snappedEdges[a] !== snappedEdges[b]) continue;
      remeasurePair(a, b);
      remeasurePair(b, a);
    }
  });
  return rows;
}
