import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  computeGroundShares,
  encodeGroundTiles,
  readGroundTile,
} from '../../../functions/game/ground/districts.js';
import { listCobblesAlong } from '../../../functions/game/ground/grid.js';
import { formatGroundShare } from '../../../i18n/ground.js';
import { at, createStreet, imported, museum, node, relation, square } from '../import/town.js';

const STREET_SPOTS = [-900, -450, 0, 450, 900].map((eastM) => [eastM, 0]);
const TOWN = [createStreet(1, STREET_SPOTS), museum(2, [0, 10])];

const createSuburb = (id, eastM, name) => node(id, [eastM, 200], { place: 'suburb', name });
const createBoundary = (id, eastM, name, missingMembers) => [
  ...square(id, [eastM, 0], 1000),
  relation(id, { [id]: 'outer', ...missingMembers }, { type: 'boundary', admin_level: '9', name }),
];
const SUBURBS = [createSuburb(3, -500, 'West End'), createSuburb(4, 500, 'East End')];

/** The shares of an explorer who walked through `spots` in the town of `elements`. */
async function computeShares(elements, spots = []) {
  const { districts } = await imported(elements);
  const parts = encodeGroundTiles(districts).flatMap(({ text }) => readGroundTile(text));
  return computeGroundShares(parts, new Set(listCobblesAlong(spots.map(at))));
}

const listNames = ({ districts }) => districts.map(({ name }) => name);

test('walking every street explores 100% of a town', async () => {
  const shares = await computeShares(TOWN, STREET_SPOTS);
  assert.deepEqual([formatGroundShare(shares), shares.districts], ['100%', []]);
});

test('cobbles that no path reaches add nothing to the share', async () => {
  const fieldSpots = STREET_SPOTS.map(([eastM]) => [eastM, 400]);
  assert.equal((await computeShares(TOWN, fieldSpots)).count, 0);
});

test('complete boundaries give the districts, most explored first', async () => {
  const boundaries = [createBoundary(5, -500, 'Westward'), createBoundary(6, 500, 'Eastward')];
  const shares = await computeShares(
    [...TOWN, ...SUBURBS, ...boundaries],
    STREET_SPOTS.slice(0, 3),
  );
  assert.deepEqual(
    [listNames(shares), shares.districts[0].fraction],
    [['Westward', 'Eastward'], 1],
  );
});

test('named suburbs replace boundaries that the extract cuts off', async () => {
  const boundaries = [5, 6].map((id) => createBoundary(id, 0, `Ward ${id}`, { 99: 'outer' }));
  const shares = await computeShares([...TOWN, ...SUBURBS, ...boundaries]);
  assert.deepEqual(listNames(shares), ['East End', 'West End']);
});

test('a town without streets has no share', async () => {
  assert.equal(await computeShares([museum(2, [0, 10])]), null);
});

test('a share never rounds up to 100%', () => {
  assert.equal(formatGroundShare({ count: 9999, cobbleIds: Array(10_000) }), '99.9%');
});
