import assert from 'node:assert/strict';
import { test } from 'node:test';

import { at, createStreet, createStreetNode, imported, museum, relation } from '../import/town.js';
import { assertMetres, loadNetwork } from './networks.js';

// WEST and EAST lie on stubs of 100 m. Between the stubs, a street goes round in 1,000 m, and the
// way under test goes straight in 200 m.
const [WEST, EAST] = [at([-200, 0]), at([200, 0])];
const [DIRECT_M, ROUND_M] = [400, 1200];
const LINK = [
  [-100, 0],
  [0, 0],
  [100, 0],
];
const ROUND_STREET = createStreet(1, [
  [-200, 0],
  [-100, 0],
  [-100, 400],
  [100, 400],
  [100, 0],
  [200, 0],
]);

/** Lists who takes the link: 'walk', and 'east' or 'west' for a bike in that direction. */
async function listLinkUsers(...elements) {
  const { walk, bike } = await loadNetwork([...elements, ROUND_STREET]);
  const legsM = {
    walk: walk.measureLeg(WEST, EAST),
    east: bike.measureLeg(WEST, EAST),
    west: bike.measureLeg(EAST, WEST),
  };
  for (const legM of Object.values(legsM)) assertMetres(legM, legM < 800 ? DIRECT_M : ROUND_M);
  return Object.keys(legsM)
    .filter((user) => legsM[user] < 800)
    .join(' ');
}

const WAY_CASES = [
  ['highway=residential', 'walk east west'],
  ['highway=residential bridge=yes', 'walk east west'],
  ['highway=cycleway tunnel=yes', 'walk east west'],
  ['highway=footway', 'walk east west'],
  ['highway=steps', 'walk'],
  ['highway=steps ramp:bicycle=yes', 'walk east west'],
  ['highway=service access=private', ''],
  ['highway=service access=no foot=yes', 'walk east west'],
  ['highway=cycleway access=no bicycle=designated', 'east west'],
  ['highway=primary foot=no oneway=yes', 'east'],
  ['highway=primary foot=no oneway=-1', 'west'],
  ['highway=primary foot=no junction=roundabout', 'east'],
  ['highway=primary foot=no oneway=yes oneway:bicycle=no', 'east west'],
  ['highway=primary foot=no oneway=yes cycleway=opposite_lane', 'east west'],
  ['highway=motorway', ''],
  ['highway=trunk motorroad=yes', ''],
  ['highway=construction foot=yes', ''],
  ['route=ferry foot=yes bicycle=yes', ''],
];
const BARRIER_CASES = [
  ['barrier=gate', 'walk east west'],
  ['barrier=gate access=private', ''],
  ['barrier=gate locked=yes', ''],
  ['barrier=gate access=private foot=yes', 'walk east west'],
  ['barrier=bollard access=no', 'walk east west'],
  ['barrier=turnstile', 'walk'],
  ['barrier=wall', ''],
];
const parseTags = (text) => Object.fromEntries(text.split(' ').map((tag) => tag.split('=')));

for (const [tags, expectedUsers] of WAY_CASES) {
  test(`a way with ${tags} is open to: ${expectedUsers || 'nobody'}`, async () => {
    assert.equal(await listLinkUsers(createStreet(2, LINK, parseTags(tags))), expectedUsers);
  });
}

for (const [tags, expectedUsers] of BARRIER_CASES) {
  test(`a node with ${tags} is open to: ${expectedUsers || 'nobody'}`, async () => {
    const barrier = createStreetNode(LINK[1], parseTags(tags));
    assert.equal(await listLinkUsers(barrier, createStreet(2, LINK)), expectedUsers);
  });
}

test('a bike rides round a block sooner than it is pushed against a one-way street', async () => {
  const { bike } = await loadNetwork([
    createStreet(1, [
      [-200, 0],
      [-100, 0],
      [-100, 100],
      [100, 100],
      [100, 0],
      [200, 0],
    ]),
    createStreet(2, LINK, { highway: 'residential', oneway: 'yes' }),
  ]);
  assertMetres(bike.measureLeg(WEST, EAST), 400);
  assertMetres(bike.measureLeg(EAST, WEST), 600);
});

