import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { placeIdOf } from '../../../functions/cities/placeId.js';
import { distanceM } from '../../../functions/game/geo.js';
import { imported, museum, node, relation, square, statue, way } from './town.js';

async function assertOutcomes(elements, expected) {
  assert.deepEqual((await imported(elements)).outcomes, expected);
}

test('a castle whose type is palace is a palace', () =>
  assertOutcomes(
    [
      node(1, [0, 0], { historic: 'castle', castle_type: 'palace', name: 'Summer Residence' }),
      node(2, [500, 0], { historic: 'castle', name: 'Crag Keep' }),
    ],
    { 'node/1': 'palace', 'node/2': 'castle' },
  ));

test('a hall tagged as a castle is a room of its palace, and a plain attraction is hidden', () =>
  assertOutcomes(
    [
      square(1, [0, 0], 200, { historic: 'castle', castle_type: 'palace', name: 'Residence' }),
      node(2, [60, 60], { historic: 'castle', name: 'Concert Hall' }),
      node(3, [500, 0], { tourism: 'attraction', name: 'Old Court', wikidata: 'Q3' }),
    ],
    { 'way/1': 'palace', 'node/2': 'indoors', 'node/3': 'hidden' },
  ));

test('a fortress and the castle inside it are one place, with the outline of the walls', async () => {
  const { places, place } = await imported([
    square(1, [0, 0], 300, { historic: 'fortress', name: 'Harbour Fortress' }),
    square(2, [80, 80], 30, { historic: 'castle', name: 'Harbour Castle', wikidata: 'Q2' }),
  ]);
  assert.deepEqual([places.length, place.name, place.mergedRefs], [1, 'Harbour Castle', ['way/1']]);
  assert.ok(distanceM(place, place.outline[0][0]) > 200);
});

test('a known building named as a palace is one, but flats and a pub of such a name are not', async () => {
  const { places } = await imported([
    square(1, [0, 0], 30, { building: 'yes', name: 'Palais Linden', wikidata: 'Q1' }),
    square(2, [200, 0], 30, { building: 'apartments', name: 'Palais Bellevue', wikidata: 'Q2' }),
    square(3, [400, 0], 30, { building: 'yes', name: 'Sun Palace' }),
    node(4, [600, 0], { amenity: 'pub', name: 'Palais Cellar' }),
  ]);
  assert.deepEqual(
    places.map(({ osmRef, category }) => [osmRef, category]),
    [['way/1', 'palace']],
  );
});

test('objects that share an item are one place, under the name of its article', async () => {
  const church = {
    amenity: 'place_of_worship',
    wikidata: 'Q1',
    wikipedia: 'en:Minster (Testwick)',
  };
  const { place, skipped } = await imported([
    square(1, [0, 0], 60, { ...church, name: 'Church of Our Lady' }),
    relation(
      2,
      { 1: 'outline' },
      { ...church, type: 'building', name: 'Minster', start_date: '1488' },
    ),
  ]);
  assert.deepEqual(
    [place.id, place.name, place.facts],
    [placeIdOf('way/1'), 'Minster', ['Dates from 1488.']],
  );
  assert.deepEqual(skipped, [
    { osmRef: 'relation/2', name: 'Minster', reason: 'duplicate', inFavourOf: 'way/1' },
  ]);
});

test('a memorial mapped six times is one place, and its namesake across town is another', async () => {
  const chairs = [1, 2, 3, 4, 5, 6].map((id) => statue(id, [id * 30, 0], { name: 'The Chairs' }));
  const { places } = await imported([...chairs, statue(7, [2000, 0], { name: 'The Chairs' })]);
  assert.deepEqual(
    places.map(({ mergedRefs }) => mergedRefs.length),
    [5, 0],
  );
});

test("two works that carry their artist's item stay two places", () =>
  assertOutcomes([statue(1, [0, 0], { wikidata: 'Q9' }), statue(2, [90, 0], { wikidata: 'Q9' })], {
    'node/1': 'hidden',
    'node/2': 'hidden',
  }));

