import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { boundsOf, overlaps } from '../../functions/game/geo.js';
import { CITY_MARGIN_M } from '../../functions/game/rules.js';
import {
  useIsOnline,
  useLocationPermissions,
  usePlaces,
  useServices,
  useUploadQueue,
} from '../../services/hooks/context.js';
import { isPendingUpload } from '../../services/uploadQueue.js';
import { formatCount } from '../../ui/format.js';
import { MultiplierBanner } from '../../ui/MultiplierBanner.js';
import { Notice } from '../../ui/Notice.js';

function LocationNotice() {
  const { locationTracker } = useServices();
  const permissions = useLocationPermissions();
  if (!permissions || (permissions.foreground === 'granted' && permissions.servicesEnabled))
    return null;

  return (
    <Notice
      icon="location-disabled"
      text="Cobblehop needs your location to show where you are and record walks."
      actionTitle={permissions.foreground === 'denied' ? 'Turn it on' : 'Go to settings'}
      onPress={() => locationTracker.requestPermission('foreground')}
    />
  );
}

function CoverageNotice() {
  const navigation = useNavigation();
  const { locationTracker } = useServices();
  const cities = usePlaces((state) => state.cities);
  const isOutsideCoverage = useStore(locationTracker.store, ({ position }) => {
    if (!position || !cities) return false;
    const surroundings = boundsOf([position], CITY_MARGIN_M);
    return !cities.some((city) => overlaps(city.bounds, surroundings));
  });
  if (!isOutsideCoverage) return null;

  return (
    <Notice
      icon="travel-explore"
      text="There are no hidden places around here yet. Distance still earns points."
      actionTitle="See our cities"
      onPress={() => navigation.navigate('Cities')}
    />
  );
}

function SyncNotice() {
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
    return (
      <Notice
        tone="offline"
        text={`${formatCount(waitingCount, 'item')} waiting to upload.`}
        actionTitle="View"
        onPress={openUploads}
      />
    );
  }
  if (refusedCount > 0) {
    return (
      <Notice
        tone="caution"
        text={`${formatCount(refusedCount, 'upload')} didn’t count.`}
        actionTitle="See why"
        onPress={openUploads}
      />
    );
  }
  if (arePlacesMissing)
    return (
      <Notice
        tone="offline"
        text="Some places here aren’t on your phone yet. They’ll appear when you’re connected."
      />
    );
  return isOnline ? null : (
    <Notice tone="offline" text="You’re offline. Walks and discoveries still work." />
  );
}

export function MapNotices() {
  return (
    <>
      <MultiplierBanner />
      <LocationNotice />
      <CoverageNotice />
      <SyncNotice />
    </>
  );
}
