import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { judgeTrack, VERDICTS } from '../../../functions/game/movement.js';
import { MODES } from '../../../functions/game/rules.js';
import { createLiveJudge } from '../../../services/recorder/liveJudge.js';
import { sampledEvery, trackOf, withDrift } from '../../support/tracks.js';
import { assertNear, createTrack, START, sumMetres } from './fixtures.js';

const assertProperty = (numRuns, ...propertyArgs) =>
  fc.assert(fc.property(...propertyArgs), { seed: 11, numRuns });

const modeArbitrary = fc.constantFrom(...MODES);

const createLegArbitrary = (kmh) =>
  fc.record({
    metres: fc.integer({ min: 80, max: 900 }),
    kmh,
    bearing: fc.integer({ min: 0, max: 359 }),
  });
const legArbitrary = fc.oneof(
  { weight: 4, arbitrary: createLegArbitrary(fc.integer({ min: 2, max: 7 })) },
  { weight: 2, arbitrary: createLegArbitrary(fc.integer({ min: 11, max: 90 })) },
  { weight: 2, arbitrary: fc.record({ standS: fc.integer({ min: 5, max: 400 }) }) },
  createLegArbitrary(fc.integer({ min: 3, max: 20 })).map((leg) => ({ ...leg, accuracyM: 60 })),
  createLegArbitrary(fc.integer({ min: 3, max: 20 })).map((leg) => ({ ...leg, mocked: true })),
);
const realisticTrackArbitrary = fc
  .record({
    route: fc.array(legArbitrary, { minLength: 2, maxLength: 10 }),
    pauseIndex: fc.integer({ min: 0, max: 20 }),
    everyS: fc.integer({ min: 1, max: 15 }),
    drift: fc.record({
      sigmaM: fc.integer({ min: 0, max: 5 }),
      memoryS: fc.integer({ min: 0, max: 60 }),
      seed: fc.integer({ min: 1, max: 9999 }),
    }),
  })
  .map(({ route, pauseIndex, everyS, drift }) => {
    const points = createTrack(
      route.map((leg, index) => ({ ...leg, segment: index < pauseIndex ? 0 : 1 })),
    );
    return sampledEvery(withDrift(points, drift), everyS);
  });

const createDegreesArbitrary = (maxDegrees) =>
  fc.oneof(fc.integer({ min: -maxDegrees, max: maxDegrees }), {
    weight: 6,
    arbitrary: fc.integer({ min: -30, max: 30 }).map((value) => value / 1e4),
  });
const randomPointsArbitrary = fc.array(
  fc.record({
    t: fc.oneof(
      fc.integer({ min: 0, max: 3000 }),
      fc.integer({ min: 0, max: 60 }).map((value) => value * 10_000),
    ),
    lat: createDegreesArbitrary(90),
    lon: createDegreesArbitrary(180),
    accuracyM: fc.constantFrom(null, 0, 5, 30, 31, 5000),
    segment: fc.constantFrom(undefined, 0, 0, 0, 0, 0, 0, 1),
    mocked: fc.constantFrom(undefined, false, false, false, false, true),
  }),
  { maxLength: 60, size: 'max' },
);

const trackArbitrary = fc.oneof(realisticTrackArbitrary, randomPointsArbitrary);

/** Runs `assertResult` on arbitrary tracks, which are frozen so that a mutation throws. */
function assertEveryResult(assertResult) {
  assertProperty(500, trackArbitrary, modeArbitrary, (points, mode) => {
    assertResult(judgeTrack(Object.freeze(points.map(Object.freeze)), mode));
  });
}

test('the totals are consistent with the fixes and the stretches', () => {
  assertEveryResult((result) => {
    const { validM, totalM, fixes } = result;
    assert.equal(validM, Math.round(fixes.reduce((sum, fix) => sum + fix.countedM, 0)));
    assert.equal(validM, sumMetres(result, 'counted'));
    assert.ok(validM >= 0 && validM <= totalM && Number.isInteger(totalM));
  });
});