test('a sight needs a name but no Wikidata item', () =>
  assertOutcomes(
    [
      square(1, [0, 0], 20, {
        amenity: 'place_of_worship',
        name: 'St Anne',
        wikipedia: 'en:St Anne',
      }),
      node(2, [200, 0], { historic: 'city_gate', name: 'North Gate' }),
      node(3, [400, 0], { amenity: 'fountain' }),
    ],
    { 'way/1': 'hidden', 'node/2': 'hidden', 'node/3': 'no name' },
  ));

test('an unnamed viewpoint is named after its park, or a street before a place not yet reached', async () => {
  const { places } = await imported([
    square(1, [0, 0], 400, { leisure: 'park', name: 'Beacon Park' }),
    node(2, [150, 150], { tourism: 'viewpoint' }),
    node(3, [1000, 0], { tourism: 'viewpoint' }),
    museum(4, [1060, 0]),
    way(
      5,
      [
        [900, 100],
        [1100, 100],
      ],
      { highway: 'residential', name: 'Cliff Road' },
    ),
  ]);
  assert.deepEqual(
    places.filter(({ category }) => category === 'viewpoint').map(({ name }) => name),
    ['Viewpoint at Beacon Park', 'Viewpoint near Cliff Road'],
  );
});

test('a private garden is left out, and so is the statue in it', () =>
  assertOutcomes(
    [
      square(1, [0, 0], 200, { leisure: 'garden', access: 'private', name: 'Walled Garden' }),
      statue(2, [70, 70]),
    ],
    { 'way/1': 'private', 'node/2': 'private' },
  ));

test('a viewpoint inside military land is left out, but not a museum there that has opening hours', () =>
  assertOutcomes(
    [
      square(1, [0, 0], 600),
      relation(2, { 1: 'outer' }, { landuse: 'military' }),
      node(3, [0, 0], { tourism: 'viewpoint', name: 'Battery View' }),
      museum(4, [200, 0], { opening_hours: '10:00-16:00' }),
    ],
    { 'node/3': 'military', 'node/4': 'museum' },
  ));

test('an army fortress that is signed for visitors is open, with all that stands in it', () =>
  assertOutcomes(
    [
      square(1, [0, 0], 400, {
        historic: 'fort',
        landuse: 'military',
        tourism: 'attraction',
        name: 'Citadel',
      }),
      statue(2, [150, 0]),
    ],
    { 'way/1': 'castle', 'node/2': 'hidden' },
  ));

test('what stands out in the water is left out, unless the shore or a pier comes within reach', () =>
  assertOutcomes(
    [
      way(
        1,
        [
          [-900, 0],
          [900, 0],
        ],
        { natural: 'coastline' },
      ),
      statue(2, [0, -80]),
      statue(3, [200, -30]),
      statue(4, [400, -80]),
      way(
        5,
        [
          [400, 0],
          [400, -70],
        ],
        { highway: 'footway' },
      ),
      statue(6, [0, 200]),
      square(7, [0, 800], 200, { natural: 'water' }),
      statue(8, [0, 800]),
      square(9, [-500, -300], 80, {
        natural: 'coastline',
        leisure: 'nature_reserve',
        name: 'Gull Rock',
      }),
    ],
    {
      'node/2': 'offshore',
      'node/3': 'hidden',
      'node/4': 'hidden',
      'node/6': 'hidden',
      'node/8': 'offshore',
      'way/9': 'offshore',
    },
  ));

test('a route, an office door and a bed of a garden are not places', () =>
  assertOutcomes(
    [
      way(1, [
        [0, 0],
        [300, 0],
      ]),
      relation(2, { 1: '' }, { type: 'route', historic: 'yes', name: 'Salt Road' }),
      node(3, [600, 0], { tourism: 'attraction', name: 'Head Office Main Entrance' }),
      square(4, [0, 900], 300, { leisure: 'garden', name: 'Botanic Garden' }),
      square(5, [100, 900], 20, { leisure: 'garden', name: 'Herbs' }),
    ],
    {
      'relation/2': 'not a place: a route',
      'node/3': 'not a place: an entrance',
      'way/4': 'park',
      'way/5': 'not a place: part of a garden',
    },
  ));

