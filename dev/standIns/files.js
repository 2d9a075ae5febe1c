import { delMany, get, keys, set } from 'idb-keyval';

const listPathsUnder = async (directory) =>
  (await keys()).filter((path) => path.startsWith(`${directory}/`));

const listFilesRecursively = async (directory) =>
  (await listPathsUnder(directory)).map((path) => path.slice(directory.length + 1));

/** The files driver on IndexedDB, keyed by path. */
export const files = {
  readText: async (path) => (await get(path)) ?? null,
  writeText: (path, text) => set(path, text),
  listDirectory: async (directory) =>
    (await listFilesRecursively(directory)).filter((path) => !path.includes('/')),
  listFilesRecursively,
  deletePath: async (path) => delMany([path, ...(await listPathsUnder(path))]),
};
