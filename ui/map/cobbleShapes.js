import {
  findCell,
  getCenterX,
  getCobbleCenter,
  getColumnDeg,
  getRow,
  packCell,
  toPosition,
} from '../../functions/game/ground/grid.js';
import { groupBy } from '../../functions/game/groupBy.js';
import { holds } from '../../functions/game/geo.js';

// A map shows at most two layers of cobbles.
export const MAX_SHAPES_PER_LAYER = 50;
const MAX_CELL_COUNT = 6000;
const MAX_CELL_COUNT_WITH_JOINTS = 2500;

// Corners are on an integer lattice of half columns and third rows, clockwise from the north. The
// edge from each corner to the next borders the neighbour at the same index.
const CORNER_STRIDE = 2 ** 21;
const CORNER_OFFSETS = [
  [0, 2],
  [1, 1],
  [1, -1],
  [0, -2],
  [-1, -1],
  [-1, 1],
].map(([x, y]) => y * CORNER_STRIDE + x);

const getCorner = (cell, index) =>
  3 * getRow(cell) * CORNER_STRIDE + 2 * getCenterX(cell) + CORNER_OFFSETS[index % 6];

function listNeighbors(cell) {
  const eastOffset = 1 - (getRow(cell) % 2);
  const north = cell + packCell(1, eastOffset);
  const south = cell + packCell(-1, eastOffset);
  return [north, cell + 1, south, south - 1, cell - 1, north - 1];
}

/** Splits `cells` into connected sets. */
function listRegions(cells) {
  const remainingCells = new Set(cells);
  const regions = [];
  for (const firstCell of remainingCells) {
    const region = new Set([firstCell]);
    for (const cell of region) {
      remainingCells.delete(cell);
      for (const neighbor of listNeighbors(cell)) {
        if (remainingCells.has(neighbor)) region.add(neighbor);
      }
    }
    regions.push(region);
  }
  return regions;
}

/** The corners of the region's outer ring, followed by those of each hole. */
function traceRings(region) {
  const nextCorners = new Map();
  let topCorner = 0;
  for (const cell of region) {
    topCorner = Math.max(topCorner, getCorner(cell, 0));
    listNeighbors(cell).forEach((neighbor, index) => {
      if (!region.has(neighbor))
        nextCorners.set(getCorner(cell, index), getCorner(cell, index + 1));
    });
  }

  function takeRing(firstCorner) {
    const ring = [];
    for (let corner = firstCorner; nextCorners.has(corner);) {
      ring.push(corner);
      corner = nextCorners.get(corner);
      nextCorners.delete(ring.at(-1));
    }
    return ring;
  }
  return [topCorner, ...nextCorners.keys()].map(takeRing).filter((ring) => ring.length > 0);
}

/** One path along every edge of the region, so that its joints are a single shape. */
function traceJoints(region) {
  const edges = new Map();
  const addEdge = (from, to) => edges.set(from, (edges.get(from) ?? new Set()).add(to));
  for (const cell of region) {
    for (let index = 0; index < 6; index++) {
      addEdge(getCorner(cell, index), getCorner(cell, index + 1));
      addEdge(getCorner(cell, index + 1), getCorner(cell, index));
    }
  }

  const [firstCorner] = edges.keys();
  const path = [];
  for (const stack = [firstCorner]; stack.length > 0;) {
    const corner = stack.pop();
    const [nextCorner] = edges.get(corner);
    path.push(corner);
    if (nextCorner === undefined) continue;
    edges.get(corner).delete(nextCorner);
    edges.get(nextCorner).delete(corner);
    stack.push(corner, nextCorner);
  }
  return path;
}

function buildShape({ region, columnDeg }, scale, hasJoints) {
  function getCornerPosition(corner) {
    const y = Math.round(corner / CORNER_STRIDE);
    return toPosition(((corner - y * CORNER_STRIDE) * scale) / 2, (y * scale) / 3, columnDeg);
  }
  const rings = traceRings(region);
  return {
    key: `${scale}/${rings[0][0]}`,
    rings: rings.map((ring) => ring.map(getCornerPosition)),
    joints: hasJoints ? traceJoints(region).map(getCornerPosition) : null,
  };
}

/**
 * Merges the cobbles `ids` within `bounds` into `{ key, rings, joints }`, for one polygon and an
 * optional polyline each. Hexagons are enlarged from `minScale` until MAX_SHAPES_PER_LAYER suffice.
 */
export function buildCobbleShapes(ids, bounds, { minScale = 1, hasJoints = false } = {}) {
  const visibleIds = [...ids].filter((id) => holds(bounds, getCobbleCenter(id)));
  const bands = [...groupBy(visibleIds, (id) => getColumnDeg(getRow(id)))];

  for (let scale = minScale; ; scale += Math.ceil(scale / 2)) {
    const findScaledCell = (id) => findCell(getCenterX(id) / scale, getRow(id) / scale);
    const cellSets = bands.map(([, bandIds]) => new Set(bandIds.map(findScaledCell)));
    const cellCount = cellSets.reduce((sum, cells) => sum + cells.size, 0);
    if (cellCount > MAX_CELL_COUNT) continue;

    const parts = bands.flatMap(([columnDeg], index) =>
      listRegions(cellSets[index]).map((region) => ({ region, columnDeg })),
    );
    if (parts.length > MAX_SHAPES_PER_LAYER) continue;
    const canAddJoints =
      scale === 1 &&
      2 * parts.length <= MAX_SHAPES_PER_LAYER &&
      cellCount <= MAX_CELL_COUNT_WITH_JOINTS;
    return parts.map((part) => buildShape(part, scale, hasJoints && canAddJoints));
  }
}
