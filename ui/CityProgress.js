import { StyleSheet, View } from 'react-native';

import { formatNumber, formatPercent } from '../i18n/format.js';
import { t } from '../i18n/index.js';
import { formatCategoryPlural } from '../i18n/labels.js';
import { getPlaceName } from '../i18n/places.js';
import { Icon } from './Icon.js';
import { ProgressBar } from './ProgressBar.js';
import { Row } from './Row.js';
import { Text } from './Text.js';
import { categories, space } from './theme.js';

/** Rounds down, so that '100%' means every place. A share between 0 and 1% is '<1%'. */
export function formatDiscoveredPercent({ discoveredCount, totalCount }) {
  if (discoveredCount === 0) return formatPercent(0);
  const percent = Math.floor((100 * discoveredCount) / totalCount);
  return percent === 0 ? `<${formatPercent(1)}` : formatPercent(percent);
}

function CategoryProgress({ category, discoveredCount, totalCount, fraction }) {
  const { icon, color } = categories[category];
  return (
    <View style={styles.category}>
      <Row aria-hidden gap={space.hair}>
        <Icon name={icon} size={18} color={color} />
        <Text variant="label">
          {formatNumber(discoveredCount)}
          <Text variant="caption" color="muted">{`/${formatNumber(totalCount)}`}</Text>
        </Text>
      </Row>
      <ProgressBar
        fraction={fraction}
        color={color}
        label={t('{label}: {count, number} of {total, number}', {
          label: formatCategoryPlural(category),
          count: discoveredCount,
          total: totalCount,
        })}
      />
    </View>
  );
}

/** The `progress` from useCityProgress, overall and, unless `isCompact`, by category. */
export function CityProgress({ progress, isCompact }) {
  const { city, discoveredCount, totalCount, fraction, byCategory } = progress;
  return (
    <View style={styles.container}>
      <Row>
        <View style={styles.titles}>
          <Text variant="section">{getPlaceName(city)}</Text>
          <Text variant="caption" color="muted">
            {t('{count, number} of {total, plural, one {# place} other {# places}} discovered', {
              count: discoveredCount,
              total: totalCount,
            })}
          </Text>
        </View>
        <Text variant="figure">{formatDiscoveredPercent(progress)}</Text>
      </Row>
      <ProgressBar
        fraction={fraction}
        label={t('{city} discovered', { city: getPlaceName(city) })}
      />
      {!isCompact && (
        <Row isWrapping>
          {byCategory.map((categoryProgress) => (
            <CategoryProgress key={categoryProgress.category} {...categoryProgress} />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.gap },
  titles: { flex: 1 },
  category: { flexGrow: 1, minWidth: '28%', gap: space.hair },
});
