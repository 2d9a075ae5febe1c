import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { boundsOf, overlaps } from '../../functions/game/geo.js';
import { CITY_MARGIN_M } from '../../functions/game/rules.js';
import { t } from '../../i18n/index.js';
import { getPlaceName } from '../../i18n/places.js';
import {
  useAccount,
  useIsOnline,
  useLocationPermissions,
  usePlaces,
  useServices,
  useSetting,
  useUploadQueue,
} from '../../services/hooks/context.js';
import { useCurrentCity } from '../../services/hooks/useCurrentCity.js';
import { canReadPosition } from '../../services/platform/locationTracker.js';
import { isPendingUpload } from '../../services/platform/uploadQueue.js';
import { useUpdateNotice } from '../../ui/useUpdateNotice.js';
import { useStreakNotice } from './useStreakNotice.js';

function useLocationNotice() {
  const { locationTracker } = useServices();
  const permissions = useLocationPermissions();
  if (!permissions || canReadPosition(permissions)) return null;

  return {
    icon: 'location-disabled',
    text: t('Cobblehop needs your location to show where you are and record walks.'),
    actionTitle: permissions.foreground === 'denied' ? t('Continue') : t('Go to settings'),
    onPress: () => locationTracker.requestPermission('foreground'),
  };
}

function useCoverageNotice() {
  const navigation = useNavigation();
  const { locationTracker } = useServices();
  const cities = usePlaces((state) => state.cities);
  const nearestCity = useCurrentCity();
  const isOutsideCoverage = useStore(locationTracker.store, ({ position }) => {
    if (!position || !cities) return false;
    const surroundings = boundsOf([position], CITY_MARGIN_M);
    return !cities.some((city) => overlaps(city.bounds, surroundings));
  });
  if (!isOutsideCoverage) return null;

  const sentences = [
    t(
      'There are no hidden places around here yet. Cobbles, challenges and points for distance work everywhere.',
    ),
    nearestCity && t('Our nearest city is {city}.', { city: getPlaceName(nearestCity) }),
  ];
  return {
    icon: 'travel-explore',
    text: sentences.filter(Boolean).join(' '),
    actionTitle: t('See our cities'),
    onPress: () => navigation.navigate('Cities'),
  };
}

/** Offers, once each, the two permissions that multiplier alerts need. */
function useAlertsNotice() {
  const { multipliers, notificationPermission, settings, drivers } = useAccount();
  const hasCity = useStore(multipliers.store, (state) => Boolean(state.cityId));
  const permissionStatus = useStore(notificationPermission.store, (state) => state.status);
  const hasMultiplierAlerts = useSetting('multiplierAlerts');
  const hasSeenAlertsPrompt = useSetting('hasSeenAlertsPrompt');
  const isExactAlarmPromptDue = useSetting('isExactAlarmPromptDue');

  function requestNotifications() {
    settings.setState({ hasSeenAlertsPrompt: true });
    notificationPermission.requestPermission();
  }

  function requestExactAlarms() {
    settings.setState({ isExactAlarmPromptDue: false });
    drivers.notifications.openExactAlarmSettings();
  }

  if (!hasCity || !hasMultiplierAlerts) return null;
  if (permissionStatus === 'denied' && !hasSeenAlertsPrompt) {
    return {
      icon: 'notifications-none',
      text: t('Extra points come up for half an hour at a time.'),
      actionTitle: t('Tell me when'),
      onPress: requestNotifications,
    };
  }
  if (permissionStatus !== 'granted' || !isExactAlarmPromptDue) return null;
  return {
    icon: 'alarm',
    text: t('Android may tell you about extra points too late.'),
    actionTitle: t('Allow on-time alerts'),
    onPress: requestExactAlarms,
  };
}

function useSyncNotice() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const items = useUploadQueue((state) => state.items);
  const arePlacesMissing = usePlaces((state) => state.hasLoadError);
  const openUploads = () => navigation.navigate('Uploads');

  const waitingCount = items.filter(
    (item) => isPendingUpload(item) && (!isOnline || item.failureCount > 0),
  ).length;
  const refusedCount = items.filter((item) => !isPendingUpload(item)).length;

  if (waitingCount > 0) {
    return {
      tone: 'offline',
      text: t('{count, plural, one {# item} other {# items}} waiting to upload.', {
        count: waitingCount,
      }),
      actionTitle: t('View'),
      onPress: openUploads,
    };
  }
  if (refusedCount > 0) {
    return {
      tone: 'caution',
      text: t('{count, plural, one {# upload} other {# uploads}} didn’t count.', {
        count: refusedCount,
      }),
      actionTitle: t('See why'),
      onPress: openUploads,
    };
  }
  if (arePlacesMissing)
    return {
      tone: 'offline',
      text: isOnline
        ? t('Some places here didn’t load. Cobblehop keeps trying.')
        : t('Some places here aren’t on your phone yet. They’ll appear when you’re connected.'),
    };
  return isOnline
    ? null
    : { tone: 'offline', text: t('You’re offline. Walks and discoveries still work.') };
}

/** The props of the Map's highest-priority Notice, if any. */
export function useMapNotice() {
  const notices = [
    useLocationNotice(),
    useUpdateNotice(),
    useStreakNotice(),
    useSyncNotice(),
    useCoverageNotice(),
    useAlertsNotice(),
  ];
  return notices.find(Boolean);
}
