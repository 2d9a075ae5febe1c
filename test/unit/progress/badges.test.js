import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BADGES, badgesDue, EMPTY_STATS } from '../../../functions/game/badges.js';
import { UNIT_SYSTEMS } from '../../../i18n/units.js';
import { formatStatProgress } from '../../../i18n/challenges.js';
import { groupBadges } from '../../../progress/badgeProgress.js';

const listIds = (badges) => badges.map(({ id }) => id);

test('at least 16 distinct badges are defined', () => {
  assert.ok(new Set(listIds(BADGES)).size >= 16);
});

for (const [badgeId, stat, target] of [
  ['first-discovery', 'discoveries', 1],
  ['museums-10', 'museum', 10],
  ['streak-7', 'bestStreak', 7],
  ['cycled-100', 'bikeM', 100_000],
]) {
  test(`${badgeId} is due when ${stat} reaches ${target}`, () => {
    const isDue = (value) =>
      listIds(badgesDue({ ...EMPTY_STATS, [stat]: value }, {})).includes(badgeId);
    assert.deepEqual([isDue(target - 1), isDue(target)], [false, true]);
  });
}

test('earned badges are ordered newest first', () => {
  const { earned } = groupBadges({
    stats: EMPTY_STATS,
    badges: { 'first-discovery': 1000, 'streak-3': 2000 },
  });
  assert.deepEqual(listIds(earned), ['streak-3', 'first-discovery']);
});

test('locked badges are ordered by descending progress', () => {
  const { locked } = groupBadges({ stats: { ...EMPTY_STATS, museum: 2, park: 4 }, badges: {} });
  assert.deepEqual(listIds(locked).slice(0, 2), ['parks-5', 'museums-10']);
});

test('distance progress just below the target is not rounded up to it', () => {
  const badge = { stat: 'bikeM', value: 99_990, target: 100_000 };
  assert.equal(formatStatProgress(badge, UNIT_SYSTEMS.km), '99.9 of 100 km');
});

test('distance progress uses the selected unit system', () => {
  const badge = { stat: 'bikeM', value: 50_000, target: 100_000 };
  assert.equal(formatStatProgress(badge, UNIT_SYSTEMS.mi), '31 of 62.2 mi');
});

test('a streak badge counts the current streak, not the best one', () => {
  const { locked } = groupBadges({ stats: { ...EMPTY_STATS, bestStreak: 3 }, badges: {} }, 1);
  assert.equal(locked.find(({ id }) => id === 'streak-7').value, 1);
});
