import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon.js';
import { categories, colors, tint } from './theme.js';

/** An icon on a tinted circle of the same colour. */
export function IconTile({ icon, color = colors.link, size = 40 }) {
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: tint(color) },
      ]}
    >
      <Icon name={icon} size={size * 0.55} color={color} />
    </View>
  );
}

export function CategoryIcon({ category, isDiscovered = true, size }) {
  const { icon, color } = categories[category];
  return <IconTile icon={icon} color={isDiscovered ? color : colors.muted} size={size} />;
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
