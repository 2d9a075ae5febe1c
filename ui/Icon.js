import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { colors } from './theme.js';

export const iconFont = MaterialIcons.font;

/** A decorative Material icon, hidden from screen readers. */
export function Icon({ name, size = 22, color = colors.text, style }) {
  return <MaterialIcons aria-hidden name={name} size={size} color={color} style={style} />;
}
