import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { judgeTrack } from '../../../functions/game/movement.js';
import { listMotionReadings } from '../../../functions/game/movement/motion.js';
import { addMotionReadings, hopOf, repeated, withDrift } from '../../support/tracks.js';
import {
  assertNear,
  createTownDriveLegs,
  createTrack,
  createWalkLeg,
  listVerdicts,
  START,
} from './fixtures.js';

const createHopLegs = (count, hop) => repeated(count, () => hopOf(hop));
const TRAM_LEGS = createHopLegs(6, { metres: 300, kmh: 28, waitS: 25 });
const TRAM_TRACK = createTrack(TRAM_LEGS);
const COMMUTE_TRACK = withDrift(
  createTrack(createHopLegs(10, { metres: 400, kmh: 32, waitS: 30 })),
  { sigmaM: 3, memoryS: 30 },
);

const createReadings = (points, getType) => listMotionReadings(addMotionReadings(points, getType));
const judgeWithReadings = (points, mode, getType) =>
  judgeTrack(points, mode, { motion: createReadings(points, getType) });

test('a slow tram counts as a ride without readings', () => {
  assert.deepEqual(listVerdicts(judgeTrack(TRAM_TRACK, 'bike', { motion: [] })), ['counted']);
});

test('a slow tram with automotive readings earns nothing', () => {
  assert.equal(judgeWithReadings(TRAM_TRACK, 'bike', () => 'automotive').validM, 0);
});

test('a jam at walking pace with automotive readings earns nothing', () => {
  assert.equal(
    judgeWithReadings(createTrack(createWalkLeg(600)), 'walk', () => 'automotive').validM,
    0,
  );
});

test('readings stored on the points are used by default', () => {
  assert.equal(
    judgeTrack(
      addMotionReadings(TRAM_TRACK, () => 'automotive'),
      'bike',
    ).validM,
    0,
  );
});

test('the order of the readings does not matter', () => {
  const motion = createReadings(TRAM_TRACK, () => 'automotive');
  assert.deepEqual(
    judgeTrack(TRAM_TRACK, 'bike', { motion: motion.toReversed() }),
    judgeTrack(TRAM_TRACK, 'bike', { motion }),
  );
});

test('automotive readings of low confidence are ignored', () => {
  const motion = createReadings(TRAM_TRACK, () => 'automotive').map((reading) => ({
    ...reading,
    confidence: 'low',
  }));
  assert.deepEqual(listVerdicts(judgeTrack(TRAM_TRACK, 'bike', { motion })), ['counted']);
});

for (const rideType of ['cycling', 'unknown']) {
  test(`the rides before and after a tram count when they read as ${rideType}`, () => {
    const approachLegs = [{ metres: 1500, kmh: 18 }, { standS: 60 }];
    const [boardT, alightT] = [[approachLegs], [approachLegs, TRAM_LEGS]].map(
      (legs) => createTrack(...legs).at(-1).t,
    );
    const points = createTrack(approachLegs, TRAM_LEGS, { metres: 1500, kmh: 18 });
    const result = judgeWithReadings(points, 'bike', ({ t }) =>
      t > boardT && t < alightT - 20_000 ? 'automotive' : rideType,
    );
    assertNear(result.validM, 3005, 5);
  });
}

test('a commute with a phone that never reads cycling counts as it does without readings', () => {
  for (const type of ['unknown', 'stationary']) {
    assert.deepEqual(
      judgeWithReadings(COMMUTE_TRACK, 'bike', () => type),
      judgeTrack(COMMUTE_TRACK, 'bike'),
    );
  }
});

test('a single automotive reading changes nothing, even if no other follows it', () => {
  const { validM } = judgeTrack(COMMUTE_TRACK, 'bike');
  fc.assert(
    fc.property(fc.integer({ min: -60, max: 900 }), (seconds) => {
      const motion = [{ t: START.t + seconds * 1000, type: 'automotive', confidence: 'high' }];
      assert.equal(judgeTrack(COMMUTE_TRACK, 'bike', { motion }).validM, validM);
    }),
    { seed: 11, numRuns: 30 },
  );
});

const createReadingsAt = (type, offsetsS) =>
  offsetsS.map((offsetS) => ({ t: START.t + offsetS * 1000, type, confidence: 'high' }));

test('a slow tram whose only readings are automotive ones minutes apart earns nothing', () => {
  const motion = createReadingsAt('automotive', [30, 150, 290]);
  assert.equal(judgeTrack(TRAM_TRACK, 'bike', { motion }).validM, 0);
});

test('automotive readings minutes apart change nothing when other readings separate them', () => {
  const motion = [
    ...createReadingsAt('automotive', [30, 150, 290]),
    ...createReadingsAt('unknown', [40, 160, 300]),
  ];
  assert.deepEqual(
    judgeTrack(COMMUTE_TRACK, 'bike', { motion }),
    judgeTrack(COMMUTE_TRACK, 'bike'),
  );
});

test('two automotive readings minutes apart change nothing', () => {
  const motion = createReadingsAt('automotive', [30, 290]);
  assert.deepEqual(
    judgeTrack(COMMUTE_TRACK, 'bike', { motion }),
    judgeTrack(COMMUTE_TRACK, 'bike'),
  );
});

test('90 s of false automotive readings cost a steady ride nothing', () => {
  const isFalseReading = ({ t }) => t >= START.t + 500_000 && t < START.t + 590_000;
  const points = createTrack({ metres: 6000, kmh: 20 });
  assert.equal(
    judgeWithReadings(points, 'bike', (point) => (isFalseReading(point) ? 'automotive' : 'unknown'))
      .validM,
    6000,
  );
});

const SPRINT_TRACK = createTrack(createHopLegs(5, { metres: 150, kmh: 38, waitS: 70 }));

test('short fast hops between long stops are a vehicle when no reading says cycling', () => {
  assert.equal(judgeWithReadings(SPRINT_TRACK, 'bike', () => 'unknown').validM, 0);
});

test('short fast hops between long stops are not a vehicle when the readings say cycling', () => {
  assert.ok(
    !listVerdicts(judgeWithReadings(SPRINT_TRACK, 'bike', () => 'cycling')).includes('vehicle'),
  );
});

test('cycling readings do not excuse a drive that the positions show', () => {
  assert.equal(
    judgeWithReadings(createTrack(createTownDriveLegs(0)), 'bike', () => 'cycling').validM,
    0,
  );
});
