import { bearingDeg, distanceM, moveBy, rulerAt, toPair } from '../../functions/game/geo.js';
import { distanceToPlace } from '../../functions/game/reach.js';
import { DISCOVERY_RADIUS_M } from '../../functions/game/rules.js';
import { seededRandom } from '../../planner/random.js';
import { buildNetworkFromLines, listBackdropLines } from '../city/networkFromLines.js';
import { buildGridGraph, buildStreetGraph, findShortestPath } from '../city/streetGraph.js';

const CLEARANCE_M = DISCOVERY_RADIUS_M + 10;
const MAX_START_OFFSET_M = 30;
const MAX_WAYPOINT_DISTANCE_M = 1400;
const MAX_WAYPOINT_COUNT = 20;
const SECTOR_DEG = 230;

const findNearestNode = (nodes, position) =>
  nodes.reduce((a, b) => (distanceM(b, position) < distanceM(a, position) ? b : a));

function buildRoutingGraph({ backdrop, home }, avoidedPlace) {
  const streetNodes = buildStreetGraph(buildNetworkFromLines(listBackdropLines(backdrop)), home);
  const isHomeOnStreet = streetNodes.some((node) => distanceM(node, home) <= MAX_START_OFFSET_M);
  const nodes = isHomeOnStreet ? streetNodes : buildGridGraph(home);
  if (!avoidedPlace) return nodes;

  const allowedNodes = new Set(
    nodes.filter((node) => distanceToPlace(avoidedPlace, node) > CLEARANCE_M),
  );
  for (const node of allowedNodes)
    node.neighbours = node.neighbours.filter((neighbour) => allowedNodes.has(neighbour));
  return [...allowedNodes];
}

/**
 * Returns `planLoop(lengthM, sectorFraction)`, which plans a path of about `lengthM` from
 * `world.home` and back. Loops cover the side of the city that faces away from `avoidedPlace`.
 * Raising `sectorFraction` from 0 to 1 widens the covered sector, so late loops still find places.
 */
export function createLoopPlanner(world, avoidedPlace) {
  const { home } = world;
  const nodes = buildRoutingGraph(world, avoidedPlace);
  const startNode = findNearestNode(nodes, home);
  const centreBearing = avoidedPlace ? bearingDeg(avoidedPlace, home) : 0;
  const random = seededRandom(1);

  const findPath = (from, to) => findShortestPath(from, (node) => node === to)?.slice(1) ?? [];
  const estimateLoopLengthM = (path) =>
    rulerAt(home.lat).lineDistance([...path, startNode].map(toPair));

  return function planLoop(lengthM, sectorFraction) {
    const radiusM = Math.min(lengthM / 3, MAX_WAYPOINT_DISTANCE_M);
    const path = [startNode];
    for (let index = 0; index < MAX_WAYPOINT_COUNT; index += 1) {
      if (estimateLoopLengthM(path) >= lengthM) break;
      // The first waypoint lies on the sector's new edge, and the others anywhere inside it.
      const fraction = index === 0 ? sectorFraction : sectorFraction * random();
      const bearing = centreBearing + SECTOR_DEG * (fraction - 0.5);
      const waypoint = moveBy(home, radiusM * (0.6 + 0.4 * random()), bearing);
      path.push(...findPath(path.at(-1), findNearestNode(nodes, waypoint)));
    }
    return [...path, ...findPath(path.at(-1), startNode)];
  };
}
