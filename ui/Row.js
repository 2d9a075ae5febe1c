import { StyleSheet, View } from 'react-native';

import { space } from './theme.js';

/** A horizontal, vertically centred layout. */
export function Row({ gap = space.gap, isWrapping, isSpread, style, ...props }) {
  return (
    <View
      style={[styles.row, { gap }, isWrapping && styles.wrapping, isSpread && styles.spread, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
