import { StyleSheet, View } from 'react-native';

import { distanceM } from '../../functions/game/geo.js';
import { formatCollectionTitle } from '../../i18n/collections.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useCollections } from '../../services/hooks/album.js';
import {
  usePlaces,
  usePosition,
  useProfile,
  useRecorder,
  useUnits,
} from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { FittedText } from '../../ui/FittedText.js';
import { getUndiscoveredTitle } from '../../ui/map/PlaceMarker.js';
import { QueryBoundary } from '../../ui/QueryBoundary.js';
import { Row } from '../../ui/Row.js';
import { Screen } from '../../ui/Screen.js';
import { TITLED_STAMP_ASPECT_RATIO } from '../../ui/stamp/Stamp.js';
import { Text } from '../../ui/Text.js';
import { space } from '../../ui/theme.js';
import { AlbumCell } from '../components/AlbumCell.js';
import { CollectionStatus } from '../components/CollectionStatus.js';
import { EmptySlot } from '../components/EmptySlot.js';
import { PostcardButton } from '../components/PostcardButton.js';
import { useStampGrid } from '../hooks/useStampGrid.js';

const OUTING_MINUTES = 90;

function UndiscoveredCell({ slot, width }) {
  const position = usePosition();
  const units = useUnits();
  const distance = position && units.formatDistanceAway(distanceM(position, slot));
  return (
    <View
      accessible
      role="group"
      aria-label={[getUndiscoveredTitle(slot.category), distance].filter(Boolean).join(', ')}
      style={[styles.cell, { width }]}
    >
      <EmptySlot category={slot.category} width={width} aspectRatio={TITLED_STAMP_ASPECT_RATIO} />
      <Text variant="caption" color="muted" isCentered>
        {distance}
      </Text>
    </View>
  );
}

function formatBadgeStatus({ isComplete, slots, foundCount }, badge) {
  if (badge) return t('You earned its badge on {date}.', { date: formatDate(badge.earnedAt) });
  if (isComplete) return t('You get its badge when you next finish a walk or ride in this city.');
  return t(
    '{count, plural, one {# more place earns its badge.} other {# more places earn its badge.}}',
    {
      count: slots.length - foundCount,
    },
  );
}

function CollectionContent({ collection, onOpenPlace }) {
  const { stampWidth } = useStampGrid();
  const badge = useProfile().collectionBadges?.[collection.id];
  return (
    <>
      <FittedText role="heading" aria-level={2} variant="display">
        {formatCollectionTitle(collection.theme)}
      </FittedText>
      <Row isWrapping gap={space.tight}>
        <CollectionStatus collection={collection} />
        <Text variant="caption" color="muted" style={styles.badgeStatus}>
          {formatBadgeStatus(collection, badge)}
        </Text>
      </Row>
      <Row isWrapping style={styles.grid}>
        {collection.slots.map((slot) =>
          slot.entry ? (
            <AlbumCell key={slot.id} entry={slot.entry} width={stampWidth} onPress={onOpenPlace} />
          ) : (
            <UndiscoveredCell key={slot.id} slot={slot} width={stampWidth} />
          ),
        )}
      </Row>
    </>
  );
}

export function CollectionScreen({ navigation, route }) {
  const { cityId, collectionId } = route.params;
  const cities = usePlaces((state) => state.cities).filter(({ id }) => id === cityId);
  const query = useCollections(cities);
  const isIdle = useRecorder((state) => state.status === 'idle');
  const collection = query.data?.find(({ id }) => id === collectionId);

  function planOuting() {
    const title = formatCollectionTitle(collection.theme);
    const placeIds = collection.slots.filter(({ entry }) => !entry).map(({ id }) => id);
    navigation.navigate('PlanOuting', { aim: { title, placeIds }, length: OUTING_MINUTES });
  }

  const canPlan = isIdle && collection && !collection.isComplete;
  return (
    <Screen
      title={t('Collection')}
      headerRight={
        collection?.foundCount > 0 && (
          <PostcardButton screen="CollectionPostcard" params={{ collection }} />
        )
      }
      footer={canPlan && <Button title={t('Plan an outing')} icon="route" onPress={planOuting} />}
    >
      <QueryBoundary query={query}>
        {() =>
          collection ? (
            <CollectionContent
              collection={collection}
              onOpenPlace={({ placeId }) => navigation.push('PlaceDetail', { placeId })}
            />
          ) : (
            <EmptyState
              icon="collections-bookmark"
              title={t('This collection has changed')}
              text={t('The city’s map was updated. Your stamps and badges are safe.')}
              actionTitle={t('Back')}
              onAction={navigation.goBack}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start', marginTop: space.tight },
  cell: { gap: space.hair },
  badgeStatus: { flexShrink: 1 },
});
