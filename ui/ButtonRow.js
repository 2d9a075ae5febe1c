import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from './theme.js';
import { useHasLargeText } from './useHasLargeText.js';

/** Lays buttons out side by side, and wraps them when their titles do not fit. */
export function ButtonRow({ children }) {
  const hasLargeText = useHasLargeText();
  const cellStyle = [styles.cell, !hasLargeText && styles.evenCell];
  return (
    <View style={[styles.row, { gap: hasLargeText ? space.tight : space.gap }]}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, maxWidth: '100%' },
  evenCell: { minWidth: '46%' },
});
