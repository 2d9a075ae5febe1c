import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isQuietPlace } from '../../../operator/city/facts/quiet.js';
import { imported, node, saved, statue } from './town.js';

const MEMORIAL = { historic: 'memorial' };
const ARTWORK = { tourism: 'artwork' };

const CASES = [
  [true, 'Old Cemetery', { landuse: 'cemetery' }],
  [true, 'The Anchor', { ...MEMORIAL, memorial: 'war_memorial' }],
  [true, 'Deportasjonsmonumentet', ARTWORK],
  [true, 'Platz der Opfer des Nationalsozialismus', { leisure: 'park' }],
  [true, 'Monument aux morts', MEMORIAL],
  [true, 'Monumento ai Caduti', MEMORIAL],
  [true, 'Pomnik Ofiar', MEMORIAL],
  [true, 'Holocaust Museum', { tourism: 'museum' }],
  [true, 'Eight Chairs', { ...ARTWORK, description: 'For those deported to Auschwitz.' }],
  [true, 'Stele', { ...MEMORIAL, inscription: 'Den Gefallenen' }],
  [true, 'Stele', MEMORIAL, 'It recalls the sailors killed in the fire.'],
  [true, '22. juli-senteret', { tourism: 'museum' }],
  [true, '9/11 Tribute Museum', { tourism: 'museum' }],
  [true, 'Iron Roses', ARTWORK, 'Forged after the terrorist attack.'],
  [false, '7. juni-plassen', { place: 'square' }],
  [false, 'Poet’s Monument', { ...MEMORIAL, memorial: 'statue' }],
  [false, 'Museo del Deporte', { tourism: 'museum' }],
  [false, 'Gravel Garden', { leisure: 'garden' }],
  [false, 'Town Church', { building: 'church' }, 'Its tower was the victim of a storm.'],
];

for (const [expected, name, tags, history = ''] of CASES) {
  test(`"${name}" with ${JSON.stringify(tags)} is ${expected ? '' : 'not '}quiet`, () => {
    assert.equal(isQuietPlace({ name, tags: { name, ...tags } }, history), expected);
  });
}

test('the operator can mark a place as quiet', async () => {
  const { place } = await imported([statue(1, [0, 0])], saved('a.csv', 'osmRef,quiet\nnode/1,Yes'));
  assert.equal(place.isQuiet, true);
});

test('the operator can unmark a quiet place', async () => {
  const tomb = node(1, [0, 0], { historic: 'tomb', name: 'Giant’s Bed' });
  const { place } = await imported([tomb], saved('a.csv', 'osmRef,quiet\nnode/1,no'));
  assert.equal(place.isQuiet, false);
});
