import { StyleSheet } from 'react-native';

import { Icon } from '../Icon.js';
import { IconButton } from '../IconButton.js';
import { Text } from '../Text.js';
import { colors, radius, space, TOUCH } from '../theme.js';
import { Touchable } from '../Touchable.js';
import { useIsOverlayCompact } from './MapOverlay.js';

/**
 * A one-line button that floats over a map. `label` replaces `title` for screen readers. In a compact
 * overlay it shows only `icon`, so `onPress` must open a sheet with the same information.
 */
export function MapPill({ icon, title, label, onPress }) {
  if (useIsOverlayCompact())
    return (
      <IconButton
        icon={icon}
        label={label ?? title}
        color={colors.link}
        isFloating
        onPress={onPress}
        style={styles.iconOnly}
      />
    );

  return (
    <Touchable label={label} onPress={onPress} style={styles.pill}>
      <Icon name={icon} size={20} color={colors.link} />
      <Text variant="label" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    height: TOUCH,
    maxWidth: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.gap,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  iconOnly: { marginRight: 'auto' },
  title: { flexShrink: 1 },
});
