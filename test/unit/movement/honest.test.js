import assert from 'node:assert/strict';
import { test } from 'node:test';
import { judgeTrack } from '../../../functions/game/movement.js';
import { hopOf, repeated, sampledEvery, trackOf, withDrift } from '../../support/tracks.js';
import { assertNear, metresOf, START, track, verdictsOf, walk } from './helpers.js';

const SAMPLINGS = [1, 2, 5, 7, 10, 15];
const asStored = (points) =>
  points.map((point) => ({ ...point, lat: +point.lat.toFixed(6), lon: +point.lon.toFixed(6) }));

test('a clean walk counts to the metre at any sampling, also with coordinates as stored', () => {
  for (let everyS = 1; everyS <= 15; everyS++) {
    for (const leg of [
      walk(1000),
      walk(1200, { bearing: 37 }),
      walk(1200, { kmh: 2, bearing: 200 }),
    ]) {
      const points = track({ ...leg, everyS });
      for (const judged of [judgeTrack(points, 'walk'), judgeTrack(asStored(points), 'walk')]) {
        assert.deepEqual([judged.validM, judged.totalM], [leg.metres, leg.metres]);
        assert.deepEqual(verdictsOf(judged), ['counted']);
      }
    }
  }
});

test('corners, about-turns and waits at crossings cost nothing and leave one stretch', () => {
  const legs = repeated(8, (i) => [walk(100, { bearing: i * 90 }), walk(100), { standS: 45 }]);
  const judged = judgeTrack(track(legs), 'walk');
  assert.equal(judged.validM, 1600);
  assert.deepEqual(verdictsOf(judged), ['counted']);
});

test('twenty seconds of walking count, and can discover', () => {
  const judged = judgeTrack(track(walk(28)), 'walk');
  assert.equal(judged.validM, 28);
  assert.ok(judged.fixes.every((fix) => fix.present));
});

test('a 2 km/h stroll stays whole through noise', () => {
  const stroll = withDrift(track({ metres: 1000, kmh: 2 }), { sigmaM: 3 });
  for (const everyS of SAMPLINGS) {
    const judged = judgeTrack(sampledEvery(stroll, everyS), 'walk');
    assertNear(judged.validM, 1020, 40);
    assert.deepEqual(verdictsOf(judged), ['counted']);
  }
});

test('noise of up to 10 m adds little to a walk', () => {
  for (const memoryS of [0, 30, 120]) {
    const points = withDrift(track(walk(2000)), { sigmaM: 10, memoryS });
    assertNear(judgeTrack(points, 'walk').validM, 2040, 60);
  }
});

test('smoothing keeps 85% of a noisy walk with a right-angle turn every 50 m', () => {
  const legs = repeated(40, (index) => walk(50, { bearing: 90 * (index % 2) }));
  const points = withDrift(track(legs), { sigmaM: 3, memoryS: 30 });
  for (const intervalS of SAMPLINGS) {
    const { validM } = judgeTrack(sampledEvery(points, intervalS), 'walk');
    assert.ok(validM >= 1700, `validM is ${validM} at a sampling interval of ${intervalS} s`);
  }
});

test('dawdling from stall to stall counts', () => {
  const legs = repeated(30, (i) => [{ metres: 20, kmh: 3, bearing: 60 * (i % 2) }, { standS: 60 }]);
  assertNear(judgeTrack(track(legs), 'walk').validM, 600, 15);
});

test('laps of a small square count', () => {
  const laps = repeated(20, (i) => walk(40, { bearing: i * 90 }));
  assert.equal(judgeTrack(track(laps), 'walk').validM, 800);
});

test('the limits are 9 km/h on foot and 35 km/h by bike, inclusive', () => {
  for (const [mode, kmh] of Object.entries({ walk: 9, bike: 35 })) {
    assert.equal(judgeTrack(asStored(track({ metres: 1500, kmh })), mode).validM, 1500);
    const over = judgeTrack(track({ metres: 1500, kmh: kmh + 0.5 }), mode);
    assert.deepEqual([over.validM, over.totalM, verdictsOf(over)], [0, 1500, ['too-fast']]);
  }
});

test('running to and fro is too fast, though it gets nowhere fast', () => {
  const shuttles = repeated(40, (i) => ({ metres: 25 + 5 * (i % 2), kmh: 14, bearing: i * 180 }));
  assert.equal(judgeTrack(track(shuttles), 'walk').validM, 0);
});

test('a commuter doing 32 km/h between lights stays whole', () => {
  const commute = track(repeated(10, () => hopOf({ metres: 400, kmh: 32, waitS: 30 })));
  for (const everyS of SAMPLINGS) {
    const judged = judgeTrack(sampledEvery(commute, everyS), 'bike');
    assertNear(judged.validM, 4622, 15);
    assert.deepEqual(verdictsOf(judged), ['counted']);
    const noisy = sampledEvery(withDrift(commute, { sigmaM: 5, memoryS: 30 }), everyS);
    assertNear(judgeTrack(noisy, 'bike').validM, 4700, 250);
  }
});

test('a commuter who touches 37 km/h loses only those metres', () => {
  const block = [
    { metres: 200, kmh: 32 },
    { metres: 150, kmh: 37 },
    { metres: 100, kmh: 32 },
    { standS: 30 },
  ];
  const judged = judgeTrack(track(repeated(6, () => block)), 'bike');
  assertNear(judged.validM, 1800, 1);
  assertNear(metresOf(judged, 'too-fast'), 900, 1);
});

test('a cyclist in the hills loses only the descents', () => {
  const hill = [
    { metres: 600, kmh: 14 },
    { metres: 500, kmh: 50 },
    { metres: 300, kmh: 25 },
  ];
  const judged = judgeTrack(track(repeated(5, () => hill)), 'bike');
  assert.deepEqual([judged.validM, metresOf(judged, 'too-fast')], [4500, 2500]);
});

test('a jog with sprints is too fast, but no vehicle', () => {
  const interval = [
    { metres: 400, kmh: 8 },
    { metres: 150, kmh: 17 },
  ];
  const judged = judgeTrack(track(repeated(4, () => interval)), 'walk');
  assertNear(judged.validM, 1600, 1);
  assert.equal(metresOf(judged, 'vehicle'), 0);
});

test('a walk counts the same across the antimeridian, on the equator and near the poles', () => {
  for (const [lat, lon] of [
    [-16.8, 179.995],
    [0, -0.005],
    [78.2, 15.6],
    [-89, 179.9],
  ]) {
    const points = trackOf({ ...START, lat, lon }, [walk(1200, { bearing: 70 })]);
    assert.equal(judgeTrack(points, 'walk').validM, 1200);
  }
});
