import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from './Text.js';
import { colors, radius, space, TOUCH } from './theme.js';
import { Touchable } from './Touchable.js';

// On a narrow screen, more options are laid out three to a row, so that no single one wraps.
const MAX_SINGLE_ROW_COUNT = 4;
const MIN_WIDE_SCREEN_WIDTH = 384;

/** `options` is a list of `{ value, title }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const { width, fontScale } = useWindowDimensions();
  const manyOptionsStyle = width / fontScale < MIN_WIDE_SCREEN_WIDTH ? styles.third : styles.narrow;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.title}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              options.length > MAX_SINGLE_ROW_COUNT && manyOptionsStyle,
              isSelected && styles.selected,
            ]}
          >
            <Text variant="label" color={isSelected ? 'text' : 'muted'} isCentered>
              {option.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.control + 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: space.tight,
    borderRadius: radius.control,
  },
  third: { minWidth: '30%' },
  narrow: { paddingHorizontal: space.hair },
  selected: { backgroundColor: colors.action },
});