test('a bridge does not join the street that it passes over', async () => {
  const bridge = createStreet(
    2,
    [
      [100, 0],
      [-300, 200],
    ],
    { highway: 'footway', bridge: 'yes' },
  );
  assert.equal(await listLinkUsers(bridge), '');
});

test('a position above a tunnel starts on the nearest path in the open', async () => {
  const tunnel = createStreet(2, LINK, { highway: 'footway', tunnel: 'yes' });
  const { walk } = await loadNetwork([
    ROUND_STREET,
    tunnel,
    createStreet(3, [
      [100, 400],
      [0, 399],
      [0, 20],
    ]),
  ]);
  assertMetres(walk.measureLeg(at([0, 0]), EAST), 20 + 379 + 100 + 400 + 100);
});

test('a position on a disconnected scrap of path starts on the nearest street', async () => {
  const { walk } = await loadNetwork([
    ROUND_STREET,
    createStreet(2, [
      [-200, -20],
      [-200, -60],
    ]),
  ]);
  assertMetres(walk.measureLeg(at([-200, -30]), EAST), 30 + ROUND_M);
});

const ISLAND_STREET = createStreet(2, [
  [-400, -500],
  [400, -500],
]);

test('an island cannot be reached from the mainland', async () => {
  const { walk } = await loadNetwork([ROUND_STREET, ISLAND_STREET]);
  assert.equal(walk.measureLeg(WEST, at([0, -500])), Infinity);
});

test('an island keeps its own paths', async () => {
  const { walk } = await loadNetwork([ROUND_STREET, ISLAND_STREET]);
  assertMetres(walk.measureLeg(at([-300, -500]), at([0, -500])), 300);
});

const SQUARE_RING = [
  [-100, 0],
  [-100, 100],
  [100, 100],
  [100, 0],
  [100, -100],
  [-100, -100],
  [-100, 0],
];
const SQUARE_STREETS = [
  createStreet(1, [
    [-200, 0],
    [-100, 0],
  ]),
  createStreet(2, [
    [100, 0],
    [200, 0],
  ]),
];
const BASIN_RING = [
  [-90, 90],
  [90, 90],
  [90, -90],
  [-90, -90],
  [-90, 90],
];
const PEDESTRIAN = { highway: 'pedestrian' };
const SQUARE_CASES = {
  'an open square is crossed': [
    [createStreet(3, SQUARE_RING, { ...PEDESTRIAN, area: 'yes' })],
    400,
  ],
  'a multipolygon square is crossed': [
    [createStreet(3, SQUARE_RING, {}), relation(1, { 3: 'outer' }, PEDESTRIAN)],
    400,
  ],
  'a closed street that is no area is followed round': [
    [createStreet(3, SQUARE_RING, PEDESTRIAN)],
    600,
  ],
  'the basin in a square is not crossed': [
    [
      createStreet(3, SQUARE_RING, {}),
      createStreet(4, BASIN_RING, {}),
      relation(1, { 3: 'outer', 4: 'inner' }, PEDESTRIAN),
    ],
    600,
  ],
};

for (const [title, [elements, expectedM]] of Object.entries(SQUARE_CASES)) {
  test(title, async () => {
    const { walk } = await loadNetwork([...SQUARE_STREETS, ...elements]);
    assertMetres(walk.measureLeg(WEST, EAST), expectedM);
  });
}

test('nodes that the extract lacks leave a gap in their way', async () => {
  const cutLink = createStreet(2, LINK).filter((_, index) => index !== 1);
  assert.equal(await listLinkUsers(cutLink), '');
});

test('a file whose few streets miss most places gives no network', async () => {
  const museums = [0, 1000, 2000, 3000].map((eastM, index) => museum(index + 1, [eastM, 0]));
  const { network } = await imported([createStreet(2, LINK), ...museums]);
  assert.deepEqual(network.tiles, []);
});
