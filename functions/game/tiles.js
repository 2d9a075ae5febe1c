import { toKnownCategory } from './categories.js';
import { decodeLine } from './lines.js';
import { CATEGORIES } from './rules.js';

// A tile is one JSON text that holds many places, so that an area costs a few reads.

/** A stored place as the map and the discovery rule use it. */
export const markerOf = (place) => readMarker(markerRow(place));

const FLAGS = { hasStory: 1, hasFacts: 2, isQuiet: 4 };

const packFlags = ({ history, facts = [], composedFacts = [], isQuiet }) =>
  (history ? FLAGS.hasStory : 0) |
  (facts.length + composedFacts.length > 0 ? FLAGS.hasFacts : 0) |
  (isQuiet ? FLAGS.isQuiet : 0);

export const markerRow = (place) => [
  place.id,
  CATEGORIES.indexOf(place.category),
  place.lat,
  place.lon,
  place.name,
  packFlags(place),
  ...(place.outline.length || place.formerIds.length || place.names
    ? [place.outline, place.formerIds]
    : []),
  ...(place.names ? [place.names] : []),
];

const NONE = [];

const readMarker = ([id, category, lat, lon, name, flags, outline, formerIds = NONE, names]) => ({
  id,
  category: toKnownCategory(CATEGORIES[category]),
  lat,
  lon,
  name,
  ...(names && { names }),
  hasStory: Boolean(flags & FLAGS.hasStory),
  hasFacts: Boolean(flags & FLAGS.hasFacts),
  isQuiet: Boolean(flags & FLAGS.isQuiet),
  outline: outline?.map(decodeLine) ?? NONE,
  formerIds,
});

export const readMarkerTile = (text) => JSON.parse(text).map(readMarker);

const STORY_FIELDS = [
  ...['osmRef', 'history', 'facts', 'source', 'sourceUrl', 'licence', 'language', 'translations'],
  ...['composedFacts', 'visit', 'stamp', 'isQuiet'],
];

export const storyOf = (place) =>
  Object.fromEntries(
    STORY_FIELDS.filter((field) => place[field] !== undefined).map((field) => [
      field,
      place[field],
    ]),
  );

export const storyRow = (place) => [place.id, storyOf(place)];

export const readStoryTile = (text) => new Map(JSON.parse(text));

/** A city document lists its tiles as JSON text, which decodes faster than an array of Firestore maps. */
export const createCityDocument = (listing, tiles) => ({
  ...listing,
  tilesJson: JSON.stringify(tiles),
});

export const readTileList = (cityDocument) => JSON.parse(cityDocument.tilesJson);
