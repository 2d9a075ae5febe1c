// Which OpenStreetMap objects are places. To change that, edit CATEGORY_TABLE.

import { groupBy } from '../../../functions/game/groupBy.js';

const ANY = /^(?!no$)/;

const PALACE_NAME =
  /pala(is|ce|zzo|st|[ct]io|u|ts|tul)\b|palácio|pałac|palác|paleis|palota|schloss\b|slott?(et)?\b|дворец/iu;
const PALACE_TYPES = ['palace', 'stately', 'manor'];
const SACRED_BUILDINGS = [
  'cathedral',
  'church',
  'chapel',
  'mosque',
  'synagogue',
  'temple',
  'shrine',
];

/**
 * The first row that fits decides. `tags` gives, for each key, a value, a list or a pattern.
 * - `ifKnown`: only with a Wikipedia article or a Wikidata item.
 * - `unlessEveryday`: not if it is in everyday use as flats, offices, a school or a business.
 * - `worth`: of minor places that crowd one spot, the one worth most stays.
 */
const CATEGORY_TABLE = [
  { category: 'palace', tags: { historic: 'castle', castle_type: PALACE_TYPES } },
  { category: 'palace', tags: { historic: ['palace', 'manor'] } },
  { category: 'palace', tags: { building: 'palace' } },
  { category: 'castle', tags: { historic: ['castle', 'fort', 'fortress', 'citadel'] } },
  { category: 'castle', tags: { building: 'castle' }, ifKnown: true },
  { category: 'park', tags: { leisure: ['park', 'garden', 'nature_reserve'] } },
  { category: 'museum', tags: { tourism: 'museum' } },
  { category: 'museum', tags: { tourism: ['gallery', 'aquarium'] }, ifKnown: true },
  { category: 'viewpoint', tags: { tourism: 'viewpoint' }, worth: 2 },
  { category: 'viewpoint', tags: { 'tower:type': 'observation', tourism: 'attraction' } },
  {
    category: 'palace',
    tags: { building: ANY, name: PALACE_NAME },
    ifKnown: true,
    unlessEveryday: true,
  },
  {
    category: 'palace',
    tags: { tourism: 'attraction', name: /^(palais|palazzo|pal[aá]cio|schloss) /i },
    unlessEveryday: true,
  },

  { category: 'hidden', tags: { memorial: /plaque|stolperstein/ }, worth: 0 },
  { category: 'hidden', tags: { 'memorial:type': /plaque|plate|stolperstein/ }, worth: 0 },
  { category: 'hidden', tags: { historic: ['memorial', 'tomb', 'wayside_cross'] }, worth: 1 },
  { category: 'hidden', tags: { historic: ['boundary_stone', 'milestone', 'cannon'] }, worth: 0 },
  { category: 'hidden', tags: { historic: ANY }, ifKnown: true, worth: 3 },
  { category: 'hidden', tags: { historic: ANY }, unlessEveryday: true, worth: 3 },
  { category: 'hidden', tags: { historic: ANY, amenity: /worship|monastery|grave/ }, worth: 3 },
  {
    category: 'hidden',
    tags: { amenity: ['place_of_worship', 'monastery'] },
    ifKnown: true,
    worth: 3,
  },
  { category: 'hidden', tags: { building: SACRED_BUILDINGS }, worth: 3 },
  { category: 'hidden', tags: { amenity: 'fountain' }, worth: 2 },
  { category: 'hidden', tags: { tourism: 'artwork' }, worth: 1 },
  { category: 'hidden', tags: { waterway: 'waterfall' }, worth: 3 },
  { category: 'hidden', tags: { natural: ['cave_entrance', 'spring'] }, worth: 2 },
  { category: 'hidden', tags: { natural: ['tree', 'stone', 'rock'] }, ifKnown: true, worth: 1 },
  {
    category: 'hidden',
    tags: { man_made: ['lighthouse', 'windmill', 'watermill', 'obelisk'] },
    worth: 3,
  },
  {
    category: 'hidden',
    tags: { man_made: ['tower', 'water_tower', 'bridge'] },
    ifKnown: true,
    worth: 1,
  },
  { category: 'hidden', tags: { place: 'square' }, ifKnown: true, worth: 1 },
  { category: 'hidden', tags: { amenity: ['marketplace', 'grave_yard'] }, ifKnown: true, worth: 4 },
  { category: 'hidden', tags: { landuse: 'cemetery' }, ifKnown: true, worth: 4 },
  {
    category: 'hidden',
    tags: { building: ANY, amenity: ['theatre', 'concert_hall', 'townhall'] },
    ifKnown: true,
    worth: 2,
  },
  { category: 'hidden', tags: { government: /legislative|parliament/ }, ifKnown: true, worth: 3 },
  { category: 'hidden', tags: { tourism: 'attraction', building: ANY }, ifKnown: true, worth: 3 },
  { category: 'hidden', tags: { tourism: 'attraction' }, ifKnown: true, worth: 0 },
  { category: 'hidden', tags: { tourism: 'attraction' }, unlessEveryday: true, worth: 0 },
  { category: 'hidden', tags: { building: ANY, heritage: ANY }, ifKnown: true, worth: 1 },
  { category: 'hidden', tags: { building: ANY, wikipedia: ANY }, unlessEveryday: true, worth: 0 },
];

