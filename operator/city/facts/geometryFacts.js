import {
  bearingDeg,
  boundsOf,
  centreOf,
  distanceM,
  overlaps,
} from '../../../functions/game/geo.js';
import { encloses, getSignedArea, planeAround } from '../places/geometry.js';

const MIN_AREA_M2 = 100;
const MAX_LANDMARK_COUNT = 2;
const MIN_LANDMARK_DISTANCE_M = 20;
const LANDMARK_RANGES_M = { peak: 5000, bay: 700, coast: 1500, water: 600, river: 400 };

const roundToTwoDigits = (value) => Number(value.toPrecision(2));

/** Returns the area of `shape` without its holes, or 0 if it is not a complete area. */
export function measureAreaM2({ parts, isArea, isPartial }) {
  if (!isArea || isPartial) return 0;
  const { toPoint } = planeAround(parts[0][0]);
  return parts.reduce((sum, ring) => {
    // Rings may touch, so one vertex inside another ring does not make a hole.
    const samples = [ring[0], ring[1], ring[ring.length >> 1]];
    const enclosingRings = parts.filter(
      (other) =>
        other !== ring &&
        samples.every((position) => encloses({ parts: [other], isArea }, position)),
    );
    const sign = enclosingRings.length % 2 === 0 ? 1 : -1;
    return sum + sign * Math.abs(getSignedArea(ring.map(toPoint)));
  }, 0);
}

export const createAreaFact = (type, areaM2) =>
  areaM2 >= MIN_AREA_M2 && { type, squareMetres: roundToTwoDigits(areaM2) };

const getSide = (a, b, c) =>
  Math.sign((b.lon - a.lon) * (c.lat - a.lat) - (b.lat - a.lat) * (c.lon - a.lon));

const listSegments = ({ parts }) =>
  parts.flatMap((line) => line.slice(1).map((end, index) => [line[index], end]));

function crossesPlace(shape, place) {
  const placeSegments = listSegments(place.shape);
  const nearSegments = listSegments(shape).filter((segment) =>
    overlaps(boundsOf(segment), place.bounds),
  );
  return nearSegments.some(([a, b]) =>
    placeSegments.some(
      ([c, d]) =>
        getSide(a, b, c) * getSide(a, b, d) < 0 && getSide(c, d, a) * getSide(c, d, b) < 0,
    ),
  );
}

/** Returns a fact of `type` on the named, open waterway that crosses the outline of `place`. */
export function findWaterwayFact(type, place, landscape) {
  const river = landscape
    .findFeatures('river', place.bounds)
    .find(({ name, getShape }) => name && crossesPlace(getShape(), place));
  return river && { type, waterway: river.waterway, name: river.name };
}

/** Returns a fact on the ponds, playgrounds and the like that lie inside `place`. */
export function findAmenitiesFact({ bounds, shape }, landscape) {
  const names = ['water', 'amenity']
    .flatMap((layer) => landscape.findFeatures(layer, bounds))
    .filter((feature) => feature.amenity && encloses(shape, centreOf(feature.bounds)))
    .map(({ amenity }) => amenity);
  return names.length > 0 && { type: 'amenities', names: [...new Set(names)] };
}

function findNearestFeature(layer, marker, landscape) {
  const rangeM = LANDMARK_RANGES_M[layer];
  let nearest;
  for (const { name, getShape } of landscape.findFeatures(layer, boundsOf([marker], rangeM))) {
    if (!name && layer !== 'coast') continue;
    for (const position of getShape().parts.flat()) {
      const metres = distanceM(marker, position);
      if (metres < (nearest?.metres ?? rangeM)) nearest = { layer, name, position, metres };
    }
  }
  return nearest;
}

/** Says where the nearest summit and waters lie. The map has no terrain, so it claims no sightline. */
export function listLandmarkFacts({ marker }, landscape) {
  const landmarks = Object.keys(LANDMARK_RANGES_M)
    .map((layer) => findNearestFeature(layer, marker, landscape))
    .filter((landmark) => landmark?.metres >= MIN_LANDMARK_DISTANCE_M);
  const hasBay = landmarks.some(({ layer }) => layer === 'bay');
  return landmarks
    .filter(({ layer }) => !(hasBay && layer === 'coast'))
    .slice(0, MAX_LANDMARK_COUNT)
    .map(({ layer, name = '', position, metres }) => ({
      type: 'landmark',
      landmark: layer,
      name,
      metres: Number(metres.toPrecision(metres < 1000 ? 1 : 2)),
      bearingDeg: Math.round(bearingDeg(marker, position)),
    }));
}