test('rooms and exhibits are indoors, but not a museum in a building or a plaque on its wall', () =>
  assertOutcomes(
    [
      square(1, [0, 0], 200, { building: 'palace', name: 'Residence' }),
      node(2, [60, 60], { tourism: 'attraction', name: 'Mirror Room' }),
      museum(3, [-60, 60]),
      node(4, [99, 0], { historic: 'memorial', name: 'Flood Mark' }),
      square(5, [500, 0], 100, { building: 'office' }),
      statue(6, [500, 0]),
      statue(7, [900, 0], { indoor: 'yes' }),
    ],
    {
      'way/1': 'palace',
      'node/2': 'indoors',
      'node/3': 'museum',
      'node/4': 'hidden',
      'node/6': 'indoors',
      'node/7': 'indoors',
    },
  ));

test('of a dozen plaques on one corner, only the best known stays', async () => {
  const plaque = (id) =>
    node(id, [id, id], {
      historic: 'memorial',
      memorial: 'plaque',
      name: `Plaque ${id}`,
      ...(id === 7 && { wikidata: 'Q7' }),
    });
  const { places, skipped } = await imported(Array.from({ length: 12 }, (_, at) => plaque(at + 1)));
  assert.deepEqual(
    places.map(({ osmRef }) => osmRef),
    ['node/7'],
  );
  assert.equal(skipped.filter(({ inFavourOf }) => inFavourOf === 'node/7').length, 11);
});

test('a castle, palace, museum, park or named viewpoint is never thinned', async () => {
  const { skipped } = await imported([
    node(1, [0, 0], { historic: 'castle', name: 'Keep' }),
    node(2, [5, 0], { historic: 'palace', name: 'Residence' }),
    museum(3, [10, 0]),
    node(4, [15, 0], { leisure: 'park', name: 'Green' }),
    node(5, [20, 0], { tourism: 'viewpoint', name: 'Terrace' }),
    node(6, [25, 0], { tourism: 'viewpoint' }),
    statue(7, [30, 0]),
  ]);
  assert.deepEqual(
    skipped.map(({ osmRef }) => osmRef),
    ['node/6', 'node/7'],
  );
});

test('a known city gate does not give way to the museum inside it', () =>
  assertOutcomes(
    [
      square(1, [0, 0], 20, { historic: 'city_gate', name: 'River Gate', wikidata: 'Q1' }),
      museum(2, [2, 2]),
    ],
    { 'way/1': 'hidden', 'node/2': 'museum' },
  ));

test("hidden places end up over 40 m apart, and the same whatever the file's order", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(200), fc.nat(200)), { minLength: 20, maxLength: 40 }),
      async (spots) => {
        const statues = spots.map((spot, at) => statue(at + 1, spot));
        const { places } = await imported(statues);
        assert.ok(places.every((a) => places.every((b) => a === b || distanceM(a, b) > 40)));
        assert.deepEqual((await imported(statues.toReversed())).places, places);
      },
    ),
    { seed: 1, numRuns: 10 },
  ));

test('a known building tagged only as an attraction outranks the known fountain beside it', async () => {
  const { outcomes } = await imported([
    square(1, [0, 0], 10, { building: 'yes', tourism: 'attraction', name: 'Gate', wikidata: 'Q1' }),
    node(2, [30, 0], { amenity: 'fountain', name: 'Fountain', wikidata: 'Q2' }),
  ]);
  assert.deepEqual(outcomes, { 'way/1': 'hidden', 'node/2': 'too close to another place' });
});

test('a known church mapped as a building part is not thinned by the museum beside it', async () => {
  const tags = {
    'building:part': 'yes',
    amenity: 'place_of_worship',
    name: 'Church',
    wikidata: 'Q1',
  };
  const { outcomes } = await imported([square(1, [0, 0], 20, tags), museum(2, [30, 0])]);
  assert.deepEqual(outcomes, { 'way/1': 'hidden', 'node/2': 'museum' });
});
