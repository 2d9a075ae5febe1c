import { createHash } from 'node:crypto';

import { boundsOf, distanceM } from '../game/geo.js';
import { DISCOVERY_RADIUS_M } from '../game/rules.js';
import { markerOf, markerRow, storyRow } from '../game/tiles.js';

// About 2,500 markers or 300 stories: a quarter of Firestore's limit, and quick on a weak signal.
const MAX_TILE_BYTES = 240_000;
// Most of a wide tile lies outside the viewport, and the map waits for its marker tiles.
const WIDE_TILE_SPAN_M = 4000;
const MAX_WIDE_TILE_BYTES = { markers: 32_000, stories: MAX_TILE_BYTES };

export const digest = (text) => createHash('sha256').update(text).digest('hex').slice(0, 20);

/** Halves `rows` across their longer side until each part is within the size limit for its span. */
function splitRows(rows, maxWideTileBytes) {
  if (rows.length === 0) return [];
  const { south, west, north, east } = boundsOf(rows.map(({ marker }) => marker));
  const corner = { lat: south, lon: west };
  const widthM = distanceM(corner, { lat: south, lon: east });
  const heightM = distanceM(corner, { lat: north, lon: west });
  const maxBytes = Math.max(widthM, heightM) > WIDE_TILE_SPAN_M ? maxWideTileBytes : MAX_TILE_BYTES;
  const byteCount = rows.reduce((sum, { bytes }) => sum + bytes, 0);
  if (byteCount <= maxBytes || rows.length === 1) return [rows];

  const axis = widthM > heightM ? 'lon' : 'lat';
  const sortedRows = rows.toSorted((a, b) => a.marker[axis] - b.marker[axis]);
  const middleIndex = Math.floor(sortedRows.length / 2);
  return [
    ...splitRows(sortedRows.slice(0, middleIndex), maxWideTileBytes),
    ...splitRows(sortedRows.slice(middleIndex), maxWideTileBytes),
  ];
}

function pack(kind, places, rowOf) {
  const rows = places.map((place) => {
    const text = JSON.stringify(rowOf(place));
    return { marker: markerOf(place), text, bytes: Buffer.byteLength(text) + 1 };
  });
  return splitRows(rows, MAX_WIDE_TILE_BYTES[kind]).map((part) => {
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
