import { activityRecords } from './activities.js';
import { cityRecords } from './cities.js';
import { discoveryRecords } from './discoveries.js';
import { friendRecords } from './friends.js';
import { placeEditRecords } from './placeEdits.js';
import { profileRecords } from './profiles.js';
import { rewardRecords } from './rewards.js';

/**
 * The schema of every Firestore document, by path. `*` is a document id. The tests check what the
 * server, the operator and the migrations write against it, and fail on an undeclared field.
 */
export const FIRESTORE_RECORDS = {
  ...activityRecords,
  ...cityRecords,
  ...discoveryRecords,
  ...friendRecords,
  ...placeEditRecords,
  ...profileRecords,
  ...rewardRecords,
};
