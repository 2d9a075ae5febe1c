import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { holds } from '../../functions/game/geo.js';
import { formatCollectionProgress, formatCollectionTitle } from '../../i18n/collections.js';
import { t } from '../../i18n/index.js';
import { getPlaceName } from '../../i18n/places.js';
import { useCollections } from '../../services/hooks/album.js';
import { useAlbumEntries, usePlaces } from '../../services/hooks/context.js';
import { useCities } from '../../services/hooks/useCities.js';
import { useCurrentCity } from '../../services/hooks/useCurrentCity.js';
import { Card } from '../../ui/Card.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { FittedText } from '../../ui/FittedText.js';
import { QueryBoundary } from '../../ui/QueryBoundary.js';
import { Row } from '../../ui/Row.js';
import { PlaceStamp } from '../../ui/stamp/PlaceStamp.js';
import { Text } from '../../ui/Text.js';
import { space } from '../../ui/theme.js';
import { CollectionStatus } from './CollectionStatus.js';
import { EmptySlot } from './EmptySlot.js';

const SLOTS_PER_ROW = 6;
const SLOT_GAP = 6;
// The list's margins, and the card's padding and border.
const CARD_INSETS = 4 * space.pad + 2;

function CollectionCard({ collection, cityName }) {
  const navigation = useNavigation();
  const rowWidth = useWindowDimensions().width - CARD_INSETS;
  const slotWidth = Math.floor((rowWidth + SLOT_GAP) / SLOTS_PER_ROW - SLOT_GAP);
  const { id: collectionId, cityId, theme, slots } = collection;
  const title = formatCollectionTitle(theme);

  return (
    <Card
      label={[title, cityName, formatCollectionProgress(collection)].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Collection', { cityId, collectionId })}
      style={styles.card}
    >
      <Row>
        <View style={styles.titles}>
          <FittedText variant="strong">{title}</FittedText>
          {cityName ? (
            <Text variant="caption" color="muted">
              {cityName}
            </Text>
          ) : null}
        </View>
        <CollectionStatus collection={collection} />
      </Row>
      <Row isWrapping gap={SLOT_GAP}>
        {slots.map(({ id, category, entry }) =>
          entry ? (
            <PlaceStamp key={id} entry={entry} width={slotWidth} />
          ) : (
            <EmptySlot key={id} category={category} width={slotWidth} />
          ),
        )}
      </Row>
    </Card>
  );
}

/** The current city, and every other city with a discovery. */
function useAlbumCities() {
  const currentCity = useCurrentCity();
  const cities = usePlaces((state) => state.cities);
  const albumEntries = useAlbumEntries();
  return useMemo(() => {
    const entries = Object.values(albumEntries);
    const otherCities = (cities ?? []).filter(
      (city) => city !== currentCity && entries.some((entry) => holds(city.bounds, entry)),
    );
    return currentCity ? [currentCity, ...otherCities] : [];
  }, [cities, currentCity, albumEntries]);
}

/** A virtualised list of collections with their filled and empty slots, below `header`. */
export function CollectionList({ header }) {
  const listRef = useRef(null);
  const cities = useAlbumCities();
  const citiesQuery = useCities();
  const collectionsQuery = useCollections(cities);
  const query = citiesQuery.data ? collectionsQuery : citiesQuery;
  useScrollToTop(listRef);

  const getCityName = (cityId) =>
    cities.length > 1 && getPlaceName(cities.find(({ id }) => id === cityId));
  return (
    <FlatList
      ref={listRef}
      data={query.data}
      renderItem={({ item }) => (
        <CollectionCard collection={item} cityName={getCityName(item.cityId)} />
      )}
      initialNumToRender={5}
      windowSize={5}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryBoundary query={query}>
          {() => (
            <EmptyState
              icon="collections-bookmark"
              title={t('No collections here yet')}
              text={t(
                'They appear when a city has places that share an artist, a century or a kind.',
              )}
            />
          )}
        </QueryBoundary>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: space.pad },
  card: { marginHorizontal: space.pad, marginTop: space.gap },
  titles: { flex: 1 },
});
