import assert from 'node:assert/strict';
import { test } from 'node:test';
import { moveBy } from '../../../functions/game/geo.js';
import { judgeTrack } from '../../../functions/game/movement.js';
import { MAX_FIXES, MODES } from '../../../functions/game/rules.js';
import { trackOf, withDrift } from '../../support/tracks.js';
import {
  assertNear,
  discovers,
  displaced,
  metresOf,
  START,
  track,
  verdictsOf,
  walk,
} from './helpers.js';

test('an hour at one spot with 3 to 10 m of drift earns nothing, but discovers the spot', () => {
  const hour = track({ standS: 3600 });
  for (const sigmaM of [3, 6, 10]) {
    for (const memoryS of [0, 10, 60, 300]) {
      for (const mode of MODES) {
        const judged = judgeTrack(withDrift(hour, { sigmaM, memoryS }), mode);
        assert.deepEqual([judged.validM, judged.totalM, verdictsOf(judged)], [0, 0, ['still']]);
        assert.ok(discovers(judged.fixes, START));
      }
    }
  }
});

test('drift earns nothing on a phone that repeats each position five times', () => {
  const drift = withDrift(track({ standS: 3600 }), { sigmaM: 10 });
  const points = drift.map(({ t }, i) => ({ ...drift[i - (i % 5)], t }));
  assert.equal(judgeTrack(points, 'walk').validM, 0);
});

test('a rest in the middle of a walk is one still stretch', () => {
  const points = track(walk(500), { standS: 1800 }, walk(500));
  const judged = judgeTrack(withDrift(points, { sigmaM: 5, memoryS: 30 }), 'walk');
  assertNear(judged.validM, 1000, 40);
  assert.deepEqual(verdictsOf(judged), ['counted', 'still', 'counted']);
});

test('one fix at 0,0 is dropped, wherever it comes', () => {
  const points = track(walk(1250));
  for (const at of [0, 1, 400, points.length - 2, points.length - 1]) {
    const judged = judgeTrack(points.with(at, { ...points[at], lat: 0, lon: 0 }), 'walk');
    assertNear(judged.validM, 1250, 2);
    assert.deepEqual(verdictsOf(judged), ['counted']);
    assert.equal(judged.fixes.length, points.length - 1);
  }
});

test('strays beside a place 300 m off the route add no distance and no discovery', () => {
  for (const [mode, kmh, everyS, count] of [
    ['walk', 5, 1, 1],
    ['walk', 5, 15, 1],
    ['walk', 5, 1, 8],
    ['bike', 25, 15, 1],
  ]) {
    const points = displaced(track({ metres: 2000, kmh, everyS }), 10, count, 300);
    const judged = judgeTrack(points, mode);
    assert.equal(judged.validM, 2000);
    assert.ok(!discovers(judged.fixes, points[10]));
  }
});

test('a receiver that snaps 250 m sideways costs one step and is no vehicle', () => {
  const points = withDrift(displaced(track(walk(1000)), 300, Infinity, 250), { sigmaM: 2 });
  const judged = judgeTrack(points, 'walk');
  assertNear(judged.validM, 1000, 10);
  assert.deepEqual(verdictsOf(judged), ['counted', 'too-fast', 'counted']);
});

test("the device's own speed is never used, and accuracy may be unknown", () => {
  const points = track({ metres: 1000, kmh: 3 });
  for (const change of [{ speedMs: 0 }, { speedMs: -1 }, { speedMs: null }, { accuracyM: null }]) {
    const changed = points.map((point) => ({ ...point, ...change }));
    assert.deepEqual(judgeTrack(changed, 'walk'), judgeTrack(points, 'walk'));
  }
});

test('ten minutes at 40 to 80 m accuracy are blamed on the signal', () => {
  const clean = track(
    walk(500),
    walk(400, { accuracyM: 40 }),
    walk(430, { accuracyM: 80 }),
    walk(500),
  );
  const scattered = withDrift(clean, { sigmaM: 35 });
  const points = clean.map((point, i) => (point.accuracyM > 30 ? scattered[i] : point));
  const judged = judgeTrack(points, 'walk');
  assert.deepEqual(verdictsOf(judged), ['counted', 'weak-signal', 'counted']);
  assertNear(judged.validM, 1000, 2);
  assertNear(metresOf(judged, 'weak-signal'), 830, 120);
  assert.ok(!discovers(judged.fixes, moveBy(START, 900, 90)));
});

test('30 m accuracy is good enough, and 31 m is not', () => {
  assert.equal(judgeTrack(track(walk(600, { accuracyM: 30 })), 'walk').validM, 600);
  const weak = judgeTrack(track(walk(600, { accuracyM: 31 })), 'walk');
  assert.deepEqual([weak.validM, weak.totalM, verdictsOf(weak)], [0, 600, ['weak-signal']]);
});

test('a minute of weak fixes is passed over', () => {
  const judged = judgeTrack(track(walk(300), walk(80, { accuracyM: 65 }), walk(300)), 'walk');
  assert.deepEqual([judged.validM, verdictsOf(judged)], [680, ['counted']]);
});

test('a jump over 500 m earns nothing: lost signal at a believable speed, otherwise a vehicle', () => {
  const across = (metres, kmh) =>
    judgeTrack(track(walk(300), { metres, kmh, everyS: 3600 }, walk(300)), 'walk');
  assert.equal(across(500, 5).validM, 1100);
  for (const [verdict, kmh] of Object.entries({ 'lost-signal': 5, vehicle: 45 })) {
    const judged = across(600, kmh);
    assert.deepEqual(verdictsOf(judged), ['counted', verdict, 'counted']);
    assert.deepEqual([judged.validM, judged.totalM], [600, 1200]);
  }
});

test('400 m past a place while paused give no distance, no discovery and no joining line', () => {
  const before = track(walk(500, { segment: 0 }));
  const resume = { t: before.at(-1).t + 300_000, ...moveBy(before.at(-1), 400, 90) };
  const judged = judgeTrack([...before, ...trackOf(resume, [walk(500, { segment: 1 })])], 'walk');
  assert.deepEqual([judged.validM, judged.totalM], [1000, 1000]);
  assert.ok(!discovers(judged.fixes, moveBy(START, 700, 90)));
  assert.equal(judged.stretches[1].from, judged.stretches[0].to + 1);
});

test('mocked fixes earn and discover nothing', () => {
  const judged = judgeTrack(track(walk(300), walk(200, { mocked: true }), walk(300)), 'walk');
  assert.deepEqual(verdictsOf(judged), ['counted', 'mocked', 'counted']);
  assertNear(judged.validM, 600, 2);
  assert.ok(!discovers(judged.fixes, moveBy(START, 400, 90)));
});

test('no fixes give an empty judgement, and a single good fix can discover', () => {
  assert.deepEqual(judgeTrack([], 'walk'), { validM: 0, totalM: 0, stretches: [], fixes: [] });
  assert.ok(discovers(judgeTrack(track(), 'walk').fixes, START));
  assert.ok(!discovers(judgeTrack([{ ...START, accuracyM: 90 }], 'walk').fixes, START));
});

test('the largest tracks are judged: at one instant, at one spot, or 100 fixes a second', () => {
  const dense = track({ metres: 1000, kmh: 3.6, everyS: 1000 / MAX_FIXES });
  assert.equal(judgeTrack(dense, 'walk').validM, 1000);
  const instant = dense.map((point) => ({ ...point, t: START.t }));
  assert.equal(judgeTrack(instant, 'walk').fixes.length, 1);
  assert.deepEqual(verdictsOf(judgeTrack(track({ standS: MAX_FIXES }), 'bike')), ['still']);
});
