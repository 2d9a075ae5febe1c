import assert from 'node:assert/strict';
import { test } from 'node:test';
import { judgeTrack, looksLikeRide } from '../../../functions/game/movement.js';
import { MODES } from '../../../functions/game/rules.js';
import { hopOf, repeated, sampledEvery, withDrift } from '../../support/tracks.js';
import { assertNear, busRide, discovers, metresOf, track, verdictsOf, walk } from './helpers.js';

const ride = (metres) => ({ metres, kmh: 18 });

test('three minutes at 55 km/h are one vehicle stretch, and the rest of the ride counts', () => {
  for (const kmh of [18, 32]) {
    const legs = [
      { metres: 2000, kmh },
      { metres: 2750, kmh: 55 },
      { metres: 500, kmh },
    ];
    const judged = judgeTrack(track(legs), 'bike');
    assert.deepEqual(verdictsOf(judged), ['counted', 'vehicle', 'counted']);
    assert.deepEqual([judged.validM, metresOf(judged, 'vehicle')], [2500, 2750]);
  }
});

test('above 40 km/h, it takes more than 60 s to make a vehicle', () => {
  for (const [verdict, seconds] of Object.entries({ 'too-fast': 60, vehicle: 61 })) {
    const points = track(ride(1000), { metres: seconds * 12.5, kmh: 45 }, ride(1000));
    assert.deepEqual(verdictsOf(judgeTrack(points, 'bike')), ['counted', verdict, 'counted']);
  }
});

test('a bus in town earns nothing in either mode, slow hops included', () => {
  const bus = withDrift(track(busRide(12)), { sigmaM: 3, memoryS: 30 });
  for (const mode of MODES) {
    for (const everyS of [1, 5, 10, 15]) {
      const judged = judgeTrack(sampledEvery(bus, everyS), mode);
      assert.equal(judged.validM, 0);
      assert.equal(verdictsOf(judged).filter((verdict) => verdict === 'vehicle').length, 1);
    }
  }
});

test('the slow parts between fast roads earn nothing, even with no halt', () => {
  const legs = repeated(3, () => [
    { metres: 1000, kmh: 90 },
    { metres: 800, kmh: 25 },
  ]);
  assert.equal(judgeTrack(track(legs), 'bike').validM, 0);
});

test('a brisk ride to the station counts, and the train does not', () => {
  const legs = [
    { metres: 5000, kmh: 32 },
    { standS: 150 },
    ...hopOf({ metres: 9000, kmh: 110, waitS: 60 }),
  ];
  assertNear(judgeTrack(track(legs), 'bike').validM, 5000, 5);
});

test('after a walk, the drive home with Finish forgotten earns nothing, nor do its slow parts', () => {
  const crawl = [{ metres: 150, kmh: 6 }, { standS: 20 }];
  const parking = hopOf({ metres: 80, kmh: 12, waitS: 60 });
  const points = track(walk(2000), { standS: 40 }, busRide(3), crawl, busRide(3), parking);
  const judged = judgeTrack(points, 'walk');
  assertNear(judged.validM, 2003, 3);
  assert.deepEqual(verdictsOf(judged), ['counted', 'vehicle', 'still']);
});

test('a bus halting beside a place does not discover it, even if the track ends there', () => {
  const toStop = track(busRide(5));
  for (const mode of MODES) {
    assert.ok(!discovers(judgeTrack(toStop, mode).fixes, toStop.at(-1)));
    assert.ok(!discovers(judgeTrack(track(busRide(9)), mode).fixes, toStop.at(-1)));
  }
});

test('getting off beside a place discovers it, by standing there or by walking on', () => {
  const stop = track(busRide(5)).at(-1);
  for (const mode of MODES) {
    for (const legs of [[walk(15), { standS: 20 }], [walk(300)]]) {
      assert.ok(discovers(judgeTrack(track(busRide(5), legs), mode).fixes, stop));
    }
  }
});

test('the walks before and after a bus count', () => {
  const judged = judgeTrack(track(walk(700), { standS: 60 }, busRide(6), walk(800)), 'walk');
  assertNear(judged.validM, 1505, 5);
  assert.deepEqual(verdictsOf(judged), ['counted', 'vehicle', 'counted']);
});

test('a track cycled in Walk mode looks like a ride', () => {
  const commute = track(
    walk(100),
    repeated(6, () => hopOf({ metres: 500, kmh: 22, waitS: 30 })),
  );
  assert.ok(looksLikeRide(track(ride(3000))));
  assert.ok(looksLikeRide(sampledEvery(withDrift(commute, { sigmaM: 4, memoryS: 30 }), 5)));
});

test('a walk, a jog with a sprint, and a walk with a bus or a car do not look like a ride', () => {
  const jog = [
    { metres: 3000, kmh: 11 },
    { metres: 200, kmh: 19 },
  ];
  const car = hopOf({ metres: 6000, kmh: 60, waitS: 10 });
  for (const legs of [[], [walk(3000)], jog, [walk(500), ...busRide(10)], [walk(500), ...car]]) {
    assert.equal(looksLikeRide(track(legs)), false);
  }
  assert.equal(looksLikeRide([]), false);
});
