import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, space } from '../../ui/theme.js';
import { useHasLargeText } from '../../ui/useHasLargeText.js';
import { LiveControls } from './LiveControls.js';
import { LiveStats } from './LiveStats.js';

/**
 * The figures scroll above fixed controls. With large text the controls alone can overflow the
 * panel, so they scroll too, and come first.
 */
export function LivePanel({ activityId, mode }) {
  const safeArea = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const controls = <LiveControls activityId={activityId} mode={mode} />;

  return (
    <View style={[styles.panel, { paddingBottom: safeArea.bottom + space.pad }]}>
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.section}>
        {hasLargeText && controls}
        <LiveStats />
      </ScrollView>
      {!hasLargeText && controls}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    gap: space.gap,
    padding: space.pad,
    paddingTop: space.gap,
    borderTopLeftRadius: radius.chip,
    borderTopRightRadius: radius.chip,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  section: { gap: space.gap },
});
