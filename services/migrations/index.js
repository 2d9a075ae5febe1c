import { composedFacts } from './composedFacts.js';
import { pendingDiscoveries } from './pendingDiscoveries.js';
import { queryFiles } from './queryFiles.js';
import { uploadTitles } from './uploadTitles.js';

/**
 * The phone's migrations, in order. Each is `{ id, migrateDevice?(scope), migrateAccount?(scope) }`,
 * with the `scope` of scope.js. `migrateAccount` runs for every account on the phone. A migration
 * runs again after a kill, so it must leave a value that is already migrated as it is.
 */
export const MIGRATIONS = [queryFiles, pendingDiscoveries, uploadTitles, composedFacts];
