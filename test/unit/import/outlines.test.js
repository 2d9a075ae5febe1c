import assert from 'node:assert/strict';
import { test } from 'node:test';
import { boundsOf, distanceM, holds } from '../../../functions/game/geo.js';
import { distanceToPlace, reaches } from '../../../functions/game/reach.js';
import { placesFromFile } from '../../../operator/city/placesFromFile.js';
import { area, at, extract, imported, museum, relation, square, way } from './town.js';

const PARK = { leisure: 'park', name: 'Long Meadow' };
const FAR_OFF = at([9000, 9000]);

const isInside = ({ outline }, position) =>
  distanceToPlace({ ...FAR_OFF, outline }, position) === 0;

test('the marker of a palace around a courtyard lies in the palace', async () => {
  const { place } = await imported([
    way(1, [
      [-100, -100],
      [100, -100],
      [100, 100],
    ]),
    way(2, [
      [-100, -100],
      [-100, 100],
      [100, 100],
    ]),
    square(3, [0, 0], 140),
    relation(4, { 1: 'outer', 2: 'outer', 3: 'inner' }, { building: 'palace', name: 'Residence' }),
  ]);
  assert.equal(place.outline.length, 2);
  assert.ok(isInside(place, place));
  assert.ok(!isInside(place, at([0, 0])));
});

test('a large park is reached at its edge, through an outline of at most 60 points', async () => {
  const edge = Array.from({ length: 720 }, (_, step) => {
    const radius = 400 + 3 * (step % 2);
    return [Math.cos, Math.sin].map((part) => radius * part((step * Math.PI) / 360));
  });
  const { place } = await imported([area(1, edge, PARK)]);
  assert.ok(place.outline.flat().length <= 60);
  assert.ok(edge.every((spot) => reaches(at(spot), place)));
  assert.ok(!reaches(at([460, 0]), place));
});

test('a small place has no outline', async () => {
  const { place } = await imported([square(1, [0, 0], 20, PARK)]);
  assert.deepEqual(place.outline, []);
  assert.ok(distanceM(place, at([0, 0])) < 1);
});

test("a park cut by the extract's edge keeps the part that is there", async () => {
  const [, ...cut] = area(
    1,
    [
      [600, 100],
      [200, 200],
      [0, 200],
      [0, 0],
      [200, 0],
    ],
    PARK,
  );
  const noNodes = square(2, [3000, 0], 100, PARK).at(-1);
  const { place, outcomes } = await imported([cut, noNodes]);
  assert.deepEqual(outcomes, { 'way/1': 'park', 'way/2': 'no position in the file' });
  assert.ok(isInside(place, place) && isInside(place, at([190, 100])));
});

test("a ferry route and the sight at its far end do not stretch the city's bounds", async () => {
  const { bounds, outcomes } = await imported([
    ...[1, 2, 3].map((id) => museum(id, [id * 300, 0])),
    way(
      4,
      [
        [0, 0],
        [0, -300_000],
      ],
      { route: 'ferry' },
    ),
    museum(5, [0, -300_000]),
  ]);
  assert.equal(outcomes['node/5'], 'outside the extract');
  assert.ok(holds(bounds, at([0, -500])) && !holds(bounds, at([0, -2000])));
});

test('a place well outside the bounds that the file declares is left out', async () => {
  const file = extract(
    [museum(1, [0, 0]), museum(2, [600, 0]), museum(3, [5000, 0])],
    boundsOf([at([0, 0])], 500),
  );
  assert.deepEqual(
    (await placesFromFile(file)).skipped.map(({ osmRef }) => osmRef),
    ['node/3'],
  );
});