test('the fields of a fix are consistent with its verdict', () => {
  assertEveryResult(({ fixes }) => {
    for (const { verdict, countedM, present } of fixes) {
      assert.ok(VERDICTS.includes(verdict));
      if (verdict !== 'counted') assert.equal(countedM, 0);
      if (verdict === 'vehicle' || verdict === 'too-fast') assert.equal(present, false);
    }
  });
});

test('stretches are disjoint ranges of fixes with one verdict and one segment', () => {
  assertEveryResult(({ stretches, fixes }) => {
    for (const [index, { verdict, startT, endT, from, to }] of stretches.entries()) {
      assert.ok(from < to && from >= (stretches[index - 1]?.to ?? 0));
      assert.deepEqual([startT, endT], [fixes[from].t, fixes[to].t]);
      for (const fix of fixes.slice(from + 1, to + 1)) {
        assert.equal(fix.verdict, verdict);
        assert.equal(fix.segment, fixes[from].segment);
      }
    }
  });
});

test("no track earns more than its mode's top speed allows", () => {
  assertProperty(500, trackArbitrary, modeArbitrary, (points, mode) => {
    const { validM, stretches } = judgeTrack(points, mode);
    const durationMs = stretches.reduce((sum, { startT, endT }) => sum + endT - startT, 0);
    const maxKmh = mode === 'walk' ? 9.1 : 35.2;
    assert.ok(validM <= (maxKmh * durationMs) / 3600 + 1);
  });
});

test('shuffled and duplicated points give the same result', () => {
  const shuffledPairArbitrary = trackArbitrary.chain((points) => {
    const duplicated = [...points, ...points];
    return fc.tuple(
      fc.constant(points),
      fc.shuffledSubarray(duplicated, { minLength: duplicated.length }),
    );
  });
  assertProperty(80, shuffledPairArbitrary, modeArbitrary, ([points, shuffled], mode) => {
    assert.deepEqual(judgeTrack(shuffled, mode), judgeTrack(points, mode));
  });
});

test('a noiseless walk counts in full at any position and sampling interval', () => {
  const startArbitrary = fc.record({
    lat: fc.integer({ min: -85, max: 85 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  const routeArbitrary = fc.array(createLegArbitrary(fc.integer({ min: 2, max: 8 })), {
    minLength: 1,
    maxLength: 6,
  });
  assertProperty(
    150,
    startArbitrary,
    routeArbitrary,
    fc.integer({ min: 1, max: 15 }),
    (start, route, everyS) => {
      const legs = route.map((leg) => ({ ...leg, everyS }));
      const metres = route.reduce((sum, leg) => sum + leg.metres, 0);
      assertNear(judgeTrack(trackOf({ ...START, ...start }, legs), 'walk').validM, metres, 1);
    },
  );
});

/** Adds arbitrary tracks to a live judge in batches, and runs `assertUpdates` on its return values. */
function assertLiveUpdates(assertUpdates) {
  const batchSizeArbitrary = fc.integer({ min: 1, max: 8 });
  assertProperty(
    120,
    realisticTrackArbitrary,
    modeArbitrary,
    batchSizeArbitrary,
    (points, mode, batchSize) => {
      const judge = createLiveJudge(mode);
      const updates = [];
      for (let index = 0; index < points.length; index += batchSize) {
        updates.push(judge.add(points.slice(index, index + batchSize)));
      }
      assertUpdates({ updates, points, mode });
    },
  );
}

test('the live totals approximate those of judgeTrack', () => {
  assertLiveUpdates(({ updates, points, mode }) => {
    const { validM, totalM } = updates.at(-1);
    const expected = judgeTrack(points, mode);
    const untrustedM = sumMetres(expected, 'weak-signal') + sumMetres(expected, 'mocked');
    assertNear(validM, expected.validM, 25 + expected.totalM * 0.02);
    assertNear(totalM, expected.totalM, 25 + expected.totalM * 0.05 + untrustedM * 0.25);
  });
});

test('the live judge reports no fix twice', () => {
  assertLiveUpdates(({ updates }) => {
    const timestamps = updates.flatMap(({ latest }) => latest).map(({ t }) => t);
    assert.equal(new Set(timestamps).size, timestamps.length);
  });
});
