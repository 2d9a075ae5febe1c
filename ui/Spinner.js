import { ActivityIndicator } from 'react-native';

import { t } from '../i18n/index.js';
import { colors } from './theme.js';

export function Spinner({ color = colors.muted, size = 'small', label = t('Loading'), style }) {
  // The native ActivityIndicator ignores `aria-label`.
  return <ActivityIndicator accessibilityLabel={label} color={color} size={size} style={style} />;
}
