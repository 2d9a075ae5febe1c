// The greens, waters, summits, districts and park amenities of an extract, for facts, collections
// and stamps.

import { boundsOf, centreOf, distanceM, getDiagonalM } from '../../functions/game/geo.js';
import { groupBy } from '../../functions/game/groupBy.js';
import { indexByBounds } from './places/geometry.js';
import { nameIn } from './places/names.js';
import { isOpen } from './places/surroundings.js';

/** Boroughs, then quarters. */
export const DISTRICT_ADMIN_LEVELS = ['9', '10'];

const GREEN = { layer: 'green' };
const COAST = { layer: 'coast' };
const MIN_GREEN_DIAGONAL_M = 50;
export const MAX_DISTRICT_DISTANCE_M = 1200;
// Smaller shapes are rebuilt for each use, which keeps them out of memory.
const MIN_CACHED_DIAGONAL_M = 400;

// The values are worded in i18n/facts/vocabulary.js.
const AMENITY_BY_LEISURE = new Map([
  ['playground', 'playground'],
  ['pitch', 'pitch'],
  ['fitness_station', 'outdoorGym'],
  ['dog_park', 'dogPark'],
  ['bandstand', 'bandstand'],
]);

function pickNamedPoint(tags) {
  if (tags.natural === 'peak' || tags.natural === 'bay')
    return { layer: tags.natural, name: nameIn(tags) };
  return /^(suburb|quarter|village)$/.test(tags.place)
    ? { layer: 'district', name: nameIn(tags) }
    : undefined;
}

/** Returns `{ layer, name?, amenity? }` for an element that is part of the landscape. */
function pickLandscape(tags, type) {
  const { natural, waterway, leisure, landuse, place } = tags;
  if (!(natural || waterway || leisure || landuse || place)) return undefined;
  if (type === 'node') return tags.name && pickNamedPoint(tags);
  if (tags.tunnel || tags.location === 'underground') return undefined;
  if (natural === 'coastline') return COAST;
  if (natural === 'water' || waterway === 'riverbank') {
    return {
      layer: 'water',
      name: tags.water === 'lake' ? nameIn(tags) : '',
      amenity: tags.water === 'pond' ? 'pond' : undefined,
    };
  }
  if (type === 'way' && /^(river|stream|canal)$/.test(waterway)) {
    return { layer: 'river', waterway, name: nameIn(tags) };
  }
  return /^(park|garden|forest|cemetery|wood)$/.test(leisure ?? landuse ?? natural)
    ? GREEN
    : undefined;
}

function pickAmenity(tags) {
  const amenity = tags.leisure && AMENITY_BY_LEISURE.get(tags.leisure);
  return amenity && (!tags.access || isOpen(tags)) ? { layer: 'amenity', amenity } : undefined;
}

const pickBoundary = (tags, type) =>
  type === 'relation' && DISTRICT_ADMIN_LEVELS.includes(tags.admin_level)
    ? { layer: 'boundary', adminLevel: tags.admin_level, name: nameIn(tags) }
    : undefined;

/** Extends the `pick` function of readOsm to keep the landscape too. */
export const withLandscape = (pick) => (tags, type) => {
  const picked = pick(tags, type);
  const landscape = pickLandscape(tags, type) ?? pickAmenity(tags) ?? pickBoundary(tags, type);
  return landscape ? { landscape, ...picked } : picked;
};

function createFeature(osm, osmFeature) {
  const bounds = osm.getBounds(osmFeature);
  let cachedShape;
  function getShape() {
    const shape = cachedShape ?? osm.shapeOf(osmFeature);
    if (getDiagonalM(bounds) >= MIN_CACHED_DIAGONAL_M) cachedShape = shape;
    return shape;
  }
  return { bounds, getShape, ...osmFeature.picked.landscape };
}

/** Returns `{ findFeatures(layer, bounds) }` for `features` of `{ layer, bounds }`. */
export function indexFeatures(features) {
  const indexes = new Map(
    [...groupBy(features, ({ layer }) => layer)].map(([layer, group]) => [
      layer,
      indexByBounds(group, ({ bounds }) => bounds),
    ]),
  );
  return { findFeatures: (layer, bounds) => indexes.get(layer)?.(bounds) ?? [] };
}

/** Indexes the landscape of an `osm` that was read `withLandscape`. */
export function indexLandscape(osm) {
  const features = [...osm.iterateFeatures((picked) => picked.landscape)]
    .map((osmFeature) => createFeature(osm, osmFeature))
    .filter(
      ({ layer, bounds }) =>
        bounds && (layer !== 'green' || getDiagonalM(bounds) >= MIN_GREEN_DIAGONAL_M),
    );
  return indexFeatures(features);
}

/** Returns the names of the districts around `marker`, the nearest first. */
export const listDistrictNames = (landscape, marker) =>
  landscape
    .findFeatures('district', boundsOf([marker], MAX_DISTRICT_DISTANCE_M))
    .map(({ name, bounds }) => ({ name, metres: distanceM(marker, centreOf(bounds)) }))
    .filter(({ name, metres }) => name && metres <= MAX_DISTRICT_DISTANCE_M)
    .sort((a, b) => a.metres - b.metres)
    .map(({ name }) => name);
