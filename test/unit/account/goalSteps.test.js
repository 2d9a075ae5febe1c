import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { findAdjacentGoals, formatGoal } from '../../../account/goalSteps.js';
import { GOAL_KM } from '../../../functions/game/rules.js';
import { UNIT_SYSTEMS } from '../../../i18n/units.js';

const { km: KILOMETRES, mi: MILES } = UNIT_SYSTEMS;

const formatAdjacentGoals = (goalKm, units) =>
  Object.values(findAdjacentGoals(goalKm, units)).map((value) => value && formatGoal(value, units));

test('the goal steps by one kilometre', () => {
  assert.deepEqual(formatAdjacentGoals(3, KILOMETRES), ['2 km', '4 km']);
});

test('a goal set in kilometres steps to the nearest half miles', () => {
  assert.deepEqual(formatAdjacentGoals(3, MILES), ['1.5 mi', '2 mi']);
});

test('a step skips the option that displays the same as the current goal', () => {
  assert.equal(formatGoal(4, MILES), '2.5 mi');
  assert.deepEqual(formatAdjacentGoals(4, MILES), ['2 mi', '3 mi']);
});

test('the minimum goal has no lower step', () => {
  assert.deepEqual(formatAdjacentGoals(GOAL_KM.min, KILOMETRES), [undefined, '2 km']);
});

test('the maximum goal has no higher step', () => {
  assert.deepEqual(formatAdjacentGoals(GOAL_KM.max, KILOMETRES), ['29 km', undefined]);
});

test('every step stays within GOAL_KM', () => {
  const isInRange = (goalKm) => goalKm >= GOAL_KM.min && goalKm <= GOAL_KM.max;
  fc.assert(
    fc.property(
      fc.double({ min: GOAL_KM.min, max: GOAL_KM.max, noNaN: true }),
      fc.constantFrom(KILOMETRES, MILES),
      (goalKm, units) =>
        Object.values(findAdjacentGoals(goalKm, units)).filter(Boolean).every(isInRange),
    ),
    { seed: 1 },
  );
});
