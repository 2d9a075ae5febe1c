import Flatbush from 'flatbush';

import { rulerAt } from '../../functions/game/geo.js';
import { MODES } from '../../functions/game/rules.js';
import { ACCESS, canSnapTo } from './access.js';
import { UNITS_PER_DEGREE } from './tileCodec.js';

// A snap is the point of an edge that is nearest to a position:
// `{ edges, edge, fraction, offsetM, lat, lon }`, where `fraction` runs from 0 to 1 along the edge.

// Consecutive edges lie close together, so indexing them in groups makes a tile quicker to load.
const GROUP_SIZE = 4;
const INDEX_NODE_SIZE = 8;
const FIRST_SEARCH_RADIUS_M = 20;

const SNAPPABLE_BY_ACCESS = Object.fromEntries(
  MODES.map((mode) => [
    mode,
    Array.from({ length: 2 * ACCESS.enclosed }, (_, access) => canSnapTo(access, mode)),
  ]),
);

/** Returns the spatial index of a decoded tile's edges, or null when it has none. */
export function indexEdges({ pointStarts, lats, lons }) {
  const edgeCount = pointStarts.length - 1;
  if (edgeCount === 0) return null;
  const index = new Flatbush(Math.ceil(edgeCount / GROUP_SIZE), INDEX_NODE_SIZE, Int32Array);
  for (let edge = 0; edge < edgeCount; edge += GROUP_SIZE) {
    const end = pointStarts[Math.min(edge + GROUP_SIZE, edgeCount)];
    let point = pointStarts[edge];
    let south = lats[point];
    let north = south;
    let west = lons[point];
    let east = west;
    while (++point < end) {
      const lat = lats[point];
      const lon = lons[point];
      if (lat < south) south = lat;
      else if (lat > north) north = lat;
      if (lon < west) west = lon;
      else if (lon > east) east = lon;
    }
    index.add(west, south, east, north);
  }
  index.finish();
  return index;
}

/** Returns the snap of `origin` to one edge, or null when it is farther than `maxOffsetM`. */
function projectOntoEdge(edges, edge, origin, maxOffsetM) {
  const { pointStarts, lats, lons } = edges;
  const { x, y, scaleX, scaleY } = origin;
  const end = pointStarts[edge + 1];
  let point = pointStarts[edge];
  let startX = (lons[point] - x) * scaleX;
  let startY = (lats[point] - y) * scaleY;
  let minSquaredOffset = maxOffsetM * maxOffsetM;
  let nearest = null;
  let lengthM = 0;
  while (++point < end) {
    const deltaX = (lons[point] - x) * scaleX - startX;
    const deltaY = (lats[point] - y) * scaleY - startY;
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    const dotProduct = -(startX * deltaX + startY * deltaY);
    const share = dotProduct <= 0 ? 0 : Math.min(dotProduct / squaredLength, 1);
    const offsetX = startX + share * deltaX;
    const offsetY = startY + share * deltaY;
    const squaredOffset = offsetX * offsetX + offsetY * offsetY;
    const segmentM = Math.sqrt(squaredLength);
    if (squaredOffset <= minSquaredOffset) {
      minSquaredOffset = squaredOffset;
      nearest = { alongM: lengthM + share * segmentM, offsetX, offsetY };
    }
    lengthM += segmentM;
    startX += deltaX;
    startY += deltaY;
  }
  if (!nearest) return null;
  return {
    edges,
    edge,
    fraction: lengthM > 0 ? nearest.alongM / lengthM : 0,
    offsetM: Math.sqrt(minSquaredOffset),
    lat: (y + nearest.offsetY / scaleY) / UNITS_PER_DEGREE,
    lon: (x + nearest.offsetX / scaleX) / UNITS_PER_DEGREE,
  };
}

/** Returns a snap for each edge within `radiusM` that is open to `mode`. */
export function listSnaps(tiles, position, mode, radiusM) {
  const { kx, ky } = rulerAt(position.lat);
  const x = Math.round(position.lon * UNITS_PER_DEGREE);
  const y = Math.round(position.lat * UNITS_PER_DEGREE);
  const origin = { x, y, scaleX: kx / UNITS_PER_DEGREE, scaleY: ky / UNITS_PER_DEGREE };
  const radiusX = Math.ceil(radiusM / origin.scaleX);
  const radiusY = Math.ceil(radiusM / origin.scaleY);
  const isSnappable = SNAPPABLE_BY_ACCESS[mode];

  const snaps = [];
  for (const { edges, edgeIndex } of tiles) {
    const { accessFlags } = edges;
    const groups = edgeIndex?.search(x - radiusX, y - radiusY, x + radiusX, y + radiusY) ?? [];
    for (const group of groups) {
      const end = Math.min((group + 1) * GROUP_SIZE, accessFlags.length);
      for (let edge = group * GROUP_SIZE; edge < end; edge++) {
        const snap =
          isSnappable[accessFlags[edge]] && projectOntoEdge(edges, edge, origin, radiusM);
        if (snap) snaps.push(snap);
      }
    }
  }
  return snaps;
}

/** Returns the nearest snap within `maxOffsetM`, or null. */
export function findNearestSnap(tiles, position, mode, maxOffsetM) {
  for (let radiusM = FIRST_SEARCH_RADIUS_M; ; radiusM *= 2) {
    const snaps = listSnaps(tiles, position, mode, Math.min(radiusM, maxOffsetM));
    if (snaps.length > 0) return snaps.reduce((a, b) => (b.offsetM < a.offsetM ? b : a));
    if (radiusM >= maxOffsetM) return null;
  }
}
