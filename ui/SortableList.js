import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useDrivers } from '../services/hooks/context.js';
import { Icon } from './Icon.js';
import { colors, radius, space, TOUCH } from './theme.js';

const SHIFT_TIMING = { duration: 150 };

/** The index at which the row at `fromIndex` lands after a drag of `offsetY`. */
function findDropIndex(heights, fromIndex, offsetY) {
  const step = Math.sign(offsetY);
  let index = fromIndex;
  let remainingY = Math.abs(offsetY);
  while (remainingY > heights[index + step] / 2) {
    index += step;
    remainingY -= heights[index];
  }
  return index;
}

function SortableRow({ index, drag, heights, onHeight, onMove, children }) {
  const { haptics } = useDrivers();
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onStart(() => haptics.playFeedback('tap'))
    .onUpdate(({ translationY: offsetY }) => {
      const toIndex = findDropIndex(heights, index, offsetY);
      drag.set({ fromIndex: index, toIndex, offsetY, height: heights[index] });
    })
    .onEnd(({ translationY }, didComplete) => {
      const toIndex = findDropIndex(heights, index, translationY);
      if (didComplete && toIndex !== index) onMove(index, toIndex);
      else drag.set(null);
    });

  const { raised, clear } = colors;
  const animatedStyle = useAnimatedStyle(() => {
    const { fromIndex, toIndex, offsetY, height } = drag.get() ?? {};
    if (index === fromIndex)
      return { zIndex: 1, backgroundColor: raised, transform: [{ translateY: offsetY }] };
    let shiftY = 0;
    if (index > fromIndex && index <= toIndex) shiftY = -height;
    if (index < fromIndex && index >= toIndex) shiftY = height;
    const translateY = withTiming(shiftY, SHIFT_TIMING);
    return { zIndex: 0, backgroundColor: clear, transform: [{ translateY }] };
  });

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      style={[styles.row, animatedStyle]}
    >
      <View style={styles.content}>{children}</View>
      <GestureDetector gesture={gesture}>
        <View aria-hidden collapsable={false} testID="drag-handle" style={styles.handle}>
          <Icon name="drag-indicator" color={colors.muted} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

function SortableRows({ items, renderItem, onMove }) {
  const drag = useSharedValue(null);
  const [heights, setHeights] = useState({});
  return items.map((item, index) => (
    <SortableRow
      key={item.id}
      index={index}
      drag={drag}
      heights={heights}
      onHeight={(height) => setHeights((current) => ({ ...current, [index]: height }))}
      onMove={onMove}
    >
      {renderItem(item, index)}
    </SortableRow>
  ));
}

/**
 * A few rows inside a scrolling screen, each with a drag handle. `items` have an `id`, and
 * `onMove(fromIndex, toIndex)` must apply the move. The handles are hidden from screen readers, so
 * the caller also offers a way to move a row without dragging.
 */
export function SortableList(props) {
  const { items, renderItem } = props;
  if (items.length < 2) return items.map(renderItem);
  // A new order mounts new rows, so that the layout and the drag's offsets change in one frame.
  return <SortableRows key={items.map(({ id }) => id).join()} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    marginLeft: -space.tight,
    marginRight: -space.gap,
    paddingLeft: space.tight,
    borderRadius: radius.control,
  },
  content: { flex: 1 },
  handle: { width: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
