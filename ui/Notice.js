import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { colors, radius, space, TOUCH } from './theme.js';
import { Touchable } from './Touchable.js';
import { useIosAnnouncement } from './useIosAnnouncement.js';

const TONES = {
  info: { icon: 'info-outline', color: colors.link },
  success: { icon: 'check-circle', color: colors.goText },
  caution: { icon: 'warning-amber', color: colors.caution },
  danger: { icon: 'error-outline', color: colors.dangerText },
  offline: { icon: 'cloud-off', color: colors.muted },
};

/**
 * An inline message. With `onPress` the whole notice is a button captioned `actionTitle`. With
 * `isAnnounced`, VoiceOver reads `text` when it appears.
 */
export function Notice({
  tone = 'info',
  icon,
  text,
  actionTitle,
  isAnnounced = tone === 'danger',
  numberOfLines,
  onPress,
  style,
}) {
  useIosAnnouncement(isAnnounced ? text : null);
  if (!text) return null;
  const { color, icon: defaultIcon } = TONES[tone];
  const Container = onPress ? Touchable : View;
  const containerProps = onPress ? { onPress } : { role: 'alert', accessible: true };

  return (
    <Container
      {...containerProps}
      aria-live="polite"
      style={[styles.notice, { borderColor: `${color}66` }, style]}
    >
      <Icon name={icon ?? defaultIcon} size={20} color={color} />
      <Text variant="caption" numberOfLines={numberOfLines} style={styles.text}>
        {text}
        {actionTitle && <Text variant="label" color="link">{` ${actionTitle}`}</Text>}
      </Text>
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.gap,
    paddingVertical: space.tight,
    borderRadius: radius.control,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
});
