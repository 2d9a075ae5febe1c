import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView from 'react-native-maps';

import { logErrorAs } from '../../services/diagnostics/log.js';
import { mapColors } from '../../ui/theme.js';
import { getCornerBounds, getRegionBounds, toCoordinate, toRegion } from './coordinates.js';
import { GOOGLE_MAP_STYLE } from './googleMapStyle.js';

const ANIMATION_MS = 500;

const BASE_MAP_PROPS = {
  userInterfaceStyle: 'dark',
  // Points of interest are hidden by `customMapStyle` on Android and by the next prop on iOS.
  customMapStyle: GOOGLE_MAP_STYLE,
  showsPointsOfInterests: false,
  showsBuildings: false,
  showsIndoors: false,
  showsCompass: false,
  showsMyLocationButton: false,
  toolbarEnabled: false,
  zoomControlEnabled: false,
  moveOnMarkerPress: false,
  pitchEnabled: false,
  rotateEnabled: false,
};

export function MapView({
  initialBounds,
  insets,
  isInteractive = true,
  onBoundsChange,
  onUserPan,
  onPress,
  style,
  ref,
  children,
}) {
  const nativeMapRef = useRef(null);
  // Android drops a camera command before `onMapReady`, and throws on one before the first layout.
  const pendingEventsRef = useRef(new Set(['layout', 'mapReady']));
  const isReady = () => pendingEventsRef.current.size === 0;
  // The region that the camera has yet to reach, or null when it is at rest.
  const targetRegionRef = useRef(toRegion(initialBounds));

  function moveToRegion(region) {
    targetRegionRef.current = region;
    if (isReady()) nativeMapRef.current.animateToRegion(region, ANIMATION_MS);
  }

  function centerOn(position) {
    const center = toCoordinate(position);
    // `animateCamera` would interrupt an unfinished `fitBounds` and keep its intermediate zoom.
    if (targetRegionRef.current) moveToRegion({ ...targetRegionRef.current, ...center });
    else nativeMapRef.current.animateCamera({ center }, { duration: ANIMATION_MS });
  }

  useImperativeHandle(ref, () => ({
    fitBounds: (bounds) => moveToRegion(toRegion(bounds)),
    centerOn,
  }));

  function initializeCamera() {
    const nativeMap = nativeMapRef.current;
    // Also needed with no camera command: Android applies `initialRegion` before `mapPadding`.
    nativeMap.animateToRegion(targetRegionRef.current, 0);
    if (onBoundsChange)
      nativeMap
        .getMapBoundaries()
        .then(getCornerBounds)
        .then(onBoundsChange)
        .catch(logErrorAs('map-bounds-failed'));
  }

  function handleRegionChangeComplete(region) {
    if (!isReady()) return;
    targetRegionRef.current = null;
    onBoundsChange?.(getRegionBounds(region));
  }

  // Only the first event of each name counts: Android repeats `onMapReady` after a tab switch.
  function handleStartupEvent(eventName) {
    const wasPending = pendingEventsRef.current.delete(eventName);
    if (wasPending && isReady()) initializeCamera();
  }

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0 && layout.height > 0) handleStartupEvent('layout');
  }

  return (
    <View style={[styles.container, style]} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <NativeMapView
        {...BASE_MAP_PROPS}
        ref={nativeMapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={toRegion(initialBounds)}
        mapPadding={{ top: insets?.top ?? 0, bottom: insets?.bottom ?? 0, left: 0, right: 0 }}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        onLayout={handleLayout}
        onMapReady={() => handleStartupEvent('mapReady')}
        onRegionChangeComplete={handleRegionChangeComplete}
        // Apple Maps does not report `isGesture` with a region change.
        onPanDrag={onUserPan && (() => onUserPan())}
        onPress={() => onPress?.()}
      >
        {children}
      </NativeMapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: mapColors.land, overflow: 'hidden' },
});
