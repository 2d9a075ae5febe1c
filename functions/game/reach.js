import Flatbush from 'flatbush';

import { boundsOf, distanceM, fromPair, rulerAt, toPair } from './geo.js';
import { DISCOVERY_RADIUS_M } from './rules.js';

export function isInside(outline, { lat, lon }) {
  let inside = false;
  for (const ring of outline) {
    ring.forEach((a, i) => {
      const b = ring[(i + 1) % ring.length];
      if (a.lat > lat === b.lat > lat) return;
      if (lon < a.lon + ((lat - a.lat) / (b.lat - a.lat)) * (b.lon - a.lon)) inside = !inside;
    });
  }
  return inside;
}

/** The spot of a place that is nearest to a position: its marker, or a point of its outline. */
export function nearestSpot(place, position) {
  if (isInside(place.outline, position)) return position;
  const ruler = rulerAt(position.lat);
  return place.outline
    .map((ring) => [...ring, ring[0]].map(toPair))
    .map((line) => fromPair(ruler.pointOnLine(line, toPair(position)).point))
    .reduce((a, b) => (distanceM(b, position) < distanceM(a, position) ? b : a), place);
}

export const distanceToPlace = (place, position) =>
  distanceM(nearestSpot(place, position), position);

export const reaches = (position, place) => distanceToPlace(place, position) <= DISCOVERY_RADIUS_M;

/** Holds every position from which the place is reached. */
export const reachBounds = (place) =>
  boundsOf([place, ...place.outline.flat()], DISCOVERY_RADIUS_M + 1);

/** A place that has absorbed others answers to their ids too, so nobody discovers it twice. */
export const idsOf = (place) => [place.id, ...place.formerIds];

export function indexPlaces(places) {
  const tree = places.length ? new Flatbush(places.length) : null;
  for (const { west, south, east, north } of places.map(reachBounds)) {
    tree.add(west, south, east, north);
  }
  tree?.finish();

  const within = ({ west, south, east, north }) =>
    tree?.search(west, south, east, north).map((i) => places[i]) ?? [];

  return {
    within,

    reachedFrom: ({ lat, lon }, wanted) =>
      within({ west: lon, south: lat, east: lon, north: lat }).filter(
        (place) => wanted(place) && reaches({ lat, lon }, place),
      ),

    /** Up to `count` wanted places within about 30 km, nearest first, as { place, metres }. */
    nearest(position, count, wanted) {
      let found = [];
      for (let radius = 125; radius <= 32_000 && found.length < count; radius *= 4) {
        found = within(boundsOf([position], radius))
          .filter(wanted)
          .map((place) => ({ place, metres: distanceToPlace(place, position) }))
          .filter(({ metres }) => metres <= radius);
      }
      return found.sort((a, b) => a.metres - b.metres).slice(0, count);
    },
  };
}
