import assert from 'node:assert/strict';
import { test } from 'node:test';
import { moveBy } from '../../../functions/game/geo.js';
import { judgeTrack } from '../../../functions/game/movement.js';
import { MINUTE_MS, MODES } from '../../../functions/game/rules.js';
import {
  appendSegment,
  canDiscoverPlace,
  createBusLegs,
  createTrack,
  createWalkLeg,
  START,
} from './fixtures.js';

const WALK = createTrack(createWalkLeg(300));
const METRO_MOVE = { metres: 3000, seconds: 600 };

const listPresentFixes = (...args) => judgeTrack(...args).fixes.filter(({ present }) => present);
const isEndPresent = (...args) => judgeTrack(...args).fixes.at(-1).present;

function repeatSegments(count, move, ...legs) {
  let points = createTrack(...legs);
  for (let index = 1; index < count; index++) points = appendSegment(points, move, ...legs);
  return points;
}

for (const [metres, isDiscovered] of [
  [15, false],
  [90, false],
  [105, true],
]) {
  test(`a place at the last bus stop is ${isDiscovered ? '' : 'not '}discovered after ${metres} m on foot`, () => {
    const stopPosition = createTrack(createBusLegs(5)).at(-1);
    const points = createTrack(createBusLegs(5), createWalkLeg(metres), { standS: 120 });
    for (const mode of MODES) {
      assert.equal(canDiscoverPlace(judgeTrack(points, mode).fixes, stopPosition), isDiscovered);
    }
  });

  test(`a place at a metro exit is ${isDiscovered ? '' : 'not '}discovered after ${metres} m on foot`, () => {
    const points = appendSegment(WALK, METRO_MOVE, createWalkLeg(metres));
    assert.equal(
      canDiscoverPlace(judgeTrack(points, 'walk').fixes, points[WALK.length]),
      isDiscovered,
    );
  });
}

test('a move of 200 m in a pause does not delay a discovery', () => {
  assert.ok(
    isEndPresent(appendSegment(WALK, { metres: 200, seconds: 300 }, { standS: 5 }), 'walk'),
  );
});

test('a jump without signal delays a discovery', () => {
  assert.ok(
    !isEndPresent(createTrack({ metres: 2000, kmh: 20, everyS: 3600 }, { standS: 60 }), 'bike'),
  );
});

test('short moves in successive pauses add up', () => {
  const points = repeatSegments(10, { metres: 150, seconds: 120 }, { standS: 5 });
  assert.equal(listPresentFixes(points, 'walk').at(-1).segment, 1);
});

for (const metres of [90, 250, 5000]) {
  test(`only the first of one-fix segments ${metres} m and 1 s apart can discover`, () => {
    assert.equal(listPresentFixes(repeatSegments(414, { metres, seconds: 1 }), 'bike').length, 1);
  });
}

test('a walk after a paused drive does not validate the stops of the drive', () => {
  const drive = repeatSegments(5, METRO_MOVE, { standS: 5 });
  const fixes = listPresentFixes(appendSegment(drive, METRO_MOVE, createWalkLeg(300)), 'walk');
  assert.deepEqual([...new Set(fixes.map(({ segment }) => segment))], [0, 5]);
});

test('a walk that no airliner could reach discovers nothing', () => {
  const points = appendSegment(WALK, { metres: 500_000, seconds: 60 }, createWalkLeg(500));
  assert.equal(listPresentFixes(points, 'walk').length, WALK.length);
});

const createPreviousEnd = (metres, minutes, overrides) => ({
  ...moveBy(START, metres, 0),
  t: START.t - minutes * MINUTE_MS,
  remainingM: 0,
  unrecordedM: 0,
  ...overrides,
});

for (const [description, previousEnd, isPresent] of [
  ['ended here a minute ago', createPreviousEnd(0, 1), true],
  ['ended 3 km away 29 minutes ago', createPreviousEnd(3000, 29), false],
  ['ended 3 km away 31 minutes ago', createPreviousEnd(3000, 31), true],
  ['ended 2,000 km away 31 minutes ago', createPreviousEnd(2_000_000, 31), false],
  ['ended here on leaving a bus', createPreviousEnd(0, 1, { remainingM: 100 }), false],
  ['ended a minute ago and was deleted', { t: START.t - MINUTE_MS }, false],
]) {
  test(`a few steps ${isPresent ? 'discover' : 'do not discover'} when the previous activity ${description}`, () => {
    assert.equal(isEndPresent(createTrack(createWalkLeg(20)), 'walk', { previousEnd }), isPresent);
  });
}
