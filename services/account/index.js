import { createGroundService } from '../ground/index.js';
import { createUnseenAchievements } from '../scoring/unseenAchievements.js';
import { createWaitingActivities } from '../scoring/waitingActivities.js';
import { createDayService } from '../streak/days.js';
import { startStreakReminder } from '../streak/reminder.js';
import { logError } from '../diagnostics/log.js';
import { createAlbum } from '../discoveries/album.js';
import { createAlbumPages } from '../discoveries/albumPages.js';
import { createDiscoveryService } from '../discoveries/index.js';
import { createPendingDiscoveries } from '../discoveries/pendingDiscoveries.js';
import { startCues } from '../guide/cues.js';
import { createGuide } from '../guide/index.js';
import { createHistoryService } from '../history/index.js';
import { startMultiplierAlerts } from '../multipliers/alerts.js';
import { createMultiplierService } from '../multipliers/index.js';
import { createPhotoService } from '../photos/index.js';
import { createAccountPlatform } from '../platform/accountPlatform.js';
import { deleteQueryCache } from '../platform/queryCache.js';
import { createAccountStorage } from '../platform/scopedStorage.js';
import { createProfileChanges } from '../profile/changes.js';
import { createRecorder } from '../recorder/index.js';
import { createVoucherService } from '../vouchers/index.js';
import { scheduleBackgroundUploads } from './backgroundUploads.js';

async function createGameServices(platform, places) {
  const { uid, queryCache, uploadQueue, addCleanup } = platform;

  const profile = queryCache.createDocumentSource(`profiles/${uid}`);
  addCleanup(profile.startSync());
  addCleanup(places.startSync(queryCache.createDocumentSource('directory/cities')));

  const profileChanges = createProfileChanges(platform, { profile });
  const albumPages = createAlbumPages(platform);
  const pendingDiscoveries = await createPendingDiscoveries(platform, { albumPages });
  const album = createAlbum(platform, { albumPages, pendingDiscoveries });
  const multipliers = await createMultiplierService(platform, { places });
  const recorder = await createRecorder(platform, { profile, multipliers, pendingDiscoveries });
  const discoveries = createDiscoveryService(platform, {
    places,
    album,
    pendingDiscoveries,
    multipliers,
    recorder,
  });
  const photos = await createPhotoService(platform, { album });
  const history = createHistoryService(platform, { profile });
  const waitingActivities = await createWaitingActivities(platform, {
    profile,
    recorder,
    multipliers,
    history,
  });
  const unseenAchievements = await createUnseenAchievements(platform, { recorder });
  const days = createDayService(platform, {
    profile,
    recorder,
    discoveries,
    history,
    waitingActivities,
  });
  const ground = createGroundService(platform, { profile, recorder, waitingActivities });
  const vouchers = createVoucherService(platform);
  const guide = await createGuide(platform, { places, album, recorder });
  startCues(platform, { multipliers, recorder, discoveries, guide });
  await startMultiplierAlerts(platform, { places, multipliers });
  startStreakReminder(platform, { recorder, waitingActivities, days });
  scheduleBackgroundUploads(platform);
  uploadQueue.startProcessing();
  queryCache.deleteExpiredEntries();

  return {
    ...platform,
    places,
    profile,
    profileChanges,
    album,
    multipliers,
    recorder,
    discoveries,
    photos,
    history,
    waitingActivities,
    unseenAchievements,
    days,
    ground,
    vouchers,
    guide,
  };
}

async function loadAccountServices({ places, ...appPlatform }, uid) {
  const platform = await createAccountPlatform(appPlatform, uid);
  try {
    return await createGameServices(platform, places);
  } catch (error) {
    await platform.dispose();
    throw error;
  }
}

/** Creates the services of the account `uid` from device storage, without any network request. */
export async function createAccountServices(appServices, uid) {
  try {
    return await loadAccountServices(appServices, uid);
  } catch (error) {
    // The documents in the query cache are the only stored values that no schema checks.
    if (!(error instanceof TypeError || error instanceof SyntaxError)) throw error;
    logError('query-cache-damaged', error);
    await deleteQueryCache(createAccountStorage(appServices.drivers, uid).files);
    return loadAccountServices(appServices, uid);
  }
}
