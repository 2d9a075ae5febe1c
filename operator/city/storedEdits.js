import { readAll } from '../../functions/platform/paths.js';
import { writeAll } from '../../functions/platform/writeAll.js';

// The corrections and stories of earlier runs. They belong to no city, so that an import of an
// overlapping city does not undo them.

const READ_BATCH = 1000;

const recordRef = (db, key) =>
  db.collection('placeEdits').doc(Buffer.from(key).toString('base64url'));

export async function recallRecords(db, keys) {
  const records = new Map();
  for (let at = 0; at < keys.length; at += READ_BATCH) {
    const refs = keys.slice(at, at + READ_BATCH).map((key) => recordRef(db, key));
    for (const { key, record } of (await readAll(db, refs)).filter(Boolean))
      records.set(key, record);
  }
  return records;
}

export const storeRecords = (db, records) =>
  writeAll(
    db,
    [...records].map(([key, record]) => [recordRef(db, key), { key, record }]),
  );
