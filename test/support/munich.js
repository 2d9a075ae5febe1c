import { munich } from '../../dev/munich/index.js';
import { home } from '../../dev/munich/routes.js';
import { placeIdOf } from '../../functions/cities/placeId.js';
import { moveBy } from '../../functions/game/geo.js';

const MUSEUM_OSM_REF = 'node/307738674';

/** The demo city's nearest place to the start position. */
export const MUSEUM = {
  ...munich.places.find(({ osmRef }) => osmRef === MUSEUM_OSM_REF),
  id: placeIdOf(MUSEUM_OSM_REF),
};

export const LEGS_TO_MUSEUM = [{ path: [{ lat: MUSEUM.lat, lon: MUSEUM.lon }], kmh: 5 }];

/** Inside the demo city, with no place within reach for 4 km to the east. */
export const EMPTY_AREA = moveBy({ lat: munich.bounds.south + 0.003, lon: home.lon }, 1500, 270);

/** Consecutive legs due east from `start`. Each section is `{ metres, kmh }`. */
export function createEastwardLegs(start, sections) {
  let position = start;
  return sections.map(({ metres, kmh }) => {
    position = moveBy(position, metres, 90);
    return { path: [position], kmh };
  });
}
