import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { formatPlacesForJson } from '../../../operator/city/importJson.js';
import { area, imported, museum, node, relation, square, statue, way } from './town.js';

async function importFacts(elements, osmRef = 'node/1') {
  const { places } = await imported(elements);
  return formatPlacesForJson(places).find((place) => place.osmRef === osmRef).facts;
}

const createFountains = (dates) =>
  dates.map((date, index) =>
    node(index + 1, [index * 200, 0], {
      amenity: 'fountain',
      name: `Well ${index}`,
      ...(date && { start_date: date }),
    }),
  );
const createPark = (id, sideM) =>
  square(id, [id * 1000, 0], sideM, { leisure: 'park', name: `Park ${id}` });

describe('facts from tags', () => {
  const CASES = [
    [{ tourism: 'artwork', artwork_type: 'mural' }, 'A mural.'],
    [
      {
        building: 'church',
        amenity: 'place_of_worship',
        religion: 'christian',
        denomination: 'greek_orthodox',
      },
      'An Orthodox church.',
    ],
    [
      { historic: 'memorial', 'subject:wikipedia': 'en:Great Flood (1784)' },
      'Commemorates Great Flood.',
    ],
    [{ historic: 'memorial', 'memorial:conflict': 'WW1;WW2' }, 'Commemorates both world wars.'],
    [{ leisure: 'park', 'name:etymology': 'The Weavers Guild' }, 'Named after The Weavers Guild.'],
    [{ historic: 'tower', height: '36,5 m' }, 'Stands about 37 m tall.'],
    [{ historic: 'tower', height: '100 ft' }, 'Stands about 31 m tall.'],
    [{ tourism: 'viewpoint', direction: 'NW-NE' }, 'The view lies to the north.'],
    [{ tourism: 'viewpoint', direction: '0-360' }, 'The view goes all the way round.'],
    [{ tourism: 'viewpoint', ele: '412' }, 'Lies 412 m above sea level.'],
  ];
  for (const [tags, expected] of CASES) {
    test(`${JSON.stringify(tags)} gives "${expected}"`, async () => {
      const facts = await importFacts([node(1, [0, 0], { name: 'Example', ...tags })]);
      assert.ok(facts.includes(expected), facts.join(' '));
    });
  }

  test('unusable values give no facts', async () => {
    const tags = { height: 'tall', artist_name: 'unknown', alt_name: 'Museum One', subject: 'x' };
    assert.deepEqual(await importFacts([museum(1, [0, 0], tags)]), []);
  });

  test('a fact that names another place is left out', async () => {
    const town = [
      museum(1, [0, 0], { operator: 'Friends of the Old Mill' }),
      museum(2, [900, 0], { name: 'Old Mill' }),
    ];
    assert.deepEqual(await importFacts(town), []);
  });

  test('visit details keep a price and drop a number without a currency', async () => {
    const importVisit = async (tags) => (await imported([museum(1, [0, 0], tags)])).place.visit;
    assert.deepEqual(await importVisit({ fee: 'yes', charge: '3 EUR' }), {
      fee: 'yes',
      charge: '3 EUR',
    });
    assert.deepEqual(await importVisit({ fee: '1.5', wheelchair: 'maybe' }), { fee: 'yes' });
  });
});

