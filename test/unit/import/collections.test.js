import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { munich } from '../../../dev/munich/index.js';
import { buildCollections, getThemeKey } from '../../../functions/cities/collections.js';
import { formatPlacesForJson } from '../../../operator/city/importJson.js';
import { at, imported, node, saved, statue } from './town.js';

const createStatues = (count, tags) =>
  Array.from({ length: count }, (_, index) => statue(index + 1, [index * 100, 0], tags));

async function importTitles(...inputs) {
  const { places } = await imported(...inputs);
  return [...new Set(formatPlacesForJson(places).flatMap(({ collections }) => collections))].sort();
}

const createCollectionTable = (ids) =>
  saved('a.csv', ['osmRef,collections', ...ids.map((id) => `node/${id},Harbour Trail`)].join('\n'));

const TITLES = [
  [{ artist_name: 'The Foundry' }, 'Works by The Foundry'],
  [{ architect: 'The Guild' }, 'Designed by The Guild'],
  [{ start_date: '1880s' }, 'The 19th century'],
  [{ architecture: 'neo-gothic' }, 'One style: neo-Gothic'],
  [{ artwork_type: 'mural' }, 'Street art'],
];
for (const [tags, title] of TITLES) {
  test(`four places with ${JSON.stringify(tags)} make "${title}"`, async () => {
    assert.deepEqual(await importTitles(createStatues(4, tags)), [title]);
  });
}

test('three places make no collection', async () => {
  assert.deepEqual(await importTitles(createStatues(3, { artwork_type: 'mural' })), []);
});

test('quiet places make no collection', async () => {
  const town = createStatues(4, { artwork_type: 'statue', inscription: 'To the victims' });
  assert.deepEqual(await importTitles(town), []);
});

test('a theme with more than twelve places is split and named by district or side', async () => {
  const district = node(99, [-700, 0], { place: 'suburb', name: 'Westend' });
  assert.deepEqual(
    await importTitles([...createStatues(14, { artwork_type: 'statue' }), district]),
    ['Statues around Westend', 'Statues in the east'],
  );
});

test('the operator can add a collection', async () => {
  assert.deepEqual(await importTitles(createStatues(5), createCollectionTable([1, 2, 3, 4])), [
    'Harbour Trail',
  ]);
});

test('an operator’s collection of three places gives a warning', async () => {
  const { warnings } = await imported(createStatues(5), createCollectionTable([1, 2, 3]));
  assert.match(warnings.join(), /"Harbour Trail" has 3 places/);
});

test('the demo city has collections', () => {
  const places = munich.places.map((place) => ({ ...place, id: place.osmRef }));
  assert.ok(buildCollections(places).length >= 6);
});

const cityArbitrary = fc
  .array(
    fc.record({
      offsetM: fc.tuple(fc.nat(3000), fc.nat(3000)),
      district: fc.constantFrom('', 'North', 'South'),
      values: fc.subarray(['park', 'bust', 'gate']),
    }),
    { maxLength: 150, size: 'max' },
  )
  .map((rows) =>
    rows.map(({ offsetM, district, values }, index) => ({
      id: `place-${index}`,
      ...at(offsetM),
      district,
      themes: values.map((value) => ({ type: 'kind', value })),
    })),
  );
const checkCities = (predicate) =>
  fc.assert(fc.property(cityArbitrary, predicate), { seed: 19, numRuns: 60 });

test('every collection has 4 to 12 places', () => {
  checkCities((city) =>
    buildCollections(city).every(({ places }) => places.length >= 4 && places.length <= 12),
  );
});

test('no two collections share a key', () => {
  checkCities((city) => {
    const keys = buildCollections(city).map(({ theme }) => getThemeKey(theme));
    return new Set(keys).size === keys.length;
  });
});

test('collections do not depend on the order of the places', () => {
  checkCities((city) =>
    assert.deepEqual(buildCollections(city.toReversed()), buildCollections(city)),
  );
});
