import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createImporter, createRow, importRows, LONG_TEXT, TEXT } from './tables.js';
import { museum, node, saved, square, statue } from './town.js';

const createFountain = (name, tags) => node(1, [0, 0], { amenity: 'fountain', name, ...tags });
const createChurch = (name, tags) =>
  square(1, [0, 0], 30, { building: 'church', amenity: 'place_of_worship', name, ...tags });
const createLink = (title) => ({ link: `https://en.wikipedia.org/wiki/${title}` });
const listNames = ({ places }) => places.map(({ name }) => name);
const findPlace = ({ places }, name) => places.find((place) => place.name === name);

describe('matching', () => {
  const MATCHES = {
    'another spelling': [createChurch('Sankt-Anna-Kirche'), createRow('St. Anna Kirche', [40, 0])],
    'a longer name of the same kind': [
      createChurch('San Pedro'),
      createRow('Iglesia parroquial de San Pedro Apóstol', [5, 0]),
    ],
    'a compound name': [
      statue(1, [0, 0], { name: 'Henrik Ibsen' }),
      createRow('Ibsenstatuen', [8, 0]),
    ],
    'an equal name in another script': [
      createFountain('Κρήνη Μοροζίνι'),
      createRow('ΚΡΗΝΗ ΜΟΡΟΖΙΝΙ', [20, 0]),
    ],
    'another name and the same article': [
      createChurch('Minster', { wikipedia: 'en:Testwick Minster' }),
      createRow('Church of Our Lady', [5, 0], createLink('Testwick_Minster')),
    ],
    'only the kind of a fountain at its position': [
      createFountain('Neptune'),
      createRow('Fontaine', [3, 0]),
    ],
  };

  for (const [description, [element, row]] of Object.entries(MATCHES)) {
    test(`a row with ${description} matches`, async () => {
      const { places } = await importRows([element], [row]);
      assert.deepEqual(
        places.map(({ history }) => history),
        [TEXT],
      );
    });
  }

  const MISMATCHES = {
    'the railings around a memorial': [
      node(1, [0, 0], { historic: 'memorial', name: 'War Memorial' }),
      createRow('Railings around War Memorial', [1, 0]),
    ],
    'an object that is named after its park': [
      square(1, [0, 0], 150, { leisure: 'park', name: 'Victoria Park' }),
      createRow('Victoria Park Bandstand', [40, 0]),
    ],
    'the house behind a fountain': [
      createFountain('Neptunbrunnen'),
      createRow('Mietshaus', [3, 0]),
    ],
    'a house named after a fountain': [
      createFountain('Neptunbrunnen'),
      createRow('Haus am Neptunbrunnen', [3, 0]),
    ],
    'a house with the name of a fountain': [
      createFountain('Neptune'),
      createRow('Neptune', [3, 0], { type: 'house', description: LONG_TEXT }),
    ],
    'the building that a plaque is named after': [
      node(1, [0, 0], { historic: 'memorial', memorial: 'plaque', name: 'Old Synagogue' }),
      createRow('Old Synagogue', [5, 0]),
    ],
    'the gate of a church': [
      createChurch('St Mary’s Church'),
      createRow('Lychgate at St Mary’s Church', [20, 0]),
    ],
    'a house with the name of its square': [
      square(1, [0, 0], 30, { highway: 'pedestrian', tourism: 'attraction', name: 'Platzl' }),
      createRow('Platzl', [20, 0], { type: 'Wohnhaus' }),
    ],
    'a monument to another king': [
      statue(1, [0, 0], { name: 'Ludwig I' }),
      createRow('Statue of Ludwig II', [15, 0]),
    ],
    'another work of the linked artist': [
      statue(1, [0, 0], { name: 'The Kiss', wikipedia: 'en:Auguste Rodin' }),
      createRow('The Thinker', [15, 0], createLink('Auguste_Rodin')),
    ],
    'a garden inside a park': [
      square(1, [0, 0], 60, { leisure: 'park', name: 'West Park' }),
      createRow('Rose Garden in West Park', [10, 0]),
    ],
    'an outbuilding with the article of its church': [
      createChurch('Minster', { wikipedia: 'en:Testwick Minster' }),
      createRow('Rectory', [45, 0], createLink('Testwick_Minster')),
    ],
    'a house that only its text identifies': [
      createFountain('Neptune'),
      createRow('Neptune', [3, 0], { description: 'Tenement of four storeys, built in 1890.' }),
    ],
    'a distant namesake': [createFountain('Neptunbrunnen'), createRow('Neptunbrunnen', [200, 0])],
    'only measurements': [
      createFountain('Neptune'),
      createRow('Neptune', [0, 0], {
        description: 'Artist: The Guild<br>Description: Granite, 100 × 60 × 130 cm',
      }),
    ],
  };

  for (const [description, [element, row]] of Object.entries(MISMATCHES)) {
    test(`a row for ${description} gives no history`, async () => {
      const { places } = await importRows([element], [row]);
      assert.deepEqual(
        places.map(({ history }) => history),
        [''],
      );
    });
  }

  test('a row that fits two places equally matches neither', async () => {
    const statues = [
      statue(1, [-25, 0], { name: 'Jacob Grimm' }),
      statue(2, [25, 0], { name: 'Wilhelm Grimm' }),
    ];
    const { places, tableReport } = await importRows(statues, [
      createRow('Grimm Monument', [0, 0]),
    ]);
    assert.deepEqual(
      [places[0].history, places[1].history, tableReport.doubtfulCount],
      ['', '', 2],
    );
  });
});

