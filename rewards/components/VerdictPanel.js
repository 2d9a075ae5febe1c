import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { formatDateTime } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useDrivers } from '../../services/hooks/context.js';
import { Icon } from '../../ui/Icon.js';
import { Text } from '../../ui/Text.js';
import { colors, radius, space, tint } from '../../ui/theme.js';

const TONES = {
  valid: { backgroundColor: tint(colors.go), color: 'goText', detailColor: 'text', haptic: 'tap' },
  confirmed: { backgroundColor: colors.go, color: 'ink', detailColor: 'ink', haptic: 'success' },
  refused: {
    backgroundColor: tint(colors.danger),
    color: 'dangerText',
    detailColor: 'text',
    haptic: 'warning',
  },
};

const getVerdicts = () => ({
  valid: {
    tone: 'valid',
    icon: 'confirmation-number',
    title: t('Valid'),
    formatDetail: () => t('Press Confirm to use it.'),
  },
  confirmed: {
    tone: 'confirmed',
    icon: 'check-circle',
    title: t('Confirmed'),
    formatDetail: () => t('Hand over the reward.'),
  },
  'just-confirmed': {
    tone: 'confirmed',
    icon: 'check-circle',
    title: t('Confirmed'),
    formatDetail: () => t('You confirmed this just now. Hand over the reward if you haven’t yet.'),
  },
  used: {
    tone: 'refused',
    icon: 'block',
    title: t('Already used'),
    formatDetail: ({ usedAt }) => t('Used on {date}.', { date: formatDateTime(usedAt) }),
  },
  expired: {
    tone: 'refused',
    icon: 'event-busy',
    title: t('Expired'),
    formatDetail: ({ isRefunded }) =>
      isRefunded
        ? t('The customer got their points back for this voucher.')
        : t('This voucher can no longer be used.'),
  },
  'other-partner': {
    tone: 'refused',
    icon: 'wrong-location',
    title: t('Another shop’s'),
    formatDetail: () => t('The customer’s voucher says where to use it.'),
  },
  unknown: {
    tone: 'refused',
    icon: 'help-outline',
    title: t('Unknown code'),
    formatDetail: () => t('No voucher has this code. Check it and try again.'),
  },
});

/** The verdict at a size that reads across a counter, with a haptic and a spoken announcement. */
export function VerdictPanel({ verdict, voucher, children }) {
  const { haptics } = useDrivers();
  const { tone, icon, title, formatDetail } = getVerdicts()[verdict];
  const { backgroundColor, color, detailColor, haptic } = TONES[tone];

  useEffect(() => {
    haptics.playFeedback(haptic);
    AccessibilityInfo.announceForAccessibility(title);
  }, [haptics, haptic, title]);

  return (
    <View style={[styles.panel, { backgroundColor }]}>
      <Icon name={icon} size={72} color={colors[color]} />
      <Text
        role="heading"
        aria-level={2}
        variant="hero"
        color={color}
        isCentered
        maxFontSizeMultiplier={1}
      >
        {title}
      </Text>
      <Text variant="strong" color={detailColor} isCentered>
        {formatDetail(voucher)}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.hair,
    padding: space.pad,
    borderRadius: radius.card,
  },
});
