import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import { ESLint } from 'eslint';

const eslint = new ESLint({ cwd: path.resolve(import.meta.dirname, '../../..') });

async function isRefused(expression, filePath) {
  const source = `export const getResult = (value) => ${expression};`;
  const [{ messages }] = await eslint.lintText(source, { filePath });
  return messages.some(({ message }) => message.includes('Hermes'));
}

for (const expression of [
  'value.toSorted()',
  'Object.groupBy(value, String)',
  'Map.groupBy(value, String)',
  'Array.fromAsync(value)',
  'value.values().map(String)',
  'value.items.keys().toArray()',
  'Iterator.from(value)',
]) {
  test(`lint refuses ${expression}`, async () => {
    assert.equal(await isRefused(expression, 'ui/example.js'), true);
  });
}

for (const directory of ['drivers', 'functions/game', 'planner', 'services/recorder', 'watch']) {
  test(`the rule covers ${directory}`, async () => {
    assert.equal(await isRefused('value.toSorted()', `${directory}/example.js`), true);
  });
}

test('lint accepts the arrays that Object.values returns', async () => {
  assert.equal(await isRefused('Object.values(value).map(String)', 'ui/example.js'), false);
});

test('the rule does not cover server code', async () => {
  assert.equal(await isRefused('value.toSorted()', 'functions/cities/example.js'), false);
});
