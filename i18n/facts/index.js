// Words the `composedFacts` of a place. operator/city/facts creates them as `{ type, ...values }`.

import { formatList, formatNumber } from '../format.js';
import { t } from '../index.js';
import { formatBearing, UNIT_SYSTEMS } from '../units.js';
import { KIND_SENTENCES } from './kinds.js';
import { LARGEST_SENTENCES, OLDEST_SENTENCES } from './ranks.js';
import {
  formatCenturyNumber,
  translateAmenities,
  translateMaterials,
  translateStyles,
} from './vocabulary.js';

const FOOTBALL_PITCH_M2 = 105 * 68;
const MIN_PITCH_COUNT = 2;
// These would turn a memorial into a contest or a hunt.
const PLAYFUL_TYPES = ['oldest', 'largest', 'contains'];

function formatDateFact({ precision, value }) {
  const isBc = value < 0;
  if (precision === 'century') {
    const ordinal = formatCenturyNumber(Math.abs(value));
    return isBc
      ? t('Dates from the {ordinal} century BC.', { ordinal })
      : t('Dates from the {ordinal} century.', { ordinal });
  }
  return t(
    '{precision, select, about {Dates from about {year}.} before {Dates from before {year}.} after {Dates from after {year}.} decade {Dates from the {year}s.} other {Dates from {year}.}}',
    {
      precision: isBc && precision === 'decade' ? 'about' : precision,
      year: isBc ? t('{year} BC', { year: String(-value) }) : String(value),
    },
  );
}

function formatKindFact({ kind, count }, { isQuiet }) {
  const sentence = KIND_SENTENCES[kind]?.();
  if (!sentence || !count || isQuiet) return sentence;
  const rarity = t(
    '{count, plural, one {It is the only place listed as such on our map of this city.} other {Only # places on our map of this city are listed as such.}}',
    { count },
  );
  return `${sentence} ${rarity}`;
}

function formatAreaFact({ squareMetres }, { units, isQuiet }) {
  const area = units.formatArea(squareMetres);
  const pitchCount = Math.round(squareMetres / FOOTBALL_PITCH_M2);
  return isQuiet || pitchCount < MIN_PITCH_COUNT
    ? t('Covers about {area}.', { area })
    : t(
        'Covers about {area}, or roughly {count, plural, one {# football pitch} other {# football pitches}}.',
        { area, count: Number(pitchCount.toPrecision(2)) },
      );
}

const formatLandmarkFact = ({ landmark, name, metres, bearingDeg }, { units }) =>
  t(
    '{landmark, select, peak {The summit of {name} lies about {distance} {direction}.} bay {The bay of {name} lies about {distance} {direction}.} coast {The sea lies about {distance} {direction}.} other {The waters of {name} lie about {distance} {direction}.}}',
    {
      landmark,
      name,
      distance: units.formatApproximateDistance(metres),
      direction: formatBearing(bearingDeg),
    },
  );

/** Creates the formatter of a fact with `names`. It returns nothing if `translate` leaves none. */
const withNames =
  (formatSentence, translate = (names) => names) =>
  (fact) => {
    const names = formatList(translate(fact.names));
    return names && formatSentence(names);
  };

