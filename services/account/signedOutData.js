import { logErrorAs } from '../diagnostics/log.js';
import { createAccountStorage, createDeviceStorage } from '../platform/scopedStorage.js';

// The user's own choices, of which the server has no copy, and the request ids that keep a retried
// redemption from being charged twice.
const PERMANENT_KEY_PATTERN = /^(redemptions\/|(settings|saved-outings)$)/;
const PHOTO_CHANGES_KEY = 'photo-changes';
// What an upload needs. Any other key or file is a copy of server data, and is deleted.
const UNSENT_KEY_PATTERN =
  /^((activities|tracks|uploads)\/|(recording|pending-discoveries|photo-changes)$)/;
const PROFILE_CHANGE_PREFIX = 'uploads/profile-';

const listIds = (keys) => [...new Set(keys.map((key) => key.split('/')[1]))];

/** Drops the sent photo changes, and returns the others. Returns null if they cannot be read. */
async function retainUnsentChanges(storage) {
  const record = await storage.readRecord(PHOTO_CHANGES_KEY);
  if (!record) return null;
  const entries = Object.entries(record.changes).filter(([, { isSent }]) => !isSent);
  if (entries.length > 0 && entries.length < Object.keys(record.changes).length)
    await storage
      .setItem(PHOTO_CHANGES_KEY, JSON.stringify({ changes: Object.fromEntries(entries) }))
      .catch(logErrorAs('purge-failed'));
  return entries.map(([, change]) => change);
}

/** Returns the `count` of unsent activities and photo changes, and the `photoPaths` they need. */
async function findUnsentData(storage, keys, paths) {
  const activityIds = listIds(keys.filter((key) => /^(activities|tracks)\//.test(key)));
  const changes = keys.includes(PHOTO_CHANGES_KEY) ? await retainUnsentChanges(storage) : [];
  // Without the record of changes, any photo may be the only copy.
  const prefixes = changes?.map(({ photoId }) => `photos/${photoId}.`) ?? ['photos/'];
  return {
    count: activityIds.length + prefixes.length,
    photoPaths: paths.filter((path) => prefixes.some((prefix) => path.startsWith(prefix))),
  };
}

async function purgeAccount(drivers, uid, shouldKeepUnsent) {
  const { storage, files } = createAccountStorage(drivers, uid);
  const [keys, paths] = await Promise.all([storage.listKeys(''), files.listAllFiles()]);
  const { count, photoPaths } = shouldKeepUnsent
    ? await findUnsentData(storage, keys, paths)
    : { count: 0, photoPaths: [] };
  const isRetained = (key) =>
    PERMANENT_KEY_PATTERN.test(key) ||
    (shouldKeepUnsent && key.startsWith(PROFILE_CHANGE_PREFIX)) ||
    (count > 0 && UNSENT_KEY_PATTERN.test(key));

  // Files go first, because a purge that was interrupted finds the account again by its keys.
  for (const path of paths) {
    if (!photoPaths.includes(path)) await files.deletePath(path);
  }
  await storage.removeItems(keys.filter((key) => !isRetained(key)));
  return count;
}

/**
 * Deletes the data of every account but `signedInUid`, except PERMANENT_KEY_PATTERN and, with
 * `shouldKeepUnsent`, what exists only on this phone. Returns the number of unsent items kept.
 * `previousUid` names an account that may have files but no keys.
 */
export async function purgeSignedOutAccounts(drivers, options) {
  const { signedInUid, previousUid, shouldKeepUnsent } = options;
  const storedUids = listIds(await createDeviceStorage(drivers).storage.listKeys('accounts/'));
  let unsentCount = 0;
  for (const uid of new Set([previousUid, ...storedUids])) {
    if (uid && uid !== signedInUid)
      unsentCount += await purgeAccount(drivers, uid, shouldKeepUnsent);
  }
  return unsentCount;
}

/** Deletes what an account leaves outside its own storage. Cached tiles show where it has been. */
export async function purgeSharedData({ drivers, places }) {
  await drivers.notifications.clearNotifications();
  await drivers.sharing.deleteSharedFiles();
  await places.clearCache();
}
