import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sentenceFor } from '../../functions/game/refusals/index.js';
import { DAILY_CAP_M } from '../../functions/game/rules.js';
import { formatStopwatch, formatTimeOfDay } from '../../i18n/format.js';
import { useUnits } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { ListRow } from '../../ui/ListRow.js';
import { Row } from '../../ui/Row.js';
import { Text } from '../../ui/Text.js';
import { colors, space } from '../../ui/theme.js';
import { groupByVerdict } from '../verdicts.js';

const COLLAPSED_STRETCH_COUNT = 3;

function formatTimeRange(startMs, endMs) {
  const startText = formatTimeOfDay(startMs);
  const endText = formatTimeOfDay(endMs);
  return startText === endText ? `At ${startText}` : `${startText} to ${endText}`;
}

function VerdictGroup({ group: { verdict, title, explanation, icon, color, stretches } }) {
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
              {verdict === 'still' ? formatStopwatch(endT - startT) : units.formatDistance(metres)}
            </Text>
          </Row>
        ))}
        {visibleStretches.length < stretches.length && (
          <Button
            title={`Show all ${stretches.length}`}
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
  const groups = groupByVerdict(activity.stretches).filter(({ verdict }) => verdict !== 'counted');
  if (groups.length === 0 && takenBack.length === 0 && !overlapM && !cappedM) return null;

  return (
    <Card title="What didn’t count" isList>
      {groups.map((group) => (
        <VerdictGroup key={group.verdict} group={group} />
      ))}
      {overlapM > 0 && (
        <ListRow
          icon="layers"
          iconColor={colors.muted}
          title={`${units.formatDistance(overlapM)} recorded twice`}
          subtitle={sentenceFor('overlap')}
        />
      )}
      {cappedM > 0 && (
        <ListRow
          icon="sports-score"
          iconColor={colors.muted}
          title={`${units.formatDistance(cappedM)} over the daily limit`}
          subtitle={`The first ${units.formatDistance(DAILY_CAP_M[mode])} of a day earn points.`}
        />
      )}
      {takenBack.map(({ placeId, name, reason }) => (
        <ListRow
          key={placeId}
          icon="undo"
          iconColor={colors.caution}
          title={`${name || 'A place'} wasn’t confirmed`}
          subtitle={`${sentenceFor(reason)} You can discover it another time.`}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  stretches: { gap: space.hair, marginLeft: 52, marginBottom: space.tight },
});
