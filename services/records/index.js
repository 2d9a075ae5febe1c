import { accountRecords } from './account.js';
import { discoveryRecords } from './discoveries.js';
import { guideRecords } from './guide.js';
import { createPatternFinder } from './pathPatterns.js';
import { photoRecords } from './photos.js';
import { placeRecords } from './places.js';
import { recorderRecords } from './recorder.js';
import { rewardRecords } from './rewards.js';
import { uploadRecords } from './uploads.js';

/**
 * The schema of every storage value and file on the phone, by its path under the storage root. `*`
 * is an id. A value whose schema is a string is stored as it is, and any other as JSON. A value that
 * does not fit its schema is read as damaged, so a new field must be optional or have a migration.
 */
export const PHONE_RECORDS = {
  ...accountRecords,
  ...discoveryRecords,
  ...guideRecords,
  ...photoRecords,
  ...placeRecords,
  ...recorderRecords,
  ...rewardRecords,
  ...uploadRecords,
};

export const findRecordPattern = createPatternFinder(Object.keys(PHONE_RECORDS));
