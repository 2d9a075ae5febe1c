import { distanceM } from '../../../functions/game/geo.js';
import { MODE_ACCESS } from '../../../planner/network/access.js';
import { createDisjointSets } from './disjointSets.js';

// With its pavements and crossings, one street corner is mapped as a dozen nodes.
const MAX_JUNCTION_SPAN_M = 70;
const MAX_INNER_EDGE_M = 18;

/** Returns the edges that may lie inside a junction, shortest first. */
function listShortEdges({ nodeCount, edges }, edgeList) {
  const { fromNodes, toNodes, accessFlags, lengthsM } = edges;
  const nodeAccess = new Uint8Array(nodeCount);
  for (const edge of edgeList) {
    nodeAccess[fromNodes[edge]] |= accessFlags[edge];
    nodeAccess[toNodes[edge]] |= accessFlags[edge];
  }
  const edgesByLength = Array.from({ length: MAX_INNER_EDGE_M + 1 }, () => []);
  for (const edge of edgeList) edgesByLength[lengthsM[edge]]?.push(edge);
  return { shortEdges: [].concat(...edgesByLength), nodeAccess };
}

/** Union-find over the short edges. Returns the root node of each node's junction. */
function clusterNodes(graph, edgeList) {
  const { fromNodes, toNodes, accessFlags, lengthsM } = graph.edges;
  const { shortEdges, nodeAccess } = listShortEdges(graph, edgeList);
  const sets = createDisjointSets(graph.nodeCount);
  // An upper bound of the path length between any two nodes of a junction.
  const spansM = new Int32Array(graph.nodeCount);
  for (const edge of shortEdges) {
    const a = sets.findRoot(fromNodes[edge]);
    const b = sets.findRoot(toNodes[edge]);
    if (a === b) continue;
    const spanM = spansM[a] + spansM[b] + lengthsM[edge];
    // Merging must not join what the edge does not join, such as two cycle paths across steps.
    const addsConnection = Object.values(MODE_ACCESS).some(
      (mask) => nodeAccess[a] & mask && nodeAccess[b] & mask && !(accessFlags[edge] & mask),
    );
    if (spanM > MAX_JUNCTION_SPAN_M || addsConnection) continue;
    sets.attachRoot(a, b);
    spansM[b] = spanM;
    nodeAccess[b] |= nodeAccess[a];
  }
  return sets.listRoots();
}

/**
 * Returns a graph of the same form and edge numbers as `graph`, in which each junction is one node.
 * An edge's length runs between the centres of its junctions, and keeps its excess over the straight
 * line. Its line is unchanged.
 */
export function mergeJunctions(graph, edgeList) {
  const roots = clusterNodes(graph, edgeList);
  const junctionByRoot = new Int32Array(graph.nodeCount);
  let junctionCount = 0;
  roots.forEach((root, node) => {
    if (root === node) junctionByRoot[root] = junctionCount++;
  });

  const latSums = new Float64Array(junctionCount);
  const lonSums = new Float64Array(junctionCount);
  const memberCounts = new Int32Array(junctionCount);
  roots.forEach((root, node) => {
    const { lat, lon } = graph.getNodePosition(node);
    latSums[junctionByRoot[root]] += lat;
    lonSums[junctionByRoot[root]] += lon;
    memberCounts[junctionByRoot[root]] += 1;
  });
  const getNodePosition = (junction) => ({
    lat: latSums[junction] / memberCounts[junction],
    lon: lonSums[junction] / memberCounts[junction],
  });

  const fromNodes = new Int32Array(graph.edgeCount);
  const toNodes = new Int32Array(graph.edgeCount);
  const lengthsM = new Int32Array(graph.edgeCount);
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    const fromNode = graph.edges.fromNodes[edge];
    const toNode = graph.edges.toNodes[edge];
    const from = junctionByRoot[roots[fromNode]];
    const to = junctionByRoot[roots[toNode]];
    const extensionM =
      distanceM(getNodePosition(from), getNodePosition(to)) -
      distanceM(graph.getNodePosition(fromNode), graph.getNodePosition(toNode));
    fromNodes[edge] = from;
    toNodes[edge] = to;
    lengthsM[edge] = Math.max(1, Math.round(graph.edges.lengthsM[edge] + extensionM));
  }
  const edges = { ...graph.edges, fromNodes, toNodes, lengthsM };
  return { ...graph, nodeCount: junctionCount, edges, getNodePosition };
}
