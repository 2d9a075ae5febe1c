import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const readLockedPackages = (path) => JSON.parse(readFileSync(path, 'utf8')).packages;

// functions/game runs on the app's copy of a library on the phone, and on the server's copy there.
test('a library that both the app and the server declare is locked to one version', () => {
  const app = readLockedPackages('package-lock.json');
  const server = readLockedPackages('functions/package-lock.json');
  const sharedNames = Object.keys(server[''].dependencies).filter(
    (name) => name in app[''].dependencies,
  );
  const listVersions = (packages) =>
    sharedNames.map((name) => `${name}@${packages[`node_modules/${name}`].version}`);

  assert.ok(sharedNames.includes('zod'));
  assert.deepEqual(listVersions(app), listVersions(server));
});
