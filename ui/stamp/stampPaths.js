import { decodeStamp, STAMP_LAYERS } from '../../functions/game/stampCodec.js';

const HOLE_RADIUS = 0.27;

/** Maps each layer to the SVG path data of its shapes in `stamp`. */
export function buildLayerPaths(stamp) {
  const paths = Object.fromEntries(STAMP_LAYERS.map((layer) => [layer, '']));
  for (const { layer, points } of decodeStamp(stamp)) paths[layer] += `M${points.join('L')}`;
  return paths;
}

/** The SVG path data of a perforated sheet, measured in units of the distance between two holes. */
export function buildSheetPath(columnCount, rowCount) {
  const gap = 0.5 - HOLE_RADIUS;
  const diameter = 2 * HOLE_RADIUS;
  function buildEdge(holeCount, dx, dy) {
    const line = `l${dx * gap} ${dy * gap}`;
    const hole = `a${HOLE_RADIUS} ${HOLE_RADIUS} 0 0 0 ${dx * diameter} ${dy * diameter}`;
    return (line + hole + line).repeat(holeCount);
  }
  const edges = [
    buildEdge(columnCount, 1, 0),
    buildEdge(rowCount, 0, 1),
    buildEdge(columnCount, -1, 0),
    buildEdge(rowCount, 0, -1),
  ];
  return `M0 0${edges.join('')}Z`;
}
