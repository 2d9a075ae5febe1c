import { getNameKey } from '../../../functions/game/text.js';
import { oneLine } from '../../textFile.js';
import { fitsAny, isMonument } from '../places/categories.js';
import { shortened } from '../stories/text.js';
import { findTagCredit } from '../tables/entries.js';
import { parseDateFact } from './dates.js';

const METRES_PER_FOOT = 0.3048;
const MAX_INSCRIPTION_LENGTH = 400;
const MAX_OTHER_NAMES = 2;
const MIN_NOTABLE_STOREYS = 7;
const MIN_HIGH_RISE_HEIGHT_M = 50;
const TOWERS = [
  { man_made: /tower|lighthouse|obelisk|windmill/ },
  { historic: 'tower' },
  { waterway: 'waterfall' },
];
const DATE_KEYS = [
  'start_date',
  'year_of_construction',
  'construction_date',
  'building:year',
  'date_start',
];
const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');
const CONFLICTS = { WW1: 'ww1', WW2: 'ww2', 'WW1;WW2': 'both' };

const getText = (tags, ...keys) => {
  const text = oneLine(keys.map((key) => tags[key]).find(Boolean) ?? '');
  return /^(yes|no|unknown|unbekannt|inconnu|\?+|(https?:|www\.)\S*)$/i.test(text) ? '' : text;
};

const listValues = (tags, ...keys) =>
  getText(tags, ...keys)
    .replaceAll('_', ' ')
    .split(/ ?; ?/)
    .filter(Boolean);

/** Returns the values of `key`, or else the title in its `key:wikipedia` link. */
function listLinkedNames(tags, key) {
  const names = listValues(tags, key);
  if (names.length > 0) return names;
  return listValues(tags, `${key}:wikipedia`).map((link) =>
    link.replace(/^[a-z-]+:| ?[(#].*/g, ''),
  );
}

function parseMetres(text = '') {
  const [, number, unit] = /^(\d+(?:[.,]\d{1,2})?) ?(m|ft|')?$/.exec(text) ?? [];
  const value = Number(number?.replace(',', '.'));
  return unit && unit !== 'm' ? Math.round(value * METRES_PER_FOOT * 10) / 10 : value;
}

function parseAngleDeg(text) {
  if (COMPASS_POINTS.includes(text)) return COMPASS_POINTS.indexOf(text) * 22.5;
  return /^\d{1,3}(\.\d+)?$/.test(text) ? Number(text) : NaN;
}

/** `direction` is one angle or a clockwise range, in degrees or compass points. */
function parseViewFact(direction = '') {
  const [fromDeg, toDeg = fromDeg] = direction.toUpperCase().split('-').map(parseAngleDeg);
  if (Number.isNaN(fromDeg + toDeg)) return undefined;
  if (toDeg - fromDeg >= 359) return { type: 'panorama' };
  const widthDeg = (toDeg - fromDeg + 360) % 360;
  return { type: 'view', bearingDeg: Math.round(fromDeg + widthDeg / 2) % 360 };
}

export const createNamesFact = (type, names) => names.length > 0 && { type, names };

function listNameFacts({ tags, name, category }) {
  const differsFromName = (other) =>
    !getNameKey(name).includes(getNameKey(other)) && !getNameKey(other).includes(getNameKey(name));
  // An alternative name that repeats the stem of a word in `name` is mostly another spelling.
  const hasNewStems = (other) =>
    !name
      .match(/\p{L}{4,}/gu)
      ?.some((word) => getNameKey(other).includes(getNameKey(word).slice(0, 5)));
  const listOtherNames = (key) =>
    listValues(tags, key).filter(differsFromName).filter(hasNewStems).slice(0, MAX_OTHER_NAMES);
  const subjects = listLinkedNames(tags, 'subject')
    .filter(differsFromName)
    .filter((subject) => !/^\p{Ll}/u.test(subject));
  return [
    isMonument(tags) && createNamesFact(tags.historic ? 'commemorates' : 'depicts', subjects),
    createNamesFact('namedAfter', listLinkedNames(tags, 'name:etymology')),
    createNamesFact(
      'oldName',
      listValues(tags, 'old_name').filter((oldName) => oldName !== name),
    ),
    createNamesFact('localName', listOtherNames('loc_name')),
    createNamesFact('otherName', listOtherNames('alt_name')),
    category === 'museum' &&
      createNamesFact('operator', listValues(tags, 'operator').filter(differsFromName)),
  ];
}

function listMeasurementFacts({ tags, category }) {
  const heightM = parseMetres(tags.height);
  // On a lower building, `height` often leaves out its towers. On a park, it is that of the fence.
  const isFullHeight =
    isMonument(tags) || fitsAny(tags, TOWERS) || heightM >= MIN_HIGH_RISE_HEIGHT_M;
  const elevationM = parseMetres(tags.ele);
  const storeyCount = Number(tags['building:levels']);
  const hasAudience = /worship|theatre|concert_hall/.test(tags.amenity);
  return [
    heightM > 0 && isFullHeight && { type: 'height', metres: heightM },
    category === 'viewpoint' && elevationM > 0 && { type: 'elevation', metres: elevationM },
    Number.isInteger(storeyCount) &&
      storeyCount >= MIN_NOTABLE_STOREYS &&
      !tags['building:part'] && { type: 'storeys', count: storeyCount },
    hasAudience &&
      /^[1-9]\d+$/.test(tags.capacity) && { type: 'capacity', count: Number(tags.capacity) },
  ];
}

const addCredit = (fact, credit) => (fact && credit ? { ...fact, credit } : fact);

/** Returns the facts that the `tags` of `place` state. A fact from a table has its `credit`. */
export function listTagFacts(place) {
  const { tags, category } = place;
  const inscription = getText(tags, 'inscription:en', 'inscription');
  const dateKeys = isMonument(tags) ? [...DATE_KEYS, 'year'] : DATE_KEYS;
  const artists = listValues(tags, 'artist_name', 'artist', 'sculptor');
  const conflict = CONFLICTS[tags['memorial:conflict']];
  return [
    addCredit(parseDateFact(getText(tags, ...dateKeys)), findTagCredit(place, 'start_date')),
    createNamesFact('architect', listValues(tags, 'architect')),
    addCredit(createNamesFact('artist', artists), findTagCredit(place, 'artist_name')),
    createNamesFact(
      'style',
      listValues(tags, 'building:architecture', 'architecture', 'garden:style'),
    ),
    createNamesFact('material', listValues(tags, 'material')),
    createNamesFact('facade', listValues(tags, 'building:material')),
    tags.heritage &&
      tags.heritage !== 'no' && { type: tags.heritage === '1' ? 'worldHeritage' : 'heritage' },
    inscription && { type: 'inscription', text: shortened(inscription, MAX_INSCRIPTION_LENGTH) },
    conflict && { type: 'conflict', conflict },
    category === 'viewpoint' && parseViewFact(tags.direction),
    tags.amenity === 'fountain' && tags.drinking_water === 'yes' && { type: 'drinkingWater' },
    tags.place === 'square' &&
      /^(sett|(unhewn_)?cobblestone)$/.test(tags.surface) && { type: 'cobbled' },
    ...listNameFacts(place),
    ...listMeasurementFacts(place),
  ].filter(Boolean);
}
