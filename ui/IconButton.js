import { StyleSheet } from 'react-native';

import { Icon } from './Icon.js';
import { colors, radius, TOUCH } from './theme.js';
import { Touchable } from './Touchable.js';

/** A round Touchable. `isFloating` adds a card background for use over a map. */
export function IconButton({ icon, color, isFloating, style, ...props }) {
  return (
    <Touchable {...props} style={[styles.button, isFloating && styles.floating, style]}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  floating: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
});
