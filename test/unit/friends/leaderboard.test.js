import assert from 'node:assert/strict';
import { test } from 'node:test';

import { describeStanding } from '../../../friends/describeStanding.js';
import { rankEntries } from '../../../friends/rankEntries.js';

const MONDAY = '2027-02-01';

function rankPoints(pointsByName, monday = MONDAY) {
  const entries = Object.entries(pointsByName).map(([name, points]) => ({
    profileId: name,
    displayName: name,
    weekPoints: { [MONDAY]: points },
  }));
  return rankEntries(entries, monday);
}

test('tied entries share a rank and the next rank is skipped', () => {
  const ranks = rankPoints({ D: 5, C: 20, B: 20, A: 90 }).map(
    ({ profileId, rank }) => `${rank} ${profileId}`,
  );
  assert.deepEqual(ranks, ['1 A', '2 B', '2 C', '4 D']);
});

test('an entry persisted in an earlier week has 0 points in the current week', () => {
  assert.equal(rankPoints({ A: 90 }, '2027-02-08')[0].points, 0);
});

for (const [pointsByName, expected] of [
  [{ user: 10, A: 90, B: 11 }, '1 point behind B'],
  [{ user: 90, A: 50, B: 11 }, 'First by 40 points'],
  [{ user: 50, A: 50 }, 'Tied for first with A'],
  [{ user: 0, A: 0 }, 'No points on the board'],
]) {
  test(`describeStanding returns "${expected}"`, () => {
    assert.equal(describeStanding(rankPoints(pointsByName), 'user'), expected);
  });
}
