import { createStore } from 'zustand/vanilla';

import { addDays } from '../../functions/game/calendar.js';
import { addDayDistance, priceDistance } from '../../functions/game/distanceScore.js';
import {
  countsAsActive,
  dayMetres,
  lastActiveDate,
  markDay,
  runThrough,
} from '../../functions/game/streak.js';
import { formatIsoDate } from '../../i18n/format.js';

/** The totals of each date that `activities` or their discoveries change. */
function computeWaitingDays(activities, { getStoredDay, listDiscoveries }) {
  const days = {};
  const getDay = (date) => (days[date] ??= { ...getStoredDay(date), isProvisional: true });

  for (const { id, mode, goalKm, parts } of activities) {
    const distance = priceDistance(mode, parts, (date) => getDay(date)[`${mode}M`]);
    for (const { date, ...dayDistance } of distance.days) {
      const didMeetGoal = addDayDistance(getDay(date), dayDistance, { mode, goalKm });
      if (didMeetGoal) getDay(date).goalActivityId = id;
    }
    for (const { discoveredAt, points } of listDiscoveries(id)) {
      const day = getDay(formatIsoDate(discoveredAt));
      day.discoveries += 1;
      day.points += points;
    }
  }
  return days;
}

function computeStreak(storedActiveDays, waitingDays) {
  const activeDays = Object.keys(waitingDays)
    .filter((date) => countsAsActive(waitingDays[date]))
    .reduce((result, date) => markDay(result, date, true), storedActiveDays);
  const lastDate = lastActiveDate(activeDays);
  return { activeDays, lastActiveDate: lastDate, streakDays: runThrough(activeDays, lastDate) };
}

/**
 * Day totals and the streak, with waiting activities counted. `store` has `waitingDays`, by date,
 * and the profile's `activeDays`, `lastActiveDate` and `streakDays`, so `streakOn` accepts its state.
 * `nextDayM` is the distance so far on the day after `lastActiveDate`.
 */
export function createDayService(
  platform,
  { profile, recorder, discoveries, history, waitingActivities },
) {
  const { queryCache, addCleanup } = platform;
  const store = createStore(() => ({}));

  const getStoredDay = (date) =>
    waitingActivities.store.getState().days[date] ?? history.getDay(date);
  const getStoredActiveDays = () => profile.getData()?.activeDays ?? {};

  function publishDays() {
    const waitingDays = computeWaitingDays(waitingActivities.store.getState().activities, {
      getStoredDay,
      listDiscoveries: discoveries.listForActivity,
    });
    const streak = computeStreak(getStoredActiveDays(), waitingDays);
    const nextDate = streak.lastActiveDate && addDays(streak.lastActiveDate, 1);
    const nextDayM = nextDate ? dayMetres(waitingDays[nextDate] ?? getStoredDay(nextDate)) : 0;
    const state = { waitingDays, ...streak, nextDayM };
    if (JSON.stringify(state) !== JSON.stringify(store.getState())) store.setState(state);
  }

  // The query cache holds the profile, the months and the album.
  addCleanup(queryCache.onUpdate(publishDays));
  addCleanup(waitingActivities.store.subscribe(publishDays));
  publishDays();

  /** After a background upload, the process can end before the profile's snapshot arrives. */
  async function cacheActiveDays({ id, state, trackRevision }) {
    await waitingActivities.refreshActivities();
    const activity = waitingActivities.store.getState().activities.find((other) => other.id === id);
    if (state !== 'scored' || !activity || !profile.getData()) return;
    if (profile.getData().trackRevision >= trackRevision) return;
    const { waitingDays } = store.getState();
    const days = Object.fromEntries(activity.parts.map(({ date }) => [date, waitingDays[date]]));
    profile.patchDocument(computeStreak(getStoredActiveDays(), days));
  }
  addCleanup(recorder.onActivityScored(cacheActiveDays));

  /** The dates on which the waiting activity `activityId` meets the goal. */
  async function listGoalDates(activityId) {
    await waitingActivities.refreshActivities();
    const { waitingDays } = store.getState();
    return Object.keys(waitingDays).filter(
      (date) => waitingDays[date].goalActivityId === activityId,
    );
  }

  return {
    store,
    listGoalDates,
    /** The totals of `date`. `isProvisional` is true when they include a waiting activity. */
    getDay: (date) => store.getState().waitingDays[date] ?? getStoredDay(date),
  };
}
