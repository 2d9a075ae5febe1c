import { createHash } from 'node:crypto';

import { boundsOf, measureSidesM, splitAcrossLongerSide } from '../game/geo.js';
import { DISCOVERY_RADIUS_M } from '../game/rules.js';
import { markerOf, markerRow, storyRow } from '../game/tiles.js';
import { buildCollections, getThemeKey } from './collections.js';

// About 2,500 markers or 300 stories: a quarter of Firestore's limit, and quick on a weak signal.
const MAX_TILE_BYTES = 240_000;
// Most of a wide tile lies outside the viewport, and the map waits for its marker tiles.
const WIDE_TILE_SPAN_M = 4000;
const MAX_WIDE_TILE_BYTES = {
  markers: 32_000,
  stories: MAX_TILE_BYTES,
  collections: MAX_TILE_BYTES,
};

export const digest = (text) => createHash('sha256').update(text).digest('hex').slice(0, 20);

const getPosition = ({ extent }) => extent[0];

/** Halves `rows` across their longer side until each part is within the size limit for its span. */
function splitRows(rows, maxWideTileBytes) {
  if (rows.length === 0) return [];
  const { widthM, heightM } = measureSidesM(boundsOf(rows.map(getPosition)));
  const maxBytes = Math.max(widthM, heightM) > WIDE_TILE_SPAN_M ? maxWideTileBytes : MAX_TILE_BYTES;
  const byteCount = rows.reduce((sum, { bytes }) => sum + bytes, 0);
  if (byteCount <= maxBytes || rows.length === 1) return [rows];
  return splitAcrossLongerSide(rows, getPosition).flatMap((half) =>
    splitRows(half, maxWideTileBytes),
  );
}

// Firestore does not keep the order of a map's keys, and a tile's id is the digest of its text.
const sortKeys = (_, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

/** `getExtent` returns the positions that the tile of an item must cover. */
function pack(kind, items, rowOf, getExtent) {
  const rows = items.map((item) => {
    const text = JSON.stringify(rowOf(item), sortKeys);
    return { extent: getExtent(item), text, bytes: Buffer.byteLength(text) + 1 };
  });
  return splitRows(rows, MAX_WIDE_TILE_BYTES[kind]).map((part) => {
    const text = `[${part.map((row) => row.text)}]`;
    const extent = part.flatMap((row) => row.extent);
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

function getPlaceExtent(place) {
  const marker = markerOf(place);
  return [marker, ...marker.outline.flat()];
}

const createCollectionRow = (cityId, { theme, places }) => ({
  id: digest(`${cityId}/${getThemeKey(theme)}`),
  theme,
  members: places.map(({ id, category, lat, lon, formerIds }) => ({
    id,
    category,
    lat,
    lon,
    formerIds,
  })),
});

export function packTiles(places, cityId) {
  const ordered = places.toSorted((a, b) => (a.id < b.id ? -1 : 1));
  return [
    ...pack('markers', ordered, markerRow, getPlaceExtent),
    ...pack('stories', ordered, storyRow, getPlaceExtent),
    ...pack(
      'collections',
      buildCollections(ordered),
      (collection) => createCollectionRow(cityId, collection),
      (collection) => collection.places,
    ),
  ];
}

const createTilePacker =
  (kind) =>
  ({ bounds, text }) => ({
    id: digest(text),
    kind,
    bounds,
    bytes: Buffer.byteLength(text),
    text,
  });

export const packNetworkTile = createTilePacker('network');
export const packGroundTile = createTilePacker('ground');
