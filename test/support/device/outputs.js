import { HOUR_MS } from '../../../functions/game/rules.js';
import { callListeners } from './process.js';

/**
 * `shown` lists delivered notifications, and `visibleIds` those that are still on the phone.
 * A `scheduled` one is delivered with no process running.
 */
export function createFakeNotifications({ notificationPermission = 'granted' }, clock) {
  const openListeners = new Set();
  const scheduled = new Map();
  const shown = [];
  const visibleIds = new Set();
  const dismissedIds = [];

  function showNotification(notification) {
    if (notifications.permission !== 'granted') return;
    shown.push(notification);
    visibleIds.add(notification.id);
  }

  function dismissNotification(id) {
    dismissedIds.push(id);
    visibleIds.delete(id);
  }

  function clearNotifications() {
    for (const id of [...scheduled.keys()]) cancelNotification(id);
    visibleIds.clear();
  }

  function cancelNotification(id) {
    scheduled.get(id)?.cancelTimer();
    scheduled.delete(id);
  }

  function scheduleNotification(notification, timeMs) {
    cancelNotification(notification.id);
    // Whether an alarm is exact is fixed here. Android may delay an inexact one by 75% of its lead.
    const isExact = notifications.hasExactAlarms;
    const leadMs = timeMs - clock.errorMs - clock.timeMs;
    const latenessMs = isExact ? notifications.alarmDelayMs : Math.min(0.75 * leadMs, HOUR_MS);
    const cancelTimer = clock.setTimer(leadMs + latenessMs, () => {
      scheduled.delete(notification.id);
      showNotification(notification);
    });
    scheduled.set(notification.id, { ...notification, timeMs, isExact, cancelTimer });
  }

  const notifications = {
    permission: notificationPermission,
    promptResult: 'granted',
    hasExactAlarms: true,
    /** A fixed lateness, as when the system is busy. */
    alarmDelayMs: 0,
    channelUpdateCount: 0,
    scheduled,
    shown,
    visibleIds,
    dismissedIds,
    openNotification: ({ route }) => callListeners(openListeners, route),

    createDriver: (appProcess) => ({
      hasExactAlarmSetting: false,
      updateChannels: async () => void (notifications.channelUpdateCount += 1),
      canScheduleExactly: () => notifications.hasExactAlarms,
      onNotificationOpen: (listener) => appProcess.addListener(openListeners, listener),
      ...appProcess.wrapMethods({
        getPermission: () => notifications.permission,
        requestPermission: () => (notifications.permission = notifications.promptResult),
        showNotification,
        scheduleNotification,
        cancelNotification,
        dismissNotification,
        clearNotifications,
        listScheduledIds: (channel) =>
          [...scheduled.values()].filter((entry) => entry.channel === channel).map(({ id }) => id),
      }),
    }),
  };
  return notifications;
}

/** `utterances` lists `{ text, language }` in the order spoken. */
export function createFakeSpeech() {
  const speech = {
    /** False after Android has destroyed the app's activity, or during a call on iOS. */
    isAvailable: true,
    utterances: [],
    stopCount: 0,
    createDriver: (appProcess) =>
      appProcess.wrapMethods({
        speakText(text, options) {
          if (!speech.isAvailable) throw new Error('The text-to-speech engine is unavailable.');
          speech.utterances.push({ text, ...options });
        },
        stopSpeech: () => void (speech.stopCount += 1),
      }),
  };
  return speech;
}

export function createFakeHaptics() {
  const played = [];
  return {
    played,
    createDriver: (appProcess) =>
      appProcess.wrapMethods({ playFeedback: (kind) => void played.push(kind) }),
  };
}

/** `files` lists each shared `{ fileName, mimeType, text }` that is still on the device. */
export function createFakeSharing() {
  const files = [];

  async function shareStreamedFile({ fileName, mimeType, writeContent }) {
    const chunks = [];
    await writeContent((text) => chunks.push(text));
    files.push({ fileName, mimeType, text: chunks.join('') });
  }

  return {
    files,
    createDriver: (appProcess) =>
      appProcess.wrapMethods({
        shareFile: (file) => void files.push(file),
        shareStreamedFile,
        deleteSharedFiles: () => void files.splice(0),
      }),
  };
}
