import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { generatedCity } from '../../../bench/planner/generatedCity.js';
import { createReferenceRouter, readFullPaths } from '../../../bench/planner/reference.js';
import { buildNetworkFromLines } from '../../../dev/city/networkFromLines.js';
import { munich } from '../../../dev/munich/index.js';
import { buildMunichNetwork } from '../../../dev/munich/network.js';
import { home } from '../../../dev/munich/routes.js';
import { holds } from '../../../functions/game/geo.js';
import { MODES } from '../../../functions/game/rules.js';
import { startNetworkBuild } from '../../../operator/city/network/background.js';
import { buildNetwork } from '../../../operator/city/network/index.js';
import { readOsm } from '../../../operator/city/osm/read.js';
import { readNetworkTile } from '../../../planner/network/index.js';
import { planOuting } from '../../../planner/plan.js';
import { pickOne, seededRandom } from '../../../planner/random.js';
import { reorderStops } from '../../../planner/reorder.js';
import { at, createStreet, extract } from '../import/town.js';
import { assertMetres, loadNetwork, openTiles } from './networks.js';

const SIDE_COUNT = 8;
const STREET_TAGS = [
  { highway: 'residential' },
  { highway: 'residential', oneway: 'yes' },
  { highway: 'residential', oneway: '-1' },
  { highway: 'footway' },
];
const CROSS_STREET_TAGS = [
  ...STREET_TAGS,
  { highway: 'steps' },
  { highway: 'service', access: 'no' },
];

/** An irregular grid. Its rows and its first column are open to all, so it is connected. */
function generateTown(seed) {
  const random = seededRandom(seed);
  const getCoordinate = (index) => Math.round(index * 150 + random() * 100);
  const spots = Array.from({ length: SIDE_COUNT ** 2 }, (_, index) =>
    [index % SIDE_COUNT, Math.floor(index / SIDE_COUNT)].map(getCoordinate),
  );
  const streets = spots.flatMap((spot, index) => {
    const isFirstColumn = index % SIDE_COUNT === 0;
    const columnTags = pickOne(isFirstColumn ? STREET_TAGS : CROSS_STREET_TAGS, random);
    return [
      !isFirstColumn &&
        createStreet(2 * index, [spots[index - 1], spot], pickOne(STREET_TAGS, random)),
      index >= SIDE_COUNT &&
        createStreet(2 * index + 1, [spots[index - SIDE_COUNT], spot], columnTags),
    ].filter(Boolean);
  });
  const places = generatedCity({ centre: at([550, 550]), count: 40, radiusM: 550, seed }).map(
    (place) => ({ ...place, outline: [] }),
  );
  return {
    streets,
    places,
    junctions: Array.from({ length: 8 }, () => at(pickOne(spots, random))),
  };
}

const checkTowns = (predicate) =>
  fc.assert(
    fc.asyncProperty(fc.noShrink(fc.nat()), fc.constantFrom(...MODES), async (seed, mode) => {
      const town = generateTown(seed);
      await predicate({ ...town, mode, network: await loadNetwork(town.streets) });
    }),
    { seed: 3, numRuns: 16 },
  );

for (const metric of ['metres', 'cost']) {
  test(`a leg between junctions has the same ${metric} as on the full paths`, () =>
    checkTowns(async ({ streets, junctions, mode, network }) => {
      const reference = createReferenceRouter(await readFullPaths(extract(streets)), mode);
      for (const to of junctions)
        assertMetres(
          network[mode].measureLeg(junctions[0], to, metric),
          reference.measureLeg(junctions[0], to)[metric],
          10,
        );
    }));

  test(`a matrix holds the ${metric} of every leg`, () =>
    checkTowns(({ places, mode, network }) => {
      const { getRow, getColumn } = network[mode].measureMatrix(places)[metric];
      places.forEach((from, a) => {
        const expectedLegsM = places.map((to) => network[mode].measureLeg(from, to, metric));
        assert.deepEqual(getRow(a), expectedLegsM);
        assert.deepEqual(
          places.map((_, b) => getColumn(b)[a]),
          expectedLegsM,
        );
      });
    }));
}

