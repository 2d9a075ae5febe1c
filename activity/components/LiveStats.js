import {
  useAccount,
  useAlbumEntries,
  useRecorder,
  useUnits,
} from '../../services/hooks/context.js';
import { useTimeMs } from '../../services/hooks/time.js';
import { getProvisionalPoints } from '../../services/provisionalPoints.js';
import { getElapsedMs } from '../../services/recorder/reducer.js';
import { formatStopwatch } from '../../ui/format.js';
import { Row } from '../../ui/Row.js';
import { Stat, StatRow } from '../../ui/Stat.js';
import { Tag } from '../../ui/Tag.js';
import { Text } from '../../ui/Text.js';
import { modes } from '../../ui/theme.js';

export function LiveStats() {
  const account = useAccount();
  const units = useUnits();
  const recording = useRecorder((state) => state);
  const nowMs = useTimeMs();
  // Subscribes to the album, because discoveries contribute to the provisional points.
  useAlbumEntries();
  if (recording.status === 'idle') return null;

  const { mode, status, isInterrupted, totalM, lastFixAt } = recording;
  const elapsedMs = getElapsedMs(recording, Math.max(nowMs, lastFixAt));
  return (
    <>
      <Row isSpread isWrapping gap={0}>
        <Text role="timer" aria-label={`Time: ${formatStopwatch(elapsedMs)}`} variant="hero">
          {formatStopwatch(elapsedMs)}
        </Text>
        {status === 'paused' || isInterrupted ? (
          <Tag title="Paused" icon="pause" color="caution" />
        ) : (
          <Tag title="Recording" icon={modes[mode].icon} color="goText" />
        )}
      </Row>
      <StatRow>
        <Stat label="Distance" {...units.getDistanceStat(totalM)} />
        <Stat {...units.getPaceStat(mode, totalM, elapsedMs)} />
        <Stat label="Points so far" value={getProvisionalPoints(account)} color="points" />
      </StatRow>
    </>
  );
}
