import { decodeLine } from './lines.js';
import { CATEGORIES } from './rules.js';

// A tile is one JSON text that holds many places, so that an area costs a few reads.

/** A stored place as the map and the discovery rule use it. */
export const markerOf = (place) => readMarker(markerRow(place));

export const markerRow = (place) => [
  place.id,
  CATEGORIES.indexOf(place.category),
  place.lat,
  place.lon,
  place.name,
  place.history ? 1 : 0,
  ...(place.outline.length || place.formerIds.length || place.names
    ? [place.outline, place.formerIds]
    : []),
  ...(place.names ? [place.names] : []),
];

const NONE = [];

const readMarker = ([
  id,
  category,
  lat,
  lon,
  name,
  hasStory,
  outline,
  formerIds = NONE,
  names,
]) => ({
  id,
  category: CATEGORIES[category],
  lat,
  lon,
  name,
  ...(names && { names }),
  hasStory: Boolean(hasStory),
  outline: outline?.map(decodeLine) ?? NONE,
  formerIds,
});

export const readMarkerTile = (text) => JSON.parse(text).map(readMarker);

export const storyOf = ({
  osmRef,
  history,
  facts,
  source,
  sourceUrl,
  licence,
  language,
  translations,
}) => ({
  osmRef,
  history,
  facts,
  source,
  sourceUrl,
  licence,
  language,
  ...(translations && { translations }),
});

export const storyRow = (place) => [place.id, storyOf(place)];

export const readStoryTile = (text) => new Map(JSON.parse(text));

/** A city document lists its tiles as JSON text, which decodes faster than an array of Firestore maps. */
export const createCityDocument = (listing, tiles) => ({
  ...listing,
  tilesJson: JSON.stringify(tiles),
});

export const readTileList = (cityDocument) => JSON.parse(cityDocument.tilesJson);
