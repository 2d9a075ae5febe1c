import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from './theme.js';

/** Lays buttons out side by side, and wraps them when their titles do not fit. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  cell: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' },
});
