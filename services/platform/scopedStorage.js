import { createRecordReader } from './storedRecords.js';

/** Prefix of every storage key and file path. Migrations convert the values under it in place. */
export const STORAGE_ROOT = 'v1';

/**
 * Restricts the storage and files drivers to keys and paths under `prefix`. Writes are ignored after
 * `blockWrites`, so an in-flight operation cannot restore data that `deleteAllData` removed.
 */
export function createScopedStorage({ storage, files }, prefix) {
  const keyPrefix = `${prefix}/`;
  const addPrefix = (key) => keyPrefix + key;
  const recordPrefix = keyPrefix.slice(STORAGE_ROOT.length + 1);
  const getItem = (key) => storage.getItem(addPrefix(key));
  const readText = (path) => files.readText(addPrefix(path));
  let isWritable = true;

  async function listKeys(subPrefix) {
    const keys = await storage.listKeys();
    return keys
      .filter((key) => key.startsWith(addPrefix(subPrefix)))
      .map((key) => key.slice(keyPrefix.length));
  }

  async function removeItems(keys) {
    if (keys.length > 0) await storage.removeItems(keys.map(addPrefix));
  }

  const guardWrite =
    (write) =>
    async (...args) => {
      if (isWritable) await write(...args);
    };

  return {
    storage: {
      listKeys,
      getItem,
      ...createRecordReader(recordPrefix, getItem),
      getItems: (keys) => storage.getItems(keys.map(addPrefix)),
      setItem: guardWrite((key, value) => storage.setItem(addPrefix(key), value)),
      removeItems: guardWrite(removeItems),
    },
    files: {
      readText,
      ...createRecordReader(recordPrefix, readText),
      listDirectory: (path) => files.listDirectory(addPrefix(path)),
      listAllFiles: () => files.listFilesRecursively(prefix),
      writeText: guardWrite((path, text) => files.writeText(addPrefix(path), text)),
      deletePath: guardWrite((path) => files.deletePath(addPrefix(path))),
    },
    blockWrites() {
      isWritable = false;
    },
    async deleteAllData() {
      await removeItems(await listKeys(''));
      await files.deletePath(prefix);
    },
  };
}

export const createDeviceStorage = (drivers) => createScopedStorage(drivers, STORAGE_ROOT);

export const createAccountStorage = (drivers, uid) =>
  createScopedStorage(drivers, `${STORAGE_ROOT}/accounts/${uid}`);
