import { DATA_FORMAT } from '../../functions/platform/dataFormat.js';
import { listCities } from '../../functions/platform/listCities.js';

// `format` has no index, so unmigrated profiles cannot be queried.
const SAMPLED_PROFILE_COUNT = 200;

async function* checkDatabase({ openDatabase }) {
  const db = await openDatabase();
  if ((await listCities(db)).length === 0)
    yield 'No city is imported. Run "npm run operator -- import-city".';
  const { docs } = await db
    .collection('profiles')
    .select('format')
    .limit(SAMPLED_PROFILE_COUNT)
    .get();
  if (docs.some((profile) => profile.get('format') < DATA_FORMAT))
    yield 'Some accounts have an old data format. Run "npm run operator -- migrate".';
}

export const DATABASE_CHECKS = { Database: checkDatabase };
