import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { distanceM, holds, moveBy } from '../../../functions/game/geo.js';
import { decodeCobbles, encodeCobbles } from '../../../functions/game/ground/codec.js';
import {
  findCobble,
  getChunkBounds,
  getChunkId,
  getCobbleCenter,
  listCobblesAlong,
} from '../../../functions/game/ground/grid.js';
import { groundChunk } from '../../../functions/game/records.js';

const createDegrees = (limit) =>
  fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6);
const positions = fc.noBias(fc.record({ lat: createDegrees(78), lon: createDegrees(177) }));
const checkProperty = (...args) => fc.assert(fc.property(...args), { seed: 21, numRuns: 300 });

test('a cobble is 90 to 111 m across at every inhabited latitude', () => {
  checkProperty(positions, (position) => {
    const id = findCobble(position);
    const widthM = distanceM(getCobbleCenter(id), getCobbleCenter(id + 1));
    assert.ok(widthM > 90 && widthM < 111, `${widthM} m`);
  });
});

test('a position is within 70 m of the centre of its cobble', () => {
  checkProperty(positions, (position) => {
    assert.ok(distanceM(position, getCobbleCenter(findCobble(position))) < 70);
  });
});

test('the bounds of a chunk contain the positions of its cobbles', () => {
  checkProperty(positions, (position) => {
    assert.ok(holds(getChunkBounds(getChunkId(findCobble(position))), position));
  });
});

test('35 km in any direction touch at most four chunks', () => {
  checkProperty(positions, fc.integer({ min: 0, max: 359 }), (start, bearing) => {
    const ids = listCobblesAlong([start, moveBy(start, 35_000, bearing)]);
    assert.ok(new Set(ids.map(getChunkId)).size <= 4);
  });
});

test('a step across the antimeridian turns only the cobbles at its ends', () => {
  const line = [179.9999, -179.9999].map((lon) => ({ lat: -16.8, lon }));
  assert.equal(listCobblesAlong(line).length, 2);
});

test('decoding returns the encoded ids in ascending order', () => {
  const ids = fc.uniqueArray(fc.oneof(positions.map(findCobble), fc.nat(30)));
  checkProperty(ids, (values) => {
    const expectedIds = values.toSorted((a, b) => a - b);
    assert.deepEqual(decodeCobbles(encodeCobbles(values)), expectedIds);
  });
});

test('decoding rejects a run that is longer than any activity', () => {
  const text = encodeCobbles(Array(20_000).keys());

  assert.throws(() => decodeCobbles(text), RangeError);
});

test('a chunk whose cobbles cannot be decoded does not fit its schema', () => {
  const chunk = { revision: 'revision-1', cobbles: '////////////////' };

  assert.equal(groundChunk.safeParse(chunk).success, false);
});
