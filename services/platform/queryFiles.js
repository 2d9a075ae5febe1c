import jsonPatch from 'fast-json-patch';

import { logError } from '../diagnostics/log.js';

// A cache entry is `{ queryKey, data, revision, savedAt }`. It is stored as a base file and an
// optional patch file, so that a discovery does not rewrite a whole album page.

export const QUERY_DIRECTORY = 'query-cache';
const MAX_PATCH_FRACTION = 1 / 8;

const getBasePath = (name) => `${QUERY_DIRECTORY}/${name}.base.json`;
const getPatchPath = (name) => `${QUERY_DIRECTORY}/${name}.patch.json`;
const measureJson = (value) => JSON.stringify(value)?.length;

/** Damage that leaves valid JSON changes `jsonLength`. Without a revision, the data is read again. */
const createEntry = (queryKey, data, { revision, savedAt, jsonLength }) => ({
  queryKey,
  data,
  savedAt,
  revision: measureJson(data) === jsonLength ? revision : null,
});

function applyPatchFile(base, patch) {
  try {
    if (patch?.baseId === base.baseId) {
      const { newDocument } = jsonPatch.applyPatch(base, patch.operations, true, false);
      return createEntry(base.queryKey, newDocument.data, patch);
    }
  } catch (error) {
    logError('query-cache-damaged', error);
  }
  return createEntry(base.queryKey, base.data, base);
}

/** Returns null when the base must be replaced, as after a removal, which must leave the disk. */
function createPatchOperations(base, data) {
  const operations = jsonPatch.compare({ data: base.data }, { data });
  const isSmall = measureJson(operations) < MAX_PATCH_FRACTION * base.jsonLength;
  return isSmall && operations.every(({ op }) => op === 'add') ? operations : null;
}

export async function deleteEntryFiles(files, name) {
  await files.deletePath(getPatchPath(name));
  await files.deletePath(getBasePath(name));
}

/** Resolves to the `{ name, base, entry }` of each stored entry. Deletes the damaged ones. */
export async function readEntryFiles(files) {
  const fileNames = await files.listDirectory(QUERY_DIRECTORY);

  async function readEntry(name) {
    const base = await files.readRecord(getBasePath(name));
    if (!base) return deleteEntryFiles(files, name);
    const hasPatch = fileNames.includes(`${name}.patch.json`);
    const patch = hasPatch ? await files.readRecord(getPatchPath(name)) : null;
    return { name, base, entry: applyPatchFile(base, patch) };
  }

  const names = new Set(fileNames.map((fileName) => fileName.split('.')[0]));
  return (await Promise.all([...names].map(readEntry))).filter(Boolean);
}

/** Stores `entry` under `name`, whose current base file is `base`. Resolves to the new `base`. */
export async function writeEntryFiles(files, { name, base }, entry) {
  const { queryKey, data, revision, savedAt } = entry;
  const header = { revision, savedAt, jsonLength: measureJson(data) };
  const operations = base && createPatchOperations(base, data);
  if (operations) {
    const patch = { ...header, baseId: base.baseId, operations };
    await files.writeText(getPatchPath(name), JSON.stringify(patch));
    return base;
  }

  const newBase = { ...header, baseId: (base?.baseId ?? 0) + 1, queryKey, data };
  await files.writeText(getBasePath(name), JSON.stringify(newBase));
  await files.deletePath(getPatchPath(name));
  return newBase;
}
