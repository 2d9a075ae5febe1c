import FlatQueue from 'flatqueue';
import { getCostFactor } from '../../../planner/network/access.js';
import { Column } from '../osm/columns.js';

// Builds a contraction hierarchy: nodes are removed one by one, and shortcuts keep the distances
// between the others. A phone then finds any distance by visiting about a hundred nodes.
//
// A node's adjacency list is flat: `neighbour, outward weight, inward weight, …`. A weight is
// `cost * COST_UNIT + lengthM`, so that one addition sums both and the cost decides a comparison.

const COST_UNIT = 2 ** 24;
const ARC_SIZE = 3;
// A witness search that gives up adds a needless shortcut, never a wrong distance.
const MAX_SETTLED_COUNT = 40;
const DEGREE_WEIGHT = 3;

function addDirectedArc(arcs, neighbour, outwardWeight, inwardWeight) {
  for (let index = 0; index < arcs.length; index += ARC_SIZE) {
    if (arcs[index] !== neighbour) continue;
    arcs[index + 1] = Math.min(arcs[index + 1], outwardWeight);
    arcs[index + 2] = Math.min(arcs[index + 2], inwardWeight);
    return;
  }
  arcs.push(neighbour, outwardWeight, inwardWeight);
}

function connectNodes(adjacency, from, to, forwardWeight, backwardWeight) {
  addDirectedArc(adjacency[from], to, forwardWeight, backwardWeight);
  addDirectedArc(adjacency[to], from, backwardWeight, forwardWeight);
}

function removeArc(arcs, neighbour) {
  let index = 0;
  while (arcs[index] !== neighbour) index += ARC_SIZE;
  for (let field = ARC_SIZE - 1; field >= 0; field--) {
    const lastValue = arcs.pop();
    if (index + field < arcs.length) arcs[index + field] = lastValue;
  }
}

function buildAdjacency({ nodeCount, edgeCount, edges }, mode) {
  const adjacency = Array.from({ length: nodeCount }, () => []);
  for (let edge = 0; edge < edgeCount; edge++) {
    const from = edges.fromNodes[edge];
    const to = edges.toNodes[edge];
    const access = edges.accessFlags[edge];
    const lengthM = edges.lengthsM[edge];
    const forwardWeight = lengthM * (getCostFactor(access, mode, true) * COST_UNIT + 1);
    const backwardWeight = lengthM * (getCostFactor(access, mode, false) * COST_UNIT + 1);
    if (from !== to && Math.min(forwardWeight, backwardWeight) < Infinity)
      connectNodes(adjacency, from, to, forwardWeight, backwardWeight);
  }
  return adjacency;
}

/** Returns `addShortcuts(arcs)`, which joins the neighbours of a removed node where needed. */
function createShortcutAdder(adjacency, isSymmetric) {
  const queue = new FlatQueue();
  const weights = new Float64Array(adjacency.length);
  const searchIds = new Int32Array(adjacency.length);
  // The weight through the removed node for each target that has no witness yet, and otherwise 0.
  const shortcutWeights = new Float64Array(adjacency.length);
  let searchId = 0;

  function searchWitnesses(source, targetCount, maxWeight) {
    let remainingCount = targetCount;
    searchIds[source] = ++searchId;
    weights[source] = 0;
    queue.clear();
    queue.push(source, 0);
    for (let settledCount = 0; queue.length > 0 && settledCount < MAX_SETTLED_COUNT;) {
      const weight = queue.peekValue();
      const node = queue.pop();
      if (weight > weights[node]) continue;
      settledCount += 1;
      const arcs = adjacency[node];
      for (let index = 0; index < arcs.length; index += ARC_SIZE) {
        const next = arcs[index] | 0;
        const nextWeight = weight + arcs[index + 1];
        if (nextWeight > maxWeight) continue;
        if (searchIds[next] === searchId && weights[next] <= nextWeight) continue;
        if (nextWeight <= shortcutWeights[next]) {
          shortcutWeights[next] = 0;
          if (--remainingCount === 0) return;
        }
        searchIds[next] = searchId;
        weights[next] = nextWeight;
        queue.push(next, nextWeight);
      }
    }
  }

  function addShortcutsFrom(arcs, sourceIndex) {
    const source = arcs[sourceIndex] | 0;
    const firstIndex = isSymmetric ? sourceIndex + ARC_SIZE : 0;
    let targetCount = 0;
    let maxWeight = 0;
    for (let index = firstIndex; index < arcs.length; index += ARC_SIZE) {
      const weight = arcs[sourceIndex + 2] + arcs[index + 1];
      if (index === sourceIndex || weight === Infinity) continue;
      shortcutWeights[arcs[index] | 0] = weight;
      targetCount += 1;
      maxWeight = Math.max(maxWeight, weight);
    }
    if (targetCount > 0) searchWitnesses(source, targetCount, maxWeight);
    for (let index = firstIndex; index < arcs.length; index += ARC_SIZE) {
      const target = arcs[index] | 0;
      const weight = shortcutWeights[target];
      if (weight > 0)
        connectNodes(adjacency, source, target, weight, isSymmetric ? weight : Infinity);
      shortcutWeights[target] = 0;
    }
  }

  return function addShortcuts(arcs) {
    for (let index = 0; index < arcs.length; index += ARC_SIZE) addShortcutsFrom(arcs, index);
  };
}

const splitWeight = (weight) =>
  weight === Infinity
    ? { cost: 0, lengthM: 0 }
    : { cost: Math.floor(weight / COST_UNIT), lengthM: weight & (COST_UNIT - 1) };

/** Returns `listUpwardArcs(node, nodeIds)`, which gives the tile codec's `{ target, outward, inward }`. */
export function contractGraph(graph, mode) {
  const { nodeCount } = graph;
  const adjacency = buildAdjacency(graph, mode);
  const addShortcuts = createShortcutAdder(adjacency, mode === 'walk');
  const upwardArcs = new Column(Float64Array);
  const arcStarts = new Int32Array(nodeCount);
  const arcEnds = new Int32Array(nodeCount);

  // A low degree needs few shortcuts, and a low level keeps the hierarchy shallow.
  const levels = new Int32Array(nodeCount);
  const getPriority = (node) => (DEGREE_WEIGHT * adjacency[node].length) / ARC_SIZE + levels[node];
  const queue = new FlatQueue();
  for (let node = 0; node < nodeCount; node++) queue.push(node, getPriority(node));

  while (queue.length > 0) {
    const priority = queue.peekValue();
    const node = queue.pop();
    const arcs = adjacency[node];
    if (!arcs || priority !== getPriority(node)) continue;

    adjacency[node] = null;
    for (let index = 0; index < arcs.length; index += ARC_SIZE)
      removeArc(adjacency[arcs[index] | 0], node);
    addShortcuts(arcs);
    for (let index = 0; index < arcs.length; index += ARC_SIZE) {
      const neighbour = arcs[index] | 0;
      levels[neighbour] = Math.max(levels[neighbour], levels[node] + 1);
      queue.push(neighbour, getPriority(neighbour));
    }
    arcStarts[node] = upwardArcs.length;
    for (const value of arcs) upwardArcs.push(value);
    arcEnds[node] = upwardArcs.length;
  }

  return function listUpwardArcs(node, nodeIds) {
    const arcs = [];
    for (let index = arcStarts[node]; index < arcEnds[node]; index += ARC_SIZE) {
      arcs.push({
        target: nodeIds[upwardArcs.get(index) | 0],
        outward: splitWeight(upwardArcs.get(index + 1)),
        inward: splitWeight(upwardArcs.get(index + 2)),
      });
    }
    return arcs;
  };
}
