import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';

import { cityAt } from '../../functions/game/points.js';
import { formatTimeOfDay } from '../../i18n/format.js';
import { getLocale, localeStore, t } from '../../i18n/index.js';
import { getPlaceName } from '../../i18n/places.js';
import { logErrorAs } from '../diagnostics/log.js';
import { createPersistedStore } from '../platform/persistedStore.js';

// iOS keeps at most 64 pending notifications per app.
const MAX_SCHEDULED_COUNT = 42;

const listIds = (windows) => windows.map(({ id }) => id);

const buildNotification = ({ id, factor, endsAt, city }) => ({
  id,
  channel: 'multipliers',
  title: t('×{factor, number} points are on', { factor }),
  // Android can deliver an inexact alarm late, and a closed app cannot know that the user has left.
  body: t('Everything you walk, ride or discover in {city} until {time} earns more.', {
    city: getPlaceName(city),
    time: formatTimeOfDay(endsAt),
  }),
  route: { screen: 'Tabs', params: { screen: 'MapTab' } },
});

/**
 * Delivers exactly one notification per window. It is scheduled in advance for a closed or offline
 * app, and shown on the server's announcement if the scheduled one has not fired yet.
 */
export async function startMultiplierAlerts(platform, { places, multipliers }) {
  const { drivers, settings, locationTracker, notificationPermission, addCleanup } = platform;
  const { notifications, clock } = drivers;
  // `handledWindows` lists the windows, of any city, whose notification was scheduled or shown.
  // An alert's exactness and wording are fixed when it is scheduled: `isExact` and `locale`.
  const alertStore = await createPersistedStore(platform, 'multiplier-alerts', {
    handledWindows: [],
    isExact: null,
    locale: null,
  });
  const runExclusive = pLimit(1);

  /** The city of the windows, unless the user is known to be outside it. */
  function findAlertCity() {
    const cities = places.store.getState().cities ?? [];
    const { position } = locationTracker.store.getState();
    const city = cities.find(({ id }) => id === multipliers.store.getState().cityId);
    return !position || cityAt(cities, position) === city ? city : undefined;
  }

  /** Resolves to true when the notification for `window` is now scheduled or shown. */
  async function deliverAlert(window, isScheduled, isOutdated) {
    if (window.startsAt > clock.getTimeMs()) {
      if (!isScheduled || isOutdated)
        await notifications.scheduleNotification(buildNotification(window), window.startsAt);
      return true;
    }
    if (!window.announcedAt) return isScheduled;
    await notifications.cancelNotification(window.id);
    await notifications.showNotification(buildNotification(window));
    return true;
  }

  /** Without a `city`, cancels every alert. */
  async function syncAlerts(city) {
    const scheduledIds = await notifications.listScheduledIds('multipliers');
    const { handledWindows: previousWindows, ...previousOptions } = alertStore.getState();
    const nowMs = clock.getTimeMs();
    const options = { isExact: notifications.canScheduleExactly(), locale: getLocale() };
    const isOutdated = !shallow(options, previousOptions);
    const unexpiredWindows = multipliers.store
      .getState()
      .windows.filter(({ endsAt }) => endsAt > nowMs)
      .sort((a, b) => a.startsAt - b.startsAt);
    const alertWindows = city ? unexpiredWindows.slice(0, MAX_SCHEDULED_COUNT) : [];

    for (const id of scheduledIds) {
      if (!alertWindows.some((window) => window.id === id))
        await notifications.cancelNotification(id);
    }

    const hasFired = ({ id, startsAt, endsAt }) =>
      !scheduledIds.includes(id) && startsAt <= nowMs && endsAt > nowMs;
    const handledWindows = previousWindows.filter(hasFired);
    const firedIds = listIds(handledWindows);
    for (const window of alertWindows.filter(({ id }) => !firedIds.includes(id))) {
      const { id, startsAt, endsAt } = window;
      if (await deliverAlert({ ...window, city }, scheduledIds.includes(id), isOutdated))
        handledWindows.push({ id, startsAt, endsAt });
    }
    if (!shallow(listIds(handledWindows), listIds(previousWindows)))
      alertStore.setState({ handledWindows });
    if (alertWindows.length > 0 && isOutdated) alertStore.setState(options);
  }

  const areAlertsEnabled = () =>
    settings.getState().multiplierAlerts &&
    notificationPermission.store.getState().status === 'granted';
  const requestSync = () =>
    runExclusive(() => syncAlerts(areAlertsEnabled() ? findAlertCity() : null)).catch(
      logErrorAs('multiplier-alerts-failed'),
    );

  let alertCityId = findAlertCity()?.id;
  function syncIfCityChanged() {
    const previousCityId = alertCityId;
    alertCityId = findAlertCity()?.id;
    if (alertCityId !== previousCityId) requestSync();
  }

  // Android 14 denies exact alarms by default.
  function handlePermissionChange({ status }, previousState) {
    if (status === 'granted' && previousState.status !== 'granted')
      settings.setState({ isExactAlarmPromptDue: !notifications.canScheduleExactly() });
  }

  addCleanup(notificationPermission.store.subscribe(handlePermissionChange));
  for (const store of [multipliers.store, settings, notificationPermission.store, localeStore])
    addCleanup(store.subscribe(requestSync));
  for (const store of [places.store, locationTracker.store])
    addCleanup(store.subscribe(syncIfCityChanged));
  addCleanup(() => runExclusive(() => syncAlerts(null)));
  requestSync();
}
