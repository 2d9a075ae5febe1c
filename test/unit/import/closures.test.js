import assert from 'node:assert/strict';
import { test } from 'node:test';
import { imported, museum, node } from './town.js';

const CLOSURES = [
  { disused: 'yes' },
  { abandoned: 'yes' },
  { opening_hours: 'closed' },
  { 'disused:tourism': 'museum' },
];

const getOutcome = async (element) => (await imported([element])).outcomes['node/1'];

for (const tags of CLOSURES) {
  test(`a museum with ${Object.entries(tags)[0].join('=')} is skipped`, async () => {
    assert.equal(await getOutcome(museum(1, [0, 0], tags)), 'not a place: closed');
  });
}

test('an abandoned castle stays', async () => {
  assert.equal(
    await getOutcome(node(1, [0, 0], { historic: 'castle', name: 'Crag Keep', abandoned: 'yes' })),
    'castle',
  );
});

test('a lighthouse with a closed museum is a hidden place', async () => {
  assert.equal(
    await getOutcome(museum(1, [0, 0], { man_made: 'lighthouse', disused: 'yes' })),
    'hidden',
  );
});
