import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { munich } from '../../../dev/munich/index.js';
import { drawDemoStamp } from '../../../dev/munich/stamps.js';
import {
  decodeStamp,
  encodeStampShape,
  STAMP_GRID_SIZE,
  STAMP_LAYERS,
} from '../../../functions/game/stampCodec.js';
import { drawStamp } from '../../../operator/city/stamps/drawStamp.js';
import { at, imported, museum, square, way } from './town.js';

async function importLayer(elements, layer) {
  const shapes = decodeStamp((await imported(elements)).place.stamp);
  return shapes.filter((shape) => shape.layer === layer).map(({ points }) => points);
}

const listCoordinates = (points, axis) =>
  [...new Set(points.map((point) => point[axis]))].sort((a, b) => a - b);

test('the codec returns the shapes that it encoded', () => {
  const coordinate = fc.nat(STAMP_GRID_SIZE);
  const shape = fc.record(
    { layer: fc.constantFrom(...STAMP_LAYERS), points: fc.array(fc.tuple(coordinate, coordinate)) },
    { noNullPrototype: true },
  );
  fc.assert(
    fc.property(fc.array(shape), (shapes) =>
      assert.deepEqual(decodeStamp(shapes.map(encodeStampShape).join('')), shapes),
    ),
    { seed: 19 },
  );
});

test('a stamp takes at most 500 bytes as JSON, whatever surrounds the place', () => {
  const offsetM = fc.integer({ min: -400, max: 400 });
  const line = fc.array(fc.tuple(offsetM, offsetM).map(at), {
    minLength: 4,
    maxLength: 60,
    size: 'max',
  });
  const lines = fc.array(line, { maxLength: 8 });
  const layers = fc.record(Object.fromEntries(STAMP_LAYERS.map((layer) => [layer, lines])));
  fc.assert(
    fc.property(layers, (value) => {
      const stamp = drawStamp(
        { marker: at([0, 0]), shape: { parts: value.outline, isArea: true } },
        () => value,
      );
      assert.doesNotMatch(stamp, /undefined|NaN/);
      assert.ok(Buffer.byteLength(JSON.stringify(stamp)) <= 500);
    }),
    { seed: 19, numRuns: 40, endOnFailure: true },
  );
});

test('the outline of a park is centred on its stamp', async () => {
  const [ring] = await importLayer(
    [square(1, [0, 0], 200, { leisure: 'park', name: 'Green' })],
    'outline',
  );
  assert.deepEqual(
    [listCoordinates(ring, 0), listCoordinates(ring, 1)],
    [
      [19, 61],
      [19, 61],
    ],
  );
});

test('the ways of a straight street north of the place become one line in the upper half', async () => {
  const tags = { highway: 'residential' };
  const town = [
    museum(1, [0, 0]),
    way(
      1,
      [
        [-900, 80],
        [0, 80],
      ],
      tags,
    ),
    way(
      2,
      [
        [900, 80],
        [0, 80],
      ],
      tags,
    ),
  ];
  const lines = await importLayer(town, 'street');
  assert.deepEqual(
    lines.map((points) => points.sort()),
    [
      [
        [0, 30],
        [80, 30],
      ],
    ],
  );
});

test('the sea is drawn on the right of the coastline', async () => {
  const coast = Array.from({ length: 21 }, (_, index) => [index * 100 - 1000, -80]);
  const [ring] = await importLayer(
    [museum(1, [0, 0]), way(1, coast, { natural: 'coastline' })],
    'water',
  );
  assert.deepEqual(listCoordinates(ring, 1), [50, 80]);
});

test('every demo place has a stamp with several shapes', () => {
  for (const place of munich.places)
    assert.ok(decodeStamp(drawDemoStamp(place)).length >= 3, place.name);
});
