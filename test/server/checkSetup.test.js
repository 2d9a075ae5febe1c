import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';

import { DATA_FORMAT } from '../../functions/platform/dataFormat.js';
import { writeAll } from '../../functions/platform/writeAll.js';
import { openFormat1Server } from '../support/format1Server.js';
import { REQUIRED_SETTINGS } from '../support/phoneSettings.js';
import { openServer, placeAt, TOWN_SQUARE } from '../support/server.js';

/** Resolves to `{ stdout, code }`, where `code` is undefined on success. */
function runCommand(projectId) {
  const env = { ...process.env, ...REQUIRED_SETTINGS, EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId };
  const args = ['operator/cli.js', 'check-setup'];
  return promisify(execFile)(process.execPath, args, { env }).catch((error) => error);
}

test('a database with a city passes, and the skipped checks are listed', async () => {
  const server = openServer();
  await server.addCity([placeAt(TOWN_SQUARE)]);

  const { stdout } = await runCommand(server.projectId);

  assert.match(stdout, /OK +Database\nNot checked without a hosted project: API key/);
});

test('a database without a city fails with the remedy', async () => {
  const { stdout, code } = await runCommand(openServer().projectId);

  assert.equal(code, 1);
  assert.match(stdout, /FAIL Database\n +No city is imported.*import-city/);
});

test('unmigrated accounts are reported', async () => {
  const { stdout } = await runCommand((await openFormat1Server()).projectId);

  assert.match(stdout, /old data format.*migrate/);
});

test('one unmigrated account among 500 is reported', async () => {
  const { db, projectId } = openServer();
  const writes = Array.from({ length: 500 }, (_, index) => [
    db.doc(`profiles/${String(index).padStart(3, '0')}`),
    { format: index === 250 ? DATA_FORMAT - 1 : DATA_FORMAT },
  ]);
  await writeAll(db, writes);

  const { stdout } = await runCommand(projectId);

  assert.match(stdout, /Accounts with an old data format: 1\./);
});

test('without a project id, only the settings are checked', async () => {
  const { stdout } = await runCommand('');

  assert.match(stdout, /Missing in \.env: EXPO_PUBLIC_FIREBASE_PROJECT_ID[^]*project: Database/);
});
