import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n/index.js';
import { useUnits } from '../../services/hooks/context.js';
import { Card } from '../../ui/Card.js';
import { IconButton } from '../../ui/IconButton.js';
import { ListRow } from '../../ui/ListRow.js';
import { Row } from '../../ui/Row.js';
import { Sheet } from '../../ui/Sheet.js';
import { SortableList } from '../../ui/SortableList.js';
import { EndRow, StopRow } from '../../ui/StopRow.js';
import { colors } from '../../ui/theme.js';
import { useSheet } from '../../ui/useSheet.js';

/** Reorders without dragging, for screen readers and for moves beyond the visible rows. */
function MoveStopSheet({ index, stopCount, onMoveStop, onDismiss }) {
  const lastIndex = stopCount - 1;
  const moves = [
    index > 1 && { icon: 'vertical-align-top', title: t('Visit first'), toIndex: 0 },
    index > 0 && { icon: 'arrow-upward', title: t('Visit earlier'), toIndex: index - 1 },
    index < lastIndex && { icon: 'arrow-downward', title: t('Visit later'), toIndex: index + 1 },
    index < lastIndex - 1 && {
      icon: 'vertical-align-bottom',
      title: t('Visit last'),
      toIndex: lastIndex,
    },
  ].filter(Boolean);

  function moveStop(toIndex) {
    onDismiss();
    onMoveStop(index, toIndex);
  }

  return (
    <Sheet
      title={t('Stop {number} of {total}', { number: index + 1, total: stopCount })}
      onDismiss={onDismiss}
    >
      <View>
        {moves.map(({ icon, title, toIndex }) => (
          <ListRow
            key={icon}
            icon={icon}
            title={title}
            label={title}
            hasChevron={false}
            onPress={() => moveStop(toIndex)}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** `plan` is from useOutingPlanner and has at least one stop. */
export function StopList({ plan: { stops, end, legsM }, onRemoveStop, onMoveStop }) {
  const units = useUnits();
  const [movingIndex, openMoveSheet, closeMoveSheet] = useSheet();
  const isEditable = stops.length > 1;

  function renderStop(stop, index) {
    const distance = units.formatApproximateDistance(legsM[index]);
    return (
      <Row key={stop.id} gap={0}>
        <View style={styles.stop}>
          <StopRow
            stopNumber={index + 1}
            stop={stop}
            subtitle={stop.hasStory ? t('{distance} · has a story', { distance }) : distance}
            accessibilityHint={isEditable ? t('Changes the order') : undefined}
            onPress={isEditable ? () => openMoveSheet(index) : undefined}
          />
        </View>
        {isEditable && (
          <IconButton
            icon="remove-circle-outline"
            label={t('Drop stop {number}', { number: index + 1 })}
            color={colors.muted}
            onPress={() => onRemoveStop(stop.id)}
          />
        )}
      </Row>
    );
  }

  return (
    <Card
      isList
      title={t('{count, plural, one {# mystery stop} other {# mystery stops}}', {
        count: stops.length,
      })}
    >
      <SortableList items={stops} renderItem={renderStop} onMove={onMoveStop} />
      {end && <EndRow end={end} subtitle={units.formatApproximateDistance(legsM.at(-1))} />}
      {stops[movingIndex] && (
        <MoveStopSheet
          index={movingIndex}
          stopCount={stops.length}
          onMoveStop={onMoveStop}
          onDismiss={closeMoveSheet}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  stop: { flex: 1 },
});
