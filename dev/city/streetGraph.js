import TinyQueue from 'tinyqueue';

import { distanceM, fromPair, moveBy } from '../../functions/game/geo.js';

// A graph is an array of nodes: { lat, lon, isOnStreet, neighbours }.

const GRAPH_RADIUS_M = 2500;
const MAX_EDGE_LENGTH_M = 20;
const GRID_SPACING_M = 40;
const GRID_LINE_COUNT = 51;

const STREET_KINDS = ['street', 'main-street'];
const ROUTABLE_KINDS = [...STREET_KINDS, 'path', 'square'];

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

function findLargestComponent(nodes) {
  const unvisited = new Set(nodes);
  let largest = [];
  for (const root of unvisited) {
    unvisited.delete(root);
    const component = [root];
    for (const node of component) {
      for (const neighbour of node.neighbours) {
        if (unvisited.delete(neighbour)) component.push(neighbour);
      }
    }
    if (component.length > largest.length) largest = component;
  }
  return largest;
}

/** Joins lines at their shared positions, and returns the largest connected component. */
function buildGraph(lines) {
  const nodesByPosition = new Map();
  for (const { positions, isStreet } of lines) {
    let previous = null;
    for (const { lat, lon } of subdivideLine(positions)) {
      const key = `${lat},${lon}`;
      const node = nodesByPosition.get(key) ?? { lat, lon, isOnStreet: false, neighbours: [] };
      nodesByPosition.set(key, node);
      node.isOnStreet ||= isStreet;
      if (previous) {
        previous.neighbours.push(node);
        node.neighbours.push(previous);
      }
      previous = node;
    }
  }
  return findLargestComponent(nodesByPosition.values());
}

/** Builds the graph of a backdrop's streets, paths and square edges around `centre`. */
export function buildStreetGraph(backdrop, centre) {
  const lines = backdrop.features
    .filter(({ properties }) => ROUTABLE_KINDS.includes(properties.kind))
    .map(({ properties, geometry: { type, coordinates } }) => ({
      positions: (type === 'Polygon' ? coordinates[0] : coordinates).map(fromPair),
      isStreet: STREET_KINDS.includes(properties.kind),
    }));
  const isInRange = (position) => distanceM(position, centre) <= GRAPH_RADIUS_M;
  return buildGraph(lines.filter(({ positions }) => positions.some(isInRange)));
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
  return buildGraph([...rows, ...columns].map((positions) => ({ positions, isStreet: true })));
}

function tracePath(entry) {
  const path = [];
  for (let step = entry; step; step = step.previous) path.push(step.node);
  return path.reverse();
}

/** Dijkstra's algorithm: the nodes from `start` to the nearest node that `isGoal`, or null. */
export function findShortestPath(start, isGoal) {
  const visited = new Set();
  const queue = new TinyQueue([{ node: start, lengthM: 0 }], (a, b) => a.lengthM - b.lengthM);
  while (queue.length > 0) {
    const entry = queue.pop();
    if (visited.has(entry.node)) continue;
    if (isGoal(entry.node)) return tracePath(entry);
    visited.add(entry.node);
    for (const node of entry.node.neighbours) {
      queue.push({ node, lengthM: entry.lengthM + distanceM(entry.node, node), previous: entry });
    }
  }
  return null;
}
