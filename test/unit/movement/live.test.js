import assert from 'node:assert/strict';
import { test } from 'node:test';
import { judgeTrack } from '../../../functions/game/movement.js';
import { createLiveJudge } from '../../../services/recorder/liveJudge.js';
import { addMotionReadings, withDrift } from '../../support/tracks.js';
import {
  appendSegment,
  canDiscoverPlace,
  createBusLegs,
  createTownDriveLegs,
  createTrack,
  createWalkLeg,
  displacePoints,
} from './fixtures.js';

function addPointsIndividually(points, mode = 'walk') {
  const judge = createLiveJudge(mode);
  return points.map((point) => judge.add([point]));
}

const listReportedFixes = (updates) => updates.flatMap(({ latest }) => latest);
const listArrivals = (updates) => updates.flatMap(({ arrivals }) => arrivals);
const listTimestamps = (fixes) => fixes.map(({ t }) => t);
const listWarningChanges = (updates) =>
  updates
    .map(({ warning }) => warning)
    .filter((warning, index, warnings) => index === 0 || warning !== warnings[index - 1]);

test('each fix of a walk is reported by the call that adds it', () => {
  const points = createTrack(createWalkLeg(2400));
  for (const [index, { latest }] of addPointsIndividually(points).entries()) {
    assert.deepEqual(listTimestamps(latest), [points[index].t]);
    assert.equal(latest[0].present, true);
  }
});

test('the distance of a walk increases monotonically to its length', () => {
  const updates = addPointsIndividually(createTrack(createWalkLeg(2400)));
  const distancesM = updates.map(({ validM }) => validM);
  assert.deepEqual(
    distancesM,
    distancesM.toSorted((a, b) => a - b),
  );
  assert.deepEqual([updates.at(-1).validM, updates.at(-1).totalM], [2400, 2400]);
});

test('a single outlier is not reported', () => {
  const points = displacePoints(createTrack(createWalkLeg(500)), 200, 1, 300);
  const reportedFixes = listReportedFixes(addPointsIndividually(points));
  assert.deepEqual(listTimestamps(reportedFixes), listTimestamps(points.toSpliced(200, 1)));
});

test('a walk with a single outlier raises no warning', () => {
  const points = displacePoints(createTrack(createWalkLeg(2400)), 200, 1, 300);
  assert.deepEqual(listWarningChanges(addPointsIndividually(points)), [null]);
});

test('consecutive outliers add no discovery or distance', () => {
  const points = displacePoints(createTrack(createWalkLeg(500)), 200, 4, 300);
  const updates = addPointsIndividually(points);
  assert.ok(!canDiscoverPlace(listArrivals(updates), points[200]));
  assert.equal(updates.at(-1).validM, 500);
});

test('a stationary device reports no distance or warning after the first minute', () => {
  const updates = addPointsIndividually(
    withDrift(createTrack({ standS: 1500 }), { sigmaM: 6, memoryS: 30 }),
  );
  assert.ok(updates.slice(60).every(({ validM, warning }) => validM === 0 && warning === null));
});

const LEG_BY_WARNING = {
  'weak-signal': createWalkLeg(830, { accuracyM: 60 }),
  'too-fast': { metres: 400, kmh: 13 },
  mocked: createWalkLeg(100, { mocked: true }),
};

for (const [warning, leg] of Object.entries(LEG_BY_WARNING)) {
  test(`the ${warning} warning is raised during its leg and then cleared`, () => {
    const points = createTrack(createWalkLeg(200), leg, createWalkLeg(200));
    assert.deepEqual(listWarningChanges(addPointsIndividually(points)), [null, warning, null]);
  });
}

test('one weak fix raises no warning', () => {
  const points = createTrack(
    createWalkLeg(100),
    createWalkLeg(1, { accuracyM: 60 }),
    createWalkLeg(100),
  );
  assert.deepEqual(listWarningChanges(addPointsIndividually(points)), [null]);
});

const BUS_TRACK = createTrack(createWalkLeg(200), createBusLegs(7), { standS: 40 });

test('a bus raises the vehicle warning', () => {
  assert.ok(listWarningChanges(addPointsIndividually(BUS_TRACK)).includes('vehicle'));
});

test('no place is discovered at an intermediate bus stop', () => {
  const reportedFixes = listArrivals(addPointsIndividually(BUS_TRACK));
  for (let stopCount = 1; stopCount < 7; stopCount++) {
    const stopPosition = createTrack(createWalkLeg(200), createBusLegs(stopCount)).at(-1);
    assert.ok(!canDiscoverPlace(reportedFixes, stopPosition));
  }
});

test('a place at the last bus stop waits for 100 counted metres', () => {
  const updates = addPointsIndividually(BUS_TRACK);
  assert.ok(!canDiscoverPlace(listArrivals(updates), BUS_TRACK.at(-1)));
  assert.equal(updates.at(-1).wait.isGated, true);
});

