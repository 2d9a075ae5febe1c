import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { boundsOf, getDiagonalM } from '../../functions/game/geo.js';
import { colors, radius } from '../theme.js';
import { BaseMap } from './BaseMap.js';

const MIN_MARGIN_M = 120;
const MARGIN_FRACTION = 0.1;
// Keeps the southernmost marker clear of the map's data credit.
const CREDIT_FRACTION = 0.07;

/** Bounds that contain `positions` with a margin proportional to their extent. */
export function getPaddedBounds(positions) {
  const diagonalM = getDiagonalM(boundsOf(positions));
  const bounds = boundsOf(positions, Math.max(MIN_MARGIN_M, diagonalM * MARGIN_FRACTION));
  return { ...bounds, south: bounds.south - (bounds.north - bounds.south) * CREDIT_FRACTION };
}

/** A static map in a rounded card, fitted to `positions`. */
export function MiniMap({ positions, label, height = 200, children }) {
  const bounds = useMemo(() => getPaddedBounds(positions), [positions]);
  const { south, west, north, east } = bounds;
  const mapRef = useRef(null);

  useEffect(() => {
    mapRef.current.fitBounds({ south, west, north, east });
  }, [south, west, north, east]);

  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, { height }]}>
      <BaseMap ref={mapRef} initialBounds={bounds} isInteractive={false}>
        {children}
      </BaseMap>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    pointerEvents: 'none',
  },
});
