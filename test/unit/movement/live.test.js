import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLiveJudge, judgeTrack } from '../../../functions/game/movement.js';
import { withDrift } from '../../support/tracks.js';
import { busRide, discovers, displaced, track, walk } from './helpers.js';

function oneByOne(points, mode = 'walk') {
  const judge = createLiveJudge(mode);
  return points.map((point) => judge.add([point]));
}

const reported = (updates) => updates.flatMap(({ latest }) => latest);
const timesOf = (fixes) => fixes.map(({ t }) => t);
const warningsOf = (updates) =>
  updates
    .map(({ warning }) => warning)
    .filter((warning, i, all) => i === 0 || warning !== all[i - 1]);

test('each step of a walk is reported at once, and the distance only grows', () => {
  const points = track(walk(2400));
  const updates = oneByOne(points);
  updates.forEach(({ latest, validM, warning }, i) => {
    assert.deepEqual([timesOf(latest), latest[0].present, warning], [[points[i].t], true, null]);
    assert.ok(validM >= (updates[i - 1]?.validM ?? 0));
  });
  assert.deepEqual([updates.at(-1).validM, updates.at(-1).totalM], [2400, 2400]);
});

test('a stray is never reported, and a few in a row discover nothing', () => {
  const lone = displaced(track(walk(500)), 200, 1, 300);
  const updates = oneByOne(lone);
  assert.deepEqual(timesOf(reported(updates)), timesOf(lone.toSpliced(200, 1)));
  assert.deepEqual(warningsOf(updates), [null]);

  const several = oneByOne(displaced(track(walk(500)), 200, 4, 300));
  assert.ok(!discovers(reported(several), lone[200]));
  assert.equal(several.at(-1).validM, 500);
});

test('sitting still never shows distance once the first minute is over', () => {
  const updates = oneByOne(withDrift(track({ standS: 1500 }), { sigmaM: 6, memoryS: 30 }));
  assert.ok(updates.slice(60).every(({ validM, warning }) => validM === 0 && warning === null));
});

test('a weak signal, too high a speed and mocked fixes warn while they last', () => {
  const spells = {
    'weak-signal': walk(830, { accuracyM: 60 }),
    'too-fast': { metres: 400, kmh: 13 },
    mocked: walk(100, { mocked: true }),
  };
  for (const [warning, leg] of Object.entries(spells)) {
    assert.deepEqual(warningsOf(oneByOne(track(walk(200), leg, walk(200)))), [null, warning, null]);
  }
});

test('one weak fix raises no warning', () => {
  const points = track(walk(100), walk(1, { accuracyM: 60 }), walk(100));
  assert.deepEqual(warningsOf(oneByOne(points)), [null]);
});

test('a bus warns and discovers nothing at its stops, until the explorer gets off', () => {
  const points = track(walk(200), busRide(7), { standS: 40 });
  const updates = oneByOne(points);
  assert.ok(warningsOf(updates).includes('vehicle'));
  for (let stop = 1; stop < 7; stop++) {
    assert.ok(!discovers(reported(updates), track(walk(200), busRide(stop)).at(-1)));
  }
  assert.ok(discovers(reported(updates), points.at(-1)));
});

test('an empty or repeated batch changes nothing, and a late one is counted', () => {
  const points = track(
    walk(300),
    walk(100, { bearing: 0 }),
    walk(100, { bearing: 180 }),
    walk(300),
  );
  const late = points.slice(216, 360);
  const judge = createLiveJudge('walk');
  assert.deepEqual(judge.add([]), { validM: 0, totalM: 0, warning: null, latest: [] });
  judge.add(points.toSpliced(216, late.length));
  assert.deepEqual(timesOf(judge.add(late).latest), timesOf(late));
  assert.deepEqual(judge.add(points), { validM: 800, totalM: 800, warning: null, latest: [] });
});

test('after a restart the whole track is taken in at once, and recording goes on', () => {
  const points = track(walk(20_000), busRide(10), walk(5000));
  const judge = createLiveJudge('walk');
  assert.equal(judge.add(points.slice(0, -100)).latest.length, points.length - 100);
  const updates = points.slice(-100).map((point) => judge.add([point]));
  assert.equal(updates.at(-1).validM, judgeTrack(points, 'walk').validM);
});

test('the sixth hour reads no more fixes than the second', () => {
  let reads = 0;
  const points = track(walk(30_000, { everyS: 5 })).map(({ t, ...point }) => ({
    ...point,
    get t() {
      reads++;
      return t;
    },
  }));
  const judge = createLiveJudge('walk');
  const byHour = [0, 1, 2, 3, 4, 5].map((hour) => {
    reads = 0;
    for (const point of points.slice(hour * 720, (hour + 1) * 720)) judge.add([point]);
    return reads;
  });
  assert.ok(byHour[5] <= byHour[1] * 1.01, byHour.join(' '));
});