const EVERYDAY_USES = [
  { building: /^(apartments|residential|dormitory|office|commercial|retail|industrial|hotel)$/ },
  { building: /^(school|college|university|kindergarten|hospital|transportation|construction)$/ },
  { tourism: ['hotel', 'hostel', 'guest_house', 'apartment'] },
  ...['amenity', 'shop', 'office', 'craft', 'club', 'leisure'].map((key) => ({ [key]: ANY })),
];

/** Whether `tags` has every key of `wanted`, with its value, one of its list or its pattern. */
export function fits(tags, wanted) {
  for (const key in wanted) {
    const value = tags[key];
    if (value === undefined) return false;
    const rule = wanted[key];
    if (rule instanceof RegExp ? !rule.test(value) : !isAmong(value, rule)) return false;
  }
  return true;
}

const isAmong = (value, rule) => (Array.isArray(rule) ? rule.includes(value) : rule === value);

export const fitsAny = (tags, list) => list.some((wanted) => fits(tags, wanted));

export const isKnown = (tags) => Boolean(tags.wikidata || tags.wikipedia || tags['wikipedia:en']);

/** A statue, plaque, fountain or the like: it stands for something other than itself. */
export const isMonument = (tags) =>
  !tags.building &&
  fitsAny(tags, [
    { historic: ['memorial', 'monument', 'tomb'] },
    { memorial: ANY },
    { tourism: 'artwork' },
    { amenity: 'fountain' },
  ]);

const CLOSED_TAGS = [
  ...['disused', 'abandoned', 'closed'].map((key) => ({ [key]: 'yes' })),
  { opening_hours: ['closed', 'off'] },
  { operational_status: 'closed' },
];
/** Uses that end with a closure. A castle, a lighthouse or a dry fountain is still a sight. */
const VISITOR_USES = {
  tourism: ['museum', 'gallery', 'aquarium', 'attraction', 'viewpoint'],
  amenity: ['theatre', 'concert_hall', 'marketplace'],
  leisure: ['park', 'garden'],
};

/** Returns the keys of the uses that `tags` mark as ended, also by a prefix such as `disused:`. */
export const listClosedUses = (tags) =>
  Object.keys(VISITOR_USES).filter(
    (key) =>
      VISITOR_USES[key].includes(tags[key]) &&
      (fitsAny(tags, CLOSED_TAGS) ||
        ['disused', 'abandoned', 'was', 'closed'].some(
          (prefix) => tags[`${prefix}:${key}`] === tags[key],
        )),
  );

// Most of a file is addresses and kerbs, so a row is tried only on tags that have its first key.
const getFirstKey = (index) => Object.keys(CATEGORY_TABLE[index].tags)[0];
const ROW_GROUPS = Array.from(groupBy(CATEGORY_TABLE.keys(), getFirstKey), ([key, indexes]) => ({
  key,
  indexes,
}));

const takes = (row, tags) =>
  (!row.ifKnown || isKnown(tags)) &&
  fits(tags, row.tags) &&
  !(row.unlessEveryday && fitsAny(tags, EVERYDAY_USES));

/** The first row of the table that these tags fit, if any. */
export function classify(tags) {
  let first = CATEGORY_TABLE.length;
  for (const { key, indexes } of ROW_GROUPS) {
    if (tags[key] === undefined) continue;
    const index = indexes.find((at) => takes(CATEGORY_TABLE[at], tags));
    if (index < first) first = index;
  }
  return CATEGORY_TABLE.at(first);
}
