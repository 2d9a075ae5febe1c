import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, test } from 'node:test';
import { promisify } from 'node:util';

import { assertWithinQuota } from '../../../functions/platform/instanceSizes.js';
import { parseServerSettings } from '../../../functions/platform/settings.js';

const SOURCE_DIRECTORY = path.resolve(import.meta.dirname, '../../../functions');
const PROJECT_ID = 'demo-manifest';

/** Builds the manifest as `firebase deploy` does: in a process that inherits no variables. */
async function buildEndpoints(envFiles) {
  const directory = await mkdtemp(path.join(tmpdir(), 'cobblehop-manifest-'));
  const resolvePath = (name) => path.join(directory, name);
  try {
    const filter = (source) => !/^(node_modules|\.env)/.test(path.basename(source));
    await cp(SOURCE_DIRECTORY, directory, { recursive: true, filter });
    await symlink(path.join(SOURCE_DIRECTORY, 'node_modules'), resolvePath('node_modules'));
    for (const [name, text] of Object.entries(envFiles)) await writeFile(resolvePath(name), text);
    await promisify(execFile)(
      process.execPath,
      ['node_modules/.bin/firebase-functions', directory],
      {
        cwd: directory,
        env: {
          GCLOUD_PROJECT: PROJECT_ID,
          FUNCTIONS_MANIFEST_OUTPUT_PATH: resolvePath('manifest.json'),
          METADATA_SERVER_DETECTION: 'none',
        },
      },
    );
    return JSON.parse(await readFile(resolvePath('manifest.json'), 'utf8')).endpoints;
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

const listDistinctValues = (endpoints, field) => [
  ...new Set(Object.values(endpoints).flatMap((endpoint) => endpoint[field])),
];
const listSecrets = (endpoints) =>
  Object.entries(endpoints).flatMap(([name, { secretEnvironmentVariables = [] }]) =>
    secretEnvironmentVariables.map(({ key }) => [name, key]),
  );

describe('with the example settings', async () => {
  const exampleText = await readFile(path.join(SOURCE_DIRECTORY, '.env.example'), 'utf8');
  const endpoints = await buildEndpoints({ '.env': exampleText });

  test('one instance of every function fits 20 vCPUs', () => {
    const vcpuCount = Object.values(endpoints).reduce((sum, { cpu }) => sum + cpu, 0);

    assert.ok(vcpuCount <= 20, `${vcpuCount} vCPUs`);
  });

  test('45 functions would fit the quota', () => {
    const names = Object.keys(endpoints);
    const paddedNames = Array.from({ length: 45 }, (_, index) => names[index] ?? `added${index}`);

    assert.doesNotThrow(() => assertWithinQuota(paddedNames));
  });

  test("a function with a fraction of a vCPU is within Cloud Run's limits", () => {
    for (const [name, { cpu, concurrency, availableMemoryMb }] of Object.entries(endpoints))
      assert.ok(cpu >= 1 || (concurrency === 1 && availableMemoryMb <= 512), name);
  });

  for (const [name, memoryMb] of [
    ['submitActivity', 256],
    ['savePhoto', 128],
    ['exportAccountPage', 128],
  ]) {
    test(`${name} has ${memoryMb} MiB for each concurrent request`, () => {
      assert.ok(endpoints[name].availableMemoryMb / endpoints[name].concurrency >= memoryMb);
    });
  }

  test('no function requires a secret', () => {
    assert.deepEqual(listSecrets(endpoints), []);
  });
});

describe('with a region, an instance limit and an Apple key', async () => {
  const endpoints = await buildEndpoints({
    '.env': 'FUNCTIONS_REGION=europe-west3\nMAX_INSTANCES=50\nAPPLE_TEAM_ID=TESTTEAMID\n',
    [`.env.${PROJECT_ID}`]: 'MAX_INSTANCES=3\nAPPLE_KEY_ID=TESTKEYID0\n',
  });

  test('every function is in FUNCTIONS_REGION', () => {
    assert.deepEqual(listDistinctValues(endpoints, 'region'), ['europe-west3']);
  });

  test("every function has the project's own MAX_INSTANCES", () => {
    assert.deepEqual(listDistinctValues(endpoints, 'maxInstances'), [3]);
  });

  test("only deleteAccount receives Apple's key", () => {
    assert.deepEqual(listSecrets(endpoints), [['deleteAccount', 'APPLE_PRIVATE_KEY']]);
  });
});

test("Apple's key in functions/.env stops the deploy", async () => {
  await assert.rejects(buildEndpoints({ '.env': 'APPLE_PRIVATE_KEY=x' }), /functions:secrets:set/);
});

test('functions above the quota stop the deploy', () => {
  assert.throws(() => assertWithinQuota(Array(81).fill('example')), /20\.25 vCPUs/);
});

for (const [name, value] of [
  ['FUNCTIONS_REGION', 'Frankfurt'],
  ['MAX_INSTANCES', '0'],
  ['TRUSTED_PROXIES', '192.0.2.1, example.com'],
  ['APPLE_KEY_ID', 'AuthKey.p8'],
]) {
  test(`an invalid ${name} is named in the error`, () => {
    assert.throws(
      () => parseServerSettings({ [name]: value }),
      new RegExp(`${name} .* "${value}"`),
    );
  });
}
