import { Pressable, StyleSheet } from 'react-native';

import { blockTouches, isTouchBlocked } from './DoubleTapGuard.js';
import { DISABLED_OPACITY } from './theme.js';

/**
 * The base of every control: a Pressable with a role and pressed and disabled states. A press blocks
 * the second tap of a double tap, unless `isRepeatable` is set, as on a stepper or a pager.
 * `onPress` is called with no arguments.
 */
export function Touchable({
  role = 'button',
  label,
  isRepeatable,
  disabled,
  onPress,
  style,
  ...props
}) {
  function handlePress(event) {
    const position = event?.nativeEvent;
    // A press from a keyboard or a screen reader has no position.
    if (position?.pageX) {
      // While the JavaScript thread is busy, both taps arrive before the guard is rendered.
      if (isTouchBlocked(position)) return;
      if (!isRepeatable) blockTouches(position);
    }
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: DISABLED_OPACITY },
});
