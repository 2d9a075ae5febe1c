import { createHash } from 'node:crypto';

import { boundsOf, distanceM } from '../game/geo.js';
import { DISCOVERY_RADIUS_M } from '../game/rules.js';
import { markerOf, markerRow, storyRow } from '../game/tiles.js';

// About 2,500 markers or 300 stories: a quarter of Firestore's limit, and quick on a weak signal.
const TILE_BYTES = 240_000;

export const digest = (text) => createHash('sha256').update(text).digest('hex').slice(0, 20);

/** Halves across the longer side until each part fits, so tiles are small where places are dense. */
function split(rows) {
  if (rows.reduce((sum, { bytes }) => sum + bytes, 0) <= TILE_BYTES || rows.length === 1) {
    return rows.length ? [rows] : [];
  }
  const { south, west, north, east } = boundsOf(rows.map(({ marker }) => marker));
  const corner = { lat: south, lon: west };
  const isWide =
    distanceM(corner, { lat: south, lon: east }) > distanceM(corner, { lat: north, lon: west });
  const axis = isWide ? 'lon' : 'lat';
  const sorted = rows.toSorted((a, b) => a.marker[axis] - b.marker[axis]);
  const half = sorted.length >> 1;
  return [...split(sorted.slice(0, half)), ...split(sorted.slice(half))];
}

function pack(kind, places, rowOf) {
  const rows = places.map((place) => {
    const text = JSON.stringify(rowOf(place));
    return { marker: markerOf(place), text, bytes: Buffer.byteLength(text) + 1 };
  });
  return split(rows).map((part) => {
    const text = `[${part.map((row) => row.text)}]`;
    const extent = part.flatMap(({ marker }) => [marker, ...marker.outline.flat()]);
    return {
      // Named by content, so a tile never changes and a copy of it is good for ever.
      id: digest(text),
      kind,
      bounds: boundsOf(extent, DISCOVERY_RADIUS_M + 1),
      bytes: Buffer.byteLength(text),
      text,
    };
  });
}

export function packTiles(places) {
  const ordered = places.toSorted((a, b) => (a.id < b.id ? -1 : 1));
  return [...pack('markers', ordered, markerRow), ...pack('stories', ordered, storyRow)];
}