describe('facts from geometry', () => {
  test('the area of a park leaves out its holes', async () => {
    const town = [
      square(1, [0, 0], 300),
      square(2, [0, 0], 100),
      relation(1, { 1: 'outer', 2: 'inner' }, { leisure: 'park', name: 'Ring Park' }),
    ];
    assert.deepEqual(await importFacts(town, 'relation/1'), [
      'Covers about 8 hectares, or roughly 11 football pitches.',
    ]);
  });

  test('a park that the extract cuts off has no area', async () => {
    assert.deepEqual(await importFacts(createPark(1, 300).slice(1), 'way/1'), []);
  });

  const BRIDGE_TAGS = { man_made: 'bridge', name: 'Toll Bridge', wikidata: 'Q1' };
  const createCrossing = (riverTags) => [
    area(
      1,
      [
        [-30, -5],
        [30, -5],
        [30, 5],
        [-30, 5],
      ],
      BRIDGE_TAGS,
    ),
    way(
      2,
      [
        [0, -200],
        [0, 200],
      ],
      { waterway: 'river', name: 'Otter', ...riverTags },
    ),
  ];

  test('a bridge names the river that it spans', async () => {
    assert.deepEqual(await importFacts(createCrossing(), 'way/1'), [
      'A bridge.',
      'Spans the river Otter.',
    ]);
  });

  test('a bridge does not span a culvert', async () => {
    assert.deepEqual(await importFacts(createCrossing({ tunnel: 'culvert' }), 'way/1'), [
      'A bridge.',
    ]);
  });

  test('a viewpoint says where the nearest summit lies', async () => {
    const town = [
      node(1, [0, 0], { tourism: 'viewpoint' }),
      node(2, [2000, 0], { natural: 'peak', name: 'Crow Hill' }),
    ];
    assert.deepEqual(await importFacts(town), [
      'The summit of Crow Hill lies about 2 km to the east.',
    ]);
  });
});

describe('comparisons', () => {
  test('the oldest fountain is ranked among the dated ones only', async () => {
    assert.deepEqual(await importFacts(createFountains(['1700', '1800', '1900', ''])), [
      'Dates from 1700.',
      'The oldest of the 3 dated fountains on our map of this city.',
    ]);
  });

  for (const rivalDate of ['1750', 'C18', '~1755', 'before 1800']) {
    test(`1750 is not called older than "${rivalDate}"`, async () => {
      const facts = await importFacts(createFountains(['1750', rivalDate, '1900']));
      assert.deepEqual(facts, ['A fountain.', 'Dates from 1750.']);
    });
  }

  test('the third-largest of nine parks says so', async () => {
    const parks = [1, 2, 3, 4, 5, 6, 7, 8, 9].map((id) => createPark(id, 200 - 10 * id));
    assert.equal(
      (await importFacts(parks, 'way/3')).at(-1),
      'The third-largest of the 9 parks fully outlined on our map of this city.',
    );
  });

  test('only a museum with no other within a kilometre says so', async () => {
    const statues = Array.from({ length: 30 }, (_, index) =>
      statue(index + 10, [index * 100, 500]),
    );
    const town = [museum(1, [0, 0]), museum(2, [1100, 0]), museum(3, [2000, 0]), ...statues];
    assert.deepEqual(await importFacts(town), ['Our map has no other museum within 1 km of here.']);
    assert.deepEqual(await importFacts(town, 'node/2'), []);
  });

  test('a park counts the places within it', async () => {
    const town = [createPark(1, 300), statue(1, [900, 0]), statue(2, [1100, 0]), statue(3, [0, 0])];
    assert.equal(
      (await importFacts(town, 'way/1')).at(-1),
      '2 more places on our map lie within it.',
    );
  });

  test('works by one artist are counted across spellings', async () => {
    const town = ['Atelier Süd', 'ATELIER SÜD', 'Atelier Sud'].map((name, index) =>
      statue(index + 1, [index * 200, 0], { artist_name: name }),
    );
    assert.equal(
      (await importFacts(town)).at(-1),
      'Our map of this city credits Atelier Süd with 2 more works.',
    );
  });
});

test('a park lists the public amenities inside it', async () => {
  const facts = await importFacts(
    [
      createPark(1, 200),
      square(2, [1000, 50], 20, { natural: 'water', water: 'pond' }),
      node(3, [1000, 0], { leisure: 'playground' }),
      node(4, [1020, 0], { leisure: 'pitch', access: 'private' }),
      node(5, [1200, 0], { leisure: 'bandstand' }),
    ],
    'way/1',
  );
  assert.equal(facts.at(-1), 'In its grounds: a pond and a playground.');
});
