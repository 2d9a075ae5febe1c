import { boundsOf } from '../../functions/game/geo.js';
import { getGermanFields } from './german/index.js';
import { castles } from './places/castles.js';
import { churches } from './places/churches.js';
import { fountains } from './places/fountains.js';
import { landmarks } from './places/landmarks.js';
import { museums } from './places/museums.js';
import { palaces } from './places/palaces.js';
import { parks } from './places/parks.js';
import { viewpoints } from './places/viewpoints.js';

const RIDING_ROOM_M = 2500;

const places = Object.entries({
  castle: castles,
  palace: palaces,
  museum: museums,
  park: parks,
  viewpoint: viewpoints,
  hidden: [...churches, ...fountains, ...landmarks],
}).flatMap(([category, list]) =>
  list.map((place) => ({
    category,
    language: 'en',
    mergedRefs: [],
    outline: [],
    ...place,
    ...getGermanFields(place),
  })),
);

export const munich = {
  name: 'Munich',
  timeZone: 'Europe/Berlin',
  bounds: boundsOf(places, RIDING_ROOM_M),
  places,
};
