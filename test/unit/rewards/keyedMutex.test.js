import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { createKeyedMutex } from '../../../functions/platform/keyedMutex.js';

test('a task waits only for earlier tasks with the same key', async () => {
  const runExclusive = createKeyedMutex();
  const completed = [];
  await Promise.all([
    runExclusive('a', () => setImmediate().then(() => completed.push('first a'))),
    runExclusive('a', () => completed.push('second a')),
    runExclusive('b', () => completed.push('b')),
  ]);
  assert.deepEqual(completed, ['b', 'first a', 'second a']);
});

test('a rejected task does not block the next one', async () => {
  const runExclusive = createKeyedMutex();
  const failedRun = runExclusive('a', () => Promise.reject(new Error('refused')));
  const nextRun = runExclusive('a', () => 'completed');
  await assert.rejects(failedRun, /refused/);
  assert.equal(await nextRun, 'completed');
});
