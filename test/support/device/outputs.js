import { callListeners } from './process.js';

/** `shown` lists delivered notifications. A `scheduled` one is delivered with no process running. */
export function createFakeNotifications({ notificationPermission = 'granted' }, clock) {
  const openListeners = new Set();
  const scheduled = new Map();
  const shown = [];
  const dismissedIds = [];

  function showNotification(notification) {
    if (notifications.permission === 'granted') shown.push(notification);
  }

  function cancelNotification(id) {
    scheduled.get(id)?.cancelTimer();
    scheduled.delete(id);
  }

  function scheduleNotification(notification, timeMs) {
    cancelNotification(notification.id);
    const cancelTimer = clock.setTimer(timeMs + notifications.alarmDelayMs - clock.timeMs, () => {
      scheduled.delete(notification.id);
      showNotification(notification);
    });
    scheduled.set(notification.id, { ...notification, timeMs, cancelTimer });
  }

  const notifications = {
    permission: notificationPermission,
    promptResult: 'granted',
    /** The lateness of an inexact Android alarm. */
    alarmDelayMs: 0,
    scheduled,
    shown,
    dismissedIds,
    openNotification: ({ route }) => callListeners(openListeners, route),

    createDriver: (appProcess) => ({
      hasExactAlarmSetting: false,
      onNotificationOpen: (listener) => appProcess.addListener(openListeners, listener),
      ...appProcess.wrapMethods({
        getPermission: () => notifications.permission,
        requestPermission: () => (notifications.permission = notifications.promptResult),
        showNotification,
        scheduleNotification,
        cancelNotification,
        dismissNotification: (id) => void dismissedIds.push(id),
        listScheduledIds: (channel) =>
          [...scheduled.values()].filter((entry) => entry.channel === channel).map(({ id }) => id),
      }),
    }),
  };
  return notifications;
}

/** `utterances` lists `{ text, language }` in the order spoken. */
export function createFakeSpeech({ canSpeakInBackground = false }) {
  const speech = {
    utterances: [],
    stopCount: 0,
    createDriver: (appProcess) => ({
      canSpeakInBackground,
      ...appProcess.wrapMethods({
        speakText: (text, options) => void speech.utterances.push({ text, ...options }),
        stopSpeech: () => void (speech.stopCount += 1),
      }),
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
      appProcess.wrapMethods({ shareStreamedFile, deleteSharedFiles: () => void files.splice(0) }),
  };
}
