import { StyleSheet, View } from 'react-native';

import { formatNumber, formatStopwatch } from '../../i18n/format.js';
import { formatNewCobbleCount } from '../../i18n/ground.js';
import { t } from '../../i18n/index.js';
import {
  useAccount,
  useAlbumEntries,
  useIsOnline,
  useRecorder,
  useUnits,
} from '../../services/hooks/context.js';
import { useGround } from '../../services/hooks/ground.js';
import { useClock } from '../../services/hooks/time.js';
import { isStalled } from '../../services/recorder/problems.js';
import { getElapsedMs } from '../../services/recorder/reducer.js';
import { getProvisionalPoints } from '../../services/scoring/provisionalScore.js';
import { Icon } from '../../ui/Icon.js';
import { Row } from '../../ui/Row.js';
import { Stat, StatRow } from '../../ui/Stat.js';
import { Tag } from '../../ui/Tag.js';
import { Text } from '../../ui/Text.js';
import { colors, modes, space } from '../../ui/theme.js';

function StatusTag({ recording }) {
  if (recording.status === 'paused' || recording.isInterrupted)
    return <Tag title={t('Paused')} icon="pause" color="caution" />;
  if (isStalled(recording))
    return <Tag title={t('Not recording')} icon="location-off" color="dangerText" />;
  return <Tag title={t('Recording')} icon={modes[recording.mode].icon} color="goText" />;
}

// Being offline is shown here, because a notice would cover the map for a whole activity.
function RecordingStatus({ recording }) {
  const isOnline = useIsOnline();
  const cobbleCount = useGround((state) => state.liveIds.length);
  return (
    <View style={styles.status}>
      <StatusTag recording={recording} />
      {cobbleCount > 0 && (
        <Text variant="label" color="ground">
          {formatNewCobbleCount(cobbleCount)}
        </Text>
      )}
      {!isOnline && (
        <Row gap={space.hair}>
          <Icon name="cloud-off" size={14} color={colors.muted} />
          <Text variant="caption" color="muted">
            {t('Saved offline')}
          </Text>
        </Row>
      )}
    </View>
  );
}

export function LiveStats() {
  const account = useAccount();
  const units = useUnits();
  const recording = useRecorder((state) => state);
  const nowMs = useClock(account.recorder.getTimeMs);
  // Subscribes to the album, because discoveries contribute to the provisional points.
  useAlbumEntries();
  if (recording.status === 'idle') return null;

  const { mode, totalM } = recording;
  const elapsedMs = getElapsedMs(recording, nowMs);
  return (
    <>
      <Row isSpread isWrapping gap={0}>
        <Text
          role="timer"
          aria-label={t('Time: {time}', { time: formatStopwatch(elapsedMs) })}
          variant="hero"
        >
          {formatStopwatch(elapsedMs)}
        </Text>
        <RecordingStatus recording={recording} />
      </Row>
      <StatRow>
        <Stat label={t('Distance')} {...units.getDistanceStat(totalM)} />
        <Stat {...units.getPaceStat(mode, totalM, elapsedMs)} />
        <Stat
          label={t('Points so far')}
          value={formatNumber(getProvisionalPoints(account))}
          color="points"
        />
      </StatRow>
    </>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-end', gap: 2 },
});
