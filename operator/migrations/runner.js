import pLimit from 'p-limit';

import { republish } from '../../functions/cities/publish.js';
import { DATA_FORMAT } from '../../functions/platform/dataFormat.js';
import { listCities } from '../../functions/platform/listCities.js';
import { MIGRATIONS } from './index.js';
import { runWithWriter } from './writer.js';

const CONCURRENT_ACCOUNT_COUNT = 8;
const ACCOUNTS_PER_PROGRESS_LINE = 100;

/** The latest activity counts too: an older server may have written it after an earlier run. */
async function readAccountFormat(ref, profile) {
  const { docs } = await ref
    .collection('activities')
    .orderBy('trackRevision', 'desc')
    .select('format')
    .limit(1)
    .get();
  return Math.min(profile.format, ...docs.map((activity) => activity.get('format')));
}

/** The profile is written last, because its `format` makes the server accept the account's calls. */
async function writeAccountFormat({ writer, ref }) {
  const { docs } = await ref
    .collection('activities')
    .where('format', '<', DATA_FORMAT)
    .select()
    .get();
  for (const activity of docs) writer.update(activity.ref, { format: DATA_FORMAT });
  await writer.flush();
  writer.update(ref, { format: DATA_FORMAT });
}

/** Resolves to false when the account needs no migration. */
async function migrateAccount(ref, migrations, runStep) {
  const readProfile = async () => (await ref.get()).data();
  const storedProfile = await readProfile();
  const format = storedProfile ? await readAccountFormat(ref, storedProfile) : DATA_FORMAT;
  if (format >= DATA_FORMAT) return false;

  const steps = migrations
    .filter((migration) => migration.format > format && migration.migrateAccount)
    .map((migration) => migration.migrateAccount);
  try {
    for (const step of [...steps, writeAccountFormat])
      await runStep(step, { uid: ref.id, ref, profile: await readProfile() });
  } catch (error) {
    if (await readProfile()) throw error;
    // The account was deleted meanwhile, and the steps may have written documents under it.
    await ref.firestore.recursiveDelete(ref);
    return false;
  }
  return true;
}

/**
 * Brings the database to DATA_FORMAT: shared documents, then each city's tiles, then each account.
 * Resolves to `{ writeCount, cityCount, accountCount, migratedCount, failures }`. A failure is
 * `{ uid, error }`, and does not stop the other accounts.
 */
export async function migrateDatabase(db, options) {
  const { now, isDryRun = false, onProgress, migrations = MIGRATIONS } = options;
  const totals = { writeCount: 0, migratedCount: 0, failures: [] };

  async function runStep(step, context) {
    const runTask = (writer) => step({ db, writer, now, ...context });
    const writeCount = await runWithWriter(db, isDryRun, runTask);
    totals.writeCount += writeCount;
    return writeCount;
  }

  for (const { id, migrateShared } of migrations.filter((migration) => migration.migrateShared)) {
    const writeCount = await runStep(migrateShared);
    onProgress?.(`Migration ${id}: ${writeCount} writes`);
  }

  const cities = await listCities(db);
  for (const { id, name } of cities) {
    if (!isDryRun) await republish(db, [id]);
    onProgress?.(`City ${name}`);
  }

  const refs = await db.collection('profiles').listDocuments();
  let doneCount = 0;
  await pLimit(CONCURRENT_ACCOUNT_COUNT).map(refs, async (ref) => {
    try {
      if (await migrateAccount(ref, migrations, runStep)) totals.migratedCount += 1;
    } catch (error) {
      totals.failures.push({ uid: ref.id, error });
    }
    doneCount += 1;
    if (doneCount % ACCOUNTS_PER_PROGRESS_LINE === 0 || doneCount === refs.length)
      onProgress?.(`Accounts: ${doneCount} of ${refs.length}`);
  });
  return { ...totals, cityCount: cities.length, accountCount: refs.length };
}
