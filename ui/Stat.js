import { StyleSheet, View } from 'react-native';

import { Text } from './Text.js';
import { space } from './theme.js';

/** A captioned figure. Its accessible name is "label: value unit". */
export function Stat({ label, value, unit, color }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${unit ? `${value} ${unit}` : value}`}
      style={styles.stat}
    >
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="figure" color={color}>
        {value}
        {unit && <Text variant="label" color="muted">{` ${unit}`}</Text>}
      </Text>
    </View>
  );
}

export function StatRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
});