describe('the sheet of doubtful matches', () => {
  const town = [createFountain('Neptune Fountain')];
  const rows = [createRow('Neptune Fountain', [120, 0], { description: LONG_TEXT })];

  async function settleMatch(decision) {
    const importAgain = createImporter();
    const { tableReport } = await importAgain(town, rows);
    const sheet = saved('matches-1.csv', tableReport.sheet.replace('\r\n,', `\r\n${decision},`));
    await importAgain(town, rows, { matches: [sheet] });
    return importAgain(town, rows);
  }

  test('an unsettled row changes nothing', async () => {
    const { places, tableReport } = await settleMatch('');
    assert.deepEqual([places.length, places[0].history], [1, '']);
    assert.match(tableReport.sheet, /same name, but far apart/);
  });

  test('"yes" gives the place the history in every later import', async () => {
    const { places, tableReport } = await settleMatch('Yes');
    assert.deepEqual([places.length, places[0].history, tableReport.sheet], [1, LONG_TEXT, null]);
  });

  test('"no" lets a notable row become its own place', async () => {
    const { places } = await settleMatch('no');
    assert.deepEqual(
      places.map(({ history }) => history),
      ['', LONG_TEXT],
    );
  });
});

describe('new places', () => {
  const town = [museum(1, [0, 0])];
  const tannery = createRow('Old Tannery', [300, 0], { description: LONG_TEXT });

  const NOTABLE_ROWS = {
    'a substantial text': tannery,
    'its own article': createRow('Old Tannery', [300, 0], createLink('Old_Tannery_(Testwick)')),
    'a generic name and a named article': createRow(
      'Mietshaus',
      [300, 0],
      createLink('Old_Tannery_House'),
    ),
    'a category': createRow('Old Tannery', [300, 0], { category: 'hidden' }),
  };

  for (const [description, row] of Object.entries(NOTABLE_ROWS)) {
    test(`an unmatched row with ${description} becomes a place`, async () => {
      assert.match(listNames(await importRows(town, [row]))[1], /^Old Tannery/);
    });
  }

  const ORDINARY_ROWS = {
    'a short text': [createRow('Old Tannery', [300, 0])],
    'a dwelling with a long text': [
      createRow('Edificio de viviendas', [300, 0], { description: LONG_TEXT }),
    ],
    'an address with a long text': [
      createRow('12, High Street', [300, 0], { description: LONG_TEXT }),
    ],
    'a dwelling with an article on its address': [
      createRow('Mietshaus', [300, 0], createLink('Tal_12')),
    ],
    'an artwork with the article of its artist': [
      createRow('The Kiss', [300, 0], { type: 'statue', ...createLink('Auguste_Rodin') }),
    ],
    'a frequent name in an unknown language': [200, 400, 600, 800].map((east) =>
      createRow('Κατοικία', [east, 0], { description: LONG_TEXT }),
    ),
    'a position outside the extract': [{ ...tannery, lat: 51 }],
  };

  for (const [description, rows] of Object.entries(ORDINARY_ROWS)) {
    test(`${description} makes no place`, async () => {
      assert.deepEqual(listNames(await importRows(town, rows)), ['Museum 1']);
    });
  }

  test('a new place within 40 m of a mapped place is skipped', async () => {
    const { skipped } = await importRows([statue(1, [280, 0])], [tannery]);
    assert.deepEqual(
      [skipped[0].name, skipped[0].reason],
      ['Old Tannery', 'too close to another place'],
    );
  });

  test('a new place on private land is skipped', async () => {
    const land = square(2, [300, 0], 100, { landuse: 'industrial', access: 'private' });
    assert.equal((await importRows([...town, land], [tannery])).skipped[0].reason, 'private');
  });

  test('a row does not bring back a closed museum', async () => {
    const closed = museum(2, [300, 0], { name: 'Old Tannery', disused: 'yes' });
    assert.deepEqual(listNames(await importRows([...town, closed], [tannery])), ['Museum 1']);
  });

  test('a notable row brings in its mapped building', async () => {
    const building = square(2, [300, 0], 20, {
      building: 'yes',
      name: 'Old Tannery',
      wikidata: 'Q2',
    });
    assert.equal(
      findPlace(await importRows([...town, building], [tannery]), 'Old Tannery').osmRef,
      'way/2',
    );
  });

  test('an id does not depend on the order, text or exact position of the row', async () => {
    const editedRows = [
      createRow('Old Brewery', [600, 300], { description: LONG_TEXT }),
      createRow('Old Tannery', [310, 5], { description: `${LONG_TEXT} More.` }),
    ];
    const results = [await importRows(town, [tannery]), await importRows(town, editedRows)];
    assert.equal(...results.map((result) => findPlace(result, 'Old Tannery').id));
  });

  test('a renamed row keeps its id', async () => {
    const importAgain = createImporter();
    const { id } = findPlace(await importAgain(town, [tannery]), 'Old Tannery');
    assert.equal(
      findPlace(await importAgain(town, [{ ...tannery, name: 'Leather Works' }]), 'Leather Works')
        .id,
      id,
    );
  });

  test('an import without the table keeps its places and histories', async () => {
    const importAgain = createImporter();
    const { places } = await importAgain(town, [tannery, createRow('Museum 1', [0, 0])]);
    assert.deepEqual((await importAgain(town)).places, places);
  });

  test('a row that leaves its table loses its place', async () => {
    const importAgain = createImporter();
    await importAgain(town, [tannery]);
    assert.deepEqual(listNames(await importAgain(town, [createRow('Museum 1', [0, 0])])), [
      'Museum 1',
    ]);
  });

  for (const [description, rows] of [
    ['with', [tannery]],
    ['without', undefined],
  ]) {
    test(`a newly mapped object absorbs the place in an import ${description} the table`, async () => {
      const importAgain = createImporter();
      const { osmRef } = findPlace(await importAgain(town, [tannery]), 'Old Tannery');
      const result = await importAgain(
        [...town, museum(2, [305, 0], { name: 'Old Tannery' })],
        rows,
      );
      assert.deepEqual(findPlace(result, 'Old Tannery').mergedRefs, [osmRef]);
    });
  }

  test('a table in a second language adds a translation to the same place', async () => {
    const importAgain = createImporter();
    await importAgain(town, [tannery]);
    const germanRow = { ...tannery, description: 'Von der Zunft 1712 gebaut.' };
    const { translations } = findPlace(
      await importAgain(town, [germanRow], { language: 'de' }),
      'Old Tannery',
    );
    assert.deepEqual(
      translations.map(({ history }) => history),
      [germanRow.description],
    );
  });
});
