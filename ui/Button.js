import { StyleSheet } from 'react-native';

import { Icon } from './Icon.js';
import { Spinner } from './Spinner.js';
import { Text } from './Text.js';
import { colors, radius, space, tint, TOUCH } from './theme.js';
import { Touchable } from './Touchable.js';
import { useHasLargeText } from './useHasLargeText.js';

const VARIANTS = {
  primary: { backgroundColor: colors.action, textColor: 'text' },
  go: { backgroundColor: colors.go, textColor: 'ink' },
  points: { backgroundColor: colors.points, textColor: 'ink' },
  secondary: { backgroundColor: colors.raised, textColor: 'text' },
  light: { backgroundColor: colors.text, textColor: 'ink' },
  danger: { backgroundColor: tint(colors.danger), textColor: 'dangerText' },
  link: { backgroundColor: colors.clear, textColor: 'link' },
};

/**
 * `label` replaces `title` for screen readers. `leading` is an element to show instead of `icon`.
 * With large text, the title takes the room of the icon and of half the padding.
 */
export function Button({
  title,
  label = title,
  icon,
  leading,
  variant = 'primary',
  isCompact,
  isLoading,
  disabled,
  onPress,
  style,
}) {
  const { backgroundColor, textColor } = VARIANTS[variant];
  const hasLargeText = useHasLargeText();
  const iconElement =
    icon && !hasLargeText ? <Icon name={icon} color={colors[textColor]} /> : leading;
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        hasLargeText && styles.narrow,
        { backgroundColor },
        style,
      ]}
    >
      {isLoading ? <Spinner color={colors[textColor]} /> : iconElement}
      <Text variant="strong" color={textColor} isCentered style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    paddingHorizontal: space.pad,
    paddingVertical: space.tight,
    borderRadius: radius.control,
  },
  compact: { minHeight: TOUCH, paddingHorizontal: space.gap },
  narrow: { paddingHorizontal: space.tight },
  title: { flexShrink: 1 },
});
