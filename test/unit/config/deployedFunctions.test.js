import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as deployedFunctions from '../../../functions/index.js';
import { callables, schedules } from '../../../functions/subjects.js';

test('functions/index.js exports every callable and scheduled function', () => {
  const expectedNames = [...Object.keys(callables), ...Object.keys(schedules)];
  assert.deepEqual(Object.keys(deployedFunctions).sort(), expectedNames.sort());
});
