import pLimit from 'p-limit';

import { decodeLine, encodeLine } from '../../functions/game/lines.js';
import { simplifyLine } from '../../functions/game/simplifyLine.js';
import { MEMORY_ONLY } from '../platform/queryCache.js';

const FILE_PATH = 'route-lines.json';
const QUERY_KEY = [MEMORY_ONLY, 'route-lines'];
const EMPTY_INDEX = { revision: 0, linesByActivityId: {} };
const PAGE_SIZE = 100;
const TOLERANCE_M = 8;

function extractLines({ state, hasTrack, stretches }) {
  if (state !== 'scored' || !hasTrack) return [];
  return stretches
    .filter(({ verdict }) => verdict === 'counted')
    .map(({ line }) => encodeLine(simplifyLine(decodeLine(line), TOLERANCE_M)));
}

const mergeLines = (linesByActivityId, activities) => ({
  ...linesByActivityId,
  ...Object.fromEntries(activities.map((activity) => [activity.id, extractLines(activity)])),
});

const decodeIndex = (index) => Object.values(index.linesByActivityId).flat().map(decodeLine);

/** Keeps the counted stretches of all activities in one file, which is updated incrementally. */
export function createRouteLineCache(platform, { profile }) {
  const { drivers, files, getProfilePath, uiEvents, addCleanup } = platform;
  const { queryClient } = platform.queryCache;
  const runExclusive = pLimit(1);

  const getServerRevision = () => profile.getData()?.trackRevision ?? 0;
  const readIndex = () => files.readRecord(FILE_PATH);
  const writeIndex = (index) =>
    files.writeText(FILE_PATH, JSON.stringify(index)).catch(uiEvents.reportStorageFull);
  const publishIndex = (index) => queryClient.setQueryData(QUERY_KEY, decodeIndex(index));

  /** Saves after each page, so an interrupted download resumes where it stopped. */
  async function downloadChanges(storedIndex) {
    let index = storedIndex;
    while (index.revision < getServerRevision()) {
      const activities = await drivers.database.listDocuments(getProfilePath('activities'), {
        orderBy: ['trackRevision', 'asc'],
        startAfter: index.revision,
        limit: PAGE_SIZE,
      });
      if (activities.length === 0) break;
      index = {
        revision: activities.at(-1).trackRevision,
        linesByActivityId: mergeLines(index.linesByActivityId, activities),
      };
      await writeIndex(index);
    }
    return index;
  }

  async function loadLines() {
    const storedIndex = await readIndex();
    // The stored lines are displayed during the download, and remain if it fails.
    if (storedIndex) publishIndex(storedIndex);
    return decodeIndex(await downloadChanges(storedIndex ?? EMPTY_INDEX));
  }

  /** Does nothing until the lines have been requested once, because that reads every activity. */
  async function refreshStoredLines() {
    const storedIndex = await readIndex();
    if (storedIndex || queryClient.getQueryData(QUERY_KEY))
      publishIndex(await downloadChanges(storedIndex ?? EMPTY_INDEX));
  }

  async function removeLines(activityId) {
    const index = await readIndex();
    if (!index) return;
    delete index.linesByActivityId[activityId];
    await writeIndex(index);
    publishIndex(index);
  }

  let lastRevision = getServerRevision();
  function handleProfileChange() {
    if (getServerRevision() === lastRevision) return;
    lastRevision = getServerRevision();
    // After a failure, a mounted query retries and reports its own error.
    runExclusive(refreshStoredLines).catch(() =>
      queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
    );
  }
  addCleanup(profile.subscribe(handleProfileChange));

  return {
    queryOptions: { queryKey: QUERY_KEY, queryFn: () => runExclusive(loadLines) },
    removeActivity: (activityId) => runExclusive(removeLines, activityId),
  };
}
