import { createQueryCache } from './queryCache.js';
import { createAccountStorage } from './scopedStorage.js';
import { createSettingsStore } from './settings.js';
import { createUploadQueue } from './uploadQueue.js';

/**
 * Creates the infrastructure of the account `uid`, which each game service receives as `platform`.
 * It includes `appPlatform`, the infrastructure that exists without an account.
 */
export async function createAccountPlatform(appPlatform, uid) {
  const { drivers, connectivity, uiEvents } = appPlatform;
  const { storage, files, blockWrites } = createAccountStorage(drivers, uid);
  const cleanups = [];

  function addCleanup(cleanup) {
    cleanups.push(cleanup);
  }

  async function dispose() {
    await Promise.allSettled(cleanups.map((cleanup) => cleanup()));
    blockWrites();
  }

  const [settings, queryCache, uploadQueue] = await Promise.all([
    createSettingsStore({ drivers, storage, uiEvents }),
    createQueryCache({ drivers, uid, files, connectivity, uiEvents, addCleanup }),
    createUploadQueue({ drivers, storage, connectivity, uiEvents, addCleanup }),
  ]);

  return Object.freeze({
    ...appPlatform,
    uid,
    storage,
    files,
    settings,
    queryCache,
    uploadQueue,
    getProfilePath: (subPath) => `profiles/${uid}/${subPath}`,
    callFunction: (name, data) => drivers.server.callFunction(name, { ...data, as: uid }),
    addCleanup,
    dispose,
  });
}
