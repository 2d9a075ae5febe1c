import { boundsOf, rulerAt } from '../../../functions/game/geo.js';
import { MODES } from '../../../functions/game/rules.js';
import { simplifyLine } from '../../../functions/game/simplifyLine.js';
import {
  encodeNetworkTile,
  MAX_TILE_NODE_COUNT,
  NODE_INDEX_BITS,
} from '../../../planner/network/tileCodec.js';
import { contractGraph } from './contraction.js';
import { selectSnapEdges } from './snapEdges.js';

// An edge's shape serves only for snapping. Its length is that of the full line.
const SHAPE_TOLERANCE_M = 1.5;
// Bounds the shape points of a tile of long, winding paths, and so keeps it within a document.
const MAX_TILE_PATH_LENGTH_M = 800_000;
const MAX_UNSORTED_NODE_COUNT = 4;
// A sort key is `whole metres * KEY_UNIT + node`, so that a typed array sorts without a callback.
const KEY_UNIT = 2 ** 26;

/**
 * Halves the nodes across their longer side until each part fits a tile, and then further, so that
 * near nodes get near ids. Returns the nodes of each tile.
 */
function partitionNodes(graph, nodes, pathLengthsM) {
  const xs = new Int32Array(graph.nodeCount);
  const ys = new Int32Array(graph.nodeCount);
  const { kx, ky } = rulerAt(graph.getNodePosition(nodes[0]).lat);
  for (const node of nodes) {
    const { lat, lon } = graph.getNodePosition(node);
    xs[node] = (lon + 180) * kx;
    ys[node] = (lat + 90) * ky;
  }
  const keys = new Float64Array(nodes.length);
  const tiles = [];

  function getSpan(coordinates, start, end) {
    let min = Infinity;
    let max = -Infinity;
    for (let index = start; index < end; index++) {
      min = Math.min(min, coordinates[nodes[index]]);
      max = Math.max(max, coordinates[nodes[index]]);
    }
    return max - min;
  }

  function sortRange(start, end) {
    const coordinates = getSpan(xs, start, end) > getSpan(ys, start, end) ? xs : ys;
    for (let index = start; index < end; index++)
      keys[index] = coordinates[nodes[index]] * KEY_UNIT + nodes[index];
    keys.subarray(start, end).sort();
    for (let index = start; index < end; index++) nodes[index] = keys[index] & (KEY_UNIT - 1);
  }

  const fitsTile = (part) =>
    part.length <= MAX_UNSORTED_NODE_COUNT ||
    (part.length <= MAX_TILE_NODE_COUNT &&
      part.reduce((sum, node) => sum + pathLengthsM[node], 0) <= MAX_TILE_PATH_LENGTH_M);

  function splitRange(start, end, isInsideTile) {
    const isTile = !isInsideTile && fitsTile(nodes.subarray(start, end));
    if (isTile) tiles.push(nodes.subarray(start, end));
    if (end - start <= MAX_UNSORTED_NODE_COUNT) return;
    sortRange(start, end);
    const middle = (start + end) >> 1;
    splitRange(start, middle, isInsideTile || isTile);
    splitRange(middle, end, isInsideTile || isTile);
  }

  splitRange(0, nodes.length, false);
  return tiles;
}

/**
 * Partitions and contracts the edges in `edgeList`, of which there is at least one. Returns
 * `packTiles(markers)`, which encodes them into tiles of `{ bounds, text }`.
 */
export function prepareTiles(graph, edgeList) {
  const { fromNodes, toNodes, accessFlags, lengthsM } = graph.edges;
  const isConnected = new Uint8Array(graph.nodeCount);
  const pathLengthsM = new Int32Array(graph.nodeCount);
  for (const edge of edgeList) {
    isConnected[fromNodes[edge]] = isConnected[toNodes[edge]] = 1;
    pathLengthsM[fromNodes[edge]] += lengthsM[edge];
  }
  const nodes = pathLengthsM.map((_, node) => node).filter((node) => isConnected[node]);
  const tileNodes = partitionNodes(graph, nodes, pathLengthsM);

  const nodeIds = new Int32Array(graph.nodeCount);
  tileNodes.forEach((part, tileIndex) =>
    part.forEach((node, index) => (nodeIds[node] = (tileIndex << NODE_INDEX_BITS) + index)),
  );

  function describeEdge(edge) {
    const line = graph.getEdgeLine(edge);
    return {
      from: nodeIds[fromNodes[edge]],
      to: nodeIds[toNodes[edge]],
      access: accessFlags[edge],
      lengthM: lengthsM[edge],
      points: line.length > 2 ? simplifyLine(line, SHAPE_TOLERANCE_M) : line,
    };
  }

  const hierarchies = MODES.map((mode) => ({ mode, listUpwardArcs: contractGraph(graph, mode) }));

  function packTile(snapEdges, tileIndex) {
    const part = tileNodes[tileIndex];
    const edges = snapEdges.map(describeEdge).sort((a, b) => a.from - b.from);
    const arcs = Object.fromEntries(
      hierarchies.map(({ mode, listUpwardArcs }) => [
        mode,
        Array.from(part, (node) => listUpwardArcs(node, nodeIds)),
      ]),
    );
    const positions = Array.from(part, graph.getNodePosition);
    for (const { points } of edges) positions.push(...points);
    return {
      bounds: boundsOf(positions),
      text: encodeNetworkTile({ tileIndex, tileCount: tileNodes.length, edges, arcs }),
    };
  }

  return function packTiles(markers) {
    const edgesByTile = tileNodes.map(() => []);
    for (const edge of selectSnapEdges(graph, edgeList, markers))
      edgesByTile[nodeIds[fromNodes[edge]] >> NODE_INDEX_BITS].push(edge);
    return edgesByTile.map(packTile);
  };
}
