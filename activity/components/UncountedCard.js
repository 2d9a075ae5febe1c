import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DAILY_CAP_M } from '../../functions/game/rules.js';
import { formatStopwatch, formatTimeOfDay } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { getPlaceName } from '../../i18n/places.js';
import { formatRefusal } from '../../i18n/refusals.js';
import { useUnits } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { ListRow } from '../../ui/ListRow.js';
import { Row } from '../../ui/Row.js';
import { Text } from '../../ui/Text.js';
import { colors, space } from '../../ui/theme.js';
import { groupByVerdict, groupGaps } from '../verdicts.js';

const COLLAPSED_STRETCH_COUNT = 3;

function formatTimeRange(startMs, endMs) {
  const startText = formatTimeOfDay(startMs);
  const endText = formatTimeOfDay(endMs);
  return startText === endText
    ? t('At {time}', { time: startText })
    : t('{start} to {end}', { start: startText, end: endText });
}

// Only a gap that the recording never resumed from has no duration.
const formatLength = (durationMs) =>
  durationMs > 0 ? formatStopwatch(durationMs) : t('Until the end');

function VerdictGroup({ group: { title, explanation, icon, color, isTimed, stretches } }) {
  const units = useUnits();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleStretches = isExpanded ? stretches : stretches.slice(0, COLLAPSED_STRETCH_COUNT);

  return (
    <View>
      <ListRow icon={icon} iconColor={color} title={title} subtitle={explanation} />
      <View style={styles.stretches}>
        {visibleStretches.map(({ startT, endT, metres }) => (
          <Row key={startT} isSpread isWrapping>
            <Text variant="caption" color="muted">
              {formatTimeRange(startT, endT)}
            </Text>
            <Text variant="label">
              {isTimed ? formatLength(endT - startT) : units.formatDistance(metres)}
            </Text>
          </Row>
        ))}
        {visibleStretches.length < stretches.length && (
          <Button
            title={t('Show all {count, number}', { count: stretches.length })}
            variant="link"
            isCompact
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </View>
  );
}

/** Explains every part of an activity that earned no points. */
export function UncountedCard({ activity }) {
  const units = useUnits();
  const { mode, overlapM, cappedM, takenBack } = activity;
  const groups = [
    ...groupByVerdict(activity.stretches).filter(({ verdict }) => verdict !== 'counted'),
    ...groupGaps(activity.gaps),
  ];
  if (groups.length === 0 && takenBack.length === 0 && !overlapM && !cappedM) return null;

  return (
    <Card title={t('What didn’t count')} isList>
      {groups.map((group) => (
        <VerdictGroup key={group.verdict} group={group} />
      ))}
      {overlapM > 0 && (
        <ListRow
          icon="layers"
          iconColor={colors.muted}
          title={t('{distance} recorded twice', { distance: units.formatDistance(overlapM) })}
          subtitle={formatRefusal('overlap')}
        />
      )}
      {cappedM > 0 && (
        <ListRow
          icon="sports-score"
          iconColor={colors.muted}
          title={t('{distance} over the daily limit', { distance: units.formatDistance(cappedM) })}
          subtitle={t('The first {distance} of a day earn points.', {
            distance: units.formatDistance(DAILY_CAP_M[mode]),
          })}
        />
      )}
      {takenBack.map(({ placeId, name, names, reason }) => (
        <ListRow
          key={placeId}
          icon="undo"
          iconColor={colors.caution}
          title={
            name
              ? t('{name} wasn’t confirmed', { name: getPlaceName({ name, names }) })
              : t('A place wasn’t confirmed')
          }
          subtitle={t('{explanation} You can discover it another time.', {
            explanation: formatRefusal(reason),
          })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  stretches: { gap: space.hair, marginLeft: 52, marginBottom: space.tight },
});
