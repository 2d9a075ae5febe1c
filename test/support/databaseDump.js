import { FIRESTORE_RECORDS } from '../../functions/records/index.js';
import { listSchemaViolations } from './recordSchemas.js';

/** Lists every document below `parent`, also those whose own parent document does not exist. */
export async function listDescendantRefs(parent) {
  const collections = await parent.listCollections();
  const childRefs = (await Promise.all(collections.map((child) => child.listDocuments()))).flat();
  const descendantRefs = await Promise.all(childRefs.map(listDescendantRefs));
  return [...childRefs, ...descendantRefs.flat()];
}

/** The data of every document, by path. */
export async function dumpDatabase(db) {
  const snapshots = await db.getAll(...(await listDescendantRefs(db)));
  return Object.fromEntries(
    snapshots
      .filter(({ exists }) => exists)
      .map((snapshot) => [snapshot.ref.path, snapshot.data()]),
  );
}

/** Checks every document against functions/records/. */
export const listDatabaseViolations = async (db) =>
  listSchemaViolations(FIRESTORE_RECORDS, Object.entries(await dumpDatabase(db)));
