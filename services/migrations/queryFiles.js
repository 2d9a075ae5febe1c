import { ALBUM_PAGE_IDS } from '../../functions/game/album.js';
import { logError } from '../diagnostics/log.js';
import { writeEntryFiles } from '../platform/queryFiles.js';

const OLD_FILE_PATH = 'query-cache.json';

function convertQuery({ queryKey, state: { data, dataUpdatedAt: savedAt } }) {
  const [kind, path] = queryKey;
  if (kind === 'windows') {
    const schedule = { id: path, windows: data };
    return [{ queryKey: ['document', `multiplierSchedules/${path}`], data: schedule, savedAt }];
  }
  if (kind !== 'query' || !path.endsWith('/album')) return [{ queryKey, data, savedAt }];
  return ALBUM_PAGE_IDS.map((pageId) => ({
    queryKey: ['document', `${path}/${pageId}`],
    data: data.find(({ id }) => id === pageId) ?? null,
    savedAt,
  }));
}

function parseEntries(text) {
  try {
    return JSON.parse(text).clientState.queries.flatMap(convertQuery);
  } catch (error) {
    logError('migration-skipped-value', error);
    return [];
  }
}

/** Splits format 1's single query cache file. With no revision, each entry is read again once. */
export const queryFiles = {
  id: 'query-files',
  async migrateAccount({ files }) {
    const text = await files.readText(OLD_FILE_PATH);
    if (text === null) return;
    for (const [index, entry] of parseEntries(text).entries())
      await writeEntryFiles(files, { name: `migrated-${index}` }, { ...entry, revision: null });
    await files.deletePath(OLD_FILE_PATH);
  },
};
