import { DATA_FORMAT } from '../../functions/platform/dataFormat.js';
import { listCities } from '../../functions/platform/listCities.js';

/** Reads every profile: `format` has no index, and `migrate` can stop or fail at any account. */
async function countUnmigratedAccounts(db) {
  let count = 0;
  for await (const profile of db.collection('profiles').select('format').stream()) {
    if (profile.get('format') < DATA_FORMAT) count += 1;
  }
  return count;
}

async function* checkDatabase({ openDatabase }) {
  const db = await openDatabase();
  if ((await listCities(db)).length === 0)
    yield 'No city is imported. Run "npm run operator -- import-city".';
  const unmigratedCount = await countUnmigratedAccounts(db);
  if (unmigratedCount > 0)
    yield `Accounts with an old data format: ${unmigratedCount}. Run "npm run operator -- migrate".`;
}

export const DATABASE_CHECKS = { Database: checkDatabase };
