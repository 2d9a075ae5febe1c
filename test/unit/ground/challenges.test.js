import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDays } from '../../../functions/game/calendar.js';
import { CHALLENGES, selectChallengeIds } from '../../../functions/game/challenges.js';

const MONDAYS = Array.from({ length: 60 }, (_, index) => addDays('2027-02-01', 7 * index));
const CITY = { counts: { park: 5, museum: 20 } };

const listOfferedIds = (city) => MONDAYS.flatMap((monday) => selectChallengeIds(monday, city));
const listOmittedIds = (city) =>
  CHALLENGES.map(({ id }) => id).filter((id) => !listOfferedIds(city).includes(id));

test('60 consecutive weeks have 60 different sets of three challenges', () => {
  const sets = MONDAYS.map((monday) => selectChallengeIds(monday, CITY));
  assert.ok(sets.every((ids) => new Set(ids).size === 3));
  assert.equal(new Set(sets.map(String)).size, 60);
});

test('a large city is offered every challenge', () => {
  assert.deepEqual(listOmittedIds(CITY), []);
});

test('a city with two parks is never asked for three', () => {
  assert.deepEqual(listOmittedIds({ counts: { park: 2, museum: 20 } }), ['parks-3']);
});

test('outside every city, no challenge needs a place or a multiplier', () => {
  assert.deepEqual(listOmittedIds(null), ['multiplier', 'parks-3', 'places-8']);
});
