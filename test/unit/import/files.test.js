import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { readOsm } from '../../../operator/city/osm/read.js';
import { placesFromFile } from '../../../operator/city/placesFromFile.js';
import { InputError } from '../../../operator/InputError.js';
import { at, extract, imported, museum, newFolder, node, pbfBytes, saved, square } from './town.js';

const PARK = { leisure: 'park', name: 'Long Meadow' };
const park = square(2, [500, 0], 200, PARK);
const town = [museum(1, [0, 0], { name: 'Musée' }), ...park];
const corners = [0, 1, 2, 3, 0].map((corner) => ({ lat: park[corner].lat, lon: park[corner].lon }));
const asOverpass = town.map(({ refs, ...element }) => ({ ...element, nodes: refs }));

const placesIn = async (reply) => (await placesFromFile(saved('town.json', reply))).places;
const inBrief = (places) =>
  places.map(({ id, name, lat, lon, outline }) => [
    id,
    name,
    lat.toFixed(4),
    lon.toFixed(4),
    outline.flat().length,
  ]);

test('an Overpass reply gives the places that the same data gives as an extract', async () => {
  const repeatedBare = asOverpass.map(({ tags, ...element }) => element);
  const places = await placesIn({ elements: [...asOverpass.toReversed(), ...repeatedBare] });
  assert.deepEqual(inBrief(places), inBrief((await imported(town)).places));
});

test('a reply that Windows saved as UTF-16 is read', async () => {
  const text = `\ufeff${JSON.stringify({ elements: asOverpass })}`;
  assert.equal((await placesIn(Buffer.from(text, 'utf16le')))[0].name, 'Musée');
});

const OUTPUT_MODES = {
  'out center': [{ type: 'way', nodes: [7, 8, 9, 7], center: at([500, 0]) }, 0],
  'out geom': [{ type: 'way', geometry: corners }, 1],
  'out geom of a relation': [
    {
      type: 'relation',
      members: [{ type: 'way', ref: 5, role: 'outer', geometry: [...corners, null] }],
    },
    1,
  ],
  'out bb': [
    {
      type: 'way',
      bounds: {
        minlat: corners[0].lat,
        minlon: corners[0].lon,
        maxlat: corners[2].lat,
        maxlon: corners[2].lon,
      },
    },
    0,
  ],
};

for (const [mode, [element, rings]] of Object.entries(OUTPUT_MODES)) {
  test(`Overpass's ${mode} puts the marker in the park`, async () => {
    const [{ lon, outline }] = await placesIn({ elements: [{ ...element, id: 1, tags: PARK }] });
    assert.deepEqual([lon.toFixed(4), outline.length], [at([500, 0]).lon.toFixed(4), rings]);
  });
}

test('a street that a reply gives without nodes changes no place', async () => {
  const tags = { highway: 'pedestrian', area: 'yes' };
  const street = { type: 'way', id: 9, tags, center: at([900, 0]) };
  assert.deepEqual(
    await placesIn({ elements: [...asOverpass, street] }),
    await placesIn({ elements: asOverpass }),
  );
});

test('a barrier belongs to its way when a reply first lists its node without tags', async () => {
  const nodes = [1, 2, 3].map((id) => node(id, [100 * id, 0]));
  const elements = [
    ...nodes,
    { type: 'way', id: 1, nodes: [1, 2, 3], tags: { highway: 'path' } },
    { ...nodes[1], tags: { barrier: 'wall' } },
  ];
  const { streets } = await readOsm(saved('town.json', { elements }), () => undefined);
  assert.deepEqual([...streets.barriers.keys()], [streets.geometry.listNodeRows(0)[1]]);
});

test('an extract of only tagged nodes is read, also if some have only an address', async () => {
  const { places } = await imported([museum(1, [0, 0]), node(2, [9, 0], { 'addr:street': 'A' })]);
  assert.equal(places.length, 1);
});

test('each copy of a repeated way adds its own nodes to the streets', async () => {
  const nodes = [1, 2, 3].map((id) => node(id, [100 * id, 0]));
  const createCopy = (refs) => ({ type: 'way', id: 1, refs, tags: { highway: 'path' } });
  const file = extract([...nodes, createCopy([1, 2]), createCopy([2, 3])]);
  const { streets } = await readOsm(file, () => undefined);
  const lines = [];
  streets.forEachOpenWay((nodeRows) => lines.push(nodeRows.join()));
  assert.deepEqual(lines, ['0,1', '1,2']);
});

const whole = pbfBytes(town);
const REFUSED = {
  'an extract cut off inside a block': [whole.subarray(0, -20), /cut off/],
  'an extract cut off between blocks': [pbfBytes(town.slice(0, -1)), /cut off.*before its streets/],
  'a damaged extract': [Buffer.from(whole).fill(7, whole.length - 60), /damaged/],
  'cut-off JSON': [JSON.stringify({ elements: asOverpass }).slice(0, -30), /cut off/],
  'a reply with a remark': [
    { elements: asOverpass, remark: 'ran out of time' },
    /remark.*ran out of time/,
  ],
  'an HTML error page': [
    '<html><p>Hello</p><p><b>Error</b>: too&nbsp;busy</p></html>',
    /HTML page.*Error: too busy/,
  ],
  'OpenStreetMap XML': ['<?xml version="1.0"?><osm version="0.6"></osm>', /XML/],
  GeoJSON: [{ type: 'FeatureCollection', features: [] }, /not an Overpass reply/],
  'a position off the globe': [{ elements: [{ ...town[0], lat: 95 }] }, /elements\.0\.lat/],
  'an element of an unknown type': [
    { elements: [{ ...town[0], type: 'Node' }] },
    /elements\.0\.type/,
  ],
  'a compressed file': [gzipSync(whole), /unpack/],
  'an empty file': ['', /empty/],
};

const isRefusal = (cause) => (error) => error instanceof InputError && cause.test(error.message);

for (const [what, [content, cause]] of Object.entries(REFUSED)) {
  test(`${what} is refused with its cause`, () =>
    assert.rejects(placesFromFile(saved('town.osm.pbf', content)), isRefusal(cause)));
}

test('a missing file and a folder are refused', async () => {
  await assert.rejects(placesFromFile(`${newFolder()}/none.pbf`), isRefusal(/no file/));
  await assert.rejects(placesFromFile(newFolder()), isRefusal(/not a file/));
});
