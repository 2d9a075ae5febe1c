import pLimit from 'p-limit';

import { addDays } from '../../functions/game/calendar.js';
import { ACTIVE_DAY_M } from '../../functions/game/streak.js';
import { localeStore } from '../../i18n/index.js';
import { formatStreakNeed, formatStreakRisk } from '../../i18n/streak.js';
import { UNIT_SYSTEMS } from '../../i18n/units.js';
import { logErrorAs } from '../diagnostics/log.js';

const NOTIFICATION_ID = 'streak';
const REMINDER_TIME = '18:00';
const MIN_STREAK_DAYS = 2;

/**
 * Returns `{ streakDays, date, remindAt, remainingM }`, where `date` is the first day that does not
 * count yet, or null for a streak that is too short. `date` is in the past once the streak has ended.
 */
export function getStreakDeadline({ streakDays, lastActiveDate, nextDayM }) {
  if (streakDays < MIN_STREAK_DAYS) return null;
  const date = addDays(lastActiveDate, 1);
  return {
    streakDays,
    date,
    // A date-time without an offset is parsed in the device's time zone.
    remindAt: Date.parse(`${date}T${REMINDER_TIME}:00`),
    remainingM: ACTIVE_DAY_M - nextDayM,
  };
}

/** Keeps one notification scheduled for the evening on which the streak would end. */
export function startStreakReminder(platform, { recorder, waitingActivities, days }) {
  const { drivers, settings, notificationPermission, addCleanup } = platform;
  const { notifications, clock, appState } = drivers;
  const runExclusive = pLimit(1);
  let appliedKey;

  function buildReminder() {
    const { streakReminder, units } = settings.getState();
    const deadline = getStreakDeadline(days.store.getState());
    const isEnabled =
      streakReminder && notificationPermission.store.getState().status === 'granted';
    // The activity in progress may already make the day count.
    const isRecording = recorder.store.getState().status !== 'idle';
    if (!isEnabled || isRecording || !(deadline?.remindAt > clock.getTimeMs())) return null;
    return {
      timeMs: deadline.remindAt,
      id: NOTIFICATION_ID,
      channel: 'streak',
      title: formatStreakRisk(deadline.streakDays),
      body: formatStreakNeed(deadline.remainingM, UNIT_SYSTEMS[units]),
      route: { screen: 'Tabs', params: { screen: 'MapTab' } },
    };
  }

  async function applyReminder(reminder) {
    const key = JSON.stringify(reminder);
    if (key === appliedKey) return;
    if (reminder) {
      const { timeMs, ...notification } = reminder;
      await notifications.dismissNotification(NOTIFICATION_ID);
      await notifications.scheduleNotification(notification, timeMs);
    } else {
      await notifications.cancelNotification(NOTIFICATION_ID);
    }
    appliedKey = key;
  }

  async function syncReminder() {
    await waitingActivities.refreshActivities();
    await applyReminder(buildReminder());
  }
  const requestSync = () => runExclusive(syncReminder).catch(logErrorAs('streak-reminder-failed'));

  for (const store of [days.store, settings, notificationPermission.store, localeStore])
    addCleanup(store.subscribe(requestSync));
  addCleanup(
    recorder.store.subscribe((state, previous) => {
      if (state.status !== previous.status) requestSync();
    }),
  );
  // The recorder awaits this listener, and the system may suspend the app after Finish.
  addCleanup(recorder.onActivityFinished(requestSync));
  // Follows a change of time zone.
  addCleanup(appState.onActiveChange(requestSync));
  addCleanup(() => runExclusive(applyReminder, null));
  requestSync();
}
