import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '../i18n/index.js';
import { toPermissionStatus } from './permissionStatus.js';
import { systemModule } from './systemModule.js';

const ANDROID_12_API_LEVEL = 31;

// Android lists these names in its notification settings.
const getChannelNames = () => ({
  recording: t('Recording problems'),
  discoveries: t('Places you discover'),
  multipliers: t('Extra points'),
  guide: t('The way to your next place'),
  streak: t('Streak reminder'),
});

// Without a handler, a notification is dropped while the app is on screen.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Idempotent: Android keeps the user's own settings for a channel that already exists. */
async function createChannel(channel) {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channel, {
    name: getChannelNames()[channel],
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

const updateChannels = () => Promise.all(Object.keys(getChannelNames()).map(createChannel));

/** A `trigger` without a `type` fires immediately. */
async function submitNotification({ id, channel, title, body, route }, trigger) {
  await createChannel(channel);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS has no channels, so `listScheduledIds` reads `channel` from `data`.
    content: { title, body, sound: true, data: { channel, route } },
    trigger: { ...trigger, channelId: channel },
  });
}

function onNotificationOpen(listener) {
  let previousResponseKey = null;

  function handleResponse({ notification: { date, request } }) {
    // The tap that launched the app can arrive both as the last response and as an event.
    const responseKey = `${request.identifier}/${date}`;
    if (responseKey === previousResponseKey) return;
    previousResponseKey = responseKey;
    Notifications.clearLastNotificationResponse();
    const route = request.content.data?.route;
    if (route) listener(route);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export const notifications = {
  getPermission: () => Notifications.getPermissionsAsync().then(toPermissionStatus),

  async requestPermission() {
    // Android 13 shows no prompt until a channel exists.
    await updateChannels();
    return toPermissionStatus(await Notifications.requestPermissionsAsync());
  },

  updateChannels,
  showNotification: (notification) => submitNotification(notification, {}),
  scheduleNotification: (notification, timeMs) =>
    submitNotification(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: timeMs,
    }),
  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
  dismissNotification: (id) => Notifications.dismissNotificationAsync(id),

  async clearNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  async listScheduledIds(channel) {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests
      .filter(({ content }) => content.data?.channel === channel)
      .map(({ identifier }) => identifier);
  },

  onNotificationOpen,

  canScheduleExactly: () => Platform.OS !== 'android' || systemModule.canScheduleExactAlarms(),
  hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
  openExactAlarmSettings: () =>
    startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${applicationId}`,
    }),
};