test('a place is discovered after leaving the bus and walking on', () => {
  const points = createTrack(
    createWalkLeg(200),
    createBusLegs(7),
    { standS: 40 },
    createWalkLeg(115),
  );
  assert.ok(canDiscoverPlace(listArrivals(addPointsIndividually(points)), BUS_TRACK.at(-1)));
});

test('the wait for 100 m outlasts a rest of 40 minutes', () => {
  const walk = createTrack(createWalkLeg(200));
  const points = appendSegment(
    walk,
    { metres: 2000, seconds: 600 },
    { standS: 2400, everyS: 15 },
    createWalkLeg(130, { everyS: 5 }),
  );
  const updates = addPointsIndividually(points);
  assert.ok(!canDiscoverPlace(listArrivals(updates.slice(0, -10)), points[walk.length]));
  assert.ok(listTimestamps(listArrivals(updates)).includes(points[walk.length].t));
});

for (const [mode, queueS] of [
  ['bike', 0],
  ['bike', 12],
  ['walk', 12],
]) {
  test(`a drive in ${mode} mode with ${queueS} s queues has no arrival, even at its first red light`, () => {
    const points = createTrack({ standS: 10 }, createTownDriveLegs(queueS));
    const roadSpeedT = points.find(({ speedMs }) => speedMs > 12).t;
    const arrivals = listArrivals(addPointsIndividually(points, mode));
    assert.deepEqual(
      arrivals.filter(({ t }) => t >= roadSpeedT),
      [],
    );
  });
}

test('a slow tram has no arrival once the readings say automotive', () => {
  const points = addMotionReadings(createTrack({ metres: 1500, kmh: 22 }), () => 'automotive');
  assert.deepEqual(listArrivals(addPointsIndividually(points, 'bike')), []);
});

test('a cyclist who stops after a fast descent gets the arrival after a delay', () => {
  const points = createTrack({ metres: 300, kmh: 18 }, { metres: 400, kmh: 50 }, { standS: 180 });
  assert.ok(canDiscoverPlace(listArrivals(addPointsIndividually(points, 'bike')), points.at(-1)));
});

test('two cached fixes at the start give no arrival', () => {
  const points = displacePoints(createTrack(createWalkLeg(30)), 0, 2, 2000);
  const arrivals = listArrivals(addPointsIndividually(points));
  assert.deepEqual(listTimestamps(arrivals), listTimestamps(points.slice(2)));
});

test('a position repeated through a tunnel raises no warning after the first fix beyond it', () => {
  const points = createTrack({ metres: 1500, kmh: 18 }).map((point, index, all) =>
    index > 100 && index < 190 ? { ...all[100], t: point.t } : point,
  );
  assert.deepEqual(listWarningChanges(addPointsIndividually(points, 'bike').slice(191)), [null]);
});

test('an empty first batch returns zero totals', () => {
  const expected = { validM: 0, totalM: 0, warning: null, latest: [] };
  assert.deepEqual(createLiveJudge('walk').add([]), expected);
});

test('a repeated batch changes nothing', () => {
  const points = createTrack(createWalkLeg(800));
  const judge = createLiveJudge('walk');
  judge.add(points);
  assert.deepEqual(judge.add(points), { validM: 800, totalM: 800, warning: null, latest: [] });
});

test('an out-of-order batch is counted', () => {
  const detourLegs = [createWalkLeg(100, { bearing: 0 }), createWalkLeg(100, { bearing: 180 })];
  const points = createTrack(createWalkLeg(300), detourLegs, createWalkLeg(300));
  const detourPoints = points.slice(216, 360);
  const judge = createLiveJudge('walk');
  judge.add(points.toSpliced(216, detourPoints.length));
  const { latest, validM } = judge.add(detourPoints);
  assert.deepEqual(listTimestamps(latest), listTimestamps(detourPoints));
  assert.equal(validM, 800);
});

test('a large initial batch followed by single fixes matches judgeTrack', () => {
  const points = createTrack(createWalkLeg(20_000), createBusLegs(10), createWalkLeg(5000));
  const judge = createLiveJudge('walk');
  assert.equal(judge.add(points.slice(0, -100)).latest.length, points.length - 100);
  const updates = points.slice(-100).map((point) => judge.add([point]));
  assert.equal(updates.at(-1).validM, judgeTrack(points, 'walk').validM);
});

test('the sixth hour reads no more fixes than the second', () => {
  let readCount = 0;
  const points = createTrack(createWalkLeg(30_000, { everyS: 5 })).map(({ t, ...point }) => ({
    ...point,
    get t() {
      readCount++;
      return t;
    },
  }));
  const judge = createLiveJudge('walk');
  const readCounts = [0, 1, 2, 3, 4, 5].map((hour) => {
    readCount = 0;
    for (const point of points.slice(hour * 720, (hour + 1) * 720)) judge.add([point]);
    return readCount;
  });
  assert.ok(readCounts[5] <= readCounts[1] * 1.01, `readCounts is ${readCounts}`);
});
