import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { ESLint } from 'eslint';

import { APP_LAYERS, LIBRARY_LAYERS, SERVER_LAYERS } from '../../../layers.js';

const LAYER_RULE = 'import/no-restricted-paths';
const DEPENDENCY_RULE = 'import/no-extraneous-dependencies';
const UNLISTED_RULE = 'no-restricted-syntax';

// Each pair is a file and a file in a layer below it.
const ORDERED_PAIRS = [
  ['shell/startApp.js', 'map/screens/index.js'],
  ['ui/theme.js', 'services/index.js'],
  ['services/recorder/index.js', 'services/platform/uploadQueue.js'],
  ['services/index.js', 'i18n/format.js'],
  ['planner/plan.js', 'functions/game/geo.js'],
  ['functions/activities/index.js', 'functions/discoveries/index.js'],
  ['functions/cities/publish.js', 'functions/multipliers/index.js'],
  ['functions/friends/index.js', 'functions/profiles/index.js'],
];

const UNRELATED_PAIRS = [
  ['map/screens/index.js', 'album/screens/index.js'],
  ['services/index.js', 'drivers/clock.js'],
  ['services/index.js', 'functions/platform/paths.js'],
  ['functions/photos/index.js', 'functions/reports/index.js'],
];

const eslint = new ESLint({
  ruleFilter: ({ ruleId }) => [LAYER_RULE, DEPENDENCY_RULE, UNLISTED_RULE].includes(ruleId),
});

async function listViolatedRules(filePath, source) {
  const [{ messages }] = await eslint.lintText(source, { filePath });
  return messages.map(({ ruleId }) => ruleId);
}

const lintImport = (filePath, importedPath) =>
  listViolatedRules(filePath, `import '${path.relative(path.dirname(filePath), importedPath)}';`);

for (const [upperPath, lowerPath] of ORDERED_PAIRS) {
  test(`lint refuses the import that closes a cycle from ${lowerPath} to ${upperPath}`, async () => {
    assert.deepEqual(await lintImport(upperPath, lowerPath), []);
    assert.deepEqual(await lintImport(lowerPath, upperPath), [LAYER_RULE]);
  });
}

for (const [firstPath, secondPath] of UNRELATED_PAIRS) {
  test(`lint refuses any import between ${firstPath} and ${secondPath}`, async () => {
    assert.deepEqual(await lintImport(firstPath, secondPath), [LAYER_RULE]);
    assert.deepEqual(await lintImport(secondPath, firstPath), [LAYER_RULE]);
  });
}

for (const directory of ['unlisted', 'services/unlisted', 'functions/unlisted', 'services']) {
  test(`lint refuses a file in ${directory}/, which is in no layer`, async () => {
    assert.deepEqual(await listViolatedRules(`${directory}/example.js`, 'export {};'), [
      UNLISTED_RULE,
    ]);
  });
}

test('lint refuses a library in functions/game that the app does not declare', async () => {
  const violatedRules = await listViolatedRules('functions/game/geo.js', "import 'jsonwebtoken';");

  assert.deepEqual(violatedRules, [DEPENDENCY_RULE]);
});

test('lint refuses a library in functions/game that the server does not install', async () => {
  const violatedRules = await listViolatedRules('functions/game/geo.js', "import 'zustand';");

  assert.deepEqual(violatedRules, [LAYER_RULE]);
});

test('every path in layers.js exists', () => {
  const paths = [APP_LAYERS, LIBRARY_LAYERS, SERVER_LAYERS].flat(2);

  assert.deepEqual(
    paths.filter((listedPath) => !existsSync(listedPath)),
    [],
  );
});
