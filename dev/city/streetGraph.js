import FlatQueue from 'flatqueue';

import { distanceM, moveBy } from '../../functions/game/geo.js';
import { ACCESS } from '../../planner/network/access.js';
import { buildNetworkFromLines } from './networkFromLines.js';

// The app knows only distances, but the simulated walker needs routes, which this module traces.
// A graph is an array of nodes: { lat, lon, isOnStreet, neighbours }.

const GRAPH_RADIUS_M = 2500;
const MAX_EDGE_LENGTH_M = 20;
const GRID_SPACING_M = 40;
const GRID_LINE_COUNT = 51;

/** Interpolates positions along a line, so that a place beside a long edge has a node near it. */
function subdivideLine(positions) {
  const interpolated = positions.slice(1).flatMap((end, index) => {
    const start = positions[index];
    const edgeCount = Math.ceil(distanceM(start, end) / MAX_EDGE_LENGTH_M);
    return Array.from({ length: edgeCount }, (_, edgeIndex) => ({
      lat: start.lat + ((end.lat - start.lat) * edgeIndex) / edgeCount,
      lon: start.lon + ((end.lon - start.lon) * edgeIndex) / edgeCount,
    }));
  });
  return [...interpolated, positions.at(-1)];
}

/** Returns nodes every few metres along the paths of the importer's `network` around `centre`. */
export function buildStreetGraph(network, centre) {
  const nodes = [];
  const junctions = new Map();
  const createNode = ({ lat, lon }) => nodes[nodes.push({ lat, lon, neighbours: [] }) - 1];
  const getJunction = (id, position) =>
    junctions.get(id) ?? junctions.set(id, createNode(position)).get(id);

  network.forEachPath(({ positions, access, fromNode, toNode }) => {
    const isInRange = positions.some((position) => distanceM(position, centre) <= GRAPH_RADIUS_M);
    if (!isInRange || !(access & ACCESS.push)) return;
    const pathNodes = [
      getJunction(fromNode, positions[0]),
      ...subdivideLine(positions).slice(1, -1).map(createNode),
      getJunction(toNode, positions.at(-1)),
    ];
    pathNodes.forEach((node, index) => {
      node.isOnStreet ||= !(access & ACCESS.enclosed);
      node.neighbours.push(...[pathNodes[index - 1], pathNodes[index + 1]].filter(Boolean));
    });
  });
  return nodes;
}

/** Builds a square grid around `centre`: the fallback for an extract without streets. */
export function buildGridGraph(centre) {
  const offsetsM = Array.from(
    { length: GRID_LINE_COUNT },
    (_, index) => (index - (GRID_LINE_COUNT - 1) / 2) * GRID_SPACING_M,
  );
  const lats = offsetsM.map((offsetM) => moveBy(centre, offsetM, 0).lat);
  const lons = offsetsM.map((offsetM) => moveBy(centre, offsetM, 90).lon);
  const rows = lats.map((lat) => lons.map((lon) => ({ lat, lon })));
  const columns = lons.map((lon) => lats.map((lat) => ({ lat, lon })));
  return buildStreetGraph(buildNetworkFromLines([...rows, ...columns]), centre);
}

function tracePath(entry) {
  const path = [];
  for (let step = entry; step; step = step.previous) path.push(step.node);
  return path.reverse();
}

/** Dijkstra's algorithm: the nodes from `start` to the nearest node that `isGoal`, or null. */
export function findShortestPath(start, isGoal) {
  const visited = new Set();
  const queue = new FlatQueue();
  queue.push({ node: start, lengthM: 0 }, 0);
  while (queue.length > 0) {
    const entry = queue.pop();
    if (visited.has(entry.node)) continue;
    if (isGoal(entry.node)) return tracePath(entry);
    visited.add(entry.node);
    for (const node of entry.node.neighbours) {
      const lengthM = entry.lengthM + distanceM(entry.node, node);
      queue.push({ node, lengthM, previous: entry }, lengthM);
    }
  }
  return null;
}
