import { createContext, useContext, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n/index.js';
import { useDrivers } from '../../services/hooks/context.js';
import { Text } from '../Text.js';
import { mapColors, space } from '../theme.js';
import { useHasLargeText } from '../useHasLargeText.js';

const NO_INSETS = { top: 0, bottom: 0 };
const SHORT_CREDIT = '© OpenStreetMap';
const ViewportContext = createContext(null);

/** The enclosing map's `{ bounds, width }`, or null until the map is ready. */
export const useViewport = () => useContext(ViewportContext);

/** The map driver's MapView plus the data credit. It sets `onBoundsChange` and forwards other props. */
export function BaseMap({
  insets = NO_INSETS,
  isInteractive = true,
  style = StyleSheet.absoluteFill,
  children,
  ...mapProps
}) {
  const { MapView } = useDrivers().map;
  const hasLargeText = useHasLargeText();
  const [bounds, setBounds] = useState(null);
  const [width, setWidth] = useState(0);
  const viewport = useMemo(() => (bounds && width > 0 ? { bounds, width } : null), [bounds, width]);

  function handleLayout({ nativeEvent }) {
    // A screen hidden by the navigator reports width 0, which would unmount every marker.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  return (
    <View style={[styles.container, style]} onLayout={handleLayout}>
      <ViewportContext value={viewport}>
        <MapView
          {...mapProps}
          insets={insets}
          isInteractive={isInteractive}
          onBoundsChange={setBounds}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </MapView>
      </ViewportContext>
      <Text
        variant="credit"
        color="muted"
        style={[styles.credit, { bottom: insets.bottom + space.hair }]}
      >
        {hasLargeText ? SHORT_CREDIT : t('© OpenStreetMap contributors')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: mapColors.land },
  credit: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: 6,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: mapColors.land,
    pointerEvents: 'none',
  },
});
