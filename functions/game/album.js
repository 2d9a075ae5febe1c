import { toKnownCategory } from './categories.js';
import { pickNames } from './placeNames.js';

// The album's index is spread over a fixed number of pages, so that opening it costs the same few
// reads however much has been discovered. A page is { entries: { placeId: JSON }, photos }.

const PAGES = 8;

export const ALBUM_PAGE_IDS = Array.from({ length: PAGES }, (_, index) => String(index));

export const albumPageOf = (placeId) => String(parseInt(placeId[0], 16) % PAGES);

export const packEntry = ({ name, names, category, lat, lon, discoveredAt, points }) =>
  JSON.stringify([name, category, lat, lon, discoveredAt, points, ...(names ? [names] : [])]);

function readEntry(placeId, text, photoId = null) {
  const [name, category, lat, lon, discoveredAt, points, names] = JSON.parse(text);
  return {
    placeId,
    ...pickNames({ name, names }),
    category: toKnownCategory(category),
    lat,
    lon,
    discoveredAt,
    points,
    photoId,
  };
}

/** Every discovery by its place's id. */
export const readAlbum = (pages) =>
  Object.fromEntries(
    pages.flatMap(({ entries = {}, photos = {} }) =>
      Object.entries(entries).map(([id, text]) => [id, readEntry(id, text, photos[id])]),
    ),
  );
