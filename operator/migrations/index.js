import { exploredGround } from './exploredGround.js';
import { activityCitiesMigration } from './activityCities.js';
import { composedFacts } from './composedFacts.js';
import { placeLanguagesMigration } from './placeLanguages.js';
import { shopsMigration } from './shops.js';
import { multiplierSchedulesMigration } from './multiplierSchedules.js';
import { revisionsMigration } from './revisions.js';

/**
 * Firestore's migrations, in order. Each is `{ id, format, migrateShared?, migrateAccount? }`, where
 * `format` is the DATA_FORMAT that it leads to.
 *
 * - `migrateShared({ db, writer, now })` converts documents that belong to no account. It is called
 *   on every run, and each city is then republished from its places.
 * - `migrateAccount({ db, writer, now, uid, ref, profile })` converts one account, whose calls the
 *   server refuses meanwhile.
 *
 * Both write only through `writer` (see writer.js), and write nothing for data that is already
 * converted. In a dry run they see data that the earlier migrations have not changed.
 */
export const MIGRATIONS = [
  revisionsMigration,
  multiplierSchedulesMigration,
  placeLanguagesMigration,
  composedFacts,
  exploredGround,
  shopsMigration,
  activityCitiesMigration,
];
