import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { formatNumber, formatPoints } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useProfile } from '../../services/hooks/context.js';
import { useStreak } from '../../services/hooks/useStreak.js';
import { Icon } from '../../ui/Icon.js';
import { IconButton } from '../../ui/IconButton.js';
import { Row } from '../../ui/Row.js';
import { Text } from '../../ui/Text.js';
import { colors, radius, space, TOUCH } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';
import { useHasLargeText } from '../../ui/useHasLargeText.js';

/** With large text it shows only `value`. Screen readers always get `text`. */
function Counter({ icon, iconColor, value, text, isProvisional }) {
  const hasLargeText = useHasLargeText();
  return (
    <Row gap={space.hair}>
      <Icon name={icon} size={18} color={iconColor} />
      {hasLargeText ? (
        <Text variant="label" aria-label={text}>
          {formatNumber(value)}
        </Text>
      ) : (
        <Text variant="label">{text}</Text>
      )}
      {isProvisional && (
        <View role="img" aria-label={t('Provisional')}>
          <Icon name="cloud-upload" size={16} color={colors.muted} />
        </View>
      )}
    </Row>
  );
}

export function MapHeader() {
  const navigation = useNavigation();
  const profile = useProfile();
  const { streakDays, isProvisional } = useStreak();

  return (
    <Row isSpread gap={space.hair} style={styles.header}>
      <Touchable onPress={() => navigation.navigate('ProgressTab')} style={styles.counters}>
        <Counter
          icon="stars"
          iconColor={colors.points}
          value={profile.totalPoints}
          text={formatPoints(profile.totalPoints)}
        />
        <Counter
          icon="local-fire-department"
          iconColor={streakDays > 0 ? colors.caution : colors.muted}
          value={streakDays}
          text={t('{days, plural, one {#-day streak} other {#-day streak}}', { days: streakDays })}
          isProvisional={isProvisional}
        />
      </Touchable>
      <IconButton
        icon="settings"
        label={t('Settings')}
        isFloating
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.pad, marginBottom: space.hair, pointerEvents: 'box-none' },
  counters: {
    minHeight: TOUCH,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 10,
    paddingHorizontal: space.gap,
    paddingVertical: 2,
    borderRadius: radius.chip + 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
