import { StyleSheet } from 'react-native';

import { t } from '../../i18n/index.js';
import { IconButton } from '../../ui/IconButton.js';
import { Row } from '../../ui/Row.js';
import { Text } from '../../ui/Text.js';
import { colors, space } from '../../ui/theme.js';

/** A card heading with previous and next buttons. `periodName` is 'week' or 'month'. */
export function PeriodPager({ title, periodName, hasPrevious, hasNext, onPrevious, onNext }) {
  return (
    <Row gap={0} style={styles.row}>
      <Text role="heading" aria-level={2} aria-live="polite" variant="section" style={styles.title}>
        {title}
      </Text>
      <IconButton
        icon="chevron-left"
        isRepeatable
        label={periodName === 'week' ? t('Previous week') : t('Previous month')}
        color={hasPrevious ? colors.text : colors.outline}
        disabled={!hasPrevious}
        onPress={onPrevious}
      />
      <IconButton
        icon="chevron-right"
        isRepeatable
        label={periodName === 'week' ? t('Next week') : t('Next month')}
        color={hasNext ? colors.text : colors.outline}
        disabled={!hasNext}
        onPress={onNext}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -space.tight, marginRight: -space.tight, marginBottom: -space.hair },
  title: { flex: 1 },
});
