import { StyleSheet, View } from 'react-native';

import { t } from '../i18n/index.js';
import { formatCategory } from '../i18n/labels.js';
import { formatDestination } from '../i18n/legs.js';
import { isWaypoint } from '../planner/estimate.js';
import { IconTile } from './IconTile.js';
import { ListRow } from './ListRow.js';
import { Text } from './Text.js';
import { colors, radius } from './theme.js';

export const STOP_ICON_SIZE = 32;

/** An undiscovered stop of an outing: its number and category, never its name. */
export function StopRow({ stopNumber, stop, ...rowProps }) {
  const numberBadge = (
    <View style={styles.badge}>
      <Text variant="label" maxFontSizeMultiplier={1.3}>
        {stopNumber}
      </Text>
    </View>
  );
  return (
    <ListRow
      leading={numberBadge}
      title={isWaypoint(stop) ? formatDestination(stop) : formatCategory(stop.category)}
      hasChevron={false}
      {...rowProps}
    />
  );
}

export function EndRow({ end, subtitle }) {
  return (
    <ListRow
      leading={<IconTile icon="sports-score" color={colors.text} size={STOP_ICON_SIZE} />}
      title={end.name ?? t('Back to your start')}
      subtitle={subtitle}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    width: STOP_ICON_SIZE,
    height: STOP_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.action,
  },
});
