import Flatbush from 'flatbush';
import { boundsOf, distanceM, rulerAt, toPair } from '../../../functions/game/geo.js';
import { DISCOVERY_RADIUS_M, MODES } from '../../../functions/game/rules.js';
import { canSnapTo } from '../../../planner/network/access.js';

// An edge no longer than the straight line between its junctions plus this runs along that line.
const MAX_STRAIGHT_EXCESS_M = 8;

/** Returns the nearest of `edgeList` within the discovery radius of each of `markers`. */
function findNearestEdges(graph, edgeList, markers) {
  if (markers.length === 0) return [];
  const index = new Flatbush(markers.length);
  for (const marker of markers) {
    const { west, south, east, north } = boundsOf([marker], DISCOVERY_RADIUS_M);
    index.add(west, south, east, north);
  }
  index.finish();

  const nearest = markers.map(() => ({ edge: null, offsetM: DISCOVERY_RADIUS_M }));
  for (const edge of edgeList) {
    const line = graph.getEdgeLine(edge);
    const { west, south, east, north } = boundsOf(line);
    for (const item of index.search(west, south, east, north)) {
      const ruler = rulerAt(markers[item].lat);
      const marker = toPair(markers[item]);
      const offsetM = ruler.distance(marker, ruler.pointOnLine(line.map(toPair), marker).point);
      if (offsetM <= nearest[item].offsetM) nearest[item] = { edge, offsetM };
    }
  }
  return nearest.flatMap(({ edge }) => edge ?? []);
}

/**
 * Selects the edges whose lines a phone needs in order to snap positions. One of a street and its
 * pavements is enough, except beside one of `markers`, whose nearest path always stays.
 */
export function selectSnapEdges(graph, edgeList, markers) {
  const { fromNodes, toNodes, accessFlags, lengthsM } = graph.edges;
  const coveredModesByPair = new Map();
  const selectedEdges = [];
  const redundantEdges = [];
  for (const edge of edgeList) {
    const access = accessFlags[edge];
    const modes = MODES.reduce((bits, mode) => 2 * bits + Number(canSnapTo(access, mode)), 0);
    if (modes === 0) continue;

    const from = fromNodes[edge];
    const to = toNodes[edge];
    const straightM = distanceM(graph.getNodePosition(from), graph.getNodePosition(to));
    if (lengthsM[edge] > straightM + MAX_STRAIGHT_EXCESS_M) {
      selectedEdges.push(edge);
      continue;
    }
    const pair = Math.min(from, to) * graph.nodeCount + Math.max(from, to);
    const coveredModes = from === to ? modes : (coveredModesByPair.get(pair) ?? 0);
    if (modes & ~coveredModes) {
      selectedEdges.push(edge);
      coveredModesByPair.set(pair, coveredModes | modes);
    } else {
      redundantEdges.push(edge);
    }
  }
  return [...selectedEdges, ...new Set(findNearestEdges(graph, redundantEdges, markers))];
}
