import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { listCredits } from '../../../album/credits.js';
import { listFacts } from '../../../i18n/facts/index.js';
import { completeOpening } from '../../../operator/city/tables/completeOpening.js';
import { createImporter, createRow, CREDIT, importRows, LONG_TEXT, TEXT } from './tables.js';
import { museum, square, statue } from './town.js';

describe('completeOpening', () => {
  const CASES = [
    ['Loggia', 'der alten Post, 1836', 'Loggia der alten Post, 1836'],
    ['Old Mint', 'now a library', 'Old Mint, now a library'],
    ['School', '(north wing), 1911', 'School (north wing), 1911'],
    ['Old Mint', 'former Old Mint, 1563', 'Former Old Mint, 1563'],
    ['', 'built in 1563', 'Built in 1563'],
    ['Old Mint', 'Built in 1563.', 'Built in 1563.'],
    ['ციხე', 'აშენდა 1563 წელს', 'აშენდა 1563 წელს'],
  ];
  for (const [name, text, expected] of CASES) {
    test(`"${name}" and "${text}" give "${expected}"`, () => {
      assert.equal(completeOpening(name, text), expected);
    });
  }

  test('a subject that an article title replaced is marked as missing', () => {
    assert.equal(
      completeOpening('Palais', 'der alten Post', 'Palais'),
      'Palais, […] der alten Post',
    );
  });

  test('a renamed row whose text continues its name keeps its id', async () => {
    const importAgain = createImporter();
    const importId = async (name) => {
      const row = createRow(name, [500, 0], { description: `now a library. ${LONG_TEXT}` });
      const { places } = await importAgain([museum(1, [0, 0])], [row]);
      return places.find((place) => place.name === name).id;
    };
    assert.equal(await importId('Powder Tower'), await importId('Guild Chapel'));
  });
});

describe('a text that names the place', () => {
  const duke = statue(1, [0, 0], { name: 'Otto the Fearless' });
  const description = 'of Duke Otto the Fearless, cast in 1911';

  test('matches a monument at its position', async () => {
    const { places } = await importRows([duke], [createRow('Statue', [1, 0], { description })]);
    assert.equal(places[0].history, `Statue ${description}`);
  });

  test('does not match a neighbouring monument', async () => {
    const row = createRow('Statue', [9, 0], {
      description: 'beside Otto the Fearless, cast in 1911',
    });
    assert.equal((await importRows([duke], [row])).places[0].history, '');
  });

  test('matches a building by its present use', async () => {
    const archive = square(1, [0, 0], 30, {
      building: 'yes',
      tourism: 'museum',
      name: 'Diocesan Archive',
    });
    const row = createRow('Carmelite Church', [0, 0], {
      description: 'now a library and the Diocesan Archive, built in 1660',
    });
    const { places } = await importRows([archive], [row]);
    assert.match(places[0].history, /^Carmelite Church, now a library/);
  });
});

describe('credits', () => {
  async function importSources(tags, fields, options) {
    const { places } = await importRows(
      [statue(1, [0, 0], tags)],
      [createRow('Statue 1', [0, 0], fields)],
      options,
    );
    return listCredits(places[0], listFacts(places[0])).map(({ source }) => source);
  }
  const FACT_ROW = { description: 'Bronze', artist: 'a workshop' };

  test('a fact from a row without a history credits the table', async () => {
    assert.deepEqual(await importSources({}, FACT_ROW), ['OpenStreetMap', CREDIT.source]);
  });

  test('a row whose fact the map overrides is not credited', async () => {
    assert.deepEqual(await importSources({ artist_name: 'the guild' }, FACT_ROW), [
      'OpenStreetMap',
    ]);
  });

  test('a table that gives the history and a fact is credited once', async () => {
    assert.deepEqual(await importSources({}, { artist: 'a workshop' }), [CREDIT.source]);
  });

  test("a table under the map's licence does not replace the map's credit", async () => {
    const sources = await importSources({ material: 'bronze' }, {}, { licence: 'ODbL 1.0' });
    assert.deepEqual(sources, [CREDIT.source, 'OpenStreetMap']);
  });
});

describe('cells', () => {
  const importPlace = async (fields) =>
    (await importRows([museum(1, [0, 0])], [createRow('Museum 1', [0, 0], fields)])).places[0];
  const importNamedRows = (names, description) =>
    importRows(
      [museum(1, [0, 0])],
      names.map((name, index) => createRow(name, [200 * index, 0], { description })),
    );

  test('footnote marks are removed', async () => {
    assert.equal((await importPlace({ description: `${TEXT}[12]` })).history, TEXT);
  });

  test('the year 9999 is no date', async () => {
    assert.deepEqual((await importPlace({ built: '9999' })).composedFacts, []);
  });

  test('a placeholder that many rows share is no history', async () => {
    const names = ['Museum 1', 'Mill', 'Mint', 'Forge'];
    const { places } = await importNamedRows(names, 'No description is available for this entry.');
    assert.equal(places[0].history, '');
  });

  test('names in capitals become title case', async () => {
    const names = ['MUSEUM 1', 'CHURCH OF ST MARY', 'KING’S TOWER', 'STATUE OF GEORGE III'];
    const { places } = await importNamedRows(names, LONG_TEXT);
    assert.deepEqual(
      places.map(({ name }) => name),
      ['Museum 1', 'Church of St Mary', 'King’s Tower', 'Statue of George III'],
    );
  });

  test('a row that is named by its distance from another object is no place', async () => {
    const names = ['Museum 1', 'Chest tomb 5 metres south of Museum 1'];
    assert.equal((await importNamedRows(names, LONG_TEXT)).places.length, 1);
  });
});
