import { ScrollView, StyleSheet, View } from 'react-native';

import { t } from '../../i18n/index.js';
import { formatCategoryPlural } from '../../i18n/labels.js';
import { Chip } from '../../ui/Chip.js';
import { ModeControl } from '../../ui/ModeControl.js';
import { Row } from '../../ui/Row.js';
import { SegmentedControl } from '../../ui/SegmentedControl.js';
import { categories, colors, space } from '../../ui/theme.js';
import { AFTERNOON_LENGTH, GOAL_LENGTH } from '../hooks/useOutingPlanner.js';
import { ShopEndChip } from './ShopEndChip.js';

const getTimeOptions = () => [
  ...[20, 45, 90].map((minutes) => ({ value: minutes, title: t('{minutes} min', { minutes }) })),
  { value: AFTERNOON_LENGTH, title: t('An afternoon') },
];
const getGoalOption = () => ({ value: GOAL_LENGTH, title: t('Today’s goal') });

function ScrollingRow(props) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.chipScroller}>
      <Row gap={space.tight} style={styles.chips} {...props} />
    </ScrollView>
  );
}

/** An empty `value` selects all categories. New ground replaces them. */
function CategoryChips({ value, isNewGround, onChange }) {
  const selectCategories = (selected) => onChange({ categories: selected, isNewGround: false });
  const toggleCategory = (category) =>
    selectCategories(
      value.includes(category) ? value.filter((other) => other !== category) : [...value, category],
    );

  return (
    <ScrollingRow role="group" aria-label={t('Kinds of place')}>
      <Chip
        title={t('Anything')}
        isSelected={value.length === 0 && !isNewGround}
        onPress={() => selectCategories([])}
      />
      <Chip
        title={t('New ground')}
        icon="hive"
        iconColor={colors.ground}
        isSelected={isNewGround}
        onPress={() => onChange({ categories: [], isNewGround: !isNewGround })}
      />
      {Object.entries(categories).map(([category, { icon, color }]) => (
        <Chip
          key={category}
          title={formatCategoryPlural(category)}
          icon={icon}
          iconColor={color}
          isSelected={value.includes(category)}
          onPress={() => toggleCategory(category)}
        />
      ))}
    </ScrollingRow>
  );
}

export function OutingOptions({ options, hasGoalOption, onChange }) {
  return (
    <View style={styles.options}>
      <SegmentedControl
        label={t('How long')}
        options={hasGoalOption ? [...getTimeOptions(), getGoalOption()] : getTimeOptions()}
        value={options.length}
        onChange={(length) => onChange({ length })}
      />
      <ScrollingRow>
        <View style={styles.mode}>
          <ModeControl value={options.mode} onChange={(mode) => onChange({ mode })} />
        </View>
        {options.end ? (
          <Chip
            title={t('End at {name}', { name: options.end.name })}
            icon="close"
            isSelected
            onPress={() => onChange({ end: null })}
          />
        ) : (
          !options.isNewGround && (
            <Chip
              title={t('End where I began')}
              icon={options.loop ? 'check' : 'loop'}
              iconColor={colors.muted}
              isSelected={options.loop}
              onPress={() => onChange({ loop: !options.loop })}
            />
          )
        )}
        {!options.end && <ShopEndChip onSelect={(end) => onChange({ end })} />}
      </ScrollingRow>
      {options.aim ? (
        <Row>
          <Chip
            title={options.aim.title}
            icon="close"
            isSelected
            onPress={() => onChange({ aim: null })}
          />
        </Row>
      ) : (
        <CategoryChips
          value={options.categories}
          isNewGround={options.isNewGround}
          onChange={onChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.tight },
  mode: { minWidth: 120 },
  chipScroller: { flexGrow: 0, marginHorizontal: -space.pad },
  chips: { paddingHorizontal: space.pad },
});
