import assert from 'node:assert/strict';
import { test } from 'node:test';
import { judgeTrack } from '../../../functions/game/movement.js';
import { hopOf, repeated, sampledEvery, trackOf, withDrift } from '../../support/tracks.js';
import {
  assertNear,
  createTrack,
  createWalkLeg,
  listVerdicts,
  START,
  sumMetres,
} from './fixtures.js';

const SAMPLING_INTERVALS_S = [1, 2, 5, 7, 10, 15];
const roundCoordinates = (points) =>
  points.map((point) => ({ ...point, lat: +point.lat.toFixed(6), lon: +point.lon.toFixed(6) }));

test('a noiseless walk counts exactly at any sampling interval, also with rounded coordinates', () => {
  for (let everyS = 1; everyS <= 15; everyS++) {
    for (const leg of [
      createWalkLeg(1000),
      createWalkLeg(1200, { bearing: 37 }),
      createWalkLeg(1200, { kmh: 2, bearing: 200 }),
    ]) {
      const points = createTrack({ ...leg, everyS });
      for (const result of [
        judgeTrack(points, 'walk'),
        judgeTrack(roundCoordinates(points), 'walk'),
      ]) {
        assert.deepEqual([result.validM, result.totalM], [leg.metres, leg.metres]);
        assert.deepEqual(listVerdicts(result), ['counted']);
      }
    }
  }
});

test('a walk with turns, reversals and short stops counts in full as one stretch', () => {
  const legs = repeated(8, (index) => [
    createWalkLeg(100, { bearing: index * 90 }),
    createWalkLeg(100),
    { standS: 45 },
  ]);
  const result = judgeTrack(createTrack(legs), 'walk');
  assert.equal(result.validM, 1600);
  assert.deepEqual(listVerdicts(result), ['counted']);
});

test('a 20-second walk counts', () => {
  assert.equal(judgeTrack(createTrack(createWalkLeg(28)), 'walk').validM, 28);
});

test('every fix of a 20-second walk can discover a place', () => {
  const { fixes } = judgeTrack(createTrack(createWalkLeg(28)), 'walk');
  assert.ok(fixes.every((fix) => fix.present));
});

test('a noisy 2 km/h walk counts in full', () => {
  const points = withDrift(createTrack({ metres: 1000, kmh: 2 }), { sigmaM: 3 });
  for (const everyS of SAMPLING_INTERVALS_S) {
    const result = judgeTrack(sampledEvery(points, everyS), 'walk');
    assertNear(result.validM, 1020, 40);
    assert.deepEqual(listVerdicts(result), ['counted']);
  }
});

test('10 m of noise adds at most 5% to a walk', () => {
  for (const memoryS of [0, 30, 120]) {
    const points = withDrift(createTrack(createWalkLeg(2000)), { sigmaM: 10, memoryS });
    assertNear(judgeTrack(points, 'walk').validM, 2040, 60);
  }
});

test('smoothing keeps 85% of a noisy walk with a right-angle turn every 50 m', () => {
  const legs = repeated(40, (index) => createWalkLeg(50, { bearing: 90 * (index % 2) }));
  const points = withDrift(createTrack(legs), { sigmaM: 3, memoryS: 30 });
  for (const intervalS of SAMPLING_INTERVALS_S) {
    const { validM } = judgeTrack(sampledEvery(points, intervalS), 'walk');
    assert.ok(validM >= 1700, `validM is ${validM} at a sampling interval of ${intervalS} s`);
  }
});

test('moves of 20 m separated by one-minute stops count', () => {
  const legs = repeated(30, (index) => [
    { metres: 20, kmh: 3, bearing: 60 * (index % 2) },
    { standS: 60 },
  ]);
  assertNear(judgeTrack(createTrack(legs), 'walk').validM, 600, 15);
});

test('laps of a small square count', () => {
  const laps = repeated(20, (index) => createWalkLeg(40, { bearing: index * 90 }));
  assert.equal(judgeTrack(createTrack(laps), 'walk').validM, 800);
});

for (const [mode, limitKmh] of Object.entries({ walk: 9, bike: 35 })) {
  test(`exactly ${limitKmh} km/h counts in ${mode} mode`, () => {
    const points = roundCoordinates(createTrack({ metres: 1500, kmh: limitKmh }));
    assert.equal(judgeTrack(points, mode).validM, 1500);
  });

  test(`${limitKmh + 0.5} km/h is too fast in ${mode} mode`, () => {
    const result = judgeTrack(createTrack({ metres: 1500, kmh: limitKmh + 0.5 }), mode);
    assert.deepEqual([result.validM, result.totalM, listVerdicts(result)], [0, 1500, ['too-fast']]);
  });
}

test('shuttle runs at 14 km/h do not count, despite their small displacement', () => {
  const shuttles = repeated(40, (index) => ({
    metres: 25 + 5 * (index % 2),
    kmh: 14,
    bearing: index * 180,
  }));
  assert.equal(judgeTrack(createTrack(shuttles), 'walk').validM, 0);
});

const COMMUTE_TRACK = createTrack(repeated(10, () => hopOf({ metres: 400, kmh: 32, waitS: 30 })));

test('a commute at 32 km/h between traffic lights counts in full', () => {
  for (const intervalS of SAMPLING_INTERVALS_S) {
    const result = judgeTrack(sampledEvery(COMMUTE_TRACK, intervalS), 'bike');
    assertNear(result.validM, 4622, 15);
    assert.deepEqual(listVerdicts(result), ['counted']);
  }
});

test('a commute at 32 km/h with 5 m of noise counts', () => {
  const points = withDrift(COMMUTE_TRACK, { sigmaM: 5, memoryS: 30 });
  for (const intervalS of SAMPLING_INTERVALS_S) {
    assertNear(judgeTrack(sampledEvery(points, intervalS), 'bike').validM, 4700, 250);
  }
});

test('a commute that peaks at 37 km/h loses only the distance at that speed', () => {
  const legs = [
    { metres: 200, kmh: 32 },
    { metres: 150, kmh: 37 },
    { metres: 100, kmh: 32 },
    { standS: 30 },
  ];
  const result = judgeTrack(createTrack(repeated(6, () => legs)), 'bike');
  assertNear(result.validM, 1800, 1);
  assertNear(sumMetres(result, 'too-fast'), 900, 1);
});

test('a cyclist in the hills loses only the descents', () => {
  const legs = [
    { metres: 600, kmh: 14 },
    { metres: 500, kmh: 50 },
    { metres: 300, kmh: 25 },
  ];
  const result = judgeTrack(createTrack(repeated(5, () => legs)), 'bike');
  assert.deepEqual([result.validM, sumMetres(result, 'too-fast')], [4500, 2500]);
});

test('sprints at 17 km/h are excluded without a vehicle verdict', () => {
  const legs = [
    { metres: 400, kmh: 8 },
    { metres: 150, kmh: 17 },
  ];
  const result = judgeTrack(createTrack(repeated(4, () => legs)), 'walk');
  assertNear(result.validM, 1600, 1);
  assert.equal(sumMetres(result, 'vehicle'), 0);
});

test('a walk counts the same across the antimeridian, on the equator and near the poles', () => {
  for (const [lat, lon] of [
    [-16.8, 179.995],
    [0, -0.005],
    [78.2, 15.6],
    [-89, 179.9],
  ]) {
    const points = trackOf({ ...START, lat, lon }, [createWalkLeg(1200, { bearing: 70 })]);
    assert.equal(judgeTrack(points, 'walk').validM, 1200);
  }
});
