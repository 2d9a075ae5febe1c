import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createLiveJudge, judgeTrack, VERDICTS } from '../../../functions/game/movement.js';
import { MODES } from '../../../functions/game/rules.js';
import { sampledEvery, trackOf, withDrift } from '../../support/tracks.js';
import { assertNear, metresOf, START, track } from './helpers.js';

const check = (numRuns, ...property) => fc.assert(fc.property(...property), { seed: 11, numRuns });
const between = (min, max) => fc.integer({ min, max });
const modes = fc.constantFrom(...MODES);

const moves = (kmh) => fc.record({ metres: between(80, 900), kmh, bearing: between(0, 359) });
const legs = fc.oneof(
  { weight: 4, arbitrary: moves(between(2, 7)) },
  { weight: 2, arbitrary: moves(between(11, 90)) },
  { weight: 2, arbitrary: fc.record({ standS: between(5, 400) }) },
  moves(between(3, 20)).map((leg) => ({ ...leg, accuracyM: 60 })),
  moves(between(3, 20)).map((leg) => ({ ...leg, mocked: true })),
);
const outings = fc
  .record({
    route: fc.array(legs, { minLength: 2, maxLength: 10 }),
    pauseAt: between(0, 20),
    everyS: between(1, 15),
    drift: fc.record({ sigmaM: between(0, 5), memoryS: between(0, 60), seed: between(1, 9999) }),
  })
  .map(({ route, pauseAt, everyS, drift }) => {
    const points = track(route.map((leg, i) => ({ ...leg, segment: i < pauseAt ? 0 : 1 })));
    return sampledEvery(withDrift(points, drift), everyS);
  });

const degrees = (most) =>
  fc.oneof(between(-most, most), { weight: 6, arbitrary: between(-30, 30).map((n) => n / 1e4) });
const nonsense = fc.array(
  fc.record({
    t: fc.oneof(
      between(0, 3000),
      between(0, 60).map((n) => n * 10_000),
    ),
    lat: degrees(90),
    lon: degrees(180),
    accuracyM: fc.constantFrom(null, 0, 5, 30, 31, 5000),
    segment: fc.constantFrom(undefined, 0, 0, 0, 0, 0, 0, 1),
    mocked: fc.constantFrom(undefined, false, false, false, false, true),
  }),
  { maxLength: 60, size: 'max' },
);

test('whatever the track, its fixes, stretches and totals agree', () => {
  check(500, fc.oneof(outings, nonsense), modes, (points, mode) => {
    const judged = judgeTrack(Object.freeze(points.map(Object.freeze)), mode);
    const { validM, totalM, stretches, fixes } = judged;
    assert.equal(validM, Math.round(fixes.reduce((sum, fix) => sum + fix.countedM, 0)));
    assert.equal(validM, metresOf(judged, 'counted'));
    assert.ok(validM >= 0 && validM <= totalM && Number.isInteger(totalM));
    for (const { verdict, countedM, present } of fixes) {
      assert.ok(VERDICTS.includes(verdict));
      assert.ok(countedM === 0 || verdict === 'counted');
      assert.ok(!present || !['vehicle', 'too-fast'].includes(verdict));
    }
    stretches.forEach(({ verdict, startT, endT, from, to }, i) => {
      assert.ok(from < to && from >= (stretches[i - 1]?.to ?? 0));
      assert.deepEqual([startT, endT], [fixes[from].t, fixes[to].t]);
      const steps = fixes.slice(from + 1, to + 1);
      assert.ok(
        steps.every((fix) => fix.verdict === verdict && fix.segment === fixes[from].segment),
      );
    });
  });
});

test("no track earns more than its mode's top speed allows", () => {
  check(500, fc.oneof(outings, nonsense), modes, (points, mode) => {
    const { validM, stretches } = judgeTrack(points, mode);
    const ms = stretches.reduce((sum, { startT, endT }) => sum + endT - startT, 0);
    assert.ok(validM <= ({ walk: 9.1, bike: 35.2 }[mode] * ms) / 3600 + 1);
  });
});

test('points shuffled or sent twice give the same judgement', () => {
  const resent = fc.oneof(outings, nonsense).chain((points) => {
    const twice = [...points, ...points];
    return fc.tuple(fc.constant(points), fc.shuffledSubarray(twice, { minLength: twice.length }));
  });
  check(80, resent, modes, ([points, shuffled], mode) => {
    assert.deepEqual(judgeTrack(shuffled, mode), judgeTrack(points, mode));
  });
});

test('any clean walk, anywhere and at any sampling, counts whole', () => {
  const starts = fc.record({ lat: between(-85, 85), lon: between(-180, 180) });
  const routes = fc.array(moves(between(2, 8)), { minLength: 1, maxLength: 6 });
  check(150, starts, routes, between(1, 15), (start, route, everyS) => {
    const sampled = route.map((leg) => ({ ...leg, everyS }));
    const metres = route.reduce((sum, leg) => sum + leg.metres, 0);
    assertNear(judgeTrack(trackOf({ ...START, ...start }, sampled), 'walk').validM, metres, 1);
  });
});

test('the live judge agrees with the whole track, and reports no fix twice', () => {
  check(120, outings, modes, between(1, 8), (points, mode, batchSize) => {
    const judge = createLiveJudge(mode);
    const times = [];
    for (let i = 0; i < points.length; i += batchSize) {
      times.push(...judge.add(points.slice(i, i + batchSize)).latest.map(({ t }) => t));
    }
    const [live, whole] = [judge.add([]), judgeTrack(points, mode)];
    assertNear(live.validM, whole.validM, 25 + whole.totalM * 0.02);
    const roughM = metresOf(whole, 'weak-signal') + metresOf(whole, 'mocked');
    assertNear(live.totalM, whole.totalM, 25 + whole.totalM * 0.05 + roughM * 0.25);
    assert.equal(new Set(times).size, times.length);
  });
});