test('the reference router does not snap to a path that has no way out', async () => {
  const createLine = (id, fromM, toM, tags) =>
    createStreet(
      id,
      [
        [fromM, 0],
        [toM, 0],
      ],
      tags,
    );
  const streets = [
    createLine(1, -100, 0),
    createLine(2, 0, 100),
    createLine(3, 100, 200, { highway: 'primary', foot: 'no', oneway: 'yes' }),
    createLine(4, 200, 300),
  ];
  const reference = createReferenceRouter(await readFullPaths(extract(streets)), 'bike');
  assertMetres(reference.measureLeg(at([300, 0]), at([0, 0])).metres, 100);
});

const planInTown = ({ junctions: [start], ...town }, options) =>
  planOuting({ ...town, start, isDiscovered: () => false, minutes: 25, ...options });

test('a plan on the network keeps to its time, wherever it ends', () =>
  checkTowns((town) => {
    for (const options of [{}, { loop: true }, { end: town.junctions[1], minutes: 45 }]) {
      const { minutes, isRough } = planInTown(town, options);
      assert.ok(minutes <= (options.minutes ?? 25) && !isRough, `minutes is ${minutes}`);
    }
  }));

test('reordering never makes a plan slower', () =>
  checkTowns((town) => {
    const plan = planInTown(town);
    assert.ok(reorderStops({ ...plan, network: town.network }).cost <= plan.cost);
  }));

const GRID_OFFSETS_M = Array.from({ length: 95 }, (_, index) => index * 40);
const { tiles: gridTiles } = buildNetworkFromLines(
  GRID_OFFSETS_M.flatMap((fixedM) => [
    GRID_OFFSETS_M.map((offsetM) => at([fixedM, offsetM])),
    GRID_OFFSETS_M.map((offsetM) => at([offsetM, fixedM])),
  ]),
);

test('a large network is split into tiles that each fit a document', () => {
  assert.ok(gridTiles.length > 1);
  assert.ok(gridTiles.every(({ text }) => text.length < 1_000_000));
});

test('a leg runs across tiles', () => {
  assertMetres(openTiles(gridTiles).walk.measureLeg(at([40, 40]), at([3640, 3640])), 7200);
});

test('one tile alone measures the legs inside it', () => {
  const tile = gridTiles.find(({ bounds }) => holds(bounds, at([40, 40])));
  assertMetres(openTiles([tile]).walk.measureLeg(at([40, 40]), at([1040, 1040])), 2000);
});

test('a truncated tile is refused', () => {
  assert.throws(() => readNetworkTile(gridTiles[0].text.slice(0, -400)));
});

test('every place of the demo city can be reached from its start', () => {
  const { walk } = openTiles(buildMunichNetwork().tiles);
  const isReachable = (place) => walk.isNearPath(place) && walk.measureLeg(home, place) < Infinity;
  assert.deepEqual(
    munich.places.filter((place) => !isReachable(place)),
    [],
  );
});

test('a network built on another thread equals one built on this thread', async () => {
  const elements = Array.from({ length: 600 }, (_, index) =>
    createStreet(
      index,
      [index, index + 1].map((step) => [step * 30, (step % 2) * 30]),
    ),
  );
  const { streets } = await readOsm(extract(elements), () => undefined);
  const describeNetwork = ({ tiles, cobbleIds, forEachPath }) => {
    const paths = [];
    forEachPath((path) => paths.push(path));
    return { tiles, cobbleIds, paths };
  };
  const threadedNetwork = await startNetworkBuild(streets)([at([0, 0])]);

  assert.equal(threadedNetwork.tiles.length, 1);
  assert.deepEqual(
    describeNetwork(threadedNetwork),
    describeNetwork(buildNetwork(streets, [at([0, 0])])),
  );
});
