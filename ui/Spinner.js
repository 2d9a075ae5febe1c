import { ActivityIndicator } from 'react-native';

import { colors } from './theme.js';

export function Spinner({ color = colors.muted, size = 'small', label = 'Loading', style }) {
  // The native ActivityIndicator ignores `aria-label`.
  return <ActivityIndicator accessibilityLabel={label} color={color} size={size} style={style} />;
}
