import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../ui/Chip.js';
import { ModeControl } from '../../ui/ModeControl.js';
import { Row } from '../../ui/Row.js';
import { SegmentedControl } from '../../ui/SegmentedControl.js';
import { categories, colors, space } from '../../ui/theme.js';
import { GOAL_LENGTH } from '../hooks/useOutingPlanner.js';

const TIME_OPTIONS = [20, 45, 90].map((minutes) => ({ value: minutes, title: `${minutes} min` }));
const GOAL_OPTION = { value: GOAL_LENGTH, title: 'Today’s goal' };

/** An empty `value` selects all categories. */
function CategoryChips({ value, onChange }) {
  const toggleCategory = (category) =>
    onChange(
      value.includes(category) ? value.filter((other) => other !== category) : [...value, category],
    );

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.chipScroller}>
      <Row role="group" aria-label="Kinds of place" gap={space.tight} style={styles.chips}>
        <Chip title="Anything" isSelected={value.length === 0} onPress={() => onChange([])} />
        {Object.entries(categories).map(([category, { plural, icon, color }]) => (
          <Chip
            key={category}
            title={plural}
            icon={icon}
            iconColor={color}
            isSelected={value.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

export function OutingOptions({ options, hasGoalOption, onChange }) {
  return (
    <View style={styles.options}>
      <SegmentedControl
        label="How long"
        options={hasGoalOption ? [...TIME_OPTIONS, GOAL_OPTION] : TIME_OPTIONS}
        value={options.length}
        onChange={(length) => onChange({ length })}
      />
      <Row isWrapping gap={space.tight}>
        <View style={styles.mode}>
          <ModeControl value={options.mode} onChange={(mode) => onChange({ mode })} />
        </View>
        <Chip
          title="End where I began"
          icon={options.loop ? 'check' : 'loop'}
          iconColor={colors.muted}
          isSelected={options.loop}
          onPress={() => onChange({ loop: !options.loop })}
        />
      </Row>
      <CategoryChips
        value={options.categories}
        onChange={(selectedCategories) => onChange({ categories: selectedCategories })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.tight },
  mode: { flexGrow: 1 },
  chipScroller: { flexGrow: 0, marginHorizontal: -space.pad },
  chips: { paddingHorizontal: space.pad },
});
