import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parsePosition } from '../../../operator/city/tables/position.js';
import { InputError } from '../../../operator/InputError.js';
import { createRow, CREDIT, importRows, TEXT } from './tables.js';
import { museum, saved } from './town.js';

const TOWN = [museum(1, [0, 0], { name: 'Old Mill' })];
const importFile = (name, content, options) =>
  importRows(TOWN, [], { files: [saved(name, content)], ...options });
const createGeoJson = (geometry) => ({
  type: 'FeatureCollection',
  features: [{ type: 'Feature', geometry, properties: { navn: 'Old Mill', beskrivelse: TEXT } }],
});
const RING = [
  [9.9999, 49.9999],
  [10.0001, 49.9999],
  [10, 50.0001],
  [9.9999, 49.9999],
];

const READABLE_FILES = {
  'a CSV file': ['a.csv', `Name,Latitude,Longitude,Description\nOld Mill,50,10,${TEXT}`],
  'a German CSV file with a title and decimal commas': [
    'a.csv',
    `Liste\n\nBezeichnung;Breite;Länge;Beschreibung\nOld Mill;50,0001;10,0;${TEXT}`,
  ],
  'a position in one column': ['a.csv', `nom;Coordonnées;historique\nOld Mill;50.0, 10.0;${TEXT}`],
  'a WKT point beside projected coordinates': [
    'a.csv',
    `nombre,x,y,WKT,descripción\nOld Mill,571666,5539109,POINT (10 50),${TEXT}`,
  ],
  'a column for each language': [
    'a.csv',
    `name,lat,lon,text_de,text_en\nOld Mill,50,10,Von der Zunft 1712 gebaut.,${TEXT}`,
  ],
  'nested JSON': [
    'a.json',
    { results: [{ title: 'Old Mill', location: { lat: 50, lng: 10 }, text: TEXT }] },
  ],
  'a GeoJSON point': ['a.geojson', createGeoJson({ type: 'Point', coordinates: [10, 50] })],
  'a GeoJSON polygon': ['a.geojson', createGeoJson({ type: 'Polygon', coordinates: [RING] })],
  'a GeoJSON multipolygon': [
    'a.geojson',
    createGeoJson({ type: 'MultiPolygon', coordinates: [[RING]] }),
  ],
  'a GeoJSON line': ['a.geojson', createGeoJson({ type: 'LineString', coordinates: RING })],
};

for (const [description, file] of Object.entries(READABLE_FILES)) {
  test(`${description} gives the place its history`, async () => {
    assert.equal((await importFile(...file)).places[0].history, TEXT);
  });
}

test('a history has the credit of its table and the link of its row', async () => {
  const { places } = await importRows(TOWN, [
    createRow('Old Mill', [0, 0], { url: 'https://example.org/7' }),
  ]);
  const { source, licence, language, sourceUrl } = places[0];
  assert.deepEqual(
    { source, licence, language, sourceUrl },
    { ...CREDIT, sourceUrl: 'https://example.org/7' },
  );
});

test('a link that is not a web address is dropped', async () => {
  const { places } = await importRows(TOWN, [
    createRow('Old Mill', [0, 0], { url: 'javascript:void(0)' }),
  ]);
  assert.equal(places[0].sourceUrl, '');
});

test('a mapping names unknown headings', async () => {
  const { places } = await importFile('a.csv', `Ad,Enlem,Boylam,Notlar\nOld Mill,50,10,${TEXT}`, {
    columns: ['name=Ad,lat=Enlem', 'lon=Boylam', 'text=Notlar'],
  });
  assert.equal(places[0].history, TEXT);
});

test('HTML becomes plain text with paragraphs', async () => {
  const description =
    '<style>p{}</style><p>Built in <a href="/y">1712</a><sup><a>[1]</a></sup> for rye &amp; oats.</p>Price < 3 and > 1.';
  const { places } = await importRows(TOWN, [createRow('Old&nbsp;Mill', [0, 0], { description })]);
  assert.equal(places[0].history, 'Built in 1712 for rye & oats.\n\nPrice < 3 and > 1.');
});

test('a row without a position is skipped with a warning', async () => {
  const { places, warnings } = await importFile(
    'a.csv',
    `name,lat,lon,text\nLost,,,${TEXT}\nOld Mill,50,10,${TEXT}`,
  );
  assert.equal(places[0].history, TEXT);
  assert.match(warnings.join(), /row 2: the position is empty/);
});

const VALID_CSV = `name,lat,lon,text\nOld Mill,50,10,${TEXT}`;
const REFUSED_INPUTS = {
  'unknown headings': [
    ['a.csv', 'name,lat,lon,Notlar\nA,50,10,B'],
    /--table-columns text=HEADING.*Notlar/,
  ],
  'projected coordinates': [['a.csv', 'name,x,y,text\nA,571666,5539109,B'], /row 2.*WGS 84/],
  'swapped coordinates': [['a.csv', 'name,lat,lon,text\nA,10,50,B'], /swapped/],
  'an unquoted delimiter': [['a.csv', 'name,lat,lon,text\nA,50,10,B, C'], /row 2 has more cells/],
  'JSON without a list': [['a.json', { name: 'A' }], /neither a JSON array/],
  'a missing licence': [['a.csv', VALID_CSV, { licence: undefined }], /needs --table-licence/],
  'an invalid language': [['a.csv', VALID_CSV, { language: 'German' }], /--table-language/],
  'a mapping to a missing heading': [
    ['a.csv', VALID_CSV, { columns: ['text=Notes'] }],
    /text=Notes/,
  ],
  'a mapping of an unknown field': [
    ['a.csv', VALID_CSV, { columns: ['colour=A'] }],
    /field=heading/,
  ],
};

for (const [description, [args, message]] of Object.entries(REFUSED_INPUTS)) {
  test(`a table with ${description} is refused with the cause`, () =>
    assert.rejects(
      importFile(...args),
      (error) => error instanceof InputError && message.test(error.message),
    ));
}

test('degrees, minutes and seconds are parsed with their hemisphere', () => {
  assert.deepEqual(parsePosition({ position: '33°30′0″S 70°45′W' }), { lat: -33.5, lon: -70.75 });
});

test('every decimal notation of a position gives the same value', () => {
  const createAngle = (max) =>
    fc.integer({ min: -max * 1e5, max: max * 1e5 }).map((units) => (units / 1e5).toFixed(5));
  const property = fc.property(createAngle(90), createAngle(180), (lat, lon) => {
    const notations = [
      `${lat},${lon}`,
      `${lat}; ${lon}`.replaceAll('.', ','),
      `POINT(${lon} ${lat})`,
    ];
    for (const position of notations) {
      assert.deepEqual(parsePosition({ position }), { lat: Number(lat), lon: Number(lon) });
    }
  });
  fc.assert(property, { seed: 1 });
});
