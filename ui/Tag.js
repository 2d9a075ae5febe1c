import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { colors, radius, space, tint } from './theme.js';

/** A static status label. `color` is a key of `colors` in ui/theme.js. */
export function Tag({ title, icon, color = 'muted', style }) {
  return (
    <View style={[styles.tag, { backgroundColor: tint(colors[color]) }, style]}>
      {icon && <Icon name={icon} size={16} color={colors[color]} />}
      <Text variant="label" color={color} style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.hair,
    paddingHorizontal: 10,
    paddingVertical: space.hair,
    borderRadius: radius.chip,
  },
  title: { flexShrink: 1 },
});
