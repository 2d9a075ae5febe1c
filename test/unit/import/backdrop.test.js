import assert from 'node:assert/strict';
import { test } from 'node:test';
import { backdropFromOsm } from '../../../dev/city/backdropFromOsm.js';
import { boundsOf, fromPair } from '../../../functions/game/geo.js';
import { encloses } from '../../../operator/city/places/geometry.js';
import { at, extract, relation, square, way } from './town.js';

test('the backdrop has streets, parks and buildings with their courtyards, and no names', async () => {
  const { features } = await backdropFromOsm(
    extract([
      way(
        1,
        [
          [0, 0],
          [100, 0],
        ],
        { highway: 'primary', name: 'Castle Street' },
      ),
      square(2, [0, 300], 100, { leisure: 'park', name: 'Castle Park' }),
      square(3, [0, 600], 100),
      square(4, [0, 600], 40),
      relation(5, { 3: 'outer', 4: 'inner' }, { building: 'castle', name: 'Castle' }),
    ]),
  );
  assert.deepEqual(
    features.map(({ properties, geometry }) => [
      properties,
      geometry.type,
      geometry.coordinates.length,
    ]),
    [
      [{ kind: 'main-street' }, 'LineString', 2],
      [{ kind: 'park' }, 'Polygon', 1],
      [{ kind: 'building' }, 'Polygon', 2],
    ],
  );
});

test('the sea fills the map to the right of the coast, around its islands', async () => {
  const coast = { natural: 'coastline' };
  const town = [
    way(
      1,
      [
        [0, 100],
        [2000, 0],
      ],
      coast,
    ),
    way(
      2,
      [
        [-2000, 0],
        [0, 100],
      ],
      coast,
    ),
    square(3, [0, -500], 100, coast),
  ];
  const { features } = await backdropFromOsm(extract(town, boundsOf([at([0, 0])], 1000)));
  const parts = features[0].geometry.coordinates.map((ring) => ring.map(fromPair));
  const isSea = (east, north) => encloses({ parts, isArea: true }, at([east, north]));
  assert.deepEqual(
    [isSea(-950, -950), isSea(950, 0), isSea(0, -500), isSea(0, 500)],
    [true, true, false, false],
  );
});
