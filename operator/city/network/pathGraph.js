import { distanceM } from '../../../functions/game/geo.js';
import { ACCESS, ANY_MODE_ACCESS, RIDE_ACCESS } from '../../../planner/network/access.js';
import { Column } from '../osm/columns.js';
import { MISSING_ROW } from '../osm/store.js';
import { getEdgeLine } from './paths.js';
import { listSquareCrossings } from './squares.js';

const JUNCTION_DEGREE = 3;

function reverseAccess(access) {
  const rideAccess = access & RIDE_ACCESS;
  const isOneWay = rideAccess === ACCESS.rideForward || rideAccess === ACCESS.rideBackward;
  return isOneWay ? access ^ RIDE_ACCESS : access;
}

/**
 * Cuts the open ways of a StreetStore into segments between consecutive nodes. Segment `s` has the
 * ends `2s` and `2s + 1`. `endRows` holds the node row of each end, and `endAccess` the access from it.
 */
function collectSegments(streets) {
  const { geometry, barriers } = streets;
  const endRows = new Column(Int32Array);
  const endAccess = new Column(Uint8Array);
  const degrees = new Uint8ClampedArray(geometry.nodeCount);

  function addWay(nodeRows, wayAccess) {
    for (let index = 1; index < nodeRows.length; index++) {
      const from = nodeRows[index - 1];
      const to = nodeRows[index];
      const access = wayAccess & ~(barriers.get(from) ?? 0) & ~(barriers.get(to) ?? 0);
      if (from === MISSING_ROW || to === MISSING_ROW || from === to) continue;
      if (!(access & ANY_MODE_ACCESS)) continue;
      endRows.push(from);
      endRows.push(to);
      endAccess.push(access);
      endAccess.push(reverseAccess(access));
      degrees[from] += 1;
      degrees[to] += 1;
    }
  }

  streets.forEachOpenWay(addWay);
  const crossings = listSquareCrossings(streets, (row) => degrees[row] >= JUNCTION_DEGREE);
  for (const { nodeRows, access } of crossings) addWay(nodeRows, access);
  return { endRows: endRows.toArray(), endAccess: endAccess.toArray(), degrees };
}

/** For each segment end, the other end at its node if a path just continues there, or else -1. */
function pairSegmentEnds({ endRows, endAccess, degrees }) {
  const pairedEnds = new Int32Array(endRows.length).fill(-1);
  const unpairedEndByRow = new Map();
  const pairEnds = (a, b) => {
    if (endAccess[a] !== endAccess[b ^ 1]) return;
    pairedEnds[a] = b;
    pairedEnds[b] = a;
  };
  for (let end = 0; end < endRows.length; end++) {
    const row = endRows[end];
    if (degrees[row] !== 2) continue;
    if (end + 1 < endRows.length && endRows[end + 1] === row) pairEnds(end, ++end);
    else if (!unpairedEndByRow.has(row)) unpairedEndByRow.set(row, end);
    else {
      pairEnds(unpairedEndByRow.get(row), end);
      unpairedEndByRow.delete(row);
    }
  }
  return pairedEnds;
}

/** The line of an edge consists of the `lineRows` from the previous edge's `lineEnds` to its own. */
const allocateEdges = (edgeCount, segmentCount) => ({
  fromNodes: new Int32Array(edgeCount),
  toNodes: new Int32Array(edgeCount),
  accessFlags: new Uint8Array(edgeCount),
  lengthsM: new Int32Array(edgeCount),
  lineRows: new Int32Array(segmentCount + edgeCount),
  lineEnds: new Int32Array(edgeCount),
});

/** Joins segments into edges. Returns them with `nodeRows`, the row of each node in `geometry`. */
function collectEdges(segments, geometry) {
  const { endRows, endAccess } = segments;
  const pairedEnds = pairSegmentEnds(segments);
  const nodeByRow = new Map();
  const getNode = (row) => nodeByRow.get(row) ?? nodeByRow.set(row, nodeByRow.size).size - 1;
  const unpairedCount = pairedEnds.reduce((count, end) => (end < 0 ? count + 1 : count), 0);
  const edges = allocateEdges(unpairedCount / 2, endRows.length / 2);
  let lineRowCount = 0;

  function setEdge(edge, firstEnd) {
    let row = endRows[firstEnd];
    let position = geometry.getPosition(row);
    let lengthM = 0;
    edges.fromNodes[edge] = getNode(row);
    edges.lineRows[lineRowCount++] = row;
    for (let end = firstEnd; end >= 0; end = pairedEnds[end ^ 1]) {
      row = endRows[end ^ 1];
      const nextPosition = geometry.getPosition(row);
      lengthM += distanceM(position, nextPosition);
      position = nextPosition;
      edges.lineRows[lineRowCount++] = row;
    }
    edges.toNodes[edge] = getNode(row);
    edges.lineEnds[edge] = lineRowCount;
    edges.accessFlags[edge] = endAccess[firstEnd];
    edges.lengthsM[edge] = Math.max(1, Math.round(lengthM));
  }

  for (let firstEnd = 0, edge = 0; firstEnd < endRows.length; firstEnd++) {
    if (pairedEnds[firstEnd] >= 0) continue;
    let lastEnd = firstEnd ^ 1;
    while (pairedEnds[lastEnd] >= 0) lastEnd = pairedEnds[lastEnd] ^ 1;
    // Each chain of segments is found from both of its ends.
    if (firstEnd < lastEnd) setEdge(edge++, firstEnd);
  }
  return { edges, nodeRows: Int32Array.from(nodeByRow.keys()) };
}

/**
 * Builds the graph of a StreetStore's open ways. A node is a junction, a dead end or a change of
 * access. See `allocateEdges` for its `edges`.
 */
export function buildPathGraph(streets) {
  const { geometry } = streets;
  const { edges, nodeRows } = collectEdges(collectSegments(streets), geometry);
  return {
    nodeCount: nodeRows.length,
    edgeCount: edges.fromNodes.length,
    edges,
    getNodePosition: (node) => geometry.getPosition(nodeRows[node]),
    getEdgeLine: (edge) => getEdgeLine(edges, geometry, edge),
  };
}

/** The edges that are open on foot or by bike. */
export const listOpenEdges = ({ edgeCount, edges }) =>
  new Int32Array(edgeCount)
    .map((_, edge) => edge)
    .filter((edge) => edges.accessFlags[edge] & ANY_MODE_ACCESS);
