import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { space } from '../../ui/theme.js';
import { useStampGrid } from '../hooks/useStampGrid.js';
import { AlbumCell } from './AlbumCell.js';

const CELL_PADDING = space.gap / 2;

// `minimumViewTime` skips the thumbnails of cells that only pass by in a fast scroll.
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1, minimumViewTime: 80 };

// The index remounts a row that moves, so that its viewability is computed from a new measurement.
const getEntryKey = (entry, index) => `${index}/${entry.placeId}`;

/** A virtualised grid of album `entries` below `header`. Shows `emptyState` when there are none. */
export function AlbumGrid({ entries, header, emptyState }) {
  const navigation = useNavigation();
  const listRef = useRef(null);
  const [visiblePlaceIds, setVisiblePlaceIds] = useState([]);
  const { columnCount, stampWidth } = useStampGrid();
  const isSingleColumn = columnCount === 1;
  useScrollToTop(listRef);

  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }) => setVisiblePlaceIds(viewableItems.map(({ item }) => item.placeId)),
    [],
  );
  const openPlaceDetail = useCallback(
    ({ placeId }) => navigation.navigate('PlaceDetail', { placeId }),
    [navigation],
  );

  const renderCell = ({ item }) => (
    <View style={isSingleColumn ? styles.fullWidthCell : styles.cell}>
      <AlbumCell
        entry={item}
        width={stampWidth}
        isVisible={visiblePlaceIds.includes(item.placeId)}
        onPress={openPlaceDetail}
      />
    </View>
  );

  return (
    <FlatList
      // FlatList cannot change `numColumns` while mounted.
      key={columnCount}
      ref={listRef}
      data={entries}
      extraData={visiblePlaceIds}
      keyExtractor={getEntryKey}
      renderItem={renderCell}
      numColumns={columnCount}
      initialNumToRender={4}
      windowSize={7}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChanged}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      columnWrapperStyle={isSingleColumn ? undefined : styles.row}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: space.gap },
  row: { paddingHorizontal: space.pad - CELL_PADDING },
  cell: { padding: CELL_PADDING },
  fullWidthCell: { paddingHorizontal: space.pad, paddingVertical: CELL_PADDING },
});
