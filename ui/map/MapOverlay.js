import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../theme.js';
import { useHasLargeText } from '../useHasLargeText.js';

// Keeps the position marker, at the centre, clear of the header and the data credit.
const MIN_MAP_HEIGHT = 100;
// Below this height, the buttons are level with the position marker.
const COMPACT_MAP_HEIGHT = 170;

const CompactContext = createContext(false);

/** True when the enclosing MapOverlay has room only for icon buttons. */
export const useIsOverlayCompact = () => useContext(CompactContext);

const createHeightHandler =
  (setHeight) =>
  ({ nativeEvent }) => {
    if (nativeEvent.layout.height > 0) setHeight(Math.round(nativeEvent.layout.height));
  };

/**
 * The layout of a full-bleed map screen. `renderMap(insets)` receives the heights that `header` and
 * `footer` cover. `notices` and `buttons` float over the map and do not change the insets.
 * `footer` shrinks on a short screen, so it must scroll what can overflow.
 */
export function MapOverlay({ renderMap, header, notices, buttons, footer, onInsetsChange }) {
  const safeArea = useSafeAreaInsets();
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);
  const [mapHeight, setMapHeight] = useState(Infinity);
  const isCompact = useHasLargeText() || mapHeight < COMPACT_MAP_HEIGHT;
  const insets = useMemo(() => ({ top, bottom }), [top, bottom]);

  useEffect(() => {
    onInsetsChange?.();
  }, [insets, onInsetsChange]);

  return (
    <View style={styles.screen}>
      {renderMap(insets)}
      <View
        style={[styles.passThrough, { paddingTop: safeArea.top + space.gap }]}
        onLayout={createHeightHandler(setTop)}
      >
        {header}
      </View>
      <View
        style={[styles.passThrough, styles.mapArea]}
        onLayout={createHeightHandler(setMapHeight)}
      >
        {notices && (
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.noticeScroller}
            contentContainerStyle={styles.notices}
          >
            {notices}
          </ScrollView>
        )}
        <View style={[styles.passThrough, styles.buttons]}>
          <CompactContext value={isCompact}>{buttons}</CompactContext>
        </View>
      </View>
      <View style={[styles.passThrough, styles.footer]} onLayout={createHeightHandler(setBottom)}>
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  passThrough: { pointerEvents: 'box-none' },
  mapArea: { flex: 1, minHeight: MIN_MAP_HEIGHT },
  noticeScroller: { flexGrow: 0, marginHorizontal: space.pad, marginVertical: space.tight },
  notices: { gap: space.tight },
  buttons: {
    alignItems: 'flex-end',
    marginTop: 'auto',
    gap: space.tight,
    paddingHorizontal: space.pad,
    paddingBottom: space.gap,
  },
  footer: { flexShrink: 1, maxHeight: '50%' },
});
