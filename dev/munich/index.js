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
import { getThemeFields } from './themes.js';

const RIDING_ROOM_M = 2500;

const places = [
  { category: 'castle', family: 'castle', list: castles },
  { category: 'palace', family: 'palace', list: palaces },
  { category: 'museum', family: 'museum', list: museums },
  { category: 'park', family: 'park', list: parks },
  { category: 'viewpoint', list: viewpoints },
  { category: 'hidden', family: 'church', list: churches },
  { category: 'hidden', family: 'fountain', list: fountains },
  { category: 'hidden', list: landmarks },
].flatMap(({ category, family, list }) =>
  list.map((place) => ({
    category,
    language: 'en',
    mergedRefs: [],
    outline: [],
    ...place,
    ...getGermanFields(place),
    ...getThemeFields(place, family),
  })),
);

export const munich = {
  name: 'Munich',
  names: { de: 'München', es: 'Múnich' },
  timeZone: 'Europe/Berlin',
  bounds: boundsOf(places, RIDING_ROOM_M),
  places,
};
