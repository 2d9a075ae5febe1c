import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n/index.js';
import { useRecorder } from '../../services/hooks/context.js';
import { isStalled } from '../../services/recorder/problems.js';
import { IconButton } from '../../ui/IconButton.js';
import { BaseMap } from '../../ui/map/BaseMap.js';
import { LocateButton } from '../../ui/map/LocateButton.js';
import { MapButtonRow } from '../../ui/map/MapButtonRow.js';
import { MapOverlay } from '../../ui/map/MapOverlay.js';
import { PlacesLayer } from '../../ui/map/PlacesLayer.js';
import { PositionMarker } from '../../ui/map/PositionMarker.js';
import { useFollowCamera } from '../../ui/map/useFollowCamera.js';
import { PlaceSheet } from '../../ui/PlaceSheet.js';
import { space } from '../../ui/theme.js';
import { useSheet } from '../../ui/useSheet.js';
import { LiveNotice } from '../components/LiveNotice.js';
import { LivePanel } from '../components/LivePanel.js';
import { StopsButton } from '../components/StopsButton.js';
import { TargetBanner } from '../components/TargetBanner.js';
import { LiveGroundLayer } from '../layers/LiveGroundLayer.js';
import { LiveRouteLayer } from '../layers/LiveRouteLayer.js';
import { OutingLayer } from '../layers/OutingLayer.js';
import { TargetLayer } from '../layers/TargetLayer.js';

const CAMERA_RADIUS_M = { walk: 220, bike: 450 };

function LiveActivity({ activityId, mode, onMinimize }) {
  // The banner would contradict a notice that nothing is being recorded.
  const hasDirection = useRecorder((state) => !isStalled(state) && !state.isInterrupted);
  const camera = useFollowCamera(CAMERA_RADIUS_M[mode]);
  const { mapRef, initialBounds, showBounds, stopFollowing } = camera;
  const [selectedPlace, openPlaceSheet, closePlaceSheet] = useSheet();

  return (
    <>
      <MapOverlay
        renderMap={(insets) => (
          <BaseMap
            ref={mapRef}
            initialBounds={initialBounds}
            insets={insets}
            onUserPan={stopFollowing}
          >
            <LiveGroundLayer />
            <LiveRouteLayer />
            <PlacesLayer onPlacePress={openPlaceSheet} onClusterPress={showBounds} />
            <OutingLayer onPlacePress={openPlaceSheet} />
            <TargetLayer onPlacePress={openPlaceSheet} />
            <PositionMarker />
          </BaseMap>
        )}
        onInsetsChange={camera.recenterCamera}
        header={
          // The notice is in the header, so that the map centres the position below it.
          <View style={styles.header}>
            {hasDirection && <TargetBanner />}
            <LiveNotice mode={mode} />
          </View>
        }
        buttons={
          <MapButtonRow>
            <StopsButton mode={mode} />
            <IconButton
              icon="close-fullscreen"
              label={t('Minimise and keep recording')}
              isFloating
              onPress={onMinimize}
            />
            <LocateButton camera={camera} />
          </MapButtonRow>
        }
        footer={<LivePanel activityId={activityId} mode={mode} />}
      />
      {selectedPlace && (
        <PlaceSheet key={selectedPlace.id} place={selectedPlace} onDismiss={closePlaceSheet} />
      )}
    </>
  );
}

export function LiveScreen({ navigation }) {
  const activityId = useRecorder((state) => state.id);
  const mode = useRecorder((state) => state.mode);
  return activityId ? (
    <LiveActivity
      key={activityId}
      activityId={activityId}
      mode={mode}
      onMinimize={navigation.goBack}
    />
  ) : null;
}

const styles = StyleSheet.create({
  header: { gap: space.tight, marginHorizontal: space.pad },
});
