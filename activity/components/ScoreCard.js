import { StyleSheet, View } from 'react-native';

import { sentenceFor } from '../../functions/game/refusals/index.js';
import { formatPoints, formatStopwatch } from '../../i18n/format.js';
import { useIsOnline, useUnits } from '../../services/hooks/context.js';
import { Card } from '../../ui/Card.js';
import { Stat, StatRow } from '../../ui/Stat.js';
import { Tag } from '../../ui/Tag.js';
import { Text } from '../../ui/Text.js';
import { colors, space } from '../../ui/theme.js';

function describeStatus(activity, queueItem, isOnline) {
  const refusalReason = activity.reason ?? queueItem?.refusalReason;
  if (refusalReason)
    return {
      tag: { title: 'No distance counted', icon: 'info-outline', color: 'caution' },
      text: sentenceFor(refusalReason),
    };
  if (activity.state === 'scored')
    return { tag: { title: 'Confirmed', icon: 'verified', color: 'goText' } };
  if (isOnline && !queueItem?.failureCount)
    return { tag: { title: 'Provisional: uploading', icon: 'cloud-upload' } };
  return {
    tag: { title: 'Provisional: waiting to upload', icon: 'cloud-off' },
    text: 'It’s safe on your phone, and will be scored as soon as it can be sent.',
  };
}

/** Excludes rests and vehicle stretches, so that the pace matches the counted distance. */
const getCountedDurationMs = ({ durationMs, stretches }) =>
  stretches
    .filter(({ verdict }) => verdict !== 'counted')
    .reduce((remainingMs, { startT, endT }) => remainingMs - (endT - startT), durationMs);

export function ScoreCard({ activity, queueItem }) {
  const units = useUnits();
  const { tag, text } = describeStatus(activity, queueItem, useIsOnline());
  const points = queueItem?.refusalReason ? 0 : activity.points;
  const countedM = activity.validKm * 1000;

  return (
    <Card>
      <View aria-live="polite" style={styles.score}>
        <Text
          role="heading"
          aria-level={2}
          variant="hero"
          color={points > 0 ? 'points' : 'muted'}
          isCentered
        >
          {formatPoints(points)}
        </Text>
        <Tag {...tag} />
        {text && (
          <Text color="muted" isCentered>
            {text}
          </Text>
        )}
      </View>
      <StatRow>
        <Stat label="Counted" {...units.getDistanceStat(countedM)} />
        <Stat label="Time" value={formatStopwatch(activity.durationMs)} />
        <Stat {...units.getPaceStat(activity.mode, countedM, getCountedDurationMs(activity))} />
      </StatRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  score: {
    alignItems: 'center',
    gap: space.tight,
    paddingBottom: space.pad,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
});
