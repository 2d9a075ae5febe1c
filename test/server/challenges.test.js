import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { listWeekChallenges } from '../../functions/game/challenges.js';
import { moveBy } from '../../functions/game/geo.js';
import { DAY_MS } from '../../functions/game/rules.js';
import { assertLedgerBalances, openServer, placeAt, TOWN_SQUARE } from '../support/server.js';
import { trackOf } from '../support/tracks.js';

// This week has the challenges 'days-5', 'cobbles-40' and 'parks-3'.
const MONDAY = '2027-02-22';
const MONDAY_NOON = Date.parse(`${MONDAY}T12:00:00+01:00`);
const PARKS = [300, 600, 900].map((eastM) =>
  placeAt(moveBy(TOWN_SQUARE, eastM, 90), { category: 'park' }),
);

let server, city, explorer;

const submitWalk = (t, leg, start = TOWN_SQUARE) =>
  explorer.submit(trackOf({ ...start, t }, [{ metres: 1200, kmh: 5, everyS: 5, ...leg }]));

async function readValues(monday = MONDAY) {
  const challenges = listWeekChallenges(await explorer.profile(), monday);
  return Object.fromEntries(challenges.map(({ id, value }) => [id, value]));
}

beforeEach(async () => {
  server = openServer();
  city = await server.addCity(PARKS);
  explorer = await server.addExplorer();
});

test('a walker who has found every place completes a week, for a badge and no points', async () => {
  await submitWalk(MONDAY_NOON - 2 * DAY_MS);
  const activities = [];
  for (const day of [0, 1, 2, 3, 4, 5])
    activities.push(await submitWalk(MONDAY_NOON + day * DAY_MS, { bearing: 90 + 50 * day }));

  assert.deepEqual(await readValues(), { 'days-5': 5, 'cobbles-40': 40, 'parks-3': 3 });
  assert.deepEqual([activities[4].newBadges, activities[4].points], [['weeks-1'], 12]);
  assert.equal((await explorer.profile()).stats.wholeWeeks, 1);
  await assertLedgerBalances(explorer);
});

test('a park that is visited twice in a week counts once', async () => {
  await submitWalk(MONDAY_NOON, { metres: 400 });
  await submitWalk(MONDAY_NOON + DAY_MS, { metres: 400 });
  assert.equal((await readValues())['parks-3'], 1);
});

test('a late upload counts for its own week', async () => {
  await submitWalk(MONDAY_NOON + 28 * DAY_MS, { bearing: 0 });
  const laterValues = await readValues('2027-03-22');

  const { challengeGains } = await submitWalk(MONDAY_NOON);

  assert.deepEqual(challengeGains.at(-1), { id: 'parks-3', monday: MONDAY, gain: 3, value: 3 });
  assert.deepEqual(await readValues('2027-03-22'), laterValues);
});

test('a walk across Sunday night is split between the weeks', async () => {
  await submitWalk(Date.parse('2027-02-21T23:55:00+01:00'));
  assert.equal((await readValues())['parks-3'], 2);
});

test('distance in a window catches a multiplier', async () => {
  const startsAt = MONDAY_NOON - 7 * DAY_MS;
  await server.openWindow(city, 2, startsAt);
  await submitWalk(startsAt, { bearing: 0 });
  assert.equal((await readValues('2027-02-15')).multiplier, 1);
});

test('a week that began outside every city takes the challenges of the first city', async () => {
  await submitWalk(MONDAY_NOON, {}, moveBy(TOWN_SQUARE, 50_000, 0));
  assert.ok('longest-5' in (await readValues()));

  await submitWalk(MONDAY_NOON + DAY_MS);

  assert.deepEqual(Object.keys(await readValues()), ['days-5', 'cobbles-40', 'parks-3']);
});

test('half and all of a city’s places each earn a badge', async () => {
  const badgeIds = [];
  for (const [day, metres] of [400, 700, 950].entries())
    badgeIds.push((await submitWalk(MONDAY_NOON + 2 * day * DAY_MS, { metres })).newBadges);
  assert.deepEqual(badgeIds, [['first-discovery'], ['city-half'], ['city-all']]);
});
