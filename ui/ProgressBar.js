import { StyleSheet, View } from 'react-native';

import { colors, radius } from './theme.js';

/** `fraction` is clamped to the range 0 to 1. */
export function ProgressBar({ fraction, label, color = colors.link }) {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
  fill: { height: '100%', borderRadius: radius.round },
});
