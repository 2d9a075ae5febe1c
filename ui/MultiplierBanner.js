import { StyleSheet } from 'react-native';

import { formatStopwatch } from '../i18n/format.js';
import { t } from '../i18n/index.js';
import { useTimeMs } from '../services/hooks/time.js';
import { useOpenWindow } from '../services/hooks/useOpenWindow.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';
import { Text } from './Text.js';
import { colors, radius, space } from './theme.js';

function Countdown({ endsAt }) {
  const nowMs = useTimeMs();
  return (
    <Text variant="strong" color="ink" style={styles.countdown}>
      {t('{time} left', { time: formatStopwatch(endsAt - nowMs) })}
    </Text>
  );
}

/** Renders only while a multiplier window is open at the user's position. */
export function MultiplierBanner() {
  const openWindow = useOpenWindow();
  if (!openWindow) return null;

  return (
    <Row accessible role="timer" isWrapping gap={0} style={styles.banner}>
      <Icon name="bolt" color={colors.ink} />
      <Text variant="strong" color="ink" style={styles.title}>
        {t('×{factor, number} points', { factor: openWindow.factor })}
      </Text>
      <Countdown endsAt={openWindow.endsAt} />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    columnGap: space.tight,
    paddingHorizontal: space.gap,
    paddingVertical: space.tight,
    borderRadius: radius.control,
    backgroundColor: colors.points,
  },
  title: { flexGrow: 1 },
  countdown: { fontVariant: ['tabular-nums'] },
});
