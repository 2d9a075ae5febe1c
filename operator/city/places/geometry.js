import Flatbush from 'flatbush';
import { boundsOf, distanceM } from '../../../functions/game/geo.js';
import { isInside } from '../../../functions/game/reach.js';
import { isSameSpot } from '../osm/shape.js';

const SAME_M = 0.001;

/** Turns positions into metres east and north of `origin`, and back. */
export function planeAround(origin) {
  const perLat = distanceM(origin, { ...origin, lat: origin.lat + 0.001 }) * 1000;
  const perLon = distanceM(origin, { ...origin, lon: origin.lon + 0.001 }) * 1000;
  return {
    toPoint: ({ lat, lon }) => ({ x: (lon - origin.lon) * perLon, y: (lat - origin.lat) * perLat }),
    toPosition: ({ x, y }) => ({ lat: origin.lat + y / perLat, lon: origin.lon + x / perLon }),
  };
}

/** The area of a closed ring of `{ x, y }` points. Its sign gives the winding direction. */
export const getSignedArea = (ring) =>
  ring.slice(1).reduce((sum, b, index) => sum + ring[index].x * b.y - b.x * ring[index].y, 0) / 2;

/** A node of the outline, such as an entrance, counts as inside. */
export const encloses = ({ parts, isArea }, position) =>
  isArea &&
  (isInside(parts, position) ||
    parts.some((ring) => ring.some((vertex) => isSameSpot(vertex, position))));

/**
 * The edge of `parts` nearest to a position: `distanceM` to it, and `rightM`, how far to the right
 * of its direction the position lies.
 */
export function nearestEdge(parts, position) {
  const { toPoint } = planeAround(position);
  let nearest = { distanceM: Infinity, rightM: 0 };
  for (const line of parts) {
    let a = toPoint(line[0]);
    for (const next of line) {
      const b = toPoint(next);
      const dx = b.x - a.x;
      const dy = b.y - a.y;
      const squared = dx * dx + dy * dy || 1;
      const along = Math.min(1, Math.max(0, -(a.x * dx + a.y * dy) / squared));
      const metres = Math.sqrt((a.x + along * dx) ** 2 + (a.y + along * dy) ** 2);
      const rightM = (dx * a.y - dy * a.x) / Math.sqrt(squared);
      // At a corner two edges are equally near, and the one that faces the position knows its side.
      const isTie = Math.abs(metres - nearest.distanceM) < SAME_M;
      if (isTie ? Math.abs(rightM) > Math.abs(nearest.rightM) : metres < nearest.distanceM) {
        nearest = { distanceM: metres, rightM };
      }
      a = b;
    }
  }
  return nearest;
}

export const gapM = (shape, position) =>
  encloses(shape, position) ? 0 : nearestEdge(shape.parts, position).distanceM;

export const cornersOf = ({ south, west, north, east }) => [
  { lat: south, lon: west },
  { lat: north, lon: east },
];

export const widen = (bounds, metres) => boundsOf(cornersOf(bounds), metres);

/** Gives a function that finds the items whose bounds overlap the bounds it is asked about. */
export function indexByBounds(items, boundsOfItem) {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length);
  for (const item of items) {
    const { west, south, east, north } = boundsOfItem(item);
    index.add(west, south, east, north);
  }
  index.finish();
  return ({ west, south, east, north }) =>
    index
      .search(west, south, east, north)
      .sort((a, b) => a - b)
      .map((at) => items[at]);
}
