import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView from 'react-native-maps';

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
  const pendingCommandsRef = useRef([]);

  useImperativeHandle(ref, () => {
    function runWhenReady(command) {
      if (pendingEventsRef.current.size === 0) command(nativeMapRef.current);
      else pendingCommandsRef.current.push(command);
    }
    return {
      fitBounds: (bounds) =>
        runWhenReady((nativeMap) => nativeMap.animateToRegion(toRegion(bounds), ANIMATION_MS)),
      centerOn: (position) =>
        runWhenReady((nativeMap) =>
          nativeMap.animateCamera({ center: toCoordinate(position) }, { duration: ANIMATION_MS }),
        ),
    };
  }, []);

  function initializeCamera() {
    const nativeMap = nativeMapRef.current;
    // Android applies `initialRegion` before `mapPadding`, so the bounds are fitted again.
    nativeMap.animateToRegion(toRegion(initialBounds), 0);
    for (const command of pendingCommandsRef.current.splice(0)) command(nativeMap);
    if (onBoundsChange)
      nativeMap.getMapBoundaries().then(getCornerBounds).then(onBoundsChange).catch(console.warn);
  }

  // Only the first event of each name counts: Android repeats `onMapReady` after a tab switch.
  function handleStartupEvent(eventName) {
    const wasPending = pendingEventsRef.current.delete(eventName);
    if (wasPending && pendingEventsRef.current.size === 0) initializeCamera();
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
        onRegionChangeComplete={(region) => onBoundsChange?.(getRegionBounds(region))}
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
