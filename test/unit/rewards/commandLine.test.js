import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { basename, dirname, join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';

import { saved } from '../import/town.js';

const ROOT = join(import.meta.dirname, '../../..');

const runOperator = (args, options) =>
  promisify(execFile)('npm', ['--prefix', ROOT, 'run', '-s', 'operator', '--', ...args], options);

test('a relative path is read from the directory in which the command was typed', async () => {
  const path = saved('offers.csv', 'partner,title,cost,stock\nCafé,Tea,100,5');
  const { stdout } = await runOperator(['import-offers', basename(path), '--dry-run'], {
    cwd: dirname(path),
  });
  assert.match(stdout, /Valid offers: 1/);
});

test('a database that drops every connection is reported in one line', async (t) => {
  const database = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  t.after(() => database.close());
  await once(database, 'listening');
  const env = {
    ...process.env,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-down',
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${database.address().port}`,
    METADATA_SERVER_DETECTION: 'none',
  };
  await assert.rejects(runOperator(['list-offers'], { env }), {
    code: 1,
    stderr: /^The database of demo-down cannot be reached .*\n$/,
  });
});
