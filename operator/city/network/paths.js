import { visitCobblesBetween } from '../../../functions/game/ground/grid.js';
import { ANY_MODE_ACCESS } from '../../../planner/network/access.js';

/** The positions of an edge of `buildPathGraph`. */
export const getEdgeLine = ({ lineRows, lineEnds }, geometry, edge) =>
  lineRows.getGroup(lineEnds, edge).map((row) => geometry.getPosition(row));

/**
 * Returns `forEachPath(visit)`, which passes every open edge in full as
 * `{ positions, access, fromNode, toNode }`.
 */
export function createPathVisitor(edges, geometry) {
  const { accessFlags, fromNodes, toNodes } = edges;
  return function forEachPath(visit) {
    for (let edge = 0; edge < accessFlags.length; edge++) {
      const access = accessFlags.get(edge);
      if (!(access & ANY_MODE_ACCESS)) continue;
      const positions = getEdgeLine(edges, geometry, edge);
      visit({ positions, access, fromNode: fromNodes.get(edge), toNode: toNodes.get(edge) });
    }
  };
}

/** The ids of the cobbles that the paths of `forEachPath` pass through. */
export function listCobbleIds(forEachPath) {
  const ids = new Set();
  const addId = (id) => ids.add(id);
  forEachPath(({ positions }) => {
    for (let index = 1; index < positions.length; index++)
      visitCobblesBetween(positions[index - 1], positions[index], addId);
  });
  return [...ids];
}
