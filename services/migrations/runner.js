import { logError, logErrorAs } from '../diagnostics/log.js';
import { createAccountStorage, createDeviceStorage } from '../platform/scopedStorage.js';
import { createMigrationScope } from './scope.js';

const PROGRESS_KEY = 'migrations';

async function listAccountIds(storage) {
  const keys = await storage.listKeys('accounts/');
  // The signed-in account may have files and no key.
  const uids = [await storage.readRecord('last-uid'), ...keys.map((key) => key.split('/')[1])];
  return [...new Set(uids)].filter(Boolean);
}

/** Resolves to false when the migration must run again. */
async function runMigration(drivers, { id, migrateDevice, migrateAccount }) {
  const deviceStorage = createDeviceStorage(drivers);
  let didSucceed = true;

  function handleError(error) {
    didSucceed = false;
    logError('migration-failed', error, { migration: id });
  }

  async function runStep(migrate, scopedStorage, uid) {
    await migrate?.({ ...createMigrationScope(scopedStorage, handleError), drivers, uid });
  }

  await runStep(migrateDevice, deviceStorage).catch(handleError);
  for (const uid of await listAccountIds(deviceStorage.storage))
    await runStep(migrateAccount, createAccountStorage(drivers, uid), uid).catch(handleError);
  return didSucceed;
}

/**
 * Runs those of `migrations` that have not completed on this phone. A failure does not prevent the
 * launch: that migration and all later ones run again, in order, at the next launch.
 */
export async function runMigrations(drivers, migrations) {
  const { storage } = createDeviceStorage(drivers);
  const { completedIds = [] } = await storage.readValidFields(PROGRESS_KEY);
  let hasFailed = false;

  for (const migration of migrations.filter(({ id }) => !completedIds.includes(id))) {
    if (!(await runMigration(drivers, migration))) hasFailed = true;
    if (hasFailed) continue;
    completedIds.push(migration.id);
    await storage
      .setItem(PROGRESS_KEY, JSON.stringify({ completedIds }))
      .catch(logErrorAs('migration-progress-unsaved'));
  }
}
