import { logError } from '../diagnostics/log.js';

/**
 * Adds helpers that rewrite stored JSON to `{ storage, files }`. Each calls `convert(value)`, which
 * may be async, and saves the result if it differs. A missing or damaged value is skipped. A read or
 * write error goes to `onError`, so that the remaining values are still migrated.
 */
export function createMigrationScope({ storage, files }, onError) {
  async function convertText(text, convert) {
    try {
      return JSON.stringify(await convert(JSON.parse(text)));
    } catch (error) {
      logError('migration-skipped-value', error);
      return text;
    }
  }

  const createUpdater = (readText, writeText) => async (path, convert) => {
    try {
      const text = await readText(path);
      const newText = text === null ? null : await convertText(text, convert);
      if (newText !== text) await writeText(path, newText);
    } catch (error) {
      onError(error);
    }
  };

  const updateItem = createUpdater(storage.getItem, storage.setItem);
  const updateFile = createUpdater(files.readText, files.writeText);

  return {
    storage,
    files,
    updateItem,
    updateFile,

    async updateItems(keyPrefix, convert) {
      for (const key of await storage.listKeys(keyPrefix)) await updateItem(key, convert);
    },

    async updateFiles(directory, convert) {
      for (const name of await files.listDirectory(directory))
        await updateFile(`${directory}/${name}`, convert);
    },
  };
}
