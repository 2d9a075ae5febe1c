import { boundsOf, distanceM } from '../../../functions/game/geo.js';
import { DISCOVERY_RADIUS_M } from '../../../functions/game/rules.js';
import { fitsAny, isKnown, isMonument } from './categories.js';
import { indexByBounds } from './geometry.js';
import { byWorth } from './merge.js';

const LANDMARKS = [
  { historic: /./ },
  { building: /./, amenity: ['place_of_worship', 'theatre', 'townhall'] },
  { 'building:part': /./, amenity: 'place_of_worship' },
];

const isMinor = ({ category, name, isFromTable }) =>
  isFromTable || category === 'hidden' || (category === 'viewpoint' && !name);

const isLandmark = ({ tags }) =>
  isKnown(tags) &&
  (tags.tourism === 'attraction' || (!isMonument(tags) && fitsAny(tags, LANDMARKS)));

// A town hall or a city gate does not give way to the small museum inside it.
const givesWay = (place, other) =>
  distanceM(place.marker, other.marker) <= DISCOVERY_RADIUS_M &&
  (isMinor(other) || place.isFromTable || !isLandmark(place));

const isEdited = ({ edit }) => Object.keys(edit).length > 0;

/** Maps each minor place that stands too close to a better place to the place that stays. */
export function crowdedOut(places) {
  const ranked = places.toSorted(
    (a, b) => isMinor(a) - isMinor(b) || isEdited(b) - isEdited(a) || byWorth(a, b),
  );
  const markersIn = indexByBounds(ranked, ({ marker }) => boundsOf([marker]));
  const kept = new Set();
  const thinned = new Map();
  for (const place of ranked) {
    const better =
      isMinor(place) &&
      markersIn(boundsOf([place.marker], DISCOVERY_RADIUS_M + 1)).find(
        (near) => kept.has(near) && givesWay(place, near),
      );
    if (better) thinned.set(place, better);
    else kept.add(place);
  }
  return thinned;
}
