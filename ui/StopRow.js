import { StyleSheet, View } from 'react-native';

import { t } from '../i18n/index.js';
import { formatCategory } from '../i18n/labels.js';
import { IconTile } from './IconTile.js';
import { ListRow } from './ListRow.js';
import { Text } from './Text.js';
import { colors, radius } from './theme.js';

export const STOP_ICON_SIZE = 32;

/** An undiscovered stop of an outing: its number and category, never its name. */
export function StopRow({ stopNumber, place, subtitle, trailing }) {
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
      title={formatCategory(place.category)}
      subtitle={subtitle}
      trailing={trailing}
    />
  );
}

export function ReturnRow({ subtitle }) {
  return (
    <ListRow
      leading={<IconTile icon="sports-score" color={colors.text} size={STOP_ICON_SIZE} />}
      title={t('Back to your start')}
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
