import Flatbush from 'flatbush';
import { boundsOf } from '../../../functions/game/geo.js';
import { MODE_ACCESS } from '../../../planner/network/access.js';
import { createDisjointSets } from './disjointSets.js';

// A set of connected paths is a network of its own, as on an island, if it is long, or if it is of
// some length and stands apart. Otherwise it is a fragment: a locked yard, a platform, a mapping
// gap, or for a bike a terrace between steps.
const MAIN_COMPONENT_LENGTH_M = 10_000;
const MIN_ISLAND_LENGTH_M = 500;
const MIN_ISLAND_GAP_M = 50;

/** Returns the root node of each node's connected component over `edgeList`. */
function findComponentRoots({ nodeCount, edges }, edgeList) {
  const { findRoot, attachRoot, listRoots } = createDisjointSets(nodeCount);
  for (const edge of edgeList)
    attachRoot(findRoot(edges.fromNodes[edge]), findRoot(edges.toNodes[edge]));
  return listRoots();
}

/** Returns those of `candidateRoots` whose components have no node near a main component's. */
function findIslandRoots(graph, roots, candidateRoots, mainRoots) {
  const islandRoots = new Set(candidateRoots);
  const nodes = roots.map((_, node) => node).filter((node) => islandRoots.has(roots[node]));
  if (nodes.length === 0) return islandRoots;

  const index = new Flatbush(nodes.length);
  for (const node of nodes) {
    const { west, south, east, north } = boundsOf([graph.getNodePosition(node)], MIN_ISLAND_GAP_M);
    index.add(west, south, east, north);
  }
  index.finish();
  roots.forEach((root, node) => {
    if (!mainRoots.has(root)) return;
    const { lat, lon } = graph.getNodePosition(node);
    for (const item of index.search(lon, lat, lon, lat)) islandRoots.delete(roots[nodes[item]]);
  });
  return islandRoots;
}

/** Closes the fragments among `edgeList` to `mode`, so that no position is snapped to one. */
export function closeFragments(graph, edgeList, mode) {
  const { fromNodes, accessFlags, lengthsM } = graph.edges;
  const modeEdges = edgeList.filter((edge) => accessFlags[edge] & MODE_ACCESS[mode]);
  const roots = findComponentRoots(graph, modeEdges);
  const lengthByRoot = new Float64Array(graph.nodeCount);
  for (const edge of modeEdges) lengthByRoot[roots[fromNodes[edge]]] += lengthsM[edge];
  const maxLengthM = lengthByRoot.reduce((max, lengthM) => Math.max(max, lengthM), 0);

  const mainRoots = new Set();
  const candidateRoots = [];
  lengthByRoot.forEach((lengthM, root) => {
    if (lengthM >= Math.min(maxLengthM, MAIN_COMPONENT_LENGTH_M)) mainRoots.add(root);
    else if (lengthM >= MIN_ISLAND_LENGTH_M) candidateRoots.push(root);
  });
  const islandRoots = findIslandRoots(graph, roots, candidateRoots, mainRoots);
  for (const edge of modeEdges) {
    const root = roots[fromNodes[edge]];
    if (!mainRoots.has(root) && !islandRoots.has(root)) accessFlags[edge] &= ~MODE_ACCESS[mode];
  }
}
