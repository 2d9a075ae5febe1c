import assert from 'node:assert/strict';

import { writeAll } from '../../functions/platform/writeAll.js';
import { migrateDatabase } from '../../operator/migrations/runner.js';
import { FORMAT_1 } from './format1.js';
import { explorerOn, openServer } from './server.js';

/** A project that holds the fixture, not migrated. Its `explorer` is the fixture's main account. */
export async function openFormat1Server() {
  const { uid, timeMs, documents } = FORMAT_1;
  const server = openServer(timeMs);
  const writes = Object.entries(documents).map(([path, data]) => [server.db.doc(path), data]);
  await writeAll(server.db, writes);
  await server.auth.createUser({ uid, email: `${uid}@example.com` });
  return Object.assign(server, { explorer: explorerOn(server, uid) });
}

export async function openMigratedServer() {
  const server = await openFormat1Server();
  const { failures } = await migrateDatabase(server.db, { now: server.time });
  assert.deepEqual(failures, []);
  return server;
}
