import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon.js';
import { categories, colors, space } from '../../ui/theme.js';

/** The space in a collection for the stamp of an undiscovered place. */
export function EmptySlot({ category, width, aspectRatio = 1 }) {
  return (
    <View aria-hidden testID="empty-slot" style={[styles.slot, { width, aspectRatio }]}>
      <Icon name={categories[category].icon} size={12 + width / 6} color={colors.outline} />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: space.hair,
    borderColor: colors.undiscovered,
    backgroundColor: colors.bar,
  },
});
