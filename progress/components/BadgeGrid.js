import { formatBadgeRule, formatBadgeTitle } from '../../i18n/badges.js';
import { t } from '../../i18n/index.js';
import { getBadgeColor } from '../../ui/getBadgeColor.js';
import { useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { formatStatProgress } from '../../i18n/challenges.js';
import { formatDate } from '../../i18n/format.js';
import { useUnits } from '../../services/hooks/context.js';
import { Card } from '../../ui/Card.js';
import { IconTile } from '../../ui/IconTile.js';
import { Text } from '../../ui/Text.js';
import { colors, space } from '../../ui/theme.js';
import { ProgressRing } from './ProgressRing.js';

const MIN_CELL_WIDTH = 88;
const MAX_COLUMN_COUNT = 3;

function BadgeCell({ badge, width }) {
  const units = useUnits();
  const { icon, fraction, earnedAt } = badge;
  const title = formatBadgeTitle(badge);
  const color = earnedAt ? getBadgeColor(badge) : colors.outline;
  const rule = formatBadgeRule(badge, units);
  const status = earnedAt ? formatDate(earnedAt) : formatStatProgress(badge, units);

  return (
    <View
      accessible
      role="group"
      aria-label={`${title}. ${rule}. ${earnedAt ? t('Earned') : t('Locked')}: ${status}`}
      style={[styles.cell, { width }]}
    >
      <ProgressRing
        fraction={fraction}
        size={64}
        strokeWidth={3}
        color={earnedAt ? color : colors.muted}
      >
        <IconTile icon={icon} color={color} size={52} />
      </ProgressRing>
      <Text variant="label" color={earnedAt ? 'text' : 'muted'} isCentered style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="muted" isCentered style={styles.detail}>
        {rule}
      </Text>
      <Text variant="label" isCentered style={[styles.detail, styles.status]}>
        {status}
      </Text>
    </View>
  );
}

/** `badges` come from groupBadges. Large system text reduces the number of columns. */
export function BadgeGrid({ badges }) {
  const [columnCount, setColumnCount] = useState(MAX_COLUMN_COUNT);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen hidden by the navigator reports width 0.
    if (layout.width === 0) return;
    const fittingCount = Math.floor(layout.width / (MIN_CELL_WIDTH * PixelRatio.getFontScale()));
    setColumnCount(Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount)));
  }

  return (
    <Card style={styles.grid} onLayout={handleLayout}>
      {badges.map((badge) => (
        <BadgeCell key={badge.id} badge={badge} width={`${Math.floor(100 / columnCount)}%`} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: space.hair },
  cell: { alignItems: 'center', gap: 2, paddingHorizontal: space.hair, paddingVertical: space.gap },
  title: { marginTop: space.hair },
  detail: { fontSize: 12, lineHeight: 16 },
  status: { marginTop: 'auto' },
});
