import { memo } from 'react';
import { Image, PixelRatio, Platform, StyleSheet, View } from 'react-native';
import {
  Marker as NativeMarker,
  Polygon as NativePolygon,
  Polyline as NativePolyline,
} from 'react-native-maps';

import { isInside } from '../../functions/game/reach.js';
import { TOUCH } from '../../ui/theme.js';
import { toCoordinate } from './coordinates.js';

// Android only. Apple Maps centres a marker by default.
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

// On iOS the `image` prop draws nothing: it loads through `RCTBridge.currentBridge`, which is nil
// under the New Architecture. Apple Maps shows a child view directly, without rasterising it.
function AppleMarkerImage({ image: { source, size }, label, isPressable }) {
  const frameSize = isPressable ? Math.max(size, TOUCH) : size;
  return (
    <View
      collapsable={false}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      accessibilityRole={isPressable ? 'button' : 'image'}
      style={[styles.markerFrame, { width: frameSize, height: frameSize }]}
    >
      <Image source={source} style={{ width: size, height: size }} />
    </View>
  );
}

export const Marker = memo(function Marker({ position, image, label, zIndex = 0, onPress }) {
  const markerProps = {
    coordinate: toCoordinate(position),
    zIndex,
    tracksViewChanges: false,
    // Otherwise the event bubbles to the map's `onPress`.
    stopPropagation: true,
    onPress: () => onPress?.(),
  };
  if (Platform.OS === 'android') {
    return (
      <NativeMarker
        {...markerProps}
        image={image.source}
        anchor={CENTER_ANCHOR}
        accessibilityLabel={label}
      />
    );
  }
  return (
    <NativeMarker {...markerProps}>
      <AppleMarkerImage image={image} label={label} isPressable={Boolean(onPress)} />
    </NativeMarker>
  );
});

function getDashProps(width) {
  // `lineDashPattern` is in pixels on Android and in points on iOS.
  const dashLength = 2 * width * (Platform.OS === 'android' ? PixelRatio.get() : 1);
  return { lineDashPattern: [dashLength, dashLength], lineCap: 'butt' };
}

const Polyline = memo(function Polyline({ positions, color, width, isDashed }) {
  if (positions.length < 2) return null;
  return (
    <NativePolyline
      coordinates={positions.map(toCoordinate)}
      strokeColor={color}
      strokeWidth={width}
      {...(isDashed && getDashProps(width))}
    />
  );
});

export const Polylines = memo(function Polylines({ lines, ...strokeProps }) {
  return lines.map((positions, index) => (
    <Polyline key={index} positions={positions} {...strokeProps} />
  ));
});

/** `rings` follow the even-odd rule, while a native polygon is one outer ring with its holes. */
function groupRings(rings) {
  const isHole = (ring) =>
    isInside(
      rings.filter((other) => other !== ring),
      ring[0],
    );
  const holes = rings.filter(isHole);
  return rings
    .filter((ring) => !holes.includes(ring))
    .map((outerRing) => ({
      outerRing,
      holes: holes.filter((hole) => isInside([outerRing], hole[0])),
    }));
}

export const Polygon = memo(function Polygon({
  rings,
  isOneArea,
  fillColor,
  strokeColor,
  strokeWidth = 2,
}) {
  const areas = isOneArea ? [{ outerRing: rings[0], holes: rings.slice(1) }] : groupRings(rings);
  return areas.map(({ outerRing, holes }, index) => (
    <NativePolygon
      key={index}
      coordinates={outerRing.map(toCoordinate)}
      holes={holes.map((hole) => hole.map(toCoordinate))}
      fillColor={fillColor}
      strokeColor={strokeColor}
      strokeWidth={strokeWidth}
    />
  ));
});

const styles = StyleSheet.create({
  markerFrame: { alignItems: 'center', justifyContent: 'center' },
});
