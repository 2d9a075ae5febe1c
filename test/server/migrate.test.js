import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';

import { DATA_FORMAT } from '../../functions/platform/dataFormat.js';
import { migrateDatabase } from '../../operator/migrations/runner.js';
import { FORMAT_1 } from '../support/format1.js';
import { openFormat1Server } from '../support/format1Server.js';
import { openServer } from '../support/server.js';

async function openServerWithAccounts(uids) {
  const { db } = openServer();
  await Promise.all(uids.map((uid) => db.doc(`profiles/${uid}`).set({ format: 1 })));
  return {
    db,
    readFormat: async (uid) => (await db.doc(`profiles/${uid}`).get()).get('format'),
    runAccountMigration: (migrateAccount) =>
      migrateDatabase(db, { migrations: [{ id: 'test', format: DATA_FORMAT, migrateAccount }] }),
  };
}

test('the command reports progress, and a repeat finds nothing left', async () => {
  const { projectId } = await openFormat1Server();
  const env = { ...process.env, EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId };
  const runCommand = (...args) =>
    promisify(execFile)(process.execPath, ['operator/cli.js', 'migrate', ...args], { env });

  assert.match((await runCommand('--dry-run')).stdout, /nothing was changed[^]*migrated: 7 of 7/);
  const { stdout, stderr } = await runCommand();
  assert.match(stderr, /City Testwick\nAccounts: 7 of 7/);
  assert.match(stdout, /migrated: 7 of 7/);
  assert.match((await runCommand()).stdout, /migrated: 0 of 7/);
});

test('a failed account stays in its format, and the next run migrates only that one', async () => {
  const { readFormat, runAccountMigration } = await openServerWithAccounts(['first', 'second']);
  const { failures } = await runAccountMigration(({ uid, ref, writer }) => {
    if (uid === 'first') writer.update(ref.collection('months').doc('missing'), { days: {} });
  });
  assert.deepEqual([failures.length, failures[0].uid], [1, 'first']);
  assert.deepEqual([await readFormat('first'), await readFormat('second')], [1, DATA_FORMAT]);

  const uids = [];
  await runAccountMigration(({ uid }) => uids.push(uid));
  assert.deepEqual(uids, ['first']);
});

test('an account is migrated again if the previous server wrote to it after the first run', async () => {
  const { db, runAccountMigration } = await openServerWithAccounts([FORMAT_1.uid]);
  await runAccountMigration(() => {});
  await db.doc(`profiles/${FORMAT_1.uid}/activities/late`).set({ format: 1, trackRevision: 1 });
  assert.equal((await runAccountMigration(() => {})).migratedCount, 1);
});

test('an account that is deleted during its migration leaves no document', async () => {
  const { db, runAccountMigration } = await openServerWithAccounts(['leaver']);
  const { failures } = await runAccountMigration(async ({ ref, writer }) => {
    await ref.delete();
    writer.set(ref.collection('months').doc('2027-01'), { days: {} });
  });
  assert.deepEqual(failures, []);
  assert.deepEqual(await db.collection('profiles').listDocuments(), []);
});
