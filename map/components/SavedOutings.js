import { StyleSheet, View } from 'react-native';

import { MINUTE_MS } from '../../functions/game/rules.js';
import { formatDate, formatDuration } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { MAX_SAVED_OUTING_COUNT } from '../../services/guide/savedOutings.js';
import { useAccount, useUnits } from '../../services/hooks/context.js';
import { useSavedOutings } from '../../services/hooks/guide.js';
import { Card } from '../../ui/Card.js';
import { IconButton } from '../../ui/IconButton.js';
import { ListRow } from '../../ui/ListRow.js';
import { Row } from '../../ui/Row.js';
import { Sheet } from '../../ui/Sheet.js';
import { colors, modes } from '../../ui/theme.js';
import { useSheet } from '../../ui/useSheet.js';

const matchesPlan = (outing, { start, stops, end, mode }) =>
  outing.mode === mode &&
  outing.loop === (end === start) &&
  outing.end?.name === end?.name &&
  outing.stopIds.join() === stops.map(({ id }) => id).join();

/** Saves `plan`, or deletes its saved copy. */
export function SaveOutingButton({ plan }) {
  const { guide, uiEvents } = useAccount();
  const savedOuting = useSavedOutings().find((outing) => matchesPlan(outing, plan));

  function savePlan() {
    uiEvents.showToast(
      guide.savedOutings.saveOuting(plan)
        ? t('Saved. You’ll find it here under Saved outings.')
        : t('You have {count, number} saved outings. Delete one to make room.', {
            count: MAX_SAVED_OUTING_COUNT,
          }),
    );
  }

  return savedOuting ? (
    <IconButton
      icon="bookmark"
      label={t('Remove from saved outings')}
      color={colors.link}
      onPress={() => guide.savedOutings.deleteOuting(savedOuting)}
    />
  ) : (
    <IconButton icon="bookmark-border" label={t('Save for later')} onPress={savePlan} />
  );
}

function SavedOutingRow({ outing, onOpen, onDelete }) {
  const units = useUnits();
  const title = t('{count, plural, one {# stop} other {# stops}}, {duration}', {
    count: outing.stopIds.length,
    duration: formatDuration(outing.minutes * MINUTE_MS),
  });
  return (
    <Row gap={0}>
      <View style={styles.outing}>
        <ListRow
          icon={modes[outing.mode].icon}
          title={title}
          subtitle={`${units.formatApproximateDistance(outing.metres)} · ${formatDate(outing.savedAt)}`}
          hasChevron={false}
          onPress={onOpen}
        />
      </View>
      <IconButton
        icon="delete-outline"
        label={t('Delete the saved outing: {title}', { title })}
        color={colors.muted}
        onPress={onDelete}
      />
    </Row>
  );
}

function SavedOutingsList({ outings, onOpen }) {
  const { places, guide, uiEvents } = useAccount();
  const [isSheetOpen, openSheet, closeSheet] = useSheet();

  function deleteOuting(outing) {
    uiEvents.showUndoToast(t('Outing deleted.'), guide.savedOutings.deleteOuting(outing));
  }

  function openOuting(outing) {
    closeSheet();
    places.loadViewport(outing.bounds);
    onOpen(outing);
  }

  return (
    <Card isList style={styles.card}>
      <ListRow
        icon="bookmarks"
        title={t('Saved outings')}
        subtitle={t('{count, number} on this phone', { count: outings.length })}
        onPress={() => openSheet()}
      />
      {isSheetOpen && (
        <Sheet title={t('Saved outings')} onDismiss={closeSheet}>
          <View>
            {outings.map((outing) => (
              <SavedOutingRow
                key={outing.id}
                outing={outing}
                onOpen={() => openOuting(outing)}
                onDelete={() => deleteOuting(outing)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </Card>
  );
}

/** Opens the list of saved outings. Renders nothing when there is none. */
export function SavedOutingsCard({ onOpen }) {
  const outings = useSavedOutings();
  return outings.length > 0 && <SavedOutingsList outings={outings} onOpen={onOpen} />;
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  outing: { flex: 1 },
});
