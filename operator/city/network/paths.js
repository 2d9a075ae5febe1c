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
