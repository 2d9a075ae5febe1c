import { Platform } from 'react-native';

import { notifications } from '../../drivers/notifications.js';
import { getNativeModule } from './support/nativeModules.js';

jest.mock('expo-application', () => ({ applicationId: 'com.cobblehop.app' }));

const ROUTE = { screen: 'Live' };
const NOTIFICATION = {
  id: 'window-1',
  channel: 'multipliers',
  title: 'Title',
  body: 'Body',
  route: ROUTE,
};

const scheduler = getNativeModule('ExpoNotificationScheduler');
const emitter = getNativeModule('ExpoNotificationsEmitter');
const permissions = getNativeModule('ExpoNotificationPermissionsModule');

test('showNotification fires immediately, on its channel on Android', async () => {
  await notifications.showNotification(NOTIFICATION);

  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'window-1',
    { title: 'Title', body: 'Body', sound: true, data: { channel: 'multipliers', route: ROUTE } },
    Platform.select({ ios: null, android: { type: 'channel', channelId: 'multipliers' } }),
  );
});

test('scheduleNotification uses a date trigger', async () => {
  await notifications.scheduleNotification(NOTIFICATION, 1_800_000_000_000);

  const [, , trigger] = scheduler.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toEqual({ type: 'date', timestamp: 1_800_000_000_000, channelId: 'multipliers' });
});

test('cancelNotification cancels by id', async () => {
  await notifications.cancelNotification('window-1');

  expect(scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith('window-1');
});

test('dismissNotification removes a delivered notification by id', async () => {
  await notifications.dismissNotification('window-1');

  const presenter = getNativeModule('ExpoNotificationPresenter');
  expect(presenter.dismissNotificationAsync).toHaveBeenCalledWith('window-1');
});

test('listScheduledIds returns the ids of one channel', async () => {
  const createContent = (data) =>
    Platform.select({ ios: { data }, android: { dataString: JSON.stringify(data) } });
  scheduler.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    { identifier: 'window-1', content: createContent({ channel: 'multipliers' }) },
    { identifier: 'place-1', content: createContent({ channel: 'discoveries' }) },
  ]);

  expect(await notifications.listScheduledIds('multipliers')).toEqual(['window-1']);
});

test('a notification is displayed while the app is in the foreground', async () => {
  const handler = getNativeModule('ExpoNotificationsHandlerModule');

  handler.emit('onHandleNotification', {
    id: 'window-1',
    notification: { request: { content: {} } },
  });
  await new Promise(setImmediate);

  expect(handler.handleNotificationAsync).toHaveBeenCalledWith(
    'window-1',
    expect.objectContaining({ shouldShowBanner: true }),
  );
});

test('a permanent denial is blocked', async () => {
  permissions.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });

  expect(await notifications.getPermission()).toBe('blocked');
});

describe('onNotificationOpen', () => {
  const createResponse = (date) => ({
    notification: {
      date,
      request: { identifier: 'recording', content: { data: { route: ROUTE } } },
    },
  });
  const emitResponse = (date) =>
    emitter.emit('onDidReceiveNotificationResponse', createResponse(date));
  const listener = jest.fn();
  let unsubscribe;

  afterEach(() => unsubscribe());

  test('reports the route of each tapped notification', () => {
    unsubscribe = notifications.onNotificationOpen(listener);
    emitResponse(1000);
    emitResponse(2000);

    expect(listener.mock.calls).toEqual([[ROUTE], [ROUTE]]);
  });

  test('reports the tap that launched the app', () => {
    emitter.getLastNotificationResponse.mockReturnValueOnce(createResponse(1000));
    unsubscribe = notifications.onNotificationOpen(listener);

    expect(listener.mock.calls).toEqual([[ROUTE]]);
  });

  test('ignores an event that repeats the launch tap', () => {
    emitter.getLastNotificationResponse.mockReturnValueOnce(createResponse(1000));
    unsubscribe = notifications.onNotificationOpen(listener);
    emitResponse(1000);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

if (Platform.OS === 'android') {
  test('every channel exists before the permission prompt', async () => {
    const { setNotificationChannelAsync } = getNativeModule('ExpoNotificationChannelManager');
    let channelsAtPrompt;
    permissions.requestPermissionsAsync.mockImplementationOnce(async () => {
      channelsAtPrompt = setNotificationChannelAsync.mock.calls.map(([channel]) => channel);
      return { granted: true };
    });

    await notifications.requestPermission();

    expect(channelsAtPrompt).toEqual([
      'recording',
      'discoveries',
      'multipliers',
      'guide',
      'streak',
    ]);
  });

  test("openExactAlarmSettings opens this app's page", async () => {
    await notifications.openExactAlarmSettings();

    expect(getNativeModule('ExpoIntentLauncher').startActivity).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      {
        data: 'package:com.cobblehop.app',
      },
    );
  });
} else {
  test('there is no exact alarm setting', () => {
    expect(notifications.hasExactAlarmSetting).toBe(false);
  });
}

test('canScheduleExactly follows the exact alarm permission only on Android', () => {
  getNativeModule('CobblehopSystem').canScheduleExactAlarms.mockReturnValue(false);

  expect(notifications.canScheduleExactly()).toBe(Platform.OS === 'ios');
});

test('clearNotifications removes scheduled and delivered notifications', async () => {
  await notifications.clearNotifications();

  expect(scheduler.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(
    getNativeModule('ExpoNotificationPresenter').dismissAllNotificationsAsync,
  ).toHaveBeenCalled();
});
