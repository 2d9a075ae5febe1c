import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { colors, radius, space, TOUCH } from './theme.js';
import { Touchable } from './Touchable.js';

/** A toggle. Use `role="radio"` when exactly one chip of a group is selected. */
export function Chip({ title, icon, iconColor, isSelected, role = 'checkbox', onPress }) {
  return (
    <Touchable
      role={role}
      label={title}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={isSelected ? colors.text : iconColor} />}
        <Text variant="label" style={styles.title}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: TOUCH, minWidth: TOUCH, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.gap + 2,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  title: { flexShrink: 1 },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
});
