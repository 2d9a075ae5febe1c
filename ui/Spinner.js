import { ActivityIndicator } from 'react-native';

import { colors } from './theme.js';

export function Spinner({ color = colors.muted, size = 'small', label = 'Loading', style }) {
  return <ActivityIndicator aria-label={label} color={color} size={size} style={style} />;
}
