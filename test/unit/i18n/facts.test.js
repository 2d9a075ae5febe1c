import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';

import { listFacts } from '../../../i18n/facts/index.js';
import { KIND_SENTENCES } from '../../../i18n/facts/kinds.js';
import { listVisitDetails } from '../../../i18n/facts/visit.js';
import { formatCollectionTitle } from '../../../i18n/collections.js';
import { setLanguage } from '../../../i18n/index.js';
import { UNIT_SYSTEMS } from '../../../i18n/units.js';
import { KIND_TABLE } from '../../../operator/city/facts/kinds.js';

const listTexts = (story, units) => listFacts(story, units).map(({ text }) => text);

const formatInEachLanguage = (fact) =>
  ['en', 'de', 'es'].map((language) => {
    setLanguage(language);
    return listTexts({ composedFacts: [fact] })[0];
  });

afterEach(() => setLanguage('en'));

test('a century is worded in each language', () => {
  assert.deepEqual(formatInEachLanguage({ type: 'date', precision: 'century', value: 14 }), [
    'Dates from the 14th century.',
    'Stammt aus dem 14. Jahrhundert.',
    'Data del siglo XIV.',
  ]);
});

test('a rank agrees with the gender of its noun', () => {
  assert.deepEqual(
    formatInEachLanguage({ type: 'oldest', family: 'fountain', rank: 3, count: 9 }).slice(1),
    [
      'Der drittälteste der 9 datierten Brunnen auf unserer Karte dieser Stadt.',
      'La tercera fuente más antigua de las 9 con fecha en nuestro mapa de esta ciudad.',
    ],
  );
});

test('a material without a translation is shown only in English', () => {
  assert.deepEqual(formatInEachLanguage({ type: 'material', names: ['bronze', 'old rope'] }), [
    'Made of bronze and old rope.',
    'Besteht aus Bronze.',
    'Es de bronce.',
  ]);
});

test('measurements follow the chosen units', () => {
  const composedFacts = [
    { type: 'height', metres: 30 },
    { type: 'area', squareMetres: 8100 },
  ];
  assert.deepEqual(listTexts({ composedFacts }, UNIT_SYSTEMS.mi), [
    'Stands about 98 ft tall.',
    'Covers about 2 acres.',
  ]);
});

test('a quiet place has no rank and no football pitches', () => {
  const composedFacts = [
    { type: 'area', squareMetres: 30_000 },
    { type: 'largest', family: 'park', rank: 1, count: 5 },
  ];
  assert.deepEqual(listTexts({ composedFacts, isQuiet: true }), ['Covers about 3 hectares.']);
});

test('facts from a newer importer are left out', () => {
  assert.deepEqual(
    listTexts({ composedFacts: [{ type: 'depth' }, { type: 'kind', kind: 'geyser' }] }),
    [],
  );
});

test('every kind has a sentence and every family a title', () => {
  assert.deepEqual(
    KIND_TABLE.flatMap(({ kind }) => kind ?? []).sort(),
    Object.keys(KIND_SENTENCES).sort(),
  );
  for (const { family } of KIND_TABLE.filter((row) => row.family)) {
    assert.notEqual(formatCollectionTitle({ type: 'kind', value: family }), 'Collection', family);
  }
});

test('opening hours have one rule a line and the day names of the language', () => {
  setLanguage('es');
  const [{ text }] = listVisitDetails({ openingHours: 'Tu-Fr 10:00-12:00,14:00-18:00; Mo,PH off' });
  assert.equal(text, 'mar–vie 10:00–12:00, 14:00–18:00\nlun, festivos cerrado');
});
