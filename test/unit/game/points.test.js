import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { BADGES, badgesDue, EMPTY_STATS } from '../../../functions/game/badges.js';
import { addDays, mondayOf } from '../../../functions/game/calendar.js';
import { priceDistance } from '../../../functions/game/distanceScore.js';
import { levelFor } from '../../../functions/game/levels.js';
import { lastActiveDate, markDay, runThrough } from '../../../functions/game/streak.js';

const seeded = { seed: 12, numRuns: 300 };
const sum = (items, pick) => items.reduce((total, item) => total + pick(item), 0);

test('levels start at 500, 1,500 and 3,000 points', () => {
  assert.deepEqual([0, 499, 500, 1499, 1500, 2999, 3000].map(levelFor), [0, 0, 1, 1, 2, 2, 3]);
});

test('points are rounded down once, after multipliers, and the days add up to them', () => {
  const part = fc.record({
    date: fc.constantFrom('2027-01-31', '2027-02-01'),
    factor: fc.constantFrom(1, 1.5, 2),
    metres: fc.integer({ min: 1, max: 9000 }),
  });
  fc.assert(
    fc.property(fc.array(part, { maxLength: 10 }), (parts) => {
      const { points, days, validM } = priceDistance('walk', parts, () => 0);
      assert.equal(points, Math.floor(sum(parts, (p) => p.metres * p.factor) / 100));
      assert.equal(
        sum(days, (day) => day.points),
        points,
      );
      assert.equal(
        sum(days, (day) => day.metres),
        validM,
      );
    }),
    seeded,
  );
});

test('the streak is the run of days that ends on the last active one, in whatever order they came', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.nat(70), { minLength: 1, maxLength: 66, size: 'max' }),
      (offsets) => {
        const dateOf = (offset) => addDays('2027-12-25', offset);
        const active = offsets.reduce((days, offset) => markDay(days, dateOf(offset), true), {});
        const last = Math.max(...offsets);
        let run = 0;
        while (offsets.includes(last - run)) run += 1;
        assert.equal(lastActiveDate(active), dateOf(last));
        assert.equal(runThrough(active, dateOf(last)), run);
      },
    ),
    seeded,
  );
});

test('a week runs from Monday to Sunday', () => {
  assert.deepEqual(['2027-01-03', '2027-01-04', '2027-01-10'].map(mondayOf), [
    '2026-12-28',
    '2027-01-04',
    '2027-01-04',
  ]);
});

test('each badge is due exactly when its statistic reaches its target, and only once', () => {
  assert.ok(BADGES.length >= 16);
  for (const badge of BADGES) {
    const due = (value, earned = {}) =>
      badgesDue({ ...EMPTY_STATS, [badge.stat]: value }, earned).includes(badge);
    assert.deepEqual(
      [due(badge.target - 1), due(badge.target), due(badge.target, { [badge.id]: 1 })],
      [false, true, false],
    );
  }
});
