import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { moveBy } from '../../functions/game/geo.js';
import { DAY_MS, HOUR_MS } from '../../functions/game/rules.js';
import { dayMetres, streakOn } from '../../functions/game/streak.js';
import {
  assertLedgerBalances,
  MORNING,
  openServer,
  placeAt,
  TOWN_SQUARE,
} from '../support/server.js';
import { trackOf } from '../support/tracks.js';

const walk = (t, metres, bearing) =>
  trackOf({ ...TOWN_SQUARE, t }, [{ metres, kmh: 5, everyS: 10, bearing }]);
const daysOf = async (explorer) =>
  Object.assign({}, ...(await explorer.list('months')).map((month) => month.days));
const explorerSince = (t) => openServer(t).addExplorer();

describe('days, streaks and goals', () => {
  for (const [timeZone, offset] of [
    ['Pacific/Auckland', '+13:00'],
    ['America/Los_Angeles', '-08:00'],
  ]) {
    test(`walks at 23:30 and 00:20 in ${timeZone} are two active days`, async () => {
      const evening = Date.parse(`2027-02-03T23:30${offset}`);
      const explorer = await explorerSince(evening);
      await explorer.submit(walk(evening, 1000), { timeZone });
      await explorer.submit(walk(Date.parse(`2027-02-04T00:20${offset}`), 1000), { timeZone });
      assert.deepEqual(Object.keys(await daysOf(explorer)).sort(), ['2027-02-03', '2027-02-04']);
      assert.equal((await explorer.profile()).streakDays, 2);
    });
  }

  test('a walk from Sunday 23:40 to Monday 00:20 is split, and its days and weeks add up to it', async () => {
    const start = Date.parse('2027-01-31T23:40+01:00');
    const explorer = await explorerSince(start);
    const activity = await explorer.submit(walk(start, 3333));
    const { '2027-01-31': sunday, '2027-02-01': monday } = await daysOf(explorer);
    assert.deepEqual([sunday.points, monday.points, activity.points], [16, 17, 33]);
    assert.equal(sunday.walkM + monday.walkM, 3333);
    assert.deepEqual((await explorer.profile()).weekPoints, { '2027-01-25': 16, '2027-02-01': 17 });
  });

  for (const [hours, first] of [
    [23, '2027-03-25T22:40+01:00'],
    [25, '2027-10-28T01:10+02:00'],
  ]) {
    test(`a streak runs on through a ${hours}-hour day, and earns its badge`, async () => {
      const explorer = await explorerSince(Date.parse(first));
      for (let day = 0; day < 7; day += 1)
        await explorer.submit(walk(Date.parse(first) + day * DAY_MS, 1000));
      const profile = await explorer.profile();
      assert.equal(streakOn(profile, profile.lastActiveDate), 7);
      assert.ok(profile.badges['streak-7']);
    });
  }

  test('a late upload repairs the streak, and a missed day ends it with no job having run', async () => {
    const explorer = await explorerSince(MORNING);
    await explorer.submit(walk(MORNING, 1000));
    await explorer.submit(walk(MORNING + 2 * DAY_MS, 1000));
    assert.equal((await explorer.profile()).streakDays, 1);
    await explorer.submit(walk(MORNING + DAY_MS, 1000));
    const profile = await explorer.profile();
    assert.deepEqual(
      ['2027-02-05', '2027-02-06', '2027-02-07'].map((date) => streakOn(profile, date)),
      [3, 3, 0],
    );
  });

  test('a day is active once its walks add up to 1 km', async () => {
    const explorer = await explorerSince(MORNING);
    await explorer.submit(walk(MORNING, 600));
    assert.equal((await explorer.profile()).streakDays, 0);
    await explorer.submit(walk(MORNING + HOUR_MS, 400));
    assert.equal((await explorer.profile()).streakDays, 1);
  });

  test('the goal bonus is 20 points once a day, by the goal that each walk was recorded with', async () => {
    const server = openServer();
    await server.openWindow(await server.addCity([]), 2, MORNING + HOUR_MS);
    const explorer = await server.addExplorer();
    const bonus = async (hour, goalKm) => {
      const { lines } = await explorer.submit(walk(MORNING + hour * HOUR_MS, 1000), { goalKm });
      return lines.find((line) => line.kind === 'goal')?.points ?? 0;
    };
    assert.deepEqual(
      [await bonus(0, 3), await bonus(1, 2), await bonus(2, 3), await bonus(24, 1)],
      [0, 20, 0, 20],
    );
  });

  test('level 1 is celebrated at 500 points', async () => {
    const explorer = await explorerSince(MORNING);
    assert.equal((await explorer.submit(walk(MORNING, 47_900))).newLevel, null);
    assert.equal((await explorer.submit(walk(MORNING + 10 * HOUR_MS, 100))).newLevel, 1);
  });

  test('any upload order gives the same streak, distances and discoveries, and totals equal the ledger', async () => {
    const server = openServer();
    const bearings = [0, 90, 180];
    const city = await server.addCity(
      bearings.map((bearing) => placeAt(moveBy(TOWN_SQUARE, 600, bearing))),
    );
    await server.openWindow(city, 2, MORNING + 13.5 * HOUR_MS);

    async function outcomeOf(outings) {
      server.time = MORNING;
      const explorer = await server.addExplorer();
      server.time = MORNING + 7 * DAY_MS;
      for (const { slot, metres, bearing } of outings) {
        await explorer.submit(walk(MORNING + slot * 6.85 * HOUR_MS, metres, bearing));
      }
      await assertLedgerBalances(explorer);
      const { streakDays, lastActiveDate, totalPoints, weekPoints } = await explorer.profile();
      const days = Object.entries(await daysOf(explorer)).map(([date, day]) => [
        date,
        dayMetres(day),
        day.discoveries,
      ]);
      assert.equal(
        (await explorer.list('activities')).reduce((sum, { points }) => sum + points, 0),
        totalPoints,
      );
      return { streakDays, lastActiveDate, totalPoints, weekPoints, days: days.sort() };
    }

    const outing = fc.record({
      slot: fc.nat(20),
      metres: fc.integer({ min: 100, max: 3500 }),
      bearing: fc.constantFrom(...bearings),
    });
    const outings = fc.uniqueArray(outing, {
      selector: ({ slot }) => slot,
      minLength: 4,
      maxLength: 8,
    });
    await fc.assert(
      fc.asyncProperty(outings, async (shuffled) => {
        assert.deepEqual(
          await outcomeOf(shuffled),
          await outcomeOf(shuffled.toSorted((a, b) => a.slot - b.slot)),
        );
      }),
      { seed: 5, numRuns: 10 },
    );
  });
});
