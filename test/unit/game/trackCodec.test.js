import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { MOTION_CONFIDENCES, MOTION_TYPES } from '../../../functions/game/movement/motion.js';
import { decodeTrack, encodeTrack, isFix, storedFix } from '../../../functions/game/trackCodec.js';
import { addMotionReadings, trackOf } from '../../support/tracks.js';

const seeded = { seed: 11, numRuns: 300 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const fix = fc.record({
  t: fc.integer({ min: 1, max: 4e12 }),
  lat: between(-90, 90),
  lon: between(-180, 180),
  accuracyM: fc.option(fc.double()),
  speedMs: fc.option(fc.double()),
  segment: fc.nat(300),
  mocked: fc.boolean(),
});

test('any track reads back as it was stored, to a millionth of a degree', () => {
  fc.assert(
    fc.property(fc.array(fix), (points) => {
      const read = decodeTrack(encodeTrack(points));
      assert.deepEqual(read, points.map(storedFix));
      assert.deepEqual(read.map(storedFix), read);
      read.forEach(({ lat }, i) => assert.ok(Math.abs(lat - points[i].lat) <= 5.1e-7));
    }),
    seeded,
  );
});

test('motion readings read back on their fixes', () => {
  const reading = fc.record(
    {
      ageS: fc.nat(3600),
      type: fc.constantFrom(...MOTION_TYPES),
      confidence: fc.constantFrom(...MOTION_CONFIDENCES),
    },
    { noNullPrototype: true },
  );
  const fixWithMotion = fc
    .tuple(fix, fc.array(reading))
    .map(([point, motion]) => ({ ...point, motion }));
  const listMotion = (points) => points.map(({ motion }) => motion ?? []);
  fc.assert(
    fc.property(fc.array(fixWithMotion), (points) => {
      assert.deepEqual(listMotion(decodeTrack(encodeTrack(points))), listMotion(points));
    }),
    seeded,
  );
});

test('a motion reading adds about two bytes', () => {
  const points = trackOf({ t: 1e12, lat: 48, lon: 11 }, [{ metres: 5000, kmh: 18 }]);
  const getByteCount = (fixes) => Buffer.from(encodeTrack(fixes), 'base64').length;
  const addedBytes =
    getByteCount(addMotionReadings(points, () => 'cycling')) - getByteCount(points);
  assert.equal(addedBytes, 1 + 101 * 2);
});

test('a track stored in format 1 still reads', () => {
  assert.deepEqual(decodeTrack('AQKAwOKF42iEj/Qt+IyFCxgP0A8MLwMAAQ=='), [
    {
      t: 1800000000000,
      lat: 48.137154,
      lon: 11.576124,
      accuracyM: 5,
      speedMs: 1.4,
      segment: 0,
      mocked: false,
    },
    {
      t: 1800000001000,
      lat: 48.13716,
      lon: 11.5761,
      accuracyM: null,
      speedMs: null,
      segment: 1,
      mocked: true,
    },
  ]);
});

test('a track that is cut short is refused, never half read', () => {
  fc.assert(
    fc.property(fc.array(fix, { minLength: 1 }), fc.nat(), (points, cut) => {
      const bytes = Buffer.from(encodeTrack(points), 'base64');
      assert.throws(() => decodeTrack(bytes.subarray(0, cut % bytes.length).toString('base64')));
    }),
    seeded,
  );
});

test('arbitrary bytes give real positions or an error', () => {
  const outcome = (text) => {
    try {
      return decodeTrack(text).every(isFix);
    } catch (error) {
      return error instanceof Error;
    }
  };
  fc.assert(
    fc.property(fc.uint8Array(), (bytes) =>
      outcome(Buffer.from([1, 1, ...bytes]).toString('base64')),
    ),
    seeded,
  );
});

test('an accuracy just over 30 m stays over 30 m', () => {
  assert.equal(storedFix({ t: 1, lat: 0, lon: 0, accuracyM: 30.2 }).accuracyM, 31);
});
