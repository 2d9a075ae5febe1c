import { StyleSheet, View } from 'react-native';

import { FittedText } from './FittedText.js';
import { Icon } from './Icon.js';
import { IconTile } from './IconTile.js';
import { Text } from './Text.js';
import { colors, space } from './theme.js';
import { Touchable } from './Touchable.js';
import { useHasLargeText } from './useHasLargeText.js';

/** A list item. With `onPress` it is a button and shows a chevron; `trailing` must then be static. */
export function ListRow({
  icon,
  iconColor,
  leading,
  title,
  subtitle,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  ...props
}) {
  const Container = onPress ? Touchable : View;
  // Large text needs the width of the decorative icon.
  const hasLargeText = useHasLargeText();
  return (
    <Container onPress={onPress} style={styles.row} {...props}>
      {icon && !hasLargeText ? <IconTile icon={icon} color={iconColor} /> : leading}
      <View style={styles.texts}>
        <FittedText variant="strong">{title}</FittedText>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color={colors.muted} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingVertical: space.tight,
  },
  texts: { flex: 1 },
});
