import { visitCobblesBetween } from '../../../functions/game/ground/grid.js';
import { ANY_MODE_ACCESS } from '../../../planner/network/access.js';

/** The positions of an edge of `buildPathGraph`. */
export function getEdgeLine({ lineRows, lineEnds }, geometry, edge) {
  const line = [];
  for (let index = edge === 0 ? 0 : lineEnds[edge - 1]; index < lineEnds[edge]; index++)
    line.push(geometry.getPosition(lineRows[index]));
  return line;
}

/**
 * Returns `forEachPath(visit)`, which passes every open edge in full as
 * `{ positions, access, fromNode, toNode }`.
 */
export function createPathVisitor(edges, geometry) {
  const { accessFlags, fromNodes, toNodes } = edges;
  return function forEachPath(visit) {
    for (let edge = 0; edge < accessFlags.length; edge++) {
      const access = accessFlags[edge];
      if (!(access & ANY_MODE_ACCESS)) continue;
      const positions = getEdgeLine(edges, geometry, edge);
      visit({ positions, access, fromNode: fromNodes[edge], toNode: toNodes[edge] });
    }
  };
}

/** The ids of the cobbles that the paths of `forEachPath` pass through. */
export function listCobbleIds(forEachPath) {
  const ids = new Set();
  let previousId;
  function addId(id) {
    if (id !== previousId) ids.add(id);
    previousId = id;
  }
  forEachPath(({ positions }) => {
    for (let index = 1; index < positions.length; index++)
      visitCobblesBetween(positions[index - 1], positions[index], addId);
  });
  return [...ids];
}
