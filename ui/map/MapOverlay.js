import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FONT_SCALE_LIMITS, FontScaleLimitContext } from '../Text.js';
import { space } from '../theme.js';

const createHeightHandler =
  (setHeight) =>
  ({ nativeEvent }) => {
    if (nativeEvent.layout.height > 0) setHeight(Math.round(nativeEvent.layout.height));
  };

/**
 * The layout of a full-bleed map screen. `renderMap(insets)` receives the heights that `header` and
 * `footer` cover. `notices` and `buttons` float over the map and do not change the insets.
 */
export function MapOverlay({ renderMap, header, notices, buttons, footer, onInsetsChange }) {
  const safeArea = useSafeAreaInsets();
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);
  const insets = useMemo(() => ({ top, bottom }), [top, bottom]);

  useEffect(() => {
    onInsetsChange?.();
  }, [insets, onInsetsChange]);

  return (
    <View style={styles.screen}>
      {renderMap(insets)}
      <FontScaleLimitContext value={FONT_SCALE_LIMITS.fixed}>
        <View
          style={[styles.passThrough, { paddingTop: safeArea.top + space.gap }]}
          onLayout={createHeightHandler(setTop)}
        >
          {header}
        </View>
        <View style={[styles.passThrough, styles.notices]}>{notices}</View>
        <View style={[styles.passThrough, styles.buttons]}>{buttons}</View>
        <View style={[styles.passThrough, styles.footer]} onLayout={createHeightHandler(setBottom)}>
          {footer}
        </View>
      </FontScaleLimitContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  passThrough: { pointerEvents: 'box-none' },
  notices: {
    flex: 1,
    gap: space.tight,
    paddingHorizontal: space.pad,
    paddingTop: space.tight,
    overflow: 'hidden',
  },
  buttons: {
    alignSelf: 'flex-end',
    gap: space.tight,
    paddingHorizontal: space.pad,
    paddingBottom: space.gap,
  },
  footer: { flexShrink: 1 },
});
