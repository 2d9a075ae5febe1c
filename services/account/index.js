import { createAlbum } from '../discoveries/album.js';
import { createDiscoveryService } from '../discoveries/index.js';
import { createGuide } from '../guide/index.js';
import { createHistoryService } from '../history/index.js';
import { startMultiplierAlerts } from '../multipliers/alerts.js';
import { createMultiplierService } from '../multipliers/index.js';
import { createPhotoService } from '../photos/index.js';
import { createQueryCache } from '../platform/queryCache.js';
import { createAccountStorage } from '../platform/scopedStorage.js';
import { createSettingsStore } from '../platform/settings.js';
import { createUploadQueue } from '../platform/uploadQueue.js';
import { createRecorder } from '../recorder/index.js';
import { createVoucherService } from '../vouchers/index.js';

/** Creates the services of the account `uid` from device storage, without any network request. */
export async function createAccountServices(appServices, uid) {
  const scopedStorage = createAccountStorage(appServices.drivers, uid);
  const cleanups = [];

  const account = {
    ...appServices,
    uid,
    storage: scopedStorage.storage,
    files: scopedStorage.files,
    getProfilePath: (subPath) => `profiles/${uid}/${subPath}`,
    callFunction: (name, data) =>
      appServices.drivers.server.callFunction(name, { ...data, as: uid }),
    addCleanup(cleanup) {
      cleanups.push(cleanup);
    },
    async dispose() {
      await Promise.allSettled(cleanups.map((cleanup) => cleanup()));
      scopedStorage.blockWrites();
    },
  };

  [account.settings, account.queryCache, account.uploadQueue] = await Promise.all([
    createSettingsStore(account),
    createQueryCache(account),
    createUploadQueue(account),
  ]);
  account.profile = account.queryCache.createDocumentSource(`profiles/${uid}`);
  account.addCleanup(account.profile.startSync());
  account.addCleanup(
    account.places.startSync(account.queryCache.createDocumentSource('directory/cities')),
  );

  // Each service may depend on those created before it.
  account.album = createAlbum(account);
  account.multipliers = await createMultiplierService(account);
  account.recorder = await createRecorder(account);
  account.discoveries = await createDiscoveryService(account);
  account.photos = await createPhotoService(account);
  account.history = await createHistoryService(account);
  account.vouchers = await createVoucherService(account);
  account.guide = await createGuide(account);
  await startMultiplierAlerts(account);
  account.uploadQueue.startProcessing();
  return account;
}
