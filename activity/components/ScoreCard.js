import { StyleSheet, View } from 'react-native';

import { formatPoints, formatStopwatch } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { formatRefusal } from '../../i18n/refusals.js';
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
      tag: { title: t('No distance counted'), icon: 'info-outline', color: 'caution' },
      text: formatRefusal(refusalReason),
    };
  if (activity.state === 'scored')
    return { tag: { title: t('Confirmed'), icon: 'verified', color: 'goText' } };
  if (isOnline && !queueItem?.failureCount)
    return { tag: { title: t('Provisional: uploading'), icon: 'cloud-upload' } };
  return {
    tag: { title: t('Provisional: waiting to upload'), icon: 'cloud-off' },
    text: t('It’s safe on your phone, and will be scored as soon as it can be sent.'),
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
        <Stat label={t('Counted')} {...units.getDistanceStat(countedM)} />
        <Stat label={t('Time')} value={formatStopwatch(activity.durationMs)} />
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
