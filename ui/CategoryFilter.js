import { ScrollView, StyleSheet, View } from 'react-native';

import { t } from '../i18n/index.js';
import { formatCategoryPlural } from '../i18n/labels.js';
import { Chip } from './Chip.js';
import { categories, space } from './theme.js';

/** A scrolling row of chips: All, which is a `value` of null, then `children` and the categories. */
export function CategoryFilter({ value, onChange, children }) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View role="radiogroup" aria-label={t('Kind of place')} style={styles.row}>
        <Chip
          role="radio"
          title={t('All')}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
        {children}
        {Object.entries(categories).map(([category, { icon, color }]) => (
          <Chip
            key={category}
            role="radio"
            title={formatCategoryPlural(category)}
            icon={icon}
            iconColor={color}
            isSelected={value === category}
            onPress={() => onChange(value === category ? null : category)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: space.tight, paddingHorizontal: space.pad },
});
