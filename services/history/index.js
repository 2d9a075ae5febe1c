import { shallow } from 'zustand/vanilla/shallow';

import { monthOf } from '../../functions/game/calendar.js';
import { EMPTY_DAY } from '../../functions/game/streak.js';
import { decodeTrack } from '../../functions/game/trackCodec.js';
import { getPagesQueryKey } from '../platform/queryCache.js';
import { deleteLastActivityEnd } from '../recorder/lastActivityEnd.js';
import { createRouteLineCache } from './routeLines.js';

const HISTORY_PAGE_SIZE = 20;
const SYNCED_MONTH_COUNT = 2;
const PAGE_QUERY = { orderBy: ['startedAt', 'desc'], limit: HISTORY_PAGE_SIZE };

/** The `startAfter` value of the page that follows `page`, or null if `page` is the last one. */
export const getNextCursor = (page) =>
  page.length === HISTORY_PAGE_SIZE ? page.at(-1).startedAt : null;

/** `profile.activeDays` has a key for each month document, so other months need no read. */
export const listRecordedMonths = (profile) => Object.keys(profile?.activeDays ?? {}).sort();

const listLatestMonths = (profile) => listRecordedMonths(profile).slice(-SYNCED_MONTH_COUNT);

function syncLatestMonths({ addCleanup }, { profile, createMonthSource }) {
  let syncedMonths = [];
  let stopFunctions = [];
  const stopSync = () => stopFunctions.forEach((stop) => stop());

  function updateSubscriptions() {
    const months = listLatestMonths(profile.getData());
    if (shallow(months, syncedMonths)) return;
    stopSync();
    syncedMonths = months;
    stopFunctions = months.map((month) => createMonthSource(month).startSync());
  }

  updateSubscriptions();
  addCleanup(profile.subscribe(updateSubscriptions));
  addCleanup(stopSync);
}

function mergeIntoFirstPage(page, changedActivities) {
  const activitiesById = new Map([...page, ...changedActivities].map((item) => [item.id, item]));
  return [...activitiesById.values()]
    .sort((a, b) => b.startedAt - a.startedAt)
    .slice(0, HISTORY_PAGE_SIZE);
}

function hasFewChanges({ cached, server }) {
  if (!cached || cached.epoch !== server?.epoch) return false;
  return server.count > cached.count && server.count < cached.count + HISTORY_PAGE_SIZE;
}

/** The latest activities. After a few changes, it reads only the changed ones. */
function createFirstPageSource({ drivers: { database }, queryCache, getProfilePath }) {
  const path = getProfilePath('activities');
  const queryKey = ['query', path, PAGE_QUERY];

  function subscribeToServer(onData, onError, revisions) {
    if (!hasFewChanges(revisions))
      return database.subscribeToQuery(path, PAGE_QUERY, onData, onError);
    const page = queryCache.queryClient.getQueryData(queryKey);
    const changesQuery = { where: [['trackRevision', '>', revisions.cached.count]] };
    const handleChanges = (activities) => onData(mergeIntoFirstPage(page, activities));
    return database.subscribeToQuery(path, changesQuery, handleChanges, onError);
  }

  return queryCache.createCustomSource({ path, queryKey, subscribeToServer });
}

/** Keeps the latest months and the first page of activities in the offline cache. */
export function createHistoryService(platform, { profile }) {
  const { drivers, queryCache, getProfilePath, callFunction, addCleanup } = platform;
  const activitiesPath = getProfilePath('activities');
  const firstPageSource = createFirstPageSource(platform);
  const routeLineCache = createRouteLineCache(platform, { profile });
  const createActivitySource = (id) => queryCache.createDocumentSource(`${activitiesPath}/${id}`);
  const createMonthSource = (month) =>
    queryCache.createDocumentSource(getProfilePath(`months/${month}`));

  /** Copies an activity to its own cache entry, so that its summary opens offline. */
  function cacheActivity(activity) {
    createActivitySource(activity.id).patchDocument(activity);
  }

  /** Covers a deletion that was made on another device, or whose response was lost. */
  function evictDeletedTracks(activities) {
    for (const activity of activities.filter(({ hasTrack }) => !hasTrack)) {
      if (createActivitySource(activity.id).getData()?.hasTrack) cacheActivity(activity);
    }
  }

  addCleanup(firstPageSource.subscribe(evictDeletedTracks));
  addCleanup(firstPageSource.startSync());
  syncLatestMonths(platform, { profile, createMonthSource });

  return {
    firstPageSource,
    routeLinesQuery: routeLineCache.queryOptions,
    cacheActivity,

    /** The cached totals of `date`. */
    getDay: (date) => ({ ...EMPTY_DAY, ...createMonthSource(monthOf(date)).getData()?.days[date] }),

    /** The cached activity `id`. The first page covers an upload whose response was lost. */
    findActivity: (id) =>
      createActivitySource(id).getData() ??
      firstPageSource.getData()?.find((activity) => activity.id === id),

    /** True when the first page and the latest months have the revisions of the cached profile. */
    isSynced: () =>
      firstPageSource.isSynced() &&
      listLatestMonths(profile.getData()).every((month) => createMonthSource(month).isSynced()),

    /** Options of the infinite query for the activities that started before `cursor`. */
    getOlderPagesQuery: (cursor) => ({
      queryKey: [...getPagesQueryKey(activitiesPath), cursor],
      queryFn: ({ pageParam }) =>
        drivers.database.listDocuments(activitiesPath, { ...PAGE_QUERY, startAfter: pageParam }),
      initialPageParam: cursor,
      getNextPageParam: getNextCursor,
      gcTime: 0,
    }),

    /** Downloads the recorded fixes of an uploaded activity. */
    async fetchTrack(activityId) {
      const chunksPath = `${activitiesPath}/${activityId}/trackPoints`;
      const chunks = await drivers.database.listDocuments(chunksPath);
      return chunks.flatMap(({ track }) => decodeTrack(track));
    },

    /** Deletes an activity's positions on the server and in every copy on the device. */
    async deleteTrack(activityId) {
      const requestId = drivers.ids.createUuid();
      cacheActivity(await callFunction('deleteTrack', { requestId, activityId }));
      await routeLineCache.removeActivity(activityId);
      await deleteLastActivityEnd(platform);
    },
  };
}