const FORMATTERS = {
  kind: formatKindFact,
  date: formatDateFact,
  area: formatAreaFact,
  landmark: formatLandmarkFact,
  oldest: (fact) => OLDEST_SENTENCES[fact.family]?.(fact),
  largest: (fact) => LARGEST_SENTENCES[fact.family]?.(fact),
  commemorates: withNames((names) => t('Commemorates {names}.', { names })),
  depicts: withNames((names) => t('Its subject is {names}.', { names })),
  namedAfter: withNames((names) => t('Named after {names}.', { names })),
  architect: withNames((names) => t('Designed by {names}.', { names })),
  artist: withNames((names) => t('Made by {names}.', { names })),
  style: withNames((names) => t('Style: {names}.', { names }), translateStyles),
  material: withNames((names) => t('Made of {names}.', { names }), translateMaterials),
  facade: withNames((names) => t('Its outer walls are of {names}.', { names }), translateMaterials),
  amenities: withNames((names) => t('In its grounds: {names}.', { names }), translateAmenities),
  oldName: withNames((names) => t('Once called {names}.', { names })),
  localName: withNames((names) => t('Locals call it {names}.', { names })),
  otherName: withNames((names) => t('Also known as {names}.', { names })),
  operator: withNames((names) => t('Run by {names}.', { names })),
  heritage: () => t('Protected as a heritage site.'),
  worldHeritage: () => t('Protected as World Heritage.'),
  inscription: ({ text }) => t('The inscription reads: “{text}”', { text }),
  conflict: ({ conflict }) =>
    t(
      '{conflict, select, ww1 {Commemorates the First World War.} ww2 {Commemorates the Second World War.} other {Commemorates both world wars.}}',
      { conflict },
    ),
  panorama: () => t('The view goes all the way round.'),
  view: ({ bearingDeg }) =>
    t('The view lies {direction}.', { direction: formatBearing(bearingDeg) }),
  drinkingWater: () => t('Mapped as a source of drinking water.'),
  cobbled: () => t('Paved with cobbles.'),
  height: ({ metres }, { units }) =>
    t('Stands about {height} tall.', { height: units.formatHeight(metres) }),
  elevation: ({ metres }, { units }) =>
    t('Lies {height} above sea level.', { height: units.formatHeight(metres) }),
  footprint: ({ squareMetres }, { units }) =>
    t('The building covers about {area} of ground.', { area: units.formatArea(squareMetres) }),
  storeys: ({ count }) => t('Rises {count, plural, one {# storey} other {# storeys}}.', { count }),
  capacity: ({ count }) =>
    t('Has room for {count, plural, one {# person} other {# people}}.', { count }),
  spans: ({ waterway, name }) =>
    t(
      '{waterway, select, river {Spans the river {name}.} canal {Spans the canal {name}.} other {Spans the stream {name}.}}',
      { waterway, name },
    ),
  waterway: ({ waterway, name }) =>
    t(
      '{waterway, select, river {Lies on the river {name}.} canal {Lies on the canal {name}.} other {Lies on the stream {name}.}}',
      { waterway, name },
    ),
  works: ({ name, count }) =>
    t(
      'Our map of this city credits {name} with {count, plural, one {one more work} other {# more works}}.',
      { name, count: count - 1 },
    ),
  sharedBuilding: ({ count }) =>
    t(
      'Shares its building with {count, plural, one {another place} other {# other places}} on our map.',
      { count },
    ),
  contains: ({ count }) =>
    t(
      '{count, plural, one {One more place on our map lies} other {# more places on our map lie}} within it.',
      { count },
    ),
  isolated: ({ category, metres }, { units }) =>
    t(
      'Our map has no other {category, select, castle {castle} palace {palace} museum {museum} other {viewpoint}} within {distance} of here.',
      { category, distance: units.formatDistance(metres) },
    ),
  museumCluster: ({ count, metres }, { units }) =>
    t('Our map has {count} more museums or galleries within {distance} of here.', {
      count: formatNumber(count),
      distance: units.formatRequiredDistance(metres),
    }),
};

/**
 * Returns `{ type, text }` for each fact of `story` in the current language. Written `facts` replace
 * the composed ones. A fact from a newer importer is left out.
 */
export function listFacts({ facts = [], composedFacts = [], isQuiet }, units = UNIT_SYSTEMS.km) {
  if (facts.length > 0) return facts.map((text) => ({ type: 'written', text }));
  return (
    composedFacts
      .filter(({ type }) => !(isQuiet && PLAYFUL_TYPES.includes(type)))
      .map((fact) => ({ type: fact.type, text: FORMATTERS[fact.type]?.(fact, { units, isQuiet }) }))
      .filter(({ text }) => text)
      // A sentence can end in an abbreviation.
      .map(({ type, text }) => ({ type, text: text.replace(/\.\.$/, '.') }))
  );
}
